import { useQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { Button, EmptyState, ListCard, Loaded, Row, Screen, Section, TextButton } from "@/components/ui";
import { useFormat } from "@/hooks/use-language";
import type { Goal, GoalList } from "@/shared/goals";
import { ActiveGoals } from "./active-goals";
import { getIdeaIcon } from "./appearance";
import { IdeaGrid } from "./idea-grid";
import { goalsQuery } from "./queries";
import { useText } from "./text";

function InactiveGoals({ goals }: { goals: Goal[] }): ReactNode {
  const format = useFormat();
  return (
    <ListCard>
      {goals.map(({ id, name, idea, status, targetCzk }) => (
        <Row
          key={id}
          icon={status === "reached" ? "emoji-events" : getIdeaIcon(idea)}
          tone={status === "reached" ? "success" : "muted"}
          title={name}
          detail={format.money(targetCzk)}
          onPress={() => router.push(`/goals/${id}`)}
        />
      ))}
    </ListCard>
  );
}

function GoalSections({ list }: { list: GoalList }): ReactNode {
  const t = useText();
  const [isArchiveOpen, setArchiveOpen] = useState(false);
  const reachedGoals = list.items.filter((goal) => goal.status === "reached");
  const archivedGoals = list.items.filter((goal) => goal.status === "archived");
  return (
    <>
      {list.items.length === 0 && (
        <EmptyState icon="flag" title={t("list.emptyTitle")} text={t("list.emptyText")} />
      )}
      <ActiveGoals list={list} />
      {reachedGoals.length > 0 && (
        <Section title={t("list.reached")}>
          <InactiveGoals goals={reachedGoals} />
        </Section>
      )}
      <IdeaGrid />
      {archivedGoals.length > 0 && (
        <Section
          title={t("list.archived")}
          aside={
            <TextButton
              label={isArchiveOpen ? t("list.hide") : t("list.show", { total: archivedGoals.length })}
              onPress={() => setArchiveOpen(!isArchiveOpen)}
            />
          }
        >
          {isArchiveOpen && <InactiveGoals goals={archivedGoals} />}
        </Section>
      )}
    </>
  );
}

export function GoalsScreen(): ReactNode {
  const t = useText();
  return (
    <Screen
      kind="tab"
      title={t("title")}
      footer={
        <Button needsNetwork icon="add" label={t("newGoal")} onPress={() => router.push("/goals/new")} />
      }
    >
      <Loaded query={useQuery(goalsQuery)}>{(list) => <GoalSections list={list} />}</Loaded>
    </Screen>
  );
}
