import { parsePhoneNumberFromString } from "libphonenumber-js";
import * as z from "zod";
import { text, type TextField } from "./fields";
import { reject, says } from "./problems";

export const email: TextField = z
  .string()
  .trim()
  .toLowerCase()
  .min(1)
  .max(254, { abort: true })
  .refine(
    (typed) => z.regexes.email.test(typed),
    says({ cs: "Zadejte e-mail, například jana@seznam.cz.", en: "Enter an e-mail, such as jana@seznam.cz." }),
  );

/** Stored in international form; a number with no prefix is Czech. */
export const phone: TextField = text(30).transform((typed, context) => {
  const number = parsePhoneNumberFromString(typed, "CZ");
  if (number?.isValid()) return number.number;
  return reject(context, {
    cs: "Zadejte telefon, například 601 123 456.",
    en: "Enter a phone number, such as 601 123 456.",
  });
});

export function formatPhone(stored: string): string {
  return parsePhoneNumberFromString(stored, "CZ")?.formatInternational() ?? stored;
}

/** Stored as five digits. Those that begin with 0, 8 or 9 are Slovak. */
export const postcode: TextField = text(12)
  .transform((typed) => typed.replace(/\s/g, ""))
  .refine(
    (digits) => /^[1-7]\d{4}$/.test(digits),
    says({ cs: "Zadejte české PSČ, například 602 00.", en: "Enter a Czech postcode, such as 602 00." }),
  );

export const addressSchema = z.object({ street: text(), city: text(), postcode });
export type Address = z.infer<typeof addressSchema>;

export function formatAddress({ street, city, postcode: digits }: Address): string {
  return `${street}, ${digits.slice(0, 3)} ${digits.slice(3)} ${city}`;
}
