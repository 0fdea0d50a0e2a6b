import * as fc from "fast-check";
import * as z from "zod";

const UNKNOWN_ID = "00000000-0000-4000-8000-000000000000";
const TYPICAL_VALUES = [
  ...[5, 30, 2020, 50_000, 3_000_000],
  ...["2027-06-01", "Jana Nováková", "jana@opora.example", "601123456", "60200", "123456"],
];
const HOSTILE_VALUES = [
  ...[null, true, "text", [], {}, [null], ""],
  ...[-1, 0, 0.5, 999_999_999, 2 ** 31, 1e15, 1e308, "9".repeat(30)],
  ...["a\0b", "\ud800", "x".repeat(5000), "'; --", "__proto__", "constructor"],
  ...["2027-02-30", "30. 2. 2027", "0000-01-01", "9999-12-31", "2199-12-31", "1900-01-01"],
  JSON.parse("[".repeat(500) + "]".repeat(500)),
];

function createPlaceholder(schema) {
  const variants = schema.anyOf ?? schema.oneOf;
  if (variants) return createPlaceholder(variants[0]);
  if (schema.allOf) return Object.assign({}, ...schema.allOf.map(createPlaceholder));
  if ("const" in schema) return schema.const;
  if (schema.enum) return schema.enum[0];
  if (schema.format === "uuid") return UNKNOWN_ID;
  if (schema.type === "boolean") return true;
  if (schema.type === "array") return (schema.prefixItems ?? [schema.items ?? {}]).map(createPlaceholder);
  if (schema.type !== "object") return TYPICAL_VALUES[0];
  const properties = Object.entries(schema.properties ?? {});
  return Object.fromEntries(properties.map(([key, property]) => [key, createPlaceholder(property)]));
}

function listPaths(value, parentPath: string[] = []): string[][] {
  if (typeof value !== "object" || value === null) return [];
  return Object.entries(value).flatMap(([key, child]) => [
    [...parentPath, key],
    ...listPaths(child, [...parentPath, key]),
  ]);
}

function replaceAtPath(input, [key, ...restOfPath]: string[], value) {
  const copy = Array.isArray(input) ? [...input] : { ...input };
  copy[key] = restOfPath.length > 0 ? replaceAtPath(input[key], restOfPath, value) : value;
  return copy;
}

function isValidAtPath(schema: z.ZodType, input, path: string[]) {
  return !schema.safeParse(input).error?.issues.some((issue) => issue.path.join() === path.join());
}

/** Builds an input that satisfies most schemas, so that a mutated copy reaches the route handler. */
export function createTypicalInput(schema: z.ZodType) {
  let input = createPlaceholder(z.toJSONSchema(schema, { io: "input", unrepresentable: "any" }));
  for (const path of listPaths(input)) {
    const currentValue = path.reduce((parent, key) => parent[key], input);
    if (typeof currentValue === "object" || isValidAtPath(schema, input, path)) continue;
    const candidates = TYPICAL_VALUES.map((value) => replaceAtPath(input, path, value));
    input = candidates.find((candidate) => isValidAtPath(schema, candidate, path)) ?? input;
  }
  return input;
}

/** Returns up to `maxCount` seeded copies of `input`, each with one field replaced by a hostile value. */
export function createMutations(input: object, maxCount: number) {
  const mutations = listPaths(input).flatMap((path) =>
    HOSTILE_VALUES.map((value) => ({
      description: `${path.join(".")} = ${JSON.stringify(value).slice(0, 40)}`,
      input: replaceAtPath(input, path, value),
    })),
  );
  const count = Math.min(maxCount, mutations.length);
  return fc.sample(fc.shuffledSubarray(mutations, { minLength: count, maxLength: count }), 1)[0];
}
