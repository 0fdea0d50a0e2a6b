import { beforeAll, describe, expect, test } from "vitest";
import type { Actor } from "@/dev/actor";
import { claimRecord, confirmContract, uploadContract, waitUntilRead } from "@/dev/contracts/actions";
import { renderDocument } from "@/dev/contracts/render-document";
import { renderLockedSample, renderSample } from "@/dev/contracts/samples";
import { type Contract, contractEndpoints, reviewEndpoints } from "@/shared/contracts";
import type { FileContent } from "@/shared/core/endpoint";
import { queueEndpoints } from "@/shared/queue";
import { serverForFile } from "@/tests/api/server";
import { getInbox } from "@/tests/support/notifications";
import { FIRST_DAY } from "@/tests/support/test-server";

const STRAY_TEXT = "Do mísy dáme mouku, cukr, máslo a dvě vejce a vše dobře promícháme. ".repeat(4);

const server = serverForFile();
let adviser: Actor;
/** Two pages, with the premium of 4,380 CZK on the second. */
let flatPdf: FileContent;
/** One page with no contract field. */
let strayPdf: FileContent;

beforeAll(async () => {
  [adviser, flatPdf, strayPdf] = await Promise.all([
    server.adviser(),
    renderSample("flat", FIRST_DAY),
    renderDocument("recept.pdf", [{ text: STRAY_TEXT }]),
  ]);
});

async function createCase(files: FileContent[]) {
  const client = await server.client();
  const contract = await uploadContract(client, files);
  return { client, contract, params: { id: contract.id } };
}

async function listFiles(client: Actor, { id }: Contract) {
  return (await client.call(contractEndpoints.listFiles, { params: { id } })).items;
}

/** Removes `file` and waits until the remaining files are read. */
async function removeFile(client: Actor, contract: Contract, file: FileContent) {
  const { id: fileId } = (await listFiles(client, contract)).find(({ name }) => name === file.name);
  await client.call(contractEndpoints.removeFile, { params: { id: contract.id, fileId } });
  return waitUntilRead(client, contract.id);
}

async function listWorkStatuses({ id }: Contract) {
  const rows = await server.sql("select status from work_items where record_id = $1", [id]);
  return rows.map(({ status }) => status);
}

describe("files and pages", () => {
  test("the later pages move up", async () => {
    const { client, contract, params } = await createCase([strayPdf, flatPdf]);
    const getPage = (page: number) =>
      client.call(contractEndpoints.getPage, { params: { ...params, page }, query: {} });
    const expectedPage = await getPage(3);
    await removeFile(client, contract, strayPdf);
    expect(await listFiles(client, contract)).toMatchObject([{ name: flatPdf.name, pageNumbers: [1, 2] }]);
    expect(await getPage(2)).toEqual(expectedPage);
  });

  test("the removed file is deleted from storage", async () => {
    const { client, contract } = await createCase([strayPdf, flatPdf]);
    await removeFile(client, contract, strayPdf);
    const storedFiles = await server.sql("select name from files where user_id = $1", [client.user.id]);
    expect(storedFiles).toEqual([{ name: flatPdf.name }]);
  });

  test("a removed file can be uploaded again", async () => {
    const { client, contract, params } = await createCase([strayPdf, flatPdf]);
    await removeFile(client, contract, strayPdf);
    await client.call(contractEndpoints.upload, { params, files: [strayPdf] });
    expect(await waitUntilRead(client, contract.id)).toMatchObject({
      fileNames: [flatPdf.name, strayPdf.name],
      pageCount: 3,
    });
  });

  test("a retried request removes no second file", async () => {
    const { client, contract } = await createCase([strayPdf, flatPdf]);
    const [{ id: fileId }] = await listFiles(client, contract);
    await removeFile(client, contract, strayPdf);
    const retry = client.call(contractEndpoints.removeFile, { params: { id: contract.id, fileId } });
    await expect(retry).rejects.toMatchObject({ status: 404 });
  });

  test("a file of another contract is not found", async () => {
    const { client, contract } = await createCase([flatPdf]);
    const otherCase = await createCase([flatPdf]);
    const [{ id: fileId }] = await listFiles(otherCase.client, otherCase.contract);
    const removal = client.call(contractEndpoints.removeFile, { params: { id: contract.id, fileId } });
    await expect(removal).rejects.toMatchObject({ status: 404 });
  });

  test("removal is refused while the contract is being read", async () => {
    const { client, contract } = await createCase([flatPdf]);
    await server.sql("update contracts set inspector_status = 'analysing' where id = $1", [contract.id]);
    await expect(removeFile(client, contract, flatPdf)).rejects.toMatchObject({
      code: "contract_being_read",
    });
  });

  test("removing a locked file clears the failure", async () => {
    const lockedPdf = await renderLockedSample();
    const { client, contract } = await createCase([lockedPdf]);
    expect(await removeFile(client, contract, lockedPdf)).toMatchObject({
      inspectorStatus: "none",
      failureCause: null,
    });
  });
});

