import * as z from "zod";
import { day, wholeNumber } from "@/shared/core/fields";
import type { CategoryDefinition, Need, QuestionStep } from "@/shared/insurance/definition";
import {
  CLAIM_COUNT_QUESTION,
  formatPersonCount,
  MAX_CLAIM_COUNT,
  selectApplicableNeeds,
  START_DATE_QUESTION,
} from "./common";

export const MIN_PERSONAL_LIABILITY_CZK = 10_000_000;
const RAISED_LIMIT_CZK = 20_000_000;
const RENTED_LIMIT_CZK = 500_000;
const PETS_LIMIT_CZK = 2_000_000;
const MAX_HOUSEHOLD_SIZE = 20;

const schema = z.object({
  householdSize: wholeNumber({ min: 1, max: MAX_HOUSEHOLD_SIZE }),
  hasChildren: z.boolean(),
  hasPets: z.boolean(),
  isTenant: z.boolean(),
  doesSports: z.boolean(),
  claimCount: wholeNumber({ max: MAX_CLAIM_COUNT }),
  startDate: day,
});
export type LiabilityAnswers = z.infer<typeof schema>;

const steps: QuestionStep[] = [
  {
    title: { cs: "Kdo s vámi žije?", en: "Who lives with you?" },
    text: { cs: "Jedna smlouva kryje celou domácnost.", en: "One policy covers the whole household." },
    questions: {
      householdSize: {
        type: "count",
        min: 1,
        max: MAX_HOUSEHOLD_SIZE,
        label: { cs: "Členové domácnosti", en: "People in the household" },
      },
      hasChildren: { type: "yesNo", label: { cs: "Děti", en: "Children" } },
      hasPets: { type: "yesNo", label: { cs: "Pes nebo jiné zvíře", en: "A dog or another pet" } },
    },
  },
  {
    title: { cs: "Jak žijete?", en: "How do you live?" },
    questions: {
      isTenant: { type: "yesNo", label: { cs: "Bydlení v nájmu", en: "Living in a rented home" } },
      doesSports: {
        type: "yesNo",
        label: { cs: "Kolo, lyže nebo podobný sport", en: "Cycling, skiing or a similar sport" },
      },
      claimCount: CLAIM_COUNT_QUESTION,
      startDate: START_DATE_QUESTION,
    },
  },
];

function calculateNeeds({ hasChildren, doesSports, isTenant, hasPets }: LiabilityAnswers): Need[] {
  const hasRaisedRisk = hasChildren || doesSports;
  return selectApplicableNeeds([
    {
      key: "liability",
      minLimit: hasRaisedRisk ? RAISED_LIMIT_CZK : MIN_PERSONAL_LIABILITY_CZK,
      reason: hasRaisedRisk
        ? {
            cs: "S dětmi nebo při sportu se někdo zraní snáz a odškodné může přesáhnout 10 milionů.",
            en: "Children and sport make it likelier that someone is hurt, and damages can exceed 10 million.",
          }
        : {
            cs: "Tolik může stát odškodné, když někoho vážně zraníte.",
            en: "Damages for seriously injuring someone can reach this much.",
          },
    },
    {
      key: "rented",
      minLimit: isTenant ? RENTED_LIMIT_CZK : 0,
      reason: {
        cs: "Bydlíte v nájmu a škody na pronajatém bytě mívají vlastní limit.",
        en: "You rent, and damage to a rented home usually has its own limit.",
      },
    },
    {
      key: "pets",
      minLimit: hasPets ? PETS_LIMIT_CZK : 0,
      reason: {
        cs: "Za škodu, kterou způsobí vaše zvíře, odpovídáte vy.",
        en: "You are liable for any damage that your pet does.",
      },
    },
  ]);
}

export const liability: CategoryDefinition<LiabilityAnswers> = {
  schema,
  steps,
  coverQuestions: {},
  derivedInputs: {},
  prefillAnswers: ({ profile }) => ({
    householdSize: profile.householdSize,
    hasChildren: profile.dependants > 0,
    isTenant: !profile.ownsHome,
  }),
  calculateNeeds,
  buildRisk: (answers) => ({ units: [answers], sums: {}, periodCount: 1 }),
  listClaims: () => [
    {
      key: "electronics",
      lossCzk: 35_000,
      title: { cs: "Polijete kamarádovi notebook", en: "You spill tea on a friend’s laptop" },
    },
    {
      key: "liability",
      lossCzk: 180_000,
      title: { cs: "Pračka vytopí sousedy", en: "Your washing machine floods the neighbours" },
    },
    {
      key: "liability",
      lossCzk: 9_000_000,
      title: { cs: "Na kole vážně zraníte chodce", en: "You badly injure someone while cycling" },
    },
  ],
  formatSummary: ({ householdSize }, language) => formatPersonCount(householdSize, language),
};
