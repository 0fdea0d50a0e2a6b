import { AGREEMENT_WORD, LEADING_COMPANY, NEW_PHRASE, PER_EVENT_PHRASE } from "@/content/contracts/labels";
import { normalizeText } from "./layout";

const PARAGRAPH_NUMBER = /^\(?(\d[\d.]*\)?|[a-z]\)) /;
const CLAUSE_BOUNDARY = /[,()]|\d+/;
/** Shorter words are prepositions, pronouns and units. */
const WORD = /\p{L}{3,}/gu;

/** The words of `clause` outside the vocabulary of agreed figures. Names, which are capitalised, do not count. */
function findQualifiers(clause: string): string[] {
  return (clause.match(WORD) ?? []).filter(
    (word) => !/^\p{Lu}\p{Ll}/u.test(word) && !AGREEMENT_WORD.test(normalizeText(word)),
  );
}

/**
 * Counts the words that may restrict a value in a sentence, such as "odložená" in "zavazadla odložená ve vozidle".
 * `textBefore` and `textAfter` are the parts of the sentence around the value, as printed. The clause that opens the
 * sentence and the clause of the value are read. Those between them describe the parties or other values.
 */
export function countQualifiers(textBefore: string, textAfter: string): number {
  const [openingClause = "", ...laterClauses] = textBefore
    .replace(PARAGRAPH_NUMBER, "")
    .replace(PER_EVENT_PHRASE, "")
    .replace(LEADING_COMPANY, "")
    .replace(/^\p{Lu}/u, (initial) => initial.toLowerCase())
    .split(CLAUSE_BOUNDARY);
  const [clauseEnd = ""] = textAfter.split(/[,()\d]| a /);
  const predicate = NEW_PHRASE.test(normalizeText(clauseEnd)) ? "" : clauseEnd;
  return [openingClause, laterClauses.at(-1) ?? "", predicate].flatMap(findQualifiers).length;
}
