import type { ReactNode } from "react";
import { View } from "react-native";
// The barrel of components/ui would add axios, zod and decimal.js to the web entry bundle.
import { BrandMark } from "@/components/ui/brand-mark";
import { Button, TextButton } from "@/components/ui/button";
import { Hero } from "@/components/ui/hero";
import { Row } from "@/components/ui/row";
import { Screen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { useLanguage } from "@/hooks/use-language";
import { usePreferences } from "@/lib/preferences";
import { LANGUAGE_NAMES } from "@/shared/core/language";
import { useText } from "./text";

interface WelcomeScreenProps {
  /** A prop, because the web build also renders this screen before the router has loaded. */
  onNavigate: (path: "/sign-up" | "/sign-in") => void;
}

export function WelcomeScreen({ onNavigate }: WelcomeScreenProps): ReactNode {
  const t = useText();
  const otherLanguage = useLanguage() === "cs" ? "en" : "cs";
  return (
    <Screen
      kind="root"
      refreshable={false}
      actions={
        <TextButton
          label={LANGUAGE_NAMES[otherLanguage]}
          onPress={() => usePreferences.setState({ language: otherLanguage })}
        />
      }
      footer={
        <>
          <Button label={t("createAccount")} onPress={() => onNavigate("/sign-up")} />
          <Button label={t("signIn")} variant="soft" onPress={() => onNavigate("/sign-in")} />
        </>
      }
    >
      <Hero className="grow items-center justify-center px-8 py-8">
        <BrandMark size={96} color="#FFFFFF" />
        <Text variant="figure" role="heading" color="on-hero">
          Opora
        </Text>
        <Text variant="reading" color="on-hero" className="text-center">
          {t("welcome.claim")}
        </Text>
      </Hero>
      <View>
        <Row icon="monitor-heart" title={t("welcome.score.title")} detail={t("welcome.score.text")} />
        <Row icon="verified-user" title={t("welcome.compare.title")} detail={t("welcome.compare.text")} />
        <Row
          icon="payments"
          tone="success"
          title={t("welcome.cashback.title")}
          detail={t("welcome.cashback.text")}
        />
      </View>
    </Screen>
  );
}
