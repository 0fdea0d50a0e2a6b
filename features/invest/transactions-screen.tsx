import { router } from "expo-router";
import type { ReactNode } from "react";
import { EmptyState, ListCard, Loaded, Screen, Section, ShowMore } from "@/components/ui";
import { useFormat } from "@/hooks/use-language";
import { usePages } from "@/hooks/use-pages";
import { apiQuery } from "@/lib/api/queries";
import { groupBy } from "@/shared/core/group-by";
import { investEndpoints } from "@/shared/invest";
import { useText } from "./text";
import { TransactionRow } from "./transaction-row";

export function TransactionsScreen(): ReactNode {
  const t = useText();
  const format = useFormat();
  const query = usePages((cursor) => apiQuery(investEndpoints.listTransactions, { query: { cursor } }));
  return (
    <Screen title={t("transactions.title")}>
      <Loaded query={query}>
        {({ items }) => (
          <>
            {items.length === 0 && (
              <EmptyState
                icon="receipt-long"
                title={t("transactions.emptyTitle")}
                text={t("transactions.emptyText")}
                action={{
                  label: t("portfolio.firstDeposit"),
                  onPress: () => router.replace("/invest/deposit"),
                }}
              />
            )}
            {[...groupBy(items, ({ date }) => format.monthAndYear(date))].map(([month, transactions]) => (
              <Section key={month} title={month.charAt(0).toUpperCase() + month.slice(1)}>
                <ListCard>
                  {transactions.map((transaction) => (
                    <TransactionRow key={transaction.id} {...transaction} />
                  ))}
                </ListCard>
              </Section>
            ))}
            <ShowMore query={query} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
