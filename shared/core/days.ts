import dayjs, { type Dayjs } from "dayjs";
import utc from "dayjs/plugin/utc.js";

dayjs.extend(utc);

/** A calendar day, `YYYY-MM-DD`. It has no time zone, and days compare as strings. */
export type Day = string;

export const PRAGUE = "Europe/Prague";
export const HOUR_MS = 3_600_000;
const DAY_MS = 24 * HOUR_MS;

const pragueCalendar = new Intl.DateTimeFormat("en-GB", {
  timeZone: PRAGUE,
  year: "numeric",
  month: "2-digit",
  day: "2-digit",
});

function toDay(date: Date | Dayjs): Day {
  return date.toISOString().slice(0, 10);
}

export function pragueDay(instant: Date): Day {
  return pragueCalendar.format(instant).split("/").reverse().join("-");
}

export function isDay(text: string): boolean {
  return /^\d{4}-\d\d-\d\d$/.test(text) && toDay(dayjs.utc(text)) === text;
}

export function addDays(day: Day, days: number): Day {
  return toDay(new Date(Date.parse(day) + days * DAY_MS));
}

/** Keeps the day of the month, or takes the month's last. Count a series from its first day. */
export function addMonths(day: Day, months: number): Day {
  const date = new Date(day);
  const dayOfMonth = date.getUTCDate();
  // Day 0 of the following month is the last day of the target month.
  date.setUTCMonth(date.getUTCMonth() + months + 1, 0);
  date.setUTCDate(Math.min(dayOfMonth, date.getUTCDate()));
  return toDay(date);
}

export function addYears(day: Day, years: number): Day {
  return addMonths(day, years * 12);
}

export function getMonthStart(day: Day): Day {
  return `${day.slice(0, 8)}01`;
}

/** Six weeks from the Monday on or before `monthStart`, which is enough for any month. */
export function listMonthGridDays(monthStart: Day): Day[] {
  const daysSinceMonday = (dayjs.utc(monthStart).day() + 6) % 7;
  return Array.from({ length: 6 * 7 }, (_, index) => addDays(monthStart, index - daysSinceMonday));
}

export function daysBetween(from: Day, to: Day): number {
  return dayjs.utc(to).diff(dayjs.utc(from), "day");
}

/** Whole calendar months: 31 January to 28 February is one. */
export function countMonthsBetween(from: Day, to: Day): number {
  // Native dates, because list endpoints call this for every row and dayjs is much slower.
  const [start, end] = [new Date(from), new Date(to)];
  const monthCount =
    (end.getUTCFullYear() - start.getUTCFullYear()) * 12 + end.getUTCMonth() - start.getUTCMonth();
  const lastDayOfMonth = new Date(Date.UTC(end.getUTCFullYear(), end.getUTCMonth() + 1, 0)).getUTCDate();
  return end.getUTCDate() < Math.min(start.getUTCDate(), lastDayOfMonth) ? monthCount - 1 : monthCount;
}

/** Whole years, as an age is counted. */
export function yearsBetween(from: Day, to: Day): number {
  return Math.floor(countMonthsBetween(from, to) / 12);
}
