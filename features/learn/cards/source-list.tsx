import type { ReactNode } from "react";
import { View } from "react-native";
import { Icon, Text } from "@/components/ui";
import { useText } from "@/features/learn/text";
import type { Course } from "@/shared/learn/endpoints";

export function SourceList({ course, sourceIds }: { course: Course; sourceIds?: string[] }): ReactNode {
  const t = useText();
  const sources = course.sources.filter(({ id }) => sourceIds?.includes(id));
  if (sources.length === 0) return null;
  return (
    <View className="gap-1 border-t border-border pt-3">
      <View className="flex-row items-center gap-1.5">
        <Icon name="fact-check" size={16} color="muted" />
        <Text variant="caption" color="muted" strong>
          {t("reader.sources", { count: sources.length })}
        </Text>
      </View>
      {sources.map(({ id, name, asOf }) => (
        <Text key={id} variant="caption" color="muted">
          {t("reader.source", { name, asOf })}
        </Text>
      ))}
    </View>
  );
}
