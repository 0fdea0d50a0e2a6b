import { beforeAll, beforeEach, vi } from "vitest";
import type { Actor } from "@/dev/actor";
import { activatePolicy, createSampleRequest, orderRecommendedOffer } from "@/dev/insurance/samples";
import { findWorkItemId } from "@/dev/work-items";
import { cashbackEndpoints } from "@/shared/cashback";
import { healthEndpoints } from "@/shared/health";
import { type Category, insuranceEndpoints } from "@/shared/insurance";
import { queueEndpoints } from "@/shared/queue";
import { serverForFile } from "@/tests/api/server";
import { START_DATE } from "@/tests/support/insurance";

export const ARCHIVE_EMAIL = "archiv@opora.example";

/** Starts a server with the sample cards and an adviser, and creates a new client for each test. */
export function createInsuranceContext() {
  const server = serverForFile({ settings: { ARCHIVE_EMAIL } });
  const actors = {} as { client: Actor; adviser: Actor };

  beforeAll(async () => {
    await server.loadRateCards();
    actors.adviser = await server.adviser();
  });
  beforeEach(async () => {
    actors.client = await server.client({ ownsCar: true });
  });

  function orderPolicy(category: Category = "car", answers = {}) {
    return orderRecommendedOffer(actors.client, createSampleRequest(category, START_DATE, answers));
  }

  return {
    server,
    actors,
    orderPolicy,
    createActivePolicy: async (category?: Category) =>
      activatePolicy(actors.adviser, (await orderPolicy(category)).id),
    /** Returns the path parameters of the claimed item. */
    async claimItem(policyId: string) {
      const params = { id: await findWorkItemId(server, policyId) };
      await actors.adviser.call(queueEndpoints.claim, { params });
      return params;
    },
    listPolicies: async () => (await actors.client.call(insuranceEndpoints.listPolicies)).items,
    listCashback: async () => (await actors.client.call(cashbackEndpoints.overview)).items,
    getHealth: () => actors.client.call(healthEndpoints.report),
    /** Insurers and the archive get mail from every test, so `policyId` selects this test's message. */
    waitForMail: (to: string, subject: RegExp, policyId: string) =>
      vi.waitUntil(
        () =>
          server.mailbox.letters.find(
            (mail) => mail.to === to && subject.test(mail.subject) && mail.text.includes(policyId),
          ),
        { timeout: 30_000 },
      ),
  };
}
