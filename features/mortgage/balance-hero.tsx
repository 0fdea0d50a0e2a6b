import type { ReactNode } from "react";
import { LineChart } from "@/components/charts";
import { Figure, Hero, Text } from "@/components/ui";
import { useFormat } from "@/hooks/use-language";
import { getFixationMonths, type LoanRequest, type MortgageOffer } from "@/shared/mortgage";
import { buildSchedule, calculateBalance } from "@/shared/mortgage/loan";
import { useText } from "./text";

/** An offer's instalment and its balance over the term. The dot marks the fixation's end. */
export function BalanceHero({
  offer,
  loanRequest,
}: {
  offer: MortgageOffer;
  loanRequest: LoanRequest;
}): ReactNode {
  const t = useText();
  const format = useFormat();
  const loan = { ...loanRequest, ratePct: offer.ratePct };
  const termYears = loan.months / 12;
  const fixationMonths = getFixationMonths(loanRequest);
  const fixationEndPoint = { x: fixationMonths / 12, y: calculateBalance(loan, fixationMonths) };
  const yearEndPoints = buildSchedule(loan).map(({ month, balanceCzk }) => ({
    x: month / 12,
    y: balanceCzk,
  }));
  const labelledYears = new Set([0, Math.round(termYears / 2), termYears]);
  const summary = t("offers.balanceAfterFixation", { amount: fixationEndPoint.y });
  return (
    <Hero className="gap-1">
      <Text variant="detail" color="on-hero">
        {`${offer.provider} · ${format.rate(offer.ratePct)}`}
      </Text>
      <Figure color="on-hero" value={format.money(offer.instalmentCzk)} unit={t("perMonth")} />
      <LineChart
        onHero
        legend={false}
        height={104}
        summary={summary}
        yRange={[0, loan.amount]}
        xLabels={[...labelledYears].map((years) => ({
          x: years,
          label: t(years === 0 ? "offers.now" : "offers.yearsShort", { years }),
        }))}
        series={[
          { label: t("offers.balance"), filled: true, points: [{ x: 0, y: loan.amount }, ...yearEndPoints] },
          { label: t("fields.fixationEnd"), points: [fixationEndPoint] },
        ]}
      />
      <Text variant="detail" color="on-hero" className="mt-1">
        {summary}
      </Text>
    </Hero>
  );
}
