import sharp from "sharp";
import { afterEach, beforeAll, describe, expect, test, vi } from "vitest";
import type { Actor } from "@/dev/actor";
import {
  claimRecord,
  confirmContract,
  requestContract,
  startUpload,
  uploadContract,
  waitUntilRead,
} from "@/dev/contracts/actions";
import { photographDocument } from "@/dev/contracts/capture";
import { renderDocument } from "@/dev/contracts/render-document";
import { renderLockedSample, renderSample } from "@/dev/contracts/samples";
import { contractEndpoints, retrievalEndpoints } from "@/shared/contracts";
import type { FileContent } from "@/shared/core/endpoint";
import { serverForFile } from "@/tests/api/server";
import { layOutText } from "@/tests/support/contracts";
import { getInbox } from "@/tests/support/notifications";
import { readPdfText } from "@/tests/support/pdf";
import { FIRST_DAY } from "@/tests/support/test-server";

const server = serverForFile();
let client: Actor;
let adviser: Actor;
let flatPdf: FileContent;

beforeAll(async () => {
  [client, adviser, flatPdf] = await Promise.all([
    server.client(),
    server.adviser(),
    renderSample("flat", FIRST_DAY),
  ]);
});
afterEach(() => vi.restoreAllMocks());

function createFile(bytes: Uint8Array): FileContent {
  return { name: "smlouva.pdf", mediaType: "application/pdf", bytes };
}

async function createBlankImage(size: number) {
  return createFile(
    await sharp({ create: { width: size, height: size, channels: 3, background: "white" } })
      .jpeg()
      .toBuffer(),
  );
}

describe("storing", () => {
  test("the original is returned byte for byte under its Czech name", async () => {
    const { id } = await startUpload(client, [flatPdf]);
    const file = await client.call(contractEndpoints.download, { params: { id }, query: {} });
    expect(file.name).toBe("Pojištění bytu.pdf");
    expect(Buffer.compare(file.bytes, flatPdf.bytes)).toBe(0);
  });

  test("an adviser gets the original only after claiming the case", async () => {
    const input = { params: { id: (await uploadContract(client, [flatPdf])).id }, query: {} };
    await expect(adviser.call(contractEndpoints.download, input)).rejects.toMatchObject({ status: 404 });
    await claimRecord(server, adviser, input.params.id);
    expect((await adviser.call(contractEndpoints.download, input)).name).toBe(flatPdf.name);
  });

  test("parallel uploads of one file store it once", async () => {
    const { id } = await client.call(contractEndpoints.create, { body: {} });
    await Promise.all(
      [1, 2, 3].map(() => client.call(contractEndpoints.upload, { params: { id }, files: [flatPdf] })),
    );
    expect(await waitUntilRead(client, id)).toMatchObject({ fileNames: [flatPdf.name], pageCount: 2 });
  });

  test("a HEIC file is refused by name, whatever its extension", async () => {
    const heic = createFile(Buffer.from("\0\0\0\x18ftypheic\0\0\0\0mif1heic"));
    await expect(startUpload(client, [heic])).rejects.toThrow(/HEIC/);
  });

  test("a file over 20 MB is refused", async () => {
    const file = createFile(Buffer.concat([flatPdf.bytes], 20 * 2 ** 20 + 1));
    await expect(startUpload(client, [file])).rejects.toMatchObject({ status: 413 });
  });

  test("a PDF of 51 pages is refused", async () => {
    const pdf = await renderDocument("dlouhá.pdf", Array(50).fill({ pageBreak: true }));
    await expect(startUpload(client, [pdf])).rejects.toMatchObject({ code: "too_many_pages" });
  });

  test("an image over 64 megapixels is refused", async () => {
    await expect(startUpload(client, [await createBlankImage(8001)])).rejects.toMatchObject({
      code: "too_many_pixels",
    });
  });

  test("deleting a contract deletes its files", async () => {
    const owner = await server.client();
    const { id } = await startUpload(owner, [flatPdf]);
    await owner.call(contractEndpoints.remove, { params: { id } });
    expect(await server.sql("select from files where user_id = $1", [owner.user.id])).toEqual([]);
  });
});

