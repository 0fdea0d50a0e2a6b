import { router } from "expo-router";
import type { ReactNode } from "react";
import { FormScreen, MoneyField, NOT_SAVED, useForm } from "@/components/forms";
import { Button, Figure, Hero, ListCard, Notice, Text } from "@/components/ui";
import { PayoutAccountRow, PayoutHoldNotice } from "@/features/payouts";
import { useAction } from "@/hooks/use-action";
import { useFormat } from "@/hooks/use-language";
import { request } from "@/lib/api/request";
import { ask } from "@/lib/dialog";
import { goBack } from "@/lib/go-back";
import { toast } from "@/lib/toast";
import { czk } from "@/shared/core/fields";
import { investEndpoints, type InvestmentAccount } from "@/shared/invest";
import { cacheAccount } from "./queries";
import { useText } from "./text";
import { WithOpenAccount } from "./with-open-account";

function WithdrawForm({ account }: { account: InvestmentAccount }): ReactNode {
  const t = useText();
  const { money } = useFormat();
  const form = useForm({
    schema: investEndpoints.withdraw.body.extend({
      amountCzk: czk({ min: 1, max: account.withdrawableCzk }),
    }),
    initialValues: { amountCzk: "" },
    async onSubmit(body, idempotencyKey) {
      const title = t("withdraw.confirmTitle", { amount: body.amountCzk });
      if (!(await ask({ title, message: t("withdraw.confirmText"), confirm: t("withdraw.title") })))
        return NOT_SAVED;
      cacheAccount(await request(investEndpoints.withdraw, { body, idempotencyKey }));
      toast(t("withdraw.requested"));
      goBack();
    },
  });
  const closeAccount = useAction(async () => {
    const question = {
      title: t("close.confirmTitle"),
      message: t("close.confirmText"),
      confirm: t("close.confirm"),
      danger: true,
    };
    if (!(await ask(question))) return;
    await request(investEndpoints.closeAccount);
    goBack();
  });
  return (
    <FormScreen form={form} title={t("withdraw.title")} submitLabel={t("withdraw.title")}>
      <Hero>
        <Text variant="detail" color="on-hero">
          {t("withdraw.available")}
        </Text>
        <Figure color="on-hero" value={money(account.withdrawableCzk)} />
      </Hero>
      <MoneyField name="amountCzk" label={t("withdraw.amount")} hint={t("withdraw.how")} />
      <ListCard>
        <PayoutAccountRow />
      </ListCard>
      <PayoutHoldNotice />
      <Notice
        icon="school"
        title={t("withdraw.tax")}
        text={t("withdraw.taxText")}
        onPress={() => router.push("/learn/lesson/tax")}
      />
      <Button
        needsNetwork
        variant="danger"
        label={t("close.title")}
        busy={closeAccount.busy}
        onPress={closeAccount.run}
      />
    </FormScreen>
  );
}

export function WithdrawScreen(): ReactNode {
  const t = useText();
  return (
    <WithOpenAccount title={t("withdraw.title")}>
      {(account) => <WithdrawForm account={account} />}
    </WithOpenAccount>
  );
}
