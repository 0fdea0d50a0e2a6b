import { useQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { Loaded, type QuickAction, QuickActions, Screen } from "@/components/ui";
import { ConfirmEmailNotice, ProfileButton } from "@/features/accounts";
import { CashbackCard } from "@/features/cashback";
import { AreaList, healthQuery, NextStep, ScoreHero } from "@/features/health";
import { Greeting } from "./greeting";
import { useText } from "./text";

export function HomeScreen(): ReactNode {
  const t = useText();
  const actions: QuickAction[] = [
    { label: t("actions.insure"), icon: "verified-user", onPress: () => router.navigate("/products") },
    { label: t("actions.addPolicy"), icon: "note-add", onPress: () => router.push("/policies/elsewhere") },
    { label: t("actions.update"), icon: "tune", onPress: () => router.push("/profile/finances") },
  ];
  return (
    <Screen kind="tab" title={<Greeting />} actions={<ProfileButton />}>
      <Loaded query={useQuery(healthQuery)}>
        {(report) => (
          <>
            <ScoreHero report={report} />
            <QuickActions actions={actions} />
            <NextStep report={report} />
            <CashbackCard />
            <AreaList report={report} />
            <ConfirmEmailNotice />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
