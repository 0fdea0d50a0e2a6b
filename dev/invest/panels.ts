import type { Panel } from "@/dev/page";

export const investPanels: Panel[] = [];
