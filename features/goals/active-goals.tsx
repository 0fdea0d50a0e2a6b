import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Divider, Figure, Hero, ProgressBar, Section, Stats, Text } from "@/components/ui";
import { useToday } from "@/hooks/use-connection";
import { useFormat } from "@/hooks/use-language";
import { sum } from "@/shared/core/money";
import type { Goal, GoalList } from "@/shared/goals";
import { findBudgetOverrun, sumMonthlyPlans } from "@/shared/goals/budget";
import { filterActiveGoals } from "@/shared/goals/describe";
import { MAX_ACTIVE_GOAL_COUNT } from "@/shared/goals/limits";
import { calculateProgressPercent, findMostUrgentGoal } from "@/shared/goals/plan";
import { BudgetNotice } from "./budget-notice";
import { GoalCard } from "./goal-card";
import { NextStep } from "./next-step";
import { useText } from "./text";

function TotalHero({ goals, surplusCzk }: { goals: Goal[]; surplusCzk: number }): ReactNode {
  const t = useText();
  const format = useFormat();
  const savedCzk = sum(goals.map((goal) => goal.savedCzk));
  const targetCzk = sum(goals.map((goal) => goal.targetCzk));
  const percent = calculateProgressPercent({ status: "active", savedCzk, targetCzk });
  return (
    <Hero>
      <Text variant="detail" color="on-hero">
        {t("list.saved")}
      </Text>
      <Figure color="on-hero" value={format.money(savedCzk)} />
      <ProgressBar tone="on-hero" percent={percent} label={t("list.saved")} />
      <View className="flex-row justify-between gap-3">
        <Text variant="detail" color="on-hero" className="shrink">
          {t("list.target", { amount: targetCzk })}
        </Text>
        <Text variant="detail" color="on-hero" strong>
          {format.percent(percent)}
        </Text>
      </View>
      <Divider className="my-1 bg-white/25" />
      <Stats
        onHero
        items={[
          { label: t("list.monthlyPlan"), value: format.money(sumMonthlyPlans(goals)) },
          { label: t("list.surplus"), value: format.money(surplusCzk) },
        ]}
      />
    </Hero>
  );
}

export function ActiveGoals({ list }: { list: GoalList }): ReactNode {
  const t = useText();
  const goals = filterActiveGoals(list.items);
  const urgentGoal = findMostUrgentGoal(goals, useToday());
  const [costliestGoal] = [...goals].sort((left, right) => right.monthlyPlanCzk - left.monthlyPlanCzk);
  if (!urgentGoal || !costliestGoal) return null;
  const overrun = findBudgetOverrun(sumMonthlyPlans(goals), list);
  return (
    <>
      <TotalHero goals={goals} surplusCzk={list.monthlySurplusCzk ?? 0} />
      {overrun ? (
        <BudgetNotice
          overrun={overrun}
          advice={t("budget.adjust", { name: costliestGoal.name })}
          onPress={() => router.push(`/goals/${costliestGoal.id}/edit`)}
        />
      ) : (
        <NextStep goal={urgentGoal} onPress={() => router.push(`/goals/${urgentGoal.id}`)} />
      )}
      <Section
        title={t("list.active")}
        aside={
          <Text variant="detail" color="muted">
            {t("list.activeCount", { count: goals.length, max: MAX_ACTIVE_GOAL_COUNT })}
          </Text>
        }
      >
        {goals.map((goal) => (
          <GoalCard key={goal.id} goal={goal} />
        ))}
      </Section>
    </>
  );
}
