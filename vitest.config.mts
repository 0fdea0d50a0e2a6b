import { defineConfig } from "vitest/config";

export default defineConfig({
  resolve: { alias: { "@": import.meta.dirname } },
  test: {
    include: ["tests/{rules,api}/**/*.test.ts"],
    globalSetup: "tests/support/require-postgres.ts",
    setupFiles: "tests/support/seed-properties.ts",
    // Far from Prague, so that a day that slips through a time zone shows.
    env: { TZ: "America/New_York" },
    // Each worker opens up to 17 connections per server, and PostgreSQL allows 100 by default.
    maxWorkers: 3,
    testTimeout: 60_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 20_000 } },
  },
});
