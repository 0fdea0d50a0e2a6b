import type { ReactNode } from "react";
import { Line, Text as SvgText } from "react-native-svg";
import { usePalette } from "@/hooks/use-palette";

const AVERAGE_CHARACTER_WIDTH = 6.2;

/** Estimates the width that the y-axis `labels` need, since SVG text cannot be measured before it is drawn. */
export function getAxisWidth(labels: string[]): number {
  return Math.max(2, ...labels.map((label) => label.length * AVERAGE_CHARACTER_WIDTH + 10));
}

interface AxisLabelProps {
  x: number;
  y: number;
  label: string;
  color: string;
  anchor?: "start" | "middle" | "end";
}

export function AxisLabel({ x, y, label, color, anchor }: AxisLabelProps): ReactNode {
  return (
    <SvgText x={x} y={y} fill={color} textAnchor={anchor} fontSize={11} fontFamily="Inter_400Regular">
      {label}
    </SvgText>
  );
}

interface GridLineProps extends Pick<AxisLabelProps, "y" | "label" | "color"> {
  left: number;
  right: number;
}

export function GridLine({ left, right, y, label, color }: GridLineProps): ReactNode {
  const { border } = usePalette();
  return (
    <>
      <Line x1={left} x2={right} y1={y} y2={y} stroke={border} />
      <AxisLabel x={0} y={y + 4} label={label} color={color} />
    </>
  );
}
