import { randomUUID } from "node:crypto";
import { found } from "@/shared/core/refusal";
import {
  operationsEndpoints as endpoints,
  PAYMENT_WORK_KIND,
  type UnmatchedPayment,
} from "@/shared/invest/operations";
import { type FakeApi, fakeRoute } from "@/tests/fake-api/fake-api";
import { finishWork, holdWork, readWork } from "./queue";

/** Returns the payment's record id. */
export function addReturnedRefund(api: FakeApi) {
  const recordId = randomUUID();
  api.table<UnmatchedPayment>("payments").set(recordId, {
    kind: "unmatched",
    isReversed: false,
    reason: "unknownSymbol",
    isRefundReturned: true,
    canKeep: true,
    bookedOn: api.today,
    amountHaler: 40_000,
    variableSymbol: "777",
    counterpartyIban: "CZ0430300000007890000003",
    counterpartyName: "Karel Novotný",
    suggestedSymbol: null,
  });
  return recordId;
}

function resolvePayment(call, kind: UnmatchedPayment["kind"]) {
  const { recordId } = holdWork(call);
  call.api.table("payments").get(recordId).kind = kind;
  finishWork(call.api, PAYMENT_WORK_KIND, recordId);
}

export const routes = [
  fakeRoute(endpoints.getPayment, (call) =>
    found(call.api.table<UnmatchedPayment>("payments").get(readWork(call).recordId)),
  ),
  fakeRoute(endpoints.assignPayment, (call) => resolvePayment(call, "deposit")),
  fakeRoute(endpoints.refundPayment, (call) => resolvePayment(call, "refunded")),
  fakeRoute(endpoints.redirectRefund, (call) => resolvePayment(call, "refunded")),
  fakeRoute(endpoints.keepPayment, (call) => resolvePayment(call, "operator")),
];
