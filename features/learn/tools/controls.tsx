import { type ReactElement, useState } from "react";
import { Segments, Slider } from "@/components/ui";
import { clamp } from "@/shared/core/money";
import { LUMP_SUM_STEP_CZK, MAX_HORIZON_YEARS, MONTHLY_STEP_CZK } from "@/shared/learn/tools";
import { useText } from "./text";
import { type Unit, useUnits } from "./use-units";

/** An input's current value and the element that edits it. */
type Control<Value> = [value: Value, element: ReactElement];

interface SliderOptions {
  label: string;
  unit: Unit;
  initial: number;
  min: number;
  max: number;
  step?: number;
}

export function useSlider({ label, unit, initial, min, max, step = 1 }: SliderOptions): Control<number> {
  const [selectedValue, setValue] = useState(initial);
  // The range may depend on the profile or on another slider.
  const value = clamp(selectedValue, min, max);
  const shown = useUnits()[unit](value);
  return [value, <Slider key={label} {...{ label, value, shown, min, max, step }} onChange={setValue} />];
}

export function useChoice<Value extends string>(
  label: string,
  values: readonly [Value, ...Value[]],
  getLabel: (value: Value) => string,
): Control<Value> {
  const [value, setValue] = useState(values[0]);
  const options = values.map((option) => ({ value: option, label: getLabel(option) }));
  return [value, <Segments key={label} label={label} options={options} value={value} onChange={setValue} />];
}

export function useAmountSlider(label: string, initial: number, min = LUMP_SUM_STEP_CZK): Control<number> {
  const max = Math.max(500_000, 2 * initial);
  return useSlider({ label, unit: "czk", initial, min, max, step: LUMP_SUM_STEP_CZK });
}

export function useMonthlySlider(label: string, initial: number): Control<number> {
  const max = Math.max(15_000, 2 * initial);
  return useSlider({ label, unit: "czk", initial, min: MONTHLY_STEP_CZK, max, step: MONTHLY_STEP_CZK });
}

export function useYearsSlider(initial: number, max = MAX_HORIZON_YEARS): Control<number> {
  const t = useText();
  return useSlider({ label: t("duration"), unit: "years", initial, min: 1, max });
}

export function useRateSlider(label: string, initial: number, max: number, step = 0.5): Control<number> {
  return useSlider({ label, unit: "percent", initial, min: 0, max, step });
}

/** A price move between -`limit` and +`limit` per cent. */
export function useChangeSlider(label: string, initial: number, limit: number): Control<number> {
  return useSlider({ label, unit: "percentChange", initial, min: -limit, max: limit });
}

export function useReturnSlider(label: string, initial = 6): Control<number> {
  return useSlider({ label, unit: "percent", initial, min: -4, max: 10, step: 0.5 });
}

export function useEquitySlider(initial: number): Control<number> {
  const t = useText();
  return useRateSlider(t("equityShare"), initial, 100, 10);
}
