import { and, eq, gt } from "drizzle-orm";
import {
  consultationMessages as messages,
  type ConsultationRow,
  consultations,
} from "@/drizzle/schema/consultations";
import { enqueue, type Job } from "@/server/core/jobs";
import { runInTransaction, type Scope } from "@/server/core/services";
import { hasUnreadNotification, mailNotice, type Notice, notifyUser } from "@/server/notifications";
import { TOPIC_NAMES } from "@/shared/consultations/consultation";
import { HOUR_MS } from "@/shared/core/days";

/** Gives a client who has the app open time to read the reply, which makes the mail unnecessary. */
const MAIL_DELAY_SECONDS = 60;
/** While a mailed reply stays unread, later replies send no mail for this long. */
const MAIL_COOLDOWN_MS = 24 * HOUR_MS;

export function getConsultationPath(id: string): string {
  return `/consultations/${id}`;
}

function buildReplyNotice({ id, userId, topic, lastSequence }: ConsultationRow): Notice {
  return {
    userId,
    key: `consultation-reply:${id}:${lastSequence}`,
    topic: "consultation",
    title: { cs: "Nová zpráva od poradce", en: "New message from your adviser" },
    body: {
      cs: `V konzultaci „${TOPIC_NAMES[topic].cs}“ na vás čeká zpráva.`,
      en: `There is a message for you in the consultation “${TOPIC_NAMES[topic].en}”.`,
    },
    path: getConsultationPath(id),
  };
}

async function isInMailCooldown(
  { db, now }: Scope,
  { id, mailedSequence, readSequence }: ConsultationRow,
): Promise<boolean> {
  if (mailedSequence <= readSequence) return false;
  const filter = and(
    eq(messages.consultationId, id),
    eq(messages.sequence, mailedSequence),
    gt(messages.createdAt, new Date(now.getTime() - MAIL_COOLDOWN_MS)),
  );
  return (await db.$count(messages, filter)) > 0;
}

/** Mails the reply `sequence` if it is still unread. */
export const mailUnreadReplyJob: Job<{ consultationId: string; sequence: number }> = {
  name: "mail_unread_reply",
  run: (services, { consultationId, sequence }) =>
    runInTransaction(services, async (scope) => {
      const filter = eq(consultations.id, consultationId);
      const [consultation] = await scope.db.select().from(consultations).where(filter).for("no key update");
      if (!consultation || sequence <= Math.max(consultation.readSequence, consultation.mailedSequence))
        return;
      if (await isInMailCooldown(scope, consultation)) return;
      await scope.db.update(consultations).set({ mailedSequence: sequence }).where(filter);
      await mailNotice(scope, buildReplyNotice(consultation));
    }),
};

/** Consecutive replies share one inbox entry for as long as that entry is unread. */
export async function announceReply(scope: Scope, consultation: ConsultationRow): Promise<void> {
  const notice = buildReplyNotice(consultation);
  if (!(await hasUnreadNotification(scope, notice.userId, notice.path))) await notifyUser(scope, notice);
  const payload = { consultationId: consultation.id, sequence: consultation.lastSequence };
  await enqueue(scope, mailUnreadReplyJob, payload, { delaySeconds: MAIL_DELAY_SECONDS });
}
