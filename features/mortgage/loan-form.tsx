import { useQuery } from "@tanstack/react-query";
import { type ReactNode, useDeferredValue, useMemo, useState } from "react";
import { ChoiceField, DayField, FormScreen, MoneyField, SliderField, useForm } from "@/components/forms";
import { Figure, Notice, Text } from "@/components/ui";
import { useToday } from "@/hooks/use-connection";
import { useFormat } from "@/hooks/use-language";
import {
  calculateInstalment,
  getLtvBand,
  type LoanRequest,
  type MortgageCard,
  type MortgageOffer,
  priceCards,
} from "@/shared/mortgage";
import {
  type LoanInput,
  loanInputSchema,
  type PricedLoan,
  pricedLoanSchema,
  PURPOSES,
} from "@/shared/mortgage/inputs";
import { type Application, getApplicationRequest } from "@/shared/mortgage/mortgage-case";
import { DEFAULT_FIXATION_YEARS, FIXATION_YEARS, MAX_TERM_YEARS } from "@/shared/mortgage/rate-card";
import {
  EnergyClassField,
  INITIAL_TRIAL_RATE_PCT,
  InstalmentHero,
  LtvMeter,
  TrialRateSlider,
} from "./loan-parts";
import { mortgageCardsQuery } from "./queries";
import { MortgageAdviserActions, StepProgress } from "./step-parts";
import { useText } from "./text";

const DEFAULT_TERM_YEARS = 30;
const PURPOSE_ICONS = { buy: "vpn-key", build: "foundation" } as const;

interface LoanFormProps {
  kind: Application["kind"];
  initialLoan?: { [Field in keyof LoanInput]?: LoanInput[Field] | null };
  /** False hides the five-step progress, for a case that is created without an application in mind. */
  showsProgress?: boolean;
  notice?: string;
  submitLabel?: string;
  onSubmit: (input: LoanInput, idempotencyKey: string) => Promise<unknown>;
}

interface LoanPreview {
  loan?: PricedLoan;
  /** Undefined above the highest loan-to-value. */
  loanRequest?: LoanRequest;
  bestOffer?: MortgageOffer;
}

function previewLoan(values: unknown, kind: Application["kind"], cards: MortgageCard[]): LoanPreview {
  const loan = pricedLoanSchema.safeParse(values).data;
  if (!loan || getLtvBand(loan.amount, loan.propertyValue) === null) return { loan };
  const loanRequest = getApplicationRequest({ ...loan, kind });
  return { loan, loanRequest, bestOffer: priceCards(cards, loanRequest)[0] };
}

/** Step 1. The instalment is priced on the device from the rate cards, so it follows every keystroke. */
export function LoanForm({
  kind,
  initialLoan = {},
  showsProgress = true,
  notice,
  submitLabel,
  onSubmit,
}: LoanFormProps): ReactNode {
  const t = useText();
  const format = useFormat();
  const today = useToday();
  const cardsQuery = useQuery(mortgageCardsQuery);
  const [trialRatePct, setTrialRatePct] = useState(INITIAL_TRIAL_RATE_PCT);
  const form = useForm({
    schema: loanInputSchema,
    initialValues: {
      amount: initialLoan.amount ?? "",
      propertyValue: initialLoan.propertyValue ?? "",
      termYears: initialLoan.termYears ?? DEFAULT_TERM_YEARS,
      fixationYears: initialLoan.fixationYears ?? DEFAULT_FIXATION_YEARS,
      purpose: initialLoan.purpose ?? "buy",
      energyClass: initialLoan.energyClass ?? "",
      purchaseDate: initialLoan.purchaseDate ?? "",
    },
    onSubmit,
  });

  // Pricing runs after the keystroke has painted.
  const deferredValues = useDeferredValue(form.values);
  const cards = cardsQuery.data?.items;
  const { loan, loanRequest, bestOffer } = useMemo(
    () => previewLoan(deferredValues, kind, cards ?? []),
    [deferredValues, kind, cards],
  );
  const ratePct = bestOffer?.ratePct ?? trialRatePct;
  const title = t(kind === "new" ? "steps.loan.title" : "loan.refinanceTitle");

  return (
    <FormScreen form={form} title={title} submitLabel={submitLabel ?? t("loan.submit")}>
      {showsProgress && <StepProgress step="loan" />}
      {loanRequest ? (
        <InstalmentHero
          text={t(bestOffer ? "loan.bestOffer" : "loan.trial", {
            rate: ratePct,
            provider: bestOffer?.provider,
          })}
        >
          <Figure color="on-hero" value={format.money(calculateInstalment({ ...loanRequest, ratePct }))} />
        </InstalmentHero>
      ) : (
        <InstalmentHero text={t(loan ? "loan.blocked.text" : "loan.empty.text")}>
          <Text variant="title" color="on-hero" className="py-[7px]">
            {t(loan ? "loan.blocked.title" : "loan.empty.title")}
          </Text>
        </InstalmentHero>
      )}
      {notice ? <Notice text={notice} /> : null}
      <MoneyField name="propertyValue" label={t("fields.propertyValue")} />
      <MoneyField name="amount" label={t("fields.amount")} />
      {loan && <LtvMeter amount={loan.amount} propertyValue={loan.propertyValue} />}
      <SliderField
        name="termYears"
        label={t("fields.term")}
        min={1}
        max={MAX_TERM_YEARS}
        show={(count) => t("years", { count })}
      />
      <ChoiceField
        name="fixationYears"
        label={t("fields.fixation")}
        hint={t("loan.fixationHint")}
        options={FIXATION_YEARS.map((count) => ({ value: count, label: t("years", { count }) }))}
      />
      {loanRequest && !bestOffer && !cardsQuery.isLoading && (
        <TrialRateSlider value={trialRatePct} onChange={setTrialRatePct} />
      )}
      {kind === "new" && (
        <>
          <ChoiceField
            name="purpose"
            label={t("loan.purpose")}
            options={PURPOSES.map((value) => ({
              value,
              label: t(`loan.${value}`),
              icon: PURPOSE_ICONS[value],
            }))}
          />
          <DayField optional name="purchaseDate" label={t("loan.purchaseDate")} min={today} />
        </>
      )}
      <EnergyClassField />
      <MortgageAdviserActions title={title} amount={loan?.amount} />
    </FormScreen>
  );
}
