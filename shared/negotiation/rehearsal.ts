import * as z from "zod";
import { clamp, sum } from "@/shared/core/money";
import { calculateCost, roundRate } from "@/shared/mortgage";
import { comparisonBasisSchema, createLoan } from "./loan-context";

export const INSURANCE_DISCOUNT_POINTS = 0.2;

const replySchema = z.object({
  text: z.string(),
  /** The banker's answer to `text`. */
  reaction: z.string(),
  feedback: z.string(),
  quality: z.enum(["best", "fair", "poor"]),
  tipId: z.string(),
  /** Null ends the conversation. */
  nextStepId: z.string().nullable(),
  /** The share of the gap between the start rate and the floor rate that the banker concedes or takes back. */
  concessionPct: z.number().optional(),
  waivesFee: z.boolean().optional(),
  /** Adds or removes the insurance, together with its discount. */
  hasInsurance: z.boolean().optional(),
});
export type Reply = z.infer<typeof replySchema>;

const stepSchema = z.object({ id: z.string(), prompt: z.string(), replies: z.array(replySchema) });
export type Step = z.infer<typeof stepSchema>;

export const rehearsalSchema = z.object({
  id: z.string(),
  title: z.string(),
  summary: z.string(),
  setting: z.string(),
  isRecommended: z.boolean(),
  /** The rates, and without a case also the loan, are an example. */
  isExample: z.boolean(),
  basis: comparisonBasisSchema,
  startRatePct: z.number(),
  floorRatePct: z.number(),
  feeCzk: z.int(),
  insuranceMonthlyCzk: z.int(),
  startsWithInsurance: z.boolean(),
  /** The conversation starts at the first. */
  steps: z.array(stepSchema),
});
export type Rehearsal = z.infer<typeof rehearsalSchema>;

export interface Turn {
  step: Step;
  reply: Reply;
}

interface PracticeOffer {
  ratePct: number;
  feeCzk: number;
  insuranceMonthlyCzk: number;
  /** Interest, the fee and premiums over the comparison period. */
  costCzk: number;
}

interface RehearsalResult {
  savingCzk: number;
  maxSavingCzk: number;
  bestReplyCount: number;
  /** The tips behind the weaker replies, or behind all replies if none was weaker. */
  tipIds: string[];
}

/** Returns undefined once the conversation has ended. */
export function getCurrentStep({ steps }: Rehearsal, turns: readonly Turn[]): Step | undefined {
  const lastTurn = turns.at(-1);
  return lastTurn ? steps.find((step) => step.id === lastTurn.reply.nextStepId) : steps[0];
}

export function getCurrentOffer(rehearsal: Rehearsal, turns: readonly Turn[]): PracticeOffer {
  const { basis, startRatePct, floorRatePct, startsWithInsurance } = rehearsal;
  const replies = turns.map((turn) => turn.reply);
  const concessionPct = clamp(sum(replies.map((reply) => reply.concessionPct ?? 0)), 0, 100);
  const hasInsurance = replies.reduce((current, reply) => reply.hasInsurance ?? current, startsWithInsurance);
  const concessionPoints = ((startRatePct - floorRatePct) * concessionPct) / 100;

  const ratePct = roundRate(startRatePct - concessionPoints - (hasInsurance ? INSURANCE_DISCOUNT_POINTS : 0));
  const feeCzk = replies.some((reply) => reply.waivesFee) ? 0 : rehearsal.feeCzk;
  const insuranceMonthlyCzk = hasInsurance ? rehearsal.insuranceMonthlyCzk : 0;
  const costs = { upfrontCzk: feeCzk, monthlyCzk: insuranceMonthlyCzk };
  return {
    ratePct,
    feeCzk,
    insuranceMonthlyCzk,
    costCzk: calculateCost(createLoan(basis, ratePct), costs, basis.periodMonths),
  };
}

/** Negative if the offer after `turns` costs more than the opening offer. */
export function calculateSaving(rehearsal: Rehearsal, turns: readonly Turn[]): number {
  return getCurrentOffer(rehearsal, []).costCzk - getCurrentOffer(rehearsal, turns).costCzk;
}

export function findBestReply(step: Step): Reply | undefined {
  return step.replies.find((reply) => reply.quality === "best");
}

/** Continues `turns` to the end of the conversation with the best reply at each step. */
export function playBestReplies(rehearsal: Rehearsal, turns: Turn[] = []): Turn[] {
  const step = getCurrentStep(rehearsal, turns);
  const reply = step && findBestReply(step);
  return step && reply ? playBestReplies(rehearsal, [...turns, { step, reply }]) : turns;
}

export function getRehearsalResult(rehearsal: Rehearsal, turns: readonly Turn[]): RehearsalResult {
  const weakerTurns = turns.filter(({ reply }) => reply.quality !== "best");
  const turnsToReview = weakerTurns.length > 0 ? weakerTurns : turns;
  return {
    savingCzk: calculateSaving(rehearsal, turns),
    maxSavingCzk: calculateSaving(rehearsal, playBestReplies(rehearsal)),
    bestReplyCount: turns.length - weakerTurns.length,
    tipIds: [...new Set(turnsToReview.map(({ reply }) => reply.tipId))],
  };
}
