import { expect, jest, test } from "@jest/globals";
import { screen } from "@testing-library/react-native";
import { composeAsync, isAvailableAsync } from "expo-mail-composer";
import { ALL_CONSENTS, createSampleRequest } from "@/dev/insurance/samples";
import { insuranceEndpoints } from "@/shared/insurance";
import { queueEndpoints } from "@/shared/queue";
import { addPolicy } from "@/tests/fake-api/subjects/insurance";
import { START_DATE } from "@/tests/support/insurance";
import { api, choose, doesNotSee, fill, newClient, openAs, sees, tap, tick } from "./app";
import { phone } from "./phone";

jest.mock("expo-mail-composer", () => ({
  isAvailableAsync: jest.fn(),
  composeAsync: jest.fn(async () => ({})),
}));

const PERSONAL_DATA = {
  birthDate: "1992-03-14",
  phone: "+420601123456",
  address: { street: "Lipová 14", city: "Brno", postcode: "60200" },
};

function createLiabilityQuote() {
  const user = newClient({}, PERSONAL_DATA);
  const quote = api.call(user, insuranceEndpoints.createQuote, {
    body: createSampleRequest("liability", START_DATE),
  });
  return { user, quote };
}

/** The sample offer of 2,400 CZK with 10 % cashback. */
function createReferenceOffer() {
  const { user, quote } = createLiabilityQuote();
  const offer = quote.offers.find(
    ({ yearlyPremium, cashbackPct }) => yearlyPremium === 2400 && cashbackPct === 10,
  );
  return { user, offer };
}

async function openReferenceOffer() {
  const { user, offer } = createReferenceOffer();
  await openAs(user, `/offers/${offer.id}`);
}

function orderReferenceOffer() {
  const { user, offer } = createReferenceOffer();
  const body = { offerId: offer.id, holder: user, consents: ALL_CONSENTS };
  return { user, policy: api.call(user, insuranceEndpoints.orderPolicy, { body }) };
}

async function reportClaim(hasMailApp: boolean) {
  jest.mocked(isAvailableAsync).mockResolvedValue(hasMailApp);
  const user = newClient();
  const policy = addPolicy(api, user.id, {
    contractNumber: "7700123456",
    providerEmail: "smlouvy@tisovka.example",
  });
  await openAs(user, `/policies/${policy.id}`);
  await tap("Contact insurer");
  await tap(/Report a claim/);
}

/** Returns the first capture group of `pattern` as a number, for each matching text on the screen. */
function readNumbers(pattern: RegExp) {
  return screen
    .getAllByText(pattern)
    .map(({ props }) => Number(pattern.exec(props.children)[1].replace(",", "")));
}

test("acceptance 2: the travel wizard lists offers in ascending premium with at most 10 % cashback", async () => {
  await openAs(newClient(), "/products");
  await tap(/Travel insurance/);
  await tap("Get offers");
  await tap(/^Country/);
  await choose(/Croatia/);
  await fill({ Leaving: "1. 7. 2027", Returning: "8. 7. 2027" });
  for (const label of ["Continue", "Continue", "Continue", "Show offers"]) await tap(label);

  await sees("9 offers");
  // Each is 8 days × the plan's daily price.
  expect(readNumbers(/^(\d{3})\sCZK$/)).toEqual(
    [19, 27, 29, 38, 39, 43, 45, 47, 70].map((price) => 8 * price),
  );
  expect(readNumbers(/back · ([\d.]+)%$/).filter((percent) => percent <= 10)).toHaveLength(9);
});

test("acceptance 3: ordering 2,400 CZK at 10 % gives a pending policy and 240 CZK pending cashback", async () => {
  await openReferenceOffer();
  await tap("Take it out");
  await tick(/I accept the terms/);
  await tick(/I agree to share my data/);
  await tap("Order with obligation to pay");
  await sees("You are not covered yet");

  await tap(/Cashback 240\sCZK/);
  await sees("Yours once the insurer activates the policy.");
  await sees(/^240\sCZK$/);
});

test("an order without consents is not sent", async () => {
  await openReferenceOffer();
  await tap("Take it out");
  await tap("Order with obligation to pay");

  await sees("We cannot go on without this.");
  expect(api.calls).not.toContain("POST /policies");
});

