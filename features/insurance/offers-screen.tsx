import { useQuery } from "@tanstack/react-query";
import { router, useLocalSearchParams } from "expo-router";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import {
  Button,
  Chip,
  ChipRow,
  EmptyState,
  IconButton,
  LoadedScreen,
  Notice,
  Screen,
  Text,
  TextButton,
} from "@/components/ui";
import { PagedItems } from "@/components/ui/paged-items";
import { AdviserActions } from "@/features/consultations";
import { useToday } from "@/hooks/use-connection";
import { useCommonText, useLanguage } from "@/hooks/use-language";
import { CATEGORY_NAMES } from "@/shared/insurance";
import { isOfferExpired, type Offer, type Quote } from "@/shared/insurance/offer";
import {
  EMPTY_FILTER,
  filterOffers,
  MAX_COMPARED_OFFERS,
  sortByNetPremium,
} from "@/shared/insurance/offer-filter";
import { OfferCard, type OfferSelection } from "./offer-card";
import { RecommendationShortcut, RepriceQuoteButton } from "./offer-notices";
import { useQuoteSummary } from "./offer-parts";
import { FilterSheet, RankingSheet } from "./offer-sheets";
import { getQuoteQuery } from "./queries";
import { useText } from "./text";
import { toggleItem } from "./toggle-item";

/** The number of cards that fit on a phone's screen without scrolling. */
const INITIALLY_VISIBLE_COUNT = 2;

interface CompareFooterProps {
  /** Null until the user starts selecting. */
  selectedIds: string[] | null;
  onChange: (selectedIds: string[] | null) => void;
}

function CompareFooter({ selectedIds, onChange }: CompareFooterProps): ReactNode {
  const t = useText();
  const common = useCommonText();
  if (!selectedIds) {
    return (
      <Button variant="soft" icon="compare-arrows" label={t("compare.start")} onPress={() => onChange([])} />
    );
  }
  return (
    <>
      <Text variant="detail" color="muted" className="text-center">
        {t("compare.pick")}
      </Text>
      <View className="flex-row gap-2">
        <Button variant="soft" label={common("cancel")} onPress={() => onChange(null)} />
        <Button
          className="flex-1"
          disabled={selectedIds.length < 2}
          label={t("compare.open", { count: selectedIds.length })}
          onPress={() => router.push(`/offers/compare?ids=${selectedIds.join()}`)}
        />
      </View>
    </>
  );
}

function editAnswers({ id }: Quote): void {
  router.push(`/quotes/${id}/edit`);
}

function NoOffers({ quote }: { quote: Quote }): ReactNode {
  const t = useText();
  const title = CATEGORY_NAMES[quote.category][useLanguage()];
  const summary = useQuoteSummary(quote);
  return (
    <Screen
      title={title}
      footer={<Button label={t("offers.editAnswers")} onPress={() => editAnswers(quote)} />}
    >
      <Text variant="detail" color="muted">
        {summary}
      </Text>
      <EmptyState icon="search-off" title={t("offers.noOffersTitle")} text={t("offers.noOffersText")} />
      <AdviserActions topic="insurance" context={`${title}: ${summary}`} />
    </Screen>
  );
}

