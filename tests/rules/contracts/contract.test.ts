import { describe, expect, test } from "vitest";
import {
  getSameCoverAnswers,
  hasEqualOrBetterCover,
  listFieldsMissingForComparison,
} from "@/shared/contracts/comparison";
import { applyCorrections, EMPTY_FIELD_STATE, mergeExtraction } from "@/shared/contracts/corrections";
import { getNoticeTerms, getRecheckDay, getRenewalDate } from "@/shared/contracts/deadlines";
import { contractDetailsSchema } from "@/shared/contracts/details";
import { assertWithinUploadLimits } from "@/shared/contracts/limits";
import { isSameContract } from "@/shared/contracts/matching";
import { buildOverview, findNextDeadline } from "@/shared/contracts/overview";
import { createDraftCase, createExistingCase } from "@/tests/support/mortgage";

const TODAY = "2027-01-07";
const FLAT = contractDetailsSchema.parse({
  type: "insurance",
  category: "property",
  startDate: "2020-01-01",
  premium: 5000,
  building: 3_000_000,
  deductible: 1000,
});

describe("deadlines", () => {
  test("notice is due 42 days before the period's last day", () => {
    expect(getNoticeTerms(FLAT, "2027-11-19")).toEqual({ deadline: "2027-11-19", coverEndsOn: "2027-12-31" });
  });

  test("a missed deadline moves to the next period", () => {
    expect(getNoticeTerms(FLAT, "2027-11-20").coverEndsOn).toBe("2028-12-31");
  });

  test("a three-month period has a deadline every quarter", () => {
    expect(getNoticeTerms({ ...FLAT, periodMonths: 3 }, TODAY)).toEqual({
      deadline: "2027-02-17",
      coverEndsOn: "2027-03-31",
    });
  });

  test("a stated anniversary overrides the start date", () => {
    expect(getRenewalDate({ ...FLAT, renewalDate: "2021-06-15" }, TODAY)).toBe("2027-06-15");
  });

  test("a trip has no notice deadline", () => {
    expect(getNoticeTerms({ ...FLAT, category: "travel", endDate: "2027-02-01" }, TODAY)).toBeNull();
  });

  test("the recheck is 30 days before the yearly deadline", () => {
    expect(getRecheckDay(FLAT, TODAY)).toBe("2027-10-20");
  });

  test("a recheck schedules the next one a year later", () => {
    expect(getRecheckDay(FLAT, "2027-10-20")).toBe("2028-10-20");
  });
});

describe("a later extraction", () => {
  const extraction = { details: FLAT, sources: {} };
  const state = mergeExtraction(EMPTY_FIELD_STATE, extraction);

  test("keeps a corrected value", () => {
    expect(
      mergeExtraction(applyCorrections(state, { ...FLAT, premium: 4200 }), extraction).details.premium,
    ).toBe(4200);
  });

  test("keeps a cleared field empty", () => {
    expect(
      mergeExtraction(applyCorrections(state, { ...FLAT, deductible: null }), extraction).details.deductible,
    ).toBeNull();
  });

  test("fills a field that was never set", () => {
    const laterExtraction = { details: { ...FLAT, contents: 500_000 }, sources: {} };
    expect(mergeExtraction(applyCorrections(state, FLAT), laterExtraction).details.contents).toBe(500_000);
  });
});

describe("comparison", () => {
  test.each([
    ["equal cover qualifies", 3_000_000, 1000, true],
    ["a lower limit does not qualify", 2_999_999, 1000, false],
    ["a higher deductible does not qualify", 3_000_000, 1001, false],
  ])("%s", (_title, building, minCzk, expected) => {
    const offer = {
      category: "property",
      limits: { building, flood: building },
      deductibles: { building: { minCzk, percent: 0 } },
    } as const;
    expect(hasEqualOrBetterCover(offer, FLAT)).toBe(expected);
  });

  test("an offer without flood cover qualifies only if the contract has none", () => {
    const offer = {
      category: "property",
      limits: { building: 3_000_000, flood: 0 },
      deductibles: {},
    } as const;
    expect([null, 0].map((flood) => hasEqualOrBetterCover(offer, { ...FLAT, flood }))).toEqual([false, true]);
  });

  test("a sum that the rating engine does not accept is not compared", () => {
    expect(listFieldsMissingForComparison({ ...FLAT, building: 50_000 })).toBeNull();
  });

  test("a replacement starts the day after the old cover ends", () => {
    expect(getSameCoverAnswers(FLAT, TODAY).startDate).toBe("2028-01-01");
  });
});

test.each([
  ["differently typed names and numbers match", "kooperativa", "63-5412 3987", true],
  ["another provider does not match", "Allianz pojišťovna", "6354123987", false],
  ["an unknown number does not match", "Kooperativa pojišťovna", null, false],
])("%s", (_title, provider, contractNumber, expected) => {
  expect(
    isSameContract(
      { provider, contractNumber },
      { provider: "Kooperativa pojišťovna", contractNumber: "6354123987" },
    ),
  ).toBe(expected);
});

describe("the overview", () => {
  const policy = { id: "policy", status: "active", premium: 5000, startDate: "2020-01-01", endDate: null };
  const contract = { id: "contract", isConfirmed: true, policyId: "policy", yearlyCostCzk: 5000, fields: {} };

  test("lists a policy with two documents once", () => {
    expect(buildOverview([contract, { ...contract, id: "older" }], [policy], [], TODAY)).toMatchObject([
      { id: "contract", yearlyCostCzk: 5000 },
    ]);
  });

  test("does not count an unconfirmed contract", () => {
    expect(buildOverview([{ ...contract, isConfirmed: false, policyId: null }], [], [], TODAY)).toMatchObject(
      [{ yearlyCostCzk: 0 }],
    );
  });

  test("counts the instalments of a running mortgage without a contract", () => {
    // 2,000,000 CZK at 6 % over 20 years is 14,329 CZK a month.
    expect(buildOverview([], [], [createExistingCase()], TODAY)).toMatchObject([{ yearlyCostCzk: 171_948 }]);
  });

  test("lists a mortgage with a stored contract once", () => {
    const mortgageCase = createExistingCase();
    const storedContract = { ...contract, policyId: null, mortgageCaseId: mortgageCase.id };
    expect(buildOverview([storedContract], [], [mortgageCase], TODAY)).toMatchObject([{ id: "contract" }]);
  });

  test("does not count the contract of a refinanced mortgage", () => {
    const mortgageCase = { ...createExistingCase(), status: "closed" };
    const storedContract = { ...contract, policyId: null, mortgageCaseId: mortgageCase.id };
    expect(buildOverview([storedContract], [], [mortgageCase], TODAY)).toMatchObject([{ yearlyCostCzk: 0 }]);
  });

  test("omits an unsigned mortgage application", () => {
    expect(buildOverview([], [], [createDraftCase()], TODAY)).toEqual([]);
  });

  test("finds the earliest deadline of any kind", () => {
    const mortgage = { ...contract, policyId: null, fields: { fixationEnd: "2027-06-01" } };
    expect(findNextDeadline(buildOverview([mortgage], [policy], [], TODAY))).toMatchObject({
      kind: "fixation",
      day: "2027-06-01",
    });
  });
});

test("an upload past the storage limit is refused", () => {
  expect(() =>
    assertWithinUploadLimits({ pageCount: 1, pixelCount: 0, storageBytes: 500 * 2 ** 20 + 1 }),
  ).toThrow(/500 MB/);
});
