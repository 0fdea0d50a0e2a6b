import { makeZip } from "client-zip";
import { eq } from "drizzle-orm";
import { files } from "@/drizzle/schema/core";
import type { FileStream } from "@/server/core/route";
import type { Scope, Services } from "@/server/core/services";
import type { Language, Wording } from "@/shared/core/language";
import { listExportQueries } from "./export-queries";

interface ZipEntry {
  name: string;
  input: string | Uint8Array;
  lastModified?: Date;
}

const README: Wording = {
  cs: `Vaše údaje z Opory

records/  Všechny vaše záznamy ve formátu JSON, pro každý druh jeden soubor.
files/    Nahrané smlouvy a dokumenty, které jsme vám vystavili, v původní podobě.
          Název začíná prvními znaky svého „id“ ze souboru records/files.json.

Částky jsou v korunách. Údaje, jejichž název končí na „haler“, jsou v haléřích.
Archiv není šifrovaný, uložte ho proto na bezpečné místo.
`,
  en: `Your data from Opora

records/  All your records as JSON, one file for each kind.
files/    The contracts that you uploaded and the documents that we issued, unchanged.
          Each name starts with the first characters of its "id" in records/files.json.

Amounts are in CZK. Fields whose name ends in "haler" are in hundredths of a koruna.
This archive is not encrypted, so keep it somewhere safe.
`,
};

/** `name` is user input, so it must not add path segments or characters that Windows rejects. */
function buildFilePath(id: string, name: string): string {
  return `files/${id.slice(0, 8)}-${name.replace(/[/\\:*?"<>|]/g, "-")}`;
}

/** Loads one table or file at a time, and holds no database connection while the client downloads. */
async function* generateEntries(
  { database }: Services,
  userId: string,
  language: Language,
): AsyncGenerator<ZipEntry> {
  const { db, pool } = database;
  yield { name: "README.txt", input: README[language] };

  for (const { tableName, text } of await listExportQueries(pool)) {
    const { rows } = await pool.query<{ json: string | null }>(text, [userId]);
    if (rows[0]?.json) yield { name: `records/${tableName}.json`, input: rows[0].json };
  }

  for (const { id } of await db.select({ id: files.id }).from(files).where(eq(files.userId, userId))) {
    const [file] = await db.select().from(files).where(eq(files.id, id));
    if (file) yield { name: buildFilePath(id, file.name), input: file.bytes, lastModified: file.createdAt };
  }
}

export function exportData({ services, today }: Scope, userId: string, language: Language): FileStream {
  const chunks = makeZip(generateEntries(services, userId, language));
  return { name: `opora-${today}.zip`, mediaType: "application/zip", chunks };
}
