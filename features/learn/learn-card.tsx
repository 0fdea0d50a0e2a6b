import { useQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Card, Icon, IconTile, ProgressBar, Text } from "@/components/ui";
import { findLessonToContinue, isLessonRead } from "@/shared/learn/recommendation";
import { useProgress } from "./progress-sync";
import { lessonListQuery } from "./queries";
import { useText } from "./text";

/** The entry to the course for other subjects' screens. */
export function LearnCard(): ReactNode {
  const t = useText();
  const lessons = useQuery(lessonListQuery).data?.items ?? [];
  const progress = useProgress();
  const lesson = findLessonToContinue(lessons, progress);
  const readCount = lessons.filter(({ id }) => isLessonRead(progress, id)).length;
  const progressLabel = t("courseProgress", { readCount, lessonCount: lessons.length });
  const hasStarted = progress.lessons.some(({ visitedAt }) => visitedAt);
  return (
    <Card onPress={() => router.push("/learn")}>
      <View className="flex-row items-center gap-3">
        <IconTile name="school" />
        <View className="flex-1 gap-0.5">
          <Text strong>{t("card.title")}</Text>
          <Text variant="detail" color="muted">
            {lesson && hasStarted ? t("card.continue", { title: lesson.title }) : t("card.description")}
          </Text>
        </View>
        <Icon name="chevron-right" color="muted" />
      </View>
      {lessons.length > 0 && (
        <View className="gap-1.5">
          <ProgressBar percent={(100 * readCount) / lessons.length} label={progressLabel} />
          <Text variant="caption" color="muted">
            {progressLabel}
          </Text>
        </View>
      )}
    </Card>
  );
}
