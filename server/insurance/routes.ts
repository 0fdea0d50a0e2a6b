import { defineRoute } from "@/server/core/route";
import type { Subject } from "@/server/core/subject";
import { wholeList } from "@/shared/core/endpoint";
import { found } from "@/shared/core/refusal";
import { insuranceEndpoints as endpoints } from "@/shared/insurance";
import { renderAdviceRecord } from "./advice-record";
import {
  activatePolicy,
  getApplication,
  readItemPolicy,
  recordLapse,
  rejectPolicy,
  sendApplication,
} from "./applications";
import { repriceOffer, requestQuote } from "./create-quote";
import { cancelPolicy, expireEndedTrips, withdrawFromPolicy } from "./end-policy";
import { getOfferDetail, getQuote, loadOffer } from "./offers";
import { placeOrder } from "./place-order";
import { listPlans } from "./plans";
import { listPolicies, loadDocument, loadPolicy } from "./policies";
import { deleteUnusedQuotes } from "./quote-retention";

export const insurance: Subject = {
  dueWork: [expireEndedTrips, deleteUnusedQuotes],
  routes: [
    defineRoute(endpoints.listPlans, async (call) => wholeList(await listPlans(call))),
    defineRoute(endpoints.createQuote, (call) => requestQuote(call, call.user.id, call.body, call.language), {
      transaction: false,
    }),
    defineRoute(endpoints.getQuote, (call) => getQuote(call, call.user.id, call.params.id, call.language)),
    defineRoute(endpoints.getOffer, async (call) =>
      getOfferDetail(call, await loadOffer(call, call.user.id, call.params.id), call.language),
    ),
    defineRoute(endpoints.getOfferRecord, async (call) =>
      renderAdviceRecord(call, await loadOffer(call, call.user.id, call.params.id), call.language),
    ),
    defineRoute(endpoints.repriceOffer, (call) =>
      repriceOffer(call, call.user.id, call.params.id, call.language),
    ),

    defineRoute(endpoints.listPolicies, async (call) => wholeList(await listPolicies(call, call.user.id))),
    defineRoute(endpoints.orderPolicy, (call) => placeOrder(call, call.user.id, call.body, call.language)),
    defineRoute(endpoints.getDocument, async (call) =>
      loadDocument(call, await loadPolicy(call, call.user.id, call.params.id), call.params.kind),
    ),
    defineRoute(endpoints.cancelPolicy, (call) => cancelPolicy(call, call.user.id, call.params.id)),
    defineRoute(endpoints.withdrawFromPolicy, (call) =>
      withdrawFromPolicy(call, call.user.id, call.params.id, call.body.fullName, call.language),
    ),

    defineRoute(endpoints.getApplication, (call) => getApplication(call, call.language)),
    defineRoute(endpoints.getApplicationDocument, async (call) =>
      loadDocument(call, await readItemPolicy(call), call.params.kind),
    ),
    defineRoute(endpoints.sendApplication, sendApplication),
    defineRoute(endpoints.activatePolicy, (call) => activatePolicy(call, call.body, found(call.files[0]))),
    defineRoute(endpoints.rejectPolicy, (call) => rejectPolicy(call, call.body.reason)),
    defineRoute(endpoints.recordLapse, (call) => recordLapse(call, call.body.reason)),
  ],
};
