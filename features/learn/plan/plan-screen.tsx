import { useQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { Bars, Donut } from "@/components/charts";
import {
  Bullet,
  Button,
  Card,
  Divider,
  EmptyState,
  Figure,
  Hero,
  IconButton,
  Notice,
  Screen,
  Section,
  Stats,
  Text,
} from "@/components/ui";
import { profileQuery } from "@/features/health";
import { CourseLoader } from "@/features/learn/course-loader";
import { FinePrint } from "@/features/learn/fine-print";
import { syncProgress, useProgress } from "@/features/learn/progress-sync";
import { useText } from "@/features/learn/text";
import { useAction } from "@/hooks/use-action";
import { useCommonText, useFormat, useLanguage } from "@/hooks/use-language";
import { request } from "@/lib/api/request";
import { shareFile } from "@/lib/device/share-file";
import { percentOf } from "@/shared/core/money";
import { learnEndpoints } from "@/shared/learn";
import { buildPlanDocument } from "@/shared/learn/plan";
import { PLAN_GOAL_LABELS, type PlanAnswers } from "@/shared/learn/plan-answers";
import type { SavedPlan } from "@/shared/learn/progress";
import type { ToolReference } from "@/shared/learn/tools";

const DRAWDOWN_EXAMPLE_CZK = 100_000;

async function sharePlan(): Promise<void> {
  // The server renders the PDF from its own copy of the answers.
  await syncProgress();
  await shareFile(await request(learnEndpoints.downloadPlan));
}

function openPlanEditor(): void {
  router.push("/learn/plan/edit");
}

function PlanHero({ answers, subtitle }: { answers: PlanAnswers; subtitle: string }): ReactNode {
  const t = useText();
  const format = useFormat();
  const language = useLanguage();
  return (
    <Hero className="gap-1">
      <Text variant="detail" color="on-hero">
        {t("plan.monthly")}
      </Text>
      <Figure value={format.money(answers.monthlyCzk)} color="on-hero" />
      <Text variant="detail" color="on-hero">
        {subtitle}
      </Text>
      <Divider className="my-2.5 bg-white/25" />
      <Stats
        onHero
        items={[
          { label: t("plan.goal"), value: PLAN_GOAL_LABELS[answers.goal][language] },
          { label: t("plan.horizon"), value: t("years", { count: answers.horizonYears }) },
          { label: t("plan.reserve"), value: t("months", { count: answers.reserveMonths }) },
        ]}
      />
    </Hero>
  );
}

function PlanDetail({ plan, reference }: { plan: SavedPlan; reference: ToolReference }): ReactNode {
  const t = useText();
  const commonText = useCommonText();
  const language = useLanguage();
  const profile = useQuery(profileQuery).data ?? null;
  const shareAction = useAction(sharePlan, { changesData: false });
  const { subtitle, warnings, allocation, outlook, rules, caveat, assumptions } = buildPlanDocument(plan, {
    profile,
    reference,
    language,
  });
  return (
    <Screen
      title={t("plan.title")}
      actions={<IconButton icon="edit" label={commonText("edit")} onPress={openPlanEditor} />}
      footer={
        <Button
          needsNetwork
          icon="ios-share"
          label={t("plan.share")}
          busy={shareAction.busy}
          onPress={shareAction.run}
        />
      }
    >
      <PlanHero answers={plan.answers} subtitle={subtitle} />
      {warnings.items.map((warning) => (
        <Notice key={warning} tone="warning" text={warning} />
      ))}
      <Section title={rules.heading}>
        <Card>
          {rules.items.map((rule, index) => (
            <Bullet key={index} text={rule} />
          ))}
        </Card>
      </Section>
      <Section title={outlook.heading}>
        <Card>
          <Bars bars={outlook.amounts} />
          <Divider />
          <Bullet
            icon="trending-down"
            tone="warning"
            text={t("plan.drawdown", { percent: outlook.drawdownPercent, year: reference.history[0]?.year })}
            detail={t("plan.drawdownExample", {
              lossCzk: percentOf(DRAWDOWN_EXAMPLE_CZK, outlook.drawdownPercent),
              amountCzk: DRAWDOWN_EXAMPLE_CZK,
            })}
          />
        </Card>
        <Text variant="caption" color="muted">
          {caveat}
        </Text>
      </Section>
      <Section title={allocation.heading}>
        <Card>
          <Donut slices={allocation.parts} />
        </Card>
      </Section>
      <FinePrint title={t("plan.assumptions")} paragraphs={assumptions} />
    </Screen>
  );
}

export function PlanScreen(): ReactNode {
  const t = useText();
  const { plan } = useProgress();
  return (
    <CourseLoader title={t("plan.title")}>
      {({ toolReference }) =>
        plan ? (
          <PlanDetail plan={plan} reference={toolReference} />
        ) : (
          <Screen
            title={t("plan.title")}
            footer={<Button label={t("plan.create")} onPress={openPlanEditor} />}
          >
            <EmptyState icon="description" title={t("plan.emptyTitle")} text={t("plan.emptyText")} />
          </Screen>
        )
      }
    </CourseLoader>
  );
}
