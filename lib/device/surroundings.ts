import { setBackgroundColorAsync } from "expo-system-ui";
import { Appearance } from "react-native";
import type { Preferences } from "@/lib/preferences";
import type { Language } from "@/shared/core/language";
import { palettes, type Scheme } from "@/theme.config";

export interface Look {
  theme: Preferences["theme"];
  scheme: Scheme;
  language: Language;
  variables: Record<string, string>;
}

/** Makes what the system draws, such as the keyboard, match the app. */
export function matchSurroundings({ theme, scheme }: Look): void {
  Appearance.setColorScheme(theme === "device" ? "unspecified" : theme);
  void setBackgroundColorAsync(palettes[scheme].background);
}
