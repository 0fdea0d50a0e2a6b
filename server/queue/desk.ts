import { and, eq, type SQL, sql } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import { users } from "@/drizzle/schema/accounts";
import { workItems } from "@/drizzle/schema/queue";
import { loadUser } from "@/server/accounts";
import type { Call } from "@/server/core/route";
import type { Scope } from "@/server/core/services";
import { type List, PAGE_SIZE, pageOf } from "@/shared/core/endpoint";
import type { Language } from "@/shared/core/language";
import { found } from "@/shared/core/refusal";
import type { OpenedItem, queueEndpoints } from "@/shared/queue/endpoints";
import { requireClaimable, requireHeld, type WorkItem } from "@/shared/queue/work-item";
import { isCalledFor, lockWork, notOwn, readWork, type WorkCall } from "./access";

export type ItemCall = WorkCall & { language: Language };

const clients = alias(users, "clients");
const advisers = alias(users, "advisers");

async function findItems(
  { db, language }: Scope & { language: Language },
  where: SQL | undefined,
): Promise<WorkItem[]> {
  const { id, kind, recordId, title, dueOn, status, adviserId, createdAt } = workItems;
  const rows = await db
    .select({
      id,
      kind,
      recordId,
      title,
      dueOn,
      status,
      adviserId,
      createdAt,
      clientName: clients.fullName,
      adviserName: advisers.fullName,
    })
    .from(workItems)
    .leftJoin(clients, eq(clients.id, workItems.clientId))
    .leftJoin(advisers, eq(advisers.id, adviserId))
    .where(where)
    .orderBy(dueOn, workItems.position)
    .limit(PAGE_SIZE + 1);
  return rows.map((row) => ({ ...row, title: row.title[language], createdAt: row.createdAt.toISOString() }));
}

export async function showItem(call: ItemCall): Promise<WorkItem> {
  return found((await findItems(call, isCalledFor(call)))[0]);
}

export async function listWork(call: Call<typeof queueEndpoints.list>): Promise<List<WorkItem>> {
  const { cursor } = call.query;
  const afterCursor = sql`(${workItems.dueOn}, ${workItems.position}) > (select due_on, position from work_items where id = ${cursor})`;
  const where = and(
    sql`${workItems.status} <> 'done'`,
    notOwn(call.user.id),
    cursor ? afterCursor : undefined,
  );
  return pageOf(await findItems(call, where), (last) => last.id);
}

export async function openItem(call: ItemCall): Promise<OpenedItem> {
  const { clientId } = await readWork(call);
  const item = await showItem(call);
  if (!clientId) return { ...item, client: null };
  const { fullName, email, emailConfirmed, phone } = await loadUser(call, clientId);
  return { ...item, client: { fullName, email, emailConfirmed, phone } };
}

export async function claimItem(call: ItemCall): Promise<WorkItem> {
  requireClaimable(await lockWork(call), call.user.id);
  await call.db
    .update(workItems)
    .set({ status: "claimed", adviserId: call.user.id })
    .where(isCalledFor(call));
  return showItem(call);
}

export async function releaseItem(call: ItemCall): Promise<WorkItem> {
  requireHeld(await lockWork(call), call.user.id);
  await call.db.update(workItems).set({ status: "open", adviserId: null }).where(isCalledFor(call));
  return showItem(call);
}
