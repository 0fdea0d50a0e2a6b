const NO_BREAK_SPACE = "\u00a0";
/** A space between digit groups, or between a number and its unit. */
const SPACE_INSIDE_AMOUNT = /(\d) (?=\d{3}\b|Kč|CZK|%)/g;

/** Keeps each amount in `quote` on one line. */
export function formatQuote(quote: string): string {
  return quote.replace(SPACE_INSIDE_AMOUNT, `$1${NO_BREAK_SPACE}`);
}
