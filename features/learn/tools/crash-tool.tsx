import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { Button, Icon, type IconName, Row, Tappable, Text } from "@/components/ui";
import { percentOf } from "@/shared/core/money";
import {
  CRASH_CHOICES,
  type CrashChoice,
  type CrashPosition,
  getPositionValue,
  type MarketYear,
  selectYears,
  simulateCrash,
} from "@/shared/learn/tools";
import { CHART_COLORS } from "@/theme.config";
import { useText } from "./text";
import { ToolCard } from "./tool-card";
import type { ToolProps } from "./tool-props";
import { useUnits } from "./use-units";
import { YearChart } from "./year-chart";

/** The years after which the user decides. Selling wins in the second scenario, so no choice is always best. */
const SCENARIOS = [
  [2007, 2008, 2009, 2010, 2011, 2012],
  [2001, 2002, 2003, 2004, 2005],
  [2022, 2023],
] as const;
const INITIAL_CASH_PERCENT = 25;

const CHOICE_STYLES: Record<CrashChoice, { icon: IconName; color: string }> = {
  sell: { icon: "logout", color: CHART_COLORS[2] },
  hold: { icon: "anchor", color: CHART_COLORS[3] },
  buy: { icon: "add-shopping-cart", color: CHART_COLORS[1] },
};

/** Holding without any shares is labelled as waiting. */
function getChoiceLabelKey(choice: CrashChoice, hasEquity: boolean): `crash.${CrashChoice | "wait"}.action` {
  return choice === "hold" && !hasEquity ? "crash.wait.action" : `crash.${choice}.action`;
}

function ChoiceButtons({
  position,
  onChoose,
}: {
  position: CrashPosition;
  onChoose: (choice: CrashChoice) => void;
}): ReactNode {
  const t = useText();
  const hasEquity = position.equityCzk > 0;
  const isAvailable = { sell: hasEquity, hold: true, buy: position.cashCzk > 0 };
  return (
    <View className="flex-row gap-2">
      {CRASH_CHOICES.map((choice) => (
        <Tappable
          key={choice}
          aria-label={t(getChoiceLabelKey(choice, hasEquity))}
          disabled={!isAvailable[choice]}
          onPress={() => onChoose(choice)}
          className="flex-1 items-center gap-1 rounded-control bg-primary-soft py-3"
        >
          <Icon name={CHOICE_STYLES[choice].icon} color="primary" />
          <Text variant="detail" color="primary" strong>
            {t(getChoiceLabelKey(choice, hasEquity))}
          </Text>
        </Tappable>
      ))}
    </View>
  );
}

interface CrashResultProps {
  period: MarketYear[];
  firstYear: number;
  start: CrashPosition;
  choices: CrashChoice[];
  onNext: () => void;
}

function CrashResult({ period, firstYear, start, choices, onNext }: CrashResultProps): ReactNode {
  const t = useText();
  const units = useUnits();
  const { positions, final, outcomes } = simulateCrash(period, start, choices);
  const simulateStrategy = (choice: CrashChoice): ReturnType<typeof simulateCrash> =>
    simulateCrash(
      period,
      start,
      choices.map(() => choice),
    );
  const leadCzk = getPositionValue(final) - getPositionValue(simulateStrategy("hold").final);
  const comparison = leadCzk > 0 ? "crash.ahead" : "crash.behind";
  const sentence = t(leadCzk === 0 ? "crash.equal" : comparison, { differenceCzk: Math.abs(leadCzk) });
  return (
    <ToolCard
      label={t("crash.resultLabel", { firstYear, lastYear: firstYear + choices.length })}
      value={units.czk(getPositionValue(final))}
      sentence={sentence}
      footnote={t("historyFootnote")}
      actions={<Button variant="soft" icon="replay" label={t("crash.next")} onPress={onNext} />}
    >
      <YearChart
        summary={sentence}
        firstYear={firstYear}
        series={[
          { label: t("crash.yours"), values: positions.map(getPositionValue), filled: true, dot: true },
          ...CRASH_CHOICES.map((choice) => ({
            label: t(`crash.${choice}.strategy`),
            values: simulateStrategy(choice).positions.map(getPositionValue),
            color: CHOICE_STYLES[choice].color,
            dashed: true,
          })),
        ]}
      />
      <View className="rounded-control bg-background px-3">
        {outcomes.slice(1).map(({ year, choice, hasEquity, returnPercent, changeCzk }) => (
          <Row
            key={year}
            title={`${year} · ${t(getChoiceLabelKey(choice, hasEquity))}`}
            detail={t("crash.marketMove", { change: units.percentChange(returnPercent) })}
            value={units.czkChange(changeCzk)}
          />
        ))}
      </View>
    </ToolCard>
  );
}

export function CrashTool({ defaults, history }: ToolProps): ReactNode {
  const t = useText();
  const units = useUnits();
  const [scenarioIndex, setScenarioIndex] = useState(0);
  const [choices, setChoices] = useState<CrashChoice[]>([]);

  const decisionYears = SCENARIOS[scenarioIndex] ?? SCENARIOS[0];
  const [firstYear] = decisionYears;
  const period = selectYears(history, firstYear, firstYear + decisionYears.length);
  const cashCzk = percentOf(defaults.lumpSumCzk, INITIAL_CASH_PERCENT);
  const start = { equityCzk: defaults.lumpSumCzk - cashCzk, cashCzk };
  const currentYear = decisionYears[choices.length];

  function startNextScenario(): void {
    setScenarioIndex((scenarioIndex + 1) % SCENARIOS.length);
    setChoices([]);
  }

  if (currentYear === undefined)
    return <CrashResult {...{ period, firstYear, start, choices }} onNext={startNextScenario} />;

  const { positions, final, outcomes } = simulateCrash(period, start, choices);
  const returnPercent = outcomes.at(-1)?.returnPercent ?? 0;
  const change = units.percentChange(returnPercent);
  const label = t("crash.label", { yearNumber: outcomes.length, change });
  return (
    <ToolCard
      label={label}
      value={units.czk(getPositionValue(final))}
      stats={[
        { label: t("shares"), value: units.czk(final.equityCzk) },
        { label: t("crash.cash"), value: units.czk(final.cashCzk) },
      ]}
      sentence={t("crash.prompt", { news: t(`crash.news.y${currentYear}`) })}
      tone={returnPercent < 0 ? "warning" : "primary"}
      actions={<ChoiceButtons position={final} onChoose={(choice) => setChoices([...choices, choice])} />}
      footnote={t("crash.footnote", { initialCzk: defaults.lumpSumCzk })}
    >
      <YearChart
        summary={label}
        periodCount={period.length}
        series={[
          { label: t("crash.yours"), values: positions.map(getPositionValue), filled: true, dot: true },
        ]}
      />
    </ToolCard>
  );
}
