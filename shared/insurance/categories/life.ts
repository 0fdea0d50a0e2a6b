import { Decimal } from "decimal.js";
import * as z from "zod";
import { ADULT_AGE, OLDEST_AGE } from "@/shared/accounts";
import { czk, day, optional, wholeNumber } from "@/shared/core/fields";
import { formats } from "@/shared/core/format";
import type { Wording } from "@/shared/core/language";
import { percentOf } from "@/shared/core/money";
import { lifeCoverNeed, RETIREMENT_AGE, yearsToReplace } from "@/shared/health";
import type { CategoryDefinition, Need, QuestionStep } from "@/shared/insurance/definition";
import { createChoiceSchema, selectApplicableNeeds, START_DATE_QUESTION } from "./common";

const SUM_STEP_CZK = 100_000;
const MAX_SUM_CZK = 100_000_000;
const MAX_MONTHLY_CZK = 10_000_000;
const MAX_DEPENDANT_COUNT = 20;
const STATE_PENSION_PCT = 55;
/** 6 % a year. */
const MONTHLY_DISCOUNT_RATE = new Decimal("0.005");

const OCCUPATIONS = {
  office: { cs: "Kancelář, škola, služby", en: "Office, school or services" },
  manual: { cs: "Řemeslo, výroba, řízení", en: "Trade, factory or driving" },
  hazardous: { cs: "Ve výškách, pod zemí, se zbraní", en: "At heights, underground or armed" },
};

const schema = z.object({
  age: wholeNumber({ min: ADULT_AGE, max: OLDEST_AGE }),
  occupation: createChoiceSchema(OCCUPATIONS),
  doesRiskySports: z.boolean(),
  heightCm: wholeNumber({ min: 100, max: 250 }),
  weightKg: wholeNumber({ min: 30, max: 300 }),
  isSmoker: z.boolean(),
  hasIllness: z.boolean(),
  dependants: wholeNumber({ max: MAX_DEPENDANT_COUNT }),
  monthlyIncome: czk({ max: MAX_MONTHLY_CZK }),
  monthlyExpenses: czk({ max: MAX_MONTHLY_CZK }),
  debts: czk(),
  savings: czk(),
  existingCoverCzk: optional(czk()),
  startDate: day,
  deathCzk: optional(czk({ min: SUM_STEP_CZK, max: MAX_SUM_CZK })),
  disabilityCzk: optional(czk({ max: MAX_SUM_CZK })),
});
export type LifeAnswers = z.infer<typeof schema>;

const steps: QuestionStep[] = [
  {
    title: { cs: "Něco o vás", en: "About you" },
    questions: {
      age: { type: "number", label: { cs: "Věk", en: "Age" } },
      occupation: { type: "choice", options: OCCUPATIONS, label: { cs: "Práce", en: "Work" } },
      doesRiskySports: {
        type: "yesNo",
        label: { cs: "Rizikové sporty", en: "Risky sports" },
        hint: {
          cs: "Třeba horolezectví, potápění nebo motorsport.",
          en: "Such as climbing, diving or motor racing.",
        },
      },
    },
  },
  {
    title: { cs: "Vaše zdraví", en: "Your health" },
    text: {
      cs: "Odpovězte pravdivě, jinak může pojišťovna plnění odmítnout.",
      en: "Answer truthfully, or the insurer may refuse to pay.",
    },
    questions: {
      heightCm: { type: "number", unit: "cm", label: { cs: "Výška", en: "Height" } },
      weightKg: { type: "number", unit: "kg", label: { cs: "Váha", en: "Weight" } },
      isSmoker: { type: "yesNo", label: { cs: "Kouření v posledním roce", en: "Smoked in the last year" } },
      hasIllness: { type: "yesNo", label: { cs: "Dlouhodobě léčená nemoc", en: "A long-term illness" } },
    },
  },
  {
    title: { cs: "Kdo na vás spoléhá?", en: "Who relies on you?" },
    text: { cs: "Vyplnili jsme to podle vašeho profilu.", en: "We filled this in from your profile." },
    questions: {
      dependants: {
        type: "count",
        max: MAX_DEPENDANT_COUNT,
        label: { cs: "Vyživované osoby", en: "Dependants" },
      },
      monthlyIncome: { type: "money", label: { cs: "Čistý měsíční příjem", en: "Net monthly income" } },
      monthlyExpenses: { type: "money", label: { cs: "Měsíční výdaje", en: "Monthly expenses" } },
    },
  },
  {
    title: { cs: "Co dlužíte a co máte?", en: "What do you owe and have?" },
    questions: {
      debts: { type: "money", label: { cs: "Dluhy včetně hypotéky", en: "Debts, with any mortgage" } },
      savings: { type: "money", label: { cs: "Úspory", en: "Savings" } },
      existingCoverCzk: {
        type: "money",
        isOptional: true,
        label: { cs: "Krytí úmrtí, které si ponecháte", en: "Life cover you will keep" },
      },
      startDate: START_DATE_QUESTION,
    },
  },
];

