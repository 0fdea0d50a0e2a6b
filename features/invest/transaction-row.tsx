import type { ReactNode } from "react";
import { View } from "react-native";
import { type IconName, IconTile, Text, type Tone } from "@/components/ui";
import { useFormat, useLanguage } from "@/hooks/use-language";
import type { Transaction, TransactionType } from "@/shared/invest/account";
import { ASSET_CLASS_NAMES } from "@/shared/invest/models";
import { useText } from "./text";

/** A trade only moves money within the account, so it has no sign. */
const TYPE_STYLES: Record<TransactionType, { icon: IconName; tone: Tone; sign: string }> = {
  deposit: { icon: "south-west", tone: "success", sign: "+" },
  withdrawal: { icon: "north-east", tone: "warning", sign: "−" },
  reversal: { icon: "undo", tone: "warning", sign: "−" },
  shortfall: { icon: "shield", tone: "success", sign: "+" },
  dividend: { icon: "autorenew", tone: "success", sign: "+" },
  buy: { icon: "add-chart", tone: "primary", sign: "" },
  sell: { icon: "sell", tone: "primary", sign: "" },
  rebalance: { icon: "balance", tone: "primary", sign: "" },
};

interface TransactionRowProps extends Pick<Transaction, "type" | "date" | "cashHaler"> {
  assetClass?: Transaction["assetClass"];
  /** Rendered under the amount. */
  trailing?: ReactNode;
}

export function TransactionRow({
  type,
  date,
  cashHaler,
  assetClass,
  trailing,
}: TransactionRowProps): ReactNode {
  const t = useText();
  const format = useFormat();
  const language = useLanguage();
  const { icon, tone, sign } = TYPE_STYLES[type];
  const isRebalance = type === "rebalance";
  const direction = cashHaler > 0 ? "sell" : "buy";
  const day = format.dayAndMonth(date);
  // Unlike in `Row`, the details run under the amount, so they fit on narrow screens.
  return (
    <View className="flex-row items-center gap-3 py-3">
      <IconTile name={icon} tone={tone} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row justify-between gap-2">
          <Text variant="detail" strong className="flex-1">
            {t(`transactions.${isRebalance ? direction : type}`)}
          </Text>
          <Text variant="detail" strong tabular>
            {sign + format.haler(Math.abs(cashHaler))}
          </Text>
        </View>
        <View className="flex-row items-center gap-2">
          <Text variant="detail" color="muted" className="flex-1">
            {isRebalance ? t("transactions.rebalancedOn", { day }) : day}
          </Text>
          {trailing}
        </View>
        {assetClass && (
          <Text variant="caption" color="muted">
            {ASSET_CLASS_NAMES[assetClass][language]}
          </Text>
        )}
      </View>
    </View>
  );
}
