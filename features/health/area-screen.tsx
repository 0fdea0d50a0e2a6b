import { useQuery } from "@tanstack/react-query";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { MissingScreen } from "@/components/shell/fallback-screens";
import {
  Badge,
  Card,
  Figure,
  IconTile,
  Loaded,
  Notice,
  ProgressBar,
  Screen,
  Section,
  Text,
} from "@/components/ui";
import { type Area, AREAS, type HealthReport } from "@/shared/health";
import { WEIGHTS } from "@/shared/health/areas";
import { AdviceCard, type GoalIdFinder } from "./advice-card";
import { AreaSum } from "./area-sum";
import { AssetList } from "./asset-list";
import { AREA_ICONS } from "./icons";
import { healthQuery } from "./queries";
import { useText } from "./text";

const MIN_GOOD_SCORE = 80;

const VERDICTS = {
  risk: { tone: "error", icon: "warning-amber", label: "atRisk" },
  fair: { tone: "warning", icon: "trending-up", label: "verdict.fair" },
  good: { tone: "success", icon: "check", label: "verdict.good" },
} as const;

interface AreaDetailProps {
  area: Area;
  report: HealthReport;
  findGoalId: GoalIdFinder;
}

function AreaDetail({ area, report, findGoalId }: AreaDetailProps): ReactNode {
  const t = useText();
  const score = report.areas[area];
  const atRisk = report.risks.includes(area);
  const tone = atRisk ? "error" : "primary";
  const verdict = VERDICTS[atRisk ? "risk" : score < MIN_GOOD_SCORE ? "fair" : "good"];
  const advice = report.advice.filter((item) => item.area === area);
  return (
    <>
      <Card className="gap-2">
        <View className="flex-row items-center gap-3">
          <IconTile name={AREA_ICONS[area]} tone={tone} />
          <Text strong className="flex-1 text-[15px] leading-[21px]">
            {t(`about.${area}`)}
          </Text>
        </View>
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <Figure value={String(score)} unit={t("outOf")} color={atRisk ? "error" : "foreground"} />
          <Badge {...verdict} label={t(verdict.label)} />
        </View>
        <ProgressBar percent={score} tone={tone} label={t(`areas.${area}`)} />
        <Text variant="caption" color="muted">
          {t("weight", { weight: WEIGHTS[area] })}
        </Text>
      </Card>
      {area === "propertyProtection" && <AssetList assets={report.assets} />}
      <Section title={t("advice.title")}>
        {advice.length === 0 && (
          <Notice
            tone={atRisk ? "warning" : "success"}
            text={t(score === 100 ? "advice.none" : "advice.wait")}
          />
        )}
        {advice.map((item, index) => (
          <AdviceCard key={item.id} advice={item} isPrimary={index === 0} findGoalId={findGoalId} />
        ))}
      </Section>
      <AreaSum area={area} report={report} />
    </>
  );
}

export function AreaScreen({ findGoalId }: { findGoalId: GoalIdFinder }): ReactNode {
  const t = useText();
  const params = useLocalSearchParams<{ area: string }>();
  const area = AREAS.find((known) => known === params.area);
  const query = useQuery(healthQuery);
  if (!area) return <MissingScreen />;
  return (
    <Screen title={t(`areas.${area}`)}>
      <Loaded query={query}>
        {(report) => <AreaDetail area={area} report={report} findGoalId={findGoalId} />}
      </Loaded>
    </Screen>
  );
}
