import { createRequire } from "node:module";
import { dirname, resolve } from "node:path";
import { createWorker, type Line, OEM, PSM, type Worker } from "tesseract.js";
import { sum } from "@/shared/core/money";
import { type Bitmap, openBitmap, toBitmap } from "./bitmap";
import { prepareImage } from "./prepare-image";
import type { Word } from "@/shared/core/word";

/** Below this mean confidence, the page is probably sideways or upside down. */
const MIN_UPRIGHT_CONFIDENCE = 60;
const ROTATIONS = [0, 90, 270, 180];

interface Recognition {
  words: Word[];
  confidence: number;
  /** The clockwise rotation of the input that `words` refer to. */
  rotationDegrees: number;
}

export function createOcrWorker(): Promise<Worker> {
  const modelPath = createRequire(resolve("package.json")).resolve(
    "@tesseract.js-data/ces/4.0.0_best_int/ces.traineddata.gz",
  );
  // The default `cacheMethod` writes the model into the working directory.
  return createWorker("ces", OEM.LSTM_ONLY, { langPath: dirname(modelPath), cacheMethod: "none" });
}

let sharedWorker: Worker | undefined;

async function getSharedWorker(): Promise<Worker> {
  if (sharedWorker) return sharedWorker;
  sharedWorker = await createOcrWorker();
  await sharedWorker.setParameters({
    // Other modes merge the lines of adjacent columns or skip table cells.
    tessedit_pageseg_mode: PSM.SPARSE_TEXT,
    user_defined_dpi: "200",
    debug_file: "/dev/null",
  });
  return sharedWorker;
}

function getSlope({ baseline: { x0, y0, x1, y1 } }: Line): number {
  return (y1 - y0) / Math.max(1, x1 - x0);
}

/**
 * Perspective leaves a slope that changes down the page even after deskewing. Returns that slope as a
 * function of y, from a least-squares fit in which long lines weigh most.
 */
function fitSlope(lines: Line[]): (y: number) => number {
  const getWeight = ({ bbox }: Line): number => (bbox.x1 - bbox.x0) ** 2;
  const getMean = (getValue: (line: Line) => number): number =>
    sum(lines.map((line) => getWeight(line) * getValue(line))) / (sum(lines.map(getWeight)) || 1);
  const meanY = getMean(({ baseline }) => baseline.y0);
  const meanSlope = getMean(getSlope);
  const covariance = getMean((line) => (line.baseline.y0 - meanY) * (getSlope(line) - meanSlope));
  const variance = getMean(({ baseline }) => (baseline.y0 - meanY) ** 2);
  return (y) => meanSlope + ((y - meanY) * covariance) / (variance || 1);
}

function toWords(lines: Line[], pageWidth: number): Word[] {
  const getPageSlope = fitSlope(lines.filter(({ confidence }) => confidence >= MIN_UPRIGHT_CONFIDENCE));
  return lines.flatMap((line) => {
    const { x0, y0, x1, y1 } = line.baseline;
    const baselineAtPageCenter = (y0 + y1) / 2 + (getPageSlope(y0) * (pageWidth - x0 - x1)) / 2;
    return line.words.map(({ text, confidence, bbox }) => ({
      text,
      confidence,
      left: bbox.x0 / pageWidth,
      right: bbox.x1 / pageWidth,
      baseline: baselineAtPageCenter / pageWidth,
      fontSize: line.rowAttributes.rowHeight / pageWidth,
    }));
  });
}

async function recognizeRotated(page: Bitmap, degrees: number): Promise<Recognition> {
  const { image, skewDegrees } = await prepareImage(await toBitmap(openBitmap(page).rotate(degrees)));
  // PGM is a header and the raw pixels, which saves encoding and decoding a PNG.
  const pgm = Buffer.concat([Buffer.from(`P5\n${image.width} ${image.height}\n255\n`), image.data]);
  const { data } = await (await getSharedWorker()).recognize(pgm, {}, { blocks: true, text: false });
  const lines = (data.blocks ?? []).flatMap(({ paragraphs }) => paragraphs).flatMap(({ lines }) => lines);
  const words = toWords(lines, image.width);
  const characterCount = sum(words.map(({ text }) => text.length));
  const confidence = sum(words.map((word) => word.confidence * word.text.length)) / (characterCount || 1);
  return { words, confidence, rotationDegrees: degrees - skewDegrees };
}

/** Tries each rotation until one reads well. Returns the most confident result. */
export async function recognizeText(page: Bitmap): Promise<Recognition> {
  let best: Recognition = { words: [], confidence: 0, rotationDegrees: 0 };
  for (const degrees of ROTATIONS) {
    const recognition = await recognizeRotated(page, degrees);
    if (recognition.confidence > best.confidence) best = recognition;
    if (best.confidence >= MIN_UPRIGHT_CONFIDENCE) break;
  }
  return best;
}
