import type * as z from "zod";
import type { Language, Wording } from "@/shared/core/language";
import type { Asset, AssetInput, FinancialProfile } from "@/shared/health";
import type { LimitKey, Limits } from "./cover";

/** Answers as a form holds them: possibly incomplete and not yet parsed. */
export type DraftAnswers = Record<string, unknown>;

type Control =
  | { type: "money" | "day" | "yesNo" }
  | { type: "country" }
  | { type: "travellers" }
  | { type: "text"; keyboard?: "capitals" | "postcode" }
  | { type: "number"; unit?: string }
  | { type: "count"; min?: number; max: number }
  | { type: "choice"; options: Record<string, Wording> };

export type Question = Control & {
  label: Wording;
  hint?: Wording;
  isOptional?: true;
  isAsked?: (answers: DraftAnswers) => boolean;
};

export function isQuestionAsked({ isAsked }: Question, answers: DraftAnswers): boolean {
  return isAsked?.(answers) ?? true;
}

/** By answer name. */
export type Questions = Record<string, Question>;

export interface QuestionStep {
  title: Wording;
  text?: Wording;
  questions: Questions;
}

export interface Need {
  key: LimitKey;
  minLimit: number;
  reason: Wording;
}

/** The input of the rating engine. */
export interface Risk {
  /** The rating inputs of each separately priced unit: one per traveller, otherwise a single one. */
  units: Record<string, unknown>[];
  /** The requested sums insured. They cap a plan's limits, and 0 removes a cover. */
  sums: Limits;
  /** Multiplies each cover's `price`: the days of a trip, otherwise 1 (year). */
  periodCount: number;
}

export interface ClaimScenario {
  key: LimitKey;
  title: Wording;
  /** Null for a fixed benefit, which pays the sum insured. */
  lossCzk: number | null;
  /** The value of the insured property. A lower limit reduces the payout proportionally. */
  valueCzk?: number;
}

export interface PrefillSource {
  profile: FinancialProfile;
  street?: string;
  postcode?: string;
  asset?: Asset;
  lifeCoverCzk?: number;
}

/** Everything that is specific to one insurance category. */
export interface CategoryDefinition<Answers> {
  schema: z.ZodType<Answers> & { shape: Record<string, z.ZodType> };
  steps: QuestionStep[];
  /** Asked beside the calculated needs. They change the requested cover but never lower a need. */
  coverQuestions: Questions;
  /** The rating inputs that `buildRisk` adds to the answers. */
  derivedInputs: Questions;
  prefillAnswers: (source: PrefillSource) => DraftAnswers;
  calculateNeeds: (answers: Answers) => Need[];
  buildRisk: (answers: Answers) => Risk;
  listClaims: (answers: Answers) => ClaimScenario[];
  /** One line that identifies the insured object or person. */
  formatSummary: (answers: Answers, language: Language) => string;
  getAsset?: (answers: Answers) => AssetInput | undefined;
}
