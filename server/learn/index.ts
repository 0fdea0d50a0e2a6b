import type { Subject } from "@/server/core/subject";

export const learn: Subject = { routes: [] };
