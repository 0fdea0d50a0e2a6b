import { useQueries } from "@tanstack/react-query";
import { router, useLocalSearchParams } from "expo-router";
import { type ReactNode, useState } from "react";
import { ScrollView, View } from "react-native";
import { MissingScreen } from "@/components/shell/fallback-screens";
import {
  Badge,
  Chip,
  Icon,
  ListCard,
  Monogram,
  NotLoaded,
  Screen,
  Section,
  Tappable,
  Text,
} from "@/components/ui";
import { classes } from "@/lib/classes";
import { formatPlanName, type OfferDetail } from "@/shared/insurance/offer";
import { MAX_COMPARED_OFFERS } from "@/shared/insurance/offer-filter";
import { getOfferQuery } from "./queries";
import { useText } from "./text";
import { type ComparisonRow, useComparison } from "./use-comparison";

function ColumnHeader({ offer }: { offer: OfferDetail }): ReactNode {
  const t = useText();
  return (
    <Tappable
      aria-label={t("compare.openOffer", { name: formatPlanName(offer) })}
      className="flex-1 items-center gap-0.5"
      onPress={() => router.push(`/offers/${offer.id}`)}
    >
      <Monogram name={offer.provider} />
      <Text variant="detail" strong className="mt-1 text-center">
        {offer.provider}
      </Text>
      <Text variant="caption" color="muted" className="grow text-center">
        {offer.plan}
      </Text>
      <Badge label={t("compare.choose")} className="mt-1 self-center px-4 py-1.5" />
    </Tappable>
  );
}

function TableRow({ label, isDifferent, cells }: ComparisonRow): ReactNode {
  const t = useText();
  return (
    <View className="gap-1 py-2.5">
      <Text variant="caption" color="muted" className="px-2.5">
        {label}
      </Text>
      <View className="flex-row gap-0.5">
        {cells.map(({ text, isBest }, index) => (
          <View
            key={index}
            className={classes(
              "flex-1 flex-row flex-wrap content-center items-center justify-center gap-x-0.5 rounded-lg py-1.5",
              isBest && "bg-success-soft",
            )}
          >
            <Text
              strong={isDifferent}
              color={isBest ? "success" : isDifferent ? "foreground" : "muted"}
              className="shrink text-center text-[13px] leading-[19px]"
            >
              {text}
            </Text>
            {isBest && (
              <View accessible role="img" aria-label={t("compare.best")}>
                <Icon name="check" size={14} color="success" />
              </View>
            )}
          </View>
        ))}
      </View>
    </View>
  );
}

function ComparisonTable({ offers }: { offers: OfferDetail[] }): ReactNode {
  const t = useText();
  const [showsOnlyDifferences, setShowsOnlyDifferences] = useState(false);
  const groups = useComparison(offers)
    .map(({ title, rows }) => ({
      title,
      rows: rows.filter(({ isDifferent }) => isDifferent || !showsOnlyDifferences),
    }))
    .filter(({ rows }) => rows.length > 0);
  return (
    <>
      <View className="flex-row border-b border-border px-6 pb-3">
        {offers.map((offer) => (
          <ColumnHeader key={offer.id} offer={offer} />
        ))}
      </View>
      <ScrollView contentContainerClassName="gap-3 px-4 pb-6 pt-3">
        <View className="flex-row items-center gap-3">
          <Text variant="caption" color="muted" className="flex-1">
            {t("compare.legend")}
          </Text>
          <Chip
            role="checkbox"
            label={t("compare.onlyDifferences")}
            selected={showsOnlyDifferences}
            onPress={() => setShowsOnlyDifferences(!showsOnlyDifferences)}
          />
        </View>
        {groups.map(({ title, rows }) => (
          <Section key={title} title={title}>
            <ListCard className="px-1.5">
              {rows.map((row) => (
                <TableRow key={row.label} {...row} />
              ))}
            </ListCard>
          </Section>
        ))}
      </ScrollView>
    </>
  );
}

export function CompareScreen(): ReactNode {
  const t = useText();
  const { ids } = useLocalSearchParams<{ ids?: string }>();
  const offerIds = [...new Set(ids?.split(","))].slice(0, MAX_COMPARED_OFFERS);
  const queries = useQueries({ queries: offerIds.map(getOfferQuery) });
  const unfinishedQuery = queries.find(({ data }) => !data);
  if (offerIds.length === 0) return <MissingScreen />;
  return (
    <Screen title={t("compare.title")} scrolls={Boolean(unfinishedQuery)}>
      {unfinishedQuery ? (
        <NotLoaded query={unfinishedQuery} />
      ) : (
        <ComparisonTable offers={queries.flatMap(({ data }) => data ?? [])} />
      )}
    </Screen>
  );
}
