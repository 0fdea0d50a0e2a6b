import { route } from "@/server/core/route";
import type { Subject } from "@/server/core/subject";
import { payoutEndpoints as endpoints } from "@/shared/payouts";
import type { CashbackSource } from "./cashback-source";
import { cancelRun, confirmRun, downloadFile, findOpenRun } from "./open-run";
import { findPayoutAccount, setPayoutAccount } from "./payout-account";
import { previewRun, startRun } from "./start-run";

export function createPayoutsSubject(cashback: CashbackSource): Subject {
  return {
    routes: [
      route(endpoints.getAccount, (call) => findPayoutAccount(call, call.user.id)),
      route(endpoints.setAccount, (call) => setPayoutAccount(call, cashback)),
      route(endpoints.previewRun, (call) => previewRun(call, cashback, call.query)),
      route(endpoints.getOpenRun, findOpenRun),
      route(endpoints.startRun, (call) => startRun(call, cashback)),
      route(endpoints.downloadFile, downloadFile),
      route(endpoints.confirmRun, (call) => confirmRun(call, cashback, call.params.id)),
      route(endpoints.cancelRun, (call) => cancelRun(call, cashback, call.params.id)),
    ],
  };
}
