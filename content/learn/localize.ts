import { type Format, formats } from "@/shared/core/format";
import type { Language, Wording } from "@/shared/core/language";
import { FIGURES, type SourceId } from "./figures";

const PLACEHOLDER_PATTERN = /\{(@?)(\w+)\}/g;
const FIGURE_PATTERN = /(?<=\{@)\w+/g;
const NO_BREAK_SPACE = "\u00a0";

function getFigure(figureId: string): { value: number; source: SourceId } {
  if (!(figureId in FIGURES)) throw new Error(`FIGURES has no entry "${figureId}"`);
  return FIGURES[figureId as keyof typeof FIGURES];
}

/** Lists the distinct sources of the `{@figureId}` placeholders anywhere in `content`. */
export function listFigureSources(content: object): SourceId[] {
  const figureIds = JSON.stringify(content).match(FIGURE_PATTERN) ?? [];
  return [...new Set(figureIds.map((figureId) => getFigure(figureId).source))];
}

function formatByName(format: Format, name: string, value: number, decimals: number): string {
  if (name.endsWith("Czk")) return format.money(value);
  return name.endsWith("Percent") ? format.percent(value, decimals) : format.number(value, decimals);
}

function fillPlaceholders(text: string, format: Format, values: Record<string, number>): string {
  return text.replace(PLACEHOLDER_PATTERN, (_match, figureMarker: string, name: string) => {
    if (figureMarker) return formatByName(format, name, getFigure(name).value, 2);
    const value = values[name];
    if (value === undefined) throw new Error(`values has no entry "${name}" for the text "${text}"`);
    return formatByName(format, name, value, 1);
  });
}

/** Prevents line breaks inside amounts and, in Czech, after one-letter words. */
function insertNoBreakSpaces(text: string, language: Language): string {
  const withAmounts = text.replace(/(?<=\d) (?=\d{3}\b|Kč|CZK|%)/g, NO_BREAK_SPACE);
  return language === "cs" ? withAmounts.replace(/(?<=(^|\s)[aikosuvz]) /gi, NO_BREAK_SPACE) : withAmounts;
}

/** Returns a deep copy of `content` in which each `Wording` is replaced by its final text in `language`. */
export function localizeContent(
  content: unknown,
  language: Language,
  values: Record<string, number> = {},
): unknown {
  return JSON.parse(JSON.stringify(content), (_key, node: Partial<Wording> | null) => {
    const text = node?.[language];
    if (text === undefined) return node;
    return insertNoBreakSpaces(fillPlaceholders(text, formats[language], values), language);
  });
}
