import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { Button, EmptyState, Notice, Screen } from "@/components/ui";
import { CourseLoader } from "@/features/learn/course-loader";
import { useProgress } from "@/features/learn/progress-sync";
import { useText } from "@/features/learn/text";
import { useToday } from "@/hooks/use-connection";
import type { Lesson } from "@/shared/learn/lesson";
import { getNextReviewDay, type ReviewItem, selectReviewItems } from "@/shared/learn/review-session";
import { QuestionStep } from "./question-step";

interface ReviewSummaryProps {
  answeredCount: number;
  /** Set if more questions are due. */
  onContinue?: () => void;
}

function ReviewSummary({ answeredCount, onContinue }: ReviewSummaryProps): ReactNode {
  const t = useText();
  const nextReviewDay = getNextReviewDay(useProgress(), useToday());
  const state = answeredCount > 0 ? "complete" : "empty";
  return (
    <Screen
      title={t("review.title")}
      footer={
        <>
          {onContinue && <Button variant="soft" label={t("review.more")} onPress={onContinue} />}
          <Button label={t("backToCourse")} onPress={() => router.dismissTo("/learn")} />
        </>
      }
    >
      <EmptyState
        icon="done-all"
        tone="success"
        title={t(`review.${state}`)}
        text={t("review.explanation")}
      />
      {nextReviewDay && !onContinue ? (
        <Notice icon="event" title={t("review.next", { day: nextReviewDay })} />
      ) : null}
    </Screen>
  );
}

function ReviewSession({ lessons }: { lessons: Lesson[] }): ReactNode {
  const dueItems = selectReviewItems(lessons, useProgress(), useToday());
  // An answer removes its question from `dueItems`, so the session keeps its own copy.
  const [session, setSession] = useState<{ items: ReviewItem[]; index: number }>({
    items: dueItems,
    index: 0,
  });
  const { items, index } = session;
  const item = items[index];
  if (!item) {
    const startNextSession = (): void => setSession({ items: dueItems, index: 0 });
    return (
      <ReviewSummary
        answeredCount={items.length}
        onContinue={dueItems.length > 0 ? startNextSession : undefined}
      />
    );
  }
  return (
    <QuestionStep
      key={index}
      frame={{
        stepIndex: index,
        stepCount: items.length,
        onNext: () => setSession({ items, index: index + 1 }),
      }}
      lessonId={item.lesson.id}
      question={item.question}
      eyebrow={item.lesson.title}
    />
  );
}

export function ReviewScreen(): ReactNode {
  const t = useText();
  return (
    <CourseLoader title={t("review.title")}>
      {({ lessons }) => <ReviewSession lessons={lessons} />}
    </CourseLoader>
  );
}
