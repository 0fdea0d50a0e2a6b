import type { ComponentType } from "react";
import type { IconName } from "@/components/ui";
import type { Wording } from "@/shared/core/language";
import type { OpenedItem } from "@/shared/queue/endpoints";

export interface WorkPanelProps {
  item: OpenedItem;
  /** The signed-in adviser has claimed it, and may act on it. */
  held: boolean;
}

/** How a later subject shows its kind of work. The queue knows none of them. */
export interface WorkKind {
  icon: IconName;
  /** A short plural that names the kind's filter. */
  label?: Wording;
  /** The main content of the item's screen. */
  Panel: ComponentType<WorkPanelProps>;
  /** `Panel` is a chat with the client. It fills the available height and scrolls by itself. */
  isChat?: boolean;
  /** `Panel` needs the whole width, so the details are in a tab in a wide window too. */
  isWide?: boolean;
  /** If it resolves to true, finishing the item needs a confirmation. */
  hasUnansweredMessage?: (itemId: string) => Promise<boolean>;
}

export type WorkKinds = Record<string, WorkKind>;

/** The components that later subjects hand to the desk. */
export interface DeskExtensions {
  kinds: WorkKinds;
  ClientFinances: ComponentType<{ itemId: string }>;
}
