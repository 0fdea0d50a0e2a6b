import { useQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { Donut } from "@/components/charts";
import {
  Bullet,
  Button,
  Card,
  EmptyState,
  Fact,
  Figure,
  Hero,
  IconButton,
  ListCard,
  Notice,
  Screen,
  Section,
  Text,
} from "@/components/ui";
import { profileQuery } from "@/features/health";
import { CourseLoader } from "@/features/learn/course-loader";
import { syncProgress, useProgress } from "@/features/learn/progress-sync";
import { useText } from "@/features/learn/text";
import { useAction } from "@/hooks/use-action";
import { useCommonText, useFormat, useLanguage } from "@/hooks/use-language";
import { request } from "@/lib/api/request";
import { shareFile } from "@/lib/device/share-file";
import { learnEndpoints } from "@/shared/learn";
import { buildPlanDocument } from "@/shared/learn/plan";
import type { SavedPlan } from "@/shared/learn/progress";
import type { ToolReference } from "@/shared/learn/tools";

async function sharePlan(): Promise<void> {
  // The server renders the PDF from its own copy of the answers.
  await syncProgress();
  await shareFile(await request(learnEndpoints.downloadPlan));
}

function openPlanEditor(): void {
  router.push("/learn/plan/edit");
}

function PlanDetail({ plan, reference }: { plan: SavedPlan; reference: ToolReference }): ReactNode {
  const t = useText();
  const commonText = useCommonText();
  const format = useFormat();
  const language = useLanguage();
  const profile = useQuery(profileQuery).data ?? null;
  const shareAction = useAction(sharePlan, { changesData: false });
  const { subtitle, warnings, allocation, tables, rules, disclaimer } = buildPlanDocument(plan, {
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
      <Hero>
        <Text variant="detail" color="on-hero">
          {t("plan.monthly")}
        </Text>
        <Figure value={format.money(plan.answers.monthlyCzk)} color="on-hero" />
        <Text variant="detail" color="on-hero">
          {subtitle}
        </Text>
      </Hero>
      {warnings.items.map((warning) => (
        <Notice key={warning} tone="warning" text={warning} />
      ))}
      <Section title={allocation.heading}>
        <Card>
          <Donut slices={allocation.parts} />
        </Card>
      </Section>
      {tables.map(({ heading, rows }) => (
        <Section key={heading} title={heading}>
          <ListCard>
            {rows.map(([label, value]) => (
              <Fact key={label} label={label} value={value} />
            ))}
          </ListCard>
        </Section>
      ))}
      <Section title={rules.heading}>
        <Card>
          {rules.items.map((rule, index) => (
            <Bullet key={index} text={rule} />
          ))}
        </Card>
      </Section>
      <Text variant="caption" color="muted">
        {disclaimer}
      </Text>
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
