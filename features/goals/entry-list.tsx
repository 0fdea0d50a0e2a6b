import type { ReactNode } from "react";
import { ListCard, Row, Section, ShowMore } from "@/components/ui";
import { useFormat } from "@/hooks/use-language";
import { usePages } from "@/hooks/use-pages";
import { apiQuery } from "@/lib/api/queries";
import { goalEndpoints } from "@/shared/goals";
import { useText } from "./text";

const ENTRY_STYLES = {
  deposit: { icon: "south-west", tone: "success", sign: "+" },
  withdrawal: { icon: "north-east", tone: "warning", sign: "−" },
} as const;

export function EntryList({ goalId }: { goalId: string }): ReactNode {
  const t = useText();
  const format = useFormat();
  const query = usePages((cursor) =>
    apiQuery(goalEndpoints.listEntries, { params: { id: goalId }, query: { cursor } }),
  );
  if (!query.data?.items.length) return null;
  return (
    <Section title={t("entries.title")}>
      <ListCard>
        {query.data.items.map(({ id, date, amountCzk }) => {
          const kind = amountCzk > 0 ? "deposit" : "withdrawal";
          const { sign, ...style } = ENTRY_STYLES[kind];
          return (
            <Row
              key={id}
              {...style}
              title={t(`entries.${kind}`)}
              detail={format.shortDay(date)}
              value={sign + format.money(Math.abs(amountCzk))}
            />
          );
        })}
      </ListCard>
      <ShowMore query={query} />
    </Section>
  );
}
