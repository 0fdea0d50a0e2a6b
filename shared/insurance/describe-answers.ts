import { formats } from "@/shared/core/format";
import type { Language, Wording } from "@/shared/core/language";
import { getQuestions, type QuoteRequest } from "./answers";
import { COUNTRY_NAMES } from "./countries";
import { type DraftAnswers, isQuestionAsked, type Question } from "./definition";

const YES: Wording = { cs: "Ano", en: "Yes" };
const NO: Wording = { cs: "Ne", en: "No" };

export type LabelledValue = [label: string, value: string];

export function formatBoolean(value: boolean, language: Language): string {
  return (value ? YES : NO)[language];
}

export function formatAnswer(question: Question, value: unknown, language: Language): string {
  const text = String(value);
  switch (question.type) {
    case "money":
      return formats[language].money(Number(value));
    case "day":
      return formats[language].day(text);
    case "yesNo":
      return formatBoolean(value === true, language);
    case "choice":
      return question.options[text]?.[language] ?? text;
    case "country":
      return COUNTRY_NAMES[text]?.[language] ?? text;
    case "travellers":
      return (value as { age: number }[]).map(({ age }) => age).join(", ");
    case "number":
      return question.unit ? `${text}\u00a0${question.unit}` : text;
    case "text":
      return question.keyboard === "postcode" ? `${text.slice(0, 3)} ${text.slice(3)}` : text;
    default:
      return text;
  }
}

/** Lists the answered questions for the sale record, the adviser and the insurer. */
export function describeAnswers({ category, answers }: QuoteRequest, language: Language): LabelledValue[] {
  const values: DraftAnswers = answers;
  return Object.entries(getQuestions(category))
    .filter(([name, question]) => values[name] != null && isQuestionAsked(question, values))
    .map(([name, question]) => [question.label[language], formatAnswer(question, values[name], language)]);
}
