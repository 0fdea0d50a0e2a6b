import { useQuery } from "@tanstack/react-query";
import { router, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { EmptyState, LoadedScreen, Screen, Skeleton } from "@/components/ui";
import type { Goal, GoalList } from "@/shared/goals";
import { goalsQuery } from "./queries";
import { useText } from "./text";

/** Resolves the route's `id` from the cached list, so a goal opens without a request and offline. */
export function WithGoal({ children }: { children: (goal: Goal, list: GoalList) => ReactNode }): ReactNode {
  const t = useText();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useQuery(goalsQuery);
  const goal = query.data?.items.find((item) => item.id === id);
  const fallback = (
    <Screen title={t("goal")}>
      {query.isFetching ? (
        <Skeleton />
      ) : (
        <EmptyState
          icon="flag"
          title={t("missing.title")}
          text={t("missing.text")}
          action={{ label: t("missing.action"), onPress: () => router.dismissTo("/goals") }}
        />
      )}
    </Screen>
  );
  return (
    <LoadedScreen title={t("goal")} query={query}>
      {(list) => (goal ? children(goal, list) : fallback)}
    </LoadedScreen>
  );
}
