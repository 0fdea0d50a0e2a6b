import { router } from "expo-router";
import type { ReactNode } from "react";
import { EmptyState, ListCard, Loaded, Screen, Section, ShowMore } from "@/components/ui";
import { useFormat } from "@/hooks/use-language";
import { usePages } from "@/hooks/use-pages";
import { apiQuery } from "@/lib/api/queries";
import { groupBy } from "@/shared/core/group-by";
import { investEndpoints } from "@/shared/invest";
import { groupTrades, isTrade, type TransactionGroup } from "./group-trades";
import { useText } from "./text";
import { TradeGroupRow } from "./trade-group-row";
import { TransactionRow } from "./transaction-row";

function MonthSections({ groups }: { groups: TransactionGroup[] }): ReactNode {
  const format = useFormat();
  const groupsByMonth = groupBy(groups, ([{ date }]) => format.monthAndYear(date));
  return [...groupsByMonth].map(([month, monthGroups]) => (
    <Section key={month} title={month.charAt(0).toUpperCase() + month.slice(1)}>
      <ListCard>
        {monthGroups.map((group) => {
          const [first] = group;
          return isTrade(first) ? (
            <TradeGroupRow key={first.id} trades={group} />
          ) : (
            <TransactionRow key={first.id} {...first} />
          );
        })}
      </ListCard>
    </Section>
  ));
}

export function TransactionsScreen(): ReactNode {
  const t = useText();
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
            <MonthSections groups={groupTrades(items, query.hasNextPage)} />
            <ShowMore query={query} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
