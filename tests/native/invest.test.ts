import { expect, jest, test } from "@jest/globals";
import { screen, userEvent } from "@testing-library/react-native";
import { setStringAsync } from "expo-clipboard";
import { DYNAMIC_ANSWERS } from "@/dev/invest/sample-answers";
import { investEndpoints } from "@/shared/invest";
import { addCashback, confirmCashback } from "@/tests/fake-api/subjects/cashback";
import { addInvestmentAccount } from "@/tests/fake-api/subjects/invest";
import { api, fill, newClient, openAs, restart, sees, tap } from "./app";
import { phone } from "./phone";

jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn(async () => true) }));

async function openAsInvestor(path: string) {
  const user = newClient({}, { emailConfirmed: true });
  const account = addInvestmentAccount(api, user, 10_000);
  await openAs(user, path);
  return account;
}

test("a recurring deposit of 400 CZK is blocked in the form", async () => {
  await openAsInvestor("/invest/recurring");

  await fill({ "Monthly amount": "400" });
  await tap("Get the standing order code");

  await sees(/minimum 500 CZK/);
  expect(api.calls).not.toContain("PUT /invest/account/recurring");
});

test("the variable symbol is copied to the clipboard", async () => {
  const { variableSymbol } = await openAsInvestor("/invest/deposit");

  await tap("Copy: Variable symbol");

  expect(setStringAsync).toHaveBeenCalledWith(variableSymbol);
});

test("offline, the cached portfolio is shown and depositing is disabled", async () => {
  await openAsInvestor("/invest");
  api.outage = "unreachable";
  phone.isConnected = false;

  await restart("/invest");

  await sees(/on 10,000\sCZK paid in/);
  expect(screen.getByRole("button", { name: "Deposit" })).toBeDisabled();
});

test("the proposal names a missing reserve as the reason for its cap", async () => {
  const user = newClient({ savings: 0 });
  api.call(user, investEndpoints.saveAnswers, { body: DYNAMIC_ANSWERS });

  await openAs(user, "/invest/proposal");

  await sees("Why conservative");
  await sees("Your reserve is not complete");
});

test("a confirmed portfolio change returns to the Invest tab with the new model", async () => {
  await openAsInvestor("/invest");
  await tap(/^Change portfolio/);

  await tap("Switch to this portfolio");
  await sees("Switch your portfolio?");
  await tap("Switch to this portfolio");

  await sees("Portfolio value");
  await sees("Dynamic");
});

test("a share chip fills in the withdrawal amount", async () => {
  await openAsInvestor("/invest/withdraw");

  await userEvent.press(await screen.findByRole("radio", { name: "25%" }));

  await sees(/7,500\sCZK/);
});

test("a confirmed closing is shown on the Invest tab", async () => {
  await openAsInvestor("/invest");
  await tap(/^Withdraw or close/);

  await tap(/^Close the investment account/);
  await tap("Close account");

  await sees(/Your account is closing/);
});

test("the Cashback screen names both missing conditions of a payout", async () => {
  const user = newClient();
  addCashback(api, {
    userId: user.id,
    sourceType: "policy",
    sourceId: user.id,
    title: "Travel",
    amountCzk: 140,
  });
  confirmCashback(api, user.id);

  await openAs(user, "/cashback");

  await sees("Add a payout account");
  await sees(/You need 60\sCZK more/);
});
