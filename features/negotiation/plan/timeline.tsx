import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { Badge, Card, Section, Text, TextButton } from "@/components/ui";
import { useText } from "@/features/negotiation/text";
import { useToday } from "@/hooks/use-connection";
import { useFormat } from "@/hooks/use-language";
import { classes } from "@/lib/classes";
import type { Plan } from "@/shared/negotiation/plan";

const COLLAPSED_EVENT_COUNT = 2;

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
        <View className="min-h-6 flex-row flex-wrap content-center items-center gap-x-2 gap-y-1">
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

/** While collapsed, it starts at the current event. */
export function TimelineSection({ events }: { events: Plan["timeline"] }): ReactNode {
  const t = useText();
  const today = useToday();
  const [isExpanded, setExpanded] = useState(false);
  const currentIndex = events.filter(({ day }) => day <= today).length - 1;
  const nearestEvents = events.slice(Math.max(0, currentIndex)).slice(0, COLLAPSED_EVENT_COUNT);
  const visibleEvents = isExpanded ? events : nearestEvents;
  const toggleButton = nearestEvents.length < events.length && (
    <TextButton
      label={t(isExpanded ? "plan.fewerDates" : "plan.allDates")}
      onPress={() => setExpanded(!isExpanded)}
    />
  );
  return (
    <Section title={t("plan.timeline")} aside={toggleButton}>
      <Card className="gap-0">
        {visibleEvents.map((event) => (
          <TimelineRow
            key={event.id}
            event={event}
            hasStarted={event.day <= today}
            isCurrent={event === events[currentIndex]}
            isLast={event === visibleEvents.at(-1)}
          />
        ))}
      </Card>
    </Section>
  );
}
