import * as fc from "fast-check";
import { describe, expect, test } from "vitest";
import { isReversedByCancelling, mortgageCashback, policyCashback } from "@/shared/cashback";
import { calculateCashbackTotals, planCashbackPayout } from "@/shared/cashback/entries";
import { sum } from "@/shared/core/money";

const TODAY = "2027-06-01";
const INCLUDE = { recentCashback: "include" } as const;

function createEntry(amountCzk: number, overrides = {}) {
  const defaults = {
    sourceType: "policy",
    status: "confirmed",
    orderedOn: "2027-01-01",
    paidOn: null,
    isSending: false,
    isDeducted: false,
  };
  return { id: String(amountCzk), amountCzk, ...defaults, ...overrides };
}

describe("policyCashback", () => {
  test.each([
    [2400, 10, 240],
    [1375, 2.8, 39],
    [2400, 15, 240],
    [2400, 0, 0],
  ])("%i CZK at %f per cent is %i", (premiumCzk, percent, expected) => {
    expect(policyCashback(premiumCzk, percent)).toBe(expected);
  });

  test("equals integer arithmetic with halves rounded up and the rate capped at 10 per cent", () => {
    fc.assert(
      fc.property(fc.nat(10_000_000), fc.nat(200), (premiumCzk, permille) => {
        const expected = (BigInt(premiumCzk) * BigInt(Math.min(permille, 100)) + 500n) / 1000n;
        expect(policyCashback(premiumCzk, permille / 10)).toBe(Number(expected));
      }),
    );
  });
});

test("mortgageCashback is 3,000 CZK for each whole million", () => {
  fc.assert(
    fc.property(fc.nat(100), fc.nat(999_999), (millions, remainderCzk) => {
      expect(mortgageCashback(millions * 1_000_000 + remainderCzk)).toBe(millions * 3000);
    }),
  );
});

test.each([
  ["confirmed", "2027-03-02", true],
  ["confirmed", "2027-03-03", false],
  ["paid", "2027-03-02", true],
  ["pending", "2028-01-01", true],
  ["reversed", "2027-01-02", false],
] as const)("cancelling a %s entry of 1 January on %s reverses it: %s", (status, today, expected) => {
  expect(isReversedByCancelling({ status, orderedOn: "2027-01-01" }, today)).toBe(expected);
});

describe("planCashbackPayout", () => {
  test("pays a balance of exactly 200 CZK", () => {
    expect(planCashbackPayout([createEntry(120), createEntry(80)], TODAY, INCLUDE).amountCzk).toBe(200);
  });

  test("does not count pending entries toward the minimum", () => {
    expect(
      planCashbackPayout([createEntry(199), createEntry(500, { status: "pending" })], TODAY, INCLUDE),
    ).toBeNull();
  });

  test("deducts an entry that was paid and then reversed", () => {
    const entries = [createEntry(500), createEntry(240, { status: "reversed", paidOn: TODAY })];

    expect(planCashbackPayout(entries, TODAY, INCLUDE)).toMatchObject({
      amountCzk: 260,
      deductedEntryIds: ["240"],
    });
  });

  test("defers a recent policy but not a recent mortgage", () => {
    const entries = [
      createEntry(240, { orderedOn: TODAY }),
      createEntry(6000, { orderedOn: TODAY, sourceType: "mortgage" }),
    ];

    expect(planCashbackPayout(entries, TODAY, { recentCashback: "defer" }).paidEntryIds).toEqual(["6000"]);
  });
});

test("payouts plus the balance, less the debt, equal the earned cashback after any sequence of events", () => {
  const event = fc.record({ kind: fc.constantFrom("earn", "reverse", "pay"), value: fc.nat(600) });
  fc.assert(
    fc.property(fc.array(event, { maxLength: 40, size: "max" }), (events) => {
      const entries = [];
      let transferredCzk = 0;
      for (const { kind, value } of events) {
        if (kind === "earn") entries.push(createEntry(value, { id: String(entries.length) }));
        if (kind === "reverse" && entries.length > 0) entries[value % entries.length].status = "reversed";
        const plan = kind === "pay" && planCashbackPayout(entries, TODAY, INCLUDE);
        if (!plan) continue;
        transferredCzk += plan.amountCzk;
        for (const id of plan.paidEntryIds) Object.assign(entries[id], { status: "paid", paidOn: TODAY });
        for (const id of plan.deductedEntryIds) entries[id].isDeducted = true;
      }

      const earnedCzk = sum(
        entries.filter((entry) => entry.status !== "reversed").map((entry) => entry.amountCzk),
      );
      const { balanceCzk, owedCzk, paidCzk } = calculateCashbackTotals(entries);
      expect(paidCzk).toBe(transferredCzk);
      expect(paidCzk + balanceCzk - owedCzk).toBe(earnedCzk);
    }),
  );
});
