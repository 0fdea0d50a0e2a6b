import { useQuery } from "@tanstack/react-query";
import { Redirect } from "expo-router";
import type { ReactNode } from "react";
import * as z from "zod";
import { useForm, Wizard, type WizardStep } from "@/components/forms";
import { LoadedScreen, NotLoaded, Screen, Text } from "@/components/ui";
import { meQuery, ProfileButton } from "@/features/accounts";
import { useLanguage } from "@/hooks/use-language";
import { request } from "@/lib/api/request";
import { queryClient } from "@/lib/cache";
import { useSession } from "@/lib/session";
import { accountEndpoints, fullName, type User } from "@/shared/accounts";
import { healthEndpoints } from "@/shared/health";
import { ASSET_KIND_NAMES } from "@/shared/health/assets";
import { MonthlyBalanceFeedback, ReserveFeedback } from "./answer-feedback";
import { AREA_ICONS, ASSET_ICONS } from "./icons";
import { useProfileSteps, withoutUnasked } from "./profile-steps";
import { profileQuery } from "./queries";
import { useText } from "./text";

const formSchema = z.preprocess(withoutUnasked, healthEndpoints.saveProfile.body.safeExtend({ fullName }));

const NO_ANSWERS = {
  age: "",
  householdSize: 1,
  dependants: 0,
  monthlyIncome: "",
  monthlyExpenses: "",
  savings: "",
  debts: "",
  mortgageDebt: "",
  homeKind: "flat",
};

function Questions({ user }: { user: User }): ReactNode {
  const t = useText();
  const language = useLanguage();
  const form = useForm({
    schema: formSchema,
    initialValues: {
      ...NO_ANSWERS,
      fullName: user.fullName,
      ownsHome: null as boolean | null,
      ownsCar: null,
    },
    async onSubmit({ fullName: name, ...body }) {
      if (!user.fullName) await request(accountEndpoints.updateMe, { body: { fullName: name } });
      queryClient.setQueryData(profileQuery.queryKey, await request(healthEndpoints.saveProfile, { body }));
    },
  });
  const homes = (["flat", "house"] as const).map((value) => ({
    value,
    label: ASSET_KIND_NAMES[value][language],
    icon: ASSET_ICONS[value],
  }));
  const property: WizardStep = {
    icon: AREA_ICONS.propertyProtection,
    title: t("onboarding.property.title"),
    text: t("onboarding.property.text"),
    fields: [
      { type: "yesNo", name: "ownsHome", label: t("onboarding.ownsHome") },
      form.values.ownsHome === true && {
        type: "choice",
        name: "homeKind",
        label: t("onboarding.homeKind"),
        options: homes,
      },
      { type: "yesNo", name: "ownsCar", label: t("onboarding.ownsCar") },
    ],
  };
  const { household, month, wealth } = useProfileSteps(form.values, !user.fullName);
  const steps = [
    household,
    { ...month, after: <MonthlyBalanceFeedback values={form.values} /> },
    { ...wealth, after: <ReserveFeedback values={form.values} /> },
    property,
  ];
  return (
    <Wizard
      kind="root"
      title={<Text strong>{t("onboarding.title")}</Text>}
      actions={<ProfileButton />}
      form={form}
      steps={steps}
      submitLabel={t("onboarding.submit")}
    />
  );
}

export function OnboardingScreen(): ReactNode {
  const t = useText();
  const me = useQuery(meQuery);
  if (useQuery(profileQuery).data) return <Redirect href="/" />;
  return (
    <LoadedScreen title={t("onboarding.title")} query={me}>
      {(user) => <Questions user={user} />}
    </LoadedScreen>
  );
}

/** The tabs need a profile. A client without one is asked the questions, and an adviser goes to work. */
export function Onboarded({ children }: { children: ReactNode }): ReactNode {
  const profile = useQuery(profileQuery);
  const isAdviser = useSession(({ session }) => session?.role === "adviser");
  if (profile.data) return children;
  if (profile.data === null) return <Redirect href={isAdviser ? "/staff" : "/onboarding"} />;
  return (
    <Screen kind="root" actions={<ProfileButton />}>
      <NotLoaded query={profile} />
    </Screen>
  );
}
