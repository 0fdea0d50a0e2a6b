import { router } from "expo-router";
import type { ReactNode } from "react";
import { FormScreen, PasswordField, TextField, useForm } from "@/components/forms";
import { Button, Intro, TextButton } from "@/components/ui";
import { request } from "@/lib/api/request";
import { accountEndpoints } from "@/shared/accounts";
import { enter } from "./queries";
import { useText } from "./text";

export function SignUpScreen(): ReactNode {
  const t = useText();
  const form = useForm({
    schema: accountEndpoints.signUp.body,
    initialValues: { fullName: "", email: "", password: "" },
    onSubmit: (body) => request(accountEndpoints.signUp, { body }).then(enter),
    changesData: false,
  });
  return (
    <FormScreen
      brief
      form={form}
      submitLabel={t("createAccount")}
      footer={<Button variant="plain" label={t("login.byCode")} onPress={() => router.push("/code")} />}
    >
      <Intro icon="waving-hand" title={t("signUp.title")} text={t("signUp.text")} />
      <TextField name="fullName" label={t("fullName")} keyboard="name" />
      <TextField name="email" label={t("email")} keyboard="email" />
      <PasswordField name="password" label={t("password")} hint={t("passwordHint")} isNew />
      <TextButton
        label={t("signUp.privacy")}
        className="self-start"
        onPress={() => router.push("/privacy")}
      />
    </FormScreen>
  );
}
