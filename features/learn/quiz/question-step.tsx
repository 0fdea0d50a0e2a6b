import { type ReactNode, useRef, useState } from "react";
import { AccessibilityInfo, type ScrollView, View } from "react-native";
import { Button, Icon, Text } from "@/components/ui";
import { recordEvent } from "@/features/learn/progress-sync";
import { type StepFrame, StepScreen } from "@/features/learn/step-screen";
import { useText } from "@/features/learn/text";
import { lightTap } from "@/lib/device/haptics";
import {
  isResponseComplete,
  isResponseCorrect,
  type Question,
  type QuestionResponse,
} from "@/shared/learn/questions";
import { ChoiceInput } from "./choice-input";
import { EstimateInput } from "./estimate-input";
import type { QuestionInputProps } from "./input-props";
import { OrderInput } from "./order-input";
import { SortInput } from "./sort-input";

function QuestionInput({ question, ...props }: QuestionInputProps<Question>): ReactNode {
  switch (question.kind) {
    case "choice":
      return <ChoiceInput question={question} {...props} />;
    case "estimate":
      return <EstimateInput question={question} {...props} />;
    case "order":
      return <OrderInput question={question} {...props} />;
    case "sort":
      return <SortInput question={question} {...props} />;
  }
}

type Result = "correct" | "incorrect";

function gradeResponse(question: Question, response: QuestionResponse): Result {
  return isResponseCorrect(question, response) ? "correct" : "incorrect";
}

function ResultMessage({ result }: { result: Result }): ReactNode {
  const t = useText();
  const tone = result === "correct" ? "success" : "warning";
  return (
    <View className="flex-row items-center gap-2 pb-1">
      <Icon name={result === "correct" ? "check-circle" : "replay"} color={tone} />
      <Text strong color={tone} className="flex-1">
        {t(`quiz.${result}`)}
      </Text>
    </View>
  );
}

interface QuestionStepProps {
  frame: StepFrame;
  lessonId: string;
  question: Question;
  eyebrow: string;
  /** Once set, the step shows the solution in place of the controls. */
  submittedResponse?: QuestionResponse;
  onSubmit: (response: QuestionResponse) => void;
}

/** Asks one question and records the result, in a lesson or in a review. */
export function QuestionStep({
  frame,
  lessonId,
  question,
  eyebrow,
  submittedResponse,
  onSubmit,
}: QuestionStepProps): ReactNode {
  const t = useText();
  const scrollRef = useRef<ScrollView>(null);
  const [draft, setDraft] = useState<QuestionResponse>([]);
  const result = submittedResponse && gradeResponse(question, submittedResponse);

  function submitResponse(response: QuestionResponse): void {
    const newResult = gradeResponse(question, response);
    recordEvent({ type: "answer", lessonId, questionId: question.id, isCorrect: newResult === "correct" });
    onSubmit(response);
    lightTap();
    AccessibilityInfo.announceForAccessibility(t(`quiz.${newResult}`));
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }

  const checkAction = {
    label: t("quiz.check"),
    disabled: !isResponseComplete(question, draft),
    onPress: () => submitResponse(draft),
  };
  return (
    <StepScreen
      frame={frame}
      scrollRef={scrollRef}
      action={result ? undefined : checkAction}
      status={result && <ResultMessage result={result} />}
    >
      <View className="gap-1.5">
        <Text variant="eyebrow" color="primary">
          {eyebrow}
        </Text>
        <Text variant="section">{question.prompt}</Text>
        {!result && (
          <Text variant="detail" color="muted">
            {t(`quiz.hints.${question.kind}`)}
          </Text>
        )}
      </View>
      <QuestionInput
        question={question}
        response={submittedResponse ?? draft}
        onChange={setDraft}
        isRevealed={result !== undefined}
      />
      {!result && <Button variant="plain" label={t("quiz.reveal")} onPress={() => submitResponse([])} />}
    </StepScreen>
  );
}
