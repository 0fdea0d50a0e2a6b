import type { RiskAnswers } from "@/shared/invest/suitability";

/** Scores 19 of 24, which gives the dynamic portfolio unless the financial profile caps it. */
export const DYNAMIC_ANSWERS: RiskAnswers = {
  purpose: "retirement",
  horizon: "from10",
  knowledge: "securities",
  experience: "occasional",
  background: "none",
  incomeSource: "steady",
  otherAssets: "investments",
  lossCapacity: "unaffected",
  reaction: "wait",
  preference: "growth",
  sustainability: "none",
};
