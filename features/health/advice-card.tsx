import { type Href, router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Button, Card, Text, TextButton } from "@/components/ui";
import type { Advice } from "@/shared/health/advice";
import { useText } from "./text";

const PRODUCTS = ["car", "property", "liability", "life", "mortgage"] as const;

function getTargetPath({ targetType, targetRef, assetId }: Advice): string {
  if (targetType === "lesson") return `/learn/lesson/${targetRef}`;
  if (targetType === "goal") return `/goals/new?idea=${targetRef}`;
  if (targetRef === "mortgage") return "/mortgage";
  return assetId ? `/insurance/${targetRef}/quote?assetId=${assetId}` : `/insurance/${targetRef}`;
}

/** Returns the id of the user's active goal for `idea`. Injected, because health must not import goals. */
export type GoalIdFinder = (idea: string) => string | undefined;

interface AdviceProps {
  advice: Advice;
  findGoalId: GoalIdFinder;
}

/** Returns null when `advice` has no target. The label names the product, as an area can suggest several. */
function useAdviceAction({ advice, findGoalId }: AdviceProps): { label: string; onPress: () => void } | null {
  const t = useText();
  const { targetType, targetRef } = advice;
  if (!targetType || !targetRef) return null;
  const goalId = targetType === "goal" ? findGoalId(targetRef) : undefined;
  if (goalId) return { label: t("advice.openGoal"), onPress: () => router.push(`/goals/${goalId}`) };
  const product = targetType === "product" && PRODUCTS.find((known) => known === targetRef);
  return {
    label: t(product ? `advice.products.${product}` : `advice.${targetType}`),
    onPress: () => router.push(getTargetPath(advice) as Href),
  };
}

export function AdviceButton(props: AdviceProps): ReactNode {
  const action = useAdviceAction(props);
  return action && <Button {...action} />;
}

/** With `isMain` the card omits its action, which the screen pins as an `AdviceButton`. */
export function AdviceCard({ isMain, ...props }: AdviceProps & { isMain: boolean }): ReactNode {
  const t = useText();
  const action = useAdviceAction(props);
  const { title, body, targetRef, assetId, mayHaveElsewhere } = props.advice;
  const uploadedPolicyPath = `/policies/elsewhere?category=${targetRef}${assetId ? `&assetId=${assetId}` : ""}`;
  return (
    <Card className={isMain ? "border-primary" : undefined}>
      <View className="gap-1">
        <Text strong role="heading">
          {title}
        </Text>
        <Text variant="detail" color="muted">
          {body}
        </Text>
      </View>
      {action && !isMain && <Button variant="soft" className="min-h-11" {...action} />}
      {mayHaveElsewhere && (
        <TextButton label={t("advice.elsewhere")} onPress={() => router.push(uploadedPolicyPath as Href)} />
      )}
    </Card>
  );
}
