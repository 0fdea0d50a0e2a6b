import type { ReactNode } from "react";
import { Bars, Donut } from "@/components/charts";
import { Card } from "@/components/ui";
import { useFormat } from "@/hooks/use-language";
import { usePalette } from "@/hooks/use-palette";
import { formatQuantity, type Visual, type VisualOfKind } from "@/shared/learn/visuals";
import { DotGrid, Pyramid, Seesaw } from "./diagrams";
import { Comparison, Timeline } from "./lists";
import { YearlyColumns, YearlyLines } from "./yearly-charts";

function AmountChart({ kind, unit, items }: VisualOfKind<"bars" | "donut">): ReactNode {
  const format = useFormat();
  const palette = usePalette();
  const slices = items.map(({ label, value, tone }) => ({
    label,
    size: value,
    value: formatQuantity(format, value, unit),
    ...(tone && { color: palette[tone] }),
  }));
  return kind === "bars" ? <Bars bars={slices} /> : <Donut slices={slices} />;
}

function VisualContent({ visual }: { visual: Visual }): ReactNode {
  switch (visual.kind) {
    case "bars":
    case "donut":
      return <AmountChart {...visual} />;
    case "line":
      return <YearlyLines {...visual} />;
    case "columns":
      return <YearlyColumns {...visual} />;
    case "dots":
      return <DotGrid {...visual} />;
    case "pyramid":
      return <Pyramid {...visual} />;
    case "seesaw":
      return <Seesaw {...visual} />;
    case "timeline":
      return <Timeline {...visual} />;
    case "comparison":
      return <Comparison {...visual} />;
  }
}

export function LessonVisual({ visual }: { visual: Visual }): ReactNode {
  const content = <VisualContent visual={visual} />;
  // A comparison renders one card for each alternative.
  return visual.kind === "comparison" ? content : <Card>{content}</Card>;
}
