import { isDeepStrictEqual } from "node:util";
import { and, eq } from "drizzle-orm";
import { contractFiles, contractPages, type ContractRow } from "@/drizzle/schema/contracts";
import { loadFile } from "@/server/core/files";
import { enqueue, type Job } from "@/server/core/jobs";
import { runInTransaction, type Scope, scopeOf, type Services } from "@/server/core/services";
import { isBeingRead } from "@/shared/contracts/contract";
import { mergeExtraction } from "@/shared/contracts/corrections";
import { countKeyFields, type Extraction } from "@/shared/contracts/field-source";
import type { Word } from "@/shared/core/word";
import { inspectContract } from "./inspect";
import { lockContract, updateContract } from "./records";

/** A step that has crashed or timed out this often is skipped, so that one file cannot block the queue. */
const MAX_ATTEMPTS_PER_STEP = 3;
/** A page with fewer words in its text layer is a scan. */
const MIN_TEXT_LAYER_WORDS = 20;
/** With fewer key fields the text layer may be damaged, so the first pages also go through OCR. */
const MIN_KEY_FIELD_COUNT = 3;
const FALLBACK_OCR_PAGE_COUNT = 3;

type FileRow = typeof contractFiles.$inferSelect;
type PageText = Pick<
  typeof contractPages.$inferSelect,
  "pageNumber" | "fileId" | "indexInFile" | "words" | "isRecognized"
>;

function listFiles({ db }: Scope, contractId: string): Promise<FileRow[]> {
  return db
    .select()
    .from(contractFiles)
    .where(eq(contractFiles.contractId, contractId))
    .orderBy(contractFiles.position);
}

function listPages({ db }: Scope, contractId: string): Promise<PageText[]> {
  const { pageNumber, fileId, indexInFile, words, isRecognized } = contractPages;
  return db
    .select({ pageNumber, fileId, indexInFile, words, isRecognized })
    .from(contractPages)
    .where(eq(contractPages.contractId, contractId))
    .orderBy(pageNumber);
}

/** Runs `callback` in a transaction under the owner's lock, unless the contract is deleted or already read. */
function updateWhileReading<Result>(
  services: Services,
  contractId: string,
  callback: (scope: Scope, contract: ContractRow) => Promise<Result>,
): Promise<Result | undefined> {
  return runInTransaction(services, async (scope) => {
    const contract = await lockContract(scope, contractId);
    return contract && isBeingRead(contract) ? callback(scope, contract) : undefined;
  });
}

async function splitFile(
  services: Services,
  { id, attemptCount }: ContractRow,
  { fileId }: FileRow,
): Promise<void> {
  const result =
    attemptCount > MAX_ATTEMPTS_PER_STEP
      ? ({ failure: "unreadable" } as const)
      : await services.documentReader.splitDocument(await loadFile(scopeOf(services), fileId));
  const pages = result.failure ? [] : result.value;

  await updateWhileReading(services, id, async (scope, { pageCount }) => {
    const isPending = and(eq(contractFiles.fileId, fileId), eq(contractFiles.state, "pending"));
    const { rowCount } = await scope.db
      .update(contractFiles)
      .set({ state: result.failure ?? "split" })
      .where(isPending);
    // Another instance has already stored this file's pages.
    if (!rowCount) return;
    for (const [indexInFile, page] of pages.entries())
      await scope.db
        .insert(contractPages)
        .values({ ...page, contractId: id, fileId, indexInFile, pageNumber: pageCount + indexInFile + 1 });
    await updateContract(scope, id, { pageCount: pageCount + pages.length, attemptCount: 0 });
    await enqueueReading(scope, id);
  });
}

function extractFields({ documentReader }: Services, pages: Word[][]): Promise<Extraction> {
  return documentReader.extractFields(pages) as Promise<Extraction>;
}

