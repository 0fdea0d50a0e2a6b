import { useQuery } from "@tanstack/react-query";
import { useLocalSearchParams } from "expo-router";
import { type ReactNode, useRef, useState } from "react";
import { type ScrollView, View } from "react-native";
import { Button, EmptyState, IconButton, LoadedScreen, Screen } from "@/components/ui";
import { openConsultationForm } from "@/features/consultations";
import { AuthorshipNote } from "@/features/negotiation/authorship-note";
import { openLoanForm, openOfferForm } from "@/features/negotiation/navigation";
import { OffersTab } from "@/features/negotiation/offers/offers-tab";
import { getPlanQuery, useOfflineContent } from "@/features/negotiation/queries";
import { RehearsalsTab } from "@/features/negotiation/rehearsal/rehearsals-tab";
import { type Tab, TabStrip } from "@/features/negotiation/tab-strip";
import { useText } from "@/features/negotiation/text";
import { TipsTab } from "@/features/negotiation/tips/tips-tab";
import { isRefusal } from "@/lib/api/failure";
import type { Plan } from "@/shared/negotiation/plan";
import { PlanTab } from "./plan-tab";
import { useBriefButton } from "./use-brief-button";

const TABS = ["plan", "tips", "offers", "rehearse"] as const;

function PlanFooter({ plan, onRehearse }: { plan: Plan; onRehearse: () => void }): ReactNode {
  const t = useText();
  return (
    <View className="flex-row gap-3">
      <Button
        needsNetwork
        variant="soft"
        icon="call"
        label={t("plan.callMe")}
        onPress={() => openConsultationForm({ topic: "mortgage", context: plan.summary, channel: "phone" })}
        className="shrink grow"
      />
      <Button label={t("plan.rehearse")} onPress={onRehearse} className="shrink grow" />
    </View>
  );
}

function PlanTabs({ plan }: { plan: Plan }): ReactNode {
  const t = useText();
  const { caseId } = plan;
  const briefButton = useBriefButton(caseId);
  const scrollRef = useRef<ScrollView>(null);
  const [tab, setTab] = useState<Tab>("plan");
  useOfflineContent(caseId);

  function jumpToTab(nextTab: Tab): void {
    setTab(nextTab);
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }

  const addOfferButton = (
    <Button needsNetwork icon="add" label={t("offers.add")} onPress={() => openOfferForm({ caseId })} />
  );
  const footers: Partial<Record<Tab, ReactNode>> = {
    plan:
      plan.rates.length > 0 ? (
        <PlanFooter plan={plan} onRehearse={() => jumpToTab("rehearse")} />
      ) : (
        addOfferButton
      ),
    offers: addOfferButton,
  };
  return (
    <Screen
      title={t("title")}
      scrollRef={scrollRef}
      actions={<IconButton icon="ios-share" label={t("plan.sharePdf")} {...briefButton} />}
      footer={footers[tab]}
    >
      <TabStrip tabs={TABS} selectedTab={tab} onSelect={setTab} />
      {tab === "plan" && <PlanTab plan={plan} onShowTips={() => jumpToTab("tips")} />}
      {tab === "tips" && <TipsTab caseId={caseId} />}
      {tab === "offers" && <OffersTab plan={plan} />}
      {tab === "rehearse" && <RehearsalsTab caseId={caseId} />}
      {tab !== "offers" && <AuthorshipNote />}
    </Screen>
  );
}

export function PlanScreen(): ReactNode {
  const t = useText();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useQuery(getPlanQuery(id));
  if (isRefusal(query.error, "case_incomplete")) {
    return (
      <Screen
        title={t("title")}
        footer={<Button label={t("plan.editLoan")} onPress={() => openLoanForm(id)} />}
      >
        <EmptyState icon="edit-note" title={t("plan.incomplete")} text={query.error.message} />
      </Screen>
    );
  }
  return (
    <LoadedScreen title={t("title")} query={query}>
      {(plan) => <PlanTabs plan={plan} />}
    </LoadedScreen>
  );
}
