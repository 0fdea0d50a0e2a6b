import type { Word } from "@/shared/core/word";
import { fold } from "@/shared/core/language";

// Distances are multiples of the font size.
const SAME_LINE_TOLERANCE = 0.45;
const MAX_GAP_INSIDE_WORD = 0.12;
/** OCR boxes are tight around the ink, so the same space measures wider in them. */
const MIN_CELL_GAP = { textLayer: 1, ocr: 1.3 };
const MIN_GAP_AT_COLUMN_EDGE = 0.65;
const COLUMN_EDGE_TOLERANCE = 0.3;

/** Bounds the cost of finding a cell's neighbours. */
const MAX_CELLS_PER_LINE = 20;

/** Words on one line with only ordinary spaces between them. */
export interface Cell {
  words: Word[];
  text: string;
  /** `text` as `normalizeText` returns it. */
  key: string;
  left: number;
  right: number;
  baseline: number;
  fontSize: number;
  pageNumber: number;
  lineIndex: number;
  /** The cells of every line on the page. */
  pageLines: Cell[][];
}

type CellWords = [Word, ...Word[]];

const LOOK_ALIKES: Record<string, string> = {
  "–": "-",
  "—": "-",
  "−": "-",
  "×": "x",
  α: "a",
  ε: "e",
  ι: "i",
  κ: "k",
  ο: "o",
  ρ: "p",
  τ: "t",
  χ: "x",
};

/** Lower case without accents. Each character maps to one character, so offsets apply to both forms. */
export function normalizeText(text: string): string {
  return text
    .replace(/[^ -~]/g, (character) => LOOK_ALIKES[fold(character)] ?? fold(character)[0] ?? " ")
    .toLowerCase();
}

function isRecognized(word: Word): boolean {
  return word.confidence < 100;
}

/** Removes leader dots and table borders, and restores zeros that OCR read as the letter O. */
function cleanWord(word: Word): Word {
  const text = word.text.normalize("NFC").replace(/[._…·]{3,}|…|^[|_]+|[|_]+$/g, "");
  const isNumeric = /^[\dOoΟο.,/-]+$/.test(text) && /\d|^[OoΟο]{3}\b/.test(text);
  return { ...word, text: isNumeric ? text.replace(/[OoΟο]/g, "0") : text };
}

function groupIntoLines(words: Word[]): Word[][] {
  const lines: Word[][] = [];
  for (const word of words.toSorted((left, right) => left.baseline - right.baseline)) {
    const line = lines.at(-1);
    const firstWord = line?.[0];
    const tolerance = SAME_LINE_TOLERANCE * Math.min(word.fontSize, firstWord?.fontSize ?? 0);
    if (firstWord && word.baseline - firstWord.baseline <= tolerance) line.push(word);
    else lines.push([word]);
  }
  return lines.map((line) => line.sort((left, right) => left.left - right.left));
}

/** Some PDFs store each accented letter as a separate text item, or print a word twice to make it bold. */
function joinFragments(line: Word[]): Word[] {
  const words: Word[] = [];
  for (const word of line) {
    const previous = words.at(-1);
    const maxGap = MAX_GAP_INSIDE_WORD * word.fontSize;
    if (previous?.text === word.text && word.left - previous.left < maxGap) continue;
    if (previous && !isRecognized(word) && word.left - previous.right < maxGap)
      words[words.length - 1] = { ...previous, text: previous.text + word.text, right: word.right };
    else words.push(word);
  }
  return words;
}

/** True if `word` starts, or `previous` ends, at the same position as one of `cellsBelow`. */
function isAtColumnEdge(previous: Word, word: Word, cellsBelow: CellWords[]): boolean {
  return cellsBelow
    .flatMap((words) => [words[0].left - word.left, (words.at(-1)?.right ?? 0) - previous.right])
    .some((offset) => Math.abs(offset) < COLUMN_EDGE_TOLERANCE * word.fontSize);
}

