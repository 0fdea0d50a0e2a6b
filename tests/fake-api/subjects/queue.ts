import { randomUUID } from "node:crypto";
import type { User } from "@/shared/accounts";
import { wholeList } from "@/shared/core/endpoint";
import { fold } from "@/shared/core/language";
import { found } from "@/shared/core/refusal";
import { queueEndpoints as endpoints, type WorkItem } from "@/shared/queue";
import { parseSearchTerms } from "@/shared/queue/search";
import {
  assertCanTakeOver,
  assertParkDateIsValid,
  requireClaimable,
  requireHeld,
} from "@/shared/queue/work-item";
import { type FakeApi, fakeRoute } from "@/tests/fake-api/fake-api";

const RELEASED = { status: "open", adviserId: null, adviserName: null, parkedUntil: null };

export function addWork(
  api: FakeApi,
  work: Pick<WorkItem, "kind" | "recordId" | "title" | "dueOn"> & {
    clientId: string | null;
    canFinish?: boolean;
  },
) {
  const client = api.table<User>("users").get(work.clientId) ?? null;
  const item = {
    id: randomUUID(),
    client,
    clientName: client?.fullName ?? null,
    createdAt: api.now,
    finishedAt: null,
    hasUpdate: false,
    canFinish: false,
    notes: [],
    ...RELEASED,
    ...work,
  };
  api.table("work").set(work.kind + work.recordId, item);
  return item;
}

export function finishWork(api: FakeApi, kind: string, recordId: string) {
  const item = api.table<WorkItem>("work").get(kind + recordId);
  return Object.assign(item ?? {}, { status: "done", finishedAt: api.now });
}

function listOthersItems({ api, user }) {
  return [...api.table("work").values()].filter(({ clientId }) => clientId !== user.id);
}

export const readWork = (call) => found(listOthersItems(call).find(({ id }) => id === call.params.id));

export function holdWork(call) {
  requireHeld(readWork(call), call.user.id);
  return readWork(call);
}

function searchItems(call) {
  const terms = parseSearchTerms(call.query.search);
  return listOthersItems(call).filter(({ client }) =>
    terms.every((term) => client && fold(`${client.fullName} ${client.phone ?? ""}`).includes(term)),
  );
}

function getViews(item: WorkItem, { user, today }) {
  if (item.status === "done") return ["done"];
  if (item.parkedUntil && item.parkedUntil > today) return ["parked"];
  return item.adviserId === user.id ? ["active", "mine"] : ["active"];
}

function addNote(call, note: { text: string; kind?: string; previousAdviserName?: string }) {
  const item = readWork(call);
  item.notes.unshift({
    id: randomUUID(),
    kind: "note",
    adviserName: call.user.fullName,
    previousAdviserName: null,
    createdAt: call.api.now,
    ...note,
  });
  return item;
}

function assignToCaller(call) {
  return Object.assign(readWork(call), {
    status: "claimed",
    adviserId: call.user.id,
    adviserName: call.user.fullName,
    parkedUntil: null,
  });
}

export const routes = [
  fakeRoute(endpoints.list, (call) => {
    const { view, kind } = call.query;
    const items = searchItems(call).filter(
      (item) => getViews(item, call).includes(view) && (!kind || item.kind === kind),
    );
    return wholeList(items.sort((left, right) => left.dueOn.localeCompare(right.dueOn)));
  }),
  fakeRoute(endpoints.count, (call) => {
    const countsByKind = {};
    for (const item of searchItems(call)) {
      countsByKind[item.kind] ??= { kind: item.kind, active: 0, mine: 0, parked: 0, done: 0 };
      for (const view of getViews(item, call)) countsByKind[item.kind][view]++;
    }
    return wholeList(Object.values(countsByKind));
  }),
  fakeRoute(endpoints.open, readWork),
  fakeRoute(endpoints.claim, (call) => {
    requireClaimable(readWork(call), call.user.id);
    return assignToCaller(call);
  }),
  fakeRoute(endpoints.takeOver, (call) => {
    const item = readWork(call);
    assertCanTakeOver(item, call.body.previousAdviserId);
    addNote(call, { kind: "takeover", text: call.body.reason, previousAdviserName: item.adviserName });
    return assignToCaller(call);
  }),
  fakeRoute(endpoints.release, (call) => Object.assign(holdWork(call), RELEASED)),
  fakeRoute(endpoints.finish, (call) => {
    const { kind, recordId } = holdWork(call);
    return finishWork(call.api, kind, recordId);
  }),
  fakeRoute(endpoints.park, (call) => {
    assertParkDateIsValid(call.body.until, call.today);
    return Object.assign(holdWork(call), { parkedUntil: call.body.until });
  }),
  fakeRoute(endpoints.resume, (call) => Object.assign(holdWork(call), { parkedUntil: null })),
  fakeRoute(endpoints.addNote, (call) => addNote(call, call.body)),
];
