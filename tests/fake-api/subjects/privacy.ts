import { wholeList } from "@/shared/core/endpoint";
import { listExpiringCardsEndpoint } from "@/shared/insurance/rate-card-expiry";
import { type Consent, createDeletionBlockedError, privacyEndpoints as endpoints } from "@/shared/privacy";
import { fakeRoute } from "@/tests/fake-api/fake-api";
import { reauthenticateUser, revokeTokens } from "./accounts";
import { findInvestmentAccount } from "./invest";

const ZIP_FILE = { name: "opora.zip", mediaType: "application/zip", bytes: new Uint8Array(4) };

const hasMoneyWithOperator = ({ api, user }) => findInvestmentAccount(api, user.id)?.valueCzk > 0;
const countPolicies = ({ api, user }, status: string) =>
  api.rowsOf("policies", user.id).filter((policy) => policy.status === status).length;

export const routes = [
  fakeRoute(endpoints.getBroker, () => ({ name: "Opora makléřská s.r.o.", email: "poradci@opora.example" })),
  fakeRoute(endpoints.listConsents, ({ api, user }) => wholeList(api.rowsOf<Consent>("consents", user.id))),
  fakeRoute(endpoints.getDataSummary, (call) => ({
    fileCount: 0,
    fileByteCount: 0,
    activePolicyCount: countPolicies(call, "active"),
    openApplicationCount: countPolicies(call, "pending"),
    hasMoneyWithOperator: hasMoneyWithOperator(call),
  })),
  fakeRoute(endpoints.exportData, (call) => {
    reauthenticateUser(call);
    return ZIP_FILE;
  }),
  fakeRoute(endpoints.deleteAccount, (call) => {
    if (hasMoneyWithOperator(call)) throw createDeletionBlockedError();
    reauthenticateUser(call);
    revokeTokens(call);
    call.api.table("users").delete(call.user.id);
  }),
  fakeRoute(listExpiringCardsEndpoint, () => wholeList([])),
];
