import type { LessonCard } from "./lesson";
import { stripMarkup } from "./lesson-text";

function listCardTexts(card: LessonCard): string[] {
  switch (card.kind) {
    case "takeaways":
      return card.points;
    case "idea":
      return [card.title, card.text, card.keyPoint];
    case "example":
      return [card.title, card.text, card.conclusion];
    case "mistake":
      return [card.title, card.quote, card.text];
    case "guess":
      return [card.title, card.text, ...card.options.map(({ explanation }) => explanation)];
    case "sort":
      return [card.title, card.text, ...card.items.flatMap(({ text, explanation }) => [text, explanation])];
    case "scam":
      return [card.title, card.text, ...card.lines.flatMap(({ text, explanation }) => [text, explanation])];
    default:
      return [card.title, card.text];
  }
}

/** The cards as plain text, without the labels of charts and tables. */
export function getLessonBody(cards: LessonCard[]): string {
  return stripMarkup(cards.flatMap(listCardTexts).join("\n\n"));
}
