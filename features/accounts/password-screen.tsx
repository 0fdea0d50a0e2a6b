import type { ReactNode } from "react";
import { FormScreen, PasswordField, useForm } from "@/components/forms";
import { Intro } from "@/components/ui";
import { request } from "@/lib/api/request";
import { goBack } from "@/lib/go-back";
import { toast } from "@/lib/toast";
import { accountEndpoints } from "@/shared/accounts";
import { rememberUser } from "./queries";
import { ReauthenticationFields } from "./reauthentication-fields";
import { useText } from "./text";

export function PasswordScreen(): ReactNode {
  const t = useText();
  const form = useForm({
    schema: accountEndpoints.changePassword.body,
    initialValues: { password: "", code: "", newPassword: "" },
    async onSubmit(body) {
      rememberUser(await request(accountEndpoints.changePassword, { body }));
      toast(t("security.passwordSaved"));
      goBack();
    },
    changesData: false,
  });
  return (
    <FormScreen brief form={form} submitLabel={t("security.savePassword")}>
      <Intro icon="key" title={t("code.newPassword.title")} text={t("security.passwordIntro")} />
      <ReauthenticationFields passwordLabel={t("security.currentPassword")} />
      <PasswordField name="newPassword" label={t("newPassword")} hint={t("passwordHint")} isNew />
    </FormScreen>
  );
}
