import { randomUUID } from "node:crypto";
import { cashbackEndpoints, type CashbackEntry, isReversedByCancelling } from "@/shared/cashback";
import { calculateCashbackTotals } from "@/shared/cashback/entries";
import { wholeList } from "@/shared/core/endpoint";
import { type FakeApi, fakeRoute } from "@/tests/fake-api/fake-api";

export function addCashback(
  api: FakeApi,
  entry: { userId: string } & Pick<CashbackEntry, "sourceType" | "sourceId" | "title" | "amountCzk">,
) {
  api.table("cashback").set(entry.sourceId, {
    id: randomUUID(),
    status: "pending",
    orderedOn: api.today,
    paidOn: null,
    isSending: false,
    isDeducted: false,
    ...entry,
  });
}

export function confirmCashback(api: FakeApi, sourceId: string, finalCzk?: number) {
  const entry = api.table<CashbackEntry>("cashback").get(sourceId);
  Object.assign(entry, { status: "confirmed", amountCzk: finalCzk ?? entry.amountCzk });
}

export function reverseCashback(api: FakeApi, sourceId: string) {
  const entry = api.table<CashbackEntry>("cashback").get(sourceId);
  if (entry && isReversedByCancelling(entry, api.today)) entry.status = "reversed";
}

export const routes = [
  fakeRoute(cashbackEndpoints.overview, ({ api, user }) => {
    const entries = api.rowsOf<CashbackEntry>("cashback", user.id).reverse();
    return { ...calculateCashbackTotals(entries), ...wholeList(entries) };
  }),
];
