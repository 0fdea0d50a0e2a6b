import type { Endpoint, Received } from "./endpoint";
import { found, parseOrRefuse } from "./refusal";

/** Checks a request against its declaration. A malformed id names no record, so it is a 404. */
export function receive<E extends Endpoint>(
  endpoint: E,
  request: { params?: unknown; query?: unknown; body?: unknown },
): Received<E> {
  return {
    params: endpoint.params && found(endpoint.params.safeParse(request.params).data),
    query: endpoint.query && parseOrRefuse(endpoint.query, request.query ?? {}),
    body: endpoint.body && parseOrRefuse(endpoint.body, request.body ?? {}),
  } as Received<E>;
}
