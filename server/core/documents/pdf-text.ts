import { getDocumentProxy, getResolvedPDFJS } from "unpdf";
import type { Word } from "@/shared/core/word";

type PdfPage = Awaited<ReturnType<Awaited<ReturnType<typeof getDocumentProxy>>["getPage"]>>;

/** A dense page of terms has about 1,500 words. The cap bounds the cost of layout analysis. */
const MAX_WORDS_PER_PAGE = 6000;

/** Splits a text run at spaces. Positions inside the run are interpolated from character offsets. */
function splitRun(run: Omit<Word, "confidence">): Word[] {
  const characterWidth = (run.right - run.left) / run.text.length;
  return [...run.text.matchAll(/[^\s\p{Cc}\p{Surrogate}]{1,100}/gu)].map(({ 0: text, index }) => ({
    ...run,
    text,
    left: run.left + index * characterWidth,
    right: run.left + (index + text.length) * characterWidth,
    confidence: 100,
  }));
}

async function readPageWords(page: PdfPage): Promise<Word[]> {
  const { Util } = await getResolvedPDFJS();
  const viewport = page.getViewport({ scale: 1 / page.getViewport({ scale: 1 }).width });

  function toWords(text: string, transform: number[], width: number): Word[] {
    const [scaleX = 0, skewY = 0, , scaleY = 0, left = 0, baseline = 0]: number[] = Util.transform(
      viewport.transform,
      transform,
    );
    // Rotated text is a watermark or a print code in the margin.
    if (scaleX <= Math.abs(skewY) * 5) return [];
    return splitRun({
      text,
      left,
      right: left + width * viewport.scale,
      baseline,
      fontSize: Math.abs(scaleY),
    });
  }

  const { items } = await page.getTextContent();
  const printedWords = items.flatMap((item) =>
    "str" in item ? toWords(item.str, item.transform, item.width) : [],
  );
  // The values of a filled-in form are annotations, which the text content omits.
  const annotations: { fieldType?: string; fieldValue?: unknown; rect: number[] }[] =
    await page.getAnnotations();
  const formWords = annotations.flatMap(
    ({ fieldType, fieldValue, rect: [left = 0, bottom = 0, , top = 0] }) =>
      fieldType === "Tx" && typeof fieldValue === "string"
        ? toWords(fieldValue, [10, 0, 0, 10, left + 2, (bottom + top) / 2 - 3], fieldValue.length * 5)
        : [],
  );
  return [...printedWords, ...formWords].slice(0, MAX_WORDS_PER_PAGE);
}

/** Returns the words of each page's text layer. */
export async function readPdfWords(bytes: Uint8Array): Promise<Word[][]> {
  // PDF.js detaches the buffer that it receives, so it gets a copy.
  const document = await getDocumentProxy(new Uint8Array(bytes), { verbosity: 0 });
  try {
    const pages: Word[][] = [];
    for (let pageNumber = 1; pageNumber <= document.numPages; pageNumber++)
      pages.push(await readPageWords(await document.getPage(pageNumber)));
    return pages;
  } finally {
    await document.loadingTask.destroy();
  }
}
