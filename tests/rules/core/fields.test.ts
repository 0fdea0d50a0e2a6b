import { describe, expect, test } from "vitest";
import { email, phone, postcode } from "@/shared/core/contact-fields";
import { czk, day, optional, percent, text } from "@/shared/core/fields";
import { check } from "@/shared/core/problems";

function getErrorMessage(schema, input) {
  return check(schema, input).problems?.[""].en;
}

describe("czk", () => {
  test.each([2400, "2400", "2 400", "2\u00a0400 Kč", "2.400,-", "2,400 CZK", " 2400,00 "])(
    "parses %j",
    (input) => {
      expect(czk().parse(input)).toBe(2400);
    },
  );

  test.each([
    ["499,90", "Enter whole koruna, with no decimals."],
    ["", "Please fill this in."],
    ["a lot", "Enter a number."],
    ["1e9", "Enter a number."],
    ["-1", "Enter at least 0\u00a0CZK."],
    [1e300, "Enter at most 1,000,000,000\u00a0CZK."],
  ])("rejects %j", (input, expectedMessage) => {
    expect(getErrorMessage(czk(), input)).toBe(expectedMessage);
  });
});

describe("percent", () => {
  test.each(["4,90", "4.9", "4,9 %"])("parses %j", (input) => {
    expect(percent().parse(input)).toBe(4.9);
  });

  test("treats a separator before three digits as the decimal separator", () => {
    expect(percent().parse("4,125")).toBe(4.125);
  });
});

describe("day", () => {
  test.each([
    "2027-07-01",
    "1.7.2027",
    "01. 07. 2027",
    "1. července 2027",
    "1 Jul 2027",
    "July 1st, 2027",
    "01072027",
  ])("parses %j", (input) => {
    expect(day.parse(input)).toBe("2027-07-01");
  });

  test.each([
    ["30. 2. 2027", /no such day/],
    ["1. 13. 2027", /no such day/],
    ["1. 7. 27", /four digits/],
    ["1/7/2027", /which is the day/],
    ["tomorrow", /Enter a date/],
  ])("rejects %j", (input, expectedMessage) => {
    expect(getErrorMessage(day, input)).toMatch(expectedMessage);
  });
});

test("email is trimmed and lower-cased", () => {
  expect(email.parse(" Jana@Seznam.CZ ")).toBe("jana@seznam.cz");
});

test.each(["601 123 456", "+420 601123456", "00420601123456"])("phone %j is normalised to E.164", (input) => {
  expect(phone.parse(input)).toBe("+420601123456");
});

test("postcode drops the space", () => {
  expect(postcode.parse("602 00")).toBe("60200");
});

test("single-line text replaces line breaks with a space", () => {
  expect(text().parse(" Jana\r\nNováková ")).toBe("Jana Nováková");
});

test("a blank optional field is null", () => {
  expect(optional(czk()).parse("  ")).toBeNull();
});
