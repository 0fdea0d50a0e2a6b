import { useQuery } from "@tanstack/react-query";
import { Redirect } from "expo-router";
import { type ReactNode, useState } from "react";
import { ChoiceField, FormScreen, MoneyField, useForm } from "@/components/forms";
import { Figure, Hero, LoadedScreen, Notice, ProgressBar, Section, Text } from "@/components/ui";
import { profileQuery } from "@/features/health";
import { useFormat } from "@/hooks/use-language";
import { request } from "@/lib/api/request";
import type { FinancialProfile } from "@/shared/health";
import {
  type Affordability,
  assessAffordability,
  type MortgageCard,
  mortgageEndpoints,
  priceCards,
} from "@/shared/mortgage";
import { EMPLOYMENTS, incomeInputSchema } from "@/shared/mortgage/inputs";
import { type Application, getApplicationRequest } from "@/shared/mortgage/mortgage-case";
import { AffordabilityBadge, AffordabilityFacts } from "./affordability-parts";
import { StepLoader } from "./case-loader";
import { INITIAL_TRIAL_RATE_PCT, TrialRateSlider } from "./loan-parts";
import { goToCurrentStep } from "./navigation";
import { cacheCase, mortgageCardsQuery } from "./queries";
import { MortgageAdviserActions, StepProgress } from "./step-parts";
import { useText } from "./text";

const EMPLOYMENT_ICONS = { employee: "badge", selfEmployed: "storefront" } as const;

function IncomeShareHero({ affordability }: { affordability: Affordability | undefined }): ReactNode {
  const t = useText();
  const format = useFormat();
  const sharePct = affordability?.incomeSharePct ?? null;
  return (
    <Hero>
      <Text variant="detail" color="on-hero">
        {t("income.share")}
      </Text>
      <Figure color="on-hero" value={sharePct === null ? "–" : format.percent(sharePct)} />
      <ProgressBar tone="on-hero" percent={sharePct ?? 0} label={t("income.share")} />
      <Text variant="detail" color="on-hero">
        {sharePct === null
          ? t("income.noIncome")
          : t("income.level", { limit: affordability?.maxIncomeSharePct })}
      </Text>
      {affordability && <AffordabilityBadge verdict={affordability.verdict} />}
    </Hero>
  );
}

interface IncomeFormProps {
  application: Application;
  profile: FinancialProfile;
  cards: MortgageCard[];
}

function IncomeForm({ application, profile, cards }: IncomeFormProps): ReactNode {
  const t = useText();
  const { id, income } = application;
  const [trialRatePct, setTrialRatePct] = useState(INITIAL_TRIAL_RATE_PCT);
  const form = useForm({
    schema: incomeInputSchema,
    initialValues: {
      employment: income?.employment ?? "employee",
      monthlyIncome: income?.monthlyIncome ?? profile.monthlyIncome,
      coApplicantIncome: income?.coApplicantIncome || "",
      otherInstalments: income?.otherInstalments || "",
    },
    onSubmit: (body) =>
      request(mortgageEndpoints.saveIncome, { params: { id }, body }).then(cacheCase).then(goToCurrentStep),
  });

  const loanRequest = getApplicationRequest(application);
  const offer = application.offer ?? priceCards(cards, loanRequest)[0];
  const ratePct = offer?.ratePct ?? trialRatePct;
  const budget = incomeInputSchema.safeParse(form.values).data;
  const affordability = budget && assessAffordability({ ...loanRequest, ratePct }, budget, profile);
  const title = t("steps.income.title");

  return (
    <FormScreen form={form} title={title} submitLabel={t("loan.submit")}>
      <StepProgress step="income" />
      <IncomeShareHero affordability={affordability} />
      <MoneyField
        name="monthlyIncome"
        label={t("income.monthlyIncome")}
        hint={t("income.monthlyIncomeHint")}
      />
      <MoneyField optional name="coApplicantIncome" label={t("income.coApplicantIncome")} />
      <MoneyField
        optional
        name="otherInstalments"
        label={t("income.otherInstalments")}
        hint={t("income.otherInstalmentsHint")}
      />
      <ChoiceField
        name="employment"
        label={t("income.employment")}
        options={EMPLOYMENTS.map((value) => ({
          value,
          label: t(`income.${value}`),
          icon: EMPLOYMENT_ICONS[value],
        }))}
      />
      {!offer && <TrialRateSlider value={trialRatePct} onChange={setTrialRatePct} />}
      {affordability && (
        <Section title={t("income.results")}>
          <AffordabilityFacts affordability={affordability} ratePct={ratePct} />
          <Notice tone="muted" text={t("income.method", { limit: affordability.maxIncomeSharePct })} />
        </Section>
      )}
      <MortgageAdviserActions title={title} amount={application.amount} />
    </FormScreen>
  );
}

export function IncomeScreen(): ReactNode {
  const title = useText()("steps.income.title");
  const profileResult = useQuery(profileQuery);
  const cardsResult = useQuery(mortgageCardsQuery);
  if (profileResult.data === null) return <Redirect href="/onboarding" />;
  return (
    <StepLoader step="income">
      {(application) => (
        <LoadedScreen title={title} query={profileResult}>
          {(profile) => (
            <LoadedScreen title={title} query={cardsResult}>
              {({ items }) =>
                profile && <IncomeForm application={application} profile={profile} cards={items} />
              }
            </LoadedScreen>
          )}
        </LoadedScreen>
      )}
    </StepLoader>
  );
}
