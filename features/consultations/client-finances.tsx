import { useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { View } from "react-native";
import {
  Badge,
  Card,
  Divider,
  Fact,
  Figure,
  ListCard,
  Loaded,
  Notice,
  ProgressBar,
  Stats,
  Text,
} from "@/components/ui";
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
      <Card className="gap-2">
        <Text variant="detail" color="muted">
          {t("finances.score")}
        </Text>
        <Figure value={String(score)} unit="/ 100" />
        <ProgressBar percent={score} label={t("finances.score")} />
        {risks.length > 0 && (
          <View className="mt-1 flex-row flex-wrap gap-1.5">
            {risks.map((area) => (
              <Badge key={area} tone="error" icon="warning-amber" label={t(`finances.areas.${area}`)} />
            ))}
          </View>
        )}
        <Divider className="my-1" />
        <Stats
          items={(["age", "householdSize", "dependants"] as const).map((field) => ({
            label: t(`finances.${field}`),
            value: String(profile[field]),
          }))}
        />
      </Card>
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
