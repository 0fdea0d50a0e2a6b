import { and, desc, eq, gt, isNull, lte, type SQL, sql } from "drizzle-orm";
import { unionAll } from "drizzle-orm/pg-core";
import { notifications } from "@/drizzle/schema/notifications";
import { prepared } from "@/server/core/database";
import type { Call } from "@/server/core/route";
import type { Scope } from "@/server/core/services";
import { PAGE_SIZE, pageOf } from "@/shared/core/endpoint";
import { notFound } from "@/shared/core/refusal";
import type { Inbox, notificationEndpoints } from "@/shared/notifications";

type Endpoints = typeof notificationEndpoints;

/** iOS keeps at most 64 scheduled notifications. */
const MAX_UPCOMING_COUNT = 50;

const getInboxQuery = prepared((db) => {
  const { id, topic, path, showOn, position } = notifications;
  const [language, today, cursor] = [
    sql.placeholder("language"),
    sql.placeholder("today"),
    sql.placeholder("cursor"),
  ];
  const columns = {
    id,
    topic,
    path,
    showOn,
    title: sql<string>`${notifications.title} ->> ${language}`,
    body: sql<string>`${notifications.body} ->> ${language}`,
    read: sql<boolean>`${notifications.readAt} is not null`,
  };
  const isOwn = eq(notifications.userId, sql.placeholder("userId"));
  const afterCursor = sql`(${cursor}::uuid is null or (${showOn}, ${position}) < (select show_on, position from notifications where id = ${cursor}))`;
  return unionAll(
    db
      .select(columns)
      .from(notifications)
      .where(and(isOwn, lte(showOn, today), afterCursor))
      .orderBy(desc(showOn), desc(position))
      .limit(PAGE_SIZE + 1),
    db
      .select(columns)
      .from(notifications)
      .where(and(isOwn, gt(showOn, today)))
      .orderBy(showOn)
      .limit(MAX_UPCOMING_COUNT),
  ).prepare("inbox");
});

export async function readInbox({
  db,
  user,
  query,
  today,
  language,
}: Call<Endpoints["inbox"]>): Promise<Inbox> {
  const rows = await getInboxQuery(db).execute({
    userId: user.id,
    cursor: query.cursor ?? null,
    today,
    language,
  });
  const due = rows.filter((row) => row.showOn <= today);
  return { ...pageOf(due, (last) => last.id), upcoming: rows.filter((row) => row.showOn > today) };
}

/** Marks the due notifications of `userId` that match `filter` as read, and returns their ids. */
function setReadAt({ db, now, today }: Scope, userId: string, filter: SQL): Promise<{ id: string }[]> {
  return db
    .update(notifications)
    .set({ readAt: sql`coalesce(${notifications.readAt}, ${now})` })
    .where(and(eq(notifications.userId, userId), lte(notifications.showOn, today), filter))
    .returning({ id: notifications.id });
}

export async function markNotificationsRead(call: Call<Endpoints["markRead"]>): Promise<void> {
  const { id } = call.body;
  const rows = await setReadAt(
    call,
    call.user.id,
    id ? eq(notifications.id, id) : isNull(notifications.readAt),
  );
  if (id && rows.length === 0) throw notFound();
}

/** Marks the notifications that open `path` as read, once the user has seen that screen. */
export async function markPathRead(scope: Scope, userId: string, path: string): Promise<void> {
  await setReadAt(scope, userId, eq(notifications.path, path));
}

export async function hasUnreadNotification({ db }: Scope, userId: string, path: string): Promise<boolean> {
  const filter = and(
    eq(notifications.userId, userId),
    eq(notifications.path, path),
    isNull(notifications.readAt),
  );
  return (await db.$count(notifications, filter)) > 0;
}
