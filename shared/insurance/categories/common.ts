import * as z from "zod";
import { optional } from "@/shared/core/fields";
import { czechPlural, type Language, type Wording } from "@/shared/core/language";
import type { Need, Question } from "@/shared/insurance/definition";

export const NEW_ASSET = "new";

/** An asset's id, `NEW_ASSET`, or null for the first asset that has no policy. */
export const assetChoiceSchema = optional(z.union([z.uuid(), z.literal(NEW_ASSET)]));

export function createChoiceSchema<Value extends string>(
  options: Record<Value, Wording>,
): z.ZodEnum<{ [Key in Value]: Key }> {
  return z.enum(Object.keys(options) as Value[]);
}

export function selectApplicableNeeds(needs: Need[]): Need[] {
  return needs.filter(({ minLimit }) => minLimit > 0);
}

export const MAX_CLAIM_COUNT = 9;

export const START_DATE_QUESTION: Question = {
  type: "day",
  label: { cs: "Počátek pojištění", en: "Cover starts" },
};

export const POSTCODE_QUESTION: Question = {
  type: "text",
  keyboard: "postcode",
  label: { cs: "PSČ", en: "Postcode" },
};

export const CLAIM_COUNT_QUESTION: Question = {
  type: "count",
  max: MAX_CLAIM_COUNT,
  label: { cs: "Škody za poslední 3 roky", en: "Claims in the last 3 years" },
};

const REGIONS = {
  prague: { cs: "Praha", en: "Prague" },
  city: { cs: "Velké město", en: "Large city" },
  central: { cs: "Střední Čechy", en: "Central Bohemia" },
  northwest: { cs: "Severozápadní Čechy", en: "North-west Bohemia" },
  other: { cs: "Mimo velká města", en: "Outside the large cities" },
};
export type Region = keyof typeof REGIONS;

export const REGION_INPUT: Question = {
  type: "choice",
  options: REGIONS,
  label: { cs: "Lokalita", en: "Location" },
};

const POSTCODE_PATTERNS: [Region, RegExp][] = [
  ["prague", /^1/],
  // Plzeň, Brno and Ostrava.
  ["city", /^(3[0-2]|6[0-4]|7[0-2])/],
  ["central", /^2/],
  ["northwest", /^(3[56]|4[0-4])/],
];

export function getRegion(postcode: string): Region {
  return POSTCODE_PATTERNS.find(([, pattern]) => pattern.test(postcode))?.[0] ?? "other";
}

export function formatPersonCount(count: number, language: Language): string {
  const noun = { cs: czechPlural(count, "osoba", "osoby", "osob"), en: count === 1 ? "person" : "people" };
  return `${count}\u00a0${noun[language]}`;
}
