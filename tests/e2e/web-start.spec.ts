import { getScriptSizes, MAX_INITIAL_SCRIPT_KB, ROUTER_CHUNK_URL } from "@/tests/support/web-build";
import { expect, test } from "./fixtures";

test("the scripts of index.html fit the first-load budget", () => {
  expect(getScriptSizes().initialKb).toBeLessThanOrEqual(MAX_INITIAL_SCRIPT_KB);
});

test("Welcome is usable while the router chunk is still downloading", async ({ app, page }) => {
  const pendingRoutes = [];
  await page.route(ROUTER_CHUNK_URL, (route) => pendingRoutes.push(route));
  await app.open();
  await app.tap("Čeština");
  await app.tap("Přihlásit se");
  await expect(page.getByRole("progressbar")).toBeVisible();

  await pendingRoutes[0].continue();
  await expect(app.field("Heslo")).toBeVisible();
});

test("the browser's Back returns from the first route to Welcome", async ({ app, page }) => {
  await app.open();
  await app.tap("Create an account");
  await expect(app.field("Full name")).toBeVisible();
  await page.goBack();
  await expect(app.button("Čeština")).toBeVisible();
});

test("the Back button returns from the first route to Welcome", async ({ app, page }) => {
  await app.open();
  await app.tap("Sign in");
  await app.tap("Back");
  await expect(app.button("Čeština")).toBeVisible();
  await expect(page).toHaveURL(/\/welcome$/);
});

test("a route opens offline once Welcome has loaded", async ({ app, page }) => {
  await Promise.all([page.waitForRequest(ROUTER_CHUNK_URL), app.open()]);
  await app.goOffline();
  await app.tap("Sign in");
  await expect(app.field("Password")).toBeVisible();
});

test("Retry recovers from a chunk that a new release has removed", async ({ app, page }) => {
  await page.route(ROUTER_CHUNK_URL, (route) => route.fulfill({ status: 404 }));
  await app.open();
  await app.tap("Sign in");
  await expect(app.text("We could not load this")).toBeVisible();

  await page.unroute(ROUTER_CHUNK_URL);
  await app.tap("Retry");
  await expect(app.field("Password")).toBeVisible();
});

test("unvisited tabs show their data offline", async ({ app, server }) => {
  await server.loadRateCards();
  await app.openAs(await server.client());
  await expect(app.text("Financial health")).toBeVisible();
  await app.goOffline();

  for (const [tab, expectedText] of [
    ["Products", "Travel insurance"],
    ["Contracts", "No contracts yet"],
    ["Invest", "Tell us about yourself"],
    ["Goals", "No goals yet"],
  ]) {
    await app.tab(tab);
    await expect(app.text(expectedText)).toBeVisible();
  }
});
