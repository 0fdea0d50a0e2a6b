import type { ReactNode } from "react";
import { Section, Segments } from "@/components/ui";
import { type Preferences, usePreferences } from "@/lib/preferences";
import { LANGUAGE_NAMES, LANGUAGES } from "@/shared/core/language";
import { useText } from "./text";

export function PreferenceChoices(): ReactNode {
  const t = useText();
  const preferences = usePreferences();
  return (
    <>
      <Section title={t("profile.language")}>
        <Segments<Preferences["language"]>
          label={t("profile.language")}
          value={preferences.language}
          onChange={(language) => usePreferences.setState({ language })}
          options={[
            { value: "device", label: t("profile.device") },
            ...LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] })),
          ]}
        />
      </Section>
      <Section title={t("profile.theme")}>
        <Segments<Preferences["theme"]>
          label={t("profile.theme")}
          value={preferences.theme}
          onChange={(theme) => usePreferences.setState({ theme })}
          options={[
            { value: "device", label: t("profile.device"), icon: "smartphone" },
            { value: "light", label: t("profile.light"), icon: "light-mode" },
            { value: "dark", label: t("profile.dark"), icon: "dark-mode" },
          ]}
        />
      </Section>
    </>
  );
}
