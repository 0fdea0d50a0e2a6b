import { chosenLanguage, usePreferences } from "@/lib/preferences";
import { textHook } from "@/lib/texts";
import { common as cs } from "@/locales/cs/common";
import { common as en } from "@/locales/en/common";
import { type Format, formats } from "@/shared/core/format";
import type { Language } from "@/shared/core/language";

export function useLanguage(): Language {
  return usePreferences(chosenLanguage);
}

export function useFormat(): Format {
  return formats[useLanguage()];
}

export const useCommonText = textHook("common", { cs, en });
