import type { Actor } from "@/dev/actor";
import { prepareApplication, submitApplication } from "@/dev/mortgage/applications";
import { mortgageEndpoints as endpoints } from "@/shared/mortgage";
import { defineAccessCase } from "@/tests/api/access-case";
import { EXISTING_LOAN, LOAN } from "@/tests/support/mortgage";

function defineDraftCase(endpoint, body?) {
  return defineAccessCase(endpoint, async (owner) => {
    const { id } = await prepareApplication(owner, LOAN);
    return { params: { id }, body };
  });
}

function createExistingMortgage(owner: Actor) {
  return owner.call(endpoints.createExisting, { body: EXISTING_LOAN });
}

export const accessCases = [
  defineDraftCase(endpoints.get),
  defineDraftCase(endpoints.offers),
  defineDraftCase(endpoints.remove),
  defineDraftCase(endpoints.saveLoan, LOAN),
  defineDraftCase(endpoints.saveIncome, { employment: "employee", monthlyIncome: 50_000 }),
  defineDraftCase(endpoints.saveOffer, { offer: null }),
  defineDraftCase(endpoints.saveDocuments, { documents: [] }),
  defineDraftCase(endpoints.submit, { phone: "601 123 456", consent: true }),
  defineAccessCase(endpoints.withdraw, async (owner) => {
    const { id } = await submitApplication(owner, LOAN);
    return { params: { id } };
  }),
  defineAccessCase(endpoints.updateExisting, async (owner) => {
    const { id } = await createExistingMortgage(owner);
    return { params: { id }, body: EXISTING_LOAN };
  }),
  defineAccessCase(endpoints.create, async (owner) => {
    const { id } = await createExistingMortgage(owner);
    return { body: { ...LOAN, refinancesId: id } };
  }),
];
