import { expect, test } from "@jest/globals";
import { screen } from "@testing-library/react-native";
import { goalEndpoints } from "@/shared/goals";
import { GOAL_FORM_VALUES, GOAL_INPUT } from "@/tests/support/goals";
import { api, choose, fill, newClient, openAs, sees, tap } from "./app";

function createGoal(user) {
  return api.call(user, goalEndpoints.create, { body: GOAL_INPUT });
}

async function openGoal() {
  const user = newClient();
  await openAs(user, `/goals/${createGoal(user).id}`);
}

async function fillNewGoal(user, overrides = {}) {
  await openAs(user, "/goals/new");
  await fill({ ...GOAL_FORM_VALUES, ...overrides });
}

test("acceptance check 7: an eleventh active goal is refused", async () => {
  const user = newClient();
  for (let index = 0; index < 10; index++) createGoal(user);
  await fillNewGoal(user);

  await tap("Save goal");

  await sees(/at most 10 active goals/);
  expect(api.call(user, goalEndpoints.list).items).toHaveLength(10);
});

test("acceptance check 8: 120,000 CZK in 12 months is 10,000 CZK a month", async () => {
  await fillNewGoal(newClient());

  await tap("Save goal");

  await sees("Plan and progress");
  await sees("10,000 CZK");
});

test("a date less than a month away asks to be moved", async () => {
  await fillNewGoal(newClient(), { "Target date": "6. 2. 2027" });

  await tap("Save goal");

  await sees(/Please move the date/);
});

test("the offered later date fits the plan into the monthly surplus", async () => {
  await fillNewGoal(newClient({ monthlyExpenses: 44_000 }));

  await tap(/^Move to/);

  await sees("You will put aside 6,000 CZK a month");
});

test("health advice opens the form filled in from the profile", async () => {
  await openAs(newClient({ savings: 36_000 }), "/health/reserve");

  await tap("Make it a goal");

  expect(screen.getByLabelText("Target amount")).toHaveDisplayValue("90 000");
  expect(screen.getByLabelText("Already saved")).toHaveDisplayValue("36 000");
});

test("selecting an idea fills only the fields that the user has not changed", async () => {
  await openAs(newClient(), "/goals/new?idea=travel");
  await fill({ Name: "Camper van" });

  await choose("Car");

  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Camper van");
  expect(screen.getByLabelText("Target amount")).toHaveDisplayValue("300 000");
});

test("deselecting an idea clears its suggestions", async () => {
  await openAs(newClient(), "/goals/new?idea=travel");

  await choose("Travel");

  expect(screen.getByLabelText("Target amount")).toHaveDisplayValue("");
});

test("adding the remaining amount shows the celebration", async () => {
  await openGoal();

  await tap("Add money");
  await fill({ Amount: "120 000" });
  await tap("Save");

  await sees("You did it!");
});

test("a goal can be renamed in its last month", async () => {
  const user = newClient();
  const { id } = createGoal(user);
  api.today = "2027-12-20";
  await openAs(user, `/goals/${id}/edit`);

  await fill({ Name: "Bathroom" });
  await tap("Save goal");

  expect(api.call(user, goalEndpoints.list).items).toMatchObject([{ name: "Bathroom" }]);
});

test("an archived goal can be restored", async () => {
  await openGoal();
  await tap("Archive");

  await tap("Restore goal");

  await sees("On plan");
});

test("deleting the only goal returns to the empty list", async () => {
  await openGoal();

  await tap("Delete goal");
  await tap("Delete");

  await sees("No goals yet");
});
