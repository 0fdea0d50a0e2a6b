import { formats } from "@/shared/core/format";
import { czechPlural, type Language } from "@/shared/core/language";

/** Every placeholder that content may use, with its format. docs/writing-tips.md explains them. */
export const FIGURE_FORMATS = {
  amountCzk: "money",
  paymentCzk: "money",
  tenthCzk: "money",
  tenthMonthlyCzk: "money",
  rateGapCzk: "money",
  bandGapCzk: "money",
  bandSavingCzk: "money",
  upfrontFeesCzk: "money",
  monthlyFeesCzk: "money",
  insuranceCostCzk: "money",
  insuranceSavingCzk: "money",
  insuranceLossCzk: "money",
  switchCostCzk: "money",
  feeCapCzk: "money",
  usualFeeCzk: "money",
  moveSavingCzk: "money",
  moveLossCzk: "money",
  earlyMoveSavingCzk: "money",
  earlyMoveLossCzk: "money",
  openRate: "rate",
  aimRate: "rate",
  switchRate: "rate",
  marketRate: "rate",
  startRate: "rate",
  targetRate: "rate",
  currentRate: "rate",
  ownOfferRate: "rate",
  rivalRate: "rate",
  lowerCardRate: "rate",
  alternativeRate: "rate",
  insuredRate: "rate",
  ltv: "percent",
  bandLtv: "percent",
  incomeShare: "percent",
  term: "duration",
  fixation: "duration",
  period: "duration",
  timeLeft: "duration",
  fixationEnd: "day",
  noticeDay: "day",
  payoffDay: "day",
  purchaseDay: "day",
  anniversaryDay: "day",
  rivalValidUntil: "day",
  fullName: "text",
  energyClass: "text",
  marketBank: "text",
  rivalBank: "text",
  alternativeBank: "text",
  feeBank: "text",
  monthlyFeeBank: "text",
  insuranceBank: "text",
} as const;

type FigureFormats = typeof FIGURE_FORMATS;
type FigureFormat = FigureFormats[keyof FigureFormats];

export type FigureName<Format extends FigureFormat = FigureFormat> = {
  [Name in keyof FigureFormats]: FigureFormats[Name] extends Format ? Name : never;
}[keyof FigureFormats];

/** Placeholder values. A duration is a number of months. An unknown figure is undefined. */
export type Figures = { [Name in FigureName]?: Name extends FigureName<"day" | "text"> ? string : number };

export const PLACEHOLDER_PATTERN = /\{(\w+)\}/g;

/** The Czech form is the accusative, which follows "na" and "za". */
export function formatDuration(months: number, language: Language): string {
  const isWholeYears = months > 0 && months % 12 === 0;
  const count = isWholeYears ? months / 12 : months;
  const units = {
    cs: isWholeYears
      ? czechPlural(count, "rok", "roky", "let")
      : czechPlural(count, "měsíc", "měsíce", "měsíců"),
    en: `${isWholeYears ? "year" : "month"}${count === 1 ? "" : "s"}`,
  };
  return `${count}\u00a0${units[language]}`;
}

/** Prevents a line break inside "5 000 Kč", "80 %" or "§ 117". */
export function insertNoBreakSpaces(text: string): string {
  return text.replace(/([\d§]) (?=\d|%|Kč|CZK)/g, "$1\u00a0");
}

function formatFigure(format: FigureFormat, value: string | number, language: Language): string {
  if (format === "text") return String(value);
  if (format === "day") return formats[language].day(String(value));
  if (format === "duration") return formatDuration(Number(value), language);
  return formats[language][format](Number(value));
}

/** Returns null if a placeholder of `template` has no value in `figures`. */
export function fillTemplate(template: string, figures: Figures, language: Language): string | null {
  let isComplete = true;
  const text = insertNoBreakSpaces(template).replace(PLACEHOLDER_PATTERN, (placeholder, name: FigureName) => {
    const value = figures[name];
    if (value !== undefined) return formatFigure(FIGURE_FORMATS[name], value, language);
    isComplete = false;
    return placeholder;
  });
  return isComplete ? text : null;
}

/** Fills the first of `variants` whose placeholders all have values. Throws if there is none. */
export function fillFirstVariant(variants: readonly string[], figures: Figures, language: Language): string {
  for (const variant of variants) {
    const text = fillTemplate(variant, figures, language);
    if (text !== null) return text;
  }
  throw new Error(`figures lacks a placeholder value for every variant of "${variants[0]}"`);
}
