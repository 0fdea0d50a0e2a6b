import { useQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { FormScreen, TextField, useForm } from "@/components/forms";
import { Button, Figure, Hero, Intro, Loaded, Notice, Screen, Section, Text } from "@/components/ui";
import { meQuery, ReauthenticationFields } from "@/features/accounts";
import { request } from "@/lib/api/request";
import { goBack } from "@/lib/go-back";
import { toast } from "@/lib/toast";
import { type PayoutAccount, payoutEndpoints } from "@/shared/payouts";
import { PAYOUT_HOLD_HOURS } from "@/shared/payouts/payout-account";
import { PayoutHoldNotice } from "./payout-account-row";
import { payoutAccountQuery } from "./queries";
import { useText } from "./text";

function CurrentAccount({ account }: { account: PayoutAccount | null }): ReactNode {
  const t = useText();
  if (!account) {
    return <Intro icon="account-balance" title={t("account.addTitle")} text={t("account.addText")} />;
  }
  return (
    <>
      <Hero>
        <Text variant="detail" color="on-hero">
          {t("account.current")}
        </Text>
        <Figure color="on-hero" value={account.maskedNumber} />
        <Text variant="detail" color="on-hero">
          {t("account.purpose")}
        </Text>
      </Hero>
      <PayoutHoldNotice />
      <Section title={t("account.replace")}>
        <Notice icon="shield" text={t("account.holdWarning", { hours: PAYOUT_HOLD_HOURS })} />
      </Section>
    </>
  );
}

/** Replaces the form, because the server refuses an account until `emailConfirmed` is true. */
function UnconfirmedEmailScreen(): ReactNode {
  const t = useText();
  return (
    <Screen
      title={t("account.title")}
      footer={<Button label={t("account.confirmEmail")} onPress={() => router.push("/profile/email")} />}
    >
      <Loaded query={useQuery(payoutAccountQuery)}>
        {(account) => <CurrentAccount account={account} />}
      </Loaded>
      <Notice
        tone="warning"
        icon="mark-email-unread"
        title={t("account.unconfirmedTitle")}
        text={t("account.unconfirmedText")}
      />
    </Screen>
  );
}

function AccountFormScreen(): ReactNode {
  const t = useText();
  const form = useForm({
    schema: payoutEndpoints.setAccount.body,
    initialValues: { iban: "", password: "", code: "" },
    async onSubmit(body) {
      await request(payoutEndpoints.setAccount, { body });
      toast(t("account.saved"));
      goBack();
    },
  });
  return (
    <FormScreen form={form} title={t("account.title")} submitLabel={t("account.submit")}>
      <Loaded query={useQuery(payoutAccountQuery)}>
        {(account) => <CurrentAccount account={account} />}
      </Loaded>
      <TextField name="iban" label={t("account.field")} hint={t("account.hint")} keyboard="capitals" />
      <ReauthenticationFields />
    </FormScreen>
  );
}

export function PayoutAccountScreen(): ReactNode {
  const { data: user } = useQuery(meQuery);
  return user && !user.emailConfirmed ? <UnconfirmedEmailScreen /> : <AccountFormScreen />;
}
