import { randomUUID } from "node:crypto";
import { beforeAll, describe, expect, test } from "vitest";
import * as z from "zod";
import type { Actor } from "@/dev/actor";
import type { Endpoint } from "@/shared/core/endpoint";
import { findAccessCases, selectEndpoints } from "./all-endpoints";
import { serverForFile } from "./server";

const server = serverForFile();
let otherClient: Actor;

beforeAll(async () => {
  await server.loadRateCards();
  otherClient = await server.client();
});

function takesRecordId({ params, query, body }: Endpoint) {
  const schemas = [params, query, body].flatMap((schema) => schema ?? []);
  const jsonSchemas = schemas.map((schema) =>
    z.toJSONSchema(schema, { io: "input", unrepresentable: "any" }),
  );
  // A pagination cursor is a position in the caller's own list, so it is ignored.
  const serialized = JSON.stringify(jsonSchemas, (key, value) => (key === "cursor" ? undefined : value));
  return serialized.includes('"format":"uuid"');
}

async function fetchStatus({ method, path }: Endpoint, headers = {}) {
  const response = await fetch(`${server.origin}/api${path.replace(/:\w+/g, randomUUID())}`, {
    method,
    headers,
  });
  return response.status;
}

describe("a request without a token gets 401", () => {
  test.each(selectEndpoints(({ access }) => access !== "public"))("%s", async (_name, endpoint) => {
    expect(await fetchStatus(endpoint)).toBe(401);
  });
});

describe("a client's request to an adviser endpoint gets 403", () => {
  const adviserEndpoints = selectEndpoints(
    ({ access, path }) => access === "adviser" || path.startsWith("/adviser"),
  );

  test.each(adviserEndpoints)("%s", async (_name, endpoint) => {
    expect(await fetchStatus(endpoint, { authorization: `Bearer ${otherClient.accessToken}` })).toBe(403);
  });
});

describe("a request for another user's record gets 404", () => {
  const recordEndpoints = selectEndpoints(
    (endpoint) => endpoint.access === "user" && takesRecordId(endpoint),
  );

  test.each(recordEndpoints)("%s", async (name, endpoint) => {
    const cases = findAccessCases(endpoint);
    expect(cases, `tests/api/access/ has no case for ${name}`).not.toHaveLength(0);

    for (const { createRequest } of cases) {
      const owner = await server.client();
      const request = await createRequest(owner, server);

      await expect(otherClient.call(endpoint, request)).rejects.toMatchObject({ status: 404 });
      // The same request succeeds for the owner, so the 404 was caused by the caller alone.
      await owner.call(endpoint, request);
    }
  });
});
