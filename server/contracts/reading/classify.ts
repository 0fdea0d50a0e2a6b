import { CATEGORY_KEYWORDS, MORTGAGE_KEYWORDS, TYPE_KEYWORDS } from "@/content/contracts/labels";
import type { ContractType } from "@/shared/contracts/details";
import { sum } from "@/shared/core/money";
import type { DocumentLayout } from "./blocks";
import { type Selection, selectValue } from "./candidates";
import { getBodyFontSize } from "./layout";
import { findTokens, type Token } from "./tokens";

const MAX_COUNTED_MATCHES = 3;
const TITLE_WEIGHT = 4;
const MAX_TITLE_WORDS = 12;
const MIN_SCORE = 2;

/** Terms and conditions mention every kind of cover, so only the first pages are classified. */
const CLASSIFIED_PAGE_COUNT = 3;

function selectByKeywords<Name extends string>(
  layout: DocumentLayout,
  keywords: Record<Name, RegExp[]>,
): Selection<Name> | undefined {
  const blocks = layout.blocks.filter(({ cells }) => (cells[0]?.pageNumber ?? 0) <= CLASSIFIED_PAGE_COUNT);
  const bodyFontSize = getBodyFontSize(blocks.flatMap(({ cells }) => cells));
  const isInTitle = ({ cell }: Token<Name>): boolean =>
    cell.pageNumber === 1 &&
    cell.words.length <= MAX_TITLE_WORDS &&
    !cell.text.endsWith(".") &&
    (cell.lineIndex < 4 || (cell.lineIndex < 12 && cell.fontSize > 1.3 * bodyFontSize));

  const candidates = (Object.keys(keywords) as Name[]).flatMap((value) => {
    const matches = keywords[value].map((pattern) =>
      findTokens({ ...layout, blocks }, new RegExp(pattern, "g"), () => value),
    );
    const score = sum(
      matches.map(
        (tokens) =>
          Math.min(tokens.length, MAX_COUNTED_MATCHES) + (tokens.some(isInTitle) ? TITLE_WEIGHT : 0),
      ),
    );
    const legibleTokens = matches
      .flat()
      .filter(({ words }) => words.every(({ confidence }) => confidence > 60));
    const token = legibleTokens.find(isInTitle) ?? legibleTokens[0];
    return token && score >= MIN_SCORE ? { value, score, token } : [];
  });
  return selectValue(candidates);
}

export function findType(layout: DocumentLayout): Selection<ContractType> | undefined {
  const type = selectByKeywords(layout, TYPE_KEYWORDS);
  const isMortgage =
    type?.value === "loan" && selectByKeywords(layout, { mortgage: MORTGAGE_KEYWORDS }) !== undefined;
  return isMortgage ? { ...type, value: "mortgage" } : type;
}

export function findCategory(layout: DocumentLayout): Selection<keyof typeof CATEGORY_KEYWORDS> | undefined {
  return selectByKeywords(layout, CATEGORY_KEYWORDS);
}
