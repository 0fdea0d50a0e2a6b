import { useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import {
  Badge,
  Bullet,
  Button,
  Card,
  Figure,
  Hero,
  IconButton,
  ListCard,
  LoadedScreen,
  ProgressBar,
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
      await request(payoutEndpoints.downloadFile, {
        params: { id: runId, number: file.number },
        body: { isRepeat: file.isDownloaded },
      }),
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
    const question = {
      title: t("run.confirmTitle"),
      message: t("run.confirmText"),
      confirm: t("run.confirm"),
    };
    if (!(await ask(question))) return;
    await request(payoutEndpoints.confirmRun, { params: { id } });
    toast(t("run.confirmed"));
  });
  const downloadedCount = files.filter((file) => file.isDownloaded).length;
  const progressLabel = t("run.progress", { downloaded: downloadedCount, total: files.length });
  const footer = (
    <>
      <Button
        needsNetwork
        label={t("run.confirm")}
        disabled={downloadedCount < files.length}
        busy={confirmRun.busy}
        onPress={confirmRun.run}
      />
      {downloadedCount === 0 && (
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
        <ProgressBar
          tone="on-hero"
          label={progressLabel}
          percent={(100 * downloadedCount) / Math.max(1, files.length)}
        />
        <Text variant="detail" color="on-hero">
          {progressLabel}
        </Text>
      </Hero>
      {files.length > 0 && (
        <Section title={t("run.files")}>
          <ListCard>
            {files.map((file) => (
              <FileRow key={file.number} runId={id} file={file} />
            ))}
          </ListCard>
        </Section>
      )}
      <Section title={t("run.steps.title")}>
        <Card>
          <Bullet icon="download" tone="primary" text={t("run.steps.download")} />
          <Bullet icon="account-balance" tone="primary" text={t("run.steps.send")} />
          <Bullet icon="done-all" tone="primary" text={t("run.steps.confirm")} />
        </Card>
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
