import type { Subject } from "@/server/core/subject";

export const mortgage: Subject = { routes: [] };
