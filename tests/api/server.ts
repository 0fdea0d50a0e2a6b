import { afterAll, beforeAll, beforeEach } from "vitest";
import { FIRST_DAY, startTestServer, type TestServer } from "@/tests/support/test-server";

/** One server for a test file. Each test starts on the same day. */
export function serverForFile(options?: Parameters<typeof startTestServer>[0]) {
  const server = {} as TestServer;
  beforeAll(async () => void Object.assign(server, await startTestServer(options)));
  beforeEach(() => server.clock.moveTo(FIRST_DAY));
  afterAll(() => server.stop());
  return server;
}
