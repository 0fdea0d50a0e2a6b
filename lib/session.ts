import { create } from "zustand";
import type { SignedIn } from "@/shared/accounts";
import type { Role } from "@/shared/core/endpoint";
import { clearCache, restoreCache } from "./cache";
import { secrets } from "./device/secrets";
import { newStorageKey, openPrivateStorage, wipePrivateStorage } from "./private-storage";

export interface Session {
  userId: string;
  /** Only decides what is shown. The server enforces it. */
  role: Role;
  accessToken: string;
  refreshToken: string;
  storageKey: string;
}

/** Something on the device that belongs to the signed-in user, beside the cache. */
interface UserState {
  /** Reads it from the private storage, before the first screen. */
  restore?: () => unknown;
  /** Sends what the server does not have yet, before a sign-out. Rejects if it cannot. */
  send?: () => Promise<void>;
  forget: () => unknown;
}

const SECRET_NAME = "session";
const userStates: UserState[] = [];

export const useSession = create<{ session: Session | null }>(() => ({ session: null }));

export function currentSession(): Session | null {
  return useSession.getState().session;
}

export function keepWithSession(state: UserState): void {
  userStates.push(state);
}

async function open(session: Session): Promise<void> {
  await openPrivateStorage(session.userId, session.storageKey);
  await Promise.all([restoreCache(), ...userStates.map((state) => state.restore?.())]);
  useSession.setState({ session });
}

export async function hasStoredSession(): Promise<boolean> {
  return Boolean(await secrets.read(SECRET_NAME));
}

export async function restoreSession(): Promise<void> {
  const stored = await secrets.read(SECRET_NAME);
  if (stored) await open(JSON.parse(stored) as Session);
}

export async function startSession({ accessToken, refreshToken, user }: SignedIn): Promise<void> {
  const session = {
    userId: user.id,
    role: user.role,
    accessToken,
    refreshToken,
    storageKey: await newStorageKey(),
  };
  await secrets.write(SECRET_NAME, JSON.stringify(session));
  await open(session);
}

export async function renewSession(old: Session, { accessToken, refreshToken }: SignedIn): Promise<void> {
  // The user may have signed out while the refresh was on its way.
  if (currentSession() !== old) return;
  const session = { ...old, accessToken, refreshToken };
  useSession.setState({ session });
  await secrets.write(SECRET_NAME, JSON.stringify(session));
}

/** Whether the server now has everything that the user did on this device. */
export async function sendUnsent(): Promise<boolean> {
  const outcomes = await Promise.allSettled(userStates.map((state) => state.send?.()));
  return outcomes.every(({ status }) => status === "fulfilled");
}

/** Leaves nothing of the user on the device. It needs no network. */
export async function endSession(): Promise<void> {
  useSession.setState({ session: null });
  clearCache();
  await Promise.all([
    secrets.erase(SECRET_NAME),
    wipePrivateStorage(),
    ...userStates.map((state) => state.forget()),
  ]);
}
