import { type ChildProcess, execFile, spawn } from "node:child_process";
import { once } from "node:events";
import type { AddressInfo } from "node:net";
import { createInterface } from "node:readline";
import { promisify } from "node:util";

const SERVER_ENTRY = "dist/server/index.mjs";
const ADMIN_ENTRY = "dist/server/admin.mjs";

export interface ServerProcess {
  origin: string;
  child: ChildProcess;
  /** Sends `signal` and resolves to the exit code, which is null if the signal killed the process. */
  stop: (signal?: NodeJS.Signals) => Promise<number | null>;
}

/** Runs `entry` with `settings` as its whole environment, and waits until it logs its address. */
export async function spawnServer(
  settings: Record<string, string>,
  entry = SERVER_ENTRY,
): Promise<ServerProcess> {
  const child = spawn(process.execPath, [entry], {
    env: { ...settings, NODE_ENV: "production", LOG_LEVEL: "info" },
    stdio: ["ignore", "pipe", "inherit"],
  });
  const exitCode = once(child, "exit").then(([code]) => code as number | null);
  const { port } = await new Promise<AddressInfo>((resolve, reject) => {
    createInterface(child.stdout).on("line", (line) => {
      const { address } = JSON.parse(line) as { address?: AddressInfo };
      if (address) resolve(address);
    });
    void exitCode.then((code) => reject(new Error(`${entry} exited with code ${code} before listening`)));
  });
  return {
    origin: `http://127.0.0.1:${port}`,
    child,
    stop(signal = "SIGTERM") {
      child.kill(signal);
      return exitCode;
    },
  };
}

/** Runs the built `npm run admin` with `settings` as its environment, and returns its output. */
export async function runAdminCommand(settings: Record<string, string>, ...args: string[]): Promise<string> {
  const env = { ...settings, NODE_ENV: "production" } as const;
  const { stdout } = await promisify(execFile)(process.execPath, [ADMIN_ENTRY, ...args], { env });
  return stdout;
}
