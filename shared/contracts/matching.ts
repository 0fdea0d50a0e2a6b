import { fold } from "@/shared/core/language";

interface Identity {
  provider: string | null;
  contractNumber: string | null;
}

/** Words that many providers share, and so identify none. */
const GENERIC_WORDS = /\b(pojistovna|zivotni|ceska|banka|penzijni|spolecnost|vienna insurance group)\b/g;

function getNameWords(provider: string | null): string[] {
  return (
    fold(provider ?? "")
      .replace(GENERIC_WORDS, "")
      .match(/[a-z]{2,}/g) ?? [fold(provider ?? "")]
  );
}

function normalizeNumber({ contractNumber }: Identity): string {
  return fold(contractNumber ?? "").replace(/[^a-z\d]/g, "");
}

/** True for the same number at the same provider, however either was typed. */
export function isSameContract(left: Identity, right: Identity): boolean {
  if (!normalizeNumber(left) || normalizeNumber(left) !== normalizeNumber(right)) return false;
  return getNameWords(left.provider).some((word) => getNameWords(right.provider).includes(word));
}
