import { BARE_LABEL } from "@/content/contracts/labels";
import type { Word } from "@/shared/core/word";
import { omitAnnexPages } from "./annexes";
import { type Cell, findCells, getCellsAbove, getCellsToLeft, getCellsToRight } from "./layout";

const MIN_PROSE_WORDS = 6;
const MAX_LINE_SPACING = 1.9;

/** Cells that read as one text: a paragraph, a wrapped label, or a single cell. */
export interface Block {
  cells: Cell[];
  text: string;
  key: string;
}

export interface DocumentLayout {
  blocks: Block[];
  /** The normalised text of the block that contains `cell`. */
  getBlockKey: (cell: Cell) => string;
}

function isShortValue(cell: Cell | undefined): boolean {
  return (
    cell !== undefined &&
    cell.words.length < MIN_PROSE_WORDS &&
    /^\d/.test(cell.text) &&
    !/\. \p{Lu}\p{Ll}{2}/u.test(cell.text)
  );
}

function isContinuation(previous: Cell, cell: Cell, isParagraph: boolean): boolean {
  const isAligned =
    cell.baseline - previous.baseline < MAX_LINE_SPACING * cell.fontSize &&
    Math.abs(cell.left - previous.left) < 3 * cell.fontSize &&
    Math.abs(Math.log(cell.fontSize / previous.fontSize)) < 0.35;
  const areTableRows = isShortValue(getCellsToRight(previous)[0]) && isShortValue(getCellsToRight(cell)[0]);
  const isTableValue = isShortValue(cell) && !cell.text.endsWith(".") && getCellsToLeft(cell).length > 0;
  if (!isAligned || areTableRows || isTableValue || previous.key === cell.key) return false;

  if (/^(Kč|CZK)/.test(cell.text)) return true;
  const isProse = previous.words.length >= (isParagraph ? MIN_PROSE_WORDS - 2 : MIN_PROSE_WORDS - 1);
  if (/^\p{Lu}/u.test(cell.text))
    return (
      isProse &&
      !previous.text.includes(":") &&
      !cell.text.includes(":") &&
      (cell.words.length >= MIN_PROSE_WORDS || cell.text.endsWith("."))
    );
  return isProse || (/^[\p{Ll}(]/u.test(cell.text) && !/\d/.test(previous.text));
}

/** Pairs a run of lines that hold only a label with the run of as many lines after it, which holds the values. */
function pairStackedLabels(pageLines: Cell[][]): Map<Cell, Cell> {
  const labelByValue = new Map<Cell, Cell>();
  let labels: Cell[] = [];
  pageLines.forEach(([cell, secondCell], lineIndex) => {
    if (cell && !secondCell && (cell.text.endsWith(":") || BARE_LABEL.test(cell.key)))
      return void labels.push(cell);
    // Without a colon, the first of two labels is more probably a heading.
    const minLabelCount = labels.every(({ text }) => text.endsWith(":")) ? 2 : 3;
    const values = pageLines.slice(lineIndex, lineIndex + labels.length).flat();
    if (
      labels.length >= minLabelCount &&
      values.length === labels.length &&
      values.every(({ text, key }) => !/\p{L}:/u.test(text) && !BARE_LABEL.test(key))
    )
      labels.forEach((label, index) => labelByValue.set(values[index] ?? label, label));
    labels = [];
  });
  return labelByValue;
}

function groupCells(cells: Cell[]): Cell[][] {
  const stackedLabels = pairStackedLabels(cells[0]?.pageLines ?? []);
  const groupByCell = new Map<Cell, Cell[]>();

  function findGroup(cell: Cell): Cell[] | undefined {
    const label = stackedLabels.get(cell);
    if (label) return groupByCell.get(label);
    const [previous] = getCellsAbove(cell);
    const group = previous && groupByCell.get(previous);
    return group && group.at(-1) === previous && isContinuation(previous, cell, group.length > 1)
      ? group
      : undefined;
  }

  for (const cell of cells) {
    const group = findGroup(cell) ?? [];
    group.push(cell);
    groupByCell.set(cell, group);
  }
  return [...new Set(groupByCell.values())];
}

export function analyzeLayout(pages: Word[][]): DocumentLayout {
  const blocks = omitAnnexPages(pages.map((words, pageIndex) => findCells(words, pageIndex + 1)))
    .flatMap(groupCells)
    .map((cells) => ({
      cells,
      text: cells.map(({ text }) => text).join(" "),
      key: cells.map(({ key }) => key).join(" "),
    }));
  const keyByCell = new Map(blocks.flatMap(({ cells, key }) => cells.map((cell) => [cell, key] as const)));
  return { blocks, getBlockKey: (cell) => keyByCell.get(cell) ?? cell.key };
}
