import { createRequire } from "node:module";
import { resolve } from "node:path";
import { buffer } from "node:stream/consumers";
import PdfDocument from "pdfkit";
import type { FileContent } from "@/shared/core/endpoint";
import { sum } from "@/shared/core/money";

/** A cell that starts with "*" is bold. `widths` are relative. */
interface Table {
  rows: string[][];
  widths: number[];
  hasBorders?: boolean;
  alignsRight?: boolean;
}

export type DocumentElement =
  | { title: string }
  | { heading: string }
  | { text: string }
  | { note: string }
  /** White text on a dark band. */
  | { band: [left: string, right?: string] }
  | Table
  | { columns: [DocumentElement[], DocumentElement[]] }
  | { pageBreak: true };

interface Column {
  left: number;
  width: number;
}

const MARGIN = 48;
const GUTTER = 26;
const BRAND_COLOR = "#17456B";
const packages = createRequire(resolve("package.json"));
const REGULAR = packages.resolve("@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf");
const BOLD = packages.resolve("@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf");

function drawTable(
  pdf: PDFKit.PDFDocument,
  column: Column,
  { rows, widths, hasBorders, alignsRight }: Table,
): void {
  const unit = column.width / sum(widths);
  const padding = hasBorders ? 5 : 2;
  for (const row of rows) {
    const top = pdf.y;
    let [left, bottom] = [column.left, top];
    const cells = row.map((text, index) => {
      const cell = { left, width: unit * (widths[index] ?? 0) };
      const options = {
        width: cell.width - padding - 10,
        align: alignsRight && index > 0 ? "right" : "left",
      } as const;
      pdf
        .font(text.startsWith("*") ? BOLD : REGULAR)
        .text(text.replace("*", ""), left + padding, top + padding, options);
      left += cell.width;
      bottom = Math.max(bottom, pdf.y + padding);
      return cell;
    });
    if (hasBorders)
      for (const cell of cells)
        pdf
          .rect(cell.left, top, cell.width, bottom - top)
          .lineWidth(0.6)
          .stroke("#444");
    pdf.y = bottom;
  }
}

function drawBand(
  pdf: PDFKit.PDFDocument,
  { left, width }: Column,
  [leftText, rightText = ""]: [string, string?],
): void {
  const top = pdf.y;
  pdf.rect(left, top, width, 24).fill(BRAND_COLOR);
  pdf
    .font(BOLD)
    .fontSize(11)
    .fillColor("white")
    .text(leftText, left + 8, top + 5);
  pdf.text(rightText, left, top + 5, { width: width - 8, align: "right" });
  pdf.y = top + 24;
}

function drawColumns(pdf: PDFKit.PDFDocument, { left, width }: Column, columns: DocumentElement[][]): void {
  const top = pdf.y;
  const bottoms = columns.map((elements, index) => {
    pdf.y = top;
    drawElements(pdf, { left: left + (index * (width + GUTTER)) / 2, width: (width - GUTTER) / 2 }, elements);
    return pdf.y;
  });
  pdf.y = Math.max(...bottoms);
}

function drawElements(pdf: PDFKit.PDFDocument, column: Column, elements: DocumentElement[]): void {
  function drawText(text: string, font: string, size: number, color: string): void {
    pdf
      .font(font)
      .fontSize(size)
      .fillColor(color)
      .text(text, column.left, pdf.y, { width: column.width, lineGap: 1.5 });
  }

  for (const element of elements) {
    pdf.font(REGULAR).fontSize(9.5).fillColor("black");
    if ("title" in element) drawText(element.title, BOLD, 17, BRAND_COLOR);
    else if ("heading" in element) drawText(element.heading, BOLD, 11, BRAND_COLOR);
    else if ("text" in element) drawText(element.text, REGULAR, 9.5, "black");
    else if ("note" in element) drawText(element.note, REGULAR, 7.5, "#444");
    else if ("band" in element) drawBand(pdf, column, element.band);
    else if ("rows" in element) drawTable(pdf, column, element);
    else if ("columns" in element) drawColumns(pdf, column, element.columns);
    else pdf.addPage();
    pdf.y += 8;
  }
}

export async function renderDocument(
  name: string,
  elements: DocumentElement[],
  options: PDFKit.PDFDocumentOptions = {},
): Promise<FileContent> {
  const pdf = new PdfDocument({ size: "A4", margin: MARGIN, font: REGULAR, ...options });
  drawElements(pdf, { left: MARGIN, width: pdf.page.width - 2 * MARGIN }, elements);
  pdf.end();
  return { name, mediaType: "application/pdf", bytes: await buffer(pdf) };
}
