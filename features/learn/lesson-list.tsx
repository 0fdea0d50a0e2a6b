import type { ReactNode } from "react";
import { ListCard } from "@/components/ui";
import type { LessonSummary } from "@/shared/learn/lesson";
import { isLessonRead } from "@/shared/learn/recommendation";
import { LessonRow } from "./lesson-row";
import { useProgress } from "./progress-sync";

/** Lessons outside their chapters, each with its summary. */
export function LessonList({ lessons }: { lessons: LessonSummary[] }): ReactNode {
  const progress = useProgress();
  return (
    <ListCard>
      {lessons.map((lesson) => (
        <LessonRow
          key={lesson.id}
          lesson={lesson}
          detail={lesson.summary}
          isRead={isLessonRead(progress, lesson.id)}
        />
      ))}
    </ListCard>
  );
}
