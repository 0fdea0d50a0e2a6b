import type { ReactNode } from "react";
import { View } from "react-native";
import { Badge } from "@/components/ui";
import { useToday } from "@/hooks/use-connection";
import { useSession } from "@/lib/session";
import { isHeldBy, type WorkItem } from "@/shared/queue/work-item";
import { useText } from "./text";

const DUE_TONES = { overdue: "error", today: "warning", later: "muted" } as const;

export function useHeld(item: WorkItem | undefined): boolean {
  return useSession(({ session }) => Boolean(item && session && isHeldBy(item, session.userId)));
}

export function WorkBadges({ item }: { item: WorkItem }): ReactNode {
  const t = useText();
  const today = useToday();
  const held = useHeld(item);
  if (item.status === "done") return <Badge tone="success" icon="check" label={t("status.done")} />;
  const due = item.dueOn < today ? "overdue" : item.dueOn === today ? "today" : "later";
  const status = held ? "mine" : item.adviserName ? "taken" : "open";
  return (
    <View className="mt-1 flex-row flex-wrap gap-1.5">
      <Badge tone={DUE_TONES[due]} icon="schedule" label={t(`due.${due}`, { day: item.dueOn })} />
      <Badge tone={held ? "primary" : "muted"} label={t(`status.${status}`, { name: item.adviserName })} />
    </View>
  );
}
