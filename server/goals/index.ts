import type { Subject } from "@/server/core/subject";

export const goals: Subject = { routes: [] };
