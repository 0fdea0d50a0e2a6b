import { addYears, type Day, pragueDay } from "@/shared/core/days";
import { type Format, formats } from "@/shared/core/format";
import { czechPlural, type Language, type Wording } from "@/shared/core/language";
import { percentOf } from "@/shared/core/money";
import { type FinancialProfile, leftEachMonth, otherDebt } from "@/shared/health";
import { CRASH_RULE_LABELS, getMaxEquityPercent, PLAN_GOAL_LABELS, type PlanAnswers } from "./plan-answers";
import type { SavedPlan } from "./progress";
import { calculateFutureValue, type MarketYear, summarizeMix, type ToolReference } from "./tools";

/** Illustrative annual returns after fees and inflation, in percent. */
const REAL_RETURN_SCENARIOS = { weak: { equity: -1, bond: -1 }, good: { equity: 5, bond: 1 } };

interface PlanOutlook {
  paidInCzk: number;
  weak: { returnPercent: number; valueCzk: number };
  good: { returnPercent: number; valueCzk: number };
  drawdownPercent: number;
}

export function calculatePlanOutlook(answers: PlanAnswers, history: MarketYear[]): PlanOutlook {
  const { monthlyCzk, equityPercent } = answers;
  const months = 12 * answers.horizonYears;

  function projectScenario({ equity, bond }: { equity: number; bond: number }): PlanOutlook["weak"] {
    const returnPercent = (equity * equityPercent + bond * (100 - equityPercent)) / 100;
    const valueCzk = calculateFutureValue({ monthlyCzk, annualReturnPercent: returnPercent, months });
    return { returnPercent, valueCzk };
  }

  return {
    paidInCzk: monthlyCzk * months,
    weak: projectScenario(REAL_RETURN_SCENARIOS.weak),
    good: projectScenario(REAL_RETURN_SCENARIOS.good),
    drawdownPercent: Math.round(summarizeMix(history, equityPercent).maxDrawdownPercent),
  };
}

/** Lists where `answers` conflict with the profile or with the horizon. */
export function listPlanWarnings(
  answers: PlanAnswers,
  profile: FinancialProfile | null,
  { money, percent }: Format,
): Wording[] {
  const warnings: Wording[] = [];
  const maxEquityPercent = getMaxEquityPercent(answers.horizonYears);
  if (answers.equityPercent > maxEquityPercent) {
    warnings.push({
      cs: `Na tento horizont máte hodně akcií. Orientačně by jich mělo být nejvýše ${percent(maxEquityPercent)}.`,
      en: `That is a lot of shares for this horizon. As a rule of thumb, keep them to ${percent(maxEquityPercent)}.`,
    });
  }
  if (!profile) return warnings;

  const reserveGapCzk = answers.reserveMonths * profile.monthlyExpenses - profile.savings;
  if (reserveGapCzk > 0) {
    warnings.push({
      cs: `Do rezervy vám chybí ${money(reserveGapCzk)}. Doplňte ji jako první.`,
      en: `Your reserve is ${money(reserveGapCzk)} short. Fill it first.`,
    });
  }
  if (otherDebt(profile) > 0) {
    warnings.push({
      cs: `Mimo hypotéku dlužíte ${money(otherDebt(profile))}. Drahé půjčky splaťte před investováním.`,
      en: `You owe ${money(otherDebt(profile))} outside a mortgage. Repay expensive loans before investing.`,
    });
  }
  if (answers.monthlyCzk > Math.max(0, leftEachMonth(profile))) {
    warnings.push({
      cs: "Měsíční vklad je vyšší než to, co vám zbývá z příjmu.",
      en: "The monthly amount is more than you have left from your income.",
    });
  }
  return warnings;
}

interface ChartPart {
  label: string;
  size: number;
  value: string;
}

interface PlanDocument {
  title: string;
  subtitle: string;
  warnings: { heading: string; items: string[] };
  allocation: { heading: string; parts: ChartPart[] };
  /** The screen draws this in place of the PDF's `tables`. */
  outlook: { heading: string; amounts: ChartPart[]; drawdownPercent: number };
  tables: { heading: string; rows: [label: string, value: string][] }[];
  rules: { heading: string; items: string[] };
  caveat: string;
  assumptions: string[];
  /** `caveat` and `assumptions` in one paragraph. */
  disclaimer: string;
}

interface PlanContext {
  profile: FinancialProfile | null;
  reference: ToolReference;
  language: Language;
}

