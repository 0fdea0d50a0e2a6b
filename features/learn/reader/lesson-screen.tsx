import { useLocalSearchParams } from "expo-router";
import { type ReactNode, useState } from "react";
import { MissingScreen } from "@/components/shell/fallback-screens";
import { IconButton, type IconName, Illustration } from "@/components/ui";
import { CardContent } from "@/features/learn/cards/card-content";
import { CourseLoader } from "@/features/learn/course-loader";
import { PlanStep } from "@/features/learn/plan/plan-form";
import { recordEvent, useProgress } from "@/features/learn/progress-sync";
import { QuestionStep } from "@/features/learn/quiz/question-step";
import { type StepFrame, StepScreen } from "@/features/learn/step-screen";
import { useText } from "@/features/learn/text";
import { clamp } from "@/shared/core/money";
import type { Course } from "@/shared/learn/endpoints";
import type { Lesson } from "@/shared/learn/lesson";
import { getLessonProgress } from "@/shared/learn/progress";
import type { QuestionResponse } from "@/shared/learn/questions";
import { LessonCover } from "./lesson-cover";
import { LessonResult } from "./lesson-result";

interface LessonReaderProps {
  lesson: Lesson;
  course: Course;
  /** Overrides the saved position. */
  initialStepIndex?: number;
}

function LessonReader({ lesson, course, initialStepIndex }: LessonReaderProps): ReactNode {
  const t = useText();
  const { id: lessonId, cards, quiz, stepCount } = lesson;
  const { stepIndex: savedStepIndex, isBookmarked } = getLessonProgress(useProgress(), lessonId);
  const [stepIndex, setStepIndex] = useState(clamp(initialStepIndex ?? savedStepIndex, 0, stepCount - 1));
  // Keyed by question id, so that returning to a question shows its solution instead of asking it again.
  const [responses, setResponses] = useState<Record<string, QuestionResponse>>({});

  function openStep(index: number): void {
    setStepIndex(index);
    recordEvent(
      index < stepCount ? { type: "position", lessonId, stepIndex: index } : { type: "read", lessonId },
    );
  }

  const frame: StepFrame = {
    stepIndex,
    stepCount,
    onNext: () => openStep(stepIndex + 1),
    onPrevious: stepIndex > 0 ? () => openStep(stepIndex - 1) : undefined,
    headerAction: (
      <IconButton
        icon={isBookmarked ? "bookmark" : "bookmark-border"}
        color={isBookmarked ? "primary" : "foreground"}
        label={t(isBookmarked ? "bookmarks.remove" : "bookmarks.add")}
        onPress={() => recordEvent({ type: "bookmark", lessonId, isBookmarked: !isBookmarked })}
      />
    ),
  };

  const card = cards[stepIndex];
  if (card) {
    const CardStep = card.kind === "plan" ? PlanStep : StepScreen;
    return (
      <CardStep key={stepIndex} frame={frame}>
        {stepIndex === 0 && <LessonCover lesson={lesson} />}
        {stepIndex > 0 && card.kind === "situation" && <Illustration icon={card.icon as IconName} />}
        <CardContent card={card} course={course} />
      </CardStep>
    );
  }

  const questionIndex = stepIndex - cards.length;
  const question = quiz[questionIndex];
  if (!question) return <LessonResult lesson={lesson} course={course} />;
  const eyebrow = t("quiz.position", { position: questionIndex + 1, totalCount: quiz.length });
  return (
    <QuestionStep
      key={stepIndex}
      frame={frame}
      lessonId={lessonId}
      question={question}
      eyebrow={eyebrow}
      submittedResponse={responses[question.id]}
      onSubmit={(response) => setResponses({ ...responses, [question.id]: response })}
    />
  );
}

/** The optional `step` parameter links to one card or question by its index. */
export function LessonScreen(): ReactNode {
  const t = useText();
  const { id, step } = useLocalSearchParams<{ id: string; step?: string }>();
  const initialStepIndex = step && /^\d+$/.test(step) ? Number(step) : undefined;
  return (
    <CourseLoader title={t("title")}>
      {(course) => {
        const lesson = course.lessons.find((candidate) => candidate.id === id);
        if (!lesson) return <MissingScreen />;
        return <LessonReader key={id} lesson={lesson} course={course} initialStepIndex={initialStepIndex} />;
      }}
    </CourseLoader>
  );
}
