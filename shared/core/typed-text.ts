import { type Day, isDay } from "./days";
import { fold } from "./language";

// Reads numbers and days the way people type them.

function bare(text: string): string {
  return fold(text)
    .replace(/\s|kc|czk|%/g, "")
    .replace(/[−–—]/g, "-")
    .replace(/[,.]-+$/, "");
}

/** A number in which a comma or a dot can only be the decimal mark, such as a rate. */
export function readDecimal(text: string): number | undefined {
  const digits = bare(text).replace(",", ".");
  return /^[-+]?(\d+\.?\d*|\.\d+)$/.test(digits) ? Number(digits) : undefined;
}

/** An amount has at most two decimals, so a mark before three digits groups thousands: `2.400,-`, `2,400.50`. */
export function readAmount(text: string): number | undefined {
  const digits = bare(text);
  const groupMark = /^[-+]?[1-9]\d{0,2}([.,])\d{3}(?:\1\d{3})*(?:(?!\1)[.,]\d*)?$/.exec(digits)?.[1];
  return readDecimal(groupMark ? digits.replaceAll(groupMark, "") : digits);
}

// July stands before June in the search, because "červen" begins "červenec".
const MONTH_NAMES: [number, RegExp][] = [
  [1, /^(led|jan)/],
  [2, /^(uno|feb)/],
  [3, /^(bre|mar)/],
  [4, /^(dub|apr)/],
  [5, /^(kve|may)/],
  [7, /^(cervene?c|cvc|jul)/],
  [6, /^(cerv|cvn|jun)/],
  [8, /^(srp|aug)/],
  [9, /^(zar|sep)/],
  [10, /^(rij|oct)/],
  [11, /^(lis|nov)/],
  [12, /^(pro|dec)/],
];

function monthNumber(month: string): number {
  return MONTH_NAMES.find(([, name]) => name.test(month))?.[0] ?? Number(month);
}

const DAY_SHAPES = [
  { shape: /^(\d{4})[-./] ?(\d\d?)[-./] ?(\d\d?)$/, year: 1, month: 2, day: 3 },
  { shape: /^(\d\d?)(?:st|nd|rd|th)?[-.,/ ]+(\d\d?|[a-z]+)[-.,/ ]+(\d{4}|\d\d)$/, day: 1, month: 2, year: 3 },
  { shape: /^([a-z]+)\.? (\d\d?)(?:st|nd|rd|th)?,? (\d{4})$/, month: 1, day: 2, year: 3 },
  { shape: /^(\d\d)(\d\d)((?:19|20)\d\d)$/, day: 1, month: 2, year: 3 },
];

export type DayFault = "unreadable" | "shortYear" | "ambiguous" | "impossible";

export function readDay(text: string): { day: Day } | { fault: DayFault } {
  const typed = fold(text).trim().replace(/\s+/g, " ");
  for (const { shape, ...places } of DAY_SHAPES) {
    const parts = shape.exec(typed);
    if (!parts) continue;
    const year = parts[places.year] ?? "";
    const month = monthNumber(parts[places.month] ?? "");
    const dayOfMonth = Number(parts[places.day]);
    if (Number.isNaN(month)) break;
    if (year.length < 4) return { fault: "shortYear" };
    // Americans write the month first, also with slashes.
    if (/^\d\d?\/\d/.test(typed) && dayOfMonth <= 12 && dayOfMonth !== month) return { fault: "ambiguous" };
    const day = `${year}-${String(month).padStart(2, "0")}-${String(dayOfMonth).padStart(2, "0")}`;
    return isDay(day) ? { day } : { fault: "impossible" };
  }
  return { fault: "unreadable" };
}
