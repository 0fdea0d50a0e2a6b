import { and, eq } from "drizzle-orm";
import { workItems, type WorkRow } from "@/drizzle/schema/queue";
import { mailUser } from "@/server/accounts";
import type { Scope } from "@/server/core/services";
import { formats } from "@/shared/core/format";
import type { Wording } from "@/shared/core/language";
import { matchRecord } from "./add-work";

/** It must name no client, because mail outlives a deleted account. */
export interface AdviserMessage {
  subject: Wording;
  text: Wording;
}

const RECEIVED_LABEL: Wording = { cs: "přijato", en: "received" };

/** Mails the adviser of `item`, if it has one. The item is identified by its title and time of arrival. */
export async function mailAdviser(
  scope: Scope,
  { adviserId, title, createdAt }: WorkRow,
  { subject, text }: AdviserMessage,
): Promise<void> {
  if (!adviserId) return;
  await mailUser(scope, adviserId, (language) => {
    const itemLine = `${title[language]} (${RECEIVED_LABEL[language]} ${formats[language].instant(createdAt)})`;
    return { subject: subject[language], text: [itemLine, text[language], "Opora"].join("\n\n") };
  });
}

/** Mails the adviser who has claimed the record's item. Call it before the item is finished. */
export async function mailAdviserOfRecord(
  scope: Scope,
  kind: string,
  recordId: string,
  message: AdviserMessage,
): Promise<void> {
  const [item] = await scope.db
    .select()
    .from(workItems)
    .where(and(matchRecord(kind, recordId), eq(workItems.status, "claimed")));
  if (item) await mailAdviser(scope, item, message);
}