/** An intact text layer is exact, so OCR replaces it only by finding more key fields. */
async function isOcrBetter(services: Services, ocrWords: Word[], textLayerWords: Word[]): Promise<boolean> {
  if (textLayerWords.length === 0) return true;
  const gain =
    countKeyFields(await extractFields(services, [ocrWords])) -
    countKeyFields(await extractFields(services, [textLayerWords]));
  return gain > 0 || (gain === 0 && textLayerWords.length < MIN_TEXT_LAYER_WORDS);
}

async function recognizePage(
  services: Services,
  { id, attemptCount }: ContractRow,
  page: PageText,
): Promise<void> {
  const result =
    attemptCount > MAX_ATTEMPTS_PER_STEP
      ? undefined
      : await services.documentReader.recognizePage(
          await loadFile(scopeOf(services), page.fileId),
          page.indexInFile,
        );
  const recognized = result && !result.failure ? result.value : undefined;
  const isImproved = recognized && (await isOcrBetter(services, recognized.words, page.words));

  await updateWhileReading(services, id, async (scope) => {
    await scope.db
      .update(contractPages)
      .set({ ...(isImproved && recognized), isRecognized: true })
      .where(and(eq(contractPages.contractId, id), eq(contractPages.pageNumber, page.pageNumber)));
    await updateContract(scope, id, { attemptCount: 0 });
    await enqueueReading(scope, id);
  });
}

async function finishReading(
  services: Services,
  contractId: string,
  files: FileRow[],
  extraction: Extraction,
): Promise<void> {
  await updateWhileReading(services, contractId, async (scope, contract) => {
    // Adding or removing a file after `files` was listed has queued its own job.
    if (contract.fileNames.length !== files.length) return;
    if (countKeyFields(extraction) > 0 || contract.isConfirmed) {
      const fields = mergeExtraction(contract, extraction);
      // New values reach the policy only after the client has confirmed them too.
      const isConfirmed = contract.isConfirmed && isDeepStrictEqual(fields.details, contract.details);
      return inspectContract(
        scope,
        await updateContract(scope, contractId, { ...fields, isConfirmed, attemptCount: 0 }),
      );
    }
    const failureCause =
      files.map(({ state }) => state).find((state) => state === "locked" || state === "broken") ??
      "unreadable";
    await updateContract(scope, contractId, { inspectorStatus: "failed", failureCause, attemptCount: 0 });
  });
}

/** Each run does one step and commits it, so a crash loses at most one page and contracts take turns. */
export const readContractJob: Job<{ contractId: string }> = {
  name: "read_contract",
  isCpuBound: true,
  async run(services, { contractId }) {
    const contract = await updateWhileReading(services, contractId, (scope, { attemptCount }) =>
      updateContract(scope, contractId, { inspectorStatus: "analysing", attemptCount: attemptCount + 1 }),
    );
    if (!contract) return;

    const files = await listFiles(scopeOf(services), contractId);
    const pendingFile = files.find(({ state }) => state === "pending");
    if (pendingFile) return splitFile(services, contract, pendingFile);

    const pages = await listPages(scopeOf(services), contractId);
    const unrecognizedPages = pages.filter(({ isRecognized }) => !isRecognized);
    const scannedPage = unrecognizedPages.find(({ words }) => words.length < MIN_TEXT_LAYER_WORDS);
    if (scannedPage) return recognizePage(services, contract, scannedPage);

    const readablePages = contract.attemptCount > MAX_ATTEMPTS_PER_STEP ? [] : pages;
    const extraction = await extractFields(
      services,
      readablePages.map(({ words }) => words),
    );
    const fallbackPage = unrecognizedPages.find(({ pageNumber }) => pageNumber <= FALLBACK_OCR_PAGE_COUNT);
    if (fallbackPage && countKeyFields(extraction) < MIN_KEY_FIELD_COUNT)
      return recognizePage(services, contract, fallbackPage);

    await finishReading(services, contractId, files, extraction);
  },
};

export function enqueueReading(scope: Scope, contractId: string): Promise<void> {
  return enqueue(scope, readContractJob, { contractId }, { key: `read_contract:${contractId}` });
}
