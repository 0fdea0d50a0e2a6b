import { extractText } from "unpdf";

/** Returns the text of all pages, with each run of whitespace as one space. */
export async function readPdfText(bytes: Uint8Array) {
  // pdf.js rejects a Buffer, so `bytes` is copied into a plain Uint8Array.
  const { text } = await extractText(new Uint8Array(bytes), { mergePages: true });
  return text.replace(/\s+/g, " ");
}
