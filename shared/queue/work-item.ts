import * as z from "zod";
import { instant } from "@/shared/core/fields";
import { conflict } from "@/shared/core/refusal";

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
