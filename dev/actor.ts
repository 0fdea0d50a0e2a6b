import type { SignedIn } from "@/shared/accounts";
import { addressOf, type AnyInput, downloadedFile } from "@/shared/core/calls";
import type { Answer, Endpoint, FileContent, Sent } from "@/shared/core/endpoint";
import type { Language } from "@/shared/core/language";
import type { ErrorBody } from "@/shared/core/refusal";

export interface CallOptions {
  files?: FileContent[];
  idempotencyKey?: string;
  language?: Language;
}

/** Calls the API over HTTP. The answer is checked against its declaration, and a failure rejects with `CallFailure`. */
export type CallApi = <E extends Endpoint>(endpoint: E, input?: Sent<E> & CallOptions) => Promise<Answer<E>>;

/** Someone who is signed in, for sample data and tests. */
export type Actor = SignedIn & { call: CallApi };

export class CallFailure extends Error {
  readonly code: string;
  readonly fields?: Record<string, string>;

  constructor(
    readonly status: number,
    { error }: ErrorBody,
  ) {
    super(error.message);
    this.code = error.code;
    this.fields = error.fields;
  }
}

function formOf(files: FileContent[], fields: object = {}): FormData {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) if (value != null) form.append(name, String(value));
  for (const { name, mediaType, bytes } of files)
    form.append("file", new Blob([new Uint8Array(bytes)], { type: mediaType }), name);
  return form;
}

export function apiCaller(origin: string, accessToken?: string): CallApi {
  async function call(endpoint: Endpoint, input: AnyInput & CallOptions = {}): Promise<unknown> {
    const response = await fetch(`${origin}/api${addressOf(endpoint, input)}`, {
      method: endpoint.method,
      body: endpoint.files ? formOf(input.files ?? [], input.body) : JSON.stringify(input.body),
      headers: {
        "accept-language": input.language ?? "en",
        ...(!endpoint.files && { "content-type": "application/json" }),
        ...(accessToken && { authorization: `Bearer ${accessToken}` }),
        ...(input.idempotencyKey && { "idempotency-key": input.idempotencyKey }),
      },
    });
    if (!response.ok) throw new CallFailure(response.status, (await response.json()) as ErrorBody);
    if (!endpoint.output) return undefined;
    if (endpoint.output === "file")
      return downloadedFile((name) => response.headers.get(name), await response.arrayBuffer());
    const answer: unknown = await response.json();
    endpoint.output.parse(answer);
    return answer;
  }
  return call as CallApi;
}
