import type { Endpoint, FileContent } from "./endpoint";

/** Any endpoint's input, for the code that carries it. */
export interface AnyInput {
  params?: Record<string, string | number>;
  query?: Record<string, string | number | boolean | null | undefined>;
  body?: object;
}

/** The path and query string of a call, under `/api`. */
export function addressOf({ path }: Endpoint, { params = {}, query = {} }: AnyInput): string {
  const filled = path.replace(/:(\w+)/g, (_match, name: string) => encodeURIComponent(params[name] ?? ""));
  const given = Object.entries(query).flatMap(([name, value]) =>
    value == null ? [] : [[name, String(value)]],
  );
  return given.length > 0 ? `${filled}?${new URLSearchParams(given)}` : filled;
}

/** Reads the file name from a `Content-Disposition` header. */
export function parseFileName(disposition: string): string {
  const encoded = /filename\*=UTF-8''([^;]+)/i.exec(disposition)?.[1];
  return encoded ? decodeURIComponent(encoded) : (/filename="?([^"]+)/.exec(disposition)?.[1] ?? "Opora");
}

export function downloadedFile(header: (name: string) => unknown, content: ArrayBuffer): FileContent {
  const name = parseFileName(String(header("content-disposition")));
  return { name, mediaType: String(header("content-type")), bytes: new Uint8Array(content) };
}
