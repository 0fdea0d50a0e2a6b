import { subtle } from "node:crypto";
import { and, eq, sql } from "drizzle-orm";
import { contractFiles, contractPages, type ContractRow } from "@/drizzle/schema/contracts";
import { files } from "@/drizzle/schema/core";
import type { DocumentSize } from "@/server/core/documents/types";
import { loadFile, storeFile } from "@/server/core/files";
import type { Call } from "@/server/core/route";
import { runInTransaction, type Scope } from "@/server/core/services";
import type { contractEndpoints, ContractFile, PageImage } from "@/shared/contracts/endpoints";
import { assertWithinUploadLimits } from "@/shared/contracts/limits";
import type { FileContent } from "@/shared/core/endpoint";
import { sum } from "@/shared/core/money";
import { found } from "@/shared/core/refusal";
import { enqueueReading } from "./read-contract";
import { assertCanReadDocuments, loadOwnContract, lockOwnContract, updateContract } from "./records";

interface MeasuredFile
  extends DocumentSize, Pick<typeof contractFiles.$inferSelect, "contentHash" | "state"> {
  file: FileContent;
}

/** Waits for the reader's process, so it is called before a transaction opens. */
export function measureFiles({ services }: Scope, uploads: FileContent[]): Promise<MeasuredFile[]> {
  return Promise.all(
    uploads.map(async (file): Promise<MeasuredFile> => {
      const contentHash = Buffer.from(
        await subtle.digest("SHA-256", file.bytes as Uint8Array<ArrayBuffer>),
      ).toString("base64url");
      // A file that crashes the parser is kept like any other broken file.
      const result = await services.documentReader
        .measureDocument(file)
        .catch(() => ({ failure: "broken" as const }));
      return result.failure
        ? { file, contentHash, state: result.failure, pageCount: 1, pixelCount: 0 }
        : { file, contentHash, state: "pending", ...result.value };
    }),
  );
}

async function getStorageBytes({ db }: Scope, userId: string): Promise<number> {
  const [row] = await db
    .select({ byteCount: sql`coalesce(sum(octet_length(${files.bytes})), 0)`.mapWith(Number) })
    .from(files)
    .where(eq(files.userId, userId));
  return row?.byteCount ?? 0;
}

/** Stores the `uploads` that `contract` does not have yet and queues them for reading. The caller holds the owner's lock. */
export async function attachFiles(
  scope: Scope,
  contract: ContractRow,
  uploads: MeasuredFile[],
): Promise<ContractRow> {
  const attached = await scope.db
    .select()
    .from(contractFiles)
    .where(eq(contractFiles.contractId, contract.id));
  const added = uploads.filter(
    (upload) =>
      [...attached, ...uploads].find(({ contentHash }) => contentHash === upload.contentHash) === upload,
  );
  if (added.length === 0) return contract;

  assertWithinUploadLimits({
    pageCount: sum([...attached, ...added].map(({ pageCount }) => pageCount)),
    pixelCount: Math.max(...added.map(({ pixelCount }) => pixelCount)),
    storageBytes:
      (await getStorageBytes(scope, contract.userId)) + sum(added.map(({ file }) => file.bytes.length)),
  });
  for (const [index, { file, contentHash, pageCount, state }] of added.entries()) {
    const fileId = await storeFile(scope, contract.userId, file);
    await scope.db.insert(contractFiles).values({
      fileId,
      contractId: contract.id,
      position: attached.length + index,
      contentHash,
      pageCount,
      state,
    });
  }
  await enqueueReading(scope, contract.id);
  const fileNames = [...contract.fileNames, ...added.map(({ file }) => file.name)];
  return updateContract(scope, contract.id, { fileNames, inspectorStatus: "queued", failureCause: null });
}

export async function uploadFiles(call: Call<typeof contractEndpoints.upload>): Promise<ContractRow> {
  await loadOwnContract(call);
  const uploads = await measureFiles(call, call.files);
  return runInTransaction(call.services, async (scope) =>
    attachFiles(scope, await lockOwnContract({ ...call, ...scope }), uploads),
  );
}

export async function listFiles({ db }: Scope, contract: ContractRow): Promise<ContractFile[]> {
  const storedFiles = await db
    .select({ id: files.id, name: files.name })
    .from(contractFiles)
    .innerJoin(files, eq(files.id, contractFiles.fileId))
    .where(eq(contractFiles.contractId, contract.id))
    .orderBy(contractFiles.position);
  const pages = await db
    .select({ fileId: contractPages.fileId, pageNumber: contractPages.pageNumber })
    .from(contractPages)
    .where(eq(contractPages.contractId, contract.id))
    .orderBy(contractPages.pageNumber);
  return storedFiles.map((file) => ({
    ...file,
    pageNumbers: pages.filter(({ fileId }) => fileId === file.id).map(({ pageNumber }) => pageNumber),
  }));
}

export async function downloadFile(call: Call<typeof contractEndpoints.download>): Promise<FileContent> {
  await assertCanReadDocuments(call);
  const [row] = await call.db
    .select({ fileId: contractFiles.fileId })
    .from(contractFiles)
    .where(and(eq(contractFiles.contractId, call.params.id), eq(contractFiles.position, call.query.index)));
  return loadFile(call, found(row).fileId);
}

export async function getPageImage(call: Call<typeof contractEndpoints.getPage>): Promise<PageImage> {
  await assertCanReadDocuments(call);
  const [page] = await call.db
    .select({ jpeg: contractPages[call.query.size], aspectRatio: contractPages.aspectRatio })
    .from(contractPages)
    .where(and(eq(contractPages.contractId, call.params.id), eq(contractPages.pageNumber, call.params.page)));
  const { jpeg, aspectRatio } = found(page);
  return { dataUri: `data:image/jpeg;base64,${jpeg.toString("base64")}`, aspectRatio };
}
