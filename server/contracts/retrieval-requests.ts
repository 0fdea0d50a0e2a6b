import { and, desc, eq, sql } from "drizzle-orm";
import { retrievalRequests, type RetrievalRow } from "@/drizzle/schema/contracts";
import { files } from "@/drizzle/schema/core";
import { lockUser } from "@/server/accounts";
import { prepared } from "@/server/core/database";
import { storeFile } from "@/server/core/files";
import type { Scope } from "@/server/core/services";
import { addWork, type AdviserMessage, finishWork, mailAdviserOfRecord } from "@/server/queue";
import { requireAdult } from "@/shared/accounts";
import { assertCanRequest, type RetrievalInput, type RetrievalRequest } from "@/shared/contracts/retrieval";
import { found } from "@/shared/core/refusal";
import { nextWorkingDay } from "@/shared/core/working-days";
import { renderConsent } from "./letters";
import type { RecordCall } from "./records";

export const RETRIEVAL_WORK_KIND = "retrieval";

const WITHDRAWAL_MESSAGE: AdviserMessage = {
  subject: { cs: "Klient zrušil vyžádání smlouvy", en: "A client has withdrawn a contract request" },
  text: {
    cs: "Plná moc už neplatí. Pokud pojišťovna smlouvu přesto pošle, smažte ji.",
    en: "The power of attorney no longer applies. If the insurer still sends the contract, delete it.",
  },
};

export function presentRequest(row: RetrievalRow): RetrievalRequest {
  const { id, provider, contractNumber, status, sentOn, failureReason, contractId } = row;
  return {
    id,
    provider,
    contractNumber,
    status,
    sentOn,
    failureReason,
    contractId,
    consentSignedAt: row.consentSignedAt.toISOString(),
  };
}

const getListQuery = prepared((db) =>
  db
    .select()
    .from(retrievalRequests)
    .where(eq(retrievalRequests.userId, sql.placeholder("userId")))
    .orderBy(desc(retrievalRequests.consentSignedAt))
    .prepare("retrieval_request_list"),
);

export async function listRequests({ db }: Scope, userId: string): Promise<RetrievalRequest[]> {
  const rows = await getListQuery(db).execute({ userId });
  return rows.map(presentRequest);
}

export async function loadOwnRequest({ db, user, params }: RecordCall): Promise<RetrievalRow> {
  const [row] = await db
    .select()
    .from(retrievalRequests)
    .where(and(eq(retrievalRequests.id, params.id), eq(retrievalRequests.userId, user.id)));
  return found(row);
}

export async function createRequest(
  scope: Scope,
  userId: string,
  input: RetrievalInput,
): Promise<RetrievalRequest> {
  const { provider, contractNumber } = input;
  requireAdult(input.birthDate, scope.today);
  await lockUser(scope, userId);
  assertCanRequest(await listRequests(scope, userId));

  const consentFileId = await storeFile(scope, userId, await renderConsent(scope, input));
  const [row] = await scope.db
    .insert(retrievalRequests)
    .values({ userId, provider, contractNumber, consentFileId, consentSignedAt: scope.now })
    .returning();
  const request = presentRequest(found(row));
  const title = { cs: "Vyžádání smlouvy", en: "Contract request" };
  await addWork(scope, {
    kind: RETRIEVAL_WORK_KIND,
    recordId: request.id,
    clientId: userId,
    title,
    dueOn: nextWorkingDay(scope.today),
  });
  return request;
}

export async function deleteRequest(call: RecordCall): Promise<void> {
  await lockUser(call, call.user.id);
  const { id, consentFileId } = await loadOwnRequest(call);
  // The request is deleted by the cascade from its consent.
  await call.db.delete(files).where(eq(files.id, consentFileId));
  await mailAdviserOfRecord(call, RETRIEVAL_WORK_KIND, id, WITHDRAWAL_MESSAGE);
  await finishWork(call, RETRIEVAL_WORK_KIND, id);
}
