import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { BrandMark, Button, Hero, Row, Screen, Text, TextButton } from "@/components/ui";
import { useLanguage } from "@/hooks/use-language";
import { usePreferences } from "@/lib/preferences";
import { LANGUAGE_NAMES } from "@/shared/core/language";
import { useText } from "./text";

export function WelcomeScreen(): ReactNode {
  const t = useText();
  const other = useLanguage() === "cs" ? "en" : "cs";
  return (
    <Screen
      kind="root"
      refreshable={false}
      actions={
        <TextButton
          label={LANGUAGE_NAMES[other]}
          onPress={() => usePreferences.setState({ language: other })}
        />
      }
      footer={
        <>
          <Button label={t("createAccount")} onPress={() => router.push("/sign-up")} />
          <Button label={t("signIn")} variant="soft" onPress={() => router.push("/sign-in")} />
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
