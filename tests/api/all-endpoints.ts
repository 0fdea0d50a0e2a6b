import { subjects } from "@/server/subjects";
import type { Endpoint } from "@/shared/core/endpoint";
import type { AccessCase } from "./access-case";

const endpoints = subjects.flatMap(({ routes }) => routes.map(({ endpoint }) => endpoint));
const accessCases = Object.values<AccessCase[]>(
  import.meta.glob("./access/*.ts", { eager: true, import: "accessCases" }),
).flat();

/** Returns `[name, endpoint]` rows for `test.each`. */
export function selectEndpoints(predicate: (endpoint: Endpoint) => boolean) {
  return endpoints
    .filter(predicate)
    .map((endpoint) => [`${endpoint.method} ${endpoint.path}`, endpoint] as const);
}

export function findAccessCases(endpoint: Endpoint) {
  return accessCases.filter((accessCase) => accessCase.endpoint === endpoint);
}
