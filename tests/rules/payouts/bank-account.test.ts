import { describe, expect, test } from "vitest";
import {
  bankAccountSchema,
  buildIban,
  formatAccountNumber,
  maskAccountNumber,
} from "@/shared/core/bank-account";
import { check } from "@/shared/core/problems";

// The account numbers are test vectors of spayd-java, spayd-kotlin, QRPlatba, czech-bank-account and python-stdnum.

function getErrorMessage(input: string) {
  return check(bankAccountSchema, input).problems?.[""].en;
}

describe("bankAccountSchema", () => {
  test.each([
    ["19-2000145399/0800", "CZ6508000000192000145399"],
    ["178124-4159/0710", "CZ6907101781240000004159"],
    ["7720-77628461/0710", "CZ2507100077200077628461"],
    ["1234567987/0800", "CZ0708000000001234567987"],
  ])("converts %s to %s", (input, expected) => {
    expect(bankAccountSchema.parse(input)).toBe(expected);
  });

  test.each([
    "cz65 0800 0000 1920 0014 5399",
    " 19 – 2000145399 / 0800 ",
    "000019-2000145399/0800",
    "19-2\u00a0000145399/0800",
  ])("normalises %j", (input) => {
    expect(bankAccountSchema.parse(input)).toBe("CZ6508000000192000145399");
  });

  test.each(["19", "19-19", "227104082", "318-203", "34278-0727558021", "721-77628031"])(
    "accepts %s",
    (account) => {
      expect(getErrorMessage(`${account}/0100`)).toBeUndefined();
    },
  );

  test.each(["11-19", "11", "10", "00", "4278-727558021"])("rejects %s by its checksum", (account) => {
    expect(getErrorMessage(`${account}/0100`)).toMatch("typo");
  });

  test.each(["1/0100", "12345678901/0100", "-19/0100", "2000145399"])("rejects %s by its format", (input) => {
    expect(getErrorMessage(input)).toMatch("with its bank code");
  });

  test("rejects an IBAN that fails modulo 97", () => {
    expect(getErrorMessage("CZ6608000000192000145399")).toMatch("typo");
  });

  test("rejects an IBAN that passes modulo 97 and fails modulo 11", () => {
    expect(getErrorMessage("CZ1503000000003456789012")).toMatch("typo");
  });

  test("rejects a foreign IBAN", () => {
    expect(getErrorMessage("DE89370400440532013000")).toMatch("Czech banks");
  });
});

test("buildIban does not require modulo 11", () => {
  expect(buildIban("0100", "0000123456789012")).toBe("CZ0301000000123456789012");
});

test("formatAccountNumber drops leading zeros", () => {
  expect(formatAccountNumber("CZ6907101781240000004159")).toBe("178124-4159/0710");
});

test("maskAccountNumber keeps four digits and the bank code", () => {
  expect(maskAccountNumber("CZ6508000000192000145399")).toBe("••••5399/0800");
});
