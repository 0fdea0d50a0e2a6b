import * as fc from "fast-check";
import { describe, expect, test } from "vitest";
import { adviceRules } from "@/content/health";
import { LANGUAGES } from "@/shared/core/language";
import { AREAS, assessHealth } from "@/shared/health";
import { adviceFor } from "@/shared/health/advice";
import { listSteps } from "@/shared/health/steps";
import { PROFILE } from "@/tests/support/profile";

const FLAT = { id: "flat", kind: "flat", label: null, valueCzk: 6_000_000 };
const CAR = { id: "car", kind: "car", label: null, valueCzk: 400_000 };
const FULL_CAR_LIMITS = { liability: 100_000_000, collision: 400_000 };

function createCover(category, assetId, limits, status = "active") {
  return { id: "policy", provider: "Insurer", category, assetId, limits, status };
}

function assessProfile(overrides, assets = [], covers = []) {
  return assessHealth({ profile: { ...PROFILE, ...overrides }, assets, covers });
}

test("the score is the weighted mean of the areas", () => {
  // 50 × 0.25 + 100 × 0.2 + 0 × 0.2 + 100 × 0.2 + 100 × 0.15 = 67.5
  expect(assessProfile({ savings: 45_000 }, [CAR]).score).toBe(68);
});

test("an area is at risk only below 50", () => {
  expect(assessProfile({ savings: 45_000 }).risks).toEqual([]);
  expect(assessProfile({ savings: 44_000 }).risks).toEqual(["reserve"]);
});

test.each([
  ["reserve", { savings: 30_000 }, 33],
  ["reserve", { savings: 0, monthlyExpenses: 0 }, 100],
  ["debt", { debts: 1_800_000, mortgageDebt: 1_800_000 }, 100],
  ["debt", { debts: 3_600_000, mortgageDebt: 3_600_000 }, 50],
  ["debt", { debts: 4_050_000, mortgageDebt: 3_600_000 }, 25],
  ["debt", { debts: 1, monthlyIncome: 0 }, 0],
  ["savings", { monthlyExpenses: 45_000 }, 50],
  ["savings", { monthlyExpenses: 60_000 }, 0],
  ["savings", { monthlyIncome: 0, monthlyExpenses: 0 }, 0],
])("%s with %j scores %i", (area, overrides, expectedScore) => {
  expect(assessProfile(overrides).areas[area]).toBe(expectedScore);
});

describe("income protection", () => {
  test.each([
    [{ dependants: 1 }, 1_710_000],
    [{ dependants: 6 }, 2_910_000],
    [{ dependants: 1, age: 65, debts: 200_000 }, 110_000],
    [{ dependants: 0 }, 0],
  ])("the need with %j is %i", (overrides, expectedNeedCzk) => {
    expect(assessProfile(overrides).life.needCzk).toBe(expectedNeedCzk);
  });

  test("counts active life cover and ignores pending cover", () => {
    const covers = [
      createCover("life", null, { death: 855_000 }),
      createCover("life", null, { death: 855_000 }, "pending"),
    ];

    expect(assessProfile({ dependants: 1 }, [], covers).areas.incomeProtection).toBe(50);
  });
});

describe("property protection", () => {
  test("is 0 while one asset has no policy", () => {
    const covers = [createCover("car", "car", FULL_CAR_LIMITS)];

    expect(assessProfile({}, [FLAT, CAR], covers).areas.propertyProtection).toBe(0);
  });

  test("is 0 while the policy is pending", () => {
    const covers = [createCover("car", "car", FULL_CAR_LIMITS, "pending")];

    expect(assessProfile({}, [CAR], covers).areas.propertyProtection).toBe(0);
  });

  test("scores a home by its sum insured divided by its value", () => {
    const covers = [createCover("property", "flat", { building: 3_600_000 })];

    expect(assessProfile({}, [FLAT], covers).areas.propertyProtection).toBe(60);
  });

  test.each([
    [FULL_CAR_LIMITS, 100],
    [{ liability: 50_000_000, collision: 400_000 }, 70],
    [{ liability: 50_000_000, collision: 0 }, 40],
    [{}, 100],
  ])("scores a car with limits %j as %i", (limits, expectedScore) => {
    expect(assessProfile({}, [CAR], [createCover("car", "car", limits)]).areas.propertyProtection).toBe(
      expectedScore,
    );
  });
});

test("several uninsured assets are one step", () => {
  expect(listSteps(assessProfile({}, [FLAT, CAR]))).toMatchObject([{ kind: "insureAssets", points: 20 }]);
});

