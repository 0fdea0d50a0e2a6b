import { test as base, type BrowserContextOptions, expect } from "@playwright/test";
import { expoProxy } from "@/dev/expo-proxy";
import { serveWebBuild } from "@/server/core/web-build";
import { FIRST_DAY, startTestServer, type TestServer } from "@/tests/support/test-server";
import { type App, createAppDriver } from "./app";

export { expect };

export const WIDE_WINDOW = { viewport: { width: 1280, height: 800 } };

/** The production build, or with EXPO_URL a running Expo dev server, which spares the build while writing a test. */
const createWebHandler = () =>
  process.env.EXPO_URL ? expoProxy(process.env.EXPO_URL) : serveWebBuild("dist/web");

interface Fixtures {
  app: App;
  /** Opens another person's browser. */
  anotherApp: (options?: BrowserContextOptions) => Promise<App>;
}

async function watched(page, server) {
  // Keeps a dev server from reloading the page in the middle of a test.
  if (process.env.EXPO_URL) await page.routeWebSocket(/./, () => undefined);
  return createAppDriver(page, server.origin);
}

/** Tests of one worker share a server, so each makes its own users. A console error fails a test. */
export const test = base.extend<Fixtures, { server: TestServer }>({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, provide) => {
      const server = await startTestServer({ web: createWebHandler() });
      await provide(server);
      await server.stop();
    },
    { scope: "worker" },
  ],
  async app({ page, server }, provide) {
    server.clock.moveTo(FIRST_DAY);
    const app = await watched(page, server);
    await provide(app);
    expect(app.errors).toEqual([]);
  },
  async anotherApp({ browser, server }, provide) {
    const apps: App[] = [];
    await provide(async (options) => {
      const app = await watched(await (await browser.newContext(options)).newPage(), server);
      apps.push(app);
      return app;
    });
    for (const { page } of apps) await page.context().close();
    expect(apps.flatMap(({ errors }) => errors)).toEqual([]);
  },
});
