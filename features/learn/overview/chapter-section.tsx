import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { Icon, ListCard, ProgressBar, Tappable, Text } from "@/components/ui";
import { LessonRow } from "@/features/learn/lesson-row";
import { useText } from "@/features/learn/text";
import type { LessonSummary } from "@/shared/learn/lesson";
import type { Progress } from "@/shared/learn/progress";
import { isLessonRead } from "@/shared/learn/recommendation";

interface ChapterSectionProps {
  /** From 1. */
  order: number;
  title: string;
  lessons: LessonSummary[];
  progress: Progress;
  currentLessonId: string | undefined;
}

export function ChapterSection({
  order,
  title,
  lessons,
  progress,
  currentLessonId,
}: ChapterSectionProps): ReactNode {
  const t = useText();
  const readCount = lessons.filter(({ id }) => isLessonRead(progress, id)).length;
  const isComplete = readCount === lessons.length;
  const progressLabel = isComplete
    ? t("done")
    : t("chapterProgress", { readCount, lessonCount: lessons.length });
  // Only the chapter of the current lesson is expanded until the user toggles it.
  const [expandedOverride, setExpandedOverride] = useState<boolean>();
  const isExpanded = expandedOverride ?? lessons.some(({ id }) => id === currentLessonId);
  return (
    <ListCard>
      <View className="pb-1">
        <Tappable
          aria-expanded={isExpanded}
          onPress={() => setExpandedOverride(!isExpanded)}
          className="flex-row items-center gap-2 pb-2 pt-3"
        >
          <View className="flex-1 gap-0.5">
            <Text variant="eyebrow" color={isComplete ? "success" : "muted"}>
              {`${t("chapter", { order })} · ${progressLabel}`}
            </Text>
            <Text variant="section">{title}</Text>
          </View>
          <Icon name={isExpanded ? "expand-less" : "expand-more"} color="muted" />
        </Tappable>
        {readCount > 0 && (
          <View className="pb-3">
            <ProgressBar
              tone={isComplete ? "success" : "primary"}
              percent={(100 * readCount) / lessons.length}
              label={`${title}: ${progressLabel}`}
            />
          </View>
        )}
      </View>
      {isExpanded &&
        lessons.map((lesson) => (
          <LessonRow
            key={lesson.id}
            lesson={lesson}
            isRead={isLessonRead(progress, lesson.id)}
            isCurrent={lesson.id === currentLessonId}
          />
        ))}
    </ListCard>
  );
}
