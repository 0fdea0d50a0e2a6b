import { type Column, getTableColumns, type SQL, sql } from "drizzle-orm";
import { toSnakeCase } from "drizzle-orm/casing";
import type { PgTable } from "drizzle-orm/pg-core";
import type { Db } from "./database";

// These statements bind one parameter for any row count. PostgreSQL allows at most 65,535 parameters.

/** A column that only some of `rows` set is NULL in the others. `rows` must not be empty. */
export function buildInsert<Table extends PgTable>(table: Table, rows: Table["$inferInsert"][]): SQL {
  const columns = Object.entries<Column>(getTableColumns(table)).filter(([key]) =>
    rows.some((row) => key in row),
  );
  const names = columns.map(([key]) => `"${toSnakeCase(key)}"`).join();
  const definitions = columns.map(([key, column]) => `"${key}" ${column.getSQLType()}`).join();
  return sql`insert into ${table} (${sql.raw(names)})
    select * from json_to_recordset(${JSON.stringify(rows)}) as input(${sql.raw(definitions)})`;
}

export async function insertRows<Table extends PgTable>(
  db: Db,
  table: Table,
  rows: Table["$inferInsert"][],
): Promise<void> {
  if (rows.length > 0) await db.execute(buildInsert(table, rows));
}

export function isAnyOf(column: Column, values: readonly (string | number)[]): SQL {
  return sql`${column} = any(${sql.param(values)})`;
}
