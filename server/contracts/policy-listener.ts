import { eq } from "drizzle-orm";
import { contracts } from "@/drizzle/schema/contracts";
import type { Scope } from "@/server/core/services";
import type { UploadedPolicyListener } from "@/server/insurance";
import { applyCorrections } from "@/shared/contracts/corrections";
import { type ContractDetails, fieldNameSchema } from "@/shared/contracts/details";
import type { Policy } from "@/shared/insurance";
import { inspectUnlessReading } from "./inspect";
import { updateContract } from "./records";

function toContractFields(policy: Policy): Partial<ContractDetails> {
  const { category, provider, providerEmail, contractNumber, premium, startDate, endDate, limits } = policy;
  return { ...limits, category, provider, providerEmail, contractNumber, premium, startDate, endDate };
}

/** Copies only the edited fields, since a policy also holds defaults and the figures of other documents. */
async function copyEditToContracts(scope: Scope, previous: Policy, updated: Policy): Promise<void> {
  const previousFields = toContractFields(previous);
  const updatedFields = toContractFields(updated);
  const editedFields = Object.fromEntries(
    fieldNameSchema.options
      .filter((name) => previousFields[name] !== updatedFields[name])
      .map((name) => [name, updatedFields[name] ?? null]),
  );
  for (const contract of await scope.db.select().from(contracts).where(eq(contracts.policyId, updated.id))) {
    const changes = {
      ...applyCorrections(contract, { ...contract.details, ...editedFields }),
      ratingAnswers: previous.category === updated.category ? contract.ratingAnswers : null,
    };
    await inspectUnlessReading(scope, await updateContract(scope, contract.id, changes));
  }
}

/** The documents are kept, but count in no total until the client confirms them again. */
async function unconfirmContracts({ db }: Scope, policyId: string): Promise<void> {
  await db.update(contracts).set({ isConfirmed: false }).where(eq(contracts.policyId, policyId));
}

export const contractPolicyListener: UploadedPolicyListener = {
  afterUpdate: copyEditToContracts,
  beforeDelete: unconfirmContracts,
};
