import type { ReactNode } from "react";
import { ColumnChart } from "@/components/charts";
import { useUnits } from "./use-units";

interface ReturnColumnsProps {
  returns: { startYear: number; returnPercent: number; color?: string }[];
  summary: string;
  yRange?: [min: number, max: number];
}

/** One column per year, with the first, middle and last year labelled. */
export function ReturnColumns({ returns, ...chartProps }: ReturnColumnsProps): ReactNode {
  const units = useUnits();
  const labelIndexes = [0, Math.floor(returns.length / 2), returns.length - 1];
  const columns = returns.map(({ startYear, returnPercent, color }, index) => ({
    value: returnPercent,
    color,
    label: labelIndexes.includes(index) ? String(startYear) : undefined,
  }));
  return <ColumnChart columns={columns} yLabel={units.percent} {...chartProps} />;
}
