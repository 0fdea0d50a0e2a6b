import { goals as cs } from "@/locales/cs/goals";
import { goals as en } from "@/locales/en/goals";
import { addMonths } from "@/shared/core/days";
import { goalEndpoints } from "@/shared/goals";
import { createGoal } from "@/tests/support/goals";
import { createInvestor } from "@/tests/support/invest";
import { test } from "./fixtures";

test("a client without goals", async ({ app, server, selectLanguage, captureScreen }) => {
  const t = selectLanguage({ cs, en });
  await app.openAs(await server.client({ monthlyExpenses: 42_000 }), "/goals");
  await captureScreen("goals-empty");
  await app.tap(t.newGoal);
  await captureScreen("goals-new");
  await app.choose(t.ideas.home.label);
  await captureScreen("goals-new-over-budget");
  await app.tap(t.form.submit);
  await app.text(t.detail.progress).waitFor();
  await captureScreen("goals-detail-new");
  await app.page.goBack();
  await captureScreen("goals-list-over-budget");
});

test("a client with goals in every state", async ({ app, server, selectLanguage, captureScreen }) => {
  const t = selectLanguage({ cs, en });
  const client = await createInvestor(server, { depositCzk: 80_000 });
  const startDate = server.clock.today();
  const createIdeaGoal = (idea, monthCount, overrides) =>
    createGoal(client, {
      idea,
      name: t.ideas[idea].name,
      targetDate: addMonths(startDate, monthCount),
      ...overrides,
    });
  const openGoal = (idea) => app.tap(new RegExp(`^${t.ideas[idea].name}`));

  const car = await createIdeaGoal("car", 36, { targetCzk: 180_000, accountSharePercent: 50 });
  await createIdeaGoal("reserve", 12, { savedCzk: 70_000 });
  await createIdeaGoal("children", 3, { targetCzk: 30_000, savedCzk: 24_000 });
  const travel = await createIdeaGoal("travel", 6, { targetCzk: 45_000 });
  await client.call(goalEndpoints.archive, { params: await createIdeaGoal("home", 60, {}) });
  for (const [index, amountCzk] of [9000, 6000, 20_000, 10_000].entries()) {
    server.clock.moveTo(addMonths(startDate, index + 1));
    for (const params of [car, travel])
      await client.call(goalEndpoints.addEntry, { params, body: { amountCzk } });
  }

  await app.openAs(client, "/goals");
  await app.tap(/\(1\)$/);
  await captureScreen("goals-list");
  for (const [idea, state] of Object.entries({
    reserve: "behind",
    children: "overdue",
    travel: "reached",
    home: "archived",
  })) {
    await openGoal(idea);
    await captureScreen(`goals-detail-${state}`);
    await app.page.goBack();
  }
  await openGoal("car");
  await captureScreen("goals-detail-ahead");
  await app.tap(selectLanguage({ cs: "Upravit", en: "Edit" }));
  await captureScreen("goals-edit");
  await app.page.goBack();
  await app.tap(t.addMoney);
  await captureScreen("goals-add-money");
});

test("a goal that is first opened offline", async ({ app, server, selectLanguage, captureScreen }) => {
  const client = await server.client();
  const { name } = await createGoal(client);
  await app.openAs(client, "/goals");
  await app.text(name).waitFor();
  await app.goOffline();
  await app.tap(new RegExp(`^${name}`));
  await app.text(selectLanguage({ cs, en }).detail.offline).waitFor();
  await captureScreen("goals-detail-offline");
});
