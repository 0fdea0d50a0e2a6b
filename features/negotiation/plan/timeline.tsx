import type { ReactNode } from "react";
import { View } from "react-native";
import { Badge, Card, Text } from "@/components/ui";
import { useText } from "@/features/negotiation/text";
import { useToday } from "@/hooks/use-connection";
import { useFormat } from "@/hooks/use-language";
import { classes } from "@/lib/classes";
import type { Plan } from "@/shared/negotiation/plan";

interface TimelineRowProps {
  event: Plan["timeline"][number];
  hasStarted: boolean;
  isCurrent: boolean;
  isLast: boolean;
}

function TimelineRow({
  event: { title, text, day, endDay },
  hasStarted,
  isCurrent,
  isLast,
}: TimelineRowProps): ReactNode {
  const t = useText();
  const format = useFormat();
  return (
    <View className="flex-row gap-3">
      <View className="items-center">
        <View
          className={classes("mt-1 h-4 w-4 rounded-full border-2 border-primary", hasStarted && "bg-primary")}
        />
        {!isLast && <View className="mt-1 w-0.5 flex-1 bg-border" />}
      </View>
      <View className={classes("flex-1 gap-0.5", !isLast && "pb-4")}>
        <View className="min-h-6 flex-row flex-wrap items-center gap-x-2">
          <Text variant="caption" color="primary" strong>
            {endDay ? `${format.shortDay(day)} – ${format.shortDay(endDay)}` : format.day(day)}
          </Text>
          {isCurrent && <Badge label={t("plan.now")} />}
          {endDay !== null && <Badge tone="success" label={t("plan.free")} />}
        </View>
        <Text strong className="text-[15px] leading-[21px]">
          {title}
        </Text>
        <Text variant="detail" color="muted">
          {text}
        </Text>
      </View>
    </View>
  );
}

export function Timeline({ events }: { events: Plan["timeline"] }): ReactNode {
  const today = useToday();
  const startedCount = events.filter((event) => event.day <= today).length;
  return (
    <Card className="gap-0">
      {events.map((event, index) => (
        <TimelineRow
          key={event.id}
          event={event}
          hasStarted={index < startedCount}
          isCurrent={index === startedCount - 1}
          isLast={index === events.length - 1}
        />
      ))}
    </Card>
  );
}
