import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Hero, Icon, ProgressBar, Tappable, Text } from "@/components/ui";
import { getLessonHref } from "@/features/learn/navigation";
import { useText } from "@/features/learn/text";
import type { LessonSummary } from "@/shared/learn/lesson";

interface ActionHeroProps {
  caption: string;
  title: string;
  text: string;
  percent: number;
  status: string;
  action: string;
  onPress: () => void;
}

function ActionHero({ caption, title, text, percent, status, action, onPress }: ActionHeroProps): ReactNode {
  return (
    <Tappable onPress={onPress}>
      <Hero className="gap-2.5">
        <Text variant="detail" color="on-hero">
          {caption}
        </Text>
        <Text variant="title" color="on-hero">
          {title}
        </Text>
        <Text variant="detail" color="on-hero">
          {text}
        </Text>
        <ProgressBar percent={percent} tone="on-hero" label={status} />
        <View className="flex-row items-center gap-1.5">
          <Text variant="detail" color="on-hero" className="flex-1">
            {status}
          </Text>
          <Text variant="detail" color="on-hero" strong>
            {action}
          </Text>
          <Icon name="arrow-forward" size={18} color="on-hero" />
        </View>
      </Hero>
    </Tappable>
  );
}

interface ContinueHeroProps {
  lesson: LessonSummary;
  lessonCount: number;
  stepIndex: number;
}

export function ContinueHero({ lesson, lessonCount, stepIndex }: ContinueHeroProps): ReactNode {
  const t = useText();
  const completedFraction = stepIndex / lesson.stepCount;
  const state = stepIndex > 0 ? "started" : "new";
  const remainingMinutes = Math.max(1, Math.round(lesson.minutes * (1 - completedFraction)));
  return (
    <ActionHero
      caption={t(`hero.${state}.caption`, { order: lesson.order, lessonCount })}
      title={lesson.title}
      text={lesson.summary}
      percent={100 * completedFraction}
      status={t(`hero.${state}.minutes`, { count: remainingMinutes })}
      action={t(`hero.${state}.action`)}
      onPress={() => router.push(getLessonHref(lesson.id))}
    />
  );
}

export function CourseCompleteHero({ lessonCount }: { lessonCount: number }): ReactNode {
  const t = useText();
  return (
    <ActionHero
      caption={t("done")}
      title={t("hero.complete.title")}
      text={t("hero.complete.text")}
      percent={100}
      status={t("courseProgress", { readCount: lessonCount, lessonCount })}
      action={t("plan.title")}
      onPress={() => router.push("/learn/plan")}
    />
  );
}
