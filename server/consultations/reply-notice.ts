import { and, eq, lt, lte } from "drizzle-orm";
import { type ConsultationRow, consultations } from "@/drizzle/schema/consultations";
import { enqueue, type Job } from "@/server/core/jobs";
import { inTransaction, type Scope } from "@/server/core/services";
import { mailNotice, type Notice, notify } from "@/server/notifications";
import { TOPIC_NAMES } from "@/shared/consultations/consultation";

/** Gives a client who has the app open time to read the reply, which makes the mail unnecessary. */
const MAIL_DELAY_SECONDS = 60;

export function getConsultationPath(id: string): string {
  return `/consultations/${id}`;
}

/** The key contains `readSequence`, so consecutive unread replies share one notice. */
function buildReplyNotice({ id, userId, topic, readSequence }: ConsultationRow): Notice {
  return {
    userId,
    key: `consultation-reply:${id}:${readSequence}`,
    topic: "consultation",
    title: { cs: "Nová zpráva od poradce", en: "New message from your adviser" },
    body: {
      cs: `V konzultaci „${TOPIC_NAMES[topic].cs}“ na vás čeká zpráva.`,
      en: `There is a message for you in the consultation “${TOPIC_NAMES[topic].en}”.`,
    },
    path: getConsultationPath(id),
  };
}

/** Mails the reply `sequence` if it is unread, unless an earlier mailed reply is still unread too. */
export const mailUnreadReplyJob: Job<{ consultationId: string; sequence: number }> = {
  name: "mail_unread_reply",
  run: (services, { consultationId, sequence }) =>
    inTransaction(services, async (scope) => {
      const { id, readSequence, mailedSequence } = consultations;
      const [consultation] = await scope.db
        .update(consultations)
        .set({ mailedSequence: sequence })
        .where(and(eq(id, consultationId), lt(readSequence, sequence), lte(mailedSequence, readSequence)))
        .returning();
      if (consultation) await mailNotice(scope, buildReplyNotice(consultation));
    }),
};

export async function announceReply(scope: Scope, consultation: ConsultationRow): Promise<void> {
  await notify(scope, buildReplyNotice(consultation));
  const payload = { consultationId: consultation.id, sequence: consultation.lastSequence };
  await enqueue(scope, mailUnreadReplyJob, payload, { delaySeconds: MAIL_DELAY_SECONDS });
}