describe("reading", () => {
  test("a text PDF moves from queued to review with its fields", async () => {
    const { id, inspectorStatus } = await startUpload(client, [flatPdf]);
    expect(inspectorStatus).toBe("queued");
    expect(await waitUntilRead(client, id)).toMatchObject({
      inspectorStatus: "review",
      premium: 4380,
      renewalDate: "2027-04-30",
      fields: { startDate: "2022-04-30" },
      sources: { premium: { page: 2 } },
    });
  });

  // OCR runs at the lowest priority, so it waits for the other test workers.
  test("a sideways photo is read by OCR", { timeout: 400_000 }, async () => {
    const [photo] = await photographDocument(
      await renderSample("pension", FIRST_DAY, { contractNumber: "5501234567" }),
      1,
    );
    const contract = await uploadContract(client, [
      { ...photo, bytes: await sharp(photo.bytes).rotate(270).toBuffer() },
    ]);
    expect(contract).toMatchObject({ type: "pension", contractNumber: "5501234567" });
  });

  test.each([
    ["locked", renderLockedSample],
    ["broken", () => createFile(flatPdf.bytes.subarray(0, 300))],
  ])("a %s PDF is kept and fails with its cause", async (failureCause, createPdf) => {
    const pdf = await createPdf();
    expect(await uploadContract(client, [pdf])).toMatchObject({
      inspectorStatus: "failed",
      failureCause,
      fileNames: [pdf.name],
    });
  });

  test("an image in which OCR finds nothing fails as unreadable", async () => {
    vi.spyOn(server.services.documentReader, "recognizePage").mockResolvedValue({ failure: "broken" });
    expect(await uploadContract(client, [await createBlankImage(100)])).toMatchObject({
      failureCause: "unreadable",
    });
  });

  test("manual entry resumes the inspection of a failed contract", async () => {
    const contract = await uploadContract(client, [await renderLockedSample()]);
    expect(
      await confirmContract(client, contract, { type: "pension", provider: "Lípa", contribution: 300 }),
    ).toMatchObject({ inspectorStatus: "review", failureCause: null });
  });

  test("a crash of the reader is retried", async () => {
    vi.spyOn(server.services.documentReader, "splitDocument").mockRejectedValueOnce(
      new Error("The process exited"),
    );
    expect(await uploadContract(client, [flatPdf])).toMatchObject({
      inspectorStatus: "review",
      pageCount: 2,
    });
  });

  test("reading an added file keeps the client's correction", async () => {
    const { id } = await confirmContract(client, await uploadContract(client, [flatPdf]), { premium: 4200 });
    await client.call(contractEndpoints.upload, {
      params: { id },
      files: [await renderSample("flat", FIRST_DAY, { holder: "Jana Nováková" })],
    });
    expect(await waitUntilRead(client, id)).toMatchObject({ pageCount: 4, premium: 4200 });
  });
});

describe("the OCR fallback", () => {
  /** What a font without a Unicode map yields: enough words, but none legible. */
  const GARBLED_TEXT = "3RMLVWQi VPORXYD ".repeat(15);

  function mockOcrText(text: string) {
    const image = Buffer.alloc(1);
    return vi.spyOn(server.services.documentReader, "recognizePage").mockResolvedValue({
      value: { words: layOutText(text, 95), preview: image, thumbnail: image, aspectRatio: 0.7 },
    });
  }

  test("replaces a damaged text layer", async () => {
    mockOcrText("Pojistná smlouva\nČíslo smlouvy: 2222222222");
    const pdf = await renderDocument("smlouva.pdf", [{ text: GARBLED_TEXT }]);
    expect((await uploadContract(client, [pdf])).contractNumber).toBe("2222222222");
  });

  test("keeps a text layer that yields as many key fields", async () => {
    mockOcrText("Pojistná smlouva\nČíslo smlouvy: 2222222222");
    const pdf = await renderDocument("smlouva.pdf", [
      { title: "Pojistná smlouva č. 1111111111" },
      { text: GARBLED_TEXT },
    ]);
    expect((await uploadContract(client, [pdf])).contractNumber).toBe("1111111111");
  });

  test("does not run for an intact text layer", async () => {
    const recognizePage = mockOcrText("");
    await uploadContract(client, [flatPdf]);
    expect(recognizePage).not.toHaveBeenCalled();
  });
});

