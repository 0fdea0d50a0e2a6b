import type { Subject } from "@/server/core/subject";

export const consultations: Subject = { routes: [] };
export const consultationActions = {};
