import type { Subject } from "@/server/core/subject";

export const privacy: Subject = { routes: [] };
