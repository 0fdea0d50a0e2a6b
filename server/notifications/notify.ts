import { and, eq, gt } from "drizzle-orm";
import { notifications } from "@/drizzle/schema/notifications";
import { mailUser } from "@/server/accounts";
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

/** Tells many users in few queries. Returns how many of the notices were new. */
export async function notifyAll({ db, today }: Scope, notices: Notice[]): Promise<number> {
  const rows = notices.map(({ showOn = today, ...notice }) => ({
    ...notice,
    showOn: showOn > today ? showOn : today,
  }));
  let added = 0;
  for (let from = 0; from < rows.length; from += 1000) {
    const { rowCount } = await db
      .insert(notifications)
      .values(rows.slice(from, from + 1000))
      .onConflictDoNothing();
    added += rowCount ?? 0;
  }
  return added;
}

/** With `mail`, it is also mailed at once, since no push service reaches a closed app. */
export async function notify(scope: Scope, notice: Notice, { mail = false } = {}): Promise<void> {
  if (!(await notifyAll(scope, [notice])) || !mail) return;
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

/** Drops the reminders for one screen whose day has not come, when their date moves or their record goes. */
export async function dropReminders({ db, today }: Scope, userId: string, path: string): Promise<void> {
  await db
    .delete(notifications)
    .where(
      and(eq(notifications.userId, userId), eq(notifications.path, path), gt(notifications.showOn, today)),
    );
}
