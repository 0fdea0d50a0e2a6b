import { randomInt, randomUUID } from "node:crypto";
import { setTimeout as sleep } from "node:timers/promises";
import { type Actor, apiCaller, type CallApi, CallFailure } from "@/dev/actor";
import { startUpload } from "@/dev/contracts/actions";
import { renderSample } from "@/dev/contracts/samples";
import { createSampleRequest, orderRecommendedOffer } from "@/dev/insurance/samples";
import { PASSWORD } from "@/dev/settings";
import { accountEndpoints } from "@/shared/accounts";
import { cashbackEndpoints } from "@/shared/cashback";
import { consultationEndpoints } from "@/shared/consultations";
import { addDays, pragueDay } from "@/shared/core/days";
import { healthEndpoints } from "@/shared/health";
import { PROFILE } from "@/tests/support/profile";

const CLIENT_COUNT = 12;
/** A client is replaced after this many iterations, which keeps it within the per-user limits. */
const ITERATIONS_PER_CLIENT = 60;
const ITERATIONS_PER_ORDER = 15;
const ITERATION_DELAY_MS = 100;
const RETRY_DELAY_MS = 100;
const RETRY_TIMEOUT_MS = 60_000;

function isRetryable(error: unknown) {
  // `fetch` reports a network failure as a TypeError.
  return error instanceof TypeError || (error instanceof CallFailure && error.status >= 500);
}

/** Runs a mixed load against `origins` until `stop` is called, which resolves to the acknowledged writes. */
export function startLoad(origins: string[]) {
  const result = {
    messageTexts: [],
    policyIds: [],
    contractIds: [],
    errors: [],
    requestCount: 0,
    retryCount: 0,
  };
  const today = pragueDay(new Date());
  let isRunning = true;

  /** Sends each attempt to a random instance. A retry repeats the Idempotency-Key, as the app does. */
  function createRetryingCaller(accessToken?: string): CallApi {
    return async (endpoint, input) => {
      const idempotencyKey = randomUUID();
      const deadline = Date.now() + RETRY_TIMEOUT_MS;
      result.requestCount++;
      for (;;) {
        try {
          const origin = origins[randomInt(origins.length)];
          return await apiCaller(origin, accessToken)(endpoint, { ...input, idempotencyKey });
        } catch (error) {
          if (!isRetryable(error) || Date.now() > deadline) throw error;
          result.retryCount++;
          await sleep(RETRY_DELAY_MS);
        }
      }
    };
  }

  async function createClient(): Promise<Actor> {
    const callPublic = createRetryingCaller();
    const body = { email: `${randomUUID()}@opora.example`, fullName: "Jana Nováková", password: PASSWORD };
    // A sign-up whose response was lost is a conflict when it is retried.
    const session = await callPublic(accountEndpoints.signUp, { body }).catch((error) => {
      if (error.code !== "email_taken") throw error;
      return callPublic(accountEndpoints.login, { body });
    });
    const client = { ...session, call: createRetryingCaller(session.accessToken) };
    await client.call(healthEndpoints.saveProfile, { body: PROFILE });
    return client;
  }

  async function runClientSession() {
    const client = await createClient();
    const contract = await startUpload(client, [await renderSample("pension", today)]);
    result.contractIds.push(contract.id);
    const { id } = await client.call(consultationEndpoints.create, {
      body: { topic: "other", text: "Question" },
    });

    for (let iteration = 0; iteration < ITERATIONS_PER_CLIENT && isRunning; iteration++) {
      const text = randomUUID();
      await client.call(consultationEndpoints.sendMessage, { params: { id }, body: { text } });
      result.messageTexts.push(text);
      await client.call(healthEndpoints.report);
      await client.call(cashbackEndpoints.overview);
      if (iteration % ITERATIONS_PER_ORDER === 0) {
        const policy = await orderRecommendedOffer(client, createSampleRequest("travel", addDays(today, 10)));
        result.policyIds.push(policy.id);
      }
      await sleep(randomInt(2 * ITERATION_DELAY_MS));
    }
  }

  async function runClientSessions() {
    while (isRunning) await runClientSession().catch((error) => result.errors.push(String(error)));
  }

  const clientLoops = Array.from({ length: CLIENT_COUNT }, runClientSessions);
  return {
    async stop() {
      isRunning = false;
      await Promise.all(clientLoops);
      return result;
    },
  };
}