describe("fields", () => {
  test("unconfirmed values of the removed file are cleared", async () => {
    const { client, contract } = await createCase([flatPdf, strayPdf]);
    expect(await removeFile(client, contract, flatPdf)).toMatchObject({ provider: null, premium: null });
  });

  test("unconfirmed values of the remaining files are read again", async () => {
    const { client, contract } = await createCase([strayPdf, flatPdf]);
    expect(await removeFile(client, contract, strayPdf)).toMatchObject({
      premium: 4380,
      sources: { premium: { page: 2 } },
    });
  });

  test("the source of a confirmed value follows its page", async () => {
    const { client, contract } = await createCase([strayPdf, flatPdf]);
    await confirmContract(client, contract);
    expect((await removeFile(client, contract, strayPdf)).sources.premium.page).toBe(2);
  });

  test("a confirmed value outlives its page, without a source", async () => {
    const { client, contract } = await createCase([flatPdf, strayPdf]);
    await confirmContract(client, contract);
    const { isConfirmed, premium, sources } = await removeFile(client, contract, flatPdf);
    expect({ isConfirmed, premium, sources }).toEqual({ isConfirmed: true, premium: 4380, sources: {} });
  });
});

describe("report and review", () => {
  test("a published report is withdrawn and queued for review", async () => {
    const { client, contract, params } = await createCase([flatPdf, strayPdf]);
    await adviser.call(queueEndpoints.publish, await claimRecord(server, adviser, contract.id));
    await removeFile(client, contract, strayPdf);
    await expect(client.call(contractEndpoints.getReport, { params })).rejects.toMatchObject({ status: 404 });
    expect(await listWorkStatuses(contract)).toEqual(["open"]);
  });

  test("an adviser cannot publish on a claim from before the removal", async () => {
    const { client, contract } = await createCase([flatPdf, strayPdf]);
    const item = await claimRecord(server, adviser, contract.id);
    await removeFile(client, contract, strayPdf);
    await expect(adviser.call(queueEndpoints.publish, item)).rejects.toMatchObject({ status: 409 });
  });

  test("the adviser's own findings are kept with renumbered pages", async () => {
    const { client, contract } = await createCase([strayPdf, flatPdf]);
    const item = await claimRecord(server, adviser, contract.id);
    const finding = { severity: "info", text: "Note", reason: "Reason", action: "Action" } as const;
    const findings = [1, 3].map((page) => ({ ...finding, page }));
    await adviser.call(reviewEndpoints.saveFindings, { ...item, body: { findings } });
    await removeFile(client, contract, strayPdf);
    const { report } = await adviser.call(reviewEndpoints.get, item);
    expect(report.findings.filter(({ rule }) => rule === null).map(({ page }) => page)).toEqual([null, 2]);
  });

  test("unreadable remaining pages leave no work item or reminder", async () => {
    const { client, contract } = await createCase([flatPdf, strayPdf]);
    expect((await removeFile(client, contract, flatPdf)).inspectorStatus).toBe("failed");
    expect(await listWorkStatuses(contract)).toEqual(["done"]);
    expect((await getInbox(client)).upcoming).toEqual([]);
  });

  test("a confirmed contract without files is inspected on its details", async () => {
    const { client, contract } = await createCase([flatPdf]);
    await confirmContract(client, contract);
    expect(await removeFile(client, contract, flatPdf)).toMatchObject({
      pageCount: 0,
      inspectorStatus: "review",
    });
  });
});
