import { expect, test } from "vitest";
import { shouldHeadlineSaving } from "@/shared/contracts/report";

const OVERPRICED_REPORT = {
  savingsPerYear: 2540,
  findings: [{ severity: "warn" }],
  offers: [{ role: "cheaper" }],
};

test("a saving on adequate cover is the headline", () => {
  expect(shouldHeadlineSaving(OVERPRICED_REPORT)).toBe(true);
});

test("a risk keeps the saving out of the headline", () => {
  expect(shouldHeadlineSaving({ ...OVERPRICED_REPORT, findings: [{ severity: "risk" }] })).toBe(false);
});

test("an upgrade offer keeps the saving out of the headline", () => {
  expect(shouldHeadlineSaving({ ...OVERPRICED_REPORT, offers: [{ role: "upgrade" }] })).toBe(false);
});
