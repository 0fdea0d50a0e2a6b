import type { ReactNode } from "react";
import { useForm, Wizard, type WizardStep } from "@/components/forms";
import { Notice } from "@/components/ui";
import { useToday } from "@/hooks/use-connection";
import { useCommonText } from "@/hooks/use-language";
import { type ExistingInput, existingInputSchema, runningLoanSchema } from "@/shared/mortgage/inputs";
import { calculateInstalment } from "@/shared/mortgage/loan";
import { FIXATION_YEARS, MAX_TERM_YEARS } from "@/shared/mortgage/rate-card";
import { EnergyClassField } from "./loan-parts";
import { useText } from "./text";

const DEFAULT_TERM_LEFT_YEARS = 25;

interface ExistingFormProps {
  initialLoan: { [Field in keyof ExistingInput]?: ExistingInput[Field] | null };
  /** True for a mortgage arranged through the app, whose original amount and contract date are fixed. */
  isSignedInApp?: boolean;
  submitLabel?: string;
  onSubmit: (input: ExistingInput, idempotencyKey: string) => Promise<unknown>;
}

export function ExistingForm({
  initialLoan,
  isSignedInApp,
  submitLabel,
  onSubmit,
}: ExistingFormProps): ReactNode {
  const t = useText();
  const common = useCommonText();
  const today = useToday();
  const form = useForm({
    schema: existingInputSchema,
    initialValues: {
      amount: initialLoan.amount ?? "",
      ratePct: initialLoan.ratePct ?? "",
      termYears: initialLoan.termYears ?? DEFAULT_TERM_LEFT_YEARS,
      provider: initialLoan.provider ?? "",
      fixationStart: initialLoan.fixationStart ?? "",
      fixationEnd: initialLoan.fixationEnd ?? "",
      fixationYears: initialLoan.fixationYears ?? "",
      propertyValue: initialLoan.propertyValue ?? "",
      energyClass: initialLoan.energyClass ?? "",
      loanAmount: initialLoan.loanAmount ?? "",
      signedOn: isSignedInApp ? "" : (initialLoan.signedOn ?? ""),
    },
    onSubmit,
  });

  const loan = runningLoanSchema.safeParse(form.values).data;
  const instalmentCzk = loan && calculateInstalment({ ...loan, months: loan.termYears * 12 });
  const steps: WizardStep[] = [
    {
      title: t("existing.loanStep"),
      text: t("existing.loanStepText"),
      fields: [
        { type: "money", name: "amount", label: t("fields.balance") },
        { type: "percent", name: "ratePct", label: t("existing.rate") },
        {
          type: "slider",
          name: "termYears",
          label: t("existing.termLeft"),
          min: 1,
          max: MAX_TERM_YEARS,
          show: (count) => t("years", { count }),
        },
        { type: "text", name: "provider", label: t("fields.bank"), optional: true },
      ],
      after: loan && (
        <Notice icon="calculate" text={t("existing.instalmentCheck", { amount: instalmentCzk })} />
      ),
    },
    {
      title: t("existing.fixationStep"),
      text: t("existing.fixationStepText"),
      fields: [
        { type: "day", name: "fixationStart", label: t("existing.fixationStart"), max: today },
        { type: "day", name: "fixationEnd", label: t("fields.fixationEnd"), min: today },
        {
          type: "choice",
          name: "fixationYears",
          label: t("existing.nextFixation"),
          hint: t("existing.nextFixationHint"),
          options: [
            ...FIXATION_YEARS.map((count) => ({ value: count, label: t("years", { count }) })),
            { value: "", label: t("existing.sameFixation") },
          ],
        },
      ],
      after: <Notice icon="alarm" text={t("existing.reminder")} />,
    },
    {
      title: t("existing.detailsStep"),
      text: t("existing.detailsStepText"),
      fields: [
        { type: "money", name: "propertyValue", label: t("fields.propertyValue"), optional: true },
        { type: "custom", name: "energyClass", content: <EnergyClassField /> },
        !isSignedInApp && {
          type: "money",
          name: "loanAmount",
          label: t("existing.loanAmount"),
          optional: true,
        },
        !isSignedInApp && {
          type: "day",
          name: "signedOn",
          label: t("existing.signedOn"),
          max: today,
          optional: true,
        },
      ],
    },
  ];
  return (
    <Wizard
      form={form}
      title={t("existing.title")}
      steps={steps}
      submitLabel={submitLabel ?? common("save")}
    />
  );
}
