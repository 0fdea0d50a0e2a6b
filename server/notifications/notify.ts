import { and, eq, gt, sql } from "drizzle-orm";
import { notifications } from "@/drizzle/schema/notifications";
import { mailUser } from "@/server/accounts";
import { buildInsert } from "@/server/core/bulk";
import type { Scope } from "@/server/core/services";
import type { Day } from "@/shared/core/days";
import type { Wording } from "@/shared/core/language";
import type { NotificationTopic } from "@/shared/notifications";

export interface Notice {
  userId: string;
  /** Names the event, such as `policy-active:${id}`. A user is told of each event once. */
  key: string;
  topic: NotificationTopic;
  /** Shown on a locked phone, so it names no amount. */
  title: Wording;
  /** Shown only in the inbox and in mail. */
  body: Wording;
  /** The screen that it opens. */
  path: string;
  /** A later day makes it a reminder, which the phone schedules ahead. */
  showOn?: Day;
}

const CLOSING: Wording = {
  cs: "Podrobnosti najdete v aplikaci.\n\nOpora",
  en: "The details are in the app.\n\nOpora",
};

/** Inserts `notices` in one statement. Returns the number that were new. */
export async function notifyAll({ db, today }: Scope, notices: Notice[]): Promise<number> {
  if (notices.length === 0) return 0;
  const rows = notices.map(({ showOn = today, ...notice }) => ({
    ...notice,
    showOn: showOn > today ? showOn : today,
  }));
  const { rowCount } = await db.execute(sql`${buildInsert(notifications, rows)} on conflict do nothing`);
  return rowCount ?? 0;
}

export async function mailNotice(scope: Scope, notice: Notice): Promise<void> {
  await mailUser(
    scope,
    notice.userId,
    (language) => ({
      subject: notice.title[language],
      text: `${notice.body[language]}\n\n${CLOSING[language]}`,
    }),
    { thread: notice.path },
  );
}

/** With `mail`, a new notice is also mailed at once, since no push service reaches a closed app. */
export async function notifyUser(scope: Scope, notice: Notice, { mail = false } = {}): Promise<void> {
  const isNew = (await notifyAll(scope, [notice])) > 0;
  if (isNew && mail) await mailNotice(scope, notice);
}

/** Drops the reminders for one screen whose day has not come, when their date moves or their record goes. */
export async function dropReminders({ db, today }: Scope, userId: string, path: string): Promise<void> {
  await db
    .delete(notifications)
    .where(
      and(eq(notifications.userId, userId), eq(notifications.path, path), gt(notifications.showOn, today)),
    );
}
