import { expect, test } from "@jest/globals";
import { fireEvent, screen } from "@testing-library/react-native";
import { addUser } from "@/tests/fake-api/subjects/accounts";
import { api, choose, fill, newClient, open, openAs, sees, settle, tap } from "./app";

/** Queries by label, because a tab's role is "button" on iOS and "tab" on Android. */
async function selectTab(label: string) {
  fireEvent.press(screen.getByLabelText(label));
  await settle();
}

test("acceptance check 1: sign-up and onboarding lead to a score and no contracts, policies or goals", async () => {
  await open();
  await tap("Create an account");
  await fill({ "Full name": "Jana Nováková", "E-mail": "jana@opora.example", Password: "zelena stodola" });
  await tap("Create an account");

  await fill({ "Your age": "34" });
  await tap("Continue");
  await fill({ "Net monthly income": "50 000", "Monthly expenses": "30000" });
  await tap("Continue");
  await fill({ Savings: "36000", "Debts in total": "0" });
  await tap("Continue");
  await choose("No", 0);
  await choose("No", 1);
  await tap("Show my score");

  // The reserve scores 40 and weighs 25 %; every other area scores 100.
  await sees(/^85/);
  // The Contracts tab also lists policies.
  await selectTab("Contracts");
  await sees("No contracts yet");
  await selectTab("Goals");
  await sees("No goals yet");
});

test("acceptance check 11: a car without a policy is at risk and links to car insurance", async () => {
  await openAs(newClient({ ownsCar: true }));
  await sees(/At risk: property protection/i);

  await tap(/Property protection/);
  await tap("Compare car insurance");

  expect(screen).toHavePathname("/insurance/car/quote");
});

test.each([
  ["30 000", /That leaves 20,000\sCZK a month/],
  ["52 000", /You spend 2,000\sCZK more than you earn/],
])("onboarding shows the balance of a 50,000 income and expenses of %s", async (expenses, expected) => {
  await openAs(addUser(api));
  await fill({ "Your age": "34" });
  await tap("Continue");

  await fill({ "Net monthly income": "50 000", "Monthly expenses": expenses });

  await sees(expected);
});
