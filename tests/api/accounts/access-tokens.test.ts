import { afterEach, expect, test, vi } from "vitest";
import { accountEndpoints } from "@/shared/accounts";
import { serverForFile } from "@/tests/api/server";

const server = serverForFile({ settings: { PROCESS_TYPE: "api" } });

afterEach(() => vi.useRealTimers());

test("an access token expires after 15 minutes", async () => {
  const client = await server.client();
  const issuedAt = Date.now();
  vi.setSystemTime(issuedAt + 14 * 60_000);
  await client.call(accountEndpoints.me);

  vi.setSystemTime(issuedAt + 15 * 60_000 + 1000);

  await expect(client.call(accountEndpoints.me)).rejects.toMatchObject({ code: "signed_out" });
});
