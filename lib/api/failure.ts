import { isAxiosError } from "axios";
import { errorBodySchema } from "@/shared/core/refusal";

/** A call that did not succeed. Only a refusal (4xx) has a message that is meant for the user. */
export class ApiFailure extends Error {
  constructor(
    readonly kind: "refused" | "server" | "unreachable",
    message: string = kind,
    readonly status?: number,
    readonly code?: string,
    readonly fields: Record<string, string> = {},
  ) {
    super(message);
  }
}

export function asFailure(error: unknown): unknown {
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

export function isRefusal(error: unknown, code?: string): error is ApiFailure & { kind: "refused" } {
  return error instanceof ApiFailure && error.kind === "refused" && (!code || error.code === code);
}

export function isUnreachable(error: unknown): boolean {
  return error instanceof ApiFailure && error.kind === "unreachable";
}
