import { useQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import type { ReactNode } from "react";
import {
  Bullet,
  Button,
  Card,
  Divider,
  EmptyState,
  Figure,
  Hero,
  Loaded,
  Notice,
  Screen,
  Section,
  Stats,
  Text,
} from "@/components/ui";
import { payoutAccountQuery } from "@/features/payouts";
import { useFormat } from "@/hooks/use-language";
import { type CashbackOverview, CZK_PER_MILLION, MOST_CASHBACK_PCT, REVERSAL_DAYS } from "@/shared/cashback";
import { EntryGroups } from "./entry-groups";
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
        <EntryGroups entries={items} />
      </Section>
    </>
  );
}

function CashbackRules(): ReactNode {
  const t = useText();
  return (
    <Section title={t("how.title")}>
      <Card>
        <Bullet
          icon="verified-user"
          text={t("how.policy", { percent: MOST_CASHBACK_PCT })}
          detail={t("how.policyDetail")}
        />
        <Bullet
          icon="home"
          text={t("how.mortgage", { amount: CZK_PER_MILLION })}
          detail={t("how.mortgageDetail")}
        />
        <Bullet text={t("how.confirm")} detail={t("how.confirmDetail")} />
        <Bullet
          icon="undo"
          tone="muted"
          text={t("how.reverse")}
          detail={t("how.reverseDetail", { days: REVERSAL_DAYS })}
        />
      </Card>
    </Section>
  );
}

export function CashbackScreen(): ReactNode {
  const t = useText();
  const query = useQuery({ ...cashbackQuery, staleTime: 0 });
  const account = useQuery(payoutAccountQuery).data;
  const needsAccount = account === null && Boolean(query.data?.items.length);
  return (
    <Screen
      title={t("title")}
      footer={
        needsAccount && (
          <Button label={t("payout.addAccount")} onPress={() => router.push("/profile/payout-account")} />
        )
      }
    >
      <Loaded query={query}>{(overview) => <Overview {...overview} />}</Loaded>
      <CashbackRules />
    </Screen>
  );
}
