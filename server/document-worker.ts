import sharp from "sharp";
import { extractFields } from "./contracts/reading/extract-fields";
import { documentTasks } from "./core/documents/tasks";
import type { TaskMessage } from "./core/documents/types";

// The entry point of the child processes that `createDocumentReader` starts.

// One thread and no operation cache bound the CPU and memory use of this process.
sharp.concurrency(1);
sharp.cache(false);

const tasks = { ...documentTasks, extractFields };

process.on("message", async ({ task, args }: TaskMessage) => {
  process.send?.(await Reflect.apply(tasks[task], undefined, args));
});
process.on("disconnect", () => process.exit());
