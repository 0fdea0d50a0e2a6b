import { useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import * as z from "zod";
import { FormScreen, useForm } from "@/components/forms";
import { LoadedScreen, Notice } from "@/components/ui";
import { useCommonText } from "@/hooks/use-language";
import { request } from "@/lib/api/request";
import { goBack } from "@/lib/go-back";
import { toast } from "@/lib/toast";
import { accountEndpoints, type User } from "@/shared/accounts";
import { PersonalFields, type PersonalValues, personalValues } from "./personal-fields";
import { meQuery, rememberUser } from "./queries";
import { useText } from "./text";

// An address is given whole or not at all.
const formSchema = z.preprocess(
  (values: PersonalValues) =>
    Object.values(values.address).join("").trim() ? values : { ...values, address: null },
  accountEndpoints.updateMe.body,
);

function PersonalForm({ user }: { user: User }): ReactNode {
  const t = useText();
  const common = useCommonText();
  const form = useForm({
    schema: formSchema,
    initialValues: personalValues(user),
    async onSubmit(body) {
      rememberUser(await request(accountEndpoints.updateMe, { body }));
      toast(common("saved"));
      goBack();
    },
  });
  return (
    <FormScreen form={form} title={t("profile.personal")} submitLabel={common("save")}>
      <Notice icon="badge" text={t("profile.personalWhy")} />
      <PersonalFields />
    </FormScreen>
  );
}

export function PersonalScreen(): ReactNode {
  const t = useText();
  return (
    <LoadedScreen title={t("profile.personal")} query={useQuery(meQuery)}>
      {(user) => <PersonalForm user={user} />}
    </LoadedScreen>
  );
}
