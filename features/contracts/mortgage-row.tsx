import { router } from "expo-router";
import type { ReactNode } from "react";
import { Row, Text } from "@/components/ui";
import { useFormat, useLanguage } from "@/hooks/use-language";
import { TYPE_NAMES } from "@/shared/contracts/details";
import type { OverviewEntry } from "@/shared/contracts/overview";
import { useText } from "./text";

/** A running mortgage that has no stored contract. */
export function MortgageRow({ entry }: { entry: OverviewEntry }): ReactNode {
  const t = useText();
  const format = useFormat();
  const language = useLanguage();
  return (
    <Row
      icon="account-balance"
      title={TYPE_NAMES.mortgage[language]}
      detail={entry.provider ?? undefined}
      onPress={() => router.push(entry.path)}
    >
      {entry.yearlyCostCzk > 0 && (
        <Text variant="detail" strong className="mt-1">
          {`${format.money(entry.yearlyCostCzk / 12)} ${t("perMonth")}`}
        </Text>
      )}
    </Row>
  );
}