describe("retrieval", () => {
  async function createSentRequest(email: string) {
    const request = await requestContract(client, { contractNumber: "4410027781" });
    const item = await claimRecord(server, adviser, request.id);
    await adviser.call(retrievalEndpoints.send, { ...item, body: { email } });
    return item;
  }

  test.each([
    ["no signature", undefined],
    ["a single dot", [[[10, 10]]]],
  ])("a request with %s is refused", async (_title, signature) => {
    await expect(requestContract(client, { signature })).rejects.toMatchObject({
      status: 422,
      fields: { signature: expect.stringContaining("Please sign") },
    });
  });

  test("a typed signature is labelled as typed in the consent", async () => {
    const { id } = await requestContract(client, { signature: [], typedSignature: "Jana Nováková" });
    const { bytes } = await client.call(retrievalEndpoints.getConsent, { params: { id } });
    expect(await readPdfText(bytes)).toContain("Jana Nováková (podepsáno napsáním jména)");
  });

  test("a drawn signature stays in the consent when the name is typed too", async () => {
    async function getConsentByteCount(overrides) {
      const { id } = await requestContract(client, { typedSignature: "Jana Nováková", ...overrides });
      return (await client.call(retrievalEndpoints.getConsent, { params: { id } })).bytes.length;
    }
    // The 120 points of the sample signature take several hundred bytes.
    expect((await getConsentByteCount({})) - (await getConsentByteCount({ signature: [] }))).toBeGreaterThan(
      200,
    );
  });

  test("a typed signature that is not the policyholder's name is refused", async () => {
    await expect(requestContract(client, { signature: [], typedSignature: "x" })).rejects.toMatchObject({
      status: 422,
    });
  });

  test("the insurer gets the signed consent as a Czech PDF", async () => {
    await createSentRequest("consent@vltavin.example");
    const { attachments } = await server.mailbox.take("consent@vltavin.example");
    expect(await readPdfText(attachments[0].content)).toMatch(/Plná moc.*Jana Nováková.*4410027781/);
  });

  test("the insurer's reply becomes the client's inspected contract", async () => {
    const item = await createSentRequest("reply@vltavin.example");
    const { contractId } = await adviser.call(retrievalEndpoints.receive, { ...item, files: [flatPdf] });
    expect(await waitUntilRead(client, contractId)).toMatchObject({
      inspectorStatus: "review",
      premium: 4380,
    });
  });

  test("of two parallel replies only one is accepted", async () => {
    const input = { ...(await createSentRequest("race@vltavin.example")), files: [flatPdf] };
    const results = await Promise.allSettled(
      [1, 2].map(() => adviser.call(retrievalEndpoints.receive, input)),
    );
    expect(results.map(({ status }) => status).sort()).toEqual(["fulfilled", "rejected"]);
  });

  test("a failed request notifies the client with the reason", async () => {
    const item = await createSentRequest("failure@vltavin.example");
    await adviser.call(retrievalEndpoints.fail, { ...item, body: { reason: "No such contract" } });
    const { items } = await getInbox(client);
    expect(items.map(({ body }) => body)).toContainEqual(expect.stringContaining("No such contract"));
  });

  test("a revoked consent cannot be sent", async () => {
    const { id } = await requestContract(client);
    const item = await claimRecord(server, adviser, id);
    await client.call(retrievalEndpoints.remove, { params: { id } });
    await expect(
      adviser.call(retrievalEndpoints.send, { ...item, body: { email: "revoked@vltavin.example" } }),
    ).rejects.toMatchObject({ status: 409 });
  });
});
