import { router } from "expo-router";
import type { ReactNode } from "react";
import { QuickActions, Section } from "@/components/ui";
import { useOnline } from "@/hooks/use-connection";
import { GOAL_IDEAS } from "@/shared/goals/goal";
import { getIdeaIcon } from "./appearance";
import { useText } from "./text";

const COLUMN_COUNT = 3;

export function IdeaGrid(): ReactNode {
  const t = useText();
  const isOnline = useOnline();
  const actions = GOAL_IDEAS.map((idea) => ({
    label: t(`ideas.${idea}.label`),
    icon: getIdeaIcon(idea),
    disabled: !isOnline,
    onPress: () => router.push(`/goals/new?idea=${idea}`),
  }));
  return (
    <Section title={t("list.ideas")}>
      <QuickActions actions={actions.slice(0, COLUMN_COUNT)} />
      <QuickActions actions={actions.slice(COLUMN_COUNT)} />
    </Section>
  );
}
