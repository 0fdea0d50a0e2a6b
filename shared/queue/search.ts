import { fold } from "@/shared/core/language";

/**
 * Splits `search` into terms that must all occur in the client's folded name or phone number.
 * A phone number is one term of digits, without the "+" or "00" of an international prefix.
 */
export function parseSearchTerms(search: string): string[] {
  const isPhoneNumber = /^[\d\s+()./-]+$/.test(search);
  const terms = isPhoneNumber ? [search.replace(/\D/g, "").replace(/^00/, "")] : fold(search).split(/[\s,]+/);
  return terms.filter(Boolean);
}
