import { type ChildProcess, fork } from "node:child_process";
import { once } from "node:events";
import { constants, setPriority } from "node:os";
import type { DocumentReader, TaskMessage } from "./types";

const MAX_HEAP_MB = 256;
const TASK_TIMEOUT_MS = 180_000;
/** An idle process exits to release the memory of its WebAssembly modules. */
const IDLE_TIMEOUT_MS = 30_000;

/** A child process that starts on demand and runs one task at a time. */
class WorkerProcess {
  private child?: ChildProcess;
  private idleTimer?: NodeJS.Timeout;
  private lastTask: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly entryPath: string,
    private readonly execArgv: string[],
    private readonly priority?: number,
  ) {}

  runTask<Result>(message: TaskMessage): Promise<Result> {
    const result = this.lastTask.then(() => this.sendMessage<Result>(message));
    this.lastTask = result.catch(() => this.stop());
    return result;
  }

  stop(): void {
    clearTimeout(this.idleTimer);
    this.child?.kill("SIGKILL");
    this.child = undefined;
  }

  private getChild(): ChildProcess {
    if (this.child?.connected) return this.child;
    // The process parses untrusted files, so `env` gives it none of the server's secrets.
    // MALLOC_ARENA_MAX limits the heap fragmentation that sharp causes with glibc.
    const env = { NODE_ENV: process.env.NODE_ENV, MALLOC_ARENA_MAX: "2" };
    const execArgv = [...this.execArgv, `--max-old-space-size=${MAX_HEAP_MB}`];
    this.child = fork(this.entryPath, { execArgv, serialization: "advanced", env });
    if (this.priority && this.child.pid) setPriority(this.child.pid, this.priority);
    return this.child;
  }

  private async sendMessage<Result>(message: TaskMessage): Promise<Result> {
    clearTimeout(this.idleTimer);
    const child = this.getChild();
    const controller = new AbortController();
    const abortTask = (): void => controller.abort();
    const taskTimer = setTimeout(abortTask, TASK_TIMEOUT_MS);
    child.once("exit", abortTask).send(message);
    try {
      const [result] = await once(child, "message", { signal: controller.signal });
      return result as Result;
    } finally {
      clearTimeout(taskTimer);
      child.off("exit", abortTask);
      this.idleTimer = setTimeout(() => this.stop(), IDLE_TIMEOUT_MS);
    }
  }
}

/** `entryPath` is server/document-worker.ts or its bundle, and `execArgv` holds the Node options that it needs. */
export function createDocumentReader(entryPath: string, execArgv: string[] = []): DocumentReader {
  // OCR has its own low-priority process, so that it delays neither API requests nor the checks of an upload.
  const parser = new WorkerProcess(entryPath, execArgv);
  const recognizer = new WorkerProcess(entryPath, execArgv, constants.priority.PRIORITY_LOW);
  return {
    measureDocument: (...args) => parser.runTask({ task: "measureDocument", args }),
    splitDocument: (...args) => parser.runTask({ task: "splitDocument", args }),
    extractFields: (...args) => parser.runTask({ task: "extractFields", args }),
    recognizePage: (...args) => recognizer.runTask({ task: "recognizePage", args }),
    close() {
      parser.stop();
      recognizer.stop();
    },
  };
}
