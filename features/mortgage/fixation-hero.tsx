import type { ReactNode } from "react";
import { View } from "react-native";
import { Badge, Hero, ProgressBar, Stats, Text } from "@/components/ui";
import { useToday } from "@/hooks/use-connection";
import { useFormat } from "@/hooks/use-language";
import { type Day, daysBetween, countMonthsBetween } from "@/shared/core/days";
import { calculateInstalment, getRunningLoan, type MortgageCase } from "@/shared/mortgage";
import { useText } from "./text";

function FixationProgress({ start, end }: { start: Day | null; end: Day }): ReactNode {
  const t = useText();
  const today = useToday();
  const monthCount = countMonthsBetween(today, end);
  const timeLeft =
    monthCount >= 2
      ? t("running.monthsLeft", { count: monthCount })
      : t("running.daysLeft", { count: daysBetween(today, end) });
  return (
    <>
      {start !== null && start < end && (
        <ProgressBar
          tone="on-hero"
          label={timeLeft}
          percent={(100 * daysBetween(start, today)) / daysBetween(start, end)}
        />
      )}
      <Text variant="detail" color="on-hero">
        {timeLeft}
      </Text>
    </>
  );
}

export function FixationHero({ mortgageCase }: { mortgageCase: MortgageCase }): ReactNode {
  const t = useText();
  const format = useFormat();
  const today = useToday();
  const { fixationStart, fixationEnd } = mortgageCase;
  const hasEnded = fixationEnd !== null && fixationEnd < today;
  const loan = getRunningLoan(mortgageCase, today);
  return (
    <Hero>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="detail" color="on-hero">
          {t(hasEnded ? "running.fixationEnded" : "fields.fixationEnd")}
        </Text>
        {loan && <Badge tone="on-hero" label={`${t("fields.rate")} ${format.rate(loan.ratePct)}`} />}
      </View>
      <Text variant="title" color="on-hero">
        {fixationEnd ? format.day(fixationEnd) : t("running.unknown")}
      </Text>
      {fixationEnd !== null && !hasEnded && <FixationProgress start={fixationStart} end={fixationEnd} />}
      {loan && <View className="my-1 h-px bg-white/25" />}
      {loan && (
        <Stats
          onHero
          items={[
            { label: t("fields.instalment"), value: format.money(calculateInstalment(loan)) },
            { label: t("fields.balance"), value: format.money(loan.amount) },
          ]}
        />
      )}
    </Hero>
  );
}
