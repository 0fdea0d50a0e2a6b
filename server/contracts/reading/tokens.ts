import {
  CHECKED_BOX,
  EXAMPLE_INTRODUCTION,
  GENERAL_CLAUSES,
  NORMAL,
  NOT_COVERED,
  PREVIOUS_VALUE_HEADER,
  type Term,
  UNCHECKED_BOX,
  WEAK,
} from "@/content/contracts/labels";
import type { Word } from "@/shared/core/word";
import type { Block, DocumentLayout } from "./blocks";
import { type Cell, getCellsAbove, getCellsToLeft, getCellsToRight } from "./layout";
import { countQualifiers } from "./qualifiers";

const MAX_CONTEXT_LENGTH = 200;
const MAX_PARAGRAPH_LENGTH = 400;
const MAX_HEADING_LENGTH = 50;
const MIN_PROSE_LENGTH = 80;
const SHORT_SENTENCE = /^\p{Lu}[^:]{30,}\.$/u;
/** A full stop after a short word may mark an abbreviation, as in "č." or "min.". */
const SENTENCE_END =
  /(?<=\p{L}{4}|\p{Ll}{3}(?<!min|max|poj|tzv)|Kč|%|\d|\)|a\. ?s)[.;!?] (?=(?!Kč|CZK)\p{Lu}|\d+[.)] \p{Lu})|; | [•·|] /gu;

/** A value found in the text, with the normalised words around it that may be its label. */
export interface Token<Value> {
  value: Value;
  words: Word[];
  cell: Cell;
  /** The sentence up to the value. */
  sentence: string;
  /** The part of `sentence` after the previous value of the same kind. */
  prefix: string;
  /** The sentence after the value, up to the next value of the same kind. */
  suffix: string;
  /** The cell directly to the left, unless that is a value too. */
  leftLabel: string;
  /** Every text cell to the left, nearest first. */
  rowLabels: string[];
  /** The nearest text cell above. */
  columnLabel: string;
  /** Part of a paragraph, as opposed to a form or table. */
  isInProse: boolean;
  /** In prose, the heading directly above the paragraph. */
  heading: string;
  /** In prose, the sentences of the paragraph before `sentence`. */
  precedingText: string;
  /** In prose, how many words of the sentence may restrict the value to a special case. */
  qualifierCount: number;
}

interface Label<Role> {
  role: Role;
  weight: number;
  text: string;
}

function isValueCell({ key }: Cell): boolean {
  const isNumeric =
    /\d/.test(key) && !/[a-z]{4}/.test(key.replace(/minimalne|nejmene|milionu|rocne|mesicne/g, ""));
  return (
    isNumeric ||
    key.search(NOT_COVERED) === 0 ||
    /^(-+|ano|v cene|zdarma|sjednano|zadna|neomezen\w+|bez( \w+)?)$/.test(key)
  );
}

function isRowLabel(cell: Cell): boolean {
  const [nextCell] = getCellsToRight(cell);
  return getCellsToLeft(cell).length === 0 && nextCell !== undefined && isValueCell(nextCell);
}

/** A sentence, or a cell that holds a label together with its own value, labels no other cell. */
function toLabel(key: string): string {
  return /: \S|\d ?kc\.?$|.{40}\.$/.test(key) ? "" : key.slice(-MAX_CONTEXT_LENGTH);
}

function getWordsInRange(block: Block, start: number, end: number): { word: Word; cell: Cell }[] {
  const entries: { word: Word; cell: Cell }[] = [];
  let offset = 0;
  for (const cell of block.cells) {
    for (const word of cell.words) {
      if (offset >= end) return entries;
      if (offset + word.text.length > start) entries.push({ word, cell });
      offset += word.text.length + 1;
    }
  }
  return entries;
}

function getSentenceRange(text: string, start: number, end: number): [start: number, end: number] {
  const windowStart = Math.max(0, start - MAX_CONTEXT_LENGTH);
  const window = text.slice(windowStart, end + MAX_CONTEXT_LENGTH);
  const boundaries = [...window.matchAll(SENTENCE_END)].map(
    (match) => windowStart + match.index + match[0].length,
  );
  return [
    boundaries.findLast((boundary) => boundary <= start) ?? windowStart,
    boundaries.find((boundary) => boundary > end) ?? end + MAX_CONTEXT_LENGTH,
  ];
}

function isProse({ text }: Block): boolean {
  return text.length >= MIN_PROSE_LENGTH || SHORT_SENTENCE.test(text);
}

/** The short line directly above `firstCell`, unless it ends a sentence or belongs to a form or table. */
function getHeading(firstCell: Cell): string {
  const [cell, secondCell] = firstCell.pageLines[firstCell.lineIndex - 1] ?? [];
  return cell && !secondCell && cell.key.length <= MAX_HEADING_LENGTH && !/\.$|: /.test(cell.key)
    ? cell.key
    : "";
}

