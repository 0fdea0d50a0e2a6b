import { and, eq, isNull, lte, type SQL, sql } from "drizzle-orm";
import { users } from "@/drizzle/schema/accounts";
import { notifications } from "@/drizzle/schema/notifications";
import { prepared } from "@/server/core/database";
import type { Call } from "@/server/core/route";
import type { Scope } from "@/server/core/services";
import { pageOf } from "@/shared/core/endpoint";
import { found, notFound } from "@/shared/core/refusal";
import type { Inbox, Notification, notificationEndpoints } from "@/shared/notifications";

type Endpoints = typeof notificationEndpoints;

/** Smaller than other pages, because every open app polls the first one. */
const INBOX_PAGE_SIZE = 15;
/** iOS keeps at most 64 scheduled notifications. */
const MAX_UPCOMING_COUNT = 50;

/** A JSON array of the user's notifications that `clauses` select. Drizzle maps separate rows much more slowly. */
function selectNotifications(clauses: SQL): SQL<Notification[]> {
  const language = sql.placeholder("language");
  return sql`(
    select coalesce(json_agg(notification), '[]') from (
      select id, topic, path, show_on as "showOn", title ->> ${language} as title, body ->> ${language} as body,
        read_at is not null as read
      from notifications where user_id = users.id and ${clauses}) as notification)`;
}

const getInboxQuery = prepared((db) => {
  const [today, cursor] = [sql.placeholder("today"), sql.placeholder("cursor")];
  const isAfterCursor = sql`(${cursor}::uuid is null
    or (show_on, position) < (select show_on, position from notifications where id = ${cursor}))`;
  return db
    .select({
      due: selectNotifications(
        sql`show_on <= ${today} and ${isAfterCursor} order by show_on desc, position desc limit ${sql.raw(String(INBOX_PAGE_SIZE + 1))}`,
      ),
      upcoming: selectNotifications(
        sql`show_on > ${today} order by show_on limit ${sql.raw(String(MAX_UPCOMING_COUNT))}`,
      ),
    })
    .from(users)
    .where(eq(users.id, sql.placeholder("userId")))
    .prepare("inbox");
});

export async function readInbox({
  db,
  user,
  query,
  today,
  language,
}: Call<Endpoints["inbox"]>): Promise<Inbox> {
  const [row] = await getInboxQuery(db).execute({
    userId: user.id,
    cursor: query.cursor ?? null,
    today,
    language,
  });
  const { due, upcoming } = found(row);
  return { upcoming, ...pageOf(due, (last) => last.id, INBOX_PAGE_SIZE) };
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
