import { useQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Card, Loaded, type QuickAction, QuickActions, Screen, Text } from "@/components/ui";
import { ConfirmEmailNotice, ProfileButton } from "@/features/accounts";
import { CashbackCard } from "@/features/cashback";
import { AdviserActions } from "@/features/consultations";
import { AreaList, healthQuery, NextStep, ScoreHero } from "@/features/health";
import { FixationNotices } from "@/features/mortgage";
import { BellButton } from "@/features/notifications";
import { Greeting } from "./greeting";
import { useText } from "./text";
import { useTabPrefetch } from "./use-tab-prefetch";

function AdviserCard(): ReactNode {
  const t = useText();
  return (
    <Card>
      <View className="gap-1">
        <Text strong role="heading">
          {t("help.title")}
        </Text>
        <Text variant="detail" color="muted">
          {t("help.text")}
        </Text>
      </View>
      <AdviserActions />
    </Card>
  );
}

export function HomeScreen(): ReactNode {
  const t = useText();
  const reportQuery = useQuery(healthQuery);
  // The score request must not queue behind the prefetches.
  useTabPrefetch(reportQuery.data !== undefined);
  const actions: QuickAction[] = [
    { label: t("actions.insure"), icon: "verified-user", onPress: () => router.navigate("/products") },
    {
      label: t("actions.checkContract"),
      icon: "document-scanner",
      onPress: () => router.push("/contracts/add"),
    },
    { label: t("actions.askAdviser"), icon: "support-agent", onPress: () => router.push("/consultations") },
  ];
  return (
    <Screen
      kind="tab"
      title={<Greeting />}
      actions={
        <>
          <BellButton />
          <ProfileButton />
        </>
      }
    >
      <Loaded query={reportQuery}>
        {(report) => (
          <>
            <ScoreHero report={report} />
            <QuickActions actions={actions} />
            <NextStep report={report} />
            <FixationNotices />
            <CashbackCard />
            <AreaList report={report} />
            <ConfirmEmailNotice />
            <AdviserCard />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
