import { type PDFiumDocument, PDFiumLibrary } from "@hyzyla/pdfium";
import sharp from "sharp";
import type { FileContent } from "@/shared/core/endpoint";
import type { Word } from "@/shared/core/word";
import { type Bitmap, openBitmap, toBitmap } from "./bitmap";
import { recognizeText } from "./ocr";
import { readPdfWords } from "./pdf-text";
import type { DocumentPage, DocumentSize, DocumentTasks, ReadResult } from "./types";

// The long side of a page, in pixels.
const OCR_SIZE = 2400;
const PREVIEW_SIZE = 1600;
const THUMBNAIL_SIZE = 320;

let pdfium: PDFiumLibrary | undefined;

function isPdf({ mediaType }: FileContent): boolean {
  return mediaType === "application/pdf";
}

async function runWithPdf<Result>(
  { bytes }: FileContent,
  callback: (document: PDFiumDocument) => Result | Promise<Result>,
): Promise<Result> {
  pdfium ??= await PDFiumLibrary.init();
  const document = await pdfium.loadDocument(bytes);
  try {
    return await callback(document);
  } finally {
    document.destroy();
  }
}

/** Returns an RGB bitmap whose long side is `size` pixels. */
export async function renderPage(file: FileContent, pageIndex: number, size: number): Promise<Bitmap> {
  if (!isPdf(file)) {
    const image = sharp(file.bytes, { autoOrient: true, failOn: "error" });
    return toBitmap(image.resize(size, size, { fit: "inside" }).flatten({ background: "white" }));
  }
  return runWithPdf(file, async (document) => {
    const page = document.getPage(pageIndex);
    const { originalWidth, originalHeight } = page.getOriginalSize();
    const scale = size / Math.max(originalWidth, originalHeight);
    const { data, width, height } = await page.render({ scale, render: "bitmap", renderFormFields: true });
    return toBitmap(openBitmap({ data, width, height, channels: 4 }).removeAlpha());
  });
}

async function createPage(bitmap: Bitmap, words: Word[]): Promise<DocumentPage> {
  const encodeJpeg = (size: number): Promise<Buffer> =>
    openBitmap(bitmap).resize(size, size, { fit: "inside" }).jpeg({ quality: 70 }).toBuffer();
  return {
    words,
    preview: await encodeJpeg(PREVIEW_SIZE),
    thumbnail: await encodeJpeg(THUMBNAIL_SIZE),
    aspectRatio: bitmap.width / bitmap.height,
  };
}

export async function measureDocument(file: FileContent): Promise<DocumentSize> {
  if (isPdf(file))
    return { pageCount: await runWithPdf(file, (document) => document.getPageCount()), pixelCount: 0 };
  // `metadata` reads only the header, so an oversized image is never decoded.
  const { width, height } = await sharp(file.bytes, { limitInputPixels: false }).metadata();
  return { pageCount: 1, pixelCount: width * height };
}

async function splitDocument(file: FileContent): Promise<DocumentPage[]> {
  const { pageCount } = await measureDocument(file);
  // A PDF that renders but has an unparsable text layer is left to OCR.
  const wordsByPage = isPdf(file) ? await readPdfWords(file.bytes).catch(() => []) : [];
  const pages: DocumentPage[] = [];
  for (let index = 0; index < pageCount; index++)
    pages.push(await createPage(await renderPage(file, index, PREVIEW_SIZE), wordsByPage[index] ?? []));
  return pages;
}

async function recognizePage(file: FileContent, pageIndex: number): Promise<DocumentPage> {
  const bitmap = await renderPage(file, pageIndex, OCR_SIZE);
  const { words, rotationDegrees } = await recognizeText(bitmap);
  const preview = openBitmap(bitmap).resize(PREVIEW_SIZE, PREVIEW_SIZE, { fit: "inside" });
  return createPage(await toBitmap(preview.rotate(rotationDegrees, { background: "white" })), words);
}

function toReadResult<Value>(task: Promise<Value>): Promise<ReadResult<Value>> {
  return task.then(
    (value) => ({ value }),
    // PDFium reports encryption only in the error message.
    (error: unknown) => ({ failure: /password|security/i.test(String(error)) ? "locked" : "broken" }),
  );
}

export const documentTasks: DocumentTasks = {
  measureDocument: (file) => toReadResult(measureDocument(file)),
  splitDocument: (file) => toReadResult(splitDocument(file)),
  recognizePage: (file, pageIndex) => toReadResult(recognizePage(file, pageIndex)),
};
