import { randomUUID } from "node:crypto";
import { expect, test } from "@jest/globals";
import { consultationEndpoints } from "@/shared/consultations";
import { PAYMENT_WORK_KIND } from "@/shared/invest/operations";
import { DELETION_WORK_KIND } from "@/shared/privacy";
import { queueEndpoints } from "@/shared/queue";
import { addUser } from "@/tests/fake-api/subjects/accounts";
import { addWork } from "@/tests/fake-api/subjects/queue";
import { addReturnedRefund } from "@/tests/fake-api/subjects/unmatched-payments";
import { api, choose, doesNotSee, fill, newClient, openAs, sees, tap } from "./app";

const addAdviser = (fullName = "Pavel Horák") => addUser(api, { role: "adviser", fullName });

async function openColleaguesItem() {
  const colleague = addAdviser("Eva Malá");
  api.call(newClient(), consultationEndpoints.create, { body: { topic: "mortgage", text: "Three years?" } });
  const [{ id }] = api.call(colleague, queueEndpoints.list, { query: {} }).items;
  api.call(colleague, queueEndpoints.claim, { params: { id } });
  await openAs(addAdviser(), `/staff/item/${id}`);
}

async function claimItemWithoutClient(kind: string, recordId: string) {
  const { id } = addWork(api, {
    kind,
    recordId,
    clientId: null,
    title: "Item",
    dueOn: api.today,
    canFinish: true,
  });
  await openAs(addAdviser(), `/staff/item/${id}`);
  await tap("Claim");
}

test("a takeover appears in the notes with its reason", async () => {
  await openColleaguesItem();

  await tap("Take over from a colleague");
  await fill({ Reason: "On sick leave" });
  await tap("Take over");

  await choose("Client and 1 note");
  await sees("Taken over from Eva Malá");
  await sees("On sick leave");
  doesNotSee("Handled by Eva Malá");
});

test("a takeover without a reason is not sent", async () => {
  await openColleaguesItem();

  await tap("Take over from a colleague");
  await tap("Take over");

  expect(api.calls.join()).not.toContain("take-over");
});

test("a deleted client's item says what is left to do", async () => {
  await claimItemWithoutClient(DELETION_WORK_KIND, randomUUID());

  await sees("Withdraw anything that you sent to a bank");
});

test("a returned refund is sent to another account", async () => {
  await claimItemWithoutClient(PAYMENT_WORK_KIND, addReturnedRefund(api));

  await tap("Refund to another account");
  await fill({
    "The payer’s account number or IBAN": "19-2000145399/0800",
    "How did you verify the account?": "By phone",
  });
  await tap("Refund to this account");

  await sees("It goes back to the payer with a payout run.");
});
