import type { SQL } from "drizzle-orm";
import type { Scope } from "@/server/core/services";
import type { RunOptions } from "@/shared/payouts";

export interface CashbackClaim {
  userId: string;
  amountCzk: number;
  recentCzk: number;
  paidEntryIds: string[];
  deductedEntryIds: string[];
}

/** Implemented by the cashback subject, which this subject may not import. */
export interface CashbackSource {
  listClaims: (scope: Scope, options: RunOptions) => Promise<CashbackClaim[]>;
  /** Links the entries of `claims` to their users' cashback payouts in the run. */
  linkClaims: (scope: Scope, runId: string, claims: CashbackClaim[]) => Promise<void>;
  /** A subquery for the symbols of all payouts that share an entry with `payoutSymbol`, itself included. */
  selectRelatedSymbols: (payoutSymbol: number) => SQL;
  setEntriesPaid: (scope: Scope, payoutSymbols: number[], isPaid: boolean) => Promise<void>;
}
