import type { ReactNode } from "react";
import { Badge, Figure, Hero, Text } from "@/components/ui";
import { useFormat } from "@/hooks/use-language";
import type { Goal } from "@/shared/goals";
import { calculateProgressPercent } from "@/shared/goals/plan";
import { getIdeaIcon, usePaceBadge } from "./appearance";
import { Confetti } from "./confetti";
import { ProgressArch } from "./progress-arch";
import { useText } from "./text";

export function GoalHero({ goal }: { goal: Goal }): ReactNode {
  const t = useText();
  const format = useFormat();
  const badge = usePaceBadge(goal);
  const { targetCzk, targetDate } = goal;
  const isReached = goal.status === "reached";
  return (
    <Hero className="items-center">
      {isReached && <Confetti />}
      <ProgressArch
        percent={calculateProgressPercent(goal)}
        label={goal.name}
        icon={getIdeaIcon(goal.idea)}
      />
      {isReached ? (
        <Text variant="title" color="on-hero" className="my-1.5 text-center">
          {t("detail.reachedTitle")}
        </Text>
      ) : (
        <Figure color="on-hero" value={format.money(goal.savedCzk)} />
      )}
      <Text variant="detail" color="on-hero" className="-mt-1.5 mb-1 text-center">
        {t(isReached ? "detail.reachedText" : "detail.deadline", { targetCzk, targetDate })}
      </Text>
      <Badge {...badge} tone="on-hero" />
    </Hero>
  );
}
