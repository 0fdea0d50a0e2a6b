// Hermes lacks Intl.PluralRules, without which Czech plurals are silently wrong.
import "intl-pluralrules";
import { createInstance } from "i18next";
import { formats } from "@/shared/core/format";
import { type Language, languageOf, LANGUAGES } from "@/shared/core/language";
import { chosenLanguage, usePreferences } from "./preferences";

const i18n = createInstance();
// React shows values as text, so they need no escaping.
void i18n.init({
  resources: {},
  lng: "en",
  fallbackLng: false,
  initAsync: false,
  interpolation: { escapeValue: false },
});

// Lets a text say {{amount, money}} or {{start, day}}.
for (const name of Object.keys(formats.en) as (keyof typeof formats.en)[]) {
  i18n.services.formatter?.add(name, (value, language) =>
    formats[languageOf(language)][name](value as never),
  );
}

type WithoutPlural<Key> = Key extends `${infer Base}_${"one" | "few" | "many" | "other"}` ? Base : Key;

type KeyOf<Texts> = {
  [Name in keyof Texts & string]: Texts[Name] extends string
    ? WithoutPlural<Name>
    : `${Name}.${KeyOf<Texts[Name]>}`;
}[keyof Texts & string];

export type Translate<Texts> = (key: KeyOf<Texts>, values?: Record<string, unknown>) => string;

/** Makes a key that only one language has a type error. */
type SameKeys<Czech, English> = [
  Exclude<KeyOf<English>, KeyOf<Czech>> | Exclude<KeyOf<Czech>, KeyOf<English>>,
] extends [infer Odd]
  ? [Odd] extends [never]
    ? unknown
    : { inOneLanguageOnly: Odd }
  : never;

/** Makes the hook that gives one subject's interface text in the user's language. */
export function textHook<Czech, English>(
  subject: string,
  texts: { cs: Czech; en: English } & SameKeys<Czech, English>,
): () => Translate<English> {
  for (const language of LANGUAGES) i18n.addResourceBundle(language, subject, texts[language]);
  const fixedTo = (language: Language): Translate<English> =>
    i18n.getFixedT(language, subject) as Translate<English>;
  const translators = { cs: fixedTo("cs"), en: fixedTo("en") };
  return function useText() {
    return translators[usePreferences(chosenLanguage)];
  };
}
