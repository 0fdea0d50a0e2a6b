import type { ComponentType } from "react";
import type { IconName } from "@/components/ui";
import type { OpenedItem } from "@/shared/queue/endpoints";

export interface WorkPanelProps {
  item: OpenedItem;
  /** The signed-in adviser has claimed it, and may act on it. */
  held: boolean;
}

/** How a later subject shows its kind of work. The queue knows none of them. */
export interface WorkKind {
  icon: IconName;
  /** Stands under the client's details, in the item's scrolling screen. */
  Panel: ComponentType<WorkPanelProps>;
}

export type WorkKinds = Record<string, WorkKind>;
