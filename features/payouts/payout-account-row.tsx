import { useQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { Notice, Row } from "@/components/ui";
import { payoutAccountQuery } from "./queries";
import { useText } from "./text";

export function PayoutAccountRow(): ReactNode {
  const t = useText();
  const { data: account } = useQuery(payoutAccountQuery);
  return (
    <Row
      icon="account-balance"
      tone={account === null ? "warning" : "primary"}
      title={t("account.title")}
      detail={account === null ? t("account.missing") : account?.maskedNumber}
      onPress={() => router.push("/profile/payout-account")}
    />
  );
}

/** Renders only while payouts are held. */
export function PayoutHoldNotice(): ReactNode {
  const t = useText();
  const time = useQuery(payoutAccountQuery).data?.heldUntil;
  if (!time) return null;
  return (
    <Notice
      tone="warning"
      icon="lock-clock"
      title={t("account.held")}
      text={t("account.heldUntil", { time })}
    />
  );
}
