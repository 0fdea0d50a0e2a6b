import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { Button, EmptyState, Notice, Screen, Section } from "@/components/ui";
import { CourseLoader } from "@/features/learn/course-loader";
import { LessonList } from "@/features/learn/lesson-list";
import { useProgress } from "@/features/learn/progress-sync";
import { useText } from "@/features/learn/text";
import { useToday } from "@/hooks/use-connection";
import type { Lesson } from "@/shared/learn/lesson";
import { isResponseCorrect, type QuestionResponse } from "@/shared/learn/questions";
import { getNextReviewDay, type ReviewItem, selectReviewItems } from "@/shared/learn/review-session";
import { QuestionStep } from "./question-step";
import { ScoreSummary } from "./score-summary";

interface Session {
  items: ReviewItem[];
  /** The submitted responses, in the order of `items`. */
  responses: QuestionResponse[];
  index: number;
}

interface ReviewSummaryProps {
  session: Session;
  /** Set if more questions are due. */
  onContinue?: () => void;
}

function ReviewSummary({ session: { items, responses }, onContinue }: ReviewSummaryProps): ReactNode {
  const t = useText();
  const nextReviewDay = getNextReviewDay(useProgress(), useToday());
  const missedItems = items.filter(
    ({ question }, index) => !isResponseCorrect(question, responses[index] ?? []),
  );
  const missedLessons = [...new Set(missedItems.map(({ lesson }) => lesson))];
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
      {items.length > 0 ? (
        <ScoreSummary
          title={t("review.complete")}
          text={t("review.explanation")}
          correctCount={items.length - missedItems.length}
          totalCount={items.length}
        />
      ) : (
        <EmptyState icon="done-all" tone="success" title={t("review.empty")} text={t("review.explanation")} />
      )}
      {nextReviewDay && !onContinue ? (
        <Notice icon="event" title={t("review.next", { day: nextReviewDay })} />
      ) : null}
      {missedLessons.length > 0 && (
        <Section title={t("review.missedLessons")}>
          <LessonList lessons={missedLessons} />
        </Section>
      )}
    </Screen>
  );
}

function ReviewSession({ lessons }: { lessons: Lesson[] }): ReactNode {
  const dueItems = selectReviewItems(lessons, useProgress(), useToday());
  const newSession: Session = { items: dueItems, responses: [], index: 0 };
  // An answer removes its question from `dueItems`, so the session keeps its own copy.
  const [session, setSession] = useState(newSession);
  const { items, responses, index } = session;
  const item = items[index];
  if (!item) {
    return (
      <ReviewSummary
        session={session}
        onContinue={dueItems.length > 0 ? () => setSession(newSession) : undefined}
      />
    );
  }
  return (
    <QuestionStep
      key={index}
      frame={{
        stepIndex: index,
        stepCount: items.length,
        onNext: () => setSession({ ...session, index: index + 1 }),
      }}
      lessonId={item.lesson.id}
      question={item.question}
      eyebrow={item.lesson.title}
      submittedResponse={responses[index]}
      onSubmit={(response) => setSession({ ...session, responses: [...responses, response] })}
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
