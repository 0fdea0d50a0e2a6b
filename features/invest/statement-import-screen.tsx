import type { ReactNode } from "react";
import {
  Badge,
  Divider,
  EmptyState,
  Figure,
  Hero,
  type IconName,
  ListCard,
  Notice,
  Row,
  Section,
  Stats,
  Text,
  type Tone,
} from "@/components/ui";
import { useFormat } from "@/hooks/use-language";
import { request } from "@/lib/api/request";
import { type MovementKind, operationsEndpoints, type StatementReport } from "@/shared/invest/operations";
import { FileImportScreen } from "./file-import-screen";
import { GapNotices } from "./gap-notices";
import { useOperationsText } from "./text";

const KIND_STYLES: Record<MovementKind, { icon: IconName; tone: Tone }> = {
  deposit: { icon: "south-west", tone: "success" },
  unmatched: { icon: "help-outline", tone: "warning" },
  refunded: { icon: "undo", tone: "muted" },
  operator: { icon: "business", tone: "muted" },
  reversal: { icon: "undo", tone: "warning" },
  payout: { icon: "north-east", tone: "primary" },
  returnedPayout: { icon: "keyboard-return", tone: "warning" },
  duplicatePayout: { icon: "error-outline", tone: "error" },
  custodian: { icon: "swap-horiz", tone: "primary" },
  otherDebit: { icon: "receipt", tone: "muted" },
};

function StatementPreview({ report }: { report: StatementReport }): ReactNode {
  const t = useOperationsText();
  const format = useFormat();
  return (
    <>
      <Hero>
        <Text variant="detail" color="on-hero">
          {t("statement.balanceOn", { day: report.closingOn })}
        </Text>
        <Figure color="on-hero" value={format.haler(report.closingHaler)} />
        <Badge tone="on-hero" icon="check" label={t("statement.balanced")} />
        <Divider className="my-1 bg-white/25" />
        <Stats
          onHero
          items={[
            {
              label: t("statement.openingOn", { day: report.openingOn }),
              value: format.haler(report.openingHaler),
            },
            { label: t("statement.knownRows"), value: format.number(report.knownRowCount) },
          ]}
        />
      </Hero>
      <GapNotices gaps={report.gaps} />
      {report.unpaid.count > 0 && (
        <Notice
          tone="warning"
          title={t("statement.unpaid", report.unpaid)}
          text={t("statement.unpaidText")}
        />
      )}
      {report.kinds.length === 0 ? (
        <Notice text={t("statement.noNewRows")} />
      ) : (
        <Section title={t("statement.newRows")}>
          <ListCard>
            {report.kinds.map(({ kind, count, amountHaler }) => (
              <Row
                key={kind}
                {...KIND_STYLES[kind]}
                title={t(`statement.kinds.${kind}`)}
                detail={t("statement.rowCount", { count })}
                value={format.haler(amountHaler)}
              />
            ))}
          </ListCard>
        </Section>
      )}
    </>
  );
}

export function StatementImportScreen(): ReactNode {
  const t = useOperationsText();
  return (
    <FileImportScreen
      title={t("statement.title")}
      instructions={
        <EmptyState icon="account-balance" title={t("statement.heading")} text={t("statement.text")} />
      }
      previewFile={(file) =>
        request(operationsEndpoints.importStatement, { files: [file], body: { mode: "preview" } })
      }
      importFile={(file) =>
        request(operationsEndpoints.importStatement, { files: [file], body: { mode: "import" } })
      }
      renderReport={(report) => <StatementPreview report={report} />}
    />
  );
}
