import type { PolicyRow } from "@/drizzle/schema/insurance";
import { loadUser } from "@/server/accounts";
import { confirmCashback } from "@/server/cashback";
import { storeFile } from "@/server/core/files";
import { finishWork, holdWork, readWork, type WorkCall } from "@/server/queue";
import type { User } from "@/shared/accounts";
import type { FileContent } from "@/shared/core/endpoint";
import { formats } from "@/shared/core/format";
import type { Language } from "@/shared/core/language";
import { found } from "@/shared/core/refusal";
import { workingDayFrom } from "@/shared/core/working-days";
import { describeAnswers } from "@/shared/insurance/describe-answers";
import type { Activation, Application } from "@/shared/insurance/endpoints";
import type { Order } from "@/shared/insurance/order";
import { assertCanActivate, assertCanLapse, type Policy } from "@/shared/insurance/policy";
import { buildActivation } from "@/shared/insurance/policy-changes";
import { presentOffer } from "@/shared/insurance/present-offer";
import { describeHolder, describeOffer, formatRowsAsText } from "./describe-policy";
import { terminatePolicy } from "./end-policy";
import { loadOffer } from "./offers";
import {
  loadDocument,
  loadPolicy,
  lockPolicy,
  POLICY_WORK_KIND,
  presentPolicy,
  updatePolicy,
} from "./policies";
import { mailArchive, mailInsurer, notifyStatusChange } from "./policy-mail";

export async function readItemPolicy(call: WorkCall): Promise<PolicyRow> {
  const { clientId, recordId } = await readWork(call, POLICY_WORK_KIND);
  return loadPolicy(call, found(clientId), recordId);
}

/** An item is finished when its policy leaves `pending`, so the returned policy is always pending. */
async function holdItemPolicy(call: WorkCall): Promise<PolicyRow> {
  const { clientId, recordId } = await holdWork(call, POLICY_WORK_KIND);
  return loadPolicy(call, found(clientId), recordId);
}

export async function getApplication(call: WorkCall, language: Language): Promise<Application> {
  const policy = await readItemPolicy(call);
  const order = found(policy.application);
  const { quote } = await loadOffer(call, policy.userId, found(policy.offerId));
  return {
    policy: presentPolicy(policy),
    holder: describeHolder(order, language),
    answers: describeAnswers(quote, language),
    wantsPaper: !order.consents.electronicDelivery,
  };
}

/** An unconfirmed `email` may belong to someone else, so the insurer does not get it. */
function describeDelivery(
  { electronicDelivery }: Order["consents"],
  { email, emailConfirmed }: User,
): string {
  if (!electronicDelivery) return "Klient žádá dokumenty v listinné podobě.";
  return emailConfirmed
    ? `Klient zvolil elektronické doručování na adresu ${email}.`
    : "Klient zvolil elektronické doručování. Dokumenty pošlete nám, předáme mu je v aplikaci.";
}

export async function sendApplication(call: WorkCall): Promise<Policy> {
  const policy = await holdItemPolicy(call);
  if (policy.sentOn) return presentPolicy(policy);
  const { holder, consents } = found(policy.application);
  const { quote, offer } = await loadOffer(call, policy.userId, found(policy.offerId));
  await mailInsurer(call, policy, `Žádost o pojištění: ${holder.fullName}`, [
    "žádáme o uzavření níže uvedeného pojištění. Pošlete nám prosím pojistku, číslo smlouvy a platební údaje.",
    formatRowsAsText(describeOffer(presentOffer(quote, offer), "cs")),
    formatRowsAsText(describeAnswers(quote, "cs")),
    describeDelivery(consents, await loadUser(call, policy.userId)),
  ]);
  return presentPolicy(await updatePolicy(call, policy, { sentOn: call.today }));
}

export async function activatePolicy(
  call: WorkCall,
  activation: Activation,
  contract: FileContent,
): Promise<Policy> {
  const pending = await holdItemPolicy(call);
  assertCanActivate(pending);
  const policy = await updatePolicy(call, pending, {
    ...buildActivation(pending, activation, call.today, workingDayFrom),
    fileIds: { ...pending.fileIds, contract: await storeFile(call, pending.userId, contract) },
  });
  await finishWork(call, POLICY_WORK_KIND, policy.id);
  await confirmCashback(call, policy.id);

  const { contractNumber, account, variableSymbol, dueOn } = activation;
  const premium = found(policy.premium);
  await notifyStatusChange(
    call,
    policy,
    { cs: "Vaše pojištění je sjednané", en: "Your policy is active" },
    {
      cs: `Zaplaťte prosím ${formats.cs.money(premium)} do ${formats.cs.day(dueOn)} na účet ${account}, variabilní symbol ${variableSymbol}.`,
      en: `Please pay ${formats.en.money(premium)} by ${formats.en.day(dueOn)} to account ${account}, variable symbol ${variableSymbol}.`,
    },
  );
  const record = await loadDocument(call, policy, "record");
  await mailArchive(call, policy, `Záznam o prodeji: smlouva č. ${contractNumber}`, [record, contract]);
  return presentPolicy(policy);
}

export async function rejectPolicy(call: WorkCall, reason: string): Promise<Policy> {
  const policy = await terminatePolicy(call, await holdItemPolicy(call), {
    status: "rejected",
    statusReason: reason,
  });
  await notifyStatusChange(
    call,
    policy,
    { cs: "Pojištění se nepodařilo sjednat", en: "Your application was declined" },
    { cs: `Pojištění nevzniklo. Důvod: ${reason}`, en: `No cover was issued. Reason: ${reason}` },
  );
  return presentPolicy(policy);
}

/** The item of an active policy is finished, so any adviser may record the lapse without claiming it. */
export async function recordLapse(call: WorkCall, reason: string): Promise<Policy> {
  const { clientId, recordId } = await readWork(call, POLICY_WORK_KIND);
  const active = await lockPolicy(call, found(clientId), recordId);
  assertCanLapse(active);
  const policy = await terminatePolicy(call, active, {
    status: "cancelled",
    cancellationType: "lapse",
    statusReason: reason,
  });
  await notifyStatusChange(
    call,
    policy,
    { cs: "Vaše pojištění zaniklo", en: "Your policy has lapsed" },
    {
      cs: `Toto pojištění vás už nekryje. Důvod: ${reason}`,
      en: `This policy no longer covers you. Reason: ${reason}`,
    },
  );
  return presentPolicy(policy);
}
