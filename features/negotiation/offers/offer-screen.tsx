import { useQuery } from "@tanstack/react-query";
import { useLocalSearchParams } from "expo-router";
import { type ReactNode, useState } from "react";
import {
  CheckField,
  CountField,
  DayField,
  FormScreen,
  MoneyField,
  PercentField,
  TextField,
  useForm,
} from "@/components/forms";
import { MissingScreen } from "@/components/shell/fallback-screens";
import { Button, LoadedScreen, Notice, Section } from "@/components/ui";
import type { OfferFormParams } from "@/features/negotiation/navigation";
import { getPlanQuery } from "@/features/negotiation/queries";
import { useText } from "@/features/negotiation/text";
import { useAction } from "@/hooks/use-action";
import { useCommonText } from "@/hooks/use-language";
import { request } from "@/lib/api/request";
import { ask } from "@/lib/dialog";
import { goBack } from "@/lib/go-back";
import { toast } from "@/lib/toast";
import { negotiationEndpoints } from "@/shared/negotiation";
import { type BankOffer, MAX_FIXATION_YEARS, offerInputSchema } from "@/shared/negotiation/offers";
import type { Plan } from "@/shared/negotiation/plan";

function DeleteButton({ offerId, onDeleted }: { offerId: string; onDeleted: () => void }): ReactNode {
  const t = useText();
  const common = useCommonText();
  const { run, busy } = useAction(async () => {
    const question = { title: t("offerForm.delete.title"), message: t("offerForm.delete.message") };
    if (!(await ask({ ...question, confirm: common("delete"), danger: true }))) return;
    await request(negotiationEndpoints.deleteOffer, { params: { id: offerId } });
    onDeleted();
  });
  return (
    <Button
      needsNetwork
      variant="danger"
      icon="delete-outline"
      label={common("delete")}
      busy={busy}
      onPress={run}
    />
  );
}

interface OfferFormProps {
  plan: Plan;
  editedOffer?: BankOffer;
  previousRound?: BankOffer;
}

function OfferForm({ plan, editedOffer, previousRound }: OfferFormProps): ReactNode {
  const t = useText();
  const common = useCommonText();
  const source = editedOffer ?? previousRound;
  const form = useForm({
    schema: offerInputSchema,
    initialValues: {
      bank: source?.bank ?? "",
      isOwnBank: source?.isOwnBank ?? false,
      ratePct: source?.ratePct ?? "",
      fixationYears: source?.fixationYears ?? plan.fixationYears,
      upfrontFeesCzk: source?.upfrontFeesCzk || "",
      monthlyFeesCzk: source?.monthlyFeesCzk || "",
      requiresAccount: source?.requiresAccount ?? false,
      insuranceMonthlyCzk: source?.insuranceMonthlyCzk || "",
      uninsuredRatePct: source?.uninsuredRatePct ?? "",
      validUntil: editedOffer?.validUntil ?? "",
    },
    async onSubmit(body, idempotencyKey) {
      if (editedOffer)
        await request(negotiationEndpoints.updateOffer, { params: { id: editedOffer.id }, body });
      else
        await request(negotiationEndpoints.createOffer, {
          params: { id: plan.caseId },
          body,
          idempotencyKey,
        });
      toast(common("saved"));
      goBack();
    },
  });

  function discardForm(): void {
    form.resetForm();
    goBack();
  }

  return (
    <FormScreen form={form} title={previousRound?.bank ?? t("offerForm.title")} submitLabel={common("save")}>
      {previousRound ? (
        <Notice text={t("offerForm.roundNotice")} />
      ) : (
        <>
          <TextField name="bank" label={t("offerForm.bank")} autoCapitalize="words" autoCorrect={false} />
          {plan.situation !== "new" && <CheckField name="isOwnBank" label={t("offerForm.isOwnBank")} />}
          <CountField name="fixationYears" label={t("offerForm.fixation")} min={1} max={MAX_FIXATION_YEARS} />
        </>
      )}
      <PercentField name="ratePct" label={t("offerForm.rate")} hint={t("offerForm.rateHint")} />
      <DayField optional name="validUntil" label={t("offerForm.validUntil")} />
      <Section title={t("offerForm.fees")}>
        <MoneyField
          optional
          name="upfrontFeesCzk"
          label={t("offerForm.upfrontFees")}
          hint={t("offerForm.upfrontFeesHint")}
        />
        <MoneyField optional name="monthlyFeesCzk" label={t("offerForm.monthlyFees")} />
      </Section>
      <Section title={t("offerForm.tiedProducts")}>
        <CheckField name="requiresAccount" label={t("offerForm.requiresAccount")} />
        <MoneyField
          optional
          name="insuranceMonthlyCzk"
          label={t("offerForm.insurance")}
          hint={t("offerForm.insuranceHint")}
        />
        <PercentField optional name="uninsuredRatePct" label={t("offerForm.uninsuredRate")} />
      </Section>
      {editedOffer && <DeleteButton offerId={editedOffer.id} onDeleted={discardForm} />}
    </FormScreen>
  );
}

function OfferEditor({ plan, offerId, previousId }: OfferFormParams & { plan: Plan }): ReactNode {
  // Read once, so that the form stays on screen while it closes after its offer is deleted.
  const [rounds] = useState(() => plan.offers.flatMap((offer) => offer.rounds));
  const editedOffer = rounds.find(({ id }) => id === offerId);
  if (offerId && !editedOffer) return <MissingScreen />;
  return (
    <OfferForm
      plan={plan}
      editedOffer={editedOffer}
      previousRound={rounds.find(({ id }) => id === previousId)}
    />
  );
}

export function OfferScreen(): ReactNode {
  const t = useText();
  const params = useLocalSearchParams<OfferFormParams>();
  const query = useQuery(getPlanQuery(params.caseId));
  return (
    <LoadedScreen title={t("offerForm.title")} query={query}>
      {(plan) => <OfferEditor {...params} plan={plan} />}
    </LoadedScreen>
  );
}
