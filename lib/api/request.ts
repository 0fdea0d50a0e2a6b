import { currentSession, endSession, renewSession, type Session } from "@/lib/session";
import { accountEndpoints, type SignedIn } from "@/shared/accounts";
import type { AnyInput } from "@/shared/core/calls";
import type { Answer, Endpoint, Sent } from "@/shared/core/endpoint";
import { ApiFailure, isRefusal } from "./failure";
import { type Extras, callEndpoint } from "./transport";

/** The input may be left out where an endpoint takes none. */
export type InputOf<E extends Endpoint, More = unknown> = keyof Sent<E> extends never
  ? [input?: More]
  : [input: Sent<E> & More];

const renewals = new WeakMap<Session, Promise<void>>();

async function renew(session: Session): Promise<void> {
  try {
    const body = { refreshToken: session.refreshToken };
    await renewSession(session, (await callEndpoint(accountEndpoints.refresh, { body })) as SignedIn);
  } catch (error) {
    renewals.delete(session);
    // Only the server's own no signs the user out; a missing network does not.
    if (isRefusal(error, "signed_out") && currentSession() === session) await endSession();
    throw error;
  }
}

async function send(endpoint: Endpoint, input: AnyInput & Extras): Promise<unknown> {
  if (endpoint.access === "public") return callEndpoint(endpoint, input);
  const session = currentSession();
  if (!session) throw new ApiFailure("unreachable");
  try {
    return await callEndpoint(endpoint, input, session.accessToken);
  } catch (error) {
    if (!isRefusal(error, "signed_out")) throw error;
    // Every call that met this expired token shares one refresh.
    if (!renewals.has(session) && currentSession() === session) renewals.set(session, renew(session));
    await renewals.get(session);
    const renewed = currentSession();
    if (renewed?.userId !== session.userId) throw error;
    return callEndpoint(endpoint, input, renewed.accessToken);
  }
}

/** Calls the API as the signed-in user. It rejects with an `ApiFailure`. */
export function request<E extends Endpoint>(endpoint: E, ...[input]: InputOf<E, Extras>): Promise<Answer<E>> {
  return send(endpoint, (input ?? {}) as AnyInput) as Promise<Answer<E>>;
}