/** In a tight table the headers nearly touch, and only the columns in `cellsBelow` separate them. */
function isCellBoundary(previous: Word, word: Word, cellsBelow: CellWords[]): boolean {
  const gap = (word.left - previous.right) / word.fontSize;
  if (gap >= (isRecognized(word) ? MIN_CELL_GAP.ocr : MIN_CELL_GAP.textLayer)) return true;
  const isHeader = cellsBelow.length > 2 && /^\p{Lu}(?!č|ZK)/u.test(word.text);
  return isHeader && gap >= MIN_GAP_AT_COLUMN_EDGE && isAtColumnEdge(previous, word, cellsBelow);
}

function splitAtGaps(line: Word[], cellsBelow: CellWords[] = []): CellWords[] {
  const groups: CellWords[] = [];
  for (const word of line) {
    const group = groups.at(-1);
    const previous = group?.at(-1);
    if (group && previous && !isCellBoundary(previous, word, cellsBelow)) group.push(word);
    else groups.push([word]);
  }
  return groups;
}

/** Specks and the remains of borders are recognised as short cells of low confidence. */
function isNoise({ key, words }: Cell): boolean {
  return key.length <= 3 && !/^(od|do|\d{3})/.test(key) && words.some(({ confidence }) => confidence < 75);
}

/** Returns the cells of one page in reading order. */
export function findCells(pageWords: Word[], pageNumber: number): Cell[] {
  const pageLines: Cell[][] = [];
  const lines = groupIntoLines(pageWords).map((line) =>
    joinFragments(line)
      .map(cleanWord)
      .filter(({ text }) => text),
  );
  for (const [index, line] of lines.entries()) {
    const cells = splitAtGaps(line, splitAtGaps(lines[index + 1] ?? [])).map((words): Cell => {
      const text = words.map((word) => word.text).join(" ");
      const { left, baseline, fontSize } = words[0];
      const position = { left, right: Math.max(...words.map((word) => word.right)), baseline, fontSize };
      return {
        ...position,
        words,
        text,
        key: normalizeText(text),
        pageNumber,
        lineIndex: pageLines.length,
        pageLines,
      };
    });
    const textCells = cells.filter((cell) => !isNoise(cell)).slice(0, MAX_CELLS_PER_LINE);
    if (textCells.length > 0) pageLines.push(textCells);
  }
  return pageLines.flat();
}

/** The median font size of `cells`. */
export function getBodyFontSize(cells: Cell[]): number {
  const fontSizes = cells.map(({ fontSize }) => fontSize).sort((left, right) => left - right);
  return fontSizes[Math.floor(fontSizes.length / 2)] ?? 0;
}

/** The other cells of the same table row, from left to right. A vertically centred cell is up to half a line off. */
function getRowCells(cell: Cell): Cell[] {
  return cell.pageLines
    .slice(Math.max(0, cell.lineIndex - 1), cell.lineIndex + 2)
    .flat()
    .filter(
      (otherCell) =>
        otherCell.lineIndex === cell.lineIndex ||
        Math.abs(otherCell.baseline - cell.baseline) < 0.75 * cell.fontSize,
    )
    .sort((left, right) => left.left - right.left);
}

/** Nearest first. */
export function getCellsToLeft(cell: Cell): Cell[] {
  return getRowCells(cell)
    .filter((otherCell) => otherCell.right <= cell.left)
    .reverse();
}

/** Nearest first. */
export function getCellsToRight(cell: Cell): Cell[] {
  return getRowCells(cell).filter((otherCell) => otherCell.left >= cell.right);
}

const MAX_LINES_ABOVE = 25;

/** The cell of each line above that overlaps `span` most, nearest first. */
export function getCellsAbove(cell: Cell, span: Pick<Cell, "left" | "right"> = cell): Cell[] {
  const getOverlap = (otherCell: Cell): number =>
    Math.min(otherCell.right, span.right) - Math.max(otherCell.left, span.left);
  return cell.pageLines
    .slice(Math.max(0, cell.lineIndex - MAX_LINES_ABOVE), cell.lineIndex)
    .flatMap((line) =>
      line
        .filter((otherCell) => getOverlap(otherCell) > 0)
        .sort((left, right) => getOverlap(right) - getOverlap(left))
        .slice(0, 1),
    )
    .reverse();
}
