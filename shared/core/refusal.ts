import * as z from "zod";
import type { Language, Wording } from "./language";
import { check, type Problems } from "./problems";

export const errorBodySchema = z.object({
  error: z.object({
    code: z.string(),
    message: z.string(),
    fields: z.record(z.string(), z.string()).optional(),
  }),
});
export type ErrorBody = z.infer<typeof errorBodySchema>;

/** A request that we turn down, with the reason in the user's words. Rules throw it; the API answers with it. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    readonly wording: Wording,
    readonly fields?: Problems,
  ) {
    super(wording.en);
  }

  toBody(language: Language): ErrorBody {
    const fields = Object.entries(this.fields ?? {}).map(([name, problem]) => [name, problem[language]]);
    return {
      error: {
        code: this.code,
        message: this.wording[language],
        fields: this.fields && Object.fromEntries(fields),
      },
    };
  }
}

/** With a field named, a form shows the reason under it. */
export function brokenRule(code: string, wording: Wording, field?: string): Refusal {
  return new Refusal(422, code, wording, field ? { [field]: wording } : undefined);
}

export function conflict(code: string, wording: Wording, field?: string): Refusal {
  return new Refusal(409, code, wording, field ? { [field]: wording } : undefined);
}

/** Also the answer for someone else's record, so that its existence stays private. */
export function notFound(): Refusal {
  return new Refusal(404, "not_found", { cs: "Tento záznam jsme nenašli.", en: "We could not find this." });
}

export function found<Row>(row: Row | undefined | null): Row {
  if (row == null) throw notFound();
  return row;
}

export function signedOut(): Refusal {
  return new Refusal(401, "signed_out", { cs: "Přihlaste se prosím znovu.", en: "Please sign in again." });
}

export function wrongRole(): Refusal {
  return new Refusal(403, "wrong_role", {
    cs: "Sem mají přístup jen poradci.",
    en: "Only advisers can do this.",
  });
}

const CHECK_FIELDS: Wording = {
  cs: "Opravte prosím označené údaje.",
  en: "Please correct the marked fields.",
};

export function parseOrRefuse<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  const checked = check(schema, input);
  if (!checked.problems) return checked.value;
  const [first, second] = Object.values(checked.problems);
  throw new Refusal(422, "invalid_input", first && !second ? first : CHECK_FIELDS, checked.problems);
}