function listPlanRules(answers: PlanAnswers, savedOn: Day, format: Format): Wording[] {
  const crashRule = CRASH_RULE_LABELS[answers.crashRule];
  const reviewDay = format.day(addYears(savedOn, 1));
  return [
    { cs: `Když trhy spadnou: ${crashRule.cs}`, en: `When markets fall: ${crashRule.en}` },
    {
      cs: `Plán a poměr akcií zkontroluji jednou ročně, poprvé ${reviewDay}.`,
      en: `I will review the plan and the mix once a year, first on ${reviewDay}.`,
    },
    {
      cs: "Nekoupím nic, čemu nerozumím nebo do čeho mě někdo tlačí.",
      en: "I will buy nothing that I do not understand or am being rushed into.",
    },
  ];
}

/** Builds the text of the one-page plan, which the screen and the PDF both render. */
export function buildPlanDocument(
  { answers, updatedAt }: SavedPlan,
  { profile, reference, language }: PlanContext,
): PlanDocument {
  const format = formats[language];
  const { money, percent } = format;
  const selectText = (cs: string, en: string): string => ({ cs, en })[language];
  const { horizonYears, equityPercent, reserveMonths } = answers;
  const { paidInCzk, weak, good, drawdownPercent } = calculatePlanOutlook(answers, reference.history);
  const firstYear = reference.history[0]?.year;
  const savedOn = pragueDay(new Date(updatedAt));
  const yearUnit = selectText(
    czechPlural(horizonYears, "rok", "roky", "let"),
    horizonYears === 1 ? "year" : "years",
  );
  const rules = listPlanRules(answers, savedOn, format).map((rule) => rule[language]);
  const outlook = {
    heading: selectText("S čím počítám", "What I expect"),
    amounts: [
      { label: selectText("Celkem vložím", "Paid in"), size: paidInCzk },
      { label: selectText("Při slabém vývoji", "If markets are weak"), size: weak.valueCzk },
      { label: selectText("Při dobrém vývoji", "If markets are good"), size: good.valueCzk },
    ].map((amount) => ({ ...amount, value: money(amount.size) })),
    drawdownPercent,
  };
  const caveat = selectText(
    "Jde o ilustraci v dnešních cenách, ne o předpověď ani investiční doporučení. Výsledek může být i horší.",
    "This is an illustration in today’s prices, not a forecast or investment advice. The outcome can be worse.",
  );
  const assumptions = [
    selectText(
      `Částky předpokládají, že vklad zvyšujete s inflací. Počítají s ročním výnosem ${percent(weak.returnPercent)} a ${percent(good.returnPercent)} po poplatcích a inflaci. Propad je měřen ke konci roku.`,
      `The amounts assume that you raise your deposit with inflation. They use yearly returns of ${percent(weak.returnPercent)} and ${percent(good.returnPercent)} after fees and inflation. The fall is measured between year ends.`,
    ),
    reference.historyCredit[language],
  ];

  return {
    title: selectText("Můj investiční plán", "My investment plan"),
    subtitle: selectText(`Sepsáno ${format.day(savedOn)}`, `Written on ${format.day(savedOn)}`),
    warnings: {
      heading: selectText("Než začnete", "Before you start"),
      items: listPlanWarnings(answers, profile, format).map((warning) => warning[language]),
    },
    allocation: {
      heading: selectText("Moje portfolio", "My mix"),
      parts: [
        { label: selectText("Akcie", "Shares"), size: equityPercent },
        { label: selectText("Dluhopisy", "Bonds"), size: 100 - equityPercent },
      ].map((part) => ({ ...part, value: percent(part.size) })),
    },
    outlook,
    tables: [
      {
        heading: selectText("Co a proč", "What and why"),
        rows: [
          [selectText("Účel", "Purpose"), PLAN_GOAL_LABELS[answers.goal][language]],
          [selectText("Horizont", "Horizon"), `${horizonYears} ${yearUnit}`],
          [selectText("Každý měsíc", "Each month"), money(answers.monthlyCzk)],

          [
            selectText("Rezerva stranou", "Reserve kept aside"),
            selectText(`${reserveMonths}× měsíční výdaje`, `${reserveMonths} × monthly expenses`),
          ],
        ],
      },
      {
        heading: outlook.heading,
        rows: [
          ...outlook.amounts.map(({ label, value }): [string, string] => [label, value]),
          [
            selectText(`Nejhorší propad od roku ${firstYear}`, `Worst fall since ${firstYear}`),
            percent(-drawdownPercent),
          ],
          [
            selectText(`Z každých ${money(100_000)}`, `On each ${money(100_000)}`),
            money(-percentOf(100_000, drawdownPercent)),
          ],
        ],
      },
    ],
    rules: {
      heading: selectText("Moje pravidla", "My rules"),
      items: answers.note ? [...rules, answers.note] : rules,
    },
    caveat,
    assumptions,
    disclaimer: [caveat, ...assumptions].join(" "),
  };
}
