import { useFormat } from "@/hooks/use-language";
import { useText } from "./text";

export type Unit =
  "czk" | "compact" | "czkChange" | "percent" | "percentChange" | "years" | "months" | "plain";

/** Returns a formatter for each unit. The `Change` units always show their sign. */
export function useUnits(): Record<Unit, (value: number) => string> {
  const t = useText();
  const format = useFormat();
  return {
    czk: format.money,
    compact: format.compact,
    czkChange: (value) => (value > 0 ? "+" : "") + format.money(value),
    percent: (value) => format.percent(value),
    percentChange: (value) => (value > 0 ? "+" : "") + format.percent(value),
    years: (count) => t("years", { count }),
    months: (count) => t("months", { count, formatted: format.number(count, 1) }),
    plain: String,
  };
}
