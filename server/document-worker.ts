import sharp from "sharp";
import { documentTasks } from "./core/documents/tasks";
import type { TaskMessage } from "./core/documents/types";

// The entry point of the child processes that `createDocumentReader` starts.

// One thread and no operation cache bound the CPU and memory use of this process.
sharp.concurrency(1);
sharp.cache(false);

process.on("message", async ({ task, file, pageIndex = 0 }: TaskMessage) => {
  process.send?.(await documentTasks[task](file, pageIndex));
});
process.on("disconnect", () => process.exit());
