import type { Answer, Endpoint, FileContent, Received, Role } from "@/shared/core/endpoint";
import type { Language } from "@/shared/core/language";
import type { Scope } from "./services";

export interface Caller {
  id: string;
  role: Role;
  sessionId: string;
}

/** Finds who holds an access token, or refuses. */
export type Authenticate = (token: string) => Promise<Caller>;

/** A checked request. It is also the `Scope` to hand to actions. */
export type Call<E extends Endpoint> = Scope &
  Received<E> & {
    user: E["access"] extends "public" ? undefined : Caller;
    language: Language;
    files: FileContent[];
    /** Known for public calls only, which are limited by it. */
    ip: string;
  };

/** A download that is produced while it is sent. */
export interface FileStream {
  name: string;
  mediaType: string;
  chunks: AsyncIterable<Uint8Array>;
}

type RouteResult<E extends Endpoint> = Answer<E> | (E["output"] extends "file" ? FileStream : never);

export interface Route {
  endpoint: Endpoint;
  handle: (call: Call<Endpoint>) => unknown;
  transaction: boolean;
}

/** Anything but a GET runs in one transaction, which a thrown refusal rolls back. */
export function defineRoute<E extends Endpoint>(
  endpoint: E,
  handle: (call: Call<E>) => RouteResult<E> | Promise<RouteResult<E>>,
  { transaction = endpoint.method !== "GET" }: { transaction?: boolean } = {},
): Route {
  return { endpoint, handle: handle as Route["handle"], transaction };
}
