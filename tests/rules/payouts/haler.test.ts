import { Decimal } from "decimal.js";
import fc from "fast-check";
import { expect, test } from "vitest";
import { wholeCzk } from "@/shared/core/money";
import { roundToCzk } from "@/shared/payouts";

test.each([
  [149, 1],
  [150, 2],
  [-150, -2],
  [-49, 0],
])("%i haléřů round to %i CZK", (amountHaler, expectedCzk) => {
  expect(roundToCzk(amountHaler)).toBe(expectedCzk);
});

test("rounding equals decimal arithmetic for any amount", () => {
  fc.assert(
    fc.property(fc.integer({ min: -1e15, max: 1e15 }), (amountHaler) => {
      expect(roundToCzk(amountHaler)).toBe(wholeCzk(new Decimal(amountHaler).div(100)));
    }),
  );
});
