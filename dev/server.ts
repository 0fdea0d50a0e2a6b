import { MovableClock } from "./clock";
import { contractPanels } from "./contracts/panels";
import { expoProxy } from "./expo-proxy";
import { investPanels } from "./invest/panels";
import { clockPanel, renderDevPage, loginsPanel, mailboxPanel } from "./page";
import { HOST, PORTS } from "./ports";
import { createDatabase, DATABASE_URL, dropDatabase } from "./postgres";
import { loadSamples } from "./seed";
import { LOGINS } from "./seed/context";
import { PASSWORD } from "./settings";
import { startStack } from "./stack";
import { readState, saveState } from "./state";

async function main(): Promise<void> {
  await createDatabase(DATABASE_URL);
  const state = await readState(DATABASE_URL);
  if (state?.samples === "started") await dropDatabase(DATABASE_URL);

  const clock = Object.assign(new MovableClock(), { offsetMs: state?.clockOffsetMs ?? 0 });
  const settings = { DATABASE_URL, HOST, PORT: String(PORTS.api) };
  const stack = await startStack({ settings, clock, web: expoProxy(`http://localhost:${PORTS.expo}`) });
  const remember = (): Promise<void> =>
    saveState(DATABASE_URL, { samples: "loaded", clockOffsetMs: clock.offsetMs });

  // Only an empty database gets the samples, so only such a one can ever be dropped above.
  const { rowCount: hasUsers } = await stack.services.database.pool.query("select from users limit 1");
  if (!hasUsers) {
    console.log("Loading sample data…");
    await saveState(DATABASE_URL, { samples: "started", clockOffsetMs: 0 });
    await loadSamples(stack);
    await remember();
  }

  const panels = [loginsPanel, clockPanel, ...contractPanels, ...investPanels, mailboxPanel];
  renderDevPage(stack, panels, remember).listen(PORTS.devPage, "127.0.0.1");
  console.log(`
  Opora      http://localhost:${PORTS.api}
  Dev page   http://localhost:${PORTS.devPage} (mailbox, clock, sample contracts, bank and market)
  Client     ${LOGINS.client}
  Adviser    ${LOGINS.adviser}
  Password   ${PASSWORD}
`);
}

void main();
