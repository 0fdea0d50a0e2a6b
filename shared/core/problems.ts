import * as z from "zod";
import { formats } from "./format";
import { czechPlural, type Wording } from "./language";

// Words what a schema found wrong, for a form and for the server alike.

export const REQUIRED: Wording = { cs: "Vyplňte prosím tento údaj.", en: "Please fill this in." };
const CHOOSE: Wording = { cs: "Vyberte jednu z možností.", en: "Choose one of the options." };
const INVALID: Wording = { cs: "Tento údaj nemá správný tvar.", en: "This is not in the right form." };

/** The second argument of `refine`. */
export function says(wording: Wording): { params: { wording: Wording } } {
  return { params: { wording } };
}

/** Reports a problem from inside a `transform` or `superRefine`. */
export function reject(context: z.core.$RefinementCtx, wording: Wording, path: PropertyKey[] = []): never {
  context.addIssue({ code: "custom", path, ...says(wording) });
  return z.NEVER;
}

/**
 * A rule over several fields of an object, for `.check()`. Its problem stands under the first field.
 * It runs as soon as these fields are valid, so a wizard can show it before later steps are filled in.
 */
export function across<Values>(
  fields: readonly [keyof Values & string, ...(keyof Values & string)[]],
  findProblem: (values: Values) => Wording | undefined | false,
): z.core.$ZodCheck<Values> {
  return z.superRefine(
    (values, context) => {
      const problem = findProblem(values);
      if (problem) reject(context, problem, [fields[0]]);
    },
    {
      when: ({ issues }) =>
        issues.every(({ path }) => path?.length && !fields.some((name) => name === path[0])),
    },
  );
}

function wordBound(origin: string, bound: number, side: Wording): Wording {
  const [cs, en] = [`${side.cs} ${formats.cs.number(bound, 2)}`, `${side.en} ${formats.en.number(bound, 2)}`];
  if (origin === "string")
    return {
      cs: `Zadejte ${cs} ${czechPlural(bound, "znak", "znaky", "znaků")}.`,
      en: `Use ${en} characters.`,
    };
  if (origin === "array") return { cs: `Počet položek: ${cs}.`, en: `The list takes ${en}.` };
  return { cs: `Zadejte ${cs}.`, en: `Enter ${en}.` };
}

function wordIssue(issue: z.core.$ZodIssue): Wording {
  switch (issue.code) {
    case "custom":
      return (issue.params?.wording as Wording | undefined) ?? INVALID;
    case "invalid_value":
      return CHOOSE;
    case "too_small":
      if (issue.input === "") return REQUIRED;
      return wordBound(issue.origin, Number(issue.minimum), { cs: "alespoň", en: "at least" });
    case "too_big":
      return wordBound(issue.origin, Number(issue.maximum), { cs: "nejvýše", en: "at most" });
    case "unrecognized_keys": {
      const names = issue.keys.join(", ").slice(0, 200);
      return { cs: `Neznámé pole: ${names}.`, en: `Unknown field: ${names}.` };
    }
    default:
      if (issue.code === "invalid_type" && issue.expected === "boolean") return CHOOSE;
      return issue.input == null || issue.input === "" ? REQUIRED : INVALID;
  }
}

/** The first problem of each field, by its dotted path. */
export type Problems = Record<string, Wording>;

type Checked<Value> = { value: Value; problems?: undefined } | { problems: Problems };

export function check<Schema extends z.ZodType>(schema: Schema, input: unknown): Checked<z.output<Schema>> {
  const result = schema.safeParse(input, { reportInput: true });
  if (result.success) return { value: result.data };
  const problems: Problems = {};
  for (const issue of result.error.issues) problems[issue.path.join(".")] ??= wordIssue(issue);
  return { problems };
}
