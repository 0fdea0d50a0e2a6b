import { escapeIdentifier, type Pool } from "pg";

// The exported tables come from PostgreSQL's catalog, so a new table is exported without a change here.
// In every condition and query, $1 is the user's id.

const OWNER_COLUMNS = ["user_id", "client_id"];

/** Credentials, transient copies and advisers' private notes. Tables that only reference them are omitted too. */
const OMITTED_TABLES = ["sessions", "idempotency_keys", "outbox", "work_notes"];

/** Hashes, and the ids of other people. Binary columns are omitted by the catalog query. */
const OMITTED_COLUMN_PATTERN = /hash$|^fingerprint$|adviser_id$/;

/** These keep an inspector's draft, and the offers that it found, out of the export until it is published. */
const ROW_FILTERS: Record<string, string> = {
  inspection_reports: "published_at is not null",
  quotes: `is_listed or id in (
    select quote_id from offers where id in (
      select offer_id from policies where user_id = $1
      union all
      select (offer ->> 'id')::uuid
      from inspection_reports report, jsonb_array_elements(report.offers) offer
      where published_at is not null and contract_id in (select id from contracts where user_id = $1)))`,
};

/** A payout's debit has no account, and is linked to its user only by the payout's symbol. */
const OWNER_CONDITIONS: Record<string, string> = {
  users: "id = $1",
  bank_movements: `(account_id in (select id from investment_accounts where user_id = $1)
    or variable_symbol in (select symbol::text from payouts where user_id = $1))`,
};

const IS_OWN_BANK_ACCOUNT = `counterparty_iban in (
  select iban from payout_accounts where user_id = $1 union select iban from payouts where user_id = $1)`;

/** Anyone can pay with the user's symbol. These columns are null in a row that fails their condition. */
const COLUMN_FILTERS: Record<string, string> = {
  counterparty_iban: IS_OWN_BANK_ACCOUNT,
  counterparty_name: IS_OWN_BANK_ACCOUNT,
};

const SELECT_TABLES = `
  select table_name as name, array_agg(column_name::text order by ordinal_position) as columns
  from information_schema.columns
  where table_schema = current_schema() and data_type <> 'bytea' and table_name <> all($1)
  group by table_name order by table_name`;

const SELECT_FOREIGN_KEYS = `
  select conrelid::regclass::text as "table", child.attname as "column",
    confrelid::regclass::text as "parentTable", parent.attname as "parentColumn"
  from pg_constraint
  join pg_attribute child on child.attrelid = conrelid and child.attnum = conkey[1]
  join pg_attribute parent on parent.attrelid = confrelid and parent.attnum = confkey[1]
  where contype = 'f' and confrelid not in (conrelid, 'users'::regclass)
  order by child.attnotnull desc, child.attnum`;

interface Table {
  name: string;
  columns: string[];
}

interface ForeignKey {
  table: string;
  column: string;
  parentTable: string;
  parentColumn: string;
}

interface Catalog {
  tables: Table[];
  foreignKeys: ForeignKey[];
}

/** Matches the user's rows by an owner column, or else through a parent table. Undefined for shared data. */
function buildOwnerCondition(table: Table, catalog: Catalog): string | undefined {
  if (table.name in OWNER_CONDITIONS) return OWNER_CONDITIONS[table.name];
  const ownerColumn = table.columns.find((column) => OWNER_COLUMNS.includes(column));
  if (ownerColumn) return `${ownerColumn} = $1`;

  for (const key of catalog.foreignKeys.filter((foreignKey) => foreignKey.table === table.name)) {
    const parent = catalog.tables.find(({ name }) => name === key.parentTable);
    const parentCondition = parent && buildRowCondition(parent, catalog);
    if (!parentCondition) continue;
    const parentKeys = `select ${escapeIdentifier(key.parentColumn)} from ${escapeIdentifier(key.parentTable)}`;
    return `${escapeIdentifier(key.column)} in (${parentKeys} where ${parentCondition})`;
  }
  return undefined;
}

function buildRowCondition(table: Table, catalog: Catalog): string | undefined {
  const ownerCondition = buildOwnerCondition(table, catalog);
  const rowFilter = ROW_FILTERS[table.name];
  return ownerCondition && rowFilter ? `${ownerCondition} and (${rowFilter})` : ownerCondition;
}

function buildSelectItem(column: string): string {
  const name = escapeIdentifier(column);
  const columnFilter = COLUMN_FILTERS[column];
  return columnFilter ? `case when ${columnFilter} then ${name} end as ${name}` : name;
}

/** Returns a query for each table with personal data. It selects the user's rows as one JSON text, or null. */
export async function listExportQueries(pool: Pool): Promise<{ tableName: string; text: string }[]> {
  const { rows: tables } = await pool.query<Table>(SELECT_TABLES, [OMITTED_TABLES]);
  const { rows: foreignKeys } = await pool.query<ForeignKey>(SELECT_FOREIGN_KEYS);
  return tables.flatMap((table) => {
    const rowCondition = buildRowCondition(table, { tables, foreignKeys });
    if (!rowCondition) return [];
    const columns = table.columns.filter((column) => !OMITTED_COLUMN_PATTERN.test(column));
    const text = `
      select jsonb_pretty(jsonb_agg(exported)) as json from (
        select ${columns.map(buildSelectItem).join()} from ${escapeIdentifier(table.name)}
        where ${rowCondition}
      ) exported`;
    return [{ tableName: table.name, text }];
  });
}
