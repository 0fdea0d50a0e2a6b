import { payoutEndpoints as endpoints } from "@/shared/payouts";
import {
  assertCanSetPayoutAccount,
  presentPayoutAccount,
  replacePayoutAccount,
  type StoredPayoutAccount,
} from "@/shared/payouts/payout-account";
import { calculateTotal } from "@/shared/payouts/payout-run";
import { type FakeApi, fakeRoute } from "@/tests/fake-api/fake-api";

export function findPayoutAccount(api: FakeApi, userId: string) {
  const account = api.table<StoredPayoutAccount>("payoutAccounts").get(userId);
  return account ? presentPayoutAccount(account, new Date(api.now)) : null;
}

export const routes = [
  fakeRoute(endpoints.getAccount, ({ api, user }) => findPayoutAccount(api, user.id)),
  fakeRoute(endpoints.setAccount, ({ api, user, body }) => {
    assertCanSetPayoutAccount(user);
    const accounts = api.table<StoredPayoutAccount>("payoutAccounts");
    accounts.set(user.id, replacePayoutAccount(accounts.get(user.id), body.iban, new Date(api.now)));
    return findPayoutAccount(api, user.id);
  }),
  fakeRoute(endpoints.getOpenRun, () => null),
  fakeRoute(endpoints.previewRun, () => ({
    total: calculateTotal([]),
    blocked: calculateTotal([]),
    recentHaler: 0,
    kinds: [],
    items: [],
  })),
];
