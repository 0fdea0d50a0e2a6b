import { and, desc, eq } from "drizzle-orm";
import { type ContractRow, contracts } from "@/drizzle/schema/contracts";
import { workItems } from "@/drizzle/schema/queue";
import { lockUser } from "@/server/accounts";
import { batchByUser, isInBatch } from "@/server/core/batch";
import type { Caller } from "@/server/core/route";
import type { Scope } from "@/server/core/services";
import { readWork } from "@/server/queue";
import { applyCorrections, EMPTY_FIELD_STATE } from "@/shared/contracts/corrections";
import type { ContractDetails } from "@/shared/contracts/details";
import { assertCanAddContract } from "@/shared/contracts/limits";
import { found } from "@/shared/core/refusal";

export const REPORT_WORK_KIND = "report";

/** A call whose `params.id` names a record. */
export type RecordCall = Scope & { user: Caller; params: { id: string } };

const loadContractRows = batchByUser((db) =>
  db
    .select()
    .from(contracts)
    .where(isInBatch(contracts.userId))
    .orderBy(desc(contracts.createdAt))
    .prepare("contracts"),
);

export function listContracts({ db }: Scope, userId: string): Promise<ContractRow[]> {
  return loadContractRows(db, userId);
}

export async function findContract({ db }: Scope, id: string): Promise<ContractRow | undefined> {
  const [contract] = await db.select().from(contracts).where(eq(contracts.id, id));
  return contract;
}

export async function loadOwnContract(call: RecordCall): Promise<ContractRow> {
  const contract = await findContract(call, call.params.id);
  return found(contract?.userId === call.user.id ? contract : undefined);
}

/** Every change to a contract holds its owner's lock, which also guards the policy and the health score. */
export async function lockOwnContract(call: RecordCall): Promise<ContractRow> {
  await lockUser(call, call.user.id);
  return loadOwnContract(call);
}

/** For jobs. Returns nothing if the contract has been deleted. */
export async function lockContract(scope: Scope, id: string): Promise<ContractRow | undefined> {
  const contract = await findContract(scope, id);
  if (!contract) return undefined;
  await lockUser(scope, contract.userId);
  return findContract(scope, id);
}

/** Documents are open to their owner and to the adviser who claimed the review. An adviser's read is logged. */
export async function assertCanReadDocuments(call: RecordCall): Promise<void> {
  const contract = found(await findContract(call, call.params.id));
  if (contract.userId === call.user.id) return;
  const [item] = await call.db
    .select({ id: workItems.id })
    .from(workItems)
    .where(
      and(
        eq(workItems.kind, REPORT_WORK_KIND),
        eq(workItems.recordId, contract.id),
        eq(workItems.adviserId, call.user.id),
      ),
    );
  await readWork({ ...call, params: found(call.user.role === "adviser" ? item : undefined) });
}

export async function updateContract(
  { db }: Scope,
  id: string,
  changes: Partial<ContractRow>,
): Promise<ContractRow> {
  const [contract] = await db.update(contracts).set(changes).where(eq(contracts.id, id)).returning();
  return found(contract);
}

export async function createContract(
  scope: Scope,
  userId: string,
  details: ContractDetails,
): Promise<ContractRow> {
  await lockUser(scope, userId);
  assertCanAddContract(await scope.db.$count(contracts, eq(contracts.userId, userId)));
  const [contract] = await scope.db
    .insert(contracts)
    .values({ ...applyCorrections(EMPTY_FIELD_STATE, details), userId, createdAt: scope.now })
    .returning();
  return found(contract);
}
