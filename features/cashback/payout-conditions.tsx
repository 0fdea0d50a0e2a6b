import { useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { View } from "react-native";
import { ListCard, ProgressBar, Row, Section } from "@/components/ui";
import { PayoutAccountRow, payoutAccountQuery, PayoutHoldNotice } from "@/features/payouts";
import { MIN_PAYOUT_CZK } from "@/shared/cashback";
import { useText } from "./text";

/** Says what is missing before `balanceCzk` can be paid. */
export function PayoutConditions({ balanceCzk }: { balanceCzk: number }): ReactNode {
  const t = useText();
  const { data: account } = useQuery(payoutAccountQuery);
  const missingCzk = MIN_PAYOUT_CZK - balanceCzk;
  const hasMinimum = missingCzk <= 0;
  const minimumLabel = t("payout.minimum", { amount: MIN_PAYOUT_CZK });
  return (
    <Section title={t("payout.title")}>
      <PayoutHoldNotice />
      <ListCard>
        {hasMinimum && account && !account.heldUntil && (
          <Row
            icon="check-circle"
            tone="success"
            title={t("payout.ready")}
            detail={t("payout.readyDetail", { amount: balanceCzk })}
          />
        )}
        <PayoutAccountRow />
        {!hasMinimum && (
          <Row
            icon="savings"
            tone="warning"
            title={minimumLabel}
            detail={t("payout.missing", { amount: missingCzk })}
          >
            <View className="mt-1.5">
              <ProgressBar label={minimumLabel} percent={(100 * balanceCzk) / MIN_PAYOUT_CZK} />
            </View>
          </Row>
        )}
      </ListCard>
    </Section>
  );
}
