import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { Badge, Icon, ListCard, Tappable, Text } from "@/components/ui";
import { LessonRow } from "@/features/learn/lesson-row";
import { useText } from "@/features/learn/text";
import type { LessonSummary } from "@/shared/learn/lesson";
import type { Progress } from "@/shared/learn/progress";
import { isLessonRead } from "@/shared/learn/recommendation";

interface ChapterSectionProps {
  title: string;
  lessons: LessonSummary[];
  progress: Progress;
  currentLessonId: string | undefined;
}

export function ChapterSection({
  title,
  lessons,
  progress,
  currentLessonId,
}: ChapterSectionProps): ReactNode {
  const t = useText();
  const readCount = lessons.filter(({ id }) => isLessonRead(progress, id)).length;
  const isComplete = readCount === lessons.length;
  // A complete chapter is collapsed until the user toggles it.
  const [expandedOverride, setExpandedOverride] = useState<boolean>();
  const isExpanded = expandedOverride ?? !isComplete;
  return (
    <View className="gap-1">
      <Tappable
        aria-expanded={isExpanded}
        onPress={() => setExpandedOverride(!isExpanded)}
        className="min-h-11 flex-row items-center gap-2"
      >
        <Text variant="section" className="flex-1">
          {title}
        </Text>
        {isComplete ? (
          <Badge tone="success" icon="check" label={t("done")} />
        ) : (
          <Text variant="detail" color="muted">
            {t("chapterProgress", { readCount, lessonCount: lessons.length })}
          </Text>
        )}
        <Icon name={isExpanded ? "expand-less" : "expand-more"} color="muted" />
      </Tappable>
      {isExpanded && (
        <ListCard>
          {lessons.map((lesson) => (
            <LessonRow
              key={lesson.id}
              lesson={lesson}
              isRead={isLessonRead(progress, lesson.id)}
              isCurrent={lesson.id === currentLessonId}
            />
          ))}
        </ListCard>
      )}
    </View>
  );
}
