import { eq } from "drizzle-orm";
import { type ConsultationRow, consultations } from "@/drizzle/schema/consultations";
import type { WorkRow } from "@/drizzle/schema/queue";
import { loadUser } from "@/server/accounts";
import { findFinances } from "@/server/health";
import { markWorkAnswered, readWork, type WorkActions, type WorkCall } from "@/server/queue";
import {
  type Consultation,
  CONSULTATION_KIND,
  type ConsultationTopic,
} from "@/shared/consultations/consultation";
import type { ClientFinances } from "@/shared/consultations/endpoints";
import { addDays } from "@/shared/core/days";
import { found } from "@/shared/core/refusal";
import { assessHealth } from "@/shared/health";
import { loadConsultation } from "./find-consultations";
import { announceReply } from "./reply-notice";
import { appendMessage, insertConsultation } from "./store";

const FOLLOW_UP_DAYS = 7;

const TOPIC_BY_KIND: Record<string, ConsultationTopic> = {
  policy: "insurance",
  mortgage: "mortgage",
  report: "contract",
  retrieval: "contract",
};

async function sendReply(call: WorkCall, consultationId: string, text: string): Promise<void> {
  const adviserId = call.user.id;
  const consultation = await appendMessage(call, { consultationId, sender: "adviser", adviserId, text });
  // An answered question waits for the client. A call request stays due, because a message is not the call.
  const dueOn = consultation.preferPhone ? undefined : addDays(call.today, FOLLOW_UP_DAYS);
  await markWorkAnswered(call, CONSULTATION_KIND, consultationId, { adviserId, dueOn });
  await announceReply(call, consultation);
}

/** Returns the consultation about `item`, which is of another kind, such as a mortgage case. */
async function findOrCreateConsultation(call: WorkCall, item: WorkRow): Promise<ConsultationRow> {
  const [existing] = await call.db
    .select()
    .from(consultations)
    .where(eq(consultations.sourceItemId, item.id));
  if (existing) return existing;
  const client = await loadUser(call, found(item.clientId));
  return insertConsultation(call, {
    userId: client.id,
    topic: TOPIC_BY_KIND[item.kind] ?? "other",
    context: item.title[client.language],
    sourceItemId: item.id,
  });
}

export const consultationActions: WorkActions = {
  [CONSULTATION_KIND]: {
    canFinish: true,
    answer: (call, item, text) => sendReply(call, item.recordId, text),
  },
  default: {
    async answer(call, item, text) {
      const { id } = await findOrCreateConsultation(call, item);
      await sendReply(call, id, text);
    },
  },
};

export async function loadItemConsultation(call: WorkCall, before?: number): Promise<Consultation> {
  const { clientId, recordId } = await readWork(call, CONSULTATION_KIND);
  return loadConsultation(call, found(clientId), recordId, before);
}

export async function loadClientFinances(call: WorkCall): Promise<ClientFinances | null> {
  const { clientId } = await readWork(call);
  const finances = clientId && (await findFinances(call, clientId));
  if (!finances) return null;
  const { profile, score, risks } = assessHealth(finances);
  return { profile, score, risks };
}
