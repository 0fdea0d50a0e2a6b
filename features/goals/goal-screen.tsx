import { useQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { ListCard, Loaded, Notice, Row, Screen } from "@/components/ui";
import type { Goal, GoalDetail, GoalList } from "@/shared/goals";
import { calculatePlanAdjustment } from "@/shared/goals/plan";
import { EntryList } from "./entry-list";
import { DeleteButton, PrimaryAction, SecondaryActions } from "./goal-actions";
import { GoalHero } from "./goal-hero";
import { NextStep } from "./next-step";
import { ProgressSection } from "./progress-section";
import { getGoalQuery } from "./queries";
import { StrategySection } from "./strategy-section";
import { useText } from "./text";
import { WithGoal } from "./with-goal";

/** Shown for a linked goal, and for one whose strategy suggests investing. */
function AccountLink({ goal, hasAccount }: { goal: GoalDetail; hasAccount: boolean }): ReactNode {
  const t = useText();
  if (!goal.accountId && !goal.strategy?.modelId) return null;
  const canLink = hasAccount && !goal.accountId;
  const share = { percent: goal.accountSharePercent, amount: goal.savedCzk - goal.recordedCzk };
  return (
    <ListCard>
      <Row
        icon="trending-up"
        title={t("detail.account")}
        detail={
          goal.accountId ? t("detail.linked", share) : t(canLink ? "detail.link" : "detail.openAccount")
        }
        onPress={() => (canLink ? router.push(`/goals/${goal.id}/edit`) : router.dismissTo("/invest"))}
      />
    </ListCard>
  );
}

function PlanDetails({ goalId, account }: { goalId: string; account: GoalList["account"] }): ReactNode {
  const t = useText();
  const detailQuery = useQuery(getGoalQuery(goalId));
  // The goal above comes from the cached list, so the full offline state would contradict it.
  if (detailQuery.isPaused && !detailQuery.data)
    return <Notice tone="muted" icon="cloud-off" text={t("detail.offline")} />;
  return (
    <Loaded query={detailQuery}>
      {(detail) => (
        <>
          <ProgressSection goal={detail} />
          {detail.strategy && (
            <StrategySection
              strategy={detail.strategy}
              targetCzk={detail.targetCzk}
              adjustment={calculatePlanAdjustment(detail)}
              linkedModelId={detail.accountId ? account?.modelId : undefined}
            />
          )}
          <AccountLink goal={detail} hasAccount={account !== null} />
        </>
      )}
    </Loaded>
  );
}

function GoalContent({ goal, account }: { goal: Goal; account: GoalList["account"] }): ReactNode {
  return (
    // The key resets the scroll position on a status change, which brings the celebration into view.
    <Screen key={goal.status} title={goal.name} footer={<PrimaryAction goal={goal} />}>
      <GoalHero goal={goal} />
      {goal.status === "active" && <NextStep goal={goal} />}
      {goal.status !== "archived" && <SecondaryActions goal={goal} />}
      <PlanDetails goalId={goal.id} account={account} />
      <EntryList goalId={goal.id} />
      <DeleteButton goal={goal} />
    </Screen>
  );
}

export function GoalScreen(): ReactNode {
  return <WithGoal>{(goal, { account }) => <GoalContent goal={goal} account={account} />}</WithGoal>;
}
