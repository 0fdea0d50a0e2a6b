import { route } from "@/server/core/route";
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
import { getOfferDetail, getQuote, listLatestOffers, loadOffer } from "./offers";
import { placeOrder } from "./place-order";
import { listPlans } from "./plans";
import { listPolicies, loadDocument, loadPolicy } from "./policies";
import { deleteUnusedQuotes } from "./quote-retention";

export const insurance: Subject = {
  dueWork: [expireEndedTrips, deleteUnusedQuotes],
  routes: [
    route(endpoints.listPlans, async (call) => wholeList(await listPlans(call))),
    route(endpoints.createQuote, (call) => requestQuote(call, call.user.id, call.body, call.language), {
      transaction: false,
    }),
    route(endpoints.getQuote, (call) => getQuote(call, call.user.id, call.params.id, call.language)),
    route(endpoints.listOffers, async (call) =>
      wholeList(await listLatestOffers(call, call.user.id, call.query.category)),
    ),
    route(endpoints.getOffer, async (call) =>
      getOfferDetail(call, await loadOffer(call, call.user.id, call.params.id), call.language),
    ),
    route(endpoints.getOfferRecord, async (call) =>
      renderAdviceRecord(call, await loadOffer(call, call.user.id, call.params.id), call.language),
    ),
    route(endpoints.repriceOffer, (call) => repriceOffer(call, call.user.id, call.params.id, call.language)),

    route(endpoints.listPolicies, async (call) => wholeList(await listPolicies(call, call.user.id))),
    route(endpoints.orderPolicy, (call) => placeOrder(call, call.user.id, call.body, call.language)),
    route(endpoints.getDocument, async (call) =>
      loadDocument(call, await loadPolicy(call, call.user.id, call.params.id), call.params.kind),
    ),
    route(endpoints.cancelPolicy, (call) => cancelPolicy(call, call.user.id, call.params.id)),
    route(endpoints.withdrawFromPolicy, (call) =>
      withdrawFromPolicy(call, call.user.id, call.params.id, call.body.fullName, call.language),
    ),

    route(endpoints.getApplication, (call) => getApplication(call, call.language)),
    route(endpoints.getApplicationDocument, async (call) =>
      loadDocument(call, await readItemPolicy(call), call.params.kind),
    ),
    route(endpoints.sendApplication, sendApplication),
    route(endpoints.activatePolicy, (call) => activatePolicy(call, call.body, found(call.files[0]))),
    route(endpoints.rejectPolicy, (call) => rejectPolicy(call, call.body.reason)),
    route(endpoints.recordLapse, (call) => recordLapse(call, call.body.reason)),
  ],
};
