import type { ReactNode } from "react";
import { Divider, Figure, Hero, Notice, Stats, Text } from "@/components/ui";
import { useFormat } from "@/hooks/use-language";
import { type LoanRequest, type MortgageCard, priceCards } from "@/shared/mortgage";
import { useText } from "./text";

/** The text `list.example` describes this loan. */
const EXAMPLE_REQUEST: LoanRequest = {
  amount: 3_000_000,
  propertyValue: 3_750_000,
  months: 360,
  fixationYears: 5,
  energyClass: null,
  isRefinancing: false,
};

/** The cheapest offer for an example loan, priced as in step 3, so that a rate always comes with its APR. */
export function MarketHero({ cards }: { cards: MortgageCard[] }): ReactNode {
  const t = useText();
  const format = useFormat();
  if (cards.length === 0) return <Notice title={t("list.noCards")} text={t("list.noCardsText")} />;
  const [offer] = priceCards(cards, EXAMPLE_REQUEST);
  if (!offer) return null;
  return (
    <Hero className="gap-1">
      <Text variant="detail" color="on-hero">
        {t("list.cheapestOffer", { amount: EXAMPLE_REQUEST.amount })}
      </Text>
      <Figure color="on-hero" value={format.money(offer.instalmentCzk)} unit={t("perMonth")} />
      <Text variant="detail" color="on-hero">
        {t("list.example")}
      </Text>
      <Divider className="my-2.5 bg-white/25" />
      <Stats
        onHero
        items={[
          { label: t("fields.rate"), value: format.rate(offer.ratePct) },
          { label: t("fields.apr"), value: format.rate(offer.aprPct) },
          { label: t("list.cashback"), value: format.money(offer.cashbackCzk) },
        ]}
      />
    </Hero>
  );
}
