import type { ReactNode } from "react";
import { Donut } from "@/components/charts";
import { useFormat, useLanguage } from "@/hooks/use-language";
import { ASSET_CLASS_NAMES, type AssetClass, type ByAssetClass } from "@/shared/invest/models";
import { CHART_COLORS } from "@/theme.config";

const ASSET_CLASS_COLORS: ByAssetClass<string> = {
  worldShares: CHART_COLORS[0],
  emergingShares: CHART_COLORS[3],
  governmentBonds: CHART_COLORS[1],
  companyBonds: CHART_COLORS[2],
};

/** `weight` is in per cent. */
export function AllocationDonut({
  parts,
}: {
  parts: { assetClass: AssetClass; weight: number; detail?: string }[];
}): ReactNode {
  const language = useLanguage();
  const format = useFormat();
  const slices = parts.map(({ assetClass, weight, detail }) => ({
    detail,
    label: ASSET_CLASS_NAMES[assetClass][language],
    color: ASSET_CLASS_COLORS[assetClass],
    size: weight,
    value: format.percent(weight, 0),
  }));
  return <Donut slices={slices} />;
}
