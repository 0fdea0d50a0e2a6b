import type { ReactNode } from "react";
import { Hero, Text } from "@/components/ui";
import { AmountHero } from "@/features/negotiation/amount-hero";
import { useFormat } from "@/hooks/use-language";
import type { Plan } from "@/shared/negotiation/plan";

export function PlanHero({ plan: { headline, rates } }: { plan: Plan }): ReactNode {
  const format = useFormat();
  if (headline.amountCzk === null) {
    return (
      <Hero>
        <Text variant="section" color="on-hero">
          {headline.title}
        </Text>
        <Text variant="detail" color="on-hero">
          {headline.text}
        </Text>
      </Hero>
    );
  }
  return (
    <AmountHero
      textBefore={headline.title}
      amountCzk={headline.amountCzk}
      textAfter={headline.text}
      stats={rates.map(({ title, ratePct }) => ({ label: title, value: format.rate(ratePct) }))}
    />
  );
}
