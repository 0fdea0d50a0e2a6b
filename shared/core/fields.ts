import * as z from "zod";
import type { Day } from "./days";
import { type Format, formats } from "./format";
import type { Wording } from "./language";
import { reject, REQUIRED, says } from "./problems";
import { type DayFault, readAmount, readDay, readDecimal } from "./typed-text";

// Schemas of single inputs. Each takes what people type, and also its own clean output.

type NumberField = z.ZodType<number, number | string>;
export type TextField = z.ZodType<string, string>;

export const MOST_CZK = 1_000_000_000;

interface Range {
  min?: number;
  max?: number;
  /** Replaces the general message for a value under `min`. */
  tooSmall?: Wording;
}

interface NumberKind {
  read: (text: string) => number | undefined;
  show: (format: Format, value: number) => string;
  /** Set where a fraction is refused. */
  fraction?: Wording;
}

function numberField(kind: NumberKind, { min = 0, max = MOST_CZK, tooSmall }: Range): NumberField {
  const bound = (cs: string, en: string, value: number): Wording => ({
    cs: `Zadejte ${cs} ${kind.show(formats.cs, value)}.`,
    en: `Enter ${en} ${kind.show(formats.en, value)}.`,
  });
  return z.union([z.number(), z.string().max(40)]).transform((typed, context) => {
    if (typeof typed === "string" && !typed.trim()) return reject(context, REQUIRED);
    const value = typeof typed === "number" ? typed : kind.read(typed);
    if (value === undefined) return reject(context, { cs: "Zadejte číslo.", en: "Enter a number." });
    if (kind.fraction && !Number.isInteger(value)) return reject(context, kind.fraction);
    if (value < min) return reject(context, tooSmall ?? bound("alespoň", "at least", min));
    if (value > max) return reject(context, bound("nejvýše", "at most", max));
    return value;
  });
}

export function czk(range: Range = {}): NumberField {
  const fraction = { cs: "Zadejte celé koruny, bez haléřů.", en: "Enter whole koruna, with no decimals." };
  return numberField({ read: readAmount, show: (format, value) => format.money(value), fraction }, range);
}

export function wholeNumber(range: Range = {}): NumberField {
  const fraction = { cs: "Zadejte celé číslo.", en: "Enter a whole number." };
  // A year must not be grouped.
  const show: NumberKind["show"] = (format, value) => (value < 10_000 ? String(value) : format.number(value));
  return numberField({ read: readAmount, show, fraction }, range);
}

export function percent(range: Range = {}): NumberField {
  return numberField(
    { read: readDecimal, show: (format, value) => format.percent(value, 2) },
    { max: 100, ...range },
  );
}

const DAY_FAULTS: Record<DayFault, Wording> = {
  unreadable: { cs: "Zadejte datum, například 31. 1. 2027.", en: "Enter a date, such as 31 Jan 2027." },
  shortYear: { cs: "Napište rok čtyřmi číslicemi.", en: "Write the year with four digits." },
  ambiguous: {
    cs: "Není jasné, co je den a co měsíc. Pište datum s tečkami: 31. 1. 2027.",
    en: "It is unclear which is the day and which the month. Write it as 31 Jan 2027.",
  },
  impossible: { cs: "Takový den v kalendáři není.", en: "There is no such day in the calendar." },
};

export const day: z.ZodType<Day, string> = z
  .string()
  .trim()
  .min(1)
  .max(40)
  .transform((typed, context) => {
    const read = readDay(typed);
    if ("fault" in read) return reject(context, DAY_FAULTS[read.fault]);
    if (read.day >= "1900" && read.day < "2200") return read.day;
    return reject(context, { cs: "Zkontrolujte prosím rok.", en: "Please check the year." });
  });

/** One line of text. */
export function text(most = 100): TextField {
  return z
    .string()
    .overwrite((typed) => typed.replace(/\s+/g, " "))
    .trim()
    .min(1)
    .max(most);
}

/** Text that keeps its line breaks. */
export function longText(most = 2000): TextField {
  return z.string().trim().min(1).max(most);
}

/** A field that may be left empty, which gives null. */
export function optional<Output, Input>(
  field: z.ZodType<Output, Input>,
): z.ZodDefault<z.ZodType<Output | null, Input | null>> {
  const blankAsNull = (typed: Input | null): Input | null =>
    typeof typed === "string" && !typed.trim() ? null : typed;
  const emptiable = z.preprocess(blankAsNull, field.nullable()) as z.ZodType<Output | null, Input | null>;
  return emptiable.default(null);
}

/** A box that has to be ticked. */
export const ticked = z
  .boolean()
  .refine(
    Boolean,
    says({ cs: "Bez tohoto souhlasu nemůžeme pokračovat.", en: "We cannot go on without this." }),
  );

export const id = z.uuid();

/** A moment in an answer, as ISO text. */
export const instant = z.iso.datetime();

export const wordingSchema = z.object({ cs: z.string().min(1), en: z.string().min(1) });
