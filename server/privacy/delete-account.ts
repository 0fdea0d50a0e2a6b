import { and, count, eq, inArray, sql, type SQL } from "drizzle-orm";
import { files } from "@/drizzle/schema/core";
import { policies } from "@/drizzle/schema/insurance";
import { mortgageCases } from "@/drizzle/schema/mortgage";
import { deleteUser, lockUser, reauthenticateUser } from "@/server/accounts";
import type { Scope } from "@/server/core/services";
import { cancelPolicy } from "@/server/insurance";
import { anonymiseMoneyRecords, hasMoneyWithOperator } from "@/server/invest";
import { releaseAllWork } from "@/server/queue";
import type { Reauthentication } from "@/shared/accounts";
import { found } from "@/shared/core/refusal";
import type { Policy } from "@/shared/insurance";
import { createDeletionBlockedError, type DataSummary } from "@/shared/privacy";
import { anonymiseClientWork } from "./client-work";

function matchPolicies(userId: string, status: Policy["status"]): SQL | undefined {
  return and(eq(policies.userId, userId), eq(policies.status, status));
}

export async function getDataSummary(scope: Scope, userId: string): Promise<DataSummary> {
  const { db } = scope;
  const [fileTotals] = await db
    .select({
      fileCount: count(),
      fileByteCount: sql`coalesce(sum(length(${files.bytes})), 0)`.mapWith(Number),
    })
    .from(files)
    .where(eq(files.userId, userId));
  const pendingPolicyCount = await db.$count(policies, matchPolicies(userId, "pending"));
  const pendingMortgageCount = await db.$count(
    mortgageCases,
    and(eq(mortgageCases.userId, userId), inArray(mortgageCases.status, ["submitted", "approved"])),
  );
  return {
    ...found(fileTotals),
    activePolicyCount: await db.$count(policies, matchPolicies(userId, "active")),
    openApplicationCount: pendingPolicyCount + pendingMortgageCount,
    hasMoneyWithOperator: await hasMoneyWithOperator(scope, userId),
  };
}

/** Otherwise an insurer could conclude a contract that the client can no longer see. */
async function cancelPendingPolicies(scope: Scope, userId: string): Promise<void> {
  const rows = await scope.db
    .select({ id: policies.id })
    .from(policies)
    .where(matchPolicies(userId, "pending"));
  for (const { id } of rows) await cancelPolicy(scope, userId, id);
}

export async function deleteAccount(
  scope: Scope,
  userId: string,
  credentials: Reauthentication,
): Promise<void> {
  // This takes the money lock, which must precede every row lock.
  if (await hasMoneyWithOperator(scope, userId)) throw createDeletionBlockedError();
  await reauthenticateUser(scope, userId, credentials);
  await lockUser(scope, userId);
  // This precedes the cancellations, which would finish the items unannounced.
  await anonymiseClientWork(scope, userId);
  await cancelPendingPolicies(scope, userId);
  await anonymiseMoneyRecords(scope, userId);
  await releaseAllWork(scope, userId);
  await deleteUser(scope, userId);
}
