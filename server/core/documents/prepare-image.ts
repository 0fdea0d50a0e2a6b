import { type Bitmap, openBitmap, toBitmap } from "./bitmap";
import { invertDarkBands } from "./dark-bands";

// Lengths are in pixels of a page whose long side is about 2,400.
const PAPER_BLOCK_SIZE = 24;
const MIN_HORIZONTAL_RULE_LENGTH = 90;
const MIN_VERTICAL_RULE_LENGTH = 64;

const INK_THRESHOLD = 150;
const RULE_THRESHOLD = 205;
/** Pixels at least this bright, relative to the paper, become white, which removes sensor noise. */
const WHITE_POINT = 0.9;
const MAX_SKEW_DEGREES = 12;

/** Divides each pixel by the paper brightness around it, which removes shadows and tinted backgrounds. */
async function flattenLighting(image: Bitmap): Promise<void> {
  const { data, width, height } = image;
  const sampleWidth = Math.ceil((width * 4) / PAPER_BLOCK_SIZE);
  const samples = await toBitmap(openBitmap(image).resize(sampleWidth).greyscale());
  const blocks = {
    width: Math.ceil(samples.width / 4),
    height: Math.ceil(samples.height / 4),
    channels: 1,
  } as const;
  const maxima = new Uint8Array(blocks.width * blocks.height);
  samples.data.forEach((brightness, index) => {
    const blockIndex =
      Math.floor(index / samples.width / 4) * blocks.width + Math.floor((index % samples.width) / 4);
    maxima[blockIndex] = Math.max(maxima[blockIndex] ?? 0, brightness);
  });
  const paper = await toBitmap(
    openBitmap({ ...blocks, data: maxima })
      .resize(width, height, { fit: "fill", kernel: "linear" })
      .greyscale(),
  );
  for (let index = 0; index < data.length; index++)
    data[index] = Math.min(255, (255 * (data[index] ?? 0)) / (WHITE_POINT * (paper.data[index] || 1)));
}

/** Finds the angle at which the ink projects onto the sharpest rows. */
function measureSkewDegrees({ data, width, height }: Bitmap): number {
  const inkIndexes: number[] = [];
  for (let index = 0; index < data.length; index += 7)
    if ((data[index] ?? 0) < INK_THRESHOLD) inkIndexes.push(index);

  function measureSharpness(degrees: number): number {
    const slope = Math.tan((degrees * Math.PI) / 180);
    const rowCounts = new Int32Array(height + width);
    for (const index of inkIndexes) {
      const row = Math.floor((index / width - (index % width) * slope + width) / 4);
      rowCounts[row] = (rowCounts[row] ?? 0) + 1;
    }
    return rowCounts.reduce((total, count) => total + count * count, 0);
  }

  function findBestAngle(center: number, range: number, step: number): number {
    let best = { degrees: center, sharpness: measureSharpness(center) };
    for (let degrees = center - range; degrees <= center + range; degrees += step) {
      const sharpness = measureSharpness(degrees);
      if (sharpness > best.sharpness) best = { degrees, sharpness };
    }
    return best.degrees;
  }

  return findBestAngle(findBestAngle(0, MAX_SKEW_DEGREES, 0.5), 0.4, 0.1);
}

/** Lists the pixels of dark runs of at least `minLength`. `stride` is 1 for rows and the image width for columns. */
function findRulePixels({ data }: Bitmap, stride: number, minLength: number): number[] {
  const isDark = (index: number): boolean =>
    index >= 0 && index < data.length && (data[index] ?? 0) < RULE_THRESHOLD;
  const indexes: number[] = [];
  for (let start = 0; start < data.length; start++) {
    if (!isDark(start) || isDark(start - stride)) continue;
    let end = start;
    while (isDark(end)) end += stride;
    if (end - start >= minLength * stride)
      for (let index = start; index < end; index += stride) indexes.push(index);
  }
  return indexes;
}

/** Tesseract reads table borders as letters, or skips the cells inside them. */
function eraseRules(image: Bitmap): void {
  const { data, width } = image;
  const horizontalPixels = findRulePixels(image, 1, MIN_HORIZONTAL_RULE_LENGTH);
  const verticalPixels = findRulePixels(image, width, MIN_VERTICAL_RULE_LENGTH);
  // The neighbouring pixels hold the blurred edge of the rule.
  for (const index of horizontalPixels) data[index - width] = data[index] = data[index + width] = 255;
  for (const index of verticalPixels) data[index - 1] = data[index] = data[index + 1] = 255;
}

/** Returns level dark text on white for OCR, and the skew that was removed. */
export async function prepareImage(page: Bitmap): Promise<{ image: Bitmap; skewDegrees: number }> {
  const greyscale = await toBitmap(openBitmap(page).greyscale());
  invertDarkBands(greyscale);
  await flattenLighting(greyscale);
  const skewDegrees = measureSkewDegrees(greyscale);
  const image = await toBitmap(
    openBitmap(greyscale).rotate(-skewDegrees, { background: "white" }).greyscale(),
  );
  eraseRules(image);
  return { image, skewDegrees };
}
