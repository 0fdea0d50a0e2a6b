import { useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { LoadedScreen, Screen, Skeleton } from "@/components/ui";
import { profileQuery } from "@/features/health";
import type { Course } from "@/shared/learn/endpoints";
import { courseQuery, progressQuery } from "./queries";

interface CourseLoaderProps {
  title: string;
  children: (course: Course) => ReactNode;
}

/**
 * Renders a screen that needs the course. It also waits for the first attempt to load the progress and the
 * profile, because they set the screen's initial state; if that attempt fails, the screen opens without them.
 */
export function CourseLoader({ title, children }: CourseLoaderProps): ReactNode {
  const query = useQuery(courseQuery);
  const initialStateQueries = [useQuery(progressQuery), useQuery(profileQuery)];
  if (initialStateQueries.some(({ isLoading, isFetched }) => isLoading && !isFetched)) {
    return (
      <Screen title={title}>
        <Skeleton />
      </Screen>
    );
  }
  return (
    <LoadedScreen title={title} query={query}>
      {children}
    </LoadedScreen>
  );
}
