import type { ReactNode } from "react";
import { Notice } from "@/components/ui";
import { PayoutHoldNotice } from "@/features/payouts";
import { type InvestmentAccount, isAccountOpen } from "@/shared/invest";
import { useText } from "./text";

/** Money that waits for prices or for a payout. */
export function AccountNotices({
  status,
  isClosing,
  cashCzk,
  sellingCzk,
  payingHaler,
}: InvestmentAccount): ReactNode {
  const t = useText();
  const isOpen = isAccountOpen({ status, isClosing });
  return (
    <>
      {isClosing && <Notice tone="warning" icon="hourglass-top" text={t("portfolio.closing")} />}
      {isOpen && cashCzk > 0 && (
        <Notice icon="hourglass-top" text={t("portfolio.cash", { amount: cashCzk })} />
      )}
      {isOpen && sellingCzk > 0 && (
        <Notice icon="hourglass-top" text={t("portfolio.selling", { amount: sellingCzk })} />
      )}
      {payingHaler > 0 && (
        <>
          <Notice icon="north-east" text={t("portfolio.paying", { amount: payingHaler })} />
          <PayoutHoldNotice />
        </>
      )}
    </>
  );
}
