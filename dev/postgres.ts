import { Client, escapeIdentifier } from "pg";

export const DATABASE_URL =
  process.env.DATABASE_URL || "postgres://postgres:postgres@localhost:5432/opora_dev";

/** The address of another database on the same server. */
export function databaseUrl(name: string): string {
  return Object.assign(new URL(DATABASE_URL), { pathname: name }).href;
}

function nameOf(url: string): string {
  return decodeURIComponent(new URL(url).pathname.slice(1));
}

async function onServer(act: (client: Client) => Promise<unknown>): Promise<void> {
  const client = new Client({ connectionString: databaseUrl("postgres"), connectionTimeoutMillis: 15_000 });
  await client.connect();
  await act(client).finally(() => client.end());
}

/** Ends the process with what to set, where a stack trace would say less. */
export async function requirePostgres(): Promise<void> {
  await onServer((client) => client.query("select 1")).catch((error: Error & { code?: string }) => {
    console.error(`Cannot reach PostgreSQL: ${error.message || error.code}.`);
    console.error(
      "Start it, or set DATABASE_URL=postgres://USER:PASSWORD@HOST:5432/opora_dev (see README.md).",
    );
    process.exit(1);
  });
}

export function createDatabase(url: string): Promise<void> {
  return onServer(async (client) => {
    const { rowCount } = await client.query("select from pg_database where datname = $1", [nameOf(url)]);
    if (!rowCount)
      await client.query(
        `create database ${escapeIdentifier(nameOf(url))} encoding 'UTF8' template template0`,
      );
  });
}

export function dropDatabase(url: string): Promise<void> {
  return onServer((client) =>
    client.query(`drop database if exists ${escapeIdentifier(nameOf(url))} with (force)`),
  );
}