test("steps are sorted by the points that they add", () => {
  expect(listSteps(assessProfile({ savings: 0 }, [CAR]))).toMatchObject([
    { kind: "buildReserve", points: 25 },
    { kind: "insureAssets", points: 20 },
  ]);
});

test("two debts that both score 0 are one step", () => {
  expect(listSteps(assessProfile({ debts: 7_000_000, mortgageDebt: 6_000_000 }))).toContainEqual(
    expect.objectContaining({ kind: "lowerAllDebts", points: 20 }),
  );
});

test("an uninsured car beside a flat with contents cover only gives a step", () => {
  const covers = [createCover("property", "flat", { building: 0, contents: 500_000 })];

  expect(listSteps(assessProfile({}, [FLAT, CAR], covers))).toMatchObject([
    { kind: "raiseCover", points: 20 },
  ]);
});

test("without an income the savings step names no amount", () => {
  expect(listSteps(assessProfile({ monthlyIncome: 0 }))).toMatchObject([{ kind: "startSaving" }]);
});

test("a life policy with an unknown sum is not reported as missing", () => {
  const assessment = assessProfile(
    { dependants: 1 },
    [],
    [createCover("life", null, { disability: 1_000_000 })],
  );
  const advice = adviceFor(assessment, adviceRules, "en").filter(({ area }) => area === "incomeProtection");

  expect(advice).toMatchObject([{ id: "life-unknown-sum" }]);
});

test("advice on an underinsured home does not offer to record its policy again", () => {
  const assessment = assessProfile({}, [FLAT], [createCover("property", "flat", { building: 3_000_000 })]);

  expect(adviceFor(assessment, adviceRules, "en")).toContainEqual(
    expect.objectContaining({ id: "home-underinsured:flat", mayHaveElsewhere: false }),
  );
});

test.each(AREAS)("%s has at least three advice rules", (area) => {
  expect(adviceRules[area].length).toBeGreaterThanOrEqual(3);
});

describe("for any profile", () => {
  const profileArbitrary = fc
    .record({
      age: fc.integer({ min: 18, max: 120 }),
      dependants: fc.nat(8),
      monthlyIncome: fc.nat(300_000),
      monthlyExpenses: fc.nat(300_000),
      savings: fc.nat(5_000_000),
      mortgageDebt: fc.nat(20_000_000),
      otherDebt: fc.nat(2_000_000),
    })
    .map(({ otherDebt, ...profile }) => ({ ...profile, debts: profile.mortgageDebt + otherDebt }));
  const assetsArbitrary = fc.subarray([FLAT, CAR]);

  test("every score is an integer from 0 to 100", () => {
    fc.assert(
      fc.property(profileArbitrary, assetsArbitrary, (profile, assets) => {
        const { score, areas } = assessProfile(profile, assets);

        for (const value of [score, ...Object.values(areas)]) {
          expect(Number.isInteger(value) && value >= 0 && value <= 100).toBe(true);
        }
      }),
    );
  });

  test("every area at risk has a step", () => {
    fc.assert(
      fc.property(profileArbitrary, assetsArbitrary, (profile, assets) => {
        const assessment = assessProfile(profile, assets);

        expect(listSteps(assessment).map(({ area }) => area)).toEqual(
          expect.arrayContaining(assessment.risks),
        );
      }),
    );
  });

  test("more savings never lower the score", () => {
    fc.assert(
      fc.property(profileArbitrary, fc.nat(1_000_000), (profile, extraCzk) => {
        const { score } = assessProfile({ ...profile, savings: profile.savings + extraCzk });

        expect(score).toBeGreaterThanOrEqual(assessProfile(profile).score);
      }),
    );
  });

  test("more debt never raises the score", () => {
    fc.assert(
      fc.property(profileArbitrary, fc.nat(1_000_000), (profile, extraCzk) => {
        const { score } = assessProfile({ ...profile, debts: profile.debts + extraCzk });

        expect(score).toBeLessThanOrEqual(assessProfile(profile).score);
      }),
    );
  });

  test("advice contains no invalid or negative number", () => {
    fc.assert(
      fc.property(
        profileArbitrary,
        assetsArbitrary,
        fc.constantFrom(...LANGUAGES),
        (profile, assets, language) => {
          const advice = adviceFor(assessProfile(profile, assets), adviceRules, language);

          expect(JSON.stringify(advice)).not.toMatch(/NaN|Infinity|∞|undefined|−/);
        },
      ),
    );
  });
});
