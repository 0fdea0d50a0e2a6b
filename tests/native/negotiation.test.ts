import { expect, jest, test } from "@jest/globals";
import { fireEvent, screen } from "@testing-library/react-native";
import { setStringAsync } from "expo-clipboard";
import { composeAsync, isAvailableAsync } from "expo-mail-composer";
import { mortgageEndpoints } from "@/shared/mortgage";
import { negotiationEndpoints } from "@/shared/negotiation";
import { REFIXING_LOAN, RIVAL_OFFER } from "@/tests/support/negotiation";
import { api, choose, doesNotSee, fill, newClient, openAs, restart, sees, settle, tap, tick } from "./app";
import { phone } from "./phone";

jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock("expo-mail-composer", () => ({
  isAvailableAsync: jest.fn(async () => true),
  composeAsync: jest.fn(async () => ({ status: "sent" })),
}));

async function openPlan(offers = [RIVAL_OFFER]) {
  const user = newClient();
  const { id } = api.call(user, mortgageEndpoints.createExisting, { body: REFIXING_LOAN });
  for (const body of offers) api.call(user, negotiationEndpoints.createOffer, { params: { id }, body });
  await openAs(user, `/negotiation/plan/${id}`);
  return { user, id };
}

async function restartOffline(path: string) {
  await settle();
  await phone.setConnected(false);
  await restart(path);
}

test("tips can be searched without a case", async () => {
  await openAs(newClient(), "/negotiation");
  await choose("Tips");
  await fill({ "Search the tips": "commission broker" });
  await sees("Ask the broker about commission");
  doesNotSee("Do not bluff");
});

test("expanding a topic lists its tips", async () => {
  await openAs(newClient(), "/negotiation");
  await choose("Tips");
  await tap(/^In the meeting/);
  await sees("Do not bluff");
});

test("the timeline shows its later events on request", async () => {
  await openPlan();
  await sees("Collect offers");
  doesNotSee("The fixation ends");
  await tap("All dates");
  await sees("The fixation ends");
});

test("expanding a rate shows its reason", async () => {
  await openPlan();
  await tap(/^Open with/);
  await sees(/Two tenths below your aim/);
});

test("an English reader can copy a tip's Czech words", async () => {
  await openAs(newClient(), "/negotiation/tip/name-your-rate");
  await tap("Copy: In Czech");
  expect(setStringAsync).toHaveBeenCalledWith("A jak blízko se dostat umíte? Řekněte mi své nejnižší číslo.");
});

test("the slider shows the interest that a discount saves", async () => {
  await openPlan([{ bank: "Opuka Spořitelna", ratePct: 5.2, fixationYears: 5 }]);
  fireEvent(await screen.findByLabelText("Discount on 5.20%"), "valueChange", 0.5);
  await sees("72,798 CZK");
});

test("a letter opens in the mail composer with the case's figures", async () => {
  await openPlan();
  await tap("Letters");
  await tap(/Announce repayment/);
  await tap("Open in e-mail");
  expect(composeAsync).toHaveBeenCalledWith({
    recipients: [],
    subject: "Oznámení o splacení hypotéky ke konci fixace",
    body: expect.stringMatching(/ke dni 7\.\sčervna 2027/),
  });
});

test("the plan links to its mortgage", async () => {
  await openPlan();
  await tap(/Open this mortgage/);
  await sees("Start refinancing");
});

test("a phone without a mail app gets an explanation", async () => {
  jest.mocked(isAvailableAsync).mockResolvedValueOnce(false);
  await openPlan();
  await tap("Letters");
  await tap(/Ask for a better rate/);
  await tap("Open in e-mail");
  await sees(/no e-mail app/);
});

test("a tip that was never opened is readable after an offline restart", async () => {
  const { id } = await openPlan();
  await restartOffline(`/negotiation/plan/${id}`);
  await tap(/Put a rival offer on the table/);
  await sees(/Křemen Bank offers me 4\.79% in writing/);
});

test("a rehearsal that was never opened runs after an offline restart", async () => {
  const { id } = await openPlan();
  await restartOffline(`/negotiation/rehearsal/refixing-letter?caseId=${id}`);
  await tap("Start the conversation");
  await tap(/I do not accept this rate/);
  await sees("The strongest reply");
});

test("a question ticked offline stays ticked after a restart", async () => {
  const { id } = await openPlan();
  await restartOffline(`/negotiation/meeting/${id}`);
  await tick(/Which fees will I pay/);
  await restart(`/negotiation/meeting/${id}`);
  expect(screen.getByRole("checkbox", { name: /Which fees will I pay/ })).toBeChecked();
});

test("a tip saved offline reaches the server after reconnecting", async () => {
  const user = newClient();
  await openAs(user, "/negotiation/tip/never-bluff");
  await phone.setConnected(false);
  await tap("Save this tip");
  await phone.setConnected(true);
  await settle();
  expect(api.call(user, negotiationEndpoints.listMarks).items).toEqual([
    { kind: "saved", itemId: "never-bluff" },
  ]);
});

test("the next tip follows the case's ranking and keeps its figures", async () => {
  await openPlan([{ ...RIVAL_OFFER, ratePct: 4.29 }]);
  await tap(/Put a rival offer on the table/);
  await tap("Next tip");
  await sees(/My fixation ends on 7\sJune 2027/);
});
