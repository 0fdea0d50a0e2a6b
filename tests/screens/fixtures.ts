import { AxeBuilder } from "@axe-core/playwright";
import { loadSamples } from "@/dev/seed";
import type { SeedContext } from "@/dev/seed/context";
import { languageOf } from "@/shared/core/language";
import type { App } from "@/tests/e2e/app";
import { expect, test as browserTest } from "@/tests/e2e/fixtures";

interface Fixtures {
  /** Picks the project's language from two, such as two locale files. */
  selectLanguage: <Text>(textsByLanguage: { cs: Text; en: Text }) => Text;
  /** Saves the whole screen to screens/, and checks it for overflow and with axe. */
  captureScreen: (name: string, app?: App) => Promise<void>;
}

/** Runs in the page. */
function measure() {
  const shown = [...document.querySelectorAll("div")].filter(
    (box) => box.checkVisibility() && !box.closest("[aria-hidden=true]"),
  );
  const scrolls = (box, way) => ["auto", "scroll"].includes(getComputedStyle(box)[way]);
  const inCarousel = (box) => box && (scrolls(box, "overflowX") || inCarousel(box.parentElement));
  return {
    hiddenHeight: Math.max(
      0,
      ...shown.filter((box) => scrolls(box, "overflowY")).map((box) => box.scrollHeight - box.clientHeight),
    ),
    overflowing: shown
      .filter((box) => box.dir && box.getBoundingClientRect().right > innerWidth + 1 && !inCarousel(box))
      .map((box) => box.textContent),
  };
}

export const test = browserTest.extend<Fixtures, { seed: SeedContext }>({
  seed: [
    async ({ server }, provide) => provide(await loadSamples(server)),
    { scope: "worker", timeout: 300_000 },
  ],
  selectLanguage: ({ locale }, provide) => provide((textsByLanguage) => textsByLanguage[languageOf(locale)]),
  captureScreen: ({ app }, provide, { project }) =>
    provide(async (name, { page } = app) => {
      await expect(page.getByRole("main", { includeHidden: true })).toBeAttached({ timeout: 90_000 });
      const skeletons = page.getByRole("progressbar", { name: /^(Loading|Načítáme)$/ });
      await expect(skeletons).toHaveCount(0);
      // In this time a sheet fades in, or the screen's own skeleton replaces the router's.
      await page.waitForTimeout(400);
      await expect(skeletons).toHaveCount(0);
      const viewport = page.viewportSize();
      const { hiddenHeight, overflowing } = await page.evaluate(measure);
      await page.setViewportSize({ ...viewport, height: Math.min(3000, viewport.height + hiddenHeight) });
      await page.screenshot({ path: `screens/${project.name}/${name}.png` });
      const { violations } = await new AxeBuilder({ page })
        .setLegacyMode()
        .options({ resultTypes: ["violations"] })
        .analyze();
      await page.setViewportSize(viewport);

      const serious = violations.filter(({ impact }) => impact === "serious" || impact === "critical");
      expect
        .soft(
          serious.map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`),
          `axe on ${name}`,
        )
        .toEqual([]);
      expect.soft(overflowing, `overflow on ${name}`).toEqual([]);
    }),
});
