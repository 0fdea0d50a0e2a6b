import * as z from "zod";
import { addDays, type Day } from "@/shared/core/days";
import { instant } from "@/shared/core/fields";
import { brokenRule, conflict } from "@/shared/core/refusal";

export const workItemSchema = z.object({
  id: z.uuid(),
  /** Named by the subject that added the item: "policy", "consultation", "report", … */
  kind: z.string(),
  recordId: z.uuid(),
  title: z.string(),
  clientName: z.string().nullable(),
  dueOn: z.iso.date(),
  status: z.enum(["open", "claimed", "done"]),
  adviserId: z.uuid().nullable(),
  adviserName: z.string().nullable(),
  /** Null from that day on, when the item is active again. */
  parkedUntil: z.iso.date().nullable(),
  /** The record changed after the item was added, for example by a client's new message. */
  hasUpdate: z.boolean(),
  finishedAt: instant.nullable(),
  createdAt: instant,
});
export type WorkItem = z.infer<typeof workItemSchema>;
export type WorkStatus = WorkItem["status"];

type Holding = Pick<WorkItem, "status" | "adviserId">;

export function isHeldBy(item: Holding, adviserId: string): boolean {
  return item.status === "claimed" && item.adviserId === adviserId;
}

export function requireClaimable(item: Holding, adviserId: string): void {
  if (item.status === "done")
    throw conflict("work_done", { cs: "Tento úkol už je vyřízený.", en: "This item is already finished." });
  if (item.adviserId && item.adviserId !== adviserId) {
    throw conflict("work_taken", {
      cs: "Tento úkol už převzal jiný poradce.",
      en: "Another adviser has claimed this item.",
    });
  }
}

export function requireHeld(item: Holding, adviserId: string): void {
  requireClaimable(item, adviserId);
  if (!isHeldBy(item, adviserId))
    throw conflict("work_unclaimed", { cs: "Nejdříve úkol převezměte.", en: "Claim this item first." });
}

/** Refuses if the item has left `previousAdviserId`, so that nobody takes it from a colleague unknowingly. */
export function assertCanTakeOver(item: Holding, previousAdviserId: string): void {
  requireClaimable(item, previousAdviserId);
  if (isHeldBy(item, previousAdviserId)) return;
  throw conflict("work_released", {
    cs: "Tento úkol je mezitím volný. Můžete ho převzít běžným způsobem.",
    en: "This item has been released in the meantime. You can claim it.",
  });
}

export const MAX_PARK_DAYS = 90;

export function assertParkDateIsValid(until: Day, today: Day): void {
  if (until > today && until <= addDays(today, MAX_PARK_DAYS)) return;
  const message = {
    cs: `Vyberte den od zítřka, nejpozději za ${MAX_PARK_DAYS} dní.`,
    en: `Choose a day from tomorrow, at most ${MAX_PARK_DAYS} days ahead.`,
  };
  throw brokenRule("invalid_park_date", message, "until");
}
