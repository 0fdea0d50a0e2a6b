import { and, desc, eq, gt, isNull, lte, sql } from "drizzle-orm";
import { unionAll } from "drizzle-orm/pg-core";
import { notifications } from "@/drizzle/schema/notifications";
import { prepared } from "@/server/core/database";
import type { Call } from "@/server/core/route";
import { PAGE_SIZE, pageOf } from "@/shared/core/endpoint";
import type { Inbox, notificationEndpoints } from "@/shared/notifications";

type Endpoints = typeof notificationEndpoints;

/** iOS keeps at most 64 scheduled notifications. */
const MOST_UPCOMING = 50;

const inboxQuery = prepared((db) => {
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
      .limit(MOST_UPCOMING),
  ).prepare("inbox");
});

export async function readInbox({
  db,
  user,
  query,
  today,
  language,
}: Call<Endpoints["inbox"]>): Promise<Inbox> {
  const rows = await inboxQuery(db).execute({
    userId: user.id,
    cursor: query.cursor ?? null,
    today,
    language,
  });
  const due = rows.filter((row) => row.showOn <= today);
  return { ...pageOf(due, (last) => last.id), upcoming: rows.filter((row) => row.showOn > today) };
}

export async function markRead({ db, user, body, now, today }: Call<Endpoints["markRead"]>): Promise<void> {
  const isUnread = and(
    eq(notifications.userId, user.id),
    isNull(notifications.readAt),
    lte(notifications.showOn, today),
  );
  await db
    .update(notifications)
    .set({ readAt: now })
    .where(and(isUnread, body.id ? eq(notifications.id, body.id) : undefined));
}
