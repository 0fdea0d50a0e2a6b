import { useQuery } from "@tanstack/react-query";
import { router, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { Button, LoadedScreen, Notice, Screen, Section, Text } from "@/components/ui";
import { AdviserActions } from "@/features/consultations";
import { useAction } from "@/hooks/use-action";
import { useToday } from "@/hooks/use-connection";
import { useFormat, useLanguage } from "@/hooks/use-language";
import { CATEGORY_NAMES, isPolicyOpen } from "@/shared/insurance";
import { formatPlanName, getLastValidDay, isOfferExpired, type OfferDetail } from "@/shared/insurance/offer";
import { CoverList } from "./cover-list";
import { OfferDocuments } from "./documents";
import { OfferHero } from "./offer-hero";
import { usePremiumUnit, useQuoteSummary } from "./offer-parts";
import { ClaimExamples, Exclusions, NeedChecks, PriceBreakdown } from "./offer-sections";
import { getOfferQuery, policiesQuery } from "./queries";
import { useText } from "./text";
import { useRepricing } from "./use-repricing";

function MainAction({ offer }: { offer: OfferDetail }): ReactNode {
  const t = useText();
  const today = useToday();
  const repricing = useAction(useRepricing(offer.id));
  const policy = useQuery(policiesQuery).data?.items.find(({ id }) => id === offer.policyId);
  const hasPolicyEnded = policy !== undefined && !isPolicyOpen(policy);
  if (offer.policyId && !hasPolicyEnded) {
    return (
      <Button
        variant="soft"
        label={t("offer.openPolicy")}
        onPress={() => router.dismissTo(`/policies/${offer.policyId}`)}
      />
    );
  }
  if (hasPolicyEnded || isOfferExpired(offer, today)) {
    return (
      <Button
        needsNetwork
        icon="refresh"
        label={t("offer.reprice")}
        busy={repricing.busy}
        onPress={repricing.run}
      />
    );
  }
  return (
    <Button
      needsNetwork
      label={t("offer.order")}
      onPress={() => router.push(`/offers/${offer.id}/confirm`)}
    />
  );
}

function Validity({ offer }: { offer: OfferDetail }): ReactNode {
  const t = useText();
  if (isOfferExpired(offer, useToday())) {
    return <Notice tone="warning" title={t("offer.expiredTitle")} text={t("offer.expiredText")} />;
  }
  return (
    <Text variant="caption" color="muted" className="-mt-1.5 text-center">
      {t("offer.validUntil", { day: getLastValidDay(offer) })}
    </Text>
  );
}

function OfferDetails({ offer }: { offer: OfferDetail }): ReactNode {
  const t = useText();
  const title = CATEGORY_NAMES[offer.category][useLanguage()];
  const premium = useFormat().money(offer.yearlyPremium);
  const unit = usePremiumUnit(offer);
  const summary = useQuoteSummary(offer);
  return (
    <Screen title={title} footer={<MainAction offer={offer} />}>
      <OfferHero offer={offer} />
      {!offer.policyId && <Validity offer={offer} />}
      <NeedChecks offer={offer} />
      <CoverList terms={offer} />
      <ClaimExamples offer={offer} />
      <Exclusions offer={offer} />
      <PriceBreakdown offer={offer} />
      <Section title={t("documents.title")}>
        <OfferDocuments offer={offer} />
      </Section>
      <AdviserActions
        topic="insurance"
        context={`${title}: ${formatPlanName(offer)}, ${premium} ${unit} · ${summary}`}
      />
    </Screen>
  );
}

export function OfferScreen(): ReactNode {
  const t = useText();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <LoadedScreen title={t("offer.title")} query={useQuery(getOfferQuery(id))}>
      {(offer) => <OfferDetails offer={offer} />}
    </LoadedScreen>
  );
}
