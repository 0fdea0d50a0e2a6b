import { connectServices, systemClock } from "./core/connect-services";
import { createDocumentReader } from "./core/documents/document-reader";
import { outlineError } from "./core/log";
import { readSettings, SettingsError } from "./core/settings";
import { serveWebBuild } from "./core/web-build";
import { startServer } from "./start";

async function main(): Promise<void> {
  const services = connectServices(
    readSettings(process.env),
    systemClock,
    createDocumentReader("dist/server/document-worker.mjs"),
  );
  const server = await startServer(services, serveWebBuild("dist/web"));
  services.log.info({ address: server.http.address() }, "listening");
  for (const signal of ["SIGINT", "SIGTERM"]) process.once(signal, () => void server.stop());
}

main().catch((error: unknown) => {
  console.error("Opora cannot start.");
  console.error(error instanceof SettingsError ? error.message : outlineError(error));
  process.exit(1);
});
