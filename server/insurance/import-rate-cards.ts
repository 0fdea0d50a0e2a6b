import { readdir, readFile } from "node:fs/promises";
import { join } from "node:path";
import { and, eq, sql } from "drizzle-orm";
import * as z from "zod";
import { rateCards } from "@/drizzle/schema/insurance";
import type { Scope } from "@/server/core/services";
import { SettingsError } from "@/server/core/settings";
import { type RateCardBase, rateCardSchema } from "@/shared/insurance/rate-card";

type SchemasByCategory = Record<string, z.ZodType<RateCardBase>>;

const categorySchema = z.object({ category: z.string() });

function createImportError(source: string, message: string): SettingsError {
  return new SettingsError(`${source}: ${message}\nNo rate card was imported.`);
}

/** A `JSON.parse` reviver. PostgreSQL cannot store NUL, and its error would name neither file nor field. */
function rejectNul(key: string, value: unknown): unknown {
  if (typeof value === "string" && value.includes("\0")) throw new Error(`${key}: contains a NUL character`);
  return value;
}

async function readJsonFile(path: string): Promise<unknown> {
  try {
    // TextDecoder strips a byte order mark, and with `fatal` it rejects other encodings than UTF-8.
    return JSON.parse(new TextDecoder("utf-8", { fatal: true }).decode(await readFile(path)), rejectNul);
  } catch (error) {
    throw createImportError(path, (error as Error).message);
  }
}

async function readCardFile(path: string, extraSchemas: SchemasByCategory): Promise<RateCardBase[]> {
  const content = await readJsonFile(path);
  return [content].flat().map((input, index) => {
    const category = categorySchema.safeParse(input).data?.category ?? "";
    const schema = new Map(Object.entries(extraSchemas)).get(category) ?? rateCardSchema;
    const result = schema.safeParse(input);
    if (result.success) return result.data;
    const pathPrefix = Array.isArray(content) ? [index] : [];
    const messages = result.error.issues.map(
      (issue) => `${[...pathPrefix, ...issue.path].join(".") || "card"}: ${issue.message}`,
    );
    throw createImportError(path, messages.join("; "));
  });
}

async function readCardDirectory(
  directory: string,
  extraSchemas: SchemasByCategory,
): Promise<RateCardBase[]> {
  const entries = await readdir(directory).catch((error: Error) => {
    throw createImportError(directory, error.message);
  });
  const fileNames = entries.filter((name) => /^[^.].*\.json$/i.test(name)).sort();
  if (fileNames.length === 0) throw createImportError(directory, "the directory has no .json file");

  const cards: RateCardBase[] = [];
  const pathsByIdentity = new Map<string, string>();
  for (const fileName of fileNames) {
    const path = join(directory, fileName);
    for (const card of await readCardFile(path, extraSchemas)) {
      const identity = JSON.stringify([card.category, card.provider, card.plan]);
      const firstPath = pathsByIdentity.get(identity);
      if (firstPath) throw createImportError(path, `plan: ${identity} is already defined in ${firstPath}`);
      pathsByIdentity.set(identity, path);
      cards.push(card);
    }
  }
  return cards;
}

/**
 * Imports all cards in `directory`, or none if any is invalid. From its `validFrom`, each supersedes the earlier
 * cards with the same category, provider and plan. `extraSchemas` validates categories other than insurance.
 * Returns the card count.
 */
export async function importRateCards(
  { db }: Scope,
  directory: string,
  extraSchemas: SchemasByCategory,
): Promise<number> {
  const cards = await readCardDirectory(directory, extraSchemas);
  // Serialises concurrent imports without blocking reads.
  await db.execute(sql`lock table ${rateCards} in exclusive mode`);
  for (const card of cards) {
    const { category, provider, plan, validFrom, validUntil } = card;
    await db
      .update(rateCards)
      .set({ isCurrent: false, validUntil: sql`least(${rateCards.validUntil}, ${validFrom}::date - 1)` })
      .where(
        and(eq(rateCards.category, category), eq(rateCards.provider, provider), eq(rateCards.plan, plan)),
      );
    await db.insert(rateCards).values({ category, provider, plan, validFrom, validUntil, card });
  }
  return cards.length;
}
