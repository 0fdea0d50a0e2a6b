import { eq, inArray } from "drizzle-orm";
import { contractFiles, type ContractRow, contracts } from "@/drizzle/schema/contracts";
import { files } from "@/drizzle/schema/core";
import type { Scope } from "@/server/core/services";
import { dropReminders } from "@/server/notifications";
import { finishWork } from "@/server/queue";
import {
  getSameCoverAnswers,
  listFieldsMissingForComparison,
  type RatingAnswers,
} from "@/shared/contracts/comparison";
import type { Confirmation } from "@/shared/contracts/contract";
import { applyCorrections } from "@/shared/contracts/corrections";
import { conflict, parseOrRefuse } from "@/shared/core/refusal";
import { quoteRequestSchema } from "@/shared/insurance";
import { inspectUnlessReading } from "./inspect";
import { removeLinkedRecords, saveLinkedRecords } from "./links";
import { findInstitution } from "./reading/provider";
import {
  loadOwnContract,
  lockOwnContract,
  type RecordCall,
  REPORT_WORK_KIND,
  updateContract,
} from "./records";

/** Stores a person's corrections. If `contract` is confirmed, they carry over to its policy or mortgage case. */
export async function saveDetails(
  scope: Scope,
  contract: ContractRow,
  { policyId, assetId, ...details }: Confirmation,
): Promise<ContractRow> {
  const providerEmail = details.providerEmail ?? findInstitution(details.provider ?? "")?.email ?? null;
  const changes = {
    ...applyCorrections(contract, { ...details, providerEmail }),
    isConfirmed: contract.isConfirmed,
    ratingAnswers: details.category === contract.details.category ? contract.ratingAnswers : null,
  };
  const links =
    contract.isConfirmed &&
    (await saveLinkedRecords(scope, { ...contract, ...changes }, contract.details, { policyId, assetId }));
  return updateContract(scope, contract.id, { ...changes, ...links });
}

async function inspectAfterEdit(call: RecordCall, contract: ContractRow): Promise<ContractRow> {
  await inspectUnlessReading(call, contract);
  return loadOwnContract(call);
}

export async function confirmContract(call: RecordCall, confirmation: Confirmation): Promise<ContractRow> {
  const contract = await lockOwnContract(call);
  return inspectAfterEdit(call, await saveDetails(call, { ...contract, isConfirmed: true }, confirmation));
}

export async function saveRatingAnswers(call: RecordCall, input: RatingAnswers): Promise<ContractRow> {
  const contract = await lockOwnContract(call);
  const { id, details } = contract;
  if (listFieldsMissingForComparison(details)?.length !== 0) {
    throw conflict("not_comparable", {
      cs: "Ke srovnání potřebujeme znát druh pojištění, jeho cenu, hlavní limit a počátek.",
      en: "To compare prices we need the kind of insurance, its price, its main limit and its start.",
    });
  }
  const answers = { ...input, ...getSameCoverAnswers(details, call.today) };
  const request = parseOrRefuse(quoteRequestSchema, { category: details.category, answers });
  return inspectAfterEdit(call, await updateContract(call, id, { ratingAnswers: request.answers }));
}

export async function deleteContract(call: RecordCall): Promise<void> {
  const { db } = call;
  const contract = await lockOwnContract(call);
  const fileIds = db
    .select({ id: contractFiles.fileId })
    .from(contractFiles)
    .where(eq(contractFiles.contractId, contract.id));
  await removeLinkedRecords(call, contract);
  await db.delete(files).where(inArray(files.id, fileIds));
  await db.delete(contracts).where(eq(contracts.id, contract.id));
  await finishWork(call, REPORT_WORK_KIND, contract.id);
  await dropReminders(call, contract.userId, `/contracts/${contract.id}`);
}
