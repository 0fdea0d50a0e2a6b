import { useQuery } from "@tanstack/react-query";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { Button, EmptyState, LoadedScreen, Screen, Section, Text } from "@/components/ui";
import { useAction } from "@/hooks/use-action";
import { apiQuery } from "@/lib/api/queries";
import { request } from "@/lib/api/request";
import { mortgageEndpoints, type MortgageOffer } from "@/shared/mortgage";
import { type Application, getApplicationRequest } from "@/shared/mortgage/mortgage-case";
import { isSameOffer, type OfferChoice } from "@/shared/mortgage/steps";
import { BalanceHero } from "./balance-hero";
import { StepLoader } from "./case-loader";
import { goToCurrentStep } from "./navigation";
import { OfferCard } from "./offer-card";
import { OfferSheet } from "./offer-sheet";
import { cacheCase } from "./queries";
import { MortgageAdviserActions, StepProgress } from "./step-parts";
import { useText } from "./text";

function OfferComparison({
  application,
  offers,
}: {
  application: Application;
  offers: MortgageOffer[];
}): ReactNode {
  const t = useText();
  const [choice, setChoice] = useState<OfferChoice | null>(application.offer);
  const [detailedOffer, setDetailedOffer] = useState<MortgageOffer>();
  const [cheapest] = offers;
  const selected = offers.find((offer) => isSameOffer(offer, choice)) ?? cheapest;
  const loanRequest = getApplicationRequest(application);
  const title = t("steps.offer.title");
  const saveChoice = useAction(() => {
    const offer = selected ? { provider: selected.provider, plan: selected.plan } : null;
    return request(mortgageEndpoints.saveOffer, { params: { id: application.id }, body: { offer } })
      .then(cacheCase)
      .then(goToCurrentStep);
  });

  return (
    <Screen
      title={title}
      footer={
        <Button
          needsNetwork
          label={selected ? t("offers.choose", { provider: selected.provider }) : t("offers.skip")}
          busy={saveChoice.busy}
          onPress={saveChoice.run}
        />
      }
    >
      <StepProgress step="offer" />
      {selected && cheapest ? (
        <>
          <BalanceHero offer={selected} loanRequest={loanRequest} />
          <Section title={t("offers.count", { count: offers.length })}>
            <Text variant="detail" color="muted" className="-mt-2">
              {t("offers.order")}
            </Text>
            <View role="radiogroup" aria-label={title} className="gap-3">
              {offers.map((offer) => (
                <OfferCard
                  key={`${offer.provider}/${offer.plan}`}
                  offer={offer}
                  extraCostCzk={offer.fixationCostCzk - cheapest.fixationCostCzk}
                  isSelected={offer === selected}
                  onSelect={() => setChoice(offer)}
                  onShowDetails={() => setDetailedOffer(offer)}
                />
              ))}
            </View>
          </Section>
        </>
      ) : (
        <EmptyState icon="account-balance" title={t("offers.none")} text={t("offers.noneText")} />
      )}
      <MortgageAdviserActions
        title={selected ? `${title}: ${selected.provider}` : title}
        amount={application.amount}
      />
      {detailedOffer && (
        <OfferSheet
          offer={detailedOffer}
          loanRequest={loanRequest}
          onClose={() => setDetailedOffer(undefined)}
        />
      )}
    </Screen>
  );
}

function OffersLoader({ application }: { application: Application }): ReactNode {
  const t = useText();
  const options = apiQuery(mortgageEndpoints.offers, { params: { id: application.id } });
  // The key includes the loan, so offers cached for earlier figures are never displayed.
  const query = useQuery({ ...options, queryKey: [...options.queryKey, getApplicationRequest(application)] });
  return (
    <LoadedScreen title={t("steps.offer.title")} query={query}>
      {({ items }) => <OfferComparison application={application} offers={items} />}
    </LoadedScreen>
  );
}

export function OffersScreen(): ReactNode {
  return <StepLoader step="offer">{(application) => <OffersLoader application={application} />}</StepLoader>;
}
