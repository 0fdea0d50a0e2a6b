import { useQuery } from "@tanstack/react-query";
import { Redirect } from "expo-router";
import type { ReactNode } from "react";
import * as z from "zod";
import { Fields, FormScreen, useForm } from "@/components/forms";
import { LoadedScreen, Section } from "@/components/ui";
import { useCommonText } from "@/hooks/use-language";
import { request } from "@/lib/api/request";
import { goBack } from "@/lib/go-back";
import { toast } from "@/lib/toast";
import { type FinancialProfile, healthEndpoints } from "@/shared/health";
import { useProfileSteps, withoutUnasked } from "./profile-steps";
import { profileQuery } from "./queries";
import { useText } from "./text";

const formSchema = z.preprocess(withoutUnasked, healthEndpoints.saveProfile.body);

function FinancesForm({ profile }: { profile: FinancialProfile }): ReactNode {
  const t = useText();
  const common = useCommonText();
  const form = useForm({
    schema: formSchema,
    initialValues: profile,
    async onSubmit(answers) {
      // This form does not ask what is owned, so it passes on the latest that is known.
      await request(healthEndpoints.saveProfile, {
        body: { ...answers, ownsHome: profile.ownsHome, ownsCar: profile.ownsCar },
      });
      toast(common("saved"));
      goBack();
    },
  });
  return (
    <FormScreen form={form} title={t("onboarding.edit")} submitLabel={common("save")}>
      {Object.values(useProfileSteps(form.values)).map(({ title, fields }) => (
        <Section key={title} title={title}>
          <Fields fields={fields} />
        </Section>
      ))}
    </FormScreen>
  );
}

export function FinancesScreen(): ReactNode {
  const t = useText();
  return (
    <LoadedScreen title={t("onboarding.edit")} query={useQuery({ ...profileQuery, staleTime: 0 })}>
      {(profile) =>
        profile ? <FinancesForm key={profile.updatedAt} profile={profile} /> : <Redirect href="/onboarding" />
      }
    </LoadedScreen>
  );
}
