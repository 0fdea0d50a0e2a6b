import { useQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import { Fragment, type ReactNode } from "react";
import { View } from "react-native";
import { Bars } from "@/components/charts/bars";
import {
  Button,
  Card,
  Figure,
  Icon,
  Illustration,
  LoadedScreen,
  Notice,
  Screen,
  Section,
  Text,
} from "@/components/ui";
import { AdviserActions } from "@/features/consultations";
import { OfferCard } from "@/features/insurance";
import { useFormat } from "@/hooks/use-language";
import { usePalette } from "@/hooks/use-palette";
import { apiQuery } from "@/lib/api/queries";
import { type Contract, contractEndpoints } from "@/shared/contracts";
import { GOOD_CONTRACT_RULE, type InspectionReport, shouldHeadlineSaving } from "@/shared/contracts/report";
import { pragueDay } from "@/shared/core/days";
import { ContractLoader } from "./contract-loader";
import { useContractTitle } from "./contract-row";
import { FindingCard } from "./finding-card";
import { ComparisonPrompt, InspectorStatusCard } from "./inspector-status";
import { NoticeDeadlineCard } from "./notice-card";
import { usePageSheet } from "./page-viewer";
import { useText } from "./text";

function Verdict({ name, report }: { name: string; report: InspectionReport }): ReactNode {
  const t = useText();
  const format = useFormat();
  const { findings, savingsPerYear, publishedAt } = report;
  const showsSaving = shouldHeadlineSaving(report);
  const issueCount = findings.filter(({ severity }) => severity !== "info").length;
  const isGood = findings.some(({ rule }) => rule === GOOD_CONTRACT_RULE);
  const headline =
    issueCount > 0
      ? t("report.issues", { count: issueCount })
      : t(isGood ? "report.good" : "report.notAssessed");
  return (
    <View className="gap-0.5">
      {isGood && issueCount === 0 && (
        <View className="pb-4">
          <Illustration icon="verified" tone="success" />
        </View>
      )}
      <Text variant="detail" color="muted">
        {showsSaving ? t("report.saving", { name }) : name}
      </Text>
      {showsSaving ? (
        <Figure value={format.money(savingsPerYear)} unit={t("perYear")} />
      ) : (
        <Text variant="title">{headline}</Text>
      )}
      {publishedAt && (
        <View className="flex-row items-center gap-1.5">
          <Icon name="verified" size={18} color="success" />
          <Text variant="detail" color="muted" className="flex-1">
            {t("report.checked", { day: pragueDay(new Date(publishedAt)) })}
          </Text>
        </View>
      )}
    </View>
  );
}

/** States both prices and no saving, because a property offer lacks the liability cover that a contract may bundle. */
function UpgradePrice({ contract, report }: { contract: Contract; report: InspectionReport }): ReactNode {
  const t = useText();
  const { premium, category, fields } = contract;
  const upgrade = report.offers.find(({ role }) => role === "upgrade");
  if (!upgrade || premium === null) return null;
  const hasBundledLiability = category === "property" && Number(fields.liability) > 0;
  return (
    <Notice
      icon="verified-user"
      title={t("report.upgradePrice", { amount: upgrade.yearlyPremium })}
      text={t(hasBundledLiability ? "report.premiumWithLiability" : "report.premium", { amount: premium })}
    />
  );
}

function PriceBars({ premiumCzk, savingCzk }: { premiumCzk: number; savingCzk: number }): ReactNode {
  const t = useText();
  const format = useFormat();
  const palette = usePalette();
  const marketCzk = premiumCzk - savingCzk;
  const bars = [
    {
      label: t("report.currentPrice"),
      size: premiumCzk,
      value: format.money(premiumCzk),
      color: palette.muted,
    },
    { label: t("report.marketPrice"), size: marketCzk, value: format.money(marketCzk) },
  ];
  return (
    <Card>
      <Bars bars={bars} />
    </Card>
  );
}

/** An offer that only matches the present cover does not fit the client when an upgrade precedes it. */
function BetterOffers({
  premium,
  report,
}: Pick<Contract, "premium"> & { report: InspectionReport }): ReactNode {
  const t = useText();
  const { offers, offerStartDate, savingsPerYear } = report;
  if (offers.length === 0 || !offerStartDate) return null;
  return (
    <Section title={t("report.offers")}>
      {premium !== null && shouldHeadlineSaving(report) && (
        <PriceBars premiumCzk={premium} savingCzk={savingsPerYear} />
      )}
      {offers.map((offer, index) => (
        <Fragment key={offer.id}>
          {offer.role !== offers[index - 1]?.role && (
            <Text variant="eyebrow" color="primary">
              {t(`report.roles.${offer.role}`)}
            </Text>
          )}
          <OfferCard offer={{ ...offer, fits: offer.fits && offer.role === offers[0]?.role }} />
        </Fragment>
      ))}
      <Text variant="caption" color="muted">
        {t("report.offersNote", { day: offerStartDate })}
      </Text>
    </Section>
  );
}

function Report({ contract, report }: { contract: Contract; report: InspectionReport }): ReactNode {
  const t = useText();
  const name = useContractTitle(contract);
  const [openPage, pageSheet] = usePageSheet(contract);
  const [bestOffer] = report.offers;
  const footer = bestOffer ? (
    <Button label={t("report.seeOffer")} onPress={() => router.push(`/offers/${bestOffer.id}`)} />
  ) : (
    contract.mortgageCaseId && (
      <Button
        label={t("detail.mortgage")}
        onPress={() => router.push(`/mortgage/${contract.mortgageCaseId}`)}
      />
    )
  );
  return (
    <Screen title={t("report.title")} footer={footer}>
      <Verdict name={name} report={report} />
      <UpgradePrice contract={contract} report={report} />
      {report.findings.map((finding, index) => (
        <FindingCard key={index} finding={finding} onOpenPage={openPage} />
      ))}
      <BetterOffers premium={contract.premium} report={report} />
      <ComparisonPrompt contract={contract} />
      <NoticeDeadlineCard contract={contract} />
      <AdviserActions
        topic="contract"
        context={t("report.context", { name: [name, contract.provider].filter(Boolean).join(", ") })}
      />
      {pageSheet}
    </Screen>
  );
}

function PublishedReport({ contract }: { contract: Contract }): ReactNode {
  const t = useText();
  const query = useQuery({
    ...apiQuery(contractEndpoints.getReport, { params: { id: contract.id } }),
    staleTime: 0,
  });
  return (
    <LoadedScreen title={t("report.title")} query={query}>
      {(report) => <Report contract={contract} report={report} />}
    </LoadedScreen>
  );
}

export function ReportScreen(): ReactNode {
  const t = useText();
  return (
    <ContractLoader>
      {(contract) =>
        contract.inspectorStatus === "ready" ? (
          <PublishedReport contract={contract} />
        ) : (
          <Screen title={t("report.title")}>
            <InspectorStatusCard contract={contract} />
            <NoticeDeadlineCard contract={contract} />
          </Screen>
        )
      }
    </ContractLoader>
  );
}
