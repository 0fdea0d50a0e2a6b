import { type Href, router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Button, Card, Text } from "@/components/ui";
import type { Advice } from "@/shared/health/advice";
import { useText } from "./text";

function getTargetPath({ targetType, targetRef, assetId }: Advice): string {
  if (targetType === "lesson") return `/learn/lesson/${targetRef}`;
  if (targetType === "goal") return `/goals/new?idea=${targetRef}`;
  if (targetRef === "mortgage") return "/mortgage";
  return assetId ? `/insurance/${targetRef}/quote?assetId=${assetId}` : `/insurance/${targetRef}`;
}

/** Returns the id of the user's active goal for `idea`. Injected, because health must not import goals. */
export type GoalIdFinder = (idea: string) => string | undefined;

interface AdviceCardProps {
  advice: Advice;
  isPrimary: boolean;
  findGoalId: GoalIdFinder;
}

export function AdviceCard({ advice, isPrimary, findGoalId }: AdviceCardProps): ReactNode {
  const t = useText();
  const { title, body, targetType, targetRef, assetId } = advice;
  const goalId = targetType === "goal" && targetRef ? findGoalId(targetRef) : undefined;
  const targetPath = goalId ? `/goals/${goalId}` : getTargetPath(advice);
  const uploadedPolicyPath = `/policies/elsewhere?category=${targetRef}${assetId ? `&assetId=${assetId}` : ""}`;
  return (
    <Card>
      <View className="gap-1">
        <Text strong role="heading">
          {title}
        </Text>
        <Text variant="detail" color="muted">
          {body}
        </Text>
      </View>
      {targetType && (
        <Button
          variant={isPrimary ? "primary" : "soft"}
          label={t(goalId ? "advice.openGoal" : `advice.${targetType}`)}
          className="min-h-11"
          onPress={() => router.push(targetPath as Href)}
        />
      )}
      {advice.mayHaveElsewhere && (
        <Button
          variant="plain"
          label={t("advice.elsewhere")}
          className="-my-2"
          onPress={() => router.push(uploadedPolicyPath as Href)}
        />
      )}
    </Card>
  );
}
