import type { ReactNode } from "react";
import { View } from "react-native";
import { Text } from "./text";

/** Two or three labelled figures side by side. */
export function Stats({
  items,
  onHero,
}: {
  items: { label: string; value: string }[];
  onHero?: boolean;
}): ReactNode {
  return (
    <View className="flex-row flex-wrap gap-x-3 gap-y-2">
      {items.map(({ label, value }) => (
        <View key={label} className="min-w-[27%] max-w-full grow gap-0.5">
          <Text variant="caption" color={onHero ? "on-hero" : "muted"}>
            {label}
          </Text>
          <Text variant={onHero ? "body" : "detail"} color={onHero ? "on-hero" : "foreground"} strong>
            {value}
          </Text>
        </View>
      ))}
    </View>
  );
}
