import type { Actor } from "@/dev/actor";
import { mortgageEndpoints } from "@/shared/mortgage";
import { negotiationEndpoints as endpoints } from "@/shared/negotiation";
import { defineAccessCase } from "@/tests/api/access-case";
import { FIRST_FLAT, RIVAL_OFFER } from "@/tests/support/negotiation";

async function createCaseParams(owner: Actor) {
  const { id } = await owner.call(mortgageEndpoints.create, { body: FIRST_FLAT });
  return { id };
}

async function createOfferParams(owner: Actor) {
  const { id } = await owner.call(endpoints.createOffer, {
    params: await createCaseParams(owner),
    body: RIVAL_OFFER,
  });
  return { id };
}

export const accessCases = [
  ...[endpoints.listTips, endpoints.listRehearsals].map((endpoint) =>
    defineAccessCase(endpoint, async (owner) => ({ query: { caseId: (await createCaseParams(owner)).id } })),
  ),
  ...[endpoints.getPlan, endpoints.getBrief].map((endpoint) =>
    defineAccessCase(endpoint, async (owner) => ({ params: await createCaseParams(owner) })),
  ),
  defineAccessCase(endpoints.createOffer, async (owner) => ({
    params: await createCaseParams(owner),
    body: RIVAL_OFFER,
  })),
  defineAccessCase(endpoints.updateOffer, async (owner) => ({
    params: await createOfferParams(owner),
    body: RIVAL_OFFER,
  })),
  defineAccessCase(endpoints.deleteOffer, async (owner) => ({ params: await createOfferParams(owner) })),
];
