import type { Subject } from "@/server/core/subject";

export const negotiation: Subject = { routes: [] };
