import { learnEndpoints } from "@/shared/learn";
import { getLesson } from "@/tests/support/learn";
import { expect, test } from "./fixtures";

async function advanceSteps(app, stepCount) {
  for (let index = 0; index < stepCount; index++) await app.tap("Continue");
}

async function submitAnswer(app, expectedResult) {
  await app.tap("Check");
  await expect(app.text(expectedResult)).toBeVisible();
  await app.tap("Continue");
}

async function listReadLessonIds(client) {
  const { items } = await client.call(learnEndpoints.listLessons);
  return items.filter(({ readAt }) => readAt).map(({ id }) => id);
}

test("a question missed in a lesson returns in the next day's review", async ({ app, server }) => {
  const client = await server.client({ savings: 100_000 });
  const { cards, quiz } = getLesson("inflation");
  const toolIndex = cards.findIndex(({ kind }) => kind === "tool");
  await app.openAs(client, "/learn");

  await test.step("read the cards and move the tool", async () => {
    await app.tap(/^Up next/);
    await advanceSteps(app, toolIndex);
    await app.fill({ "Yearly inflation": "3", "Interest after tax": "0", Time: "20" });
    // 100,000 CZK of the profile's savings / 1.03^20
    await expect(app.text(/will buy what 55,368\sCZK buys today/)).toBeVisible();
    await advanceSteps(app, cards.length - toolIndex);
  });

  await test.step("miss the first of four questions", async () => {
    await app.choose("I can buy about 4% more");
    await submitAnswer(app, "We will ask again tomorrow.");
    await app.fill({ "Your estimate": "58000" });
    await submitAnswer(app, "That’s right.");
    for (const { text } of quiz[2].items) await app.tick(text);
    await submitAnswer(app, "That’s right.");
    await app.choose("Prices rise more slowly");
    await submitAnswer(app, "That’s right.");
    await expect(app.text("3 of 4 right")).toBeVisible();
    await expect.poll(() => listReadLessonIds(client)).toEqual(["inflation"]);
  });

  await test.step("review it a day later", async () => {
    server.clock.moveTo("2027-01-08");
    await app.open("/learn");
    await app.tap(/^1 question to revisit/);
    await app.choose("I can buy about 2% less");
    await submitAnswer(app, "That’s right.");
    await expect(app.text(/Next review: 11\sJanuary/)).toBeVisible();
  });
});

test("an unopened lesson is read offline and syncs after reconnecting", async ({ app, server }) => {
  const client = await server.client();
  const { title, cards, quiz } = getLesson("bonds");
  await app.openAs(client, "/learn");
  await expect(app.text("The whole course is saved on this device")).toBeVisible();
  await app.goOffline();

  await app.tap(/How money grows/);
  await app.tap(new RegExp(title));
  await advanceSteps(app, cards.length);
  for (const { prompt } of quiz) {
    await expect(app.text(prompt)).toBeVisible();
    await app.tap("I don’t know");
    await app.tap("Continue");
  }
  await expect(app.text("Lesson complete")).toBeVisible();
  expect(await listReadLessonIds(client)).toEqual([]);

  await app.page.context().setOffline(false);
  await expect.poll(() => listReadLessonIds(client)).toEqual(["bonds"]);
});

test("the last lesson's answers become a plan that downloads as a PDF", async ({ app, server }) => {
  const client = await server.client();
  const planIndex = getLesson("your-plan").cards.findIndex(({ kind }) => kind === "plan");
  await app.openAs(client, `/learn/lesson/your-plan?step=${planIndex}`);
  await app.fill({ "How much each month?": "2 500" });
  await app.tap("Save my plan");
  await expect.poll(async () => (await client.call(learnEndpoints.getProgress)).plan).not.toBeNull();

  await app.open("/learn/plan");
  await expect(app.text(/^2,500\sCZK$/)).toBeVisible();
  const file = await app.downloadFile("Share as a PDF");
  expect(file.name).toBe("My investment plan.pdf");
});
