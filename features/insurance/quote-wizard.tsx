import type { ReactNode } from "react";
import * as z from "zod";
import { type Choice, type FieldSpec, useForm, Wizard, type WizardStep } from "@/components/forms";
import { useToday } from "@/hooks/use-connection";
import { useLanguage } from "@/hooks/use-language";
import {
  type Category,
  type DraftAnswers,
  getDefinition,
  type QuoteRequest,
  quoteRequestSchema,
} from "@/shared/insurance";
import { NeedList } from "./need-list";
import { buildFields, createEmptyAnswers, omitHiddenAnswers } from "./question-fields";
import { useText } from "./text";

interface FormValues {
  category: Category;
  answers: DraftAnswers;
}

const formSchema = z.preprocess(
  ({ category, answers }: FormValues) => ({ category, answers: omitHiddenAnswers(category, answers) }),
  quoteRequestSchema,
);

function NeedsPreview({ category, answers }: FormValues): ReactNode {
  const language = useLanguage();
  const { schema, coverQuestions, calculateNeeds } = getDefinition(category);
  // The optional sums do not affect the needs, and a half-typed one would fail to parse.
  const entries = Object.entries(omitHiddenAnswers(category, answers)).filter(
    ([name]) => !coverQuestions[name]?.isOptional,
  );
  const { data } = schema.safeParse(Object.fromEntries(entries));
  if (!data) return null;
  return (
    <NeedList needs={calculateNeeds(data).map((need) => ({ ...need, reason: need.reason[language] }))} />
  );
}

interface QuoteWizardProps {
  category: Category;
  initialAnswers: DraftAnswers;
  title: string;
  submitLabel: string;
  onSubmit: (request: QuoteRequest, idempotencyKey: string) => Promise<unknown>;
  /** Asks only these answers and omits the step with the needs. */
  onlyQuestions?: string[];
  /** Lets the first step choose an asset. `getAnswers` returns the answers that follow from the choice. */
  assetPicker?: { options: Choice[]; getAnswers: (assetChoice: string) => DraftAnswers };
}

export function QuoteWizard({
  category,
  initialAnswers,
  onSubmit,
  onlyQuestions,
  assetPicker,
  ...wizardProps
}: QuoteWizardProps): ReactNode {
  const t = useText();
  const language = useLanguage();
  const today = useToday();
  const initialValues: FormValues = {
    category,
    answers: { ...createEmptyAnswers(category), ...initialAnswers },
  };
  const form = useForm({ schema: formSchema, initialValues, onSubmit });
  const { answers } = form.values;
  const definition = getDefinition(category);

  const assetField: FieldSpec | undefined = assetPicker && {
    type: "choice",
    name: "answers.assetId",
    label: t("wizard.asset"),
    options: assetPicker.options,
    onChoose: (assetId) =>
      void form.setFieldValue("answers", { ...answers, ...assetPicker.getAnswers(String(assetId)), assetId }),
  };
  const questionSteps = definition.steps.map(({ title, text, questions }, index): WizardStep => {
    const fields = buildFields(questions, answers, language)
      .filter(({ name }) => onlyQuestions?.some((question) => name === `answers.${question}`) ?? true)
      .map((field) => (field.type === "day" ? { ...field, min: today } : field));
    return {
      title: title[language],
      text: text?.[language],
      fields: index === 0 && assetField ? [assetField, ...fields] : fields,
    };
  });
  const needsStep: WizardStep = {
    title: t("wizard.needsTitle"),
    text: t("wizard.needsText"),
    fields: [
      { type: "custom", name: "needs", content: <NeedsPreview {...form.values} /> },
      ...buildFields(definition.coverQuestions, answers, language),
    ],
  };
  const steps = onlyQuestions
    ? questionSteps.filter(({ fields }) => fields.length > 0)
    : [...questionSteps, needsStep];
  return <Wizard form={form} steps={steps} {...wizardProps} />;
}
