import { useQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { type FieldSpec, useForm, Wizard } from "@/components/forms";
import { Card, LoadedScreen, Stats, TextButton } from "@/components/ui";
import { profileQuery } from "@/features/health";
import { useFormat } from "@/hooks/use-language";
import { request } from "@/lib/api/request";
import { queryClient } from "@/lib/cache";
import { investEndpoints } from "@/shared/invest";
import { type RiskAnswers, riskAnswersSchema, type RiskQuestion } from "@/shared/invest/suitability";
import { proposalQuery } from "./queries";
import { useText } from "./text";

const STEPS = [
  { name: "goal", questions: ["purpose", "horizon"] },
  { name: "knowledge", questions: ["knowledge", "experience", "background"] },
  { name: "finances", questions: ["incomeSource", "otherAssets", "lossCapacity"] },
  { name: "attitude", questions: ["reaction", "preference", "sustainability"] },
] as const;

type AnswerKey = {
  [Question in RiskQuestion]: `questionnaire.${Question}.${RiskAnswers[Question]}`;
}[RiskQuestion];

/** The figures from the financial profile that the assessment also uses. */
function BudgetCard(): ReactNode {
  const t = useText();
  const { money } = useFormat();
  const { data: profile } = useQuery(profileQuery);
  if (!profile) return null;
  return (
    <Card>
      <Stats
        items={[
          { label: t("questionnaire.budget.income"), value: money(profile.monthlyIncome) },
          { label: t("questionnaire.budget.expenses"), value: money(profile.monthlyExpenses) },
          { label: t("questionnaire.budget.savings"), value: money(profile.savings) },
        ]}
      />
      <TextButton
        label={t("questionnaire.budget.edit")}
        className="self-start"
        onPress={() => router.push("/profile/finances")}
      />
    </Card>
  );
}

function Questionnaire({ savedAnswers }: { savedAnswers: RiskAnswers | undefined }): ReactNode {
  const t = useText();
  const form = useForm({
    schema: riskAnswersSchema,
    initialValues: { ...savedAnswers },
    async onSubmit(body) {
      queryClient.setQueryData(proposalQuery.queryKey, await request(investEndpoints.saveAnswers, { body }));
      router.dismissTo("/invest/proposal");
    },
  });

  function createField(question: RiskQuestion): FieldSpec {
    return {
      type: "choice",
      name: question,
      label: t(`questionnaire.${question}.label`),
      options: riskAnswersSchema.shape[question].options.map((value) => ({
        value,
        label: t(`questionnaire.${question}.${value}` as AnswerKey),
      })),
    };
  }

  const steps = STEPS.map(({ name, questions }) => ({
    title: t(`questionnaire.steps.${name}.title`),
    text: t(`questionnaire.steps.${name}.text`),
    fields: [
      name === "finances" && { type: "custom" as const, name: "budget", content: <BudgetCard /> },
      ...questions.map(createField),
    ],
  }));
  return (
    <Wizard
      kind="close"
      title={t("questionnaire.title")}
      form={form}
      steps={steps}
      submitLabel={t("questionnaire.submit")}
    />
  );
}

export function QuestionnaireScreen(): ReactNode {
  const t = useText();
  return (
    <LoadedScreen title={t("questionnaire.title")} query={useQuery(proposalQuery)}>
      {({ assessment }) => <Questionnaire savedAnswers={assessment?.answers} />}
    </LoadedScreen>
  );
}
