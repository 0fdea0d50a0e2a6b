import { useQuery } from "@tanstack/react-query";
import { router, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { type Choice, useForm, Wizard, type WizardStep } from "@/components/forms";
import { Bullet, Card, LoadedScreen } from "@/components/ui";
import { meQuery } from "@/features/accounts";
import { useLanguage } from "@/hooks/use-language";
import { request } from "@/lib/api/request";
import { queryClient } from "@/lib/cache";
import type { User } from "@/shared/accounts";
import { retrievalEndpoints } from "@/shared/contracts";
import { getConsentClauses, retrievalInputSchema } from "@/shared/contracts/retrieval";
import { wholeList } from "@/shared/core/endpoint";
import { insurersQuery, requestsQuery } from "./queries";
import { SignatureField } from "./signature-field";
import { useText } from "./text";

const OTHER_INSURER = "other";

function ConsentText({ provider }: { provider: string }): ReactNode {
  const language = useLanguage();
  return (
    <Card>
      {getConsentClauses(provider).map((clause) => (
        <Bullet key={clause.en} icon="check" tone="primary" text={clause[language]} />
      ))}
    </Card>
  );
}

/** The option that stands for `provider`, which a repeated request takes from the route. */
function getInsurerValue(provider: string, insurerOptions: Choice[]): string {
  if (!provider) return "";
  return insurerOptions.some(({ value }) => value === provider) ? provider : OTHER_INSURER;
}

function RequestWizard({ user, insurerOptions }: { user: User; insurerOptions: Choice[] }): ReactNode {
  const t = useText();
  const { provider = "", contractNumber = "" } = useLocalSearchParams<{
    provider?: string;
    contractNumber?: string;
  }>();
  const form = useForm({
    schema: retrievalInputSchema.safeExtend({ insurer: retrievalInputSchema.shape.provider }),
    initialValues: {
      insurer: getInsurerValue(provider, insurerOptions),
      provider,
      contractNumber,
      fullName: user.fullName,
      birthDate: user.birthDate ?? "",
      signature: [],
      typedSignature: "",
    },
    async onSubmit(body, idempotencyKey) {
      const retrieval = await request(retrievalEndpoints.create, { body, idempotencyKey });
      queryClient.setQueryData(requestsQuery.queryKey, (list) =>
        wholeList([retrieval, ...(list?.items ?? [])]),
      );
      router.replace(`/contracts/requests/${retrieval.id}`);
    },
  });
  const steps: WizardStep[] = [
    {
      title: t("retrieval.insurerTitle"),
      text: t("retrieval.insurerText"),
      fields: [
        {
          type: "select",
          name: "insurer",
          label: t("retrieval.insurer"),
          options: [...insurerOptions, { value: OTHER_INSURER, label: t("retrieval.otherInsurer") }],
          onChoose: (insurer) =>
            void form.setValues({
              ...form.values,
              insurer: String(insurer),
              provider: insurer === OTHER_INSURER ? "" : String(insurer),
            }),
        },
        form.values.insurer === OTHER_INSURER && {
          type: "text",
          name: "provider",
          label: t("retrieval.insurerName"),
        },
        {
          type: "text",
          name: "contractNumber",
          keyboard: "capitals",
          optional: true,
          label: t("fields.contractNumber"),
          hint: t("retrieval.numberHint"),
        },
        { type: "text", name: "fullName", keyboard: "name", label: t("retrieval.fullName") },
        { type: "day", name: "birthDate", label: t("retrieval.birthDate") },
      ],
    },
    {
      title: t("retrieval.consentTitle"),
      text: t("retrieval.consentText"),
      fields: [
        { type: "custom", name: "consent", content: <ConsentText provider={form.values.provider} /> },
        { type: "custom", name: "signature", content: <SignatureField name="signature" /> },
        {
          type: "text",
          name: "typedSignature",
          autoComplete: "off",
          label: t("retrieval.typedSignature"),
          hint: t("retrieval.typedSignatureHint", { name: form.values.fullName }),
        },
      ],
    },
  ];
  return (
    <Wizard form={form} steps={steps} title={t("retrieval.title")} submitLabel={t("retrieval.submit")} />
  );
}

export function NewRequestScreen(): ReactNode {
  const title = useText()("retrieval.title");
  const userQuery = useQuery(meQuery);
  const optionsQuery = useQuery({
    ...insurersQuery,
    // The former names make an insurer findable under the name on an old contract.
    select: ({ items }) =>
      items.map(({ name, aliases }) => ({
        value: name,
        label: name,
        detail: aliases.filter((alias) => !name.startsWith(alias)).join(", "),
      })),
  });
  return (
    <LoadedScreen title={title} query={userQuery}>
      {(user) => (
        <LoadedScreen title={title} query={optionsQuery}>
          {(insurerOptions) => <RequestWizard user={user} insurerOptions={insurerOptions} />}
        </LoadedScreen>
      )}
    </LoadedScreen>
  );
}
