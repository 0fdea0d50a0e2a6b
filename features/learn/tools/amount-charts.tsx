import type { ComponentProps, ReactNode } from "react";
import { Bars, StackedBar } from "@/components/charts";
import { useFormat } from "@/hooks/use-language";

interface Amount {
  label: string;
  amountCzk: number;
  color?: string;
}

export function AmountBars({ amounts }: { amounts: Amount[] }): ReactNode {
  const { money } = useFormat();
  return (
    <Bars
      bars={amounts.map(({ amountCzk, ...bar }) => ({ ...bar, size: amountCzk, value: money(amountCzk) }))}
    />
  );
}

interface AmountSplitProps extends Pick<ComponentProps<typeof StackedBar>, "marker"> {
  amounts: Required<Amount>[];
}

export function AmountSplit({ amounts, marker }: AmountSplitProps): ReactNode {
  const { money } = useFormat();
  const segments = amounts.map((amount) => ({
    ...amount,
    size: amount.amountCzk,
    value: money(amount.amountCzk),
  }));
  return <StackedBar segments={segments} marker={marker} />;
}
