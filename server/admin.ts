import { email } from "@/shared/core/contact-fields";
import { parseOrRefuse, Refusal } from "@/shared/core/refusal";
import { grantAdviser } from "./accounts";
import { connectServices, systemClock } from "./core/connect-services";
import { migrateDatabase } from "./core/database";
import { createDocumentReader } from "./core/documents/document-reader";
import { outlineError } from "./core/log";
import { inTransaction, type Scope } from "./core/services";
import { readSettings, SettingsError } from "./core/settings";
import { importAllRateCards } from "./rate-cards";

interface Command {
  argument: string;
  /** Returns what to tell the operator. */
  run: (scope: Scope, argument: string) => Promise<string>;
}

const COMMANDS: Record<string, Command> = {
  "grant-adviser": {
    argument: "EMAIL",
    async run(scope, address) {
      await grantAdviser(scope, parseOrRefuse(email, address));
      return `${address} is an adviser from their next sign-in.`;
    },
  },
  "import-rate-cards": {
    argument: "DIR",
    run: async (scope, directory) => `Rate cards imported: ${await importAllRateCards(scope, directory)}.`,
  },
};

async function main([name = "", argument]: string[]): Promise<void> {
  const command = COMMANDS[name];
  if (!command || !argument) {
    const usage = Object.entries(COMMANDS).map(
      ([known, { argument: takes }]) => `  npm run admin -- ${known} ${takes}`,
    );
    throw new SettingsError(["Usage:", ...usage].join("\n"));
  }
  const services = connectServices(
    readSettings(process.env),
    systemClock,
    createDocumentReader("dist/server/document-worker.mjs"),
  );
  try {
    await migrateDatabase(services.database);
    console.log(await inTransaction(services, (scope) => command.run(scope, argument)));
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
