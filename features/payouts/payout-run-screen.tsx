import { useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import {
  Badge,
  Button,
  Figure,
  Hero,
  IconButton,
  ListCard,
  LoadedScreen,
  Notice,
  Row,
  Screen,
  Section,
  Text,
} from "@/components/ui";
import { useAction } from "@/hooks/use-action";
import { useFormat } from "@/hooks/use-language";
import { request } from "@/lib/api/request";
import { shareFile } from "@/lib/device/share-file";
import { ask } from "@/lib/dialog";
import { toast } from "@/lib/toast";
import { sum } from "@/shared/core/money";
import { calculateTotal, payoutEndpoints } from "@/shared/payouts";
import type { PayoutRun } from "@/shared/payouts/payout-run";
import { openRunQuery } from "./queries";
import { RunPreviewScreen } from "./run-preview-screen";
import { useText } from "./text";

function FileRow({ runId, file }: { runId: string; file: PayoutRun["files"][number] }): ReactNode {
  const t = useText();
  const format = useFormat();
  const download = useAction(async () => {
    const question = {
      title: t("run.againTitle"),
      message: t("run.againText"),
      confirm: t("run.again"),
      danger: true,
    };
    if (file.isDownloaded && !(await ask(question))) return;
    await shareFile(
      await request(payoutEndpoints.downloadFile, { params: { id: runId, number: file.number } }),
    );
  });
  return (
    <Row
      icon="description"
      tone={file.isDownloaded ? "success" : "primary"}
      title={t("run.file", { number: file.number })}
      detail={`${t("paymentCount", file)} · ${format.haler(file.amountHaler)}`}
      trailing={
        <IconButton
          icon="download"
          color="primary"
          className="bg-primary-soft"
          label={t("run.download", { number: file.number })}
          disabled={download.busy}
          onPress={download.run}
        />
      }
    >
      {file.isDownloaded && (
        <Badge tone="success" icon="check" className="mt-1" label={t("run.downloaded")} />
      )}
    </Row>
  );
}

function OpenRunScreen({ id, createdOn, files }: PayoutRun): ReactNode {
  const t = useText();
  const format = useFormat();
  const cancelRun = useAction(() => request(payoutEndpoints.cancelRun, { params: { id } }));
  const confirmRun = useAction(async () => {
    if (
      !(await ask({ title: t("run.confirmTitle"), message: t("run.confirmText"), confirm: t("run.confirm") }))
    )
      return;
    await request(payoutEndpoints.confirmRun, { params: { id } });
    toast(t("run.confirmed"));
  });
  const footer = (
    <>
      <Button
        needsNetwork
        label={t("run.confirm")}
        disabled={files.some((file) => !file.isDownloaded)}
        busy={confirmRun.busy}
        onPress={confirmRun.run}
      />
      {!files.some((file) => file.isDownloaded) && (
        <Button
          needsNetwork
          variant="plain"
          label={t("run.cancel")}
          busy={cancelRun.busy}
          onPress={cancelRun.run}
        />
      )}
    </>
  );
  return (
    <Screen title={t("run.title")} footer={footer}>
      <Hero>
        <Text variant="detail" color="on-hero">
          {t("run.open", { day: createdOn })}
        </Text>
        <Figure color="on-hero" value={format.haler(calculateTotal(files).amountHaler)} />
        <Text variant="detail" color="on-hero">
          {t("paymentCount", { count: sum(files.map((file) => file.count)) })}
        </Text>
      </Hero>
      <Notice text={t("run.instructions")} />
      <Section title={t("run.files")}>
        <ListCard>
          {files.map((file) => (
            <FileRow key={file.number} runId={id} file={file} />
          ))}
        </ListCard>
      </Section>
    </Screen>
  );
}

export function PayoutRunScreen(): ReactNode {
  const t = useText();
  return (
    <LoadedScreen title={t("run.title")} query={useQuery(openRunQuery)}>
      {(run) => (run ? <OpenRunScreen {...run} /> : <RunPreviewScreen />)}
    </LoadedScreen>
  );
}
