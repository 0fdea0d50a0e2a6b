import { defineConfig } from "@playwright/test";
import browserTests from "@/playwright.config";

export default defineConfig(browserTests, {
  testDir: ".",
  testMatch: "*.screens.ts",
  globalSetup: "../support/require-postgres.ts",
  timeout: 600_000,
  projects: [
    { name: "light-en-390" },
    {
      name: "dark-cs-320",
      use: { colorScheme: "dark", locale: "cs-CZ", viewport: { width: 320, height: 640 } },
    },
  ],
});
