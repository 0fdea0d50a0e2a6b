import { eq } from "drizzle-orm";
import { workItems, type WorkRow } from "@/drizzle/schema/queue";
import { deleteStoredResponses } from "@/server/core/idempotency";
import type { Scope } from "@/server/core/services";
import { type AdviserMessage, anonymiseWork, mailAdviser, type WorkActions } from "@/server/queue";
import { MORTGAGE_WORK_KIND } from "@/shared/mortgage";
import { DELETION_WORK_KIND } from "@/shared/privacy";

const DELETION_MESSAGE: AdviserMessage = {
  subject: { cs: "Klient smazal svůj účet", en: "A client has deleted their account" },
  text: {
    cs: "Na úkolu už nepracujte. Co zbývá udělat, najdete ve své frontě.",
    en: "Stop working on this item. Your queue shows what is left to do.",
  },
};

export const deletionActions: WorkActions = { [DELETION_WORK_KIND]: { canFinish: true } };

/** A released mortgage application may already be at a bank, which only an adviser can tell. */
function needsFollowUp({ status, kind }: WorkRow): boolean {
  return status === "claimed" || (status === "open" && kind === MORTGAGE_WORK_KIND);
}

async function reportDeletion(scope: Scope, item: WorkRow): Promise<void> {
  const title = { cs: `Účet smazán · ${item.title.cs}`, en: `Account deleted · ${item.title.en}` };
  await anonymiseWork(scope, item.id, { kind: DELETION_WORK_KIND, title });
  await mailAdviser(scope, item, DELETION_MESSAGE);
}

/** Keeps the items that need an adviser's follow-up, without the client. The others are deleted with the user. */
export async function anonymiseClientWork(scope: Scope, userId: string): Promise<void> {
  const items = await scope.db.select().from(workItems).where(eq(workItems.clientId, userId)).for("update");
  // An adviser's idempotency key stores the item or the record that was returned, with the client's data.
  await deleteStoredResponses(
    scope,
    "/adviser/queue",
    items.flatMap(({ id, recordId }) => [id, recordId]),
  );
  for (const item of items.filter(needsFollowUp)) await reportDeletion(scope, item);
}
