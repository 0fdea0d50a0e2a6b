import { connectServices, systemClock } from "./core/connect-services";
import { createDocumentReader } from "./core/documents/document-reader";
import { outlineError } from "./core/log";
import { readSettings, SettingsError } from "./core/settings";
import { serveWebBuild } from "./core/web-build";
import { startServer } from "./start";

/** Below the 30 seconds after which process managers usually send SIGKILL. */
const SHUTDOWN_TIMEOUT_MS = 25_000;

async function main(): Promise<void> {
  const services = connectServices(
    readSettings(process.env),
    systemClock,
    createDocumentReader("dist/server/document-worker.mjs"),
  );
  const server = await startServer(services, serveWebBuild("dist/web"));
  // The listeners stay registered, because npm forwards a signal that the terminal has already sent.
  const signalReceived = new Promise((resolve) => process.on("SIGINT", resolve).on("SIGTERM", resolve));
  services.log.info({ address: server.http.address() }, "listening");

  await signalReceived;
  services.log.info("shutting down");
  setTimeout(() => {
    services.log.error({ timeoutMs: SHUTDOWN_TIMEOUT_MS }, "shutdown timed out");
    process.exit(1);
  }, SHUTDOWN_TIMEOUT_MS).unref();
  await server.stop();
}

main().catch((error: unknown) => {
  console.error("Opora cannot run.");
  console.error(error instanceof SettingsError ? error.message : outlineError(error));
  process.exit(1);
});
