import { router } from "expo-router";
import type { ReactNode } from "react";
import { FormScreen, MoneyField, NOT_SAVED, useForm } from "@/components/forms";
import {
  Chips,
  Divider,
  EmptyState,
  Figure,
  Hero,
  ListCard,
  Row,
  Screen,
  Stats,
  Text,
} from "@/components/ui";
import { PayoutAccountRow, PayoutHoldNotice } from "@/features/payouts";
import { useAction } from "@/hooks/use-action";
import { useOnline } from "@/hooks/use-connection";
import { useFormat } from "@/hooks/use-language";
import { request } from "@/lib/api/request";
import { ask } from "@/lib/dialog";
import { goBack } from "@/lib/go-back";
import { toast } from "@/lib/toast";
import { czk } from "@/shared/core/fields";
import { percentOf } from "@/shared/core/money";
import { investEndpoints, type InvestmentAccount } from "@/shared/invest";
import { cacheAccount } from "./queries";
import { useText } from "./text";
import { WithOpenAccount } from "./with-open-account";

const SHARE_PERCENTS = [10, 25, 50, 100];

function AccountRows({ onCloseConfirmed }: { onCloseConfirmed?: () => void }): ReactNode {
  const t = useText();
  const isOnline = useOnline();
  const closeAccount = useAction(async () => {
    const question = {
      title: t("close.confirmTitle"),
      message: t("close.confirmText"),
      confirm: t("close.confirm"),
      danger: true,
    };
    if (!(await ask(question))) return;
    onCloseConfirmed?.();
    await request(investEndpoints.closeAccount);
    goBack();
  });
  return (
    <>
      <PayoutHoldNotice />
      <ListCard>
        <PayoutAccountRow />
        <Row
          icon="school"
          title={t("withdraw.tax")}
          detail={t("withdraw.taxText")}
          onPress={() => router.push("/learn/lesson/tax")}
        />
        <Row
          icon="block"
          tone="error"
          title={t("close.title")}
          detail={t("close.detail")}
          onPress={isOnline && !closeAccount.busy ? closeAccount.run : undefined}
        />
      </ListCard>
    </>
  );
}

function WithdrawForm({ withdrawableCzk, cashCzk }: InvestmentAccount): ReactNode {
  const t = useText();
  const format = useFormat();
  const amountSchema = czk({ min: 1, max: withdrawableCzk });
  const form = useForm({
    schema: investEndpoints.withdraw.body.extend({ amountCzk: amountSchema }),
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
  const amountCzk = amountSchema.safeParse(form.values.amountCzk).data ?? 0;
  const shareOptions = SHARE_PERCENTS.map((percent) => ({
    value: percent,
    label: percent === 100 ? t("withdraw.all") : format.percent(percent),
  }));
  return (
    <FormScreen form={form} title={t("withdraw.title")} submitLabel={t("withdraw.title")}>
      <Hero>
        <Text variant="detail" color="on-hero">
          {t("withdraw.available")}
        </Text>
        <Figure color="on-hero" value={format.money(withdrawableCzk)} />
        <Divider className="my-1 bg-white/25" />
        <Stats
          onHero
          items={[
            { label: t("withdraw.remaining"), value: format.money(withdrawableCzk + cashCzk - amountCzk) },
            { label: t("withdraw.fee"), value: format.money(0) },
          ]}
        />
      </Hero>
      <MoneyField name="amountCzk" label={t("withdraw.amount")} hint={t("withdraw.how")} />
      <Chips
        options={shareOptions}
        value={SHARE_PERCENTS.find((percent) => percentOf(withdrawableCzk, percent) === amountCzk) ?? 0}
        onChange={(percent) =>
          void form.setFieldValue("amountCzk", String(percentOf(withdrawableCzk, percent)))
        }
      />
      <AccountRows onCloseConfirmed={form.resetForm} />
    </FormScreen>
  );
}

function NothingToWithdraw(): ReactNode {
  const t = useText();
  return (
    <Screen title={t("withdraw.title")}>
      <EmptyState icon="north-east" title={t("withdraw.emptyTitle")} text={t("withdraw.emptyText")} />
      <AccountRows />
    </Screen>
  );
}

export function WithdrawScreen(): ReactNode {
  const t = useText();
  return (
    <WithOpenAccount title={t("withdraw.title")}>
      {(account) => (account.withdrawableCzk > 0 ? <WithdrawForm {...account} /> : <NothingToWithdraw />)}
    </WithOpenAccount>
  );
}
