import { eq } from "drizzle-orm";
import { contracts } from "@/drizzle/schema/contracts";
import type { Scope } from "@/server/core/services";
import type { MortgageListener } from "@/server/mortgage";
import { applyCorrections } from "@/shared/contracts/corrections";
import { getEditedFigures, type MortgageCase } from "@/shared/mortgage";
import { inspectUnlessReading } from "./inspect";
import { toContractFields } from "./mortgage-figures";
import { updateContract } from "./records";

async function copyEditToContracts(
  scope: Scope,
  previous: MortgageCase,
  updated: MortgageCase,
): Promise<void> {
  const editedFields = toContractFields(getEditedFigures(previous, updated, scope.today));
  const linkedContracts = await scope.db
    .select()
    .from(contracts)
    .where(eq(contracts.mortgageCaseId, updated.id));
  for (const contract of linkedContracts) {
    const changes = applyCorrections(contract, { ...contract.details, ...editedFields });
    await inspectUnlessReading(scope, await updateContract(scope, contract.id, changes));
  }
}

/** The documents are kept, but count in no total until the client confirms them again. */
async function unconfirmContracts({ db }: Scope, caseId: string): Promise<void> {
  await db.update(contracts).set({ isConfirmed: false }).where(eq(contracts.mortgageCaseId, caseId));
}

export const contractMortgageListener: MortgageListener = {
  afterUpdate: copyEditToContracts,
  beforeDelete: unconfirmContracts,
};
