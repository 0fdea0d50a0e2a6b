import { useQuery } from "@tanstack/react-query";
import { useFormikContext } from "formik";
import { type ReactNode, useState } from "react";
import { PasswordField, TextField } from "@/components/forms";
import { TextButton } from "@/components/ui";
import { useAction } from "@/hooks/use-action";
import { request } from "@/lib/api/request";
import { toast } from "@/lib/toast";
import { accountEndpoints } from "@/shared/accounts";
import { meQuery } from "./queries";
import { useText } from "./text";

/** The `password` and `code` fields of `reauthenticationSchema`. Both initial values are "". */
export function ReauthenticationFields({ passwordLabel }: { passwordLabel?: string }): ReactNode {
  const t = useText();
  const { data: user } = useQuery(meQuery);
  const { setFieldValue } = useFormikContext();
  const [isCodeSent, setIsCodeSent] = useState(false);
  const hasPassword = user?.hasPassword ?? true;

  const sendCode = useAction(
    async () => {
      await request(accountEndpoints.requestReauthenticationCode);
      await setFieldValue("password", "");
      if (isCodeSent) toast(t("code.sentAgain"));
      setIsCodeSent(true);
    },
    { changesData: false },
  );

  function switchToPassword(): void {
    void setFieldValue("code", "");
    setIsCodeSent(false);
  }

  return (
    <>
      {hasPassword && !isCodeSent ? (
        <PasswordField
          name="password"
          label={passwordLabel ?? t("password")}
          hint={t("reauthentication.hint")}
        />
      ) : (
        <TextField
          name="code"
          label={t("code.label")}
          hint={isCodeSent ? t("code.sentTo", { email: user?.email ?? "" }) : t("reauthentication.hint")}
          keyboard="code"
        />
      )}
      <TextButton
        label={t(isCodeSent ? "code.again" : "reauthentication.sendCode")}
        className="self-start"
        disabled={sendCode.busy}
        onPress={sendCode.run}
      />
      {hasPassword && isCodeSent && (
        <TextButton
          label={t("reauthentication.usePassword")}
          className="self-start"
          onPress={switchToPassword}
        />
      )}
    </>
  );
}
