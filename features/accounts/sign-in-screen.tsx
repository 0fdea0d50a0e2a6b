import { router } from "expo-router";
import type { ReactNode } from "react";
import { FormScreen, PasswordField, TextField, useForm } from "@/components/forms";
import { Button, Intro, TextButton } from "@/components/ui";
import { request } from "@/lib/api/request";
import { accountEndpoints } from "@/shared/accounts";
import { enter } from "./queries";
import { useText } from "./text";

export function SignInScreen(): ReactNode {
  const t = useText();
  const form = useForm({
    schema: accountEndpoints.login.body,
    initialValues: { email: "", password: "" },
    onSubmit: (body) => request(accountEndpoints.login, { body }).then(enter),
    changesData: false,
  });
  return (
    <FormScreen
      brief
      form={form}
      submitLabel={t("signIn")}
      footer={<Button variant="plain" label={t("login.byCode")} onPress={() => router.push("/code")} />}
    >
      <Intro icon="key" title={t("login.title")} />
      <TextField name="email" label={t("email")} keyboard="email" />
      <PasswordField name="password" label={t("password")} />
      <TextButton
        label={t("login.forgot")}
        className="my-0 self-start"
        onPress={() => router.push("/new-password")}
      />
    </FormScreen>
  );
}
