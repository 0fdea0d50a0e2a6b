import { useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { Badge, Fact, Figure, Hero, ListCard, Loaded, Monogram, Notice, Row, Text } from "@/components/ui";
import type { WorkKinds, WorkPanelProps } from "@/features/queue";
import { useToday } from "@/hooks/use-connection";
import { useFormat } from "@/hooks/use-language";
import { apiQuery } from "@/lib/api/queries";
import { textHook } from "@/lib/texts";
import { rateCards as cs } from "@/locales/cs/rate-cards";
import { rateCards as en } from "@/locales/en/rate-cards";
import { daysBetween } from "@/shared/core/days";
import {
  type ExpiringCard,
  listExpiringCardsEndpoint,
  RATE_CARD_WORK_KIND,
} from "@/shared/insurance/rate-card-expiry";

const useText = textHook("rateCards", { cs, en });

function ExpiringCards({ cards }: { cards: ExpiringCard[] }): ReactNode {
  const t = useText();
  const format = useFormat();
  const today = useToday();
  if (!cards[0]) return <Notice tone="success" title={t("replaced.title")} text={t("replaced.text")} />;

  const { validUntil, provider, providerEmail } = cards[0];
  const dayCount = daysBetween(today, validUntil);
  const endLabel = t(dayCount === 0 ? "today" : "expired");
  return (
    <>
      <Hero>
        <Text variant="detail" color="on-hero">
          {t("lastDay")}
        </Text>
        <Figure color="on-hero" value={format.shortDay(validUntil)} />
        <Badge
          tone="on-hero"
          icon="schedule"
          label={dayCount > 0 ? t("daysLeft", { count: dayCount }) : endLabel}
        />
        <Text variant="detail" color="on-hero">
          {t("consequence")}
        </Text>
      </Hero>
      <ListCard>
        <Row leading={<Monogram name={provider} />} title={provider}>
          <Text selectable variant="detail" color="muted">
            {providerEmail}
          </Text>
        </Row>
        {cards.map(({ id, plan, categoryName }) => (
          <Fact key={id} label={categoryName} value={plan} />
        ))}
      </ListCard>
      <Notice title={t("nextStep.title")} text={t("nextStep.text")} />
    </>
  );
}

function RateCardPanel({ item }: WorkPanelProps): ReactNode {
  return (
    <Loaded query={useQuery(apiQuery(listExpiringCardsEndpoint, { params: { id: item.id } }))}>
      {({ items }) => <ExpiringCards cards={items} />}
    </Loaded>
  );
}

export const rateCardWork: WorkKinds = {
  [RATE_CARD_WORK_KIND]: {
    icon: "event-busy",
    label: { cs: "Sazebníky", en: "Rate cards" },
    Panel: RateCardPanel,
  },
};