function roundSumUp(amountCzk: Decimal.Value): number {
  return Decimal.max(0, amountCzk).toNearest(SUM_STEP_CZK, Decimal.ROUND_UP).toNumber();
}

function calculateDeathNeed(answers: LifeAnswers): number {
  return roundSumUp(lifeCoverNeed(answers) - (answers.existingCoverCzk ?? 0));
}

function calculateMonthlyShortfall({ monthlyIncome, monthlyExpenses }: LifeAnswers): number {
  return Math.max(monthlyIncome, monthlyExpenses) - percentOf(monthlyIncome, STATE_PENSION_PCT);
}

/** The present value of the monthly shortfall until `RETIREMENT_AGE`, less savings. */
function calculateDisabilityNeed(answers: LifeAnswers): number {
  const monthCount = 12 * Math.max(0, RETIREMENT_AGE - answers.age);
  const discountFactor = MONTHLY_DISCOUNT_RATE.plus(1).pow(-monthCount);
  const annuityFactor = new Decimal(1).minus(discountFactor).div(MONTHLY_DISCOUNT_RATE);
  return roundSumUp(annuityFactor.times(calculateMonthlyShortfall(answers)).minus(answers.savings));
}

function explainDeathNeed(answers: LifeAnswers): Wording {
  const incomeCzk = 12 * answers.monthlyIncome * yearsToReplace(answers);
  const availableCzk = answers.savings + (answers.existingCoverCzk ?? 0);
  const { cs, en } = formats;
  return {
    cs: `Dluhy ${cs.money(answers.debts)} a náhrada příjmu pro rodinu ${cs.money(incomeCzk)}. Odečetli jsme úspory a dosavadní krytí, celkem ${cs.money(availableCzk)}.`,
    en: `Debts of ${en.money(answers.debts)} plus ${en.money(incomeCzk)} of income for your family, less ${en.money(availableCzk)} of savings and existing cover.`,
  };
}

function calculateNeeds(answers: LifeAnswers): Need[] {
  const shortfallCzk = calculateMonthlyShortfall(answers);
  return selectApplicableNeeds([
    { key: "death", minLimit: calculateDeathNeed(answers), reason: explainDeathNeed(answers) },
    {
      key: "disability",
      minLimit: calculateDisabilityNeed(answers),
      reason: {
        cs: `S invalidním důchodem by vám do ${RETIREMENT_AGE} let chybělo asi ${formats.cs.money(shortfallCzk)} měsíčně.`,
        en: `On a disability pension you would be about ${formats.en.money(shortfallCzk)} a month short until ${RETIREMENT_AGE}.`,
      },
    },
  ]);
}

const SUM_HINT: Wording = {
  cs: "Necháte-li pole prázdné, použijeme doporučenou částku.",
  en: "Leave it empty to use our recommendation.",
};

export const life: CategoryDefinition<LifeAnswers> = {
  schema,
  steps,
  coverQuestions: {
    deathCzk: {
      type: "money",
      isOptional: true,
      label: { cs: "Jiná částka pro úmrtí", en: "Another sum for death" },
      hint: SUM_HINT,
    },
    disabilityCzk: {
      type: "money",
      isOptional: true,
      label: { cs: "Jiná částka pro invaliditu", en: "Another sum for disability" },
    },
  },
  derivedInputs: { bmi: { type: "number", label: { cs: "Index tělesné hmotnosti", en: "Body mass index" } } },
  prefillAnswers: ({
    profile: { age, dependants, monthlyIncome, monthlyExpenses, debts, savings },
    lifeCoverCzk,
  }) => ({
    age,
    dependants,
    monthlyIncome,
    monthlyExpenses,
    debts,
    savings,
    existingCoverCzk: lifeCoverCzk,
  }),
  calculateNeeds,
  buildRisk: (answers) => ({
    units: [{ ...answers, bmi: Math.round((10_000 * answers.weightKg) / answers.heightCm ** 2) }],
    sums: {
      // Every life policy needs a sum for death, also when the calculated need is 0.
      death: answers.deathCzk ?? Math.max(SUM_STEP_CZK, calculateDeathNeed(answers)),
      disability: answers.disabilityCzk ?? calculateDisabilityNeed(answers),
    },
    periodCount: 1,
  }),
  listClaims: () => [
    {
      key: "illness",
      lossCzk: null,
      title: { cs: "Onemocníte rakovinou", en: "You are diagnosed with cancer" },
    },
    { key: "disability", lossCzk: null, title: { cs: "Už nemůžete pracovat", en: "You can no longer work" } },
    { key: "death", lossCzk: null, title: { cs: "Rodina o vás přijde", en: "Your family loses you" } },
  ],
  formatSummary: ({ age }, language) =>
    ({ cs: `Vstupní věk ${age} let`, en: `Age ${age} at the start` })[language],
};
