import { useQuery } from "@tanstack/react-query";
import { router, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { ChoiceField, FormScreen, TextField, useForm } from "@/components/forms";
import { IconButton, LoadedScreen, Notice } from "@/components/ui";
import { meQuery } from "@/features/accounts";
import { useLanguage } from "@/hooks/use-language";
import { request } from "@/lib/api/request";
import { consultationEndpoints } from "@/shared/consultations";
import {
  CALL_TIMES,
  type Consultation,
  consultationFormSchema,
  MAX_CONTEXT_LENGTH,
  TOPIC_NAMES,
  TOPICS,
} from "@/shared/consultations/consultation";
import { formatPhone } from "@/shared/core/contact-fields";
import { TOPIC_ICONS } from "./icons";
import { useText } from "./text";
import { cachePage } from "./thread";

function ConsultationForm({ accountPhone }: { accountPhone: string | null }): ReactNode {
  const t = useText();
  const language = useLanguage();
  const params = useLocalSearchParams<{ topic?: string; context?: string; channel?: string }>();
  const form = useForm({
    schema: consultationFormSchema,
    initialValues: {
      topic: TOPICS.find((topic) => topic === params.topic) ?? "other",
      context: params.context?.slice(0, MAX_CONTEXT_LENGTH) ?? "",
      preferPhone: params.channel === "phone",
      text: "",
      phone: formatPhone(accountPhone ?? ""),
      callTime: "any" as Consultation["callTime"],
    },
    async onSubmit(body, idempotencyKey) {
      const consultation = await request(consultationEndpoints.create, { body, idempotencyKey });
      cachePage({ id: consultation.id, role: "client" }, consultation);
      router.replace(`/consultations/${consultation.id}`);
    },
  });
  const { context, preferPhone, callTime, topic } = form.values;
  return (
    <FormScreen
      form={form}
      title={t("form.title")}
      submitLabel={t(preferPhone ? "form.requestCall" : "form.send")}
      actions={
        <IconButton
          icon="history"
          label={t("form.history")}
          onPress={() => router.navigate("/consultations")}
        />
      }
    >
      {context ? (
        <Notice icon={TOPIC_ICONS[topic]} title={TOPIC_NAMES[topic][language]} text={context} />
      ) : (
        <ChoiceField
          name="topic"
          label={t("form.topic")}
          options={TOPICS.map((value) => ({
            value,
            label: TOPIC_NAMES[value][language],
            icon: TOPIC_ICONS[value],
          }))}
        />
      )}
      <ChoiceField
        name="preferPhone"
        label={t("form.channel")}
        options={[
          { value: false, label: t("form.chat") },
          { value: true, label: t("form.byPhone") },
        ]}
      />
      {preferPhone && (
        <>
          <TextField name="phone" label={t("form.phone")} keyboard="phone" />
          <ChoiceField
            name="callTime"
            label={t("form.callTime")}
            hint={t(`callWindow.${callTime}`)}
            options={CALL_TIMES.map((value) => ({ value, label: t(`callTime.${value}`) }))}
          />
        </>
      )}
      <TextField
        name="text"
        keyboard="long"
        label={t(preferPhone ? "form.note" : "form.question")}
        optional={preferPhone}
      />
      <Notice tone="muted" icon="lock-outline" text={t("form.sharing")} />
    </FormScreen>
  );
}

export function NewConsultationScreen(): ReactNode {
  const t = useText();
  return (
    <LoadedScreen title={t("form.title")} query={useQuery(meQuery)}>
      {({ phone }) => <ConsultationForm accountPhone={phone} />}
    </LoadedScreen>
  );
}
