import type { UseInfiniteQueryResult, UseQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useFailureText } from "@/hooks/use-failure-text";
import { useCommonText } from "@/hooks/use-language";
import { Button } from "./button";
import { EmptyState } from "./empty-state";
import { Screen } from "./screen";
import { Skeleton } from "./skeleton";

type Progress = Pick<UseQueryResult, "error" | "isPaused" | "isFetching"> & { refetch: () => unknown };

/** What stands in for data that has not come: a skeleton, the offline state, or the error with Retry. */
export function NotLoaded({ query }: { query: Progress }): ReactNode {
  const t = useCommonText();
  const describe = useFailureText();
  if (query.isPaused)
    return <EmptyState icon="cloud-off" title={t("notSaved.title")} text={t("notSaved.text")} />;
  if (!query.error || query.isFetching) return <Skeleton />;
  return (
    <EmptyState
      icon="error-outline"
      tone="error"
      title={t("notLoaded")}
      text={describe(query.error)}
      action={{ label: t("retry"), icon: "refresh", onPress: () => void query.refetch() }}
    />
  );
}

type Query = Progress & { data: unknown };

interface LoadedProps<Given extends Query> {
  query: Given;
  children: (data: Exclude<Given["data"], undefined>) => ReactNode;
}

/** For a part of a screen that needs data. */
export function Loaded<Given extends Query>({ query, children }: LoadedProps<Given>): ReactNode {
  return query.data === undefined ? <NotLoaded query={query} /> : children(query.data as never);
}

/** For a whole screen that needs data, such as a form that starts filled in. `children` renders the `Screen`. */
export function LoadedScreen<Given extends Query>({
  title,
  ...loaded
}: LoadedProps<Given> & { title: string }): ReactNode {
  const content = <Loaded {...loaded} />;
  return loaded.query.data === undefined ? <Screen title={title}>{content}</Screen> : content;
}

export function ShowMore({ query }: { query: UseInfiniteQueryResult }): ReactNode {
  const t = useCommonText();
  if (!query.hasNextPage) return null;
  return (
    <Button
      variant="plain"
      label={t("showMore")}
      needsNetwork
      busy={query.isFetchingNextPage}
      onPress={() => void query.fetchNextPage()}
    />
  );
}
