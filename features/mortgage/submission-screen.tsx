import { useQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { CheckField, FormScreen, TextField, useForm } from "@/components/forms";
import { Intro, LoadedScreen, Notice } from "@/components/ui";
import { meQuery } from "@/features/accounts";
import { request } from "@/lib/api/request";
import { CZK_PER_MILLION, mortgageCashback } from "@/shared/cashback";
import { formatPhone } from "@/shared/core/contact-fields";
import { mortgageEndpoints } from "@/shared/mortgage";
import { submissionInputSchema } from "@/shared/mortgage/inputs";
import type { Application } from "@/shared/mortgage/mortgage-case";
import { ApplicationSummary } from "./application-summary";
import { StepLoader } from "./case-loader";
import { cacheCase } from "./queries";
import { MortgageAdviserActions, StepProgress } from "./step-parts";
import { useText } from "./text";

function SubmissionForm({
  application,
  phone,
}: {
  application: Application;
  phone: string | null;
}): ReactNode {
  const t = useText();
  const { id, amount } = application;
  const form = useForm({
    schema: submissionInputSchema,
    initialValues: { phone: phone ? formatPhone(phone) : "", note: "", consent: false },
    async onSubmit(body, idempotencyKey) {
      const submitted = await request(mortgageEndpoints.submit, { params: { id }, body, idempotencyKey });
      router.dismissTo(`/mortgage/${id}`);
      cacheCase(submitted);
    },
  });
  const cashbackCzk = mortgageCashback(amount);
  const title = t("steps.submission.title");
  return (
    <FormScreen form={form} title={title} submitLabel={t("submission.submit")}>
      <StepProgress step="submission" />
      <Intro title={t("submission.intro")} text={t("submission.text")} />
      <ApplicationSummary application={application} />
      <Notice
        tone={cashbackCzk > 0 ? "success" : "muted"}
        icon="payments"
        title={t("submission.cashback", { amount: cashbackCzk })}
        text={t("submission.cashbackText", { perMillion: CZK_PER_MILLION })}
      />
      <TextField name="phone" keyboard="phone" label={t("submission.phone")} />
      <TextField optional name="note" keyboard="long" label={t("submission.note")} />
      <CheckField name="consent" label={t("submission.consent")} />
      <MortgageAdviserActions title={title} amount={amount} />
    </FormScreen>
  );
}

export function SubmissionScreen(): ReactNode {
  const t = useText();
  const userQuery = useQuery(meQuery);
  return (
    <StepLoader step="submission">
      {(application) => (
        <LoadedScreen title={t("steps.submission.title")} query={userQuery}>
          {({ phone }) => <SubmissionForm application={application} phone={phone} />}
        </LoadedScreen>
      )}
    </StepLoader>
  );
}
