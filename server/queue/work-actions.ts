import type { WorkRow } from "@/drizzle/schema/queue";
import { conflict, type Refusal } from "@/shared/core/refusal";
import type { WorkItem } from "@/shared/queue";
import { holdWork, type WorkCall } from "./access";
import { finishWork } from "./add-work";
import { getItem, type ItemCall } from "./find-items";

type WorkHandler = (call: WorkCall, item: WorkRow, text: string) => Promise<void>;

interface KindActions {
  answer?: WorkHandler;
  publish?: WorkHandler;
  /** Allows the generic finish action. Without it, only the subject's own call of `finishWork` ends an item. */
  canFinish?: boolean;
}

/** Later subjects' handlers, by item kind. The key `default` holds the handlers for kinds without their own. */
export type WorkActions = Record<string, KindActions>;

function createWrongKindError(): Refusal {
  return conflict("wrong_kind", {
    cs: "U tohoto úkolu to není možné.",
    en: "That cannot be done with this item.",
  });
}

export async function runItemAction(
  call: ItemCall,
  actions: WorkActions,
  name: "answer" | "publish",
  text = "",
): Promise<WorkItem> {
  const item = await holdWork(call);
  const handler = actions[item.kind]?.[name] ?? actions.default?.[name];
  if (!handler || !item.clientId) throw createWrongKindError();
  await handler(call, item, text);
  return getItem(call);
}

export async function finishItem(call: ItemCall, actions: WorkActions): Promise<WorkItem> {
  const { kind, recordId } = await holdWork(call);
  if (!actions[kind]?.canFinish) throw createWrongKindError();
  await finishWork(call, kind, recordId);
  return getItem(call);
}
