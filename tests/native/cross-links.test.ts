import { expect, test } from "@jest/globals";
import { screen } from "@testing-library/react-native";
import { goalEndpoints } from "@/shared/goals";
import { mortgageEndpoints } from "@/shared/mortgage";
import { GOAL_INPUT } from "@/tests/support/goals";
import { EXISTING_LOAN } from "@/tests/support/mortgage";
import { api, doesNotSee, newClient, openAs, sees, tap } from "./app";

function createMortgage(client, fixationEnd) {
  return api.call(client, mortgageEndpoints.createExisting, { body: { ...EXISTING_LOAN, fixationEnd } });
}

test("Home links to a mortgage whose fixation ends within six months", async () => {
  const client = newClient();
  const { id } = createMortgage(client, "2027-04-01");
  await openAs(client);

  await tap(/Mortgage fixation ends 1\sApril/);

  expect(screen).toHavePathname(`/mortgage/${id}`);
});

test("Home does not mention a fixation that ends in more than six months", async () => {
  const client = newClient();
  createMortgage(client, "2028-04-01");

  await openAs(client);

  await sees("Financial health");
  doesNotSee(/Mortgage fixation ends/);
});

test("advice links to the existing goal with the same idea", async () => {
  const client = newClient({ monthlyExpenses: 30_000, savings: 60_000 });
  const { id } = api.call(client, goalEndpoints.create, { body: { ...GOAL_INPUT, idea: "reserve" } });
  await openAs(client, "/health/reserve");

  await tap("Open your goal");

  expect(screen).toHavePathname(`/goals/${id}`);
});
