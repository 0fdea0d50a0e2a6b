import { request } from "@/lib/api/request";
import type { FileEndpoint } from "@/shared/core/endpoint";
import { shareFile } from "./share-file";

/** A page cannot write to the disk in every browser, so the response passes through memory. */
export async function shareDownload(endpoint: FileEndpoint, input: { body: object }): Promise<void> {
  await shareFile(await request(endpoint, input));
}
