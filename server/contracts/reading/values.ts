import { Decimal } from "decimal.js";
import { FREQUENCY_WORDS, RANGE_START } from "@/content/contracts/labels";
import type { Day } from "@/shared/core/days";
import { wholeCzk } from "@/shared/core/money";
import { readDay, readDecimal } from "@/shared/core/typed-text";
import type { DocumentLayout } from "./blocks";
import { findAgreedTokens, type Token } from "./tokens";

// OCR confuses full stops and commas, so a date accepts both.
const DATE =
  /(?<![\d/])(?:\d\d? ?[.,/] ?\d\d? ?[.,/] ?(?:19|20)\d\d|\d\d?\. ?[a-z]{4,9} (?:19|20)\d\d|(?:19|20)\d\d-\d\d-\d\d)(?!\d)/g;

const NUMBER = String.raw`\d{1,3}(?:[ .]?\d{3})*`;
const AMOUNT = new RegExp(
  // Matching a date first consumes it, so that its year is not read as the start of an amount.
  String.raw`${DATE.source}|(?<![\d,a-z]|\d[./:])(?:(?<pair>${NUMBER}) ?/ ?)?(?<whole>${NUMBER})(?:[,.](?<fraction>\d\d?))?(?!\d)` +
    String.raw`(?<dash> ?[,.] ?-+)? ?(?<scale>mil(?:ion\w*|\b\.?)|tis(?:ic\w*|\b\.?))? ?(?<currency>k[cce]\b|czk|korun\w*)?`,
  "g",
);

const PERCENT = /(?<![\d,.])\d\d?(?:[,.]\d{1,3})? ?%|^\d\d?,\d{1,3}$/g;
const DURATION = /\b(?<count>\d{1,3}) ?(?<unit>let\w*|rok\w*|mesic\w*)/g;
const FREQUENCY = new RegExp(FREQUENCY_WORDS.map(([, pattern]) => pattern.source).join("|"), "g");
const IDENTIFIER =
  /\b\d(?: \d){5,}\b|(?<![\w/-])(?:(?<=: |\bc\. |^)(?!ico?|tel|vs|rc)[a-z]{2,3} )?(?:[a-z]{1,5}[-/]?){0,2}\d[a-z\d]*(?:[-/][a-z\d]+| \d{2,}(?![\d.,:]\d| ?kc|\. ?\d))*/g;

export function findDates(layout: DocumentLayout): Token<Day>[] {
  return findAgreedTokens(layout, DATE, ([text]) => {
    // A Czech document always has the day first, also with slashes.
    const result = readDay(text.replaceAll("/", "."));
    return "day" in result ? result.day : undefined;
  });
}

function parseAmount({ groups = {}, index, input, 0: text }: RegExpExecArray): number | undefined {
  const { pair, whole, fraction = "0", dash, scale, currency } = groups;
  if (!whole) return undefined;
  // Forms and tables name the currency in the label, so a number that fills its cell needs none.
  const fillsCell =
    /(^|[:)] |^- ?)$/.test(input.slice(Math.max(0, index - 3), index)) &&
    index + text.length === input.length;
  const followsCurrency = /(^|[a-z:] )(kc|czk) $/.test(input.slice(Math.max(0, index - 7), index));
  if (!dash && !scale && !currency && !followsCurrency && !fillsCell) return undefined;
  // Leading zeros mean that OCR lost the first digits.
  if (/^0./.test(whole)) return undefined;
  const multiplier = scale?.startsWith("mil") ? 1e6 : scale ? 1e3 : 1;
  const amounts = [`${whole.replace(/\D/g, "")}.${fraction}`, ...(pair ? [pair.replace(/\D/g, "")] : [])];
  return wholeCzk(Decimal.min(...amounts).times(multiplier));
}

function isExactValue({ sentence }: Token<number>): boolean {
  return !RANGE_START.test(sentence);
}

/** Amounts in whole CZK. Of a pair of limits such as "70/50 mil.", the lower one is returned. */
export function findAmounts(layout: DocumentLayout): Token<number>[] {
  return findAgreedTokens(layout, AMOUNT, parseAmount).filter(isExactValue);
}

/** A decimal number without a percent sign counts where its label has the sign. */
export function findPercentages(layout: DocumentLayout): Token<number>[] {
  return findAgreedTokens(layout, PERCENT, ([text]) => readDecimal(text))
    .filter(isExactValue)
    .filter(({ words, leftLabel, columnLabel }) =>
      `${words.at(-1)?.text} ${leftLabel || columnLabel}`.includes("%"),
    );
}

/** Durations in months. */
export function findDurations(layout: DocumentLayout): Token<number>[] {
  return findAgreedTokens(
    layout,
    DURATION,
    ({ groups }) => Number(groups?.count) * (groups?.unit?.startsWith("mes") ? 1 : 12),
  );
}

/** The months between payments that `text` names, with 0 for a single payment. */
export function parseFrequency(text: string): number | undefined {
  return FREQUENCY_WORDS.find(([, pattern]) => pattern.test(text))?.[0];
}

export function findFrequencies(layout: DocumentLayout): Token<number>[] {
  return findAgreedTokens(layout, FREQUENCY, ([text]) => parseFrequency(text));
}

export function findIdentifiers(layout: DocumentLayout): Token<string>[] {
  return findAgreedTokens(layout, IDENTIFIER, (_match, text) => {
    const identifier = text.replaceAll(" ", "").toUpperCase();
    // A lower-case letter after a digit is a misread digit.
    const isPlausible =
      identifier.replace(/\D/g, "").length >= 5 && identifier.length <= 24 && !/\d[a-z]/.test(text);
    return isPlausible ? identifier : undefined;
  });
}
