import type { Subject } from "@/server/core/subject";

export const insurance: Subject = { routes: [] };
export async function importRateCards(..._input: unknown[]): Promise<number> {
  return 0;
}
