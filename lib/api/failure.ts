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

export function isRefusal(error: unknown, code?: string): error is ApiFailure & { kind: "refused" } {
  return error instanceof ApiFailure && error.kind === "refused" && (!code || error.code === code);
}

export function isUnreachable(error: unknown): boolean {
  return error instanceof ApiFailure && error.kind === "unreachable";
}
