import * as z from "zod";
import { addDays, addYears, type Day } from "@/shared/core/days";
import { brokenRule } from "@/shared/core/refusal";
import { car, type CarAnswers } from "./categories/car";
import { liability, type LiabilityAnswers } from "./categories/liability";
import { life, type LifeAnswers } from "./categories/life";
import { property, type PropertyAnswers } from "./categories/property";
import { travel, type TravelAnswers } from "./categories/travel";
import type { Category } from "./cover";
import type { CategoryDefinition, DraftAnswers, PrefillSource, Questions } from "./definition";

const MAX_YEARS_AHEAD = 2;

const DEFINITIONS = { car, property, liability, travel, life };

export type Answers = CarAnswers | PropertyAnswers | LiabilityAnswers | TravelAnswers | LifeAnswers;

/** `answers` belong to `category`; `quoteRequestSchema` guarantees it. */
export interface QuoteRequest {
  category: Category;
  answers: Answers;
}

export const quoteRequestSchema: z.ZodType<QuoteRequest, { category: Category; answers: unknown }> =
  z.discriminatedUnion("category", [
    z.object({ category: z.literal("car"), answers: car.schema }),
    z.object({ category: z.literal("property"), answers: property.schema }),
    z.object({ category: z.literal("liability"), answers: liability.schema }),
    z.object({ category: z.literal("travel"), answers: travel.schema }),
    z.object({ category: z.literal("life"), answers: life.schema }),
  ]);

export function getDefinition(category: Category): CategoryDefinition<Answers> {
  return DEFINITIONS[category] as CategoryDefinition<Answers>;
}

export function getQuestions(category: Category): Questions {
  const { steps, coverQuestions } = getDefinition(category);
  return Object.assign({}, ...steps.map(({ questions }) => questions), coverQuestions);
}

/** Returns only the answers that `source` determines. */
export function prefillAnswers(category: Category, source: PrefillSource): DraftAnswers {
  const entries = Object.entries(getDefinition(category).prefillAnswers(source));
  return Object.fromEntries(entries.filter(([, value]) => value != null));
}

export function getEndDate(answers: Answers): Day | null {
  return "endDate" in answers ? answers.endDate : null;
}

export function getAssetChoice(answers: Answers): string | null {
  return "assetId" in answers ? answers.assetId : null;
}

export function countTravellers(answers: Answers): number {
  return "travellers" in answers ? answers.travellers.length : 0;
}

export function assertStartDateIsValid({ startDate }: Answers, today: Day): void {
  if (startDate < today) {
    const wording = { cs: "Pojištění nemůže začít v minulosti.", en: "Cover cannot start in the past." };
    throw brokenRule("start_in_past", wording, "answers.startDate");
  }
  if (startDate > addYears(today, MAX_YEARS_AHEAD)) {
    const wording = {
      cs: `Pojištění může začít nejpozději za ${MAX_YEARS_AHEAD} roky.`,
      en: `Cover can start at most ${MAX_YEARS_AHEAD} years from now.`,
    };
    throw brokenRule("start_too_late", wording, "answers.startDate");
  }
}

/** Moves a past `startDate` to tomorrow, or to today for a trip in progress. Other answers are kept. */
export function renewAnswers(answers: Answers, today: Day): Answers {
  if (answers.startDate >= today) return answers;
  const endDate = getEndDate(answers);
  if (endDate && endDate < today) {
    throw brokenRule("trip_ended", {
      cs: "Tato cesta už skončila. Upravte prosím její termín.",
      en: "This trip is already over. Please change its dates.",
    });
  }
  return { ...answers, startDate: endDate ? today : addDays(today, 1) };
}