test("buying is disabled offline", async () => {
  await openReferenceOffer();
  await phone.setConnected(false);

  expect(screen.getByRole("button", { name: "Take it out" })).toBeDisabled();
});

test("offers that fit can be sorted by price after cashback", async () => {
  const { user, quote } = createLiabilityQuote();
  await openAs(user, `/quotes/${quote.id}`);
  await tick("Fits you");
  await choose("After cashback");

  // 1,450 less 10 % overtakes 1,412 less 7.5 %.
  expect(readNumbers(/^([\d,]+)\sCZK after cashback$/)).toEqual([1305, 1306, 1593, 2160]);
});

test("cancelling an order first says that its cashback is lost", async () => {
  const { user, policy } = orderReferenceOffer();
  await openAs(user, `/policies/${policy.id}`);
  await tap("Cancel the order");
  await sees(/You will lose the cashback of 240\sCZK/);

  await tap("Cancel the order");
  await sees("You cancelled this policy");
});

test("a policy under notice keeps its assistance number", async () => {
  const user = newClient();
  const policy = addPolicy(api, user.id, {
    status: "cancelled",
    coverEndsOn: api.today,
    assistancePhone: "+420222000100",
  });
  await openAs(user, `/policies/${policy.id}`);

  await sees("Assistance line");
});

test("an active policy is not labelled Active before its start date", async () => {
  const user = newClient();
  const policy = addPolicy(api, user.id, { status: "active", startDate: START_DATE });
  await openAs(user, `/policies/${policy.id}`);

  await sees("Arranged");
});

test("a quote without offers links to its answers", async () => {
  const user = newClient();
  const quote = api.call(user, insuranceEndpoints.createQuote, {
    body: createSampleRequest("life", START_DATE, { age: 90 }),
  });
  await openAs(user, `/quotes/${quote.id}`);
  await tap("Edit answers");

  expect(screen).toHavePathname(`/quotes/${quote.id}/edit`);
});

test("the offer of a cancelled order can be priced again", async () => {
  const { user, policy } = orderReferenceOffer();
  api.call(user, insuranceEndpoints.cancelPolicy, { params: { id: policy.id } });
  await openAs(user, `/offers/${policy.offerId}`);
  await tap("Price it again");

  await sees("Take it out");
});

/** Returns the application's client. */
async function typeRejectionReason() {
  const { user } = orderReferenceOffer();
  const adviser = newClient({}, { role: "adviser" });
  const [item] = api.call(adviser, queueEndpoints.list).items;
  await openAs(adviser, `/staff/item/${item.id}`);
  await tap("Claim");
  await tap("Reject");
  await fill({ Reason: "Too many earlier claims" });
  return user;
}

test("closing a form sheet keeps its input when the user stays", async () => {
  await typeRejectionReason();
  await tap("Close");
  await tap("Stay");

  expect(screen.getByLabelText("Reason")).toHaveDisplayValue("Too many earlier claims");
});

test("closing a form sheet discards it when the user leaves", async () => {
  await typeRejectionReason();
  await tap("Close");
  await tap("Leave");

  doesNotSee("Reject and tell the client");
});

test("an adviser rejects an application with a reason", async () => {
  const user = await typeRejectionReason();
  await tap("Reject and tell the client");

  expect(api.call(user, insuranceEndpoints.listPolicies).items).toMatchObject([
    { status: "rejected", statusReason: "Too many earlier claims" },
  ]);
});

test("a policy recorded as held elsewhere removes the warning from Home", async () => {
  await openAs(newClient({ ownsCar: true }), "/policies/elsewhere?category=car");
  await fill({ Insurer: "Tisovka" });
  await tap("Save");

  await sees("Financial health");
  doesNotSee("We know of no policy for your car");
});

test("Contact insurer opens a Czech draft with the contract number", async () => {
  await reportClaim(true);

  expect(composeAsync).toHaveBeenCalledWith(
    expect.objectContaining({
      recipients: ["smlouvy@tisovka.example"],
      subject: "Oznámení škodné události ke smlouvě č. 7700123456",
    }),
  );
});

test("Contact insurer shows the draft to copy when the phone has no mail app", async () => {
  await reportClaim(false);

  await sees(/oznamuji škodnou událost ke smlouvě č\. 7700123456/);
});