function OfferList({ quote }: { quote: Quote }): ReactNode {
  const t = useText();
  const common = useCommonText();
  const title = CATEGORY_NAMES[quote.category][useLanguage()];
  const summary = useQuoteSummary(quote);
  const today = useToday();
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const [isSortedByNet, setSortedByNet] = useState(false);
  const [selectedIds, setSelectedIds] = useState<string[] | null>(null);
  const [openSheet, setOpenSheet] = useState<"filter" | "ranking" | null>(null);

  const matchingOffers = filterOffers(quote.offers, filter);
  const offers = isSortedByNet ? sortByNetPremium(matchingOffers) : matchingOffers;
  const hiddenCount = quote.offers.length - offers.length;
  const recommended = quote.offers.find(({ fits }) => fits);
  const isRecommendedBelowFold = recommended && offers.indexOf(recommended) >= INITIALLY_VISIBLE_COUNT;
  const expiredOffer = quote.offers.find((offer) => isOfferExpired(offer, today));

  function buildSelection({ id }: Offer): OfferSelection | undefined {
    if (!selectedIds) return undefined;
    const isSelected = selectedIds.includes(id);
    return {
      isSelected,
      isDisabled: !isSelected && selectedIds.length === MAX_COMPARED_OFFERS,
      onToggle: () => setSelectedIds(toggleItem(selectedIds, id)),
    };
  }

  return (
    <Screen
      title={title}
      actions={
        quote.offers.length > 1 && (
          <IconButton icon="tune" label={t("offers.filter")} onPress={() => setOpenSheet("filter")} />
        )
      }
      footer={
        expiredOffer ? (
          <RepriceQuoteButton offerId={expiredOffer.id} />
        ) : (
          quote.offers.length > 1 && <CompareFooter selectedIds={selectedIds} onChange={setSelectedIds} />
        )
      }
    >
      <View className="gap-1">
        <View className="flex-row items-center justify-between gap-3">
          <Text variant="title" className="shrink">
            {t("offers.count", { count: offers.length })}
          </Text>
          <TextButton label={common("edit")} className="items-end" onPress={() => editAnswers(quote)} />
        </View>
        <Text variant="detail" color="muted">
          {summary}
        </Text>
      </View>
      {expiredOffer && <Notice tone="warning" title={t("offers.expired")} text={t("offer.expiredText")} />}
      {quote.offers.length > 1 && (
        <>
          <ChipRow>
            <Chip
              label={t("offers.byPremium")}
              selected={!isSortedByNet}
              onPress={() => setSortedByNet(false)}
            />
            <Chip
              label={t("offers.byNetPremium")}
              selected={isSortedByNet}
              onPress={() => setSortedByNet(true)}
            />
            <Chip
              role="checkbox"
              label={t("offers.fits")}
              selected={filter.fitsOnly}
              onPress={() => setFilter({ ...filter, fitsOnly: !filter.fitsOnly })}
            />
          </ChipRow>
          <View className="flex-row justify-between gap-3">
            <TextButton label={t("ranking.title")} onPress={() => setOpenSheet("ranking")} />
            {hiddenCount > 0 && (
              <TextButton
                label={t("offers.showHidden", { hiddenCount })}
                onPress={() => setFilter(EMPTY_FILTER)}
              />
            )}
          </View>
        </>
      )}
      {offers.length === 0 && (
        <EmptyState icon="search-off" title={t("offers.noMatchTitle")} text={t("offers.noMatchText")} />
      )}
      {isRecommendedBelowFold && !selectedIds && !expiredOffer && (
        <RecommendationShortcut offer={recommended} />
      )}
      <PagedItems items={offers}>
        {(visibleOffers) =>
          visibleOffers.map((offer) => (
            <OfferCard
              key={offer.id}
              offer={offer}
              isRecommended={offer === recommended}
              showsNetPremium={isSortedByNet}
              selection={buildSelection(offer)}
            />
          ))
        }
      </PagedItems>
      <AdviserActions topic="insurance" context={`${title}: ${summary}`} />
      {openSheet === "filter" && (
        <FilterSheet quote={quote} filter={filter} onChange={setFilter} onClose={() => setOpenSheet(null)} />
      )}
      {openSheet === "ranking" && <RankingSheet quote={quote} onClose={() => setOpenSheet(null)} />}
    </Screen>
  );
}

export function OffersScreen(): ReactNode {
  const t = useText();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <LoadedScreen title={t("products.insurance")} query={useQuery(getQuoteQuery(id))}>
      {(quote) =>
        quote.offers.length > 0 ? <OfferList key={quote.id} quote={quote} /> : <NoOffers quote={quote} />
      }
    </LoadedScreen>
  );
}
