import { isPublicHoliday } from "holidays-cs";
import { addDays, type Day } from "./days";

// The holiday calendar is heavy, so only the server imports this file.

export function isWorkingDay(day: Day): boolean {
  // The calendar reads a date in the process's own time zone.
  const noon = new Date(`${day}T12:00:00`);
  return noon.getDay() % 6 !== 0 && !isPublicHoliday(noon);
}

/** A deadline that ends on a weekend or holiday moves to the next working day (Civil Code § 607). */
export function workingDayFrom(day: Day): Day {
  return isWorkingDay(day) ? day : nextWorkingDay(day);
}

export function nextWorkingDay(day: Day): Day {
  return workingDayFrom(addDays(day, 1));
}
