import * as z from "zod";
import { MOST_CASHBACK_PCT } from "@/shared/cashback";
import { phone } from "@/shared/core/contact-fields";
import { MOST_CZK, text, wordingSchema } from "@/shared/core/fields";
import { getDefinition, getQuestions } from "./answers";
import { CATEGORIES, type Category, deductibleSchema, LIMIT_KEYS, limitKeySchema } from "./cover";
import type { Question, Questions } from "./definition";

const isoDate = z.iso.date("expected a date as YYYY-MM-DD");
const webUrl = z.url({ protocol: /^https?$/ }).max(500);
const multiplier = z.number().positive().max(50);

/** The fields that insurance and mortgage cards share. `category`, `provider` and `plan` identify a card. */
export const rateCardBaseSchema = z
  .strictObject({
    category: z.string(),
    provider: text(60),
    providerEmail: z.email(),
    plan: text(60),
    validFrom: isoDate,
    validUntil: isoDate,
    termsUrl: webUrl,
    productSheetUrl: webUrl,
  })
  .refine(({ validFrom, validUntil }) => validFrom <= validUntil, {
    path: ["validUntil"],
    error: "must not be before validFrom",
  });
export type RateCardBase = z.infer<typeof rateCardBaseSchema>;

const coverSchema = z.strictObject({
  limit: z.int().positive().max(MOST_CZK),
  price: z.number().min(0).max(1_000_000).default(0),
  perMille: z.number().min(0).max(1000).default(0),
  deductible: deductibleSchema.optional(),
});

const conditionSchema = z
  .strictObject({
    input: z.string(),
    min: z.number().optional(),
    max: z.number().optional(),
    oneOf: z.array(z.string()).min(1).optional(),
  })
  .refine(
    ({ min, max, oneOf }) => Boolean(oneOf) === ((min ?? max) === undefined),
    "needs either oneOf, or min or max",
  )
  .refine(({ min = -Infinity, max = Infinity }) => min <= max, "min must not exceed max");
export type Condition = z.infer<typeof conditionSchema>;

const bandsSchema = z
  .array(z.strictObject({ from: z.number(), factor: multiplier }))
  .min(1)
  .refine(
    (bands) => bands.every(({ from }, index) => from > (bands[index - 1]?.from ?? -Infinity)),
    "must be in ascending order of from",
  );

const factorSchema = z
  .strictObject({
    input: z.string(),
    covers: z.array(limitKeySchema).min(1).optional(),
    bands: bandsSchema.optional(),
    values: z.record(z.string(), multiplier).optional(),
  })
  .refine(({ bands, values }) => Boolean(bands) !== Boolean(values), "needs either bands or values");
export type Factor = z.infer<typeof factorSchema>;

const cardFieldsSchema = rateCardBaseSchema.safeExtend({
  category: z.enum(CATEGORIES),
  assistancePhone: phone,
  cashbackPct: z.number().min(0).max(MOST_CASHBACK_PCT),
  minPremium: z.int().positive().max(1_000_000).default(1),
  eligibility: z.array(conditionSchema).max(30).default([]),
  covers: z.partialRecord(limitKeySchema, coverSchema),
  factors: z.array(factorSchema).max(30).default([]),
  exclusions: z.array(wordingSchema).min(1).max(30),
});
export type RateCard = z.infer<typeof cardFieldsSchema>;

const RATABLE_TYPES: Question["type"][] = ["number", "money", "count", "choice", "yesNo"];

/** The inputs that a card's `eligibility` and `factors` may reference. */
export function getRatingInputs(category: Category): Questions {
  const ratable = Object.entries(getQuestions(category)).filter(
    ([, { type, isOptional }]) => RATABLE_TYPES.includes(type) && !isOptional,
  );
  return { ...Object.fromEntries(ratable), ...getDefinition(category).derivedInputs };
}

/** Returns undefined for a numeric input. */
function listAllowedValues(input: Question): string[] | undefined {
  if (input.type === "choice") return Object.keys(input.options);
  return input.type === "yesNo" ? ["true", "false"] : undefined;
}

/** `values` is undefined where the card treats the input as a number. */
function findInputError(inputs: Questions, name: string, values: string[] | undefined): string | undefined {
  const input = inputs[name];
  if (!input) return `unknown input "${name}", expected one of ${Object.keys(inputs).join(", ")}`;
  const allowedValues = listAllowedValues(input);
  if (!allowedValues) return values && `input "${name}" is numeric`;
  if (values?.every((value) => allowedValues.includes(value))) return undefined;
  return `input "${name}" takes the values ${allowedValues.join(", ")}`;
}

/** Without this check a misspelt input, value or cover would be ignored and give a wrong premium. */
function validateReferences(card: RateCard, context: z.RefinementCtx): void {
  function reportError(path: PropertyKey[], message: string | undefined): void {
    if (message) context.addIssue({ code: "custom", path, message });
  }

  const inputs = getRatingInputs(card.category);
  const categoryKeys: readonly string[] = LIMIT_KEYS[card.category];
  for (const key of Object.keys(card.covers)) {
    if (!categoryKeys.includes(key))
      reportError(["covers", key], `expected one of ${categoryKeys.join(", ")}`);
  }
  if (!Object.values(card.covers).some(({ price, perMille }) => price > 0 || perMille > 0)) {
    reportError(["covers"], "needs a cover with a price or perMille");
  }
  card.eligibility.forEach(({ input, oneOf }, index) =>
    reportError(["eligibility", index], findInputError(inputs, input, oneOf)),
  );
  card.factors.forEach(({ input, values, covers }, index) => {
    reportError(["factors", index], findInputError(inputs, input, values && Object.keys(values)));
    const missingKey = covers?.find((key) => !card.covers[key]);
    reportError(["factors", index, "covers"], missingKey && `the card has no cover "${missingKey}"`);
  });
}

export const rateCardSchema = cardFieldsSchema.superRefine(validateReferences);
