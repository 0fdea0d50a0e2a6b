import { useFormik } from "formik";
import { type ReactNode, useState } from "react";
import type { Svg } from "react-native-svg";
import { FieldError, FormScope, MoneyField } from "@/components/forms";
import { Notice, Screen } from "@/components/ui";
import { useLanguage } from "@/hooks/use-language";
import { check } from "@/shared/core/problems";
import { depositAmountSchema, MIN_DEPOSIT_CZK, SUGGESTED_DEPOSIT_CZK } from "@/shared/invest/account";
import { PaymentCode, ShareCodeButton } from "./payment-code";
import { useText } from "./text";
import { WithOpenAccount } from "./with-open-account";

export function DepositScreen(): ReactNode {
  const t = useText();
  const language = useLanguage();
  const [code, setCode] = useState<Svg | null>(null);
  // Nothing is submitted: the amount only feeds the payment code.
  const form = useFormik({
    initialValues: { amountCzk: String(SUGGESTED_DEPOSIT_CZK) },
    onSubmit: () => undefined,
  });
  const amount = check(depositAmountSchema, form.values.amountCzk);
  return (
    <WithOpenAccount title={t("deposit.title")}>
      {(account) => (
        <FormScope form={form}>
          <Screen title={t("deposit.title")} refreshable={false} footer={<ShareCodeButton code={code} />}>
            <MoneyField
              name="amountCzk"
              label={t("payment.amount")}
              hint={t("deposit.hint", { amount: MIN_DEPOSIT_CZK })}
            />
            {amount.problems ? (
              <FieldError error={Object.values(amount.problems)[0]?.[language]} />
            ) : (
              <PaymentCode account={account} amountCzk={amount.value} onCodeRef={setCode} />
            )}
            <Notice text={t("deposit.how")} />
          </Screen>
        </FormScope>
      )}
    </WithOpenAccount>
  );
}
