import { useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { goalsQuery } from "@/features/goals";
import { AreaScreen } from "@/features/health";

export function LinkedAreaScreen(): ReactNode {
  const goals = useQuery(goalsQuery).data?.items;

  function findGoalId(idea: string): string | undefined {
    return goals?.find((goal) => goal.idea === idea && goal.status === "active")?.id;
  }

  return <AreaScreen findGoalId={findGoalId} />;
}
