import { type ReactNode, useState } from "react";
import type { Svg } from "react-native-svg";
import { FormScreen, MoneyField, NumberField, useForm } from "@/components/forms";
import { Button, Figure, Hero, Intro, Notice, Screen, Text } from "@/components/ui";
import { useAction } from "@/hooks/use-action";
import { useToday } from "@/hooks/use-connection";
import { useFormat } from "@/hooks/use-language";
import { request } from "@/lib/api/request";
import { ask } from "@/lib/dialog";
import { goBack } from "@/lib/go-back";
import { investEndpoints } from "@/shared/invest";
import {
  DEFAULT_RECURRING_DAY,
  getNextPaymentDay,
  type InvestmentAccount,
  MAX_RECURRING_DAY,
  MIN_DEPOSIT_CZK,
  SUGGESTED_DEPOSIT_CZK,
} from "@/shared/invest/account";
import { PaymentCode, ShareCodeButton } from "./payment-code";
import { cacheAccount } from "./queries";
import { useText } from "./text";
import { WithOpenAccount } from "./with-open-account";

function RecurringForm({ account, onDone }: { account: InvestmentAccount; onDone: () => void }): ReactNode {
  const t = useText();
  const form = useForm({
    schema: investEndpoints.setRecurring.body,
    initialValues: {
      recurringCzk: account.recurringCzk ?? SUGGESTED_DEPOSIT_CZK,
      recurringDay: account.recurringDay ?? DEFAULT_RECURRING_DAY,
    },
    async onSubmit(body) {
      cacheAccount(await request(investEndpoints.setRecurring, { body }));
      onDone();
    },
  });
  return (
    <FormScreen
      brief
      form={form}
      title={t("recurring.title")}
      submitLabel={t("recurring.submit")}
      onBack={account.recurringCzk ? onDone : undefined}
    >
      <Intro icon="event-repeat" title={t("recurring.heading")} text={t("recurring.text")} />
      <MoneyField
        name="recurringCzk"
        label={t("recurring.amount")}
        hint={t("deposit.hint", { amount: MIN_DEPOSIT_CZK })}
      />
      <NumberField
        name="recurringDay"
        label={t("recurring.day")}
        hint={t("recurring.dayHint", { max: MAX_RECURRING_DAY })}
      />
    </FormScreen>
  );
}

interface StandingOrderProps {
  account: InvestmentAccount;
  amountCzk: number;
  dayOfMonth: number;
  onEdit: () => void;
}

function StandingOrder({ account, amountCzk, dayOfMonth, onEdit }: StandingOrderProps): ReactNode {
  const t = useText();
  const { money } = useFormat();
  const today = useToday();
  const [code, setCode] = useState<Svg | null>(null);
  const stopRecurring = useAction(async () => {
    if (
      !(await ask({
        title: t("recurring.stopTitle"),
        message: t("recurring.stopText"),
        confirm: t("recurring.stop"),
      }))
    )
      return;
    await request(investEndpoints.setRecurring, { body: { recurringCzk: null } });
    goBack();
  });
  return (
    <Screen title={t("recurring.title")} footer={<ShareCodeButton code={code} />}>
      <Hero>
        <Text variant="detail" color="on-hero">
          {t("recurring.summary", { day: dayOfMonth })}
        </Text>
        <Figure color="on-hero" value={money(amountCzk)} />
      </Hero>
      <PaymentCode
        account={account}
        amountCzk={amountCzk}
        firstPaymentOn={getNextPaymentDay(today, dayOfMonth)}
        onCodeRef={setCode}
      />
      <Notice text={t("recurring.how")} />
      <Button variant="soft" icon="edit" label={t("recurring.change")} onPress={onEdit} />
      <Button
        needsNetwork
        variant="plain"
        label={t("recurring.stop")}
        busy={stopRecurring.busy}
        onPress={stopRecurring.run}
      />
    </Screen>
  );
}

export function RecurringScreen(): ReactNode {
  const t = useText();
  const [isEditing, setIsEditing] = useState(false);
  return (
    <WithOpenAccount title={t("recurring.title")}>
      {(account) =>
        account.recurringCzk && account.recurringDay && !isEditing ? (
          <StandingOrder
            account={account}
            amountCzk={account.recurringCzk}
            dayOfMonth={account.recurringDay}
            onEdit={() => setIsEditing(true)}
          />
        ) : (
          <RecurringForm account={account} onDone={() => setIsEditing(false)} />
        )
      }
    </WithOpenAccount>
  );
}
