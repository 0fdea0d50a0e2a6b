import * as z from "zod";
import { addressSchema, phone } from "@/shared/core/contact-fields";
import { type Day, yearsBetween } from "@/shared/core/days";
import { ROLES } from "@/shared/core/endpoint";
import { day, instant, optional, text } from "@/shared/core/fields";
import { LANGUAGES } from "@/shared/core/language";
import { brokenRule } from "@/shared/core/refusal";

export const ADULT_AGE = 18;
export const OLDEST_AGE = 120;

export const userSchema = z.object({
  id: z.uuid(),
  email: z.string(),
  emailConfirmed: z.boolean(),
  hasPassword: z.boolean(),
  /** Empty until someone who signed up by code gives it. */
  fullName: z.string(),
  birthDate: z.iso.date().nullable(),
  phone: z.string().nullable(),
  address: z.object({ street: z.string(), city: z.string(), postcode: z.string() }).nullable(),
  role: z.enum(ROLES),
  language: z.enum(LANGUAGES),
  createdAt: instant,
});
export type User = z.infer<typeof userSchema>;

export const fullName = text(100);

/** A field that is left out stays as it is; an empty one is cleared. */
export const userChangesSchema = z.object({
  fullName: fullName.optional(),
  birthDate: optional(day).unwrap().optional(),
  phone: optional(phone).unwrap().optional(),
  address: addressSchema.nullish(),
  language: z.enum(LANGUAGES).optional(),
});
export type UserChanges = z.infer<typeof userChangesSchema>;

export function requireAdult(birthDate: Day, today: Day, field = "birthDate"): void {
  const age = yearsBetween(birthDate, today);
  if (age >= ADULT_AGE && age <= OLDEST_AGE) return;
  const wording = {
    cs: "Zkontrolujte datum narození. Opora je pro dospělé od 18 let.",
    en: "Check the date of birth. Opora is for adults aged 18 or over.",
  };
  throw brokenRule("not_adult", wording, field);
}
