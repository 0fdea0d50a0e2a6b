import { and, eq } from "drizzle-orm";
import { type ConsultationRow, consultations } from "@/drizzle/schema/consultations";
import { loadUser, lockUser } from "@/server/accounts";
import type { Scope } from "@/server/core/services";
import { markPathRead } from "@/server/notifications";
import { resumeWork } from "@/server/queue";
import type { Consultation, ConsultationInput } from "@/shared/consultations/consultation";
import { clamp } from "@/shared/core/money";
import { found } from "@/shared/core/refusal";
import { loadConsultation } from "./find-consultations";
import { getConsultationPath } from "./reply-notice";
import { appendMessage, insertConsultation, queueConsultation } from "./store";

/** Locks the client first, as `holdWork` does for an adviser, so that the two cannot deadlock. */
async function lockConsultation(scope: Scope, userId: string, id: string): Promise<ConsultationRow> {
  await lockUser(scope, userId);
  const [consultation] = await scope.db
    .select()
    .from(consultations)
    .where(and(eq(consultations.id, id), eq(consultations.userId, userId)));
  return found(consultation);
}

export async function createConsultation(
  scope: Scope,
  userId: string,
  { text, ...input }: ConsultationInput,
): Promise<Consultation> {
  const phone = input.preferPhone ? (input.phone ?? (await loadUser(scope, userId)).phone) : null;
  const { id } = await insertConsultation(scope, { ...input, userId, phone });
  if (text) await appendMessage(scope, { consultationId: id, sender: "client", text });
  return loadConsultation(scope, userId, id);
}

export async function sendClientMessage(
  scope: Scope,
  userId: string,
  id: string,
  text: string,
): Promise<Consultation> {
  const consultation = await lockConsultation(scope, userId, id);
  await appendMessage(scope, { consultationId: id, sender: "client", text });
  await queueConsultation(scope, consultation);
  if (consultation.sourceItemId) await resumeWork(scope, consultation.sourceItemId);
  return loadConsultation(scope, userId, id);
}

export async function markMessagesRead(
  scope: Scope,
  userId: string,
  id: string,
  sequence: number,
): Promise<void> {
  const { readSequence, lastSequence } = await lockConsultation(scope, userId, id);
  await scope.db
    .update(consultations)
    .set({ readSequence: clamp(sequence, readSequence, lastSequence) })
    .where(eq(consultations.id, id));
  if (sequence >= lastSequence) await markPathRead(scope, userId, getConsultationPath(id));
}
