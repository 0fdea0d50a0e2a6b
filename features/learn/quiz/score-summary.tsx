import type { ReactNode } from "react";
import { View } from "react-native";
import { Badge, Illustration, Text } from "@/components/ui";
import { useText } from "@/features/learn/text";

interface ScoreSummaryProps {
  title: string;
  text: string;
  correctCount: number;
  totalCount: number;
}

/** The header of a finished lesson or review. */
export function ScoreSummary({ title, text, correctCount, totalCount }: ScoreSummaryProps): ReactNode {
  const t = useText();
  const isPerfect = correctCount >= totalCount;
  return (
    <View className="items-center gap-2">
      <Illustration icon={isPerfect ? "emoji-events" : "check-circle"} tone="success" />
      <Text variant="title" className="text-center">
        {title}
      </Text>
      <Badge tone={isPerfect ? "success" : "warning"} label={t("score", { correctCount, totalCount })} />
      <Text color="muted" className="text-center">
        {text}
      </Text>
    </View>
  );
}
