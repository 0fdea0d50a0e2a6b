import { randomUUID } from "node:crypto";
import { mortgageCardSchema } from "@/shared/mortgage";
import { existingInputSchema, loanInputSchema } from "@/shared/mortgage/inputs";
import { presentCase } from "@/shared/mortgage/mortgage-case";
import { buildApplication, buildExistingMortgage, mapExistingInput } from "@/shared/mortgage/new-cases";

export const TODAY = "2027-01-07";

export const LOAN = { amount: 2_500_000, propertyValue: 4_000_000, termYears: 30 };

/** The refinance prompt for this loan is due on 2027-07-07. */
export const EXISTING_LOAN = {
  amount: 2_000_000,
  ratePct: 6,
  termYears: 20,
  fixationStart: "2025-01-07",
  fixationEnd: "2028-01-07",
  propertyValue: 5_000_000,
};

/** A card with a list rate of 5 % up to 80 % loan-to-value, and no fees or discounts. */
export function createCard(overrides = {}) {
  return mortgageCardSchema.parse({
    category: "mortgage",
    provider: "Test Banka",
    providerEmail: "hypoteky@test.example",
    plan: "Standard",
    validFrom: "2000-01-01",
    validUntil: "2199-12-31",
    termsUrl: "https://test.example/terms",
    productSheetUrl: "https://test.example/sheet",
    minAmountCzk: 300_000,
    maxAmountCzk: 20_000_000,
    maxTermYears: 30,
    bands: [
      { maxLtvPct: 80, ratePctByFixation: { 2: 5, 3: 5, 5: 5 } },
      { maxLtvPct: 90, ratePctByFixation: { 3: 5.4, 5: 5.4 } },
    ],
    fees: {},
    ...overrides,
  });
}

export function createDraftCase(overrides = {}) {
  return presentCase(
    { id: randomUUID(), ...buildApplication(loanInputSchema.parse(LOAN)), ...overrides },
    TODAY,
  );
}

export function createExistingCase(overrides = {}) {
  const input = existingInputSchema.parse({ ...EXISTING_LOAN, ...overrides });
  return presentCase({ id: randomUUID(), ...buildExistingMortgage(mapExistingInput(input, TODAY)) }, TODAY);
}
