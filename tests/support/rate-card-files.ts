import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import type { TestServer } from "./test-server";

/** Imports rate cards from a temporary directory. An object is written as JSON and a string unchanged. */
export async function importCardFiles(server: TestServer, contentsByName: Record<string, object | string>) {
  const directory = await mkdtemp(join(tmpdir(), "rate-cards-"));
  try {
    for (const [name, content] of Object.entries(contentsByName)) {
      await writeFile(join(directory, name), typeof content === "string" ? content : JSON.stringify(content));
    }
    return await server.loadRateCards(directory);
  } finally {
    await rm(directory, { recursive: true });
  }
}
