import type { ReactNode } from "react";
import { Divider, Figure, Hero, Stats, Text } from "@/components/ui";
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
    <Hero className="gap-1">
      <Text variant="detail" color="on-hero">
        {headline.title}
      </Text>
      <Figure value={format.money(headline.amountCzk)} color="on-hero" />
      <Text variant="detail" color="on-hero">
        {headline.text}
      </Text>
      <Divider className="my-2.5 bg-white/25" />
      <Stats
        onHero
        items={rates.map(({ title, ratePct }) => ({ label: title, value: format.rate(ratePct) }))}
      />
    </Hero>
  );
}
