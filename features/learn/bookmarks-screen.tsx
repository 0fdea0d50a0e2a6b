import { useQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { EmptyState, Loaded, Screen } from "@/components/ui";
import { getLessonProgress } from "@/shared/learn/progress";
import { LessonList } from "./lesson-list";
import { useProgress } from "./progress-sync";
import { lessonListQuery } from "./queries";
import { useText } from "./text";

export function BookmarksScreen(): ReactNode {
  const t = useText();
  const query = useQuery(lessonListQuery);
  const progress = useProgress();
  return (
    <Screen title={t("bookmarks.title")}>
      <Loaded query={query}>
        {({ items }) => {
          const lessons = items.filter(({ id }) => getLessonProgress(progress, id).isBookmarked);
          if (lessons.length > 0) return <LessonList lessons={lessons} />;
          return (
            <EmptyState
              icon="bookmark-border"
              title={t("bookmarks.emptyTitle")}
              text={t("bookmarks.emptyText")}
              action={{ label: t("backToCourse"), onPress: () => router.dismissTo("/learn") }}
            />
          );
        }}
      </Loaded>
    </Screen>
  );
}
