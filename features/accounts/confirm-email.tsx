import { useQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { FormScreen, useForm } from "@/components/forms";
import { LoadedScreen, Notice } from "@/components/ui";
import { request } from "@/lib/api/request";
import { goBack } from "@/lib/go-back";
import { toast } from "@/lib/toast";
import { accountEndpoints } from "@/shared/accounts";
import { AddressStep, CodeEntry } from "./code-parts";
import { meQuery, rememberUser } from "./queries";
import { useText } from "./text";

function ConfirmEmail({ email }: { email: string }): ReactNode {
  const t = useText();
  const [sent, setSent] = useState(false);
  const form = useForm({
    schema: accountEndpoints.confirmEmail.body,
    initialValues: { code: "" },
    async onSubmit(body) {
      rememberUser(await request(accountEndpoints.confirmEmail, { body }));
      toast(t("confirm.done"));
      goBack();
    },
  });

  async function sendCode(to: string): Promise<void> {
    if (to !== email) rememberUser(await request(accountEndpoints.correctEmail, { body: { email: to } }));
    await request(accountEndpoints.requestConfirmation);
    setSent(true);
  }

  if (!sent)
    return (
      <AddressStep
        title={t("confirm.title")}
        text={t("confirm.why")}
        hint={t("confirm.hint")}
        email={email}
        sendCode={sendCode}
      />
    );
  return (
    <FormScreen brief form={form} onBack={() => setSent(false)} submitLabel={t("confirm.submit")}>
      <CodeEntry email={email} sendCode={sendCode} />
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
