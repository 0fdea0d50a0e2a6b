import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { Icon, Tappable, Text } from "@/components/ui";
import { useFormat, useLanguage } from "@/hooks/use-language";
import { sum } from "@/shared/core/money";
import type { Transaction } from "@/shared/invest/account";
import { ASSET_CLASS_NAMES } from "@/shared/invest/models";
import type { TransactionGroup } from "./group-trades";
import { useText } from "./text";
import { TransactionRow } from "./transaction-row";
import { usePriceFormat } from "./use-price-format";

function TradeLine({ assetClass, cashHaler, units, price }: Transaction): ReactNode {
  const t = useText();
  const format = useFormat();
  const formatPrice = usePriceFormat();
  const language = useLanguage();
  return (
    <View>
      <View className="flex-row justify-between gap-2">
        <Text variant="detail" className="flex-1">
          {assetClass && ASSET_CLASS_NAMES[assetClass][language]}
        </Text>
        <Text variant="detail" tabular>
          {format.haler(Math.abs(cashHaler))}
        </Text>
      </View>
      {units !== null && price !== null && (
        <Text variant="caption" color="muted">
          {t("transactions.units", { units: format.number(Math.abs(units), 4), price: formatPrice(price) })}
        </Text>
      )}
    </View>
  );
}

/** The total of `trades`, which expands to one line per trade. */
export function TradeGroupRow({ trades }: { trades: TransactionGroup }): ReactNode {
  const [isExpanded, setExpanded] = useState(false);
  const [{ type, date }] = trades;
  const totalHaler = sum(trades.map(({ cashHaler }) => cashHaler));
  return (
    <View>
      <Tappable aria-expanded={isExpanded} onPress={() => setExpanded(!isExpanded)}>
        <TransactionRow
          type={type}
          date={date}
          cashHaler={totalHaler}
          trailing={<Icon name={isExpanded ? "expand-less" : "expand-more"} size={20} color="muted" />}
        />
      </Tappable>
      {isExpanded && (
        <View className="mb-3 gap-2.5 rounded-control bg-background p-3">
          {trades.map((trade) => (
            <TradeLine key={trade.id} {...trade} />
          ))}
        </View>
      )}
    </View>
  );
}
