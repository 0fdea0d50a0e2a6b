import type { ReactNode } from "react";
import { View } from "react-native";
import { Text } from "@/components/ui";
import { usePalette } from "@/hooks/use-palette";
import type { Slice } from "./donut";

/** A few amounts to compare, each under its label. Negative ones grow to the left. */
export function Bars({ bars }: { bars: Slice[] }): ReactNode {
  const palette = usePalette();
  const sizes = bars.map(({ size }) => size);
  const least = Math.min(0, ...sizes);
  const span = Math.max(0, ...sizes) - least || 1;
  return (
    <View className="gap-3">
      {bars.map(({ label, size, value, color }) => (
        <View key={label} className="gap-1.5">
          <View className="flex-row items-baseline justify-between gap-3">
            <Text variant="detail" color="muted" className="shrink">
              {label}
            </Text>
            <Text variant="detail" strong tabular>
              {value}
            </Text>
          </View>
          <View className="h-3 overflow-hidden rounded-md bg-border">
            <View
              className="h-full rounded-md"
              style={{
                backgroundColor: color ?? (size < 0 ? palette.error : palette.primary),
                marginLeft: `${(100 * (Math.min(0, size) - least)) / span}%`,
                width: `${(100 * Math.abs(size)) / span}%`,
              }}
            />
          </View>
        </View>
      ))}
    </View>
  );
}
