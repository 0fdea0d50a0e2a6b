import { randomUUID } from "node:crypto";
import { cpSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { drizzle } from "drizzle-orm/node-postgres";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import { pino } from "pino";
import { expect, onTestFinished, test } from "vitest";
import { createDatabase, databaseUrl, dropDatabase } from "@/dev/postgres";
import { connectDatabase, migrateDatabase } from "@/server/core/database";

/** Creates a database as the release with the first `migrationCount` migrations left it. */
async function createOldDatabase(migrationCount: number) {
  const url = databaseUrl(`opora_test_${randomUUID().slice(0, 8)}`);
  const migrationsFolder = mkdtempSync(join(tmpdir(), "opora-migrations-"));
  await createDatabase(url);
  const database = connectDatabase(url, pino({ level: "silent" }));
  onTestFinished(async () => {
    rmSync(migrationsFolder, { recursive: true });
    await database.close();
    await dropDatabase(url);
  });

  cpSync("drizzle/migrations", migrationsFolder, { recursive: true });
  const journalPath = join(migrationsFolder, "meta/_journal.json");
  const journal = JSON.parse(readFileSync(journalPath, "utf8"));
  writeFileSync(
    journalPath,
    JSON.stringify({ ...journal, entries: journal.entries.slice(0, migrationCount) }),
  );
  await migrate(drizzle(database.pool), { migrationsFolder });
  return database;
}

test("a note stored before 0001_work_note_takeovers stays an ordinary note", async () => {
  const database = await createOldDatabase(1);
  await database.pool.query(`
    with item as (
      insert into work_items (kind, record_id, title, due_on, created_at)
      values ('consultation', gen_random_uuid(), '{}', current_date, now()) returning id)
    insert into work_notes (work_item_id, text, created_at) select id, 'Zavolat zítra', now() from item`);

  await migrateDatabase(database);

  const { rows } = await database.pool.query("select kind, text, previous_adviser_id from work_notes");
  expect(rows).toEqual([{ kind: "note", text: "Zavolat zítra", previous_adviser_id: null }]);
});
