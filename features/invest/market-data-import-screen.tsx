import type { ReactNode } from "react";
import { Figure, Hero, Intro, ListCard, Notice, Row, Text } from "@/components/ui";
import { useFormat } from "@/hooks/use-language";
import { request } from "@/lib/api/request";
import { type MarketDataReport, operationsEndpoints } from "@/shared/invest/operations";
import { FileImportScreen } from "./file-import-screen";
import { useOperationsText } from "./text";
import { usePriceFormat } from "./use-price-format";

const FILE_KINDS = [
  { kind: "prices", icon: "show-chart" },
  { kind: "dividends", icon: "autorenew" },
  { kind: "funds", icon: "donut-large" },
] as const;

function FormatGuide(): ReactNode {
  const t = useOperationsText();
  return (
    <>
      <Intro title={t("market.heading")} text={t("market.text")} />
      <ListCard>
        {FILE_KINDS.map(({ kind, icon }) => (
          <Row
            key={kind}
            icon={icon}
            title={t(`market.kinds.${kind}`)}
            detail={t(`market.headers.${kind}`)}
          />
        ))}
      </ListCard>
    </>
  );
}

function MarketDataPreview({ kind, rowCount, changedRowCount, rows, outliers }: MarketDataReport): ReactNode {
  const t = useOperationsText();
  const format = useFormat();
  const formatPrice = usePriceFormat();
  return (
    <>
      <Hero>
        <Text variant="detail" color="on-hero">
          {t(`market.kinds.${kind}`)}
        </Text>
        <Figure
          color="on-hero"
          value={format.number(changedRowCount)}
          unit={t("market.changed", { total: rowCount })}
        />
      </Hero>
      {outliers.length > 0 && (
        <Notice tone="warning" title={t("market.outliers")}>
          {outliers.map((outlier) => (
            <Text key={outlier.symbol + outlier.date} variant="detail">
              {t(kind === "prices" ? "market.priceOutlier" : "market.dividendOutlier", outlier)}
            </Text>
          ))}
        </Notice>
      )}
      {rows.length > 0 && (
        <ListCard>
          {rows.map(({ symbol, name, date, value }) => (
            <Row
              key={symbol + date}
              title={symbol}
              detail={date ? format.day(date) : name}
              value={kind === "funds" ? format.rate(value) : t("market.czk", { amount: formatPrice(value) })}
            />
          ))}
        </ListCard>
      )}
    </>
  );
}

export function MarketDataImportScreen(): ReactNode {
  const t = useOperationsText();
  const outlierQuestion = {
    title: t("market.confirmTitle"),
    message: t("market.confirmText"),
    confirm: t("market.confirm"),
    danger: true,
  };
  return (
    <FileImportScreen
      title={t("market.title")}
      instructions={<FormatGuide />}
      previewFile={(file) =>
        request(operationsEndpoints.importMarketData, { files: [file], body: { mode: "preview" } })
      }
      getConfirmation={({ outliers }) => (outliers.length > 0 ? outlierQuestion : undefined)}
      importFile={(file, { outliers }) =>
        request(operationsEndpoints.importMarketData, {
          files: [file],
          body: { mode: outliers.length > 0 ? "importWithOutliers" : "import" },
        })
      }
      renderReport={(report) => <MarketDataPreview {...report} />}
    />
  );
}
