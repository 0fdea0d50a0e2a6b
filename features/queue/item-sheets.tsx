import type { ReactNode } from "react";
import { DayField, TextField, useForm } from "@/components/forms";
import { FormSheet } from "@/components/forms/form-sheet";
import { Segments, Text } from "@/components/ui";
import { useToday } from "@/hooks/use-connection";
import { request } from "@/lib/api/request";
import { toast } from "@/lib/toast";
import { addDays } from "@/shared/core/days";
import { queueEndpoints } from "@/shared/queue";
import { MAX_PARK_DAYS } from "@/shared/queue/work-item";
import { useText } from "./text";

const PARK_PRESET_DAYS = [1, 3, 7, 14];
const DEFAULT_PARK_DAYS = 7;

interface ItemSheetProps {
  itemId: string;
  onClose: () => void;
}

export function ParkSheet({ itemId, onClose }: ItemSheetProps): ReactNode {
  const t = useText();
  const today = useToday();
  const form = useForm({
    schema: queueEndpoints.park.body,
    initialValues: { until: addDays(today, DEFAULT_PARK_DAYS), note: "" },
    async onSubmit(body) {
      await request(queueEndpoints.park, { params: { id: itemId }, body });
      onClose();
    },
  });
  return (
    <FormSheet onClose={onClose} form={form} title={t("park.title")} submitLabel={t("actions.park")}>
      <Text color="muted">{t("park.text")}</Text>
      <Segments
        label={t("park.presets")}
        options={PARK_PRESET_DAYS.map((count) => ({
          value: addDays(today, count),
          label: t("park.days", { count }),
        }))}
        value={form.values.until}
        onChange={(day) => void form.setFieldValue("until", day)}
      />
      <DayField
        name="until"
        label={t("park.until")}
        min={addDays(today, 1)}
        max={addDays(today, MAX_PARK_DAYS)}
      />
      <TextField name="note" label={t("park.note")} optional />
    </FormSheet>
  );
}

export function TakeoverSheet({
  itemId,
  previousAdviserId,
  onClose,
}: ItemSheetProps & { previousAdviserId: string }): ReactNode {
  const t = useText();
  const form = useForm({
    schema: queueEndpoints.takeOver.body,
    initialValues: { previousAdviserId, reason: "" },
    async onSubmit(body) {
      await request(queueEndpoints.takeOver, { params: { id: itemId }, body });
      toast(t("takeover.done"));
      onClose();
    },
  });
  return (
    <FormSheet onClose={onClose} form={form} title={t("takeover.title")} submitLabel={t("takeover.submit")}>
      <Text color="muted">{t("takeover.text")}</Text>
      <TextField name="reason" autoFocus label={t("takeover.reason")} hint={t("takeover.hint")} />
    </FormSheet>
  );
}

/** Submits one text, as a private note or as a message to the client. */
export function TextSheet({
  itemId,
  action,
  onClose,
}: ItemSheetProps & { action: "addNote" | "answer" }): ReactNode {
  const t = useText();
  const endpoint = queueEndpoints[action];
  const form = useForm({
    schema: endpoint.body,
    initialValues: { text: "" },
    async onSubmit(body, idempotencyKey) {
      await request(endpoint, { params: { id: itemId }, body, idempotencyKey });
      toast(t(`${action}.done`));
      onClose();
    },
  });
  return (
    <FormSheet onClose={onClose} form={form} title={t(`${action}.title`)} submitLabel={t(`${action}.submit`)}>
      <TextField
        name="text"
        keyboard="long"
        autoFocus
        label={t(`${action}.label`)}
        hint={t(`${action}.hint`)}
      />
    </FormSheet>
  );
}
