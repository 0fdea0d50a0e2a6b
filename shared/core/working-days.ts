import { getPublicHolidaysList } from "holidays-cs";
import { addDays, type Day } from "./days";

// The holiday calendar is heavy, so only the server imports this file.

const WEEKEND_DAYS = [0, 6];
const holidaysByYear: Record<number, Map<Day, string>> = {};

export function isWorkingDay(day: Day): boolean {
  const date = new Date(day);
  const year = date.getUTCFullYear();
  // The library's isPublicHoliday shifts Easter by a day in time zones west of UTC. Its list does not.
  holidaysByYear[year] ??= getPublicHolidaysList(year);
  return !WEEKEND_DAYS.includes(date.getUTCDay()) && !holidaysByYear[year].has(day);
}

/** A deadline that ends on a weekend or holiday moves to the next working day (Civil Code § 607). */
export function workingDayFrom(day: Day): Day {
  return isWorkingDay(day) ? day : nextWorkingDay(day);
}

export function nextWorkingDay(day: Day): Day {
  return workingDayFrom(addDays(day, 1));
}
