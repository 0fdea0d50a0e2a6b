import type { Actor, CallOptions } from "@/dev/actor";
import type { Endpoint, Sent } from "@/shared/core/endpoint";
import type { TestServer } from "@/tests/support/test-server";

export interface AccessCase<E extends Endpoint = Endpoint> {
  endpoint: E;
  /** Creates a record for `owner` and returns a valid request that references it. */
  createRequest: (owner: Actor, server: TestServer) => Promise<Sent<E> & CallOptions>;
}

/**
 * Each file in access/ exports `accessCases`, one for every client endpoint that takes a record id in its
 * path, query or body. access.test.ts fails for such an endpoint that has none.
 */
export function defineAccessCase<E extends Endpoint>(
  endpoint: E,
  createRequest: AccessCase<E>["createRequest"],
) {
  return { endpoint, createRequest };
}
