import { and, count, eq, isNotNull, type SQL, sql, sum } from "drizzle-orm";
import { type PayoutRow, payoutRuns, payouts } from "@/drizzle/schema/payouts";
import type { Call } from "@/server/core/route";
import type { Scope } from "@/server/core/services";
import type { FileContent } from "@/shared/core/endpoint";
import { conflict, found } from "@/shared/core/refusal";
import { workingDayFrom } from "@/shared/core/working-days";
import type { payoutEndpoints } from "@/shared/payouts";
import type { PayoutRun } from "@/shared/payouts/payout-run";
import type { CashbackSource } from "./cashback-source";
import { acquireExclusiveMoneyLock } from "./money-lock";
import { getOperatorIban } from "./operator-account";
import { encodePaymentFile } from "./payment-file";
import { markPayoutsPaid, releasePayouts } from "./payout-status";

/** Excludes the items that a statement has settled or released since the run started. */
function isOrderedIn(runId: string): SQL | undefined {
  return and(eq(payouts.runId, runId), eq(payouts.status, "ordered"));
}

export async function findOpenRun({ db }: Scope): Promise<PayoutRun | null> {
  const [run] = await db.select().from(payoutRuns).where(eq(payoutRuns.status, "open"));
  if (!run) return null;
  const files = await db
    .select({
      number: sql<number>`${payouts.fileNumber}`,
      count: count(),
      amountHaler: sum(payouts.amountHaler).mapWith(Number),
      isDownloaded: sql<boolean>`bool_and(${payouts.dueOn} is not null)`,
    })
    .from(payouts)
    .where(isOrderedIn(run.id))
    .groupBy(payouts.fileNumber)
    .orderBy(payouts.fileNumber);
  return { id: run.id, createdOn: run.createdOn, files };
}

async function lockOpenRun(scope: Scope, runId: string): Promise<typeof payoutRuns.$inferSelect> {
  await acquireExclusiveMoneyLock(scope);
  const run = found((await scope.db.select().from(payoutRuns).where(eq(payoutRuns.id, runId)))[0]);
  if (run.status === "open") return run;
  throw conflict("run_closed", { cs: "Tato dávka už je uzavřená.", en: "This run is already closed." });
}

/** A repeated download keeps the due date and the symbols of the first. */
export async function downloadFile(call: Call<typeof payoutEndpoints.downloadFile>): Promise<FileContent> {
  const { id, number: fileNumber } = call.params;
  const { createdOn } = await lockOpenRun(call, id);
  const isInFile = and(isOrderedIn(id), eq(payouts.fileNumber, fileNumber));
  const isDownloaded = (await call.db.$count(payouts, and(isInFile, isNotNull(payouts.dueOn)))) > 0;
  if (isDownloaded && !call.body.isRepeat) {
    throw conflict("file_downloaded", {
      cs: "Tento soubor už někdo stáhl. Než ho stáhnete znovu, ověřte, že neodešel do banky.",
      en: "Someone has already downloaded this file. Before you download it again, check that it has not gone to the bank.",
    });
  }
  const rows = await call.db
    .update(payouts)
    .set({ dueOn: sql`coalesce(${payouts.dueOn}, ${workingDayFrom(call.today)})` })
    .where(isInFile)
    .returning();
  const bytes = encodePaymentFile({
    payerIban: getOperatorIban(call),
    payerName: call.services.settings.BROKER_NAME,
    fileNumber,
    createdOn,
    dueOn: found(rows[0]?.dueOn),
    items: rows
      .toSorted((left, right) => left.symbol - right.symbol)
      .map((row) => ({ ...row, iban: found(row.iban) })),
  });
  return {
    name: `opora-${createdOn}-${id.slice(0, 4)}-${fileNumber}.kpc`,
    mediaType: "application/octet-stream",
    bytes,
  };
}

/** Returns the items that were still ordered. */
async function closeRun(
  scope: Scope,
  runId: string,
  status: "confirmed" | "cancelled",
): Promise<PayoutRow[]> {
  await lockOpenRun(scope, runId);
  await scope.db.update(payoutRuns).set({ status }).where(eq(payoutRuns.id, runId));
  return scope.db.select().from(payouts).where(isOrderedIn(runId));
}

export async function confirmRun(scope: Scope, cashback: CashbackSource, runId: string): Promise<void> {
  const rows = await closeRun(scope, runId, "confirmed");
  if (rows.some((row) => !row.dueOn)) {
    throw conflict("files_not_downloaded", {
      cs: "Nejdříve stáhněte všechny soubory a odešlete je do banky.",
      en: "Download every file and send it to the bank first.",
    });
  }
  await markPayoutsPaid(scope, cashback, rows);
}

export async function cancelRun(scope: Scope, cashback: CashbackSource, runId: string): Promise<void> {
  const rows = await closeRun(scope, runId, "cancelled");
  if (rows.some((row) => row.dueOn)) {
    throw conflict("file_downloaded", {
      cs: "Soubor už je stažený a mohl odejít do banky. Položky vrátí mezi čekající jen výpis z účtu.",
      en: "A file has been downloaded and may have reached the bank. Only a statement can return its items to waiting.",
    });
  }
  await releasePayouts(scope, cashback, rows, "cancelled");
}
