import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Badge, Card, IconTile, ProgressBar, Text } from "@/components/ui";
import { useFormat } from "@/hooks/use-language";
import type { Goal } from "@/shared/goals";
import { calculateProgressPercent } from "@/shared/goals/plan";
import { getIdeaIcon, usePaceBadge } from "./appearance";
import { useText } from "./text";

export function GoalCard({ goal }: { goal: Goal }): ReactNode {
  const t = useText();
  const format = useFormat();
  const badge = usePaceBadge(goal);
  const percent = calculateProgressPercent(goal);
  return (
    <Card onPress={() => router.push(`/goals/${goal.id}`)}>
      <View className="flex-row items-center gap-3">
        <IconTile name={getIdeaIcon(goal.idea)} />
        <View className="flex-1 gap-0.5">
          <Text strong>{goal.name}</Text>
          <Text variant="detail" color="muted">
            {t("savedOfTarget", { savedCzk: goal.savedCzk, targetCzk: goal.targetCzk })}
          </Text>
        </View>
        <Text strong tabular>
          {format.percent(percent)}
        </Text>
      </View>
      <ProgressBar percent={percent} label={goal.name} tone={badge.tone} />
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Badge {...badge} />
        <Text variant="caption" color="muted">
          {format.monthAndYear(goal.targetDate)}
        </Text>
      </View>
    </Card>
  );
}
