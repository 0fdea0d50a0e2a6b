import { useQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import * as z from "zod";
import { FormScreen, PasswordField, TextField, useForm } from "@/components/forms";
import { Intro, LoadedScreen, Notice } from "@/components/ui";
import { request } from "@/lib/api/request";
import { goBack } from "@/lib/go-back";
import { toast } from "@/lib/toast";
import { accountEndpoints } from "@/shared/accounts";
import { CodeEntry } from "./code-parts";
import { meQuery, rememberUser } from "./queries";
import { useText } from "./text";

function requestConfirmationCode(): Promise<void> {
  return request(accountEndpoints.requestConfirmation);
}

/** Sends the code to `email`, or to a corrected address, which requires the password. */
function AddressForm({ email, onCodeSent }: { email: string; onCodeSent: () => void }): ReactNode {
  const t = useText();
  const form = useForm({
    schema: accountEndpoints.correctEmail.body.extend({ password: z.string() }),
    initialValues: { email, password: "" },
    async onSubmit(body) {
      if (body.email !== email) rememberUser(await request(accountEndpoints.correctEmail, { body }));
      await requestConfirmationCode();
      onCodeSent();
    },
    changesData: false,
  });
  return (
    <FormScreen brief form={form} submitLabel={t("code.send")}>
      <Intro icon="alternate-email" title={t("confirm.title")} text={t("confirm.why")} />
      <TextField name="email" label={t("email")} hint={t("confirm.hint")} keyboard="email" />
      {form.values.email !== email && (
        <PasswordField name="password" label={t("password")} hint={t("reauthentication.hint")} />
      )}
    </FormScreen>
  );
}

function ConfirmEmail({ email }: { email: string }): ReactNode {
  const t = useText();
  const [isCodeSent, setIsCodeSent] = useState(false);
  const form = useForm({
    schema: accountEndpoints.confirmEmail.body,
    initialValues: { code: "" },
    async onSubmit(body) {
      rememberUser(await request(accountEndpoints.confirmEmail, { body }));
      toast(t("confirm.done"));
      goBack();
    },
  });

  if (!isCodeSent) return <AddressForm email={email} onCodeSent={() => setIsCodeSent(true)} />;
  return (
    <FormScreen brief form={form} onBack={() => setIsCodeSent(false)} submitLabel={t("confirm.submit")}>
      <CodeEntry email={email} sendCode={requestConfirmationCode} />
    </FormScreen>
  );
}

export function ConfirmEmailScreen(): ReactNode {
  const t = useText();
  return (
    <LoadedScreen title={t("confirm.title")} query={useQuery(meQuery)}>
      {({ email }) => <ConfirmEmail email={email} />}
    </LoadedScreen>
  );
}

/** Shown only while the address is not confirmed. */
export function ConfirmEmailNotice(): ReactNode {
  const t = useText();
  const { data: user } = useQuery(meQuery);
  if (!user || user.emailConfirmed) return null;
  return (
    <Notice
      tone="warning"
      icon="mark-email-unread"
      title={t("confirm.title")}
      text={t("confirm.why")}
      onPress={() => router.push("/profile/email")}
    />
  );
}
