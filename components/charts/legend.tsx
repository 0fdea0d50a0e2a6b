import type { ReactNode } from "react";
import { View } from "react-native";
import { Text } from "@/components/ui";

interface LegendItemProps {
  label: string;
  color: string;
  dashed?: boolean;
  value?: string;
  detail?: string;
}

export function LegendItem({ label, color, dashed, value, detail }: LegendItemProps): ReactNode {
  return (
    <View className="max-w-full">
      <View className="flex-row items-center gap-2">
        <View
          className={dashed ? "h-0.5 w-2.5" : "h-2.5 w-2.5 rounded-[3px]"}
          style={{ backgroundColor: color }}
        />
        <Text variant="detail" color={value ? "foreground" : "muted"} className="shrink grow">
          {label}
        </Text>
        {value ? (
          <Text variant="detail" strong tabular>
            {value}
          </Text>
        ) : null}
      </View>
      {detail ? (
        <Text variant="caption" color="muted" className="pl-[18px]">
          {detail}
        </Text>
      ) : null}
    </View>
  );
}
