import { email } from "@/shared/core/contact-fields";
import { parseOrRefuse, Refusal } from "@/shared/core/refusal";
import { setRole } from "./accounts";
import { connectServices, systemClock } from "./core/connect-services";
import { migrateDatabase } from "./core/database";
import { createDocumentReader } from "./core/documents/document-reader";
import { outlineError } from "./core/log";
import { runInTransaction, type Scope } from "./core/services";
import { readSettings, SettingsError } from "./core/settings";
import { syncRateCardWork } from "./insurance";
import { releaseAllWork } from "./queue";
import { importAllRateCards } from "./rate-cards";

interface Command {
  name: string;
  argumentName: string;
  /** Returns the message to print. */
  run: (scope: Scope, argument: string) => Promise<string>;
}

const COMMANDS: Command[] = [
  {
    name: "grant-adviser",
    argumentName: "EMAIL",
    async run(scope, address) {
      await setRole(scope, parseOrRefuse(email, address), "adviser");
      return `${address} is an adviser from their next sign-in.`;
    },
  },
  {
    name: "revoke-adviser",
    argumentName: "EMAIL",
    async run(scope, address) {
      const userId = await setRole(scope, parseOrRefuse(email, address), "client");
      const itemCount = await releaseAllWork(scope, userId);
      return `${address} is signed out and no longer an adviser. Items returned to the queue: ${itemCount}.`;
    },
  },
  {
    name: "import-rate-cards",
    argumentName: "DIRECTORY",
    async run(scope, directory) {
      const cardCount = await importAllRateCards(scope, directory);
      await syncRateCardWork(scope);
      return `Rate cards imported: ${cardCount}.`;
    },
  },
];

async function main([commandName, argument]: string[]): Promise<void> {
  const command = COMMANDS.find(({ name }) => name === commandName);
  if (!command || !argument) {
    const usageLines = COMMANDS.map(({ name, argumentName }) => `  npm run admin -- ${name} ${argumentName}`);
    throw new SettingsError(["Usage:", ...usageLines].join("\n"));
  }
  const services = connectServices(
    readSettings(process.env),
    systemClock,
    createDocumentReader("dist/server/document-worker.mjs"),
  );
  try {
    await migrateDatabase(services.database);
    console.log(await runInTransaction(services, (scope) => command.run(scope, argument)));
  } finally {
    await services.database.close();
  }
}

main(process.argv.slice(2)).catch((error: unknown) => {
  console.error(
    error instanceof SettingsError || error instanceof Refusal ? error.message : outlineError(error),
  );
  process.exitCode = 1;
});
