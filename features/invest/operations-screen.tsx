import { useQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import type { ReactNode } from "react";
import {
  Divider,
  Figure,
  Hero,
  IconButton,
  ListCard,
  Loaded,
  Notice,
  Row,
  Screen,
  Section,
  Stats,
  Text,
} from "@/components/ui";
import { openRunQuery, runPreviewQuery } from "@/features/payouts";
import { useAction } from "@/hooks/use-action";
import { useFormat } from "@/hooks/use-language";
import { apiQuery } from "@/lib/api/queries";
import { request } from "@/lib/api/request";
import { shareFile } from "@/lib/device/share-file";
import { ASSET_CLASSES } from "@/shared/invest/models";
import { DISCREPANCY_KINDS, operationsEndpoints, type OperationsOverview } from "@/shared/invest/operations";
import { GapNotices } from "./gap-notices";
import { useOperationsText } from "./text";

function SummaryHero({ unmatchedCount, pendingInstructionCount }: OperationsOverview): ReactNode {
  const t = useOperationsText();
  const format = useFormat();
  const { data: preview } = useQuery(runPreviewQuery);
  return (
    <Hero>
      <Text variant="detail" color="on-hero">
        {t("readyToPay")}
      </Text>
      <Figure color="on-hero" value={preview ? format.haler(preview.total.amountHaler) : "…"} />
      <Divider className="my-1 bg-white/25" />
      <Stats
        onHero
        items={[
          { label: t("waitingOrders"), value: format.number(pendingInstructionCount) },
          { label: t("unmatched"), value: format.number(unmatchedCount) },
        ]}
      />
    </Hero>
  );
}

function DailyRoutine({ lastStatement, unmatchedCount, fundCount, pricesOn }: OperationsOverview): ReactNode {
  const t = useOperationsText();
  const { data: openRun } = useQuery(openRunQuery);
  const noPricesText = t(fundCount < ASSET_CLASSES.length ? "market.noFunds" : "market.noPrices");
  return (
    <Section title={t("routine")}>
      <ListCard>
        <Row
          icon="account-balance"
          title={t("statement.title")}
          detail={
            lastStatement ? t("statement.importedTo", { day: lastStatement.closingOn }) : t("statement.none")
          }
          onPress={() => router.push("/staff/operations/statement")}
        />
        {unmatchedCount > 0 && (
          <Row
            icon="help-outline"
            tone="warning"
            title={t("unmatched")}
            detail={t("unmatchedHint")}
            onPress={() => router.dismissTo("/staff")}
          />
        )}
        <Row
          icon="show-chart"
          title={t("market.title")}
          detail={pricesOn ? t("market.pricesOn", { day: pricesOn }) : noPricesText}
          onPress={() => router.push("/staff/operations/market-data")}
        />
        <Row
          icon="payments"
          tone={openRun ? "warning" : "primary"}
          title={t("payoutRun")}
          detail={t(openRun ? "runOpen" : "runHint")}
          onPress={() => router.push("/staff/operations/payouts")}
        />
      </ListCard>
    </Section>
  );
}

function DiscrepancyNotices({ discrepanciesHaler }: OperationsOverview): ReactNode {
  const t = useOperationsText();
  return DISCREPANCY_KINDS.filter((kind) => discrepanciesHaler[kind] > 0).map((kind) => (
    <Notice
      key={kind}
      tone="warning"
      title={t("discrepancies.title", { amount: discrepanciesHaler[kind] })}
      text={t(`discrepancies.${kind}`)}
    />
  ));
}

function OrdersRow({ date, netHaler }: OperationsOverview["tradeDays"][number]): ReactNode {
  const t = useOperationsText();
  const format = useFormat();
  const download = useAction(
    async () => shareFile(await request(operationsEndpoints.downloadOrders, { params: { date } })),
    { changesData: false },
  );
  return (
    <Row
      icon="swap-horiz"
      title={format.day(date)}
      detail={t(netHaler < 0 ? "orders.sell" : "orders.buy", { amount: Math.abs(netHaler) })}
      trailing={
        <IconButton
          icon="download"
          color="primary"
          className="bg-primary-soft"
          label={t("orders.download", { day: date })}
          disabled={download.busy}
          onPress={download.run}
        />
      }
    />
  );
}

export function OperationsScreen(): ReactNode {
  const t = useOperationsText();
  return (
    <Screen title={t("title")}>
      <Loaded query={useQuery(apiQuery(operationsEndpoints.getOverview))}>
        {(overview) => (
          <>
            <SummaryHero {...overview} />
            {!overview.hasBankAccount && <Notice tone="error" text={t("noBankAccount")} />}
            <GapNotices gaps={overview.gaps} />
            <DiscrepancyNotices {...overview} />
            <DailyRoutine {...overview} />
            <Section title={t("orders.title")}>
              {overview.tradeDays.length === 0 ? (
                <Notice tone="muted" text={t("orders.empty")} />
              ) : (
                <ListCard>
                  {overview.tradeDays.map((tradeDay) => (
                    <OrdersRow key={tradeDay.date} {...tradeDay} />
                  ))}
                </ListCard>
              )}
            </Section>
            {overview.shortfallHaler > 0 && (
              <Notice tone="muted" text={t("shortfall", { amount: overview.shortfallHaler })} />
            )}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
