import { expect, test } from "vitest";
import {
  addMonths,
  countMonthsBetween,
  listMonthGridDays,
  pragueDay,
  yearsBetween,
} from "@/shared/core/days";
import { nextWorkingDay } from "@/shared/core/working-days";

test.each([
  ["2027-01-06T22:59:59Z", "2027-01-06"],
  ["2027-01-06T23:00:00Z", "2027-01-07"],
  ["2027-06-30T22:00:00Z", "2027-07-01"],
])("%s is %s in Prague", (timestamp, expectedDay) => {
  expect(pragueDay(new Date(timestamp))).toBe(expectedDay);
});

test.each([
  [1, "2027-02-28"],
  [2, "2027-03-31"],
])("31 January plus %i months is %s", (monthCount, expectedDay) => {
  expect(addMonths("2027-01-31", monthCount)).toBe(expectedDay);
});

test.each([
  ["2027-02-27", 0],
  ["2027-02-28", 1],
  ["2027-03-30", 1],
])("31 January to %s is %i whole months", (endDay, expectedMonthCount) => {
  expect(countMonthsBetween("2027-01-31", endDay)).toBe(expectedMonthCount);
});

test("an age increments on the birthday", () => {
  expect(yearsBetween("2009-01-08", "2027-01-07")).toBe(17);
  expect(yearsBetween("2009-01-08", "2027-01-08")).toBe(18);
});

test("the next working day skips the Easter holidays and the weekend", () => {
  expect(nextWorkingDay("2027-03-25")).toBe("2027-03-30");
});

test.each([
  ["2027-02-01", "2027-02-01"],
  ["2027-08-01", "2027-07-26"],
])("the grid of the month that starts on %s starts on Monday %s", (monthStart, expectedMonday) => {
  expect(listMonthGridDays(monthStart)[0]).toBe(expectedMonday);
});
