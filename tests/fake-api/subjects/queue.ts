import { randomUUID } from "node:crypto";
import type { User } from "@/shared/accounts";
import { wholeList } from "@/shared/core/endpoint";
import { found } from "@/shared/core/refusal";
import { queueEndpoints as endpoints, type WorkItem } from "@/shared/queue";
import { requireClaimable, requireHeld } from "@/shared/queue/work-item";
import { type FakeApi, fakeRoute } from "@/tests/fake-api/fake-api";

export function addWork(
  api: FakeApi,
  work: Pick<WorkItem, "kind" | "recordId" | "title" | "dueOn"> & { clientId: string | null },
) {
  const client = api.table<User>("users").get(work.clientId) ?? null;
  const unclaimed = { status: "open", adviserId: null, adviserName: null };
  const item = {
    id: randomUUID(),
    client,
    clientName: client?.fullName ?? null,
    createdAt: api.now,
    ...unclaimed,
    ...work,
  };
  api.table("work").set(work.kind + work.recordId, item);
  return item;
}

export function finishWork(api: FakeApi, kind: string, recordId: string) {
  Object.assign(api.table<WorkItem>("work").get(kind + recordId) ?? {}, { status: "done" });
}

const othersWork = ({ api, user }) =>
  [...api.table("work").values()].filter(({ clientId }) => clientId !== user.id);

export const readWork = (call) => found(othersWork(call).find(({ id }) => id === call.params.id));

export function holdWork(call) {
  requireHeld(readWork(call), call.user.id);
  return readWork(call);
}

export const routes = [
  fakeRoute(endpoints.list, (call) =>
    wholeList(
      othersWork(call)
        .filter(({ status }) => status !== "done")
        .sort((one, other) => one.dueOn.localeCompare(other.dueOn)),
    ),
  ),
  fakeRoute(endpoints.open, readWork),
  fakeRoute(endpoints.claim, (call) => {
    requireClaimable(readWork(call), call.user.id);
    return Object.assign(readWork(call), {
      status: "claimed",
      adviserId: call.user.id,
      adviserName: call.user.fullName,
    });
  }),
  fakeRoute(endpoints.release, (call) =>
    Object.assign(holdWork(call), { status: "open", adviserId: null, adviserName: null }),
  ),
];
