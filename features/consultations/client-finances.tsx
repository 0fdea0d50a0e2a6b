import { useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Badge, Divider, Fact, Figure, Hero, ListCard, Loaded, Notice, Stats, Text } from "@/components/ui";
import { useFormat } from "@/hooks/use-language";
import { apiQuery } from "@/lib/api/queries";
import { type ClientFinances, consultationEndpoints } from "@/shared/consultations/endpoints";
import { pragueDay } from "@/shared/core/days";
import { otherDebt } from "@/shared/health";
import { useText } from "./text";

function FinancesSummary({ profile, score, risks }: ClientFinances): ReactNode {
  const t = useText();
  const { money, shortDay } = useFormat();
  return (
    <>
      <Hero className="p-4">
        <Text variant="detail" color="on-hero">
          {t("finances.score")}
        </Text>
        <Figure color="on-hero" value={String(score)} unit="/ 100" />
        {risks.length > 0 && (
          <View className="flex-row flex-wrap gap-1.5">
            {risks.map((area) => (
              <Badge key={area} tone="on-hero" icon="warning-amber" label={t(`finances.areas.${area}`)} />
            ))}
          </View>
        )}
        <Divider className="my-1 bg-white/25" />
        <Stats
          onHero
          items={(["age", "householdSize", "dependants"] as const).map((field) => ({
            label: t(`finances.${field}`),
            value: String(profile[field]),
          }))}
        />
      </Hero>
      <ListCard>
        {(["monthlyIncome", "monthlyExpenses", "savings", "mortgageDebt"] as const).map((field) => (
          <Fact key={field} label={t(`finances.${field}`)} value={money(profile[field])} />
        ))}
        <Fact label={t("finances.otherDebt")} value={money(otherDebt(profile))} />
        <Fact label={t("finances.updated")} value={shortDay(pragueDay(new Date(profile.updatedAt)))} />
      </ListCard>
    </>
  );
}

/** The score and profile of the client of the work item `itemId`. */
export function ClientFinancesCard({ itemId }: { itemId: string }): ReactNode {
  const t = useText();
  const query = useQuery(apiQuery(consultationEndpoints.getClientFinances, { params: { id: itemId } }));
  return (
    <Loaded query={query}>
      {(finances) =>
        finances ? <FinancesSummary {...finances} /> : <Notice tone="muted" text={t("finances.missing")} />
      }
    </Loaded>
  );
}
