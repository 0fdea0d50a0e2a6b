import type { ReactNode } from "react";
import { TextField, useForm } from "@/components/forms";
import { FormSheet } from "@/components/forms/form-sheet";
import { Text } from "@/components/ui";
import { request } from "@/lib/api/request";
import { operationsEndpoints } from "@/shared/invest/operations";
import { useOperationsText } from "./text";

interface RedirectRefundSheetProps {
  itemId: string;
  amountHaler: number;
  onClose: () => void;
}

export function RedirectRefundSheet({ itemId, amountHaler, onClose }: RedirectRefundSheetProps): ReactNode {
  const t = useOperationsText();
  const form = useForm({
    schema: operationsEndpoints.redirectRefund.body,
    initialValues: { iban: "", note: "" },
    async onSubmit(body) {
      await request(operationsEndpoints.redirectRefund, { params: { id: itemId }, body });
      onClose();
    },
  });
  return (
    <FormSheet
      form={form}
      onClose={onClose}
      title={t("payment.redirect.title")}
      submitLabel={t("payment.redirect.submit")}
    >
      <Text color="muted">{t("payment.confirmText", { amount: amountHaler })}</Text>
      <TextField name="iban" label={t("payment.redirect.account")} keyboard="capitals" />
      <TextField name="note" label={t("payment.redirect.note")} hint={t("payment.redirect.noteHint")} />
    </FormSheet>
  );
}
