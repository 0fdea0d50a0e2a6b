import type { IconName, Tone } from "@/components/ui";
import type { Goal, GoalIdea } from "@/shared/goals";
import { getPace, type Pace } from "@/shared/goals/plan";
import { useText } from "./text";

const IDEA_ICONS: Record<GoalIdea, IconName> = {
  reserve: "savings",
  home: "home",
  car: "directions-car",
  children: "child-friendly",
  retirement: "deck",
  travel: "flight-takeoff",
};

const PACE_STYLES: Record<Pace, { tone: Tone; icon: IconName }> = {
  ahead: { tone: "success", icon: "trending-up" },
  onPlan: { tone: "primary", icon: "check" },
  behind: { tone: "warning", icon: "trending-down" },
  overdue: { tone: "error", icon: "event-busy" },
  reached: { tone: "success", icon: "emoji-events" },
  archived: { tone: "muted", icon: "inventory-2" },
};

export function getIdeaIcon(idea: GoalIdea | null): IconName {
  return idea ? IDEA_ICONS[idea] : "flag";
}

export function usePaceBadge(goal: Goal): { label: string; tone: Tone; icon: IconName } {
  const t = useText();
  const pace = getPace(goal);
  const amount = Math.abs(goal.savedCzk - goal.plannedCzk);
  return { ...PACE_STYLES[pace], label: t(`pace.${pace}`, { amount }) };
}
