import { useQuery } from "@tanstack/react-query";
import { router, useLocalSearchParams } from "expo-router";
import { useFormikContext } from "formik";
import type { ReactNode } from "react";
import { FieldFrame } from "@/components/forms";
import { LoadedScreen, Notice, Segments } from "@/components/ui";
import { healthQuery } from "@/features/health";
import { useToday } from "@/hooks/use-connection";
import { useLanguage } from "@/hooks/use-language";
import { request } from "@/lib/api/request";
import { goalEndpoints } from "@/shared/goals";
import { GOAL_IDEAS, type GoalIdea, type GoalInput, type GoalList } from "@/shared/goals/goal";
import { suggestGoal } from "@/shared/goals/ideas";
import { ACTIVE_LIMIT_MESSAGE, isAtActiveLimit } from "@/shared/goals/limits";
import type { FinancialProfile } from "@/shared/health";
import { getIdeaIcon } from "./appearance";
import { GoalForm, type GoalFormValues } from "./goal-form";
import { cacheGoal, goalsQuery } from "./queries";
import { useText } from "./text";

const EMPTY_VALUES: GoalFormValues = {
  name: "",
  idea: null,
  targetCzk: "",
  targetDate: "",
  savedCzk: "",
  accountSharePercent: 0,
};

async function createGoal(body: GoalInput, idempotencyKey: string): Promise<void> {
  const goal = await request(goalEndpoints.create, { body, idempotencyKey });
  cacheGoal(goal);
  router.replace(`/goals/${goal.id}`);
}

function IdeaPicker({ getValues }: { getValues: (idea: GoalIdea | null) => GoalFormValues }): ReactNode {
  const t = useText();
  const { values, setValues } = useFormikContext<GoalFormValues>();

  /** Replaces the previous idea's suggestions and keeps the fields that the user has changed. */
  function selectIdea(idea: GoalIdea | null): void {
    const previousValues: Record<string, unknown> = getValues(values.idea);
    const changedEntries = Object.entries(values).filter(
      ([name, value]) => value !== "" && value !== previousValues[name],
    );
    void setValues({ ...getValues(idea), ...Object.fromEntries(changedEntries) });
  }

  return (
    <FieldFrame label={t("form.idea")}>
      <Segments
        label={t("form.idea")}
        options={GOAL_IDEAS.map((idea) => ({
          value: idea,
          label: t(`ideas.${idea}.label`),
          icon: getIdeaIcon(idea),
        }))}
        value={values.idea}
        onChange={(idea) => selectIdea(idea === values.idea ? null : idea)}
      />
    </FieldFrame>
  );
}

function NewGoalForm({ list, profile }: { list: GoalList; profile: FinancialProfile }): ReactNode {
  const t = useText();
  const language = useLanguage();
  const today = useToday();
  const params = useLocalSearchParams<{ idea?: string }>();
  const initialIdea = GOAL_IDEAS.find((idea) => idea === params.idea) ?? null;

  function getValues(idea: GoalIdea | null): GoalFormValues {
    if (!idea) return EMPTY_VALUES;
    return { ...EMPTY_VALUES, ...suggestGoal(idea, profile, today), name: t(`ideas.${idea}.name`) };
  }

  return (
    <GoalForm title={t("newGoal")} list={list} initialValues={getValues(initialIdea)} onSubmit={createGoal}>
      {isAtActiveLimit(list) && <Notice tone="warning" text={ACTIVE_LIMIT_MESSAGE[language]} />}
      <IdeaPicker getValues={getValues} />
    </GoalForm>
  );
}

export function NewGoalScreen(): ReactNode {
  const t = useText();
  const listQuery = useQuery(goalsQuery);
  const reportQuery = useQuery(healthQuery);
  return (
    <LoadedScreen title={t("newGoal")} query={listQuery}>
      {(list) => (
        <LoadedScreen title={t("newGoal")} query={reportQuery}>
          {({ profile }) => <NewGoalForm list={list} profile={profile} />}
        </LoadedScreen>
      )}
    </LoadedScreen>
  );
}
