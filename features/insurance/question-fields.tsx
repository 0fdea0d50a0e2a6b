import type { Choice, FieldSpec } from "@/components/forms";
import { fold, type Language, type Wording } from "@/shared/core/language";
import { type Category, getDefinition } from "@/shared/insurance";
import { getQuestions } from "@/shared/insurance/answers";
import { COUNTRY_NAMES } from "@/shared/insurance/countries";
import {
  type DraftAnswers,
  isQuestionAsked,
  type Question,
  type Questions,
} from "@/shared/insurance/definition";
import { TravellersField } from "./travellers-field";

const POPULAR_COUNTRY_CODES = ["HR", "SK", "IT", "AT", "GR", "ES", "EG", "TR"];

function buildChoices(options: Record<string, Wording>, language: Language): (Choice & { value: string })[] {
  return Object.entries(options).map(([value, label]) => ({ value, label: label[language] }));
}

/** Lists the popular destinations first, each group in alphabetical order. */
function buildCountryChoices(language: Language): Choice[] {
  return buildChoices(COUNTRY_NAMES, language)
    .map((choice) => ({
      choice,
      sortKey: `${POPULAR_COUNTRY_CODES.includes(choice.value) ? 0 : 1}${fold(choice.label)}`,
    }))
    .sort((left, right) => (left.sortKey < right.sortKey ? -1 : 1))
    .map(({ choice }) => choice);
}

function buildField(name: string, question: Question, language: Language): FieldSpec {
  const { label, hint, isOptional, isAsked, ...control } = question;
  const field = { name, label: label[language], hint: hint?.[language], optional: isOptional };
  switch (control.type) {
    case "choice":
      return { ...field, type: "choice", options: buildChoices(control.options, language) };
    case "country":
      return { ...field, type: "select", options: buildCountryChoices(language) };
    case "travellers":
      return { name, type: "custom", content: <TravellersField name={name} /> };
    default:
      return { ...field, ...control };
  }
}

/** Builds the fields of the `questions` that apply to `answers`, named `answers.NAME` as in the request. */
export function buildFields(questions: Questions, answers: DraftAnswers, language: Language): FieldSpec[] {
  return Object.entries(questions)
    .filter(([, question]) => isQuestionAsked(question, answers))
    .map(([name, question]) => buildField(`answers.${name}`, question, language));
}

function getEmptyValue(question: Question): unknown {
  if (question.type === "count") return question.min ?? 0;
  return question.type === "travellers" ? [{ age: "" }] : "";
}

/** Gives every question its schema default, or an empty value. */
export function createEmptyAnswers(category: Category): DraftAnswers {
  const { shape } = getDefinition(category).schema;
  const entries = Object.entries(getQuestions(category)).map(([name, question]) => [
    name,
    shape[name]?.safeParse(undefined).data ?? getEmptyValue(question),
  ]);
  return Object.fromEntries(entries);
}

/** A hidden field must not block the form with a value typed before it was hidden. */
export function omitHiddenAnswers(category: Category, answers: DraftAnswers): DraftAnswers {
  const questions = getQuestions(category);
  const entries = Object.entries(answers).filter(
    ([name]) => !questions[name] || isQuestionAsked(questions[name], answers),
  );
  return Object.fromEntries(entries);
}
