import { type AxiosAdapter, type AxiosRequestConfig, type AxiosResponse, create, isAxiosError } from "axios";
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
  /** Replaces the default adapter, which holds the whole response in memory. */
  adapter?: AxiosAdapter;
}

/** A large transfer on a slow connection takes long, so it times out only after `TIMEOUT_MS` without progress. */
function requestWithStallTimeout(
  config: AxiosRequestConfig,
  onProgress?: Extras["onProgress"],
): Promise<AxiosResponse> {
  const controller = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;

  function restartTimer(): void {
    clearTimeout(timer);
    timer = setTimeout(() => controller.abort(), TIMEOUT_MS);
  }

  restartTimer();
  return http
    .request({
      ...config,
      timeout: 0,
      signal: controller.signal,
      onDownloadProgress: restartTimer,
      onUploadProgress({ progress = 0 }) {
        restartTimer();
        onProgress?.(progress);
      },
    })
    .finally(() => clearTimeout(timer));
}

function createFormData({ body, files = [] }: AnyInput & Extras): FormData {
  const data = new FormData();
  for (const [name, value] of Object.entries(body ?? {})) if (value != null) data.append(name, String(value));
  for (const { blob, uri, name, mediaType } of files) {
    // React Native streams the file from `uri`.
    data.append("file", blob ?? ({ uri, name, type: mediaType } as unknown as Blob), name);
  }
  return data;
}

function sendRequest(
  endpoint: Endpoint,
  config: AxiosRequestConfig,
  input: AnyInput & Extras,
): Promise<AxiosResponse> {
  if (endpoint.files) {
    const headers = { ...config.headers, "content-type": "multipart/form-data" };
    return requestWithStallTimeout({ ...config, headers, data: createFormData(input) }, input.onProgress);
  }
  return endpoint.output === "file" ? requestWithStallTimeout(config) : http.request(config);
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
export async function callEndpoint(
  endpoint: Endpoint,
  input: AnyInput & Extras,
  accessToken?: string,
): Promise<unknown> {
  const config: AxiosRequestConfig = {
    method: endpoint.method,
    url: addressOf(endpoint, input),
    data: input.body,
    adapter: input.adapter,
    responseType: endpoint.output === "file" ? "arraybuffer" : "json",
    headers: {
      "accept-language": chosenLanguage(),
      authorization: accessToken && `Bearer ${accessToken}`,
      "idempotency-key": input.idempotencyKey,
    },
  };
  try {
    const response = await sendRequest(endpoint, config, input);
    const daysAhead = daysBetween(pragueDay(new Date()), String(response.headers[TODAY_HEADER])) || 0;
    useConnection.setState({ daysAhead });
    if (endpoint.output === "file") return downloadedFile((name) => response.headers[name], response.data);
    return endpoint.output && response.data;
  } catch (error) {
    throw convertAxiosError(error);
  }
}
