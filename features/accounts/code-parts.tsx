import type { ReactNode } from "react";
import { FormScreen, TextField, useForm } from "@/components/forms";
import { Intro, TextButton } from "@/components/ui";
import { useAction } from "@/hooks/use-action";
import { toast } from "@/lib/toast";
import { accountEndpoints } from "@/shared/accounts";
import { useText } from "./text";

interface AddressStepProps {
  title: string;
  text: string;
  email?: string;
  sendCode: (email: string) => Promise<void>;
}

/** Asks where to send a code. */
export function AddressStep({ title, text, email = "", sendCode }: AddressStepProps): ReactNode {
  const t = useText();
  const form = useForm({
    schema: accountEndpoints.requestCode.body,
    initialValues: { email },
    onSubmit: (body) => sendCode(body.email),
    changesData: false,
  });
  return (
    <FormScreen brief form={form} submitLabel={t("code.send")}>
      <Intro icon="alternate-email" title={title} text={text} />
      <TextField name="email" label={t("email")} keyboard="email" />
    </FormScreen>
  );
}

/** Takes the code that was sent, and offers a new one. */
export function CodeEntry({
  email,
  sendCode,
}: Required<Pick<AddressStepProps, "email" | "sendCode">>): ReactNode {
  const t = useText();
  const resend = useAction(() => sendCode(email).then(() => toast(t("code.sentAgain"))), {
    changesData: false,
  });
  return (
    <>
      <Intro icon="mark-email-unread" title={t("code.check")} text={t("code.sentTo", { email })} />
      <TextField name="code" label={t("code.label")} keyboard="code" autoFocus />
      <TextButton
        label={t("code.again")}
        className="self-start"
        disabled={resend.busy}
        onPress={resend.run}
      />
    </>
  );
}
