import { type Institution, type InstitutionKind, INSTITUTIONS } from "@/content/contracts/institutions";
import { PROVIDER_LABEL, THIRD_PARTY_LABEL } from "@/content/contracts/labels";
import type { ContractType } from "@/shared/contracts/details";
import type { DocumentLayout } from "./blocks";
import { type Candidate, type Selection, selectValue } from "./candidates";
import { normalizeText } from "./layout";
import { findTokens, type Token } from "./tokens";

const KIND_BY_TYPE: Partial<Record<ContractType, InstitutionKind>> = {
  insurance: "insurer",
  mortgage: "lender",
  loan: "lender",
  pension: "pension",
};

/** What the name of an institution that is not in `INSTITUTIONS` contains. */
const KIND_WORDS: Record<InstitutionKind, RegExp> = {
  insurer: /pojistovn|insurance/,
  lender: /bank|sporiteln|zalozn|credit/,
  pension: /penzijni/,
};

/** A broker's comparison names more insurers than this. */
const MAX_UNLABELLED_PROVIDERS = 3;

const OCR_CONFUSIONS: Record<string, string> = { q: "[qgo]", x: "[xy]", i: "[il1]", l: "[li1]" };

/** Matches `name` in any grammatical case, such as "České pojišťovny" for "Česká pojišťovna". */
function toNamePattern(name: string): string {
  const words = normalizeText(name).split(/[^a-z&]+/);
  return words
    .map((word) => word.replace(/(?<=\w{4})a$/, "(?:a|e|y|u|ou)"))
    .join("[ ,-]{0,3}")
    .replace(/[qxil]/g, (letter) => OCR_CONFUSIONS[letter] ?? letter);
}

const NAMES = INSTITUTIONS.flatMap((institution) =>
  [institution.name, ...institution.aliases].map((name) => ({
    institution,
    name,
    source: toNamePattern(name),
  })),
)
  .sort((left, right) => right.name.length - left.name.length)
  .map(({ institution, source }) => ({ institution, source, pattern: new RegExp(`^${source}\\b`) }));

const KNOWN_NAME = new RegExp(`\\b(?:${NAMES.map(({ source }) => source).join("|")})\\b`, "g");
const COMPANY_ID = /(?<=\bico?:? ?)\d(?: ?\d){7}\b/g;
const COMPANY_NAME =
  /(?:[a-z&-]+ ){0,5}[a-z&-]+(?=,? (?:a\. ?s\b|s\. ?r\. ?o\b|n\. ?v\b))|^(?:[a-z&-]+ ){1,3}(?:pojistovna|banka|sporitelna|penzijni spolecnost)$|(?<=^(?:pojistitel|veritel|poskytovatel): )[a-z& -]+/g;

/** The institution that `name` refers to by its current name, a former name or a brand. */
export function findInstitution(name: string): Institution | undefined {
  const key = normalizeText(name);
  return NAMES.find(({ pattern }) => pattern.test(key))?.institution;
}

/** Drops the words of the sentence that precede a company name. Returns nothing for a known institution. */
function parseUnknownName(text: string): string | undefined {
  const name = /(?:\p{Lu}[\p{L}&-]* ?)+(?:\p{Ll}+ ?){0,3}(?:\p{Lu}[\p{L}&-]* ?)*$/u.exec(
    text.replace(
      /^.*(pojistitel\p{L}*|věřitel\p{L}*|poskytovatel\p{L}*|společností|mezi|uzav\p{L}+|\p{Ll}+uje|\bjsme|\bje|\bu|\bse?) (?=\p{Lu})/iu,
      "",
    ),
  );
  return name && !findInstitution(name[0]) ? name[0].trim() : undefined;
}

function scoreMention(token: Token<string>, baseScore: number): Candidate<string> {
  const { value, sentence, leftLabel, columnLabel, cell } = token;
  const label = sentence || leftLabel || (columnLabel.length < 40 ? columnLabel : "");
  if (THIRD_PARTY_LABEL.test(label)) return { value, token, score: 0 };
  const isLetterhead = cell.pageNumber === 1 && cell.lineIndex < 4;
  const isLabelled = PROVIDER_LABEL.test(label) || (!sentence && PROVIDER_LABEL.test(columnLabel));
  return { value, token, score: baseScore + (isLabelled ? 4 : 0) + (isLetterhead ? 1.5 : 0) };
}

/** The provider under its current name. A company that is not a known institution keeps its printed name. */
export function findProvider(
  layout: DocumentLayout,
  type: ContractType | undefined,
): Selection<string> | undefined {
  const kind = type && KIND_BY_TYPE[type];
  const getName = (institution: Institution | undefined): string | undefined =>
    !kind || institution?.kind === kind ? institution?.name : undefined;

  const knownMentions = [
    // Without a capital, words such as "hypoteční banka" describe some other company.
    ...findTokens(layout, KNOWN_NAME, (_match, name) =>
      /\p{Lu}/u.test(name) ? getName(findInstitution(name)) : undefined,
    ),
    ...findTokens(layout, COMPANY_ID, ([digits]) =>
      getName(INSTITUTIONS.find(({ companyId }) => companyId === digits.replaceAll(" ", ""))),
    ),
  ].map((token) => scoreMention(token, 2.5));

  const otherMentions = findTokens(layout, COMPANY_NAME, (_match, text) => parseUnknownName(text))
    // A company of another kind, such as a broker, counts only where it is labelled as the provider.
    .map((token) =>
      scoreMention(token, !kind ? 0 : KIND_WORDS[kind].test(normalizeText(token.value)) ? 1 : -2.1),
    );

  const mentions = [...knownMentions, ...otherMentions].filter(({ score }) => score > 0);
  const isComparison = new Set(mentions.map(({ value }) => value)).size > MAX_UNLABELLED_PROVIDERS;
  return selectValue(isComparison ? mentions.filter(({ score }) => score >= 4) : mentions);
}
