import type { Bitmap } from "./bitmap";

const MIN_BAND_PIXELS = 5000;
const MIN_BAND_FILL = 0.6;

/** A connected dark area, as the first and last pixel index of each of its rows. */
interface Region {
  rowSpans: Map<number, [start: number, end: number]>;
  pixelCount: number;
  meanBrightness: number;
}

function getPaperBrightness({ data }: Bitmap): number {
  const samples = Uint8Array.from({ length: data.length / 101 }, (_, index) => data[index * 101] ?? 0).sort();
  return samples[Math.floor(samples.length * 0.8)] ?? 255;
}

/** Flood-fills from `seedIndex` and clears the visited pixels in `darkMask`. */
function collectRegion({ data, width }: Bitmap, darkMask: Uint8Array, seedIndex: number): Region {
  const rowSpans: Region["rowSpans"] = new Map();
  const offsets = [-1, 1, -width, width];
  const stack = [seedIndex];
  let pixelCount = 0;
  let brightnessSum = 0;
  darkMask[seedIndex] = 0;
  for (let index = stack.pop(); index !== undefined; index = stack.pop()) {
    const row = Math.floor(index / width);
    const span = rowSpans.get(row);
    if (!span) rowSpans.set(row, [index, index]);
    else if (index < span[0]) span[0] = index;
    else if (index > span[1]) span[1] = index;
    pixelCount++;
    brightnessSum += data[index] ?? 0;
    for (const offset of offsets) {
      if (!darkMask[index + offset]) continue;
      darkMask[index + offset] = 0;
      stack.push(index + offset);
    }
  }
  return { rowSpans, pixelCount, meanBrightness: brightnessSum / pixelCount };
}

/** A shadow is a solid dark region too, but its text is darker than its background. */
function hasLightText(
  rows: Uint8Array[],
  { pixelCount, meanBrightness }: Region,
  paperBrightness: number,
): boolean {
  let spanPixelCount = 0;
  let lightCount = 0;
  let darkCount = 0;
  for (const row of rows) {
    spanPixelCount += row.length;
    for (const brightness of row) {
      if (brightness > (meanBrightness + paperBrightness) / 2) lightCount++;
      else if (brightness < meanBrightness * 0.6) darkCount++;
    }
  }
  return pixelCount / spanPixelCount > MIN_BAND_FILL && lightCount > darkCount;
}

/** Turns light text on a dark band, as in headers and totals, into dark text on paper. Mutates the greyscale `image`. */
export function invertDarkBands(image: Bitmap): void {
  const paperBrightness = getPaperBrightness(image);
  const darkMask = new Uint8Array(image.data.length);
  for (let index = 0; index < darkMask.length; index++)
    darkMask[index] = (image.data[index] ?? 0) < paperBrightness * 0.6 ? 1 : 0;

  for (let index = darkMask.indexOf(1); index >= 0; index = darkMask.indexOf(1, index)) {
    const region = collectRegion(image, darkMask, index);
    if (region.pixelCount < MIN_BAND_PIXELS) continue;
    const rows = [...region.rowSpans.values()].map(([start, end]) => image.data.subarray(start, end + 1));
    if (!hasLightText(rows, region, paperBrightness)) continue;
    const gain = paperBrightness / (paperBrightness - region.meanBrightness);
    for (const row of rows)
      row.set(
        row.map((brightness) =>
          Math.min(paperBrightness, Math.max(0, (paperBrightness - brightness) * gain)),
        ),
      );
  }
}
