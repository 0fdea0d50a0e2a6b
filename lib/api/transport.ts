import { type AxiosRequestConfig, type AxiosResponse, create, isAxiosError } from "axios";
import { useConnection } from "@/lib/connection";
import { apiOrigin } from "@/lib/device/api-origin";
import type { PickedFile } from "@/lib/device/pick-file";
import { chosenLanguage } from "@/lib/preferences";
import { addressOf, type AnyInput, downloadedFile } from "@/shared/core/calls";
import { daysBetween, pragueDay } from "@/shared/core/days";
import { type Endpoint, TODAY_HEADER } from "@/shared/core/endpoint";
import { errorBodySchema } from "@/shared/core/refusal";
import { ApiFailure } from "./failure";

const TIMEOUT_MS = 20_000;

export const http = create({ baseURL: `${apiOrigin}/api`, timeout: TIMEOUT_MS });

export interface Extras {
  files?: PickedFile[];
  /** How much of an upload is sent, from 0 to 1. */
  onProgress?: (part: number) => void;
  idempotencyKey?: string;
}

/** A large file on a slow line takes long, so an upload times out only when it stalls. */
async function upload(
  config: AxiosRequestConfig,
  { body, files = [], onProgress }: AnyInput & Extras,
): Promise<AxiosResponse> {
  const data = new FormData();
  for (const [name, value] of Object.entries(body ?? {})) if (value != null) data.append(name, String(value));
  for (const { blob, uri, name, mediaType } of files) {
    // A phone streams the file from its address.
    data.append("file", blob ?? ({ uri, name, type: mediaType } as unknown as Blob), name);
  }
  const stalled = new AbortController();
  let timer = setTimeout(() => stalled.abort(), TIMEOUT_MS);
  return http
    .request({
      ...config,
      data,
      headers: { ...config.headers, "content-type": "multipart/form-data" },
      timeout: 0,
      signal: stalled.signal,
      onUploadProgress({ progress = 0 }) {
        clearTimeout(timer);
        timer = setTimeout(() => stalled.abort(), TIMEOUT_MS);
        onProgress?.(progress);
      },
    })
    .finally(() => clearTimeout(timer));
}

function convertAxiosError(error: unknown): unknown {
  if (!isAxiosError(error)) return error;
  if (!error.response) return new ApiFailure("unreachable");
  const { status, data, headers, config } = error.response;
  const isJsonAsBytes =
    config.responseType === "arraybuffer" && String(headers["content-type"]).includes("json");
  const body = errorBodySchema.safeParse(
    isJsonAsBytes ? JSON.parse(new TextDecoder().decode(data)) : data,
  ).data;
  if (status >= 500 || !body) return new ApiFailure("server", undefined, status);
  return new ApiFailure("refused", body.error.message, status, body.error.code, body.error.fields);
}

/** One attempt at a call. */
export async function transmit(
  endpoint: Endpoint,
  input: AnyInput & Extras,
  accessToken?: string,
): Promise<unknown> {
  const config: AxiosRequestConfig = {
    method: endpoint.method,
    url: addressOf(endpoint, input),
    data: input.body,
    responseType: endpoint.output === "file" ? "arraybuffer" : "json",
    headers: {
      "accept-language": chosenLanguage(),
      authorization: accessToken && `Bearer ${accessToken}`,
      "idempotency-key": input.idempotencyKey,
    },
  };
  try {
    const response = await (endpoint.files ? upload(config, input) : http.request(config));
    const daysAhead = daysBetween(pragueDay(new Date()), String(response.headers[TODAY_HEADER])) || 0;
    useConnection.setState({ daysAhead });
    if (endpoint.output === "file") return downloadedFile((name) => response.headers[name], response.data);
    return endpoint.output && response.data;
  } catch (error) {
    throw convertAxiosError(error);
  }
}
