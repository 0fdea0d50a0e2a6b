import { hash, randomUUID } from "node:crypto";
import { eq } from "drizzle-orm";
import { outbox } from "@/drizzle/schema/core";
import type { FileContent } from "@/shared/core/endpoint";
import { enqueue, type Job } from "./jobs";
import type { Scope, Services } from "./services";

/** Plain text only, so nothing that a user wrote can become markup. */
export interface Mail {
  to: string;
  subject: string;
  text: string;
  replyTo?: string;
  attachments?: FileContent[];
}

export interface MailOptions {
  /** Letters of one thread, such as a policy's id, leave in order even when one has to be retried. */
  thread?: string;
  /** The letter is not sent once this account is deleted. */
  userId?: string;
  /** The letter is useless after this moment. */
  dropAt?: Date;
}

async function deliver(
  { mailer, log }: Services,
  { letter, dropAt }: typeof outbox.$inferSelect,
): Promise<void> {
  if (dropAt && dropAt < new Date()) return log.warn("mail dropped as too late");
  await mailer.sendMail(letter);
}

export const sendMailJob: Job<{ thread: string }> = {
  name: "send_mail",
  async run(services, { thread }) {
    const sendOldestMail = (): Promise<boolean> =>
      services.database.runTransaction(async (db) => {
        const [row] = await db
          .select()
          .from(outbox)
          .where(eq(outbox.thread, thread))
          .orderBy(outbox.id)
          .limit(1)
          .for("update");
        if (!row) return false;
        await deliver(services, row);
        await db.delete(outbox).where(eq(outbox.id, row.id));
        return true;
      });
    while (await sendOldestMail());
  },
};

export async function queueMail(scope: Scope, mail: Mail, options: MailOptions = {}): Promise<void> {
  // Each recipient has their own line, so an address that fails holds up no other.
  const thread = options.thread ? hash("sha256", options.thread + mail.to, "base64url") : randomUUID();
  const domain = /@([^>\s]+)/.exec(scope.services.settings.MAIL_FROM)?.[1];
  const letter = {
    ...mail,
    // A letter that is sent twice keeps its id, so mailboxes show it once.
    messageId: `<${randomUUID()}@${domain}>`,
    attachments: mail.attachments?.map(({ name, mediaType, bytes }) => ({
      filename: name,
      contentType: mediaType,
      content: Buffer.from(bytes).toString("base64"),
      encoding: "base64",
    })),
  };
  await scope.db.insert(outbox).values({ ...options, thread, letter });
  await enqueue(scope, sendMailJob, { thread });
}
