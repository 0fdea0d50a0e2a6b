import { and, asc, desc, eq, getTableColumns, type SQL, sql } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import { users } from "@/drizzle/schema/accounts";
import { workItems } from "@/drizzle/schema/queue";
import type { Call } from "@/server/core/route";
import type { Scope } from "@/server/core/services";
import type { Day } from "@/shared/core/days";
import { type List, PAGE_SIZE, pageOf, wholeList } from "@/shared/core/endpoint";
import type { Language } from "@/shared/core/language";
import { found } from "@/shared/core/refusal";
import type { KindCounts, queueEndpoints, QueueView } from "@/shared/queue/endpoints";
import { parseSearchTerms } from "@/shared/queue/search";
import type { WorkItem } from "@/shared/queue/work-item";
import { excludeOwnItems, matchRequestedItem, type WorkCall } from "./access";

export type ItemCall = WorkCall & { language: Language };

const clients = alias(users, "clients");
const advisers = alias(users, "advisers");

// An account that was created by an e-mail code has an empty name.
const clientName = sql<string | null>`coalesce(nullif(${clients.fullName}, ''), ${clients.email})`;
// The status is a literal, so that PostgreSQL can use the partial indexes.
const isUnfinished = sql`${workItems.status} <> 'done'`;

function buildViewFilters(adviserId: string, today: Day): Record<QueueView, SQL> {
  const active = sql`${isUnfinished} and (${workItems.parkedUntil} is null or ${workItems.parkedUntil} <= ${today})`;
  return {
    active,
    mine: sql`${active} and ${workItems.adviserId} = ${adviserId}`,
    parked: sql`${isUnfinished} and ${workItems.parkedUntil} > ${today}`,
    done: sql`${workItems.status} = 'done'`,
  };
}

function buildSearchFilter(search: string): SQL | undefined {
  // The SQL equivalent of `fold`.
  const foldedName = sql`lower(regexp_replace(normalize(${clientName}, nfd), '[\\u0300-\\u036f]', '', 'g'))`;
  const searchedText = sql`concat_ws(' ', ${foldedName}, ${clients.phone}, ${workItems.phone})`;
  return and(...parseSearchTerms(search).map((term) => sql`strpos(${searchedText}, ${term}) > 0`));
}

async function findItems(
  { db, language, today }: Scope & { language: Language },
  filter: SQL | undefined,
  order: SQL[] = [],
): Promise<WorkItem[]> {
  const { position, clientId, phone, ...columns } = getTableColumns(workItems);
  const rows = await db
    .select({ ...columns, clientName, adviserName: advisers.fullName })
    .from(workItems)
    .leftJoin(clients, eq(clients.id, workItems.clientId))
    .leftJoin(advisers, eq(advisers.id, workItems.adviserId))
    .where(filter)
    .orderBy(...order)
    .limit(PAGE_SIZE + 1);
  return rows.map((row) => ({
    ...row,
    title: row.title[language],
    parkedUntil: row.parkedUntil && row.parkedUntil > today ? row.parkedUntil : null,
    finishedAt: row.finishedAt?.toISOString() ?? null,
    createdAt: row.createdAt.toISOString(),
  }));
}

export async function getItem(call: ItemCall): Promise<WorkItem> {
  return found((await findItems(call, matchRequestedItem(call)))[0]);
}

function buildPagination(view: QueueView, cursor: string | undefined): { order: SQL[]; afterCursor?: SQL } {
  const { column, direction, operator } =
    view === "done"
      ? { column: workItems.finishedAt, direction: desc, operator: sql`<` }
      : { column: workItems.dueOn, direction: asc, operator: sql`>` };
  const sortKey = sql`${column}, ${workItems.position}`;
  return {
    order: [direction(column), direction(workItems.position)],
    afterCursor: cursor
      ? sql`(${sortKey}) ${operator} (select ${sortKey} from ${workItems} where ${workItems.id} = ${cursor})`
      : undefined,
  };
}

export async function listItems(call: Call<typeof queueEndpoints.list>): Promise<List<WorkItem>> {
  const { view, kind, search, cursor } = call.query;
  const { order, afterCursor } = buildPagination(view, cursor);
  const filter = and(
    excludeOwnItems(call.user.id),
    buildViewFilters(call.user.id, call.today)[view],
    kind ? eq(workItems.kind, kind) : undefined,
    buildSearchFilter(search),
    afterCursor,
  );
  return pageOf(await findItems(call, filter, order), (last) => last.id);
}

function countRows(filter: SQL): SQL<number> {
  return sql`count(*) filter (where ${filter})`.mapWith(Number);
}

export async function countItems({
  db,
  user,
  today,
  query,
}: Call<typeof queueEndpoints.count>): Promise<List<KindCounts>> {
  const { active, mine, parked, done } = buildViewFilters(user.id, today);
  const rows = await db
    .select({
      kind: workItems.kind,
      active: countRows(active),
      mine: countRows(mine),
      parked: countRows(parked),
      done: countRows(done),
    })
    .from(workItems)
    .leftJoin(clients, eq(clients.id, workItems.clientId))
    .where(and(excludeOwnItems(user.id), buildSearchFilter(query.search) ?? isUnfinished))
    .groupBy(workItems.kind);
  return wholeList(rows);
}
