import type { FileContent } from "@/shared/core/endpoint";

/** Downloads the file. */
export async function shareFile({ name, mediaType, bytes }: FileContent): Promise<void> {
  const href = URL.createObjectURL(new Blob([new Uint8Array(bytes)], { type: mediaType }));
  Object.assign(document.createElement("a"), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), 60_000);
}
