import { resolve } from "node:path";
import { defineConfig } from "vitest/config";

export default defineConfig({
  resolve: { alias: { "@": resolve(import.meta.dirname, "../..") } },
  test: {
    include: ["tests/faults/*.test.ts"],
    reporters: "verbose",
    testTimeout: 330_000,
    hookTimeout: 600_000,
  },
});
