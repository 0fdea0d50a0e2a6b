import { COVER_TERMS, type CoverRole } from "@/content/contracts/labels";
import { getCellsAbove, getCellsToLeft } from "./layout";
import { countQualifiers } from "./qualifiers";
import { matchTerms, type Token } from "./tokens";

const MAX_HEADER_LENGTH = 50;

/** The cover that the label, table row or column of `token` names. */
export function findOwnCover({
  prefix,
  suffix,
  rowLabels,
  columnLabel,
  sentence,
}: Token<unknown>): CoverRole | undefined {
  const purpose = /^(pro|na|za|u|pri|v pripade) [^,]*?(?= a |,|$)/.exec(suffix)?.[0] ?? "";
  const header = /[a-z]:/.test(prefix) || columnLabel.length > MAX_HEADER_LENGTH ? "" : columnLabel;
  return matchTerms([purpose, prefix, ...rowLabels, sentence, header], COVER_TERMS)?.role;
}

/** A sentence that states an amount with qualifiers is about an add-on or a special case, even an unknown one. */
function findSentenceCover(sentence: string): CoverRole | undefined {
  const amountOffset = sentence.search(/\d[\d ]* kc/);
  const isSpecialCase = amountOffset >= 0 && countQualifiers(sentence.slice(0, amountOffset), "") > 0;
  return isSpecialCase ? "other" : matchTerms([sentence], COVER_TERMS)?.role;
}

/** A heading with qualifiers names an unknown add-on, unless it is a question. */
function findHeadingCover(heading: string): CoverRole | undefined {
  const isAddOn = !heading.endsWith("?") && countQualifiers(heading, "") > 0;
  return matchTerms([heading], COVER_TERMS)?.role ?? (isAddOn ? "other" : undefined);
}

/** The cover that the paragraph of `token` last named, or else the nearest heading above its label. */
export function findSectionCover({
  cell,
  prefix,
  rowLabels,
  heading,
  precedingText,
}: Token<unknown>): CoverRole | undefined {
  const paragraphCover =
    precedingText.split(". ").map(findSentenceCover).findLast(Boolean) ?? findHeadingCover(heading);
  if (paragraphCover) return paragraphCover;
  // A row of values only has its heading above its first cell.
  const rowCell = getCellsToLeft(cell).at(rowLabels.length > 0 ? 0 : -1);
  const labelCell = /[a-z]{4}.*:/.test(prefix) ? cell : (rowCell ?? cell);
  const headings = getCellsAbove(labelCell).slice(0, 8);
  return matchTerms(
    headings.map(({ key }) => key),
    COVER_TERMS,
  )?.role;
}
