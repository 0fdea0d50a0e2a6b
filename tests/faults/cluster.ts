import { execFile, execFileSync } from "node:child_process";
import { once } from "node:events";
import { chown, mkdtemp, rm } from "node:fs/promises";
import { type AddressInfo, createServer } from "node:net";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { promisify } from "node:util";

function readOutput(command: string, ...args: string[]) {
  return execFileSync(command, args, { encoding: "utf8" }).trim();
}

async function findFreePort() {
  const server = createServer().listen(0, "127.0.0.1");
  await once(server, "listening");
  const { port } = server.address() as AddressInfo;
  await once(server.close(), "close");
  return port;
}

/** PostgreSQL does not run as root, so root runs it as `nobody`. */
function getClusterOwner() {
  const userName = process.getuid() === 0 ? ["nobody"] : [];
  return {
    uid: Number(readOutput("id", "-u", ...userName)),
    gid: Number(readOutput("id", "-g", ...userName)),
  };
}

/** Creates and starts a PostgreSQL cluster in a temporary directory, on a free loopback port. */
export async function createCluster() {
  const binaryDirectory = readOutput("pg_config", "--bindir");
  const directory = await mkdtemp(join(tmpdir(), "opora-faults-"));
  const owner = getClusterOwner();
  await chown(directory, owner.uid, owner.gid);
  const port = await findFreePort();

  function runTool(name: string, ...args: string[]) {
    const allArgs = ["--pgdata", join(directory, "data"), ...args];
    return promisify(execFile)(join(binaryDirectory, name), allArgs, { ...owner, cwd: directory });
  }

  const serverOptions = `-h 127.0.0.1 -p ${port} -k ${directory}`;
  const start = () => runTool("pg_ctl", "start", "--log", "postgres.log", "--options", serverOptions);
  /** "immediate" aborts without a checkpoint, so the next start runs crash recovery. */
  const stop = (mode: "fast" | "immediate") => runTool("pg_ctl", "stop", "--mode", mode);

  await runTool("initdb", "--username", "postgres", "--auth", "trust", "--encoding", "UTF8", "--no-sync");
  await start();
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    start,
    stop,
    remove: () => stop("immediate").finally(() => rm(directory, { recursive: true })),
  };
}
