import * as z from "zod";
import { listOf } from "@/shared/core/endpoint";
import { czk, day, optional, text, wholeNumber } from "@/shared/core/fields";
import { MODEL_IDS, SCENARIOS } from "@/shared/invest";

export const GOAL_IDEAS = ["reserve", "home", "car", "children", "retirement", "travel"] as const;
export type GoalIdea = (typeof GOAL_IDEAS)[number];

export const goalInputSchema = z.object({
  name: text(60),
  idea: z.enum(GOAL_IDEAS).nullable().default(null),
  targetCzk: czk({ min: 1 }),
  targetDate: day,
  /** Excludes the share of the investment account. It is stored as `recordedCzk`. */
  savedCzk: optional(czk()).transform((amountCzk) => amountCzk ?? 0),
  accountSharePercent: wholeNumber({ max: 100 }).default(0),
});
export type GoalInput = z.infer<typeof goalInputSchema>;

/** The inputs that determine the plan and the strategy. */
export const goalTermsSchema = goalInputSchema.omit({ name: true });
export type GoalTerms = z.infer<typeof goalTermsSchema>;

const goalRecordSchema = z.object({
  id: z.uuid(),
  name: z.string(),
  idea: z.enum(GOAL_IDEAS).nullable(),
  status: z.enum(["active", "reached", "archived"]),
  targetCzk: z.int(),
  targetDate: z.iso.date(),
  recordedCzk: z.int(),
  accountId: z.uuid().nullable(),
  accountSharePercent: z.int(),
  monthlyPlanCzk: z.int(),
  planStartDate: z.iso.date(),
  planStartCzk: z.int(),
});
export type GoalRecord = z.infer<typeof goalRecordSchema>;

const goalSchema = goalRecordSchema.extend({
  /** `recordedCzk` plus the share of the investment account. */
  savedCzk: z.int(),
  /** What the plan expects by today. */
  plannedCzk: z.int(),
  needsNewDate: z.boolean(),
});
export type Goal = z.infer<typeof goalSchema>;

const modelIdSchema = z.enum(MODEL_IDS);

const goalContextSchema = z.object({
  /** Income minus expenses. Null before onboarding. */
  monthlySurplusCzk: z.int().nullable(),
  /** Null before the risk questionnaire. A null `modelId` means that no portfolio suits the user. */
  assessment: z.object({ modelId: modelIdSchema.nullable() }).nullable(),
  account: z.object({ id: z.uuid(), modelId: modelIdSchema, valueCzk: z.int() }).nullable(),
});
export type GoalContext = z.infer<typeof goalContextSchema>;

export const goalListSchema = listOf(goalSchema).extend(goalContextSchema.shape);
export type GoalList = z.infer<typeof goalListSchema>;

const strategySchema = z.object({
  monthlyPlanCzk: z.int(),
  monthCount: z.int(),
  /** Null means plain saving. */
  modelId: modelIdSchema.nullable(),
  reason: z.enum(["reserve", "shortHorizon", "horizon", "risk", "riskUnknown"]),
  outcomes: z.array(z.object({ scenario: z.enum(SCENARIOS), returnPercent: z.number(), valueCzk: z.int() })),
});
export type Strategy = z.infer<typeof strategySchema>;

export const goalDetailSchema = goalSchema.extend({
  /** Null unless the goal is active and has a monthly payment left. */
  strategy: strategySchema.nullable(),
  history: z.array(z.object({ date: z.iso.date(), savedCzk: z.int() })),
});
export type GoalDetail = z.infer<typeof goalDetailSchema>;

export const ENTRY_KINDS = ["deposit", "withdrawal"] as const;

export const entryInputSchema = z.object({
  kind: z.enum(ENTRY_KINDS).default("deposit"),
  amountCzk: czk({ min: 1 }),
});
export type EntryInput = z.infer<typeof entryInputSchema>;

/** `amountCzk` is negative for a withdrawal. */
export const entrySchema = z.object({ id: z.int(), date: z.iso.date(), amountCzk: z.int() });
export type GoalEntry = z.infer<typeof entrySchema>;
