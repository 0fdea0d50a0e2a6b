import * as z from "zod";

/**
 * Text in one language. It may contain `**bold**`, `[label](term-id)` and blank lines between paragraphs.
 * The brand marks the fields that content/learn writes in both languages.
 */
export const lessonText = z.string().min(1).brand<"LessonText">();
export type LessonText = z.infer<typeof lessonText>;

export interface TextSpan {
  text: string;
  isBold?: boolean;
  termId?: string;
}

const MARKUP_PATTERN = /(\*\*[^*]+\*\*|\[[^\]]+\]\([\w-]+\))/;
const TERM_PATTERN = /^\[(.+)\]\(([\w-]+)\)$/;

function parseSpan(token: string): TextSpan {
  const [, label, termId] = TERM_PATTERN.exec(token) ?? [];
  if (label) return { text: label, termId };
  return token.startsWith("**") ? { text: token.slice(2, -2), isBold: true } : { text: token };
}

export function parseSpans(text: string): TextSpan[] {
  return text.split(MARKUP_PATTERN).filter(Boolean).map(parseSpan);
}

export function stripMarkup(text: string): string {
  return parseSpans(text)
    .map((span) => span.text)
    .join("");
}
