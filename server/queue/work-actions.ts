import type { WorkRow } from "@/drizzle/schema/queue";
import { conflict } from "@/shared/core/refusal";
import type { WorkItem } from "@/shared/queue";
import { holdWork, type WorkCall } from "./access";
import { type ItemCall, showItem } from "./desk";

type Act = (call: WorkCall, item: WorkRow, text: string) => Promise<void>;

/** What a later subject does when an adviser answers or publishes, by the kind of item. */
export type WorkActions = Record<string, { answer?: Act; publish?: Act }>;

export async function actOnItem(
  call: ItemCall,
  actions: WorkActions,
  name: "answer" | "publish",
  text = "",
): Promise<WorkItem> {
  const item = await holdWork(call);
  const act = actions[item.kind]?.[name];
  if (!act)
    throw conflict("wrong_kind", {
      cs: "U tohoto úkolu to není možné.",
      en: "That cannot be done with this item.",
    });
  await act(call, item, text);
  return showItem(call);
}
