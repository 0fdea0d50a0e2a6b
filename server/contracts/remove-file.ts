import { and, eq } from "drizzle-orm";
import { contractFiles, contractPages, type ContractRow } from "@/drizzle/schema/contracts";
import { files } from "@/drizzle/schema/core";
import type { Scope } from "@/server/core/services";
import { assertIsNotBeingRead } from "@/shared/contracts/contract";
import type { ContractFile } from "@/shared/contracts/endpoints";
import { removePagesFromFields } from "@/shared/contracts/page-removal";
import { found } from "@/shared/core/refusal";
import { listFiles } from "./documents";
import { inspectContract, withdrawInspection } from "./inspect";
import { enqueueReading } from "./read-contract";
import { loadOwnContract, lockOwnContract, type RecordCall, updateContract } from "./records";

async function deleteFileWithPages({ db }: Scope, contractId: string, fileId: string): Promise<void> {
  await db
    .delete(contractPages)
    .where(and(eq(contractPages.contractId, contractId), eq(contractPages.fileId, fileId)));
  await db.delete(files).where(eq(files.id, fileId));
}

/** Updates one row at a time in ascending order, because PostgreSQL checks the unique keys after each row. */
async function renumberFilesAndPages(
  { db }: Scope,
  contractId: string,
  remainingFiles: ContractFile[],
): Promise<void> {
  for (const [position, { id }] of remainingFiles.entries())
    await db.update(contractFiles).set({ position }).where(eq(contractFiles.fileId, id));

  const remainingPages = remainingFiles.flatMap(({ pageNumbers }) => pageNumbers);
  for (const [index, pageNumber] of remainingPages.entries())
    await db
      .update(contractPages)
      .set({ pageNumber: index + 1 })
      .where(and(eq(contractPages.contractId, contractId), eq(contractPages.pageNumber, pageNumber)));
}

export async function removeFile(call: RecordCall, fileId: string): Promise<ContractRow> {
  const contract = await lockOwnContract(call);
  const storedFiles = await listFiles(call, contract);
  const removedPages = found(storedFiles.find(({ id }) => id === fileId)).pageNumbers;
  const remainingFiles = storedFiles.filter(({ id }) => id !== fileId);
  assertIsNotBeingRead(contract);

  await deleteFileWithPages(call, contract.id, fileId);
  await renumberFilesAndPages(call, contract.id, remainingFiles);
  await withdrawInspection(call, contract, removedPages);
  const updated = await updateContract(call, contract.id, {
    ...removePagesFromFields(contract, removedPages),
    fileNames: remainingFiles.map(({ name }) => name),
    pageCount: contract.pageCount - removedPages.length,
    inspectorStatus: remainingFiles.length > 0 ? "queued" : "none",
    failureCause: null,
    recheckOn: null,
  });

  if (remainingFiles.length > 0) await enqueueReading(call, contract.id);
  else if (updated.isConfirmed) await inspectContract(call, updated);
  return loadOwnContract(call);
}
