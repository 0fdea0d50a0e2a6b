import { useQuery } from "@tanstack/react-query";
import { type Href, router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Button, Card, Text } from "@/components/ui";
import { goalsQuery } from "@/features/goals";
import type { Advice } from "@/shared/health/advice";
import { useText } from "./text";

function getTargetPath({ targetType, targetRef, assetId }: Advice): string {
  if (targetType === "lesson") return `/learn/lesson/${targetRef}`;
  if (targetType === "goal") return `/goals/new?idea=${targetRef}`;
  if (targetRef === "mortgage") return "/mortgage";
  return assetId ? `/insurance/${targetRef}/quote?assetId=${assetId}` : `/insurance/${targetRef}`;
}

/** The id of the active goal that already follows `advice`, so that it is not created twice. */
function useMatchingGoalId({ targetType, targetRef }: Advice): string | undefined {
  const goals = useQuery(goalsQuery).data?.items;
  if (targetType !== "goal") return undefined;
  return goals?.find(({ idea, status }) => idea === targetRef && status === "active")?.id;
}

export function AdviceCard({ advice, isPrimary }: { advice: Advice; isPrimary: boolean }): ReactNode {
  const t = useText();
  const { title, body, targetType, targetRef: category, assetId } = advice;
  const goalId = useMatchingGoalId(advice);
  const targetPath = goalId ? `/goals/${goalId}` : getTargetPath(advice);
  const uploadedPolicyPath = `/policies/elsewhere?category=${category}${assetId ? `&assetId=${assetId}` : ""}`;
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
