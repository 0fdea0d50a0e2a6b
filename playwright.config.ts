import { defineConfig } from "@playwright/test";
import { chromiumOptions } from "./tests/support/chromium";

export default defineConfig({
  testDir: "tests/e2e",
  globalSetup: "./tests/support/require-postgres.ts",
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: "list",
  use: {
    launchOptions: chromiumOptions(),
    viewport: { width: 390, height: 844 },
    locale: "en-GB",
    // Far from Prague, so that a day that slips through a time zone shows.
    timezoneId: "America/New_York",
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
  },
});
