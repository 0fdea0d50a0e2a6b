import AsyncStorage from "@react-native-async-storage/async-storage";
import { getLocales } from "expo-localization";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";
import { type Language, languageOf } from "@/shared/core/language";
import type { Scheme } from "@/theme.config";

/** These belong to the device, and outlive a sign-out. */
export interface Preferences {
  language: Language | "device";
  theme: Scheme | "device";
}

export const usePreferences = create<Preferences>()(
  persist((): Preferences => ({ language: "device", theme: "device" }), {
    name: "preferences",
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

const deviceLanguage = languageOf(getLocales()[0].languageCode);

export function chosenLanguage({ language }: Preferences = usePreferences.getState()): Language {
  return language === "device" ? deviceLanguage : language;
}
