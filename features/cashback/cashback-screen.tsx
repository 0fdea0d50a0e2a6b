import { useQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import type { ReactNode } from "react";
import {
  Bullet,
  Card,
  Divider,
  EmptyState,
  Figure,
  Hero,
  ListCard,
  Loaded,
  Notice,
  Screen,
  Section,
  Stats,
  Text,
} from "@/components/ui";
import { useFormat } from "@/hooks/use-language";
import { type CashbackOverview, CZK_PER_MILLION, MOST_CASHBACK_PCT, REVERSAL_DAYS } from "@/shared/cashback";
import { EntryRow } from "./entry-row";
import { PayoutConditions } from "./payout-conditions";
import { cashbackQuery } from "./queries";
import { useText } from "./text";

function Overview({ balanceCzk, pendingCzk, paidCzk, owedCzk, items }: CashbackOverview): ReactNode {
  const t = useText();
  const { money } = useFormat();
  if (items.length === 0) {
    return (
      <EmptyState
        icon="payments"
        tone="success"
        title={t("empty.title")}
        text={t("empty.text")}
        action={{ label: t("empty.action"), onPress: () => router.dismissTo("/products") }}
      />
    );
  }
  return (
    <>
      <Hero>
        <Text variant="detail" color="on-hero">
          {t("balance")}
        </Text>
        <Figure color="on-hero" value={money(balanceCzk)} />
        <Divider className="my-1 bg-white/25" />
        <Stats
          onHero
          items={[
            { label: t("pending"), value: money(pendingCzk) },
            { label: t("paidOut"), value: money(paidCzk) },
          ]}
        />
      </Hero>
      {owedCzk > 0 && <Notice tone="warning" text={t("owed", { amount: owedCzk })} />}
      <PayoutConditions balanceCzk={balanceCzk} />
      <Section title={t("entries")}>
        <ListCard>
          {items.map((entry) => (
            <EntryRow key={entry.id} entry={entry} />
          ))}
        </ListCard>
      </Section>
    </>
  );
}

export function CashbackScreen(): ReactNode {
  const t = useText();
  return (
    <Screen title={t("title")}>
      <Loaded query={useQuery({ ...cashbackQuery, staleTime: 0 })}>
        {(overview) => <Overview {...overview} />}
      </Loaded>
      <Section title={t("how.title")}>
        <Card>
          <Bullet icon="payments" text={t("how.earn", { percent: MOST_CASHBACK_PCT })} />
          <Bullet icon="home" text={t("how.mortgage", { amount: CZK_PER_MILLION })} />
          <Bullet text={t("how.confirm")} />
          <Bullet icon="undo" tone="muted" text={t("how.reverse", { days: REVERSAL_DAYS })} />
        </Card>
      </Section>
    </Screen>
  );
}
