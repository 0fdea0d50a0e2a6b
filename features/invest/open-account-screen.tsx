import { useQuery } from "@tanstack/react-query";
import { Redirect, router, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { CheckField, FormScreen, useForm } from "@/components/forms";
import { Fact, Intro, ListCard, LoadedScreen } from "@/components/ui";
import { meQuery, PersonalFields, personalValues } from "@/features/accounts";
import { useFormat, useLanguage } from "@/hooks/use-language";
import { request } from "@/lib/api/request";
import { toast } from "@/lib/toast";
import type { User } from "@/shared/accounts";
import { investEndpoints, MIN_DEPOSIT_CZK, MODEL_IDS, type ModelId, MODELS } from "@/shared/invest";
import { cacheAccount } from "./queries";
import { useText } from "./text";

function OpenAccountForm({ user, modelId }: { user: User; modelId: ModelId }): ReactNode {
  const t = useText();
  const { money } = useFormat();
  const language = useLanguage();
  const form = useForm({
    schema: investEndpoints.openAccount.body,
    initialValues: { modelId, holder: personalValues(user), acceptsRisk: false },
    async onSubmit(body, idempotencyKey) {
      cacheAccount(await request(investEndpoints.openAccount, { body, idempotencyKey }));
      toast(t("open.opened"));
      router.dismissTo("/invest");
      router.push("/invest/deposit");
    },
  });
  return (
    <FormScreen form={form} title={t("open.title")} submitLabel={t("open.title")}>
      <Intro icon="badge" title={t("open.heading")} text={t("open.text")} />
      <PersonalFields under="holder." />
      <ListCard>
        <Fact label={t("open.portfolio")} value={MODELS[modelId].name[language]} />
        <Fact label={t("open.minimum")} value={money(MIN_DEPOSIT_CZK)} />
        <Fact label={t("entryFee")} value={money(0)} />
      </ListCard>
      <CheckField name="acceptsRisk" label={t("open.acceptsRisk")} />
    </FormScreen>
  );
}

export function OpenAccountScreen(): ReactNode {
  const t = useText();
  const params = useLocalSearchParams();
  const query = useQuery(meQuery);
  const modelId = MODEL_IDS.find((id) => id === params.modelId);
  if (!modelId) return <Redirect href="/invest/proposal" />;
  return (
    <LoadedScreen title={t("open.title")} query={query}>
      {(user) => <OpenAccountForm user={user} modelId={modelId} />}
    </LoadedScreen>
  );
}
