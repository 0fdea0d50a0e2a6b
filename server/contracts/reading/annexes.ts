import { ANNEX_TITLE, CONTRACT_TITLE } from "@/content/contracts/labels";
import { type Cell, getBodyFontSize } from "./layout";

const TITLE_LINE_COUNT = 4;
const MIN_TITLE_FONT_RATIO = 1.25;

/**
 * Drops the pages from the title of an annex, such as the general terms, up to the next title of a contract.
 * A file that consists of annexes only is returned whole.
 */
export function omitAnnexPages(pages: Cell[][]): Cell[][] {
  const contractPages: Cell[][] = [];
  let isInAnnex = false;
  for (const cells of pages) {
    const topCells = cells.filter(({ lineIndex }) => lineIndex < TITLE_LINE_COUNT);
    // A contract also lists its annexes by name, but in the body font.
    const minTitleSize = MIN_TITLE_FONT_RATIO * getBodyFontSize(cells);
    if (topCells.some(({ key }) => CONTRACT_TITLE.test(key))) isInAnnex = false;
    else
      isInAnnex ||= topCells.some(({ key, fontSize }) => fontSize >= minTitleSize && ANNEX_TITLE.test(key));
    if (!isInAnnex) contractPages.push(cells);
  }
  return contractPages.length > 0 ? contractPages : pages;
}
