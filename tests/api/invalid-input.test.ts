import { beforeAll, expect, test } from "vitest";
import { CallFailure } from "@/dev/actor";
import type { Endpoint } from "@/shared/core/endpoint";
import { findAccessCases, selectEndpoints } from "./all-endpoints";
import { createMutations, createTypicalInput } from "./input-generator";
import { serverForFile } from "./server";

/** Per endpoint and request part. Set MUTATION_COUNT for a more thorough run. */
const MUTATION_COUNT = Number(process.env.MUTATION_COUNT ?? 30);

const server = serverForFile();

beforeAll(() => server.loadRateCards());

async function prepareRequest(endpoint: Endpoint) {
  const actor = await (endpoint.access === "adviser" ? server.adviser() : server.client());
  const [accessCase] = findAccessCases(endpoint);
  if (accessCase) return { actor, request: await accessCase.createRequest(actor, server) };
  const [params, query, body] = [endpoint.params, endpoint.query, endpoint.body].map(
    (schema) => schema && createTypicalInput(schema),
  );
  return { actor, request: { params, query, body } };
}

/** Resolves to the API's error response, or to undefined if `response` succeeds. */
async function captureFailure(response: Promise<unknown>) {
  try {
    await response;
  } catch (error) {
    if (error instanceof CallFailure) return error;
    throw error;
  }
}

test.each(selectEndpoints(({ body }) => Boolean(body)))(
  "%s answers an invalid body with a 4xx",
  async (_name, endpoint) => {
    const { actor, request } = await prepareRequest(endpoint);

    for (const { description, input: body } of createMutations(request.body ?? {}, MUTATION_COUNT)) {
      const failure = await captureFailure(actor.call(endpoint, { ...request, body }));

      // Some mutations are valid, such as "30. 2. 2027" in a free-text field.
      if (!failure && endpoint.body.safeParse(body).success) continue;
      expect(`${failure?.status} ${failure?.message}`, description).toMatch(/^4\d\d \S+/);
    }
  },
);

test.each(selectEndpoints(({ query }) => Boolean(query)))(
  "%s never answers a query with a 5xx",
  async (_name, endpoint) => {
    const { actor, request } = await prepareRequest(endpoint);
    const typicalQuery = { ...createTypicalInput(endpoint.query), ...request.query };

    for (const { description, input: query } of createMutations(typicalQuery, MUTATION_COUNT)) {
      const failure = await captureFailure(actor.call(endpoint, { ...request, query }));

      expect(failure?.status ?? 200, description).toBeLessThan(500);
    }
  },
);
