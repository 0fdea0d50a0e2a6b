import { unzipSync } from "fflate";
import type { Actor } from "@/dev/actor";
import {
  claimRecord,
  confirmContract,
  FLAT_ANSWERS,
  requestContract,
  uploadContract,
} from "@/dev/contracts/actions";
import { renderSample } from "@/dev/contracts/samples";
import { activatePolicy, createSampleRequest, orderRecommendedOffer } from "@/dev/insurance/samples";
import { runPayouts, simulateBankDay } from "@/dev/invest/bank";
import { submitApplication } from "@/dev/mortgage/applications";
import { PASSWORD } from "@/dev/settings";
import { accountEndpoints } from "@/shared/accounts";
import { contractEndpoints } from "@/shared/contracts";
import { addDays, addYears } from "@/shared/core/days";
import { goalEndpoints } from "@/shared/goals";
import { investEndpoints } from "@/shared/invest";
import { learnEndpoints } from "@/shared/learn";
import { negotiationEndpoints } from "@/shared/negotiation";
import { privacyEndpoints } from "@/shared/privacy";
import { queueEndpoints } from "@/shared/queue";
import { grantCashback } from "./cashback";
import { createClaimedConsultation } from "./consultations";
import { getOperator, investDeposit, setPayoutAccount, tradeNextDay } from "./invest";
import { createAnswerEvent, createEvent, PLAN_ANSWERS } from "./learn";
import { LOAN } from "./mortgage";
import { RIVAL_OFFER } from "./negotiation";
import type { TestServer } from "./test-server";

export const PRIVATE_NOTE = "The client sounded unsure.";

export function orderPolicy(server: TestServer, client: Actor) {
  return orderRecommendedOffer(client, createSampleRequest("liability", addDays(server.clock.today(), 20)));
}

export function deleteAccount(client: Actor, body: object = { password: PASSWORD }) {
  return client.call(privacyEndpoints.deleteAccount, { body });
}

/** Returns the content of each ZIP entry by its path. */
export async function downloadExport(client: Pick<Actor, "call">) {
  const { bytes } = await client.call(privacyEndpoints.exportData, { body: { password: PASSWORD } });
  return Object.fromEntries(
    Object.entries(unzipSync(bytes)).map(([path, content]) => [path, Buffer.from(content)]),
  );
}

/** Uploads a contract for a flat. Its report has offers and stays unpublished. */
export async function addInspectedContract(
  server: TestServer,
  client: Actor,
  fileName = "Pojištění bytu.pdf",
) {
  const sample = await renderSample("flat", server.clock.today(), { holder: client.user.fullName });
  const file = { ...sample, name: fileName };
  const { id } = await confirmContract(client, await uploadContract(client, [file]));
  await client.call(contractEndpoints.saveRatingAnswers, { params: { id }, body: { answers: FLAT_ANSWERS } });
  return { id, file };
}

export async function publishReport(server: TestServer, contractId: string) {
  const adviser = await getOperator(server);
  await adviser.call(queueEndpoints.publish, await claimRecord(server, adviser, contractId));
}

async function addConsultation(server: TestServer, client: Actor, adviser: Actor) {
  const { itemParams: params } = await createClaimedConsultation(server, client, adviser, {
    preferPhone: true,
  });
  const idempotencyKey = params.id;
  await adviser.call(queueEndpoints.answer, { params, body: { text: "Five years." }, idempotencyKey });
  await adviser.call(queueEndpoints.addNote, { params, body: { text: PRIVATE_NOTE }, idempotencyKey });
}

async function addMortgage(client: Actor) {
  const { id } = await submitApplication(client, LOAN);
  await client.call(negotiationEndpoints.createOffer, { params: { id }, body: RIVAL_OFFER });
  const changes = [{ kind: "done" as const, itemId: "bring-documents", isSet: true }];
  await client.call(negotiationEndpoints.changeMarks, { body: { changes } });
}

/** Creates a client with rows in every table that holds personal data. */
export async function createClientOfEveryFeature(server: TestServer, fullName: string, phone: string) {
  const adviser = await getOperator(server);
  const client = await server.client({ ownsHome: true }, fullName);
  client.user = await client.call(accountEndpoints.updateMe, { body: { phone } });
  await setPayoutAccount(server, client);
  await activatePolicy(adviser, (await orderPolicy(server, client)).id);
  await grantCashback(server, client, 500);
  await runPayouts(adviser);
  await addConsultation(server, client, adviser);
  await addMortgage(client);
  const contract = await addInspectedContract(server, client);
  await publishReport(server, contract.id);
  await requestContract(client);
  const events = [
    createAnswerEvent(false),
    createEvent("read"),
    createEvent("plan", { answers: PLAN_ANSWERS }),
  ];
  await client.call(learnEndpoints.recordProgress, { body: { events } });
  await investDeposit(server, client, 10_000);
  const targetDate = addYears(server.clock.today(), 3);
  await client.call(goalEndpoints.create, {
    body: { name: "Car", targetCzk: 90_000, targetDate, savedCzk: 5000 },
  });
  await client.call(accountEndpoints.requestReauthenticationCode);
  return { ...client, contract };
}

/** Closes the investment account, pays everything out and imports the statement with the debits. */
export async function payOutInvestments(server: TestServer, client: Actor) {
  const adviser = await getOperator(server);
  await client.call(investEndpoints.closeAccount);
  await tradeNextDay(server);
  await runPayouts(adviser);
  await simulateBankDay(server, adviser);
}
