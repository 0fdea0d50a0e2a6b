import { and, eq } from "drizzle-orm";
import { workItems, type WorkRow } from "@/drizzle/schema/queue";
import { loadUser } from "@/server/accounts";
import type { Call } from "@/server/core/route";
import type { Scope } from "@/server/core/services";
import type { OpenedItem, queueEndpoints } from "@/shared/queue/endpoints";
import {
  assertCanTakeOver,
  assertParkDateIsValid,
  isHeldBy,
  requireClaimable,
  requireHeld,
  type WorkItem,
} from "@/shared/queue/work-item";
import { lockWork, matchRequestedItem, readWork } from "./access";
import { type AdviserMessage, mailAdviser } from "./adviser-mail";
import { getItem, type ItemCall } from "./find-items";
import { addNote, insertNote, listNotes } from "./notes";
import type { WorkActions } from "./work-actions";

const RELEASED = { status: "open", adviserId: null, parkedUntil: null } as const;

async function loadClient(scope: Scope, item: WorkRow): Promise<OpenedItem["client"]> {
  if (!item.clientId) return null;
  const { fullName, email, emailConfirmed, phone } = await loadUser(scope, item.clientId);
  return { fullName, email, emailConfirmed, phone: item.phone ?? phone };
}

export async function openItem(call: ItemCall, actions: WorkActions): Promise<OpenedItem> {
  const row = await readWork(call);
  const [item, client, notes] = await Promise.all([getItem(call), loadClient(call, row), listNotes(call)]);
  return { ...item, client, notes, canFinish: actions[row.kind]?.canFinish ?? false };
}

async function updateItem(call: ItemCall, changes: Partial<WorkRow>): Promise<WorkItem> {
  await call.db.update(workItems).set(changes).where(matchRequestedItem(call));
  return getItem(call);
}

async function updateClaimedItem(call: ItemCall, changes: Partial<WorkRow>): Promise<WorkItem> {
  requireHeld(await lockWork(call), call.user.id);
  return updateItem(call, changes);
}

export async function claimItem(call: ItemCall): Promise<WorkItem> {
  requireClaimable(await lockWork(call), call.user.id);
  return updateItem(call, { status: "claimed", adviserId: call.user.id, hasUpdate: false });
}

/** The reason is left out, since it may name the client. */
function buildTakeoverMessage(adviserName: string): AdviserMessage {
  return {
    subject: { cs: "Váš úkol převzal jiný poradce", en: "A colleague has taken over your item" },
    text: {
      cs: `Úkol teď vyřizuje ${adviserName}. Důvod najdete v poznámkách k úkolu.`,
      en: `${adviserName} is handling it now. The reason is in the item’s notes.`,
    },
  };
}

export async function takeOverItem(call: Call<typeof queueEndpoints.takeOver>): Promise<WorkItem> {
  const { previousAdviserId, reason } = call.body;
  const item = await lockWork(call);
  // A repeated request must not log a second takeover.
  if (isHeldBy(item, call.user.id)) return getItem(call);
  assertCanTakeOver(item, previousAdviserId);
  await insertNote(call, { kind: "takeover", previousAdviserId, text: reason });
  const { fullName, email } = await loadUser(call, call.user.id);
  await mailAdviser(call, item, buildTakeoverMessage(fullName || email));
  return updateItem(call, { adviserId: call.user.id, parkedUntil: null, hasUpdate: false });
}

export function releaseItem(call: ItemCall): Promise<WorkItem> {
  return updateClaimedItem(call, RELEASED);
}

export async function parkItem(call: Call<typeof queueEndpoints.park>): Promise<WorkItem> {
  const { until, note } = call.body;
  assertParkDateIsValid(until, call.today);
  const item = await updateClaimedItem(call, { parkedUntil: until, hasUpdate: false });
  return note ? addNote(call, note) : item;
}

export function resumeItem(call: ItemCall): Promise<WorkItem> {
  return updateClaimedItem(call, { parkedUntil: null });
}

/** Releases every item that `adviserId` has claimed, parked ones included. Returns the item count. */
export async function releaseAllWork({ db }: Scope, adviserId: string): Promise<number> {
  const { rowCount } = await db
    .update(workItems)
    .set(RELEASED)
    .where(and(eq(workItems.adviserId, adviserId), eq(workItems.status, "claimed")));
  return rowCount ?? 0;
}
