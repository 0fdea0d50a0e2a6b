import type { ReactNode } from "react";
import { View } from "react-native";
import { Bullet, Card, type IconName, IconTile, Text } from "@/components/ui";
import type { VisualOfKind } from "@/shared/learn/visuals";

export function Timeline({ items }: VisualOfKind<"timeline">): ReactNode {
  return (
    <View>
      {items.map(({ label, detail, icon, tone }, index) => {
        const isLast = index === items.length - 1;
        return (
          <View key={label} className="flex-row gap-3">
            <View className="items-center">
              <IconTile name={icon as IconName} tone={tone} />
              {!isLast && <View className="w-0.5 flex-1 bg-border" />}
            </View>
            <View className={isLast ? "flex-1" : "flex-1 pb-4"}>
              <Text strong>{label}</Text>
              <Text variant="detail" color="muted">
                {detail}
              </Text>
            </View>
          </View>
        );
      })}
    </View>
  );
}

export function Comparison({ items }: VisualOfKind<"comparison">): ReactNode {
  return (
    <View className="gap-2">
      {items.map(({ label, icon, tone, points }) => (
        <Card key={label} className="gap-2">
          <View className="flex-row items-center gap-3">
            <IconTile name={icon as IconName} tone={tone} />
            <Text strong className="flex-1">
              {label}
            </Text>
          </View>
          {points.map((point) => (
            <Bullet key={point} icon="arrow-right" tone={tone} text={point} />
          ))}
        </Card>
      ))}
    </View>
  );
}
