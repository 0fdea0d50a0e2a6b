import type { QuestionResponse } from "@/shared/learn/questions";

export interface QuestionInputProps<Question> {
  question: Question;
  response: QuestionResponse;
  onChange: (response: QuestionResponse) => void;
  /** Shows the solution with its explanations in place of the controls. */
  isRevealed: boolean;
}
