import type { ReactNode } from "react";
import { View } from "react-native";
import { Text } from "@/components/ui";
import { clamp, sum } from "@/shared/core/money";
import type { Slice } from "./donut";
import { LegendItem } from "./legend";

interface StackedBarProps {
  segments: (Slice & { color: string })[];
  /** A labelled line at `percent` of the bar's width, such as a target or a limit. */
  marker?: { percent: number; label: string };
}

/** Parts of a whole in one bar, above a legend with their values. */
export function StackedBar({ segments, marker }: StackedBarProps): ReactNode {
  const total = sum(segments.map(({ size }) => size)) || 1;
  const markerPercent = clamp(marker?.percent ?? 0, 0, 100);
  return (
    <View className="gap-2">
      {marker && (
        <View className="flex-row">
          <View style={{ flexGrow: markerPercent }} />
          <Text variant="caption" strong>
            {marker.label}
          </Text>
          <View style={{ flexGrow: 100 - markerPercent }} />
        </View>
      )}
      <View className="mb-1">
        <View className="h-14 flex-row overflow-hidden rounded-xl bg-border">
          {segments.map(({ label, size, color }) => (
            <View key={label} style={{ width: `${(100 * size) / total}%`, backgroundColor: color }} />
          ))}
        </View>
        {marker && (
          <View
            className="absolute -bottom-1.5 -top-1.5 -ml-[3px] w-1.5 rounded-full border border-surface bg-foreground"
            style={{ left: `${markerPercent}%` }}
          />
        )}
      </View>
      {segments.map(({ label, color, value }) => (
        <LegendItem key={label} label={label} color={color} value={value} />
      ))}
    </View>
  );
}
