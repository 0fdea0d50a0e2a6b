import type { Subject } from "@/server/core/subject";

export const contracts: Subject = { routes: [] };
export const contractActions = {};
