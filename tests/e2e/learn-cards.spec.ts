import { getCourse } from "@/content/learn";
import { common as commonCs } from "@/locales/cs/common";
import { learn as learnCs } from "@/locales/cs/learn";
import { common as commonEn } from "@/locales/en/common";
import { learn as learnEn } from "@/locales/en/learn";
import { expect, test } from "./fixtures";

/**
 * Runs in the page, because a Playwright action for each of several hundred steps is too slow.
 * Opens every step of the current lesson and returns the texts that overflow their box or the viewport.
 */
async function traverseLesson({ headings, quizStartIndex, labels }) {
  const overflowingTexts = new Set();

  function findByText(selector, text) {
    return [...document.querySelectorAll(selector)].find((element) => element.textContent === text);
  }

  function waitForFrame() {
    return new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
  }

  // A chart draws its SVG only after its container has been measured.
  async function waitForStep(heading) {
    const deadline = Date.now() + 15_000;
    const hasEmptyChart = () =>
      [...document.querySelectorAll("div[role=img]:empty")].some((chart) => chart.checkVisibility());
    while (!findByText("[role=heading]", heading) || hasEmptyChart()) {
      if (Date.now() > deadline) throw new Error(`Timed out waiting for the step "${heading}"`);
      await waitForFrame();
    }
  }

  function collectOverflow() {
    for (const element of document.querySelectorAll("[dir=auto]")) {
      const { left, right } = element.getBoundingClientRect();
      const isClipped = element.scrollWidth > element.clientWidth + 1;
      if (isClipped || left < -1 || right > innerWidth + 1) overflowingTexts.add(element.textContent);
    }
  }

  async function clickButton(label) {
    findByText("button", label).click();
    // React commits a click's updates in a microtask.
    await Promise.resolve();
  }

  for (const [index, heading] of headings.entries()) {
    await waitForStep(heading);
    collectOverflow();
    if (index >= quizStartIndex) {
      await clickButton(labels.reveal);
      collectOverflow();
    }
    await clickButton(findByText("button", labels.skipPlan) ? labels.skipPlan : labels.next);
  }
  await waitForStep(labels.result);
  collectOverflow();
  return [...overflowingTexts];
}

for (const [language, t, common] of [
  ["cs", learnCs, commonCs],
  ["en", learnEn, commonEn],
] as const) {
  test.describe(() => {
    test.use({ locale: language, viewport: { width: 320, height: 640 } });

    test(`every card and question fits 320 px in ${language}`, async ({ app, server }) => {
      const { lessons } = getCourse(language);
      const labels = {
        next: common.continue,
        reveal: t.quiz.reveal,
        skipPlan: t.plan.skip,
        result: t.result.title,
      };
      await app.openAs(await server.client(), `/learn/lesson/${lessons[0].id}`);
      await app.button(common.continue).waitFor();

      for (const { id, order, cards, quiz } of lessons) {
        const headings = [
          ...cards.map((card) => card.title ?? t.reader.takeaways),
          ...quiz.map(({ prompt }) => prompt),
        ];
        const overflowingTexts = await app.page.evaluate(traverseLesson, {
          headings,
          quizStartIndex: cards.length,
          labels,
        });
        expect.soft(overflowingTexts, `overflow in ${id}`).toEqual([]);
        await app.tap(order < lessons.length ? t.result.nextLesson : t.backToCourse);
      }
      await expect(app.text(t.hero.complete.title)).toBeVisible();
    });
  });
}
