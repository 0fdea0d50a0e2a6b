import { type ReactNode, useState } from "react";
import { DayField, MoneyField, PercentField, TextField, useForm } from "@/components/forms";
import { FormSheet } from "@/components/forms/form-sheet";
import { Button, Text } from "@/components/ui";
import { useAction } from "@/hooks/use-action";
import { useToday } from "@/hooks/use-connection";
import { request } from "@/lib/api/request";
import { ask } from "@/lib/dialog";
import { addYears } from "@/shared/core/days";
import { mortgageEndpoints } from "@/shared/mortgage";
import { closingInputSchema, signingInputSchema } from "@/shared/mortgage/inputs";
import type { Application } from "@/shared/mortgage/mortgage-case";
import { useText } from "./text";

interface DecisionProps {
  workItemId: string;
  application: Application;
}

function SigningSheet({
  workItemId,
  application,
  onClose,
}: DecisionProps & { onClose: () => void }): ReactNode {
  const t = useText();
  const today = useToday();
  const form = useForm({
    schema: signingInputSchema,
    initialValues: {
      loanAmount: application.amount,
      fixationEnd: addYears(today, Math.min(application.fixationYears, application.termYears)),
      provider: application.offer?.provider ?? "",
      ratePct: application.offer?.ratePct ?? "",
    },
    onSubmit: (body) => request(mortgageEndpoints.sign, { params: { id: workItemId }, body }).then(onClose),
  });
  return (
    <FormSheet form={form} title={t("staff.sign")} submitLabel={t("staff.confirmSigning")} onClose={onClose}>
      <Text variant="detail" color="muted">
        {t("staff.signText")}
      </Text>
      <MoneyField name="loanAmount" label={t("staff.finalAmount")} />
      <DayField name="fixationEnd" label={t("fields.fixationEnd")} min={today} />
      <TextField optional name="provider" label={t("fields.bank")} />
      <PercentField optional name="ratePct" label={t("existing.rate")} />
    </FormSheet>
  );
}

function ClosingSheet({ workItemId, onClose }: { workItemId: string; onClose: () => void }): ReactNode {
  const t = useText();
  const form = useForm({
    schema: closingInputSchema,
    initialValues: { reason: "" },
    onSubmit: (body) => request(mortgageEndpoints.close, { params: { id: workItemId }, body }).then(onClose),
  });
  return (
    <FormSheet
      form={form}
      title={t("staff.close")}
      submitLabel={t("staff.close")}
      submitVariant="danger"
      onClose={onClose}
    >
      <TextField name="reason" keyboard="long" label={t("staff.reason")} hint={t("staff.closeText")} />
    </FormSheet>
  );
}

export function DecisionActions({ workItemId, application }: DecisionProps): ReactNode {
  const t = useText();
  const [openSheet, setOpenSheet] = useState<"signing" | "closing">();
  const closeSheet = (): void => setOpenSheet(undefined);
  const approval = useAction(async () => {
    const question = {
      title: t("staff.approveTitle"),
      message: t("staff.approveText"),
      confirm: t("staff.approve"),
    };
    if (await ask(question)) await request(mortgageEndpoints.approve, { params: { id: workItemId } });
  });
  return (
    <>
      {application.status === "submitted" ? (
        <Button
          needsNetwork
          icon="check"
          label={t("staff.approve")}
          busy={approval.busy}
          onPress={approval.run}
        />
      ) : (
        <Button needsNetwork icon="draw" label={t("staff.sign")} onPress={() => setOpenSheet("signing")} />
      )}
      <Button
        needsNetwork
        variant="danger"
        label={t("staff.close")}
        onPress={() => setOpenSheet("closing")}
      />
      {openSheet === "signing" && (
        <SigningSheet workItemId={workItemId} application={application} onClose={closeSheet} />
      )}
      {openSheet === "closing" && <ClosingSheet workItemId={workItemId} onClose={closeSheet} />}
    </>
  );
}
