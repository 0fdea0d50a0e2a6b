import { execFile } from "node:child_process";
import { promisify } from "node:util";
import { expect, test } from "vitest";

/** Applies the config plugins as prebuild does, without writing the native projects. */
async function introspectConfig() {
  const { stdout } = await promisify(execFile)("npx", ["expo", "config", "--type", "introspect", "--json"], {
    env: { ...process.env, EXPO_OFFLINE: "1" },
  });
  return JSON.parse(stdout);
}

test("the iOS app has no push notification entitlement", async () => {
  const { ios } = await introspectConfig();
  expect(ios.entitlements).toEqual({});
});
