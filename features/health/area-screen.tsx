import { useQuery } from "@tanstack/react-query";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { MissingScreen } from "@/components/shell/fallback-screens";
import { LoadedScreen, Notice, Screen, Section } from "@/components/ui";
import { type Area, AREAS, type HealthReport } from "@/shared/health";
import { AdviceButton, AdviceCard, type GoalIdFinder } from "./advice-card";
import { AreaHero } from "./area-hero";
import { AreaSum } from "./area-sum";
import { AssetList } from "./asset-list";
import { healthQuery } from "./queries";
import { useText } from "./text";

interface AreaDetailProps {
  area: Area;
  report: HealthReport;
  findGoalId: GoalIdFinder;
}

function AreaDetail({ area, report, findGoalId }: AreaDetailProps): ReactNode {
  const t = useText();
  const advice = report.advice.filter((item) => item.area === area);
  const mainAdvice = advice.find(({ targetType }) => targetType !== null);
  return (
    <Screen
      title={t(`areas.${area}`)}
      footer={mainAdvice && <AdviceButton advice={mainAdvice} findGoalId={findGoalId} />}
    >
      <AreaHero area={area} report={report} />
      {area === "propertyProtection" && <AssetList assets={report.assets} />}
      <Section title={t("advice.title")}>
        {advice.length === 0 && (
          <Notice
            tone={report.risks.includes(area) ? "warning" : "success"}
            text={t(report.areas[area] === 100 ? "advice.none" : "advice.wait")}
          />
        )}
        {advice.map((item) => (
          <AdviceCard key={item.id} advice={item} isMain={item === mainAdvice} findGoalId={findGoalId} />
        ))}
      </Section>
      <AreaSum area={area} report={report} />
    </Screen>
  );
}

export function AreaScreen({ findGoalId }: { findGoalId: GoalIdFinder }): ReactNode {
  const t = useText();
  const params = useLocalSearchParams<{ area: string }>();
  const area = AREAS.find((known) => known === params.area);
  const query = useQuery(healthQuery);
  if (!area) return <MissingScreen />;
  return (
    <LoadedScreen title={t(`areas.${area}`)} query={query}>
      {(report) => <AreaDetail area={area} report={report} findGoalId={findGoalId} />}
    </LoadedScreen>
  );
}
