import { useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { FormScreen, useForm } from "@/components/forms";
import { Hero, ListCard, Loaded, Notice, Row, Stats, Text } from "@/components/ui";
import { ReauthenticationFields } from "@/features/accounts";
import { useFormat } from "@/hooks/use-language";
import { shareDownload } from "@/lib/device/share-download";
import { goBack } from "@/lib/go-back";
import { type DataSummary, privacyEndpoints } from "@/shared/privacy";
import { dataSummaryQuery } from "./queries";
import { useText } from "./text";

const BYTES_PER_MEGABYTE = 1_000_000;
/** An allowance for the JSON records, whose size is not known before the export. */
const RECORDS_MEGABYTES = 0.1;

function ExportHero({ summary }: { summary: DataSummary }): ReactNode {
  const t = useText();
  const format = useFormat();
  const size = format.number(summary.fileByteCount / BYTES_PER_MEGABYTE + RECORDS_MEGABYTES, 1);
  return (
    <Hero className="gap-3">
      <Text variant="title" color="on-hero">
        {t("export.heading")}
      </Text>
      <Stats
        onHero
        items={[
          { label: t("export.fileCount"), value: format.number(summary.fileCount) },
          { label: t("export.size"), value: t("export.megabytes", { size }) },
        ]}
      />
    </Hero>
  );
}

export function ExportScreen(): ReactNode {
  const t = useText();
  const form = useForm({
    schema: privacyEndpoints.exportData.body,
    initialValues: { password: "", code: "" },
    async onSubmit(body) {
      await shareDownload(privacyEndpoints.exportData, { body });
      goBack();
    },
    changesData: false,
  });
  return (
    <FormScreen brief form={form} title={t("export.title")} submitLabel={t("export.submit")}>
      <Loaded query={useQuery(dataSummaryQuery)}>{(summary) => <ExportHero summary={summary} />}</Loaded>
      <ListCard>
        <Row icon="list-alt" title={t("export.records.title")} detail={t("export.records.text")} />
        <Row icon="description" title={t("export.files.title")} detail={t("export.files.text")} />
      </ListCard>
      <Notice icon="lock-open" text={t("export.warning")} />
      <ReauthenticationFields />
    </FormScreen>
  );
}
