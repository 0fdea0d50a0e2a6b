import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Icon, Row, Text } from "@/components/ui";
import { classes } from "@/lib/classes";
import type { LessonSummary } from "@/shared/learn/lesson";
import { getLessonHref } from "./navigation";
import { useText } from "./text";

interface LessonRowProps {
  lesson: LessonSummary;
  isRead: boolean;
  isCurrent?: boolean;
  /** Replaces the duration and activity line. */
  detail?: string;
}

function LessonMarker({ lesson, isRead, isCurrent }: LessonRowProps): ReactNode {
  const unreadStyle = isCurrent ? "bg-primary" : "border border-border";
  return (
    <View
      className={classes(
        "h-8 w-8 items-center justify-center rounded-full",
        isRead ? "bg-success-soft" : unreadStyle,
      )}
    >
      {isRead ? (
        <Icon name="check" size={18} color="success" />
      ) : (
        <Text variant="detail" strong color={isCurrent ? "on-primary" : "muted"} maxFontSizeMultiplier={1.2}>
          {lesson.order}
        </Text>
      )}
    </View>
  );
}

export function LessonRow({ lesson, isRead, isCurrent, detail }: LessonRowProps): ReactNode {
  const t = useText();
  const status = isRead ? t("read") : t(`activities.${lesson.activity}`);
  return (
    <Row
      title={lesson.title}
      detail={detail ?? `${t("minutes", { minutes: lesson.minutes })} · ${status}`}
      leading={<LessonMarker lesson={lesson} isRead={isRead} isCurrent={isCurrent} />}
      onPress={() => router.push(getLessonHref(lesson.id))}
    />
  );
}
