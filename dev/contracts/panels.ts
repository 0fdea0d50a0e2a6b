import type { Panel } from "@/dev/page";

export const contractPanels: Panel[] = [];
