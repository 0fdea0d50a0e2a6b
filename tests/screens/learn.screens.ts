import { getCourse } from "@/content/learn";
import { common as commonCs } from "@/locales/cs/common";
import { learn as cs } from "@/locales/cs/learn";
import { common as commonEn } from "@/locales/en/common";
import { learn as en } from "@/locales/en/learn";
import type { Language } from "@/shared/core/language";
import { learnEndpoints } from "@/shared/learn";
import { createAnswerEvent, createEvent, getLesson } from "@/tests/support/learn";
import { test as screensTest } from "./fixtures";

const test = screensTest.extend<{ language: Language; t: typeof en; common: typeof commonEn }>({
  language: ({ selectLanguage }, provide) => provide(selectLanguage({ cs: "cs", en: "en" })),
  t: ({ selectLanguage }, provide) => provide(selectLanguage({ cs, en })),
  common: ({ selectLanguage }, provide) => provide(selectLanguage({ cs: commonCs, en: commonEn })),
});

/** Returns the path of the first card or question that matches `predicate`. */
function findStepPath(predicate) {
  const steps = getCourse("en").lessons.flatMap(({ id, cards, quiz }) =>
    [...cards, ...quiz].map((step, index) => ({ step, path: `/learn/lesson/${id}?step=${index}` })),
  );
  return steps.find(({ step }) => predicate(step)).path;
}

test("empty states", async ({ app, server, t, common, captureScreen }) => {
  await app.openAs(await server.client(), "/learn");
  await captureScreen("learn-new");
  const screens = {
    review: t.review.title,
    bookmarks: t.bookmarks.title,
    plan: t.plan.title,
    search: common.search,
  };
  for (const [name, label] of Object.entries(screens)) {
    await app.tap(label);
    await captureScreen(`learn-${name}-empty`);
    await app.tap(common.back);
  }
});

test("a course in progress", async ({ app, server, t, common, captureScreen }) => {
  const client = await server.client({ dependants: 1 });
  const events = [
    ...getCourse("en")
      .lessons.slice(0, 5)
      .map(({ id }) => createEvent("read", { lessonId: id }, "2027-01-05")),
    createAnswerEvent(false, "2027-01-05"),
    createEvent("bookmark", { isBookmarked: true }),
    createEvent("bookmark", { lessonId: "fees", isBookmarked: true }),
    createEvent("position", { lessonId: "compounding", stepIndex: 5 }),
  ];
  await client.call(learnEndpoints.recordProgress, { body: { events } });
  await app.openAs(client, "/learn");
  await captureScreen("learn-overview");
  for (const name of ["bookmarks", "glossary"]) {
    await app.tap(t[name].title);
    await captureScreen(`learn-${name}`);
    await app.tap(common.back);
  }
  await app.tap(common.search);
  await app.fill({ [t.search.label]: "etf" });
  await captureScreen("learn-search");
  await app.tap(common.back);
  await app.tap(t.review.title);
  await app.page.getByRole("radio", { name: /4/ }).click();
  await captureScreen("learn-review");
  await app.tap(t.quiz.check);
  await captureScreen("learn-review-answered");
  await app.tap(common.continue);
  await captureScreen("learn-review-complete");
});

test("a whole lesson", async ({ app, server, language, t, common, captureScreen }) => {
  const { id, cards, quiz } = getLesson("reserve-first", language);
  await app.openAs(await server.client(), `/learn/lesson/${id}`);
  for (const { kind } of cards) {
    await captureScreen(`learn-card-${kind}`);
    if (kind === "idea") {
      await app.page.getByRole("link").filter({ visible: true }).first().click();
      await captureScreen("learn-term");
      await app.tap(common.close);
    }
    await app.tap(common.continue);
  }
  for (const { kind } of quiz) {
    if (kind === "order") await app.page.getByRole("checkbox").first().click();
    await captureScreen(`learn-question-${kind}`);
    await app.tap(t.quiz.reveal);
    await captureScreen(`learn-question-${kind}-revealed`);
    await app.tap(common.continue);
  }
  await captureScreen("learn-result");
});

test("visuals", async ({ app, server, captureScreen }) => {
  const client = await server.client();
  for (const kind of ["bars", "line", "columns", "dots", "seesaw", "comparison"]) {
    await app.openAs(
      client,
      findStepPath(({ visual }) => visual?.kind === kind),
    );
    await captureScreen(`learn-visual-${kind}`);
  }
});

test("exercises", async ({ app, server, language, t, captureScreen }) => {
  await app.openAs(
    await server.client(),
    findStepPath(({ kind }) => kind === "scam"),
  );
  await app.page.getByRole("checkbox").nth(1).click();
  await captureScreen("learn-scam");
  await app.tap(t.scam.reveal);
  await captureScreen("learn-scam-revealed");

  const { id, cards } = getLesson("saving-investing-gambling", language);
  const cardIndex = cards.findIndex(({ kind }) => kind === "sort");
  await app.open(`/learn/lesson/${id}?step=${cardIndex}`);
  for (const group of cards[cardIndex].groups) await app.tap(group);
  await captureScreen("learn-sort");
});

test("the plan", async ({ app, server, t, captureScreen }) => {
  await app.openAs(
    await server.client({ dependants: 1 }),
    findStepPath(({ kind }) => kind === "plan"),
  );
  await captureScreen("learn-card-plan");
  await app.open("/learn/plan");
  await app.tap(t.plan.create);
  await captureScreen("learn-plan-edit");
  await app.tap(t.plan.save);
  await app.button(t.plan.share).waitFor();
  await captureScreen("learn-plan");
});
