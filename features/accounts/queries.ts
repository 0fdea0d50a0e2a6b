import { apiQuery } from "@/lib/api/queries";
import { queryClient } from "@/lib/cache";
import { startSession } from "@/lib/session";
import { accountEndpoints, type SignedIn, type User } from "@/shared/accounts";

export const meQuery = apiQuery(accountEndpoints.me);

export function rememberUser(user: User): void {
  queryClient.setQueryData(meQuery.queryKey, user);
}

export async function enter(signedIn: SignedIn): Promise<void> {
  // A reply to the last user's final call may have landed after they signed out.
  queryClient.clear();
  rememberUser(signedIn.user);
  await startSession(signedIn);
}
