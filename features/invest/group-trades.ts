import type { Transaction } from "@/shared/invest/account";

/** One cash transaction, or a day's trades of one type and direction. */
export type TransactionGroup = [Transaction, ...Transaction[]];

export function isTrade({ type }: Transaction): boolean {
  return type === "buy" || type === "sell" || type === "rebalance";
}

function isSameBatch(left: Transaction, right: Transaction): boolean {
  return (
    left.date === right.date &&
    left.type === right.type &&
    Math.sign(left.cashHaler) === Math.sign(right.cashHaler)
  );
}

/** With `hasNextPage`, the last day's trades are omitted, because their total may be incomplete. */
export function groupTrades(transactions: Transaction[], hasNextPage: boolean): TransactionGroup[] {
  const incompleteDate = hasNextPage ? transactions.at(-1)?.date : undefined;
  const groups: TransactionGroup[] = [];
  for (const transaction of transactions) {
    if (isTrade(transaction) && transaction.date === incompleteDate) continue;
    const batch = isTrade(transaction) && groups.find(([first]) => isSameBatch(first, transaction));
    if (batch) batch.push(transaction);
    else groups.push([transaction]);
  }
  return groups;
}
