import { useQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { ListCard, Row } from "@/components/ui";
import { MOST_CASHBACK_PCT } from "@/shared/cashback";
import { cashbackQuery } from "./queries";
import { useText } from "./text";

export function CashbackCard(): ReactNode {
  const t = useText();
  const { data } = useQuery(cashbackQuery);
  return (
    <ListCard>
      <Row
        icon="payments"
        tone="success"
        title={data ? t("summary", { amount: data.balanceCzk }) : t("title")}
        detail={
          data?.pendingCzk
            ? t("morePending", { amount: data.pendingCzk })
            : t("promise", { percent: MOST_CASHBACK_PCT })
        }
        onPress={() => router.push("/cashback")}
      />
    </ListCard>
  );
}
