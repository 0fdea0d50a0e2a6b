import { expect, test } from "vitest";
import { formats } from "@/shared/core/format";
import { languageOf } from "@/shared/core/language";
import { percentOf } from "@/shared/core/money";

test("a percentage is exact and rounds half up", () => {
  expect(percentOf(1375, 2.8)).toBe(39);
});

test.each([
  ["cs", "2\u00a0400\u00a0Kč"],
  ["en", "2,400\u00a0CZK"],
])("money in %s is formatted as %s", (language, expected) => {
  expect(formats[language].money(2400)).toBe(expected);
});

test.each([
  ["cs", "1.\u00a0července 2027"],
  ["en", "1\u00a0July 2027"],
])("a day in %s is not shifted by the local time zone", (language, expected) => {
  expect(formats[language].day("2027-07-01")).toBe(expected);
});

test.each([
  ["cs-CZ", "cs"],
  ["sk", "cs"],
  ["de-DE", "en"],
  [undefined, "en"],
])("locale %s selects %s", (locale, expectedLanguage) => {
  expect(languageOf(locale)).toBe(expectedLanguage);
});
