import * as z from "zod";
import { formats } from "@/shared/core/format";
import type { Language, Wording } from "@/shared/core/language";

export const CATEGORIES = ["car", "property", "liability", "travel", "life"] as const;
export type Category = (typeof CATEGORIES)[number];

export const CATEGORY_NAMES: Record<Category, Wording> = {
  car: { cs: "Pojištění auta", en: "Car insurance" },
  property: { cs: "Pojištění majetku", en: "Property insurance" },
  liability: { cs: "Pojištění odpovědnosti", en: "Liability insurance" },
  travel: { cs: "Cestovní pojištění", en: "Travel insurance" },
  life: { cs: "Životní pojištění", en: "Life insurance" },
};

export const LIMIT_LABELS = {
  liability: { cs: "Odpovědnost", en: "Liability" },
  collision: { cs: "Havárie", en: "Collision" },
  towing: { cs: "Odtah", en: "Towing" },
  glass: { cs: "Skla", en: "Glass" },
  building: { cs: "Stavba", en: "Building" },
  contents: { cs: "Domácnost", en: "Contents" },
  flood: { cs: "Povodeň", en: "Flood" },
  theft: { cs: "Krádež", en: "Theft" },
  rented: { cs: "Pronajatý byt", en: "Rented home" },
  pets: { cs: "Zvířata", en: "Pets" },
  electronics: { cs: "Elektronika", en: "Electronics" },
  medical: { cs: "Léčba", en: "Medical" },
  luggage: { cs: "Zavazadla", en: "Luggage" },
  sports: { cs: "Sporty", en: "Sports" },
  cancellation: { cs: "Storno", en: "Cancellation" },
  death: { cs: "Úmrtí", en: "Death" },
  disability: { cs: "Invalidita", en: "Disability" },
  illness: { cs: "Vážné nemoci", en: "Serious illness" },
  injury: { cs: "Trvalé následky", en: "Lasting injury" },
} satisfies Record<string, Wording>;
export type LimitKey = keyof typeof LIMIT_LABELS;

/** In display order. The first key is the category's main cover. */
export const LIMIT_KEYS: Record<Category, readonly [LimitKey, ...LimitKey[]]> = {
  car: ["liability", "towing", "glass", "collision"],
  property: ["building", "contents", "flood", "theft"],
  liability: ["liability", "rented", "electronics", "pets"],
  travel: ["medical", "liability", "luggage", "sports", "cancellation"],
  life: ["death", "disability", "illness", "injury"],
};

export const limitKeySchema = z.enum(Object.keys(LIMIT_LABELS) as LimitKey[]);

/** In CZK, except `towing` in km. 0 means not covered, and a missing key means unknown. */
export const limitsSchema = z.partialRecord(limitKeySchema, z.int());
export type Limits = z.infer<typeof limitsSchema>;

/** The client pays `percent` of a loss, but at least `minCzk`. */
export const deductibleSchema = z.strictObject({
  percent: z.number().min(0).max(100).default(0),
  minCzk: z.int().min(0).max(1_000_000).default(0),
});
type Deductible = z.infer<typeof deductibleSchema>;

export const deductiblesSchema = z.partialRecord(limitKeySchema, deductibleSchema);
export type Deductibles = z.infer<typeof deductiblesSchema>;

const NOT_COVERED: Wording = { cs: "Nekryje", en: "Not covered" };
const UNKNOWN: Wording = { cs: "Neuvedeno", en: "Not given" };
const NO_DEDUCTIBLE: Wording = { cs: "Žádná", en: "None" };

export function formatLimit(key: LimitKey, limit: number | undefined, language: Language): string {
  if (limit === undefined) return UNKNOWN[language];
  if (limit === 0) return NOT_COVERED[language];
  const format = formats[language];
  return key === "towing" ? `${format.number(limit)}\u00a0km` : format.shortMoney(limit);
}

export function formatDeductible(deductible: Deductible | undefined, language: Language): string {
  const format = formats[language];
  const parts = [
    deductible?.percent && format.percent(deductible.percent),
    deductible?.minCzk && format.money(deductible.minCzk),
  ];
  return parts.filter(Boolean).join(", min. ") || NO_DEDUCTIBLE[language];
}
