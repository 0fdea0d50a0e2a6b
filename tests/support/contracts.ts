import type { Word } from "@/shared/core/word";

const CHARACTER_WIDTH = 0.007;
const FONT_SIZE = 0.016;

/** Lays `text` out as a monospaced page, on which three spaces separate table cells. */
export function layOutText(text: string, confidence = 100): Word[] {
  return text.split("\n").flatMap((line, lineIndex) =>
    [...line.matchAll(/\S+/g)].map(({ 0: word, index }) => ({
      text: word,
      left: index * CHARACTER_WIDTH,
      right: (index + word.length) * CHARACTER_WIDTH,
      baseline: 1.3 * FONT_SIZE * lineIndex,
      fontSize: FONT_SIZE,
      confidence,
    })),
  );
}