/** Finds each match of the global `pattern` for which `parse` returns a value. `parse` also gets the original text. */
function findMatches<Value>(
  { blocks, getBlockKey }: DocumentLayout,
  pattern: RegExp,
  parse: (match: RegExpExecArray, text: string) => Value | undefined,
): Token<Value>[] {
  return blocks.flatMap((block) => {
    const matches = [...block.key.matchAll(pattern)].flatMap((match) => {
      const [start, end] = [match.index, match.index + match[0].length];
      const value = parse(match, block.text.slice(start, end));
      return value === undefined ? [] : { value, start, end };
    });

    return matches.flatMap(({ value, start, end }, index) => {
      const entries = getWordsInRange(block, start, end);
      const [firstCell] = block.cells;
      const cell = entries[0]?.cell;
      if (!cell || !firstCell) return [];
      const words = entries.map(({ word }) => word);
      const [sentenceStart, sentenceEnd] = getSentenceRange(block.text, start, end);
      const leftCells = sentenceStart === 0 ? getCellsToLeft(firstCell) : [];
      const span = { left: words[0]?.left ?? cell.left, right: words.at(-1)?.right ?? cell.right };
      const cellsAbove = sentenceStart === 0 ? getCellsAbove(firstCell, index === 0 ? firstCell : span) : [];
      const leftCell = leftCells.find(({ key }) => !UNCHECKED_BOX.test(key));
      const leftLabel = leftCell && !isValueCell(leftCell) ? toLabel(getBlockKey(leftCell)) : "";
      const headerCell = cellsAbove.find((otherCell) => !isValueCell(otherCell));
      const hasHeader = headerCell && !(leftLabel && isRowLabel(headerCell));
      const isInProse = isProse(block);
      const textBefore = block.text.slice(sentenceStart, start);
      const paragraphStart = Math.max(0, sentenceStart - MAX_PARAGRAPH_LENGTH);
      return {
        value,
        words,
        cell,
        sentence: block.key.slice(sentenceStart, start).trim(),
        prefix: block.key.slice(Math.max(sentenceStart, matches[index - 1]?.end ?? 0), start).trim(),
        suffix: block.key.slice(end, Math.min(sentenceEnd, matches[index + 1]?.start ?? Infinity)).trim(),
        leftLabel,
        rowLabels: leftCells.filter((otherCell) => !isValueCell(otherCell)).map(getBlockKey),
        columnLabel: hasHeader ? toLabel(getBlockKey(headerCell)) : "",
        isInProse,
        heading: isInProse ? getHeading(firstCell) : "",
        precedingText: isInProse ? block.key.slice(paragraphStart, sentenceStart) : "",
        qualifierCount: isInProse ? countQualifiers(textBefore, block.text.slice(end, sentenceEnd)) : 0,
      };
    });
  });
}

/** Finds names and keywords, which mean the same in any sentence and therefore have no qualifiers. */
export function findTokens<Value>(...args: Parameters<typeof findMatches<Value>>): Token<Value>[] {
  return findMatches(...args).map((token) => ({ ...token, qualifierCount: 0 }));
}

function isExample({ heading, precedingText, sentence }: Token<unknown>): boolean {
  return [heading, precedingText, sentence].some((text) => EXAMPLE_INTRODUCTION.test(text));
}

function isUncheckedOption({ sentence, rowLabels }: Token<unknown>): boolean {
  const row = [...rowLabels.toReversed(), sentence].join(" ");
  return [sentence, row].some((text) => UNCHECKED_BOX.test(text) && !CHECKED_BOX.test(text));
}

function isSupersededValue({ rowLabels, columnLabel }: Token<unknown>): boolean {
  return rowLabels.length > 0 && PREVIOUS_VALUE_HEADER.test(columnLabel);
}

/** Finds values, without those of general clauses, examples, unchecked options and superseded columns. */
export function findAgreedTokens<Value>(...args: Parameters<typeof findMatches<Value>>): Token<Value>[] {
  return findMatches(...args).filter(
    (token) =>
      !GENERAL_CLAUSES.some((pattern) => pattern.test(token.sentence)) &&
      !isExample(token) &&
      !isUncheckedOption(token) &&
      !isSupersededValue(token),
  );
}

const globalPatterns = new Map<RegExp, RegExp>();

/** The offset at which the last match of `pattern` ends, or -1. */
function findLastMatchEnd(text: string, pattern: RegExp): number {
  const globalPattern = globalPatterns.get(pattern) ?? new RegExp(pattern, "g");
  globalPatterns.set(pattern, globalPattern);
  const match = [...text.matchAll(globalPattern)].at(-1);
  return match ? match.index + match[0].length : -1;
}

/** The label in the first of `texts` that contains any of `terms`. */
export function matchTerms<Role extends string>(
  texts: string[],
  terms: Term<Role>[],
): Label<Role> | undefined {
  for (const text of texts) {
    const [match] = terms
      .map(([role, pattern, weight = NORMAL]) => ({
        role,
        weight,
        text,
        end: findLastMatchEnd(text, pattern),
      }))
      .filter(({ end }) => end >= 0)
      .sort(
        (left, right) => Number(left.weight === WEAK) - Number(right.weight === WEAK) || right.end - left.end,
      );
    if (match) return match;
  }
  return undefined;
}

/** Looks for a label before the value, then to its left, then above it. */
export function findLabel<Role extends string>(
  token: Token<unknown>,
  terms: Term<Role>[],
): Label<Role> | undefined {
  const { prefix, sentence, leftLabel, columnLabel } = token;
  // A value with a label of its own, or deep inside a sentence, does not belong to the cells around it.
  const isInline = /[a-z]:/.test(prefix) || sentence.replace(/[^a-z]/g, "").length > 20;
  return matchTerms(isInline ? [prefix] : [prefix, leftLabel, columnLabel], terms);
}
