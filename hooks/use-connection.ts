import { useConnection } from "@/lib/connection";
import { addDays, type Day, pragueDay } from "@/shared/core/days";

export function useOnline(): boolean {
  return useConnection((connection) => connection.online);
}

/** The server's day, also on a phone whose clock is wrong. */
export function useToday(): Day {
  return useConnection(({ daysAhead }) => addDays(pragueDay(new Date()), daysAhead));
}
