import { expect, test } from "@jest/globals";
import { fireEvent, screen } from "@testing-library/react-native";
import { mortgageEndpoints as endpoints } from "@/shared/mortgage";
import { queueEndpoints } from "@/shared/queue";
import { addUser } from "@/tests/fake-api/subjects/accounts";
import { prepareApplication } from "@/tests/fake-api/subjects/mortgage";
import { EXISTING_LOAN, LOAN } from "@/tests/support/mortgage";
import { api, fill, newClient, openAs, sees, settle, tap, tick } from "./app";

function submitApplication(client) {
  const params = prepareApplication(api, client);
  return api.call(client, endpoints.submit, { params, body: { phone: "601 123 456", consent: true } });
}

test("acceptance check 5: 4,000,000 against 4,200,000 is blocked", async () => {
  await openAs(newClient(), "/mortgage/new");
  await fill({ "Property value": "4200000", "Loan amount": "4000000" });
  await tap("Save and continue");
  await sees(/exceeds 90%.*220,000\sCZK more deposit/);
  expect(api.calls).not.toContain("POST /mortgages");
});

test("acceptance check 6: a signed 2,500,000 shows a confirmed cashback of 6,000", async () => {
  const client = newClient();
  submitApplication(client);
  const adviser = addUser(api, { role: "adviser" });
  const params = { id: api.call(adviser, queueEndpoints.list).items[0].id };
  api.call(adviser, queueEndpoints.claim, { params });
  api.call(adviser, endpoints.approve, { params });
  const signed = api.call(adviser, endpoints.sign, {
    params,
    body: { loanAmount: 2_500_000, fixationEnd: "2032-01-07" },
  });

  await openAs(client, `/mortgage/${signed.id}`);
  await tap(/6,000\sCZK cashback/);
  await sees("Confirmed");
});

test("the instalment follows the term slider", async () => {
  await openAs(newClient(), "/mortgage/new");
  await fill({ "Property value": "4000000", "Loan amount": "2500000" });
  await sees(/^13,102\sCZK$/);
  fireEvent(screen.getByLabelText("Term"), "valueChange", 29);
  await settle();
  await sees(/^13,305\sCZK$/);
});

test("a fixation longer than the term is blocked with an error", async () => {
  await openAs(newClient(), "/mortgage/new");
  await fill({ "Property value": "4000000", "Loan amount": "2500000" });
  fireEvent(screen.getByLabelText("Term"), "valueChange", 4);
  await tap("Save and continue");
  await sees(/^The fixation cannot be longer than the term/);
  expect(api.calls).not.toContain("POST /mortgages");
});

test("each saved step opens the next one until the application is sent", async () => {
  const client = newClient({}, { phone: "+420601123456" });
  const { id } = api.call(client, endpoints.create, { body: LOAN });
  await openAs(client, `/mortgage/${id}/income`);
  await tap("Save and continue");
  await tap("Continue with Jantar Banka");
  await tap("Continue");
  await tick(/^I agree/);
  await tap("Send application");
  await sees("With an adviser");
});

test("a ticked document is saved immediately", async () => {
  const client = newClient();
  const params = prepareApplication(api, client);
  await openAs(client, `/mortgage/${params.id}/documents`);
  await tick(/^Title deed/);
  expect(api.call(client, endpoints.get, { params }).documents).toEqual(["titleDeed"]);
});

test("changing the amount reopens the income check", async () => {
  const client = newClient();
  await openAs(client, `/mortgage/${prepareApplication(api, client).id}`);
  await tap(/^Your loan/);
  await fill({ "Loan amount": "2600000" });
  await tap("Save");
  await sees("Next: Income check");
});

test("a confirmed withdrawal closes the application", async () => {
  const client = newClient();
  await openAs(client, `/mortgage/${submitApplication(client).id}`);
  await tap("Withdraw application");
  await tap("Withdraw application");
  await sees(/You withdrew this application/);
});

test("adding a 2 percent mortgage advises staying", async () => {
  await openAs(newClient({ debts: 2_000_000, mortgageDebt: 2_000_000 }), "/mortgage/existing");
  await fill({ "Interest rate": "2,0" });
  await tap("Continue");
  await fill({ "Fixation began": "1. 6. 2021", "Fixation ends": "1. 6. 2031" });
  await tap("Continue");
  await tap("Save");
  await sees("Staying is better for now");
});

test("deleting a mortgage returns to the empty list", async () => {
  const client = newClient();
  api.call(client, endpoints.createExisting, { body: { ...EXISTING_LOAN, provider: "Opuka" } });
  await openAs(client, "/mortgage");
  await tap(/^Opuka/);
  await tap("Delete");
  await tap("Delete");
  await sees("A mortgage in five steps");
});
