import type { ReactNode } from "react";
import { View } from "react-native";
import { Badge } from "@/components/ui";
import { useToday } from "@/hooks/use-connection";
import { useSession } from "@/lib/session";
import { pragueDay } from "@/shared/core/days";
import { isHeldBy, type WorkItem } from "@/shared/queue/work-item";
import { useText } from "./text";

export function useHeld(item: WorkItem | undefined): boolean {
  return useSession(({ session }) => Boolean(item && session && isHeldBy(item, session.userId)));
}

function DateBadge({ item: { finishedAt, parkedUntil, dueOn } }: { item: WorkItem }): ReactNode {
  const t = useText();
  const today = useToday();
  if (finishedAt)
    return (
      <Badge tone="success" icon="check" label={t("status.done", { day: pragueDay(new Date(finishedAt)) })} />
    );
  if (parkedUntil)
    return <Badge tone="muted" icon="snooze" label={t("status.parked", { day: parkedUntil })} />;
  if (dueOn < today) return <Badge tone="error" icon="schedule" label={t("due.overdue", { day: dueOn })} />;
  if (dueOn === today) return <Badge tone="warning" icon="schedule" label={t("due.today")} />;
  return <Badge tone="muted" icon="schedule" label={t("due.later", { day: dueOn })} />;
}

function AssigneeBadge({ item }: { item: WorkItem }): ReactNode {
  const t = useText();
  if (useHeld(item)) return <Badge icon="person" label={t("status.mine")} />;
  if (item.adviserName) return <Badge tone="muted" icon="person" label={item.adviserName} />;
  return item.status === "open" && <Badge tone="muted" label={t("status.open")} />;
}

export function WorkBadges({ item }: { item: WorkItem }): ReactNode {
  const t = useText();
  return (
    <View className="flex-row flex-wrap gap-1.5">
      <DateBadge item={item} />
      <AssigneeBadge item={item} />
      {item.hasUpdate && <Badge tone="success" icon="mark-chat-unread" label={t("status.updated")} />}
    </View>
  );
}
