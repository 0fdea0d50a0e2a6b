import { type ReactNode, useState } from "react";
import { DayField, FormScreen, PasswordField, useForm } from "@/components/forms";
import { isRefusal } from "@/lib/api/failure";
import { request } from "@/lib/api/request";
import { accountEndpoints } from "@/shared/accounts";
import { AddressStep, CodeEntry } from "./code-parts";
import { enter } from "./queries";
import { useText } from "./text";

const ENDPOINTS = { signIn: accountEndpoints.verifyCode, newPassword: accountEndpoints.resetPassword };
type Purpose = keyof typeof ENDPOINTS;

interface CodeStepProps {
  purpose: Purpose;
  email: string;
  sendCode: (email: string) => Promise<void>;
  onBack: () => void;
}

function CodeStep({ purpose, email, sendCode, onBack }: CodeStepProps): ReactNode {
  const t = useText();
  const [asksBirthDate, setAsksBirthDate] = useState(false);
  const form = useForm({
    schema: ENDPOINTS[purpose].body,
    initialValues: { email, code: "", password: "", birthDate: "" },
    changesData: false,
    onSubmit: (body) =>
      request(ENDPOINTS[purpose], { body }).then(enter, (error: unknown) => {
        if (isRefusal(error, "birth_date_needed")) setAsksBirthDate(true);
        throw error;
      }),
  });
  return (
    <FormScreen brief form={form} onBack={onBack} submitLabel={t(`code.${purpose}.submit`)}>
      <CodeEntry email={email} sendCode={sendCode} />
      {purpose === "newPassword" && (
        <PasswordField name="password" label={t("newPassword")} hint={t("passwordHint")} isNew />
      )}
      {asksBirthDate && <DayField name="birthDate" label={t("birthDate")} />}
    </FormScreen>
  );
}

function CodeFlow({ purpose }: { purpose: Purpose }): ReactNode {
  const t = useText();
  const [{ email, sent }, setProgress] = useState({ email: "", sent: false });

  async function sendCode(to: string): Promise<void> {
    await request(accountEndpoints.requestCode, { body: { email: to, purpose } });
    setProgress({ email: to, sent: true });
  }

  if (sent)
    return (
      <CodeStep
        purpose={purpose}
        email={email}
        sendCode={sendCode}
        onBack={() => setProgress({ email, sent: false })}
      />
    );
  return (
    <AddressStep
      title={t(`code.${purpose}.title`)}
      text={t(`code.${purpose}.text`)}
      email={email}
      sendCode={sendCode}
    />
  );
}

export function CodeSignInScreen(): ReactNode {
  return <CodeFlow purpose="signIn" />;
}

export function NewPasswordScreen(): ReactNode {
  return <CodeFlow purpose="newPassword" />;
}
