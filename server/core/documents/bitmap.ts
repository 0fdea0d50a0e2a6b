import sharp, { type Sharp } from "sharp";

/** Uncompressed pixels, row by row. */
export interface Bitmap {
  data: Uint8Array;
  width: number;
  height: number;
  channels: 1 | 2 | 3 | 4;
}

export function openBitmap({ data, ...raw }: Bitmap): Sharp {
  return sharp(data, { raw });
}

export async function toBitmap(image: Sharp): Promise<Bitmap> {
  const { data, info } = await image.raw().toBuffer({ resolveWithObject: true });
  return { data, width: info.width, height: info.height, channels: info.channels };
}
