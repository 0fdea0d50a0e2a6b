import { type Href, router } from "expo-router";
import type { ReactNode } from "react";
import { Button, Card, Notice, ProgressBar, Screen, Section, Text } from "@/components/ui";
import { SourceList } from "@/features/learn/cards/source-list";
import { getLessonHref } from "@/features/learn/navigation";
import { useProgress } from "@/features/learn/progress-sync";
import { ScoreSummary } from "@/features/learn/quiz/score-summary";
import { useText } from "@/features/learn/text";
import type { Course } from "@/shared/learn/endpoints";
import type { Lesson } from "@/shared/learn/lesson";
import { findNextUnreadLesson, isLessonRead } from "@/shared/learn/recommendation";

export function LessonResult({ lesson, course }: { lesson: Lesson; course: Course }): ReactNode {
  const t = useText();
  const progress = useProgress();
  const totalCount = lesson.quiz.length;
  const correctCount = progress.questions.filter(
    (result) => result.lessonId === lesson.id && result.isCorrect,
  ).length;
  const isPerfect = correctCount >= totalCount;
  const lessonCount = course.lessons.length;
  const readCount = course.lessons.filter(({ id }) => isLessonRead(progress, id)).length;
  const progressLabel = t("courseProgress", { readCount, lessonCount });
  const nextLesson = findNextUnreadLesson(course.lessons, progress, lesson.order);
  return (
    <Screen
      kind="close"
      title={lesson.title}
      footer={
        nextLesson ? (
          <Button
            label={t("result.nextLesson")}
            onPress={() => router.replace(getLessonHref(nextLesson.id))}
          />
        ) : (
          <Button label={t("backToCourse")} onPress={() => router.dismissTo("/learn")} />
        )
      }
    >
      <ScoreSummary
        title={t("result.title")}
        text={t(isPerfect ? "result.perfect" : "result.withMistakes")}
        correctCount={correctCount}
        totalCount={totalCount}
      />
      <Card className="gap-2">
        <Text variant="detail" strong>
          {progressLabel}
        </Text>
        <ProgressBar percent={(100 * readCount) / lessonCount} label={progressLabel} />
        {nextLesson && (
          <Text variant="detail" color="muted">
            {t("result.upNext", { title: nextLesson.title })}
          </Text>
        )}
      </Card>
      <Section title={t("result.nextStep")}>
        <Notice
          icon="flag"
          title={lesson.nextStep.label}
          text={lesson.nextStep.text}
          onPress={() => router.dismissTo(lesson.nextStep.href as Href)}
        />
      </Section>
      <SourceList course={course} sourceIds={lesson.sourceIds} />
      <Text variant="caption" color="muted">
        {t("disclaimer")}
      </Text>
    </Screen>
  );
}
