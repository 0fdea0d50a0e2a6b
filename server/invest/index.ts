import type { Subject } from "@/server/core/subject";

export const invest: Subject = { routes: [] };
