import type { ReactNode } from "react";
import { Divider, Figure, Hero, Stats, Text } from "@/components/ui";
import { useFormat } from "@/hooks/use-language";

interface AmountHeroProps {
  textBefore: string;
  amountCzk: number;
  textAfter: string;
  stats: { label: string; value: string }[];
}

export function AmountHero({ textBefore, amountCzk, textAfter, stats }: AmountHeroProps): ReactNode {
  const format = useFormat();
  return (
    <Hero className="gap-1">
      <Text variant="detail" color="on-hero">
        {textBefore}
      </Text>
      <Figure value={format.money(amountCzk)} color="on-hero" />
      <Text variant="detail" color="on-hero">
        {textAfter}
      </Text>
      <Divider className="my-2.5 bg-white/25" />
      <Stats onHero items={stats} />
    </Hero>
  );
}
