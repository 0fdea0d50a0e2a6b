import { useQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import type { ReactNode } from "react";
import {
  Bullet,
  IconButton,
  ListCard,
  Loaded,
  Notice,
  QuickActions,
  Row,
  Screen,
  Text,
} from "@/components/ui";
import { profileQuery } from "@/features/health";
import { getLessonHref } from "@/features/learn/navigation";
import { useProgress } from "@/features/learn/progress-sync";
import { courseQuery, lessonListQuery, recommendationsQuery } from "@/features/learn/queries";
import { useText } from "@/features/learn/text";
import { useToday } from "@/hooks/use-connection";
import { useCommonText } from "@/hooks/use-language";
import type { Chapter, LessonSummary } from "@/shared/learn/lesson";
import { getLessonProgress, type Progress } from "@/shared/learn/progress";
import { findLessonToContinue, isLessonRead } from "@/shared/learn/recommendation";
import { isDue } from "@/shared/learn/review";
import { ChapterSection } from "./chapter-section";
import { ContinueHero, CourseCompleteHero } from "./continue-hero";

interface CourseProps {
  lessons: LessonSummary[];
  progress: Progress;
}

function RecommendedLesson({ lessons, progress }: CourseProps): ReactNode {
  const t = useText();
  const recommendations = useQuery(recommendationsQuery).data?.items;
  const recommendation = recommendations?.find(({ lessonId }) => !isLessonRead(progress, lessonId));
  const lesson = lessons.find(({ id }) => id === recommendation?.lessonId);
  if (!recommendation || !lesson) return null;
  return (
    <Notice
      icon="lightbulb-outline"
      title={t("recommended", { title: lesson.title })}
      text={recommendation.reason}
      onPress={() => router.push(getLessonHref(lesson.id))}
    />
  );
}

function CourseOverview({ lessons, progress, chapters }: CourseProps & { chapters: Chapter[] }): ReactNode {
  const t = useText();
  const today = useToday();
  const currentLesson = findLessonToContinue(lessons, progress);
  const dueCount = progress.questions.filter((result) => isDue(result, today)).length;
  return (
    <>
      {currentLesson ? (
        <ContinueHero
          lesson={currentLesson}
          lessonCount={lessons.length}
          stepIndex={getLessonProgress(progress, currentLesson.id).stepIndex}
        />
      ) : (
        <CourseCompleteHero lessonCount={lessons.length} />
      )}
      {dueCount > 0 && (
        <ListCard>
          <Row
            icon="replay"
            tone="warning"
            title={t("review.due", { count: dueCount })}
            detail={t("review.dueDetail")}
            onPress={() => router.push("/learn/review")}
          />
        </ListCard>
      )}
      <RecommendedLesson lessons={lessons} progress={progress} />
      <QuickActions
        actions={[
          { label: t("review.title"), icon: "replay", onPress: () => router.push("/learn/review") },
          {
            label: t("bookmarks.title"),
            icon: "bookmark-border",
            onPress: () => router.push("/learn/bookmarks"),
          },
          { label: t("plan.title"), icon: "description", onPress: () => router.push("/learn/plan") },
        ]}
      />
      {chapters.map(({ id, title }, index) => (
        <ChapterSection
          key={id}
          order={index + 1}
          title={title}
          lessons={lessons.filter(({ chapterId }) => chapterId === id)}
          progress={progress}
          currentLessonId={currentLesson?.id}
        />
      ))}
    </>
  );
}

export function LearnScreen(): ReactNode {
  const t = useText();
  const commonText = useCommonText();
  const listQuery = useQuery(lessonListQuery);
  const progress = useProgress();
  // Both are loaded here so that every lesson and tool works offline after one visit.
  const course = useQuery(courseQuery).data;
  const profile = useQuery(profileQuery).data;
  const isAvailableOffline = course !== undefined && profile !== undefined;
  return (
    <Screen
      title={t("title")}
      actions={
        <>
          <IconButton
            icon="menu-book"
            label={t("glossary.title")}
            onPress={() => router.push("/learn/glossary")}
          />
          <IconButton
            icon="search"
            label={commonText("search")}
            onPress={() => router.push("/learn/search")}
          />
        </>
      }
    >
      <Loaded query={listQuery}>
        {({ items, chapters }) => <CourseOverview lessons={items} chapters={chapters} progress={progress} />}
      </Loaded>
      {isAvailableOffline && <Bullet icon="offline-pin" text={t("availableOffline")} />}
      <Text variant="caption" color="muted">
        {t("disclaimer")}
      </Text>
    </Screen>
  );
}
