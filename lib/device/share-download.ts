import { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from "axios";
import type { File } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { fetch } from "expo/fetch";
import { request } from "@/lib/api/request";
import { http } from "@/lib/api/transport";
import { parseFileName } from "@/shared/core/calls";
import type { FileEndpoint } from "@/shared/core/endpoint";
import { getSharedFile } from "./share-file";

// expo-file-system's own download cannot send a request body, so `expo/fetch` streams the response to a file.

function throwNetworkError(): never {
  throw new AxiosError("The download failed", AxiosError.ERR_NETWORK);
}

/** Deletes `file` if the stream or a write fails. */
async function writeStream(
  stream: ReadableStream<Uint8Array>,
  file: File,
  { onDownloadProgress }: InternalAxiosRequestConfig,
): Promise<void> {
  file.create({ intermediates: true, overwrite: true });
  const reader = stream.getReader();
  const handle = file.open();
  let loaded = 0;
  try {
    for (;;) {
      const { done, value: chunk } = await reader.read().catch(throwNetworkError);
      if (done) break;
      handle.writeBytes(chunk);
      loaded += chunk.length;
      onDownloadProgress?.({ loaded, bytes: chunk.length, lengthComputable: false });
    }
  } catch (error) {
    handle.close();
    file.delete();
    throw error;
  }
  handle.close();
}

/** An axios adapter. A successful response has empty `data`, since its body is in the shared file. */
async function downloadToSharedFile(config: InternalAxiosRequestConfig): Promise<AxiosResponse> {
  const response = await fetch(http.getUri(config), {
    method: config.method?.toUpperCase(),
    headers: config.headers.toJSON(true),
    body: config.data,
    signal: config.signal as AbortSignal,
  }).catch(throwNetworkError);
  const { status, statusText } = response;
  const head = { status, statusText, headers: Object.fromEntries(response.headers.entries()), config };
  if (!response.ok || !response.body) {
    const data = await response.arrayBuffer().catch(throwNetworkError);
    throw new AxiosError(`Status ${status}`, AxiosError.ERR_BAD_RESPONSE, config, undefined, {
      ...head,
      data,
    });
  }
  const name = parseFileName(response.headers.get("content-disposition") ?? "");
  await writeStream(response.body, getSharedFile(name), config);
  return { ...head, data: new ArrayBuffer(0) };
}

/** Like `shareFile`, for a response that may not fit in a phone's memory. */
export async function shareDownload(endpoint: FileEndpoint, input: { body: object }): Promise<void> {
  const { name, mediaType } = await request(endpoint, { ...input, adapter: downloadToSharedFile });
  await shareAsync(getSharedFile(name).uri, { mimeType: mediaType });
}
