import { describe, expect, test } from "vitest";
import { listRequiredDocuments } from "@/shared/mortgage/documents";
import { loanInputSchema } from "@/shared/mortgage/inputs";
import { changeDocuments, changeIncome, changeLoan, submitCase } from "@/shared/mortgage/steps";
import { createDraftCase, LOAN, TODAY } from "@/tests/support/mortgage";

const INCOME = {
  employment: "employee",
  monthlyIncome: 50_000,
  coApplicantIncome: 0,
  otherInstalments: 0,
} as const;
const PREPARED_CASE = createDraftCase({
  income: INCOME,
  doneSteps: ["loan", "income", "offer", "documents"],
});

describe("reopening steps", () => {
  test.each([{ amount: 2_000_000 }, { propertyValue: 5_000_000 }, { termYears: 25 }, { fixationYears: 3 }])(
    "changing %o reopens the income check and the offers",
    (change) => {
      const { doneSteps } = changeLoan(PREPARED_CASE, loanInputSchema.parse({ ...LOAN, ...change }));
      expect(doneSteps).toEqual(["loan", "documents"]);
    },
  );

  test("changing the purpose reopens the documents", () => {
    const { doneSteps } = changeLoan(PREPARED_CASE, loanInputSchema.parse({ ...LOAN, purpose: "build" }));
    expect(doneSteps).toEqual(["loan", "income", "offer"]);
  });

  test("changing the employment reopens the documents", () => {
    expect(changeIncome(PREPARED_CASE, { ...INCOME, employment: "selfEmployed" }).doneSteps).toEqual([
      "loan",
      "income",
      "offer",
    ]);
  });

  test("saving an unchanged loan reopens nothing", () => {
    expect(changeLoan(PREPARED_CASE, loanInputSchema.parse(LOAN)).doneSteps).toEqual(PREPARED_CASE.doneSteps);
  });
});

test("ticking a document does not complete the step", () => {
  const draft = createDraftCase({ doneSteps: ["loan", "income", "offer"] });
  expect(changeDocuments(draft, { documents: ["identity"] })).toEqual({
    documents: ["identity"],
    doneSteps: draft.doneSteps,
  });
});

test("submitting with an open step names that step", () => {
  expect(() => submitCase(createDraftCase(), null, TODAY)).toThrow("Finish step 2 first.");
});

test.each([
  ["an employee", {}, "payslips", "taxReturns"],
  [
    "a self-employed applicant",
    { income: { ...INCOME, employment: "selfEmployed" } },
    "taxReturns",
    "payslips",
  ],
  ["a purchase", {}, "purchaseContract", "buildingPermit"],
  ["a building project", { purpose: "build" }, "buildingPermit", "purchaseContract"],
  ["a refinancing", { kind: "refinancing" }, "payoffFigure", "ownFunds"],
  ["two applicants", { income: { ...INCOME, coApplicantIncome: 30_000 } }, "coApplicant", "otherLoans"],
])("the checklist fits %s", (_name, overrides, included, excluded) => {
  const documents = listRequiredDocuments({ kind: "new", purpose: "buy", income: INCOME, ...overrides });
  expect(documents).toContain(included);
  expect(documents).not.toContain(excluded);
});
