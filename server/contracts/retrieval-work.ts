import { eq } from "drizzle-orm";
import { retrievalRequests, type RetrievalRow } from "@/drizzle/schema/contracts";
import type { WorkRow } from "@/drizzle/schema/queue";
import { loadFile } from "@/server/core/files";
import { queueMail } from "@/server/core/mail";
import { runInTransaction, type Scope } from "@/server/core/services";
import { notifyUser } from "@/server/notifications";
import { finishWork, holdWork, markWorkAnswered, readWork, type WorkCall } from "@/server/queue";
import { EMPTY_DETAILS } from "@/shared/contracts/details";
import {
  assertConsentIsValid,
  assertRequestTransition,
  type RetrievalRequest,
  type RetrievalStatus,
} from "@/shared/contracts/retrieval";
import type { FileContent } from "@/shared/core/endpoint";
import { found } from "@/shared/core/refusal";
import { attachFiles, measureFiles } from "./documents";
import { createContract } from "./records";
import { presentRequest, RETRIEVAL_WORK_KIND } from "./retrieval-requests";

async function loadRequest({ db }: Scope, { recordId }: WorkRow): Promise<RetrievalRow> {
  const [row] = await db.select().from(retrievalRequests).where(eq(retrievalRequests.id, recordId));
  return found(row);
}

export async function readRequest(call: WorkCall): Promise<RetrievalRow> {
  return loadRequest(call, await readWork(call, RETRIEVAL_WORK_KIND));
}

/** Loads the request of an item that the caller has claimed, if it can move to `nextStatus`. */
async function holdRequest(call: WorkCall, nextStatus: RetrievalStatus): Promise<RetrievalRow> {
  const request = await loadRequest(call, await holdWork(call, RETRIEVAL_WORK_KIND));
  assertRequestTransition(request, nextStatus);
  return request;
}

async function updateRequest(
  { db }: Scope,
  id: string,
  changes: Partial<RetrievalRow>,
): Promise<RetrievalRequest> {
  const [row] = await db
    .update(retrievalRequests)
    .set(changes)
    .where(eq(retrievalRequests.id, id))
    .returning();
  return presentRequest(found(row));
}

export async function sendRequest(call: WorkCall, email: string): Promise<RetrievalRequest> {
  const { id, userId, contractNumber, consentFileId, consentSignedAt } = await holdRequest(call, "sent");
  assertConsentIsValid(consentSignedAt, call.today);
  const { BROKER_NAME, BROKER_EMAIL } = call.services.settings;
  const reference = contractNumber ? ` č. ${contractNumber}` : "";
  const mail = {
    to: email,
    replyTo: BROKER_EMAIL,
    subject: `Žádost o kopii pojistné smlouvy${reference}`,
    text: `Dobrý den,\n\nna základě přiložené plné moci žádáme podle § 2775 odst. 2 občanského zákoníku o kopii pojistné smlouvy${reference} včetně dodatků. Údaje pojistníka jsou uvedeny v plné moci.\n\nKopii prosím pošlete odpovědí na tento e-mail.\n\nS pozdravem\n${BROKER_NAME}`,
    attachments: [await loadFile(call, consentFileId)],
  };
  await queueMail(call, mail, { thread: id, userId });
  await markWorkAnswered(call, RETRIEVAL_WORK_KIND, id, { adviserId: call.user.id });
  return updateRequest(call, id, { status: "sent", sentOn: call.today });
}

export async function receiveContract(call: WorkCall, files: FileContent[]): Promise<RetrievalRequest> {
  const uploads = await measureFiles(call, files);
  return runInTransaction(call.services, async (scope) => {
    const { id, userId, provider, contractNumber } = await holdRequest({ ...call, ...scope }, "received");
    const contract = await createContract(scope, userId, {
      ...EMPTY_DETAILS,
      type: "insurance",
      provider,
      contractNumber,
    });
    await attachFiles(scope, contract, uploads);
    await finishWork(scope, RETRIEVAL_WORK_KIND, id);
    await notifyUser(
      scope,
      {
        userId,
        key: `retrieval-received:${id}`,
        topic: "contract",
        path: `/contracts/${contract.id}`,
        title: { cs: "Získali jsme vaši smlouvu", en: "We have obtained your contract" },
        body: {
          cs: `${provider} nám ji poslala. Uložili jsme ji a teď ji kontrolujeme.`,
          en: `${provider} has sent it. We have stored it and are checking it now.`,
        },
      },
      { mail: true },
    );
    return updateRequest(scope, id, { status: "received", contractId: contract.id });
  });
}

export async function failRequest(call: WorkCall, failureReason: string): Promise<RetrievalRequest> {
  const { id, userId, provider } = await holdRequest(call, "failed");
  await finishWork(call, RETRIEVAL_WORK_KIND, id);
  await notifyUser(
    call,
    {
      userId,
      key: `retrieval-failed:${id}`,
      topic: "contract",
      path: `/contracts/requests/${id}`,
      title: { cs: "Smlouvu se nepodařilo získat", en: "We could not obtain your contract" },
      body: {
        cs: `${provider} nám smlouvu nevydala. Důvod: ${failureReason}`,
        en: `${provider} did not release it. The reason: ${failureReason}`,
      },
    },
    { mail: true },
  );
  return updateRequest(call, id, { status: "failed", failureReason });
}
