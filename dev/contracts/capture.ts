import { buffer } from "node:stream/consumers";
import PdfDocument from "pdfkit";
import { type Bitmap, openBitmap, toBitmap } from "@/server/core/documents/bitmap";
import { measureDocument, renderPage } from "@/server/core/documents/tasks";
import type { FileContent } from "@/shared/core/endpoint";
import { createRandom, type Random } from "./random";

interface Defects {
  /** The long side in pixels. */
  size: number;
  skewDegrees: number;
  /** How much narrower the page is at the top than at the bottom. */
  keystone: number;
  /** Above 1, the desk shows around the page. */
  distance: number;
  /** The share of the light that the darkest corner loses. */
  shadow: number;
  noise: number;
}

const DESK_BRIGHTNESS = 70;

function distortPage({ data, width, height }: Bitmap, defects: Defects, random: Random): Bitmap {
  const radians = (defects.skewDegrees * Math.PI) / 180;
  const [sine, cosine] = [Math.sin(radians), Math.cos(radians)];
  const output = new Uint8ClampedArray(data.length);

  function samplePage(x: number, y: number): number {
    if (x < 0 || y < 0 || x >= width - 1 || y >= height - 1) return DESK_BRIGHTNESS;
    const index = Math.floor(y) * width + Math.floor(x);
    const upper = (data[index] ?? 0) * (1 - (x % 1)) + (data[index + 1] ?? 0) * (x % 1);
    const lower = (data[index + width] ?? 0) * (1 - (x % 1)) + (data[index + width + 1] ?? 0) * (x % 1);
    return upper * (1 - (y % 1)) + lower * (y % 1);
  }

  for (let y = 0; y < height; y++) {
    const scale = defects.distance / (1 + defects.keystone * (y / height - 0.5));
    const offsetY = (y - height / 2) * scale;
    for (let x = 0; x < width; x++) {
      const offsetX = (x - width / 2) * scale;
      const brightness = samplePage(
        width / 2 + offsetX * cosine + offsetY * sine,
        height / 2 - offsetX * sine + offsetY * cosine,
      );
      const light = 1 - defects.shadow * ((x / width + y / height) / 2) ** 2;
      output[y * width + x] =
        (25 + 0.82 * brightness) * light + random.getNumber(-defects.noise, defects.noise);
    }
  }
  return { data: new Uint8Array(output.buffer), width, height, channels: 1 };
}

async function capturePages(pdf: FileContent, defects: Defects, random: Random): Promise<Buffer[]> {
  const { pageCount } = await measureDocument(pdf);
  const images: Buffer[] = [];
  for (let index = 0; index < pageCount; index++) {
    const page = await toBitmap(
      openBitmap(await renderPage(pdf, index, defects.size))
        .greyscale()
        .blur(defects.size / 3000),
    );
    images.push(
      await openBitmap(distortPage(page, defects, random))
        .jpeg({ quality: 70 })
        .toBuffer(),
    );
  }
  return images;
}

/** Simulates a phone photo of each page: tilted, unevenly lit, slightly blurred and noisy. */
export async function photographDocument(pdf: FileContent, seed: number): Promise<FileContent[]> {
  const random = createRandom(seed);
  const defects = {
    size: 3000,
    skewDegrees: random.getNumber(-4, 4),
    keystone: random.getNumber(0, 0.08),
    distance: 1.08,
    shadow: random.getNumber(0.3, 0.6),
    noise: 12,
  };
  const images = await capturePages(pdf, defects, random);
  return images.map((bytes, index) => ({ name: `Strana ${index + 1}.jpg`, mediaType: "image/jpeg", bytes }));
}

/** Simulates a scan at 150 dpi, as a PDF without a text layer. */
export async function scanDocument(pdf: FileContent, seed: number): Promise<FileContent> {
  const random = createRandom(seed);
  const defects = {
    size: 1754,
    skewDegrees: random.getNumber(-1.5, 1.5),
    keystone: 0,
    distance: 1,
    shadow: 0.05,
    noise: 8,
  };
  const scan = new PdfDocument({ autoFirstPage: false });
  for (const image of await capturePages(pdf, defects, random))
    scan.addPage({ size: "A4" }).image(image, 0, 0, { width: scan.page.width });
  scan.end();
  return { ...pdf, bytes: await buffer(scan) };
}
