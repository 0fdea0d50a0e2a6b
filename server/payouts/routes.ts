import { defineRoute } from "@/server/core/route";
import type { Subject } from "@/server/core/subject";
import { payoutEndpoints as endpoints } from "@/shared/payouts";
import type { CashbackSource } from "./cashback-source";
import { cancelRun, confirmRun, downloadFile, findOpenRun } from "./open-run";
import { findPayoutAccount, setPayoutAccount } from "./payout-account";
import { previewRun, startRun } from "./start-run";

export function createPayoutsSubject(cashback: CashbackSource): Subject {
  return {
    routes: [
      defineRoute(endpoints.getAccount, (call) => findPayoutAccount(call, call.user.id)),
      defineRoute(endpoints.setAccount, (call) => setPayoutAccount(call, cashback)),
      defineRoute(endpoints.previewRun, (call) => previewRun(call, cashback, call.query)),
      defineRoute(endpoints.getOpenRun, findOpenRun),
      defineRoute(endpoints.startRun, (call) => startRun(call, cashback)),
      defineRoute(endpoints.downloadFile, downloadFile),
      defineRoute(endpoints.confirmRun, (call) => confirmRun(call, cashback, call.params.id)),
      defineRoute(endpoints.cancelRun, (call) => cancelRun(call, cashback, call.params.id)),
    ],
  };
}
