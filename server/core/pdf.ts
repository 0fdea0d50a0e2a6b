import { createRequire } from "node:module";
import { resolve } from "node:path";
import { buffer } from "node:stream/consumers";
import type { FileContent } from "@/shared/core/endpoint";
import type { Language } from "@/shared/core/language";

export type PdfBlock =
  | { heading: string }
  | { paragraph: string }
  | { note: string }
  | { bullets: string[] }
  | { rows: [label: string, value: string][] }
  | { draw: (page: PDFKit.PDFDocument) => void };

interface PdfContent {
  /** Without the ending. */
  fileName: string;
  language: Language;
  title: string;
  subtitle?: string;
  blocks: PdfBlock[];
}

const [INK, MUTED, BRAND, RULE] = ["#11181C", "#5B656C", "#08708F", "#E1E7EA"];
const MARGIN = 48;
const LABEL_WIDTH = 190;

// pdfkit's own fonts lack ř, č and ů.
const packages = createRequire(resolve("package.json"));
const REGULAR = packages.resolve("@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf");
const BOLD = packages.resolve("@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf");

function drawRow(page: PDFKit.PDFDocument, label: string, value: string): void {
  const right = page.page.width - MARGIN;
  const [labelBox, valueBox] = [{ width: LABEL_WIDTH - 12 }, { width: right - MARGIN - LABEL_WIDTH }];
  const height = Math.max(page.heightOfString(label, labelBox), page.heightOfString(value, valueBox));
  if (page.y + height > page.page.maxY()) page.addPage();
  const top = page.y;
  page.fillColor(MUTED).text(label, MARGIN, top, labelBox);
  page.fillColor(INK).text(value, MARGIN + LABEL_WIDTH, top, valueBox);
  const bottom = top + height + 2;
  page.moveTo(MARGIN, bottom).lineTo(right, bottom).lineWidth(0.5).stroke(RULE);
  page.x = MARGIN;
  page.y = bottom + 3;
}

function drawBlock(page: PDFKit.PDFDocument, block: PdfBlock): void {
  page.font(REGULAR).fontSize(9.5).fillColor(INK);
  if ("heading" in block) {
    // A heading keeps some of its text on the same page.
    if (page.y > page.page.maxY() - 60) page.addPage();
    page.moveDown(0.5).font(BOLD).fontSize(12).fillColor(BRAND).text(block.heading);
  } else if ("paragraph" in block) page.text(block.paragraph, { lineGap: 1.5 });
  else if ("note" in block) page.fontSize(8).fillColor(MUTED).text(block.note);
  else if ("bullets" in block)
    page.list(block.bullets, { bulletRadius: 1.5, textIndent: 10, paragraphGap: 3 });
  else if ("rows" in block) for (const [label, value] of block.rows) drawRow(page, label, value);
  else block.draw(page);
  page.moveDown(0.4);
}

export async function renderPdf({
  fileName,
  language,
  title,
  subtitle,
  blocks,
}: PdfContent): Promise<FileContent> {
  // Loaded at first use, since it is large and most processes start long before their first PDF.
  const { default: PdfDocument } = await import("pdfkit");
  const page = new PdfDocument({
    size: "A4",
    margin: MARGIN,
    lang: language,
    font: BOLD,
    info: { Title: title },
  });
  page.fontSize(19).fillColor(INK).text(title);
  if (subtitle) page.font(REGULAR).fontSize(10).fillColor(MUTED).text(subtitle);
  page.moveDown(0.6);
  for (const block of blocks) drawBlock(page, block);
  page.end();
  return { name: `${fileName}.pdf`, mediaType: "application/pdf", bytes: await buffer(page) };
}
