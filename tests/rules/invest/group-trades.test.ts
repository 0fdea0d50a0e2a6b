import { expect, test } from "vitest";
import { groupTrades } from "@/features/invest/group-trades";

function listGroupIds(transactions, hasNextPage = false) {
  const numberedTransactions = transactions.map((transaction, index) => ({ ...transaction, id: index + 1 }));
  return groupTrades(numberedTransactions, hasNextPage).map((group) => group.map(({ id }) => id));
}

const PURCHASE = { type: "buy", date: "2027-01-05", cashHaler: -10_000 };
const EARLIER_PURCHASE = { ...PURCHASE, date: "2027-01-04" };

test("purchases are grouped by day", () => {
  expect(listGroupIds([PURCHASE, PURCHASE, EARLIER_PURCHASE])).toEqual([[1, 2], [3]]);
});

test("deposits on one day stay separate", () => {
  const deposit = { type: "deposit", date: "2027-01-05", cashHaler: 50_000 };
  expect(listGroupIds([deposit, deposit])).toEqual([[1], [2]]);
});

test("the purchases and sales of a rebalancing form separate groups", () => {
  const purchase = { ...PURCHASE, type: "rebalance" };
  const sale = { ...purchase, cashHaler: 20_000 };
  expect(listGroupIds([purchase, sale, purchase])).toEqual([[1, 3], [2]]);
});

test("the last day's trades are omitted while another page exists", () => {
  expect(listGroupIds([PURCHASE, EARLIER_PURCHASE], true)).toEqual([[1]]);
});
