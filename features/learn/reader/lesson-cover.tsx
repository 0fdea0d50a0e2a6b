import type { ReactNode } from "react";
import { View } from "react-native";
import { Hero, Icon, type IconName, Text } from "@/components/ui";
import { useText } from "@/features/learn/text";
import type { Lesson } from "@/shared/learn/lesson";

export function LessonCover({ lesson }: { lesson: Lesson }): ReactNode {
  const t = useText();
  const situation = lesson.cards.find((card) => card.kind === "situation");
  return (
    <Hero className="flex-row items-end gap-3 pb-0">
      <View className="flex-1 gap-1 self-center pb-5">
        <Text variant="detail" color="on-hero">
          {t("reader.cover", { order: lesson.order, minutes: lesson.minutes })}
        </Text>
        <Text variant="section" color="on-hero">
          {lesson.title}
        </Text>
      </View>
      {situation && (
        <View className="h-[88px] w-[72px] items-center justify-center rounded-t-full bg-white/15">
          <Icon name={situation.icon as IconName} size={40} color="on-hero" />
        </View>
      )}
    </Hero>
  );
}
