import type { Subject } from "@/server/core/subject";

export const payouts: Subject = { routes: [] };
