import type { ReactNode } from "react";
import * as z from "zod";
import { DayField, FileField, TextField, useForm } from "@/components/forms";
import { FormSheet } from "@/components/forms/form-sheet";
import { request } from "@/lib/api/request";
import type { PickedFile } from "@/lib/device/pick-file";
import { REQUIRED, says } from "@/shared/core/problems";
import { insuranceEndpoints, type Policy } from "@/shared/insurance";
import { useText } from "./text";

interface ItemSheetProps {
  itemId: string;
  onClose: () => void;
}

const activationFormSchema = insuranceEndpoints.activatePolicy.body.extend({
  document: z.custom<PickedFile>(Boolean, says(REQUIRED)),
});

export function ActivationSheet({ itemId, policy, onClose }: ItemSheetProps & { policy: Policy }): ReactNode {
  const t = useText();
  const form = useForm({
    schema: activationFormSchema,
    initialValues: {
      contractNumber: "",
      account: "",
      variableSymbol: "",
      dueOn: policy.startDate,
      document: null,
    },
    onSubmit: ({ document, ...body }) =>
      request(insuranceEndpoints.activatePolicy, { params: { id: itemId }, body, files: [document] }).then(
        onClose,
      ),
  });
  return (
    <FormSheet
      form={form}
      title={t("staff.activate")}
      submitLabel={t("staff.activateSubmit")}
      onClose={onClose}
    >
      <TextField name="contractNumber" keyboard="capitals" label={t("policy.contractNumber")} />
      <TextField name="account" keyboard="capitals" label={t("staff.account")} />
      <TextField name="variableSymbol" keyboard="digits" label={t("policy.variableSymbol")} />
      <DayField name="dueOn" label={t("policy.dueOn")} />
      <FileField name="document" label={t("staff.document")} />
    </FormSheet>
  );
}

const REASON_ENDPOINTS = { reject: insuranceEndpoints.rejectPolicy, lapse: insuranceEndpoints.recordLapse };

export function ReasonSheet({
  itemId,
  action,
  onClose,
}: ItemSheetProps & { action: keyof typeof REASON_ENDPOINTS }): ReactNode {
  const t = useText();
  const endpoint = REASON_ENDPOINTS[action];
  const form = useForm({
    schema: endpoint.body,
    initialValues: { reason: "" },
    onSubmit: (body) => request(endpoint, { params: { id: itemId }, body }).then(onClose),
  });
  return (
    <FormSheet
      form={form}
      title={t(`staff.${action}`)}
      submitLabel={t(`staff.${action}Submit`)}
      onClose={onClose}
    >
      <TextField name="reason" keyboard="long" label={t("staff.reason")} hint={t("staff.reasonHint")} />
    </FormSheet>
  );
}
