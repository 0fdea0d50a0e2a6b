import { Client } from "pg";

/** What outlives a restart of the dev server. It is kept in the database, so dropping that starts afresh. */
interface DevState {
  /** "started" means that loading the sample data was cut short. */
  samples: "started" | "loaded";
  clockOffsetMs: number;
}

async function query(url: string, text: string, values?: unknown[]): Promise<DevState | undefined> {
  const client = new Client(url);
  await client.connect();
  await client.query("create table if not exists dev_state (id integer primary key, state jsonb not null)");
  const { rows } = await client.query<{ state: DevState }>(text, values).finally(() => client.end());
  return rows[0]?.state;
}

export function readState(url: string): Promise<DevState | undefined> {
  return query(url, "select state from dev_state");
}

export async function saveState(url: string, state: DevState): Promise<void> {
  await query(url, "insert into dev_state values (1, $1) on conflict (id) do update set state = $1", [state]);
}
