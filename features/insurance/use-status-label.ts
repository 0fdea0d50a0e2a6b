import { useToday } from "@/hooks/use-connection";
import type { Policy } from "@/shared/insurance";
import { useText } from "./text";

/** An active policy has its own label before `startDate`, because it gives no cover yet. */
export function useStatusLabel({ status, startDate }: Policy): string {
  const t = useText();
  const today = useToday();
  const isUpcoming = status === "active" && startDate !== null && startDate > today;
  return t(`statuses.${isUpcoming ? "upcoming" : status}`);
}
