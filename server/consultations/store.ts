import { eq, sql } from "drizzle-orm";
import { consultationMessages, type ConsultationRow, consultations } from "@/drizzle/schema/consultations";
import type { Scope } from "@/server/core/services";
import { addWork } from "@/server/queue";
import { CONSULTATION_KIND, getWorkTitle } from "@/shared/consultations/consultation";
import { found } from "@/shared/core/refusal";
import { nextWorkingDay, workingDayFrom } from "@/shared/core/working-days";

/** Adds or reactivates the work item. A call is due on the current working day, a message on the next. */
export async function queueConsultation(scope: Scope, consultation: ConsultationRow): Promise<void> {
  await addWork(scope, {
    kind: CONSULTATION_KIND,
    recordId: consultation.id,
    clientId: consultation.userId,
    title: getWorkTitle(consultation),
    phone: consultation.phone,
    dueOn: consultation.preferPhone ? workingDayFrom(scope.today) : nextWorkingDay(scope.today),
  });
}

export async function insertConsultation(
  scope: Scope,
  values: Omit<typeof consultations.$inferInsert, "createdAt" | "updatedAt">,
): Promise<ConsultationRow> {
  const rows = await scope.db
    .insert(consultations)
    .values({ ...values, createdAt: scope.now, updatedAt: scope.now })
    .returning();
  const consultation = found(rows[0]);
  await queueConsultation(scope, consultation);
  return consultation;
}

/** The update locks the consultation row, so concurrent messages get consecutive sequence numbers. */
export async function appendMessage(
  { db, now }: Scope,
  message: Omit<typeof consultationMessages.$inferInsert, "sequence" | "createdAt">,
): Promise<ConsultationRow> {
  const rows = await db
    .update(consultations)
    .set({ lastSequence: sql`${consultations.lastSequence} + 1`, updatedAt: now })
    .where(eq(consultations.id, message.consultationId))
    .returning();
  const consultation = found(rows[0]);
  await db
    .insert(consultationMessages)
    .values({ ...message, sequence: consultation.lastSequence, createdAt: now });
  return consultation;
}
