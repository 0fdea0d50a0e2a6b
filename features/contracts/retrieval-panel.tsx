import { useQuery } from "@tanstack/react-query";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import * as z from "zod";
import { TextField, useForm } from "@/components/forms";
import { FormSheet } from "@/components/forms/form-sheet";
import { Button, Fact, IconButton, ListCard, Loaded, Notice, Row } from "@/components/ui";
import type { WorkPanelProps } from "@/features/queue";
import { useOnline } from "@/hooks/use-connection";
import { useFormat } from "@/hooks/use-language";
import { apiQuery } from "@/lib/api/queries";
import { request } from "@/lib/api/request";
import type { PickedFile } from "@/lib/device/pick-file";
import { retrievalEndpoints } from "@/shared/contracts";
import type { RetrievalRequest } from "@/shared/contracts/retrieval";
import { REQUIRED, says } from "@/shared/core/problems";
import { insurersQuery } from "./queries";
import { ReplyFilesField } from "./reply-files-field";
import { RequestRow } from "./request-parts";
import { useText } from "./text";
import { useDownload } from "./use-download";

const replySchema = z.object({
  files: z.array(z.custom<PickedFile>()).refine((files) => files.length > 0, says(REQUIRED)),
});

interface ActionSheetProps {
  params: { id: string };
  onClose: () => void;
}

interface SendSheetProps extends ActionSheetProps {
  knownEmail: string;
  onSent: (email: string) => void;
}

function SendSheet({ params, onClose, knownEmail, onSent }: SendSheetProps): ReactNode {
  const t = useText();
  const form = useForm({
    schema: retrievalEndpoints.send.body,
    initialValues: { email: knownEmail },
    async onSubmit(body, idempotencyKey) {
      await request(retrievalEndpoints.send, { params, body, idempotencyKey });
      onSent(body.email);
      onClose();
    },
  });
  return (
    <FormSheet form={form} title={t("staff.send")} submitLabel={t("staff.send")} onClose={onClose}>
      <TextField name="email" keyboard="email" label={t("staff.insurerEmail")} />
    </FormSheet>
  );
}

function ReceiveSheet({ params, onClose }: ActionSheetProps): ReactNode {
  const t = useText();
  const form = useForm({
    schema: replySchema,
    initialValues: { files: [] },
    onSubmit: ({ files }) => request(retrievalEndpoints.receive, { params, files }).then(onClose),
  });
  return (
    <FormSheet form={form} title={t("staff.receive")} submitLabel={t("staff.receive")} onClose={onClose}>
      <ReplyFilesField name="files" />
    </FormSheet>
  );
}

function FailSheet({ params, onClose }: ActionSheetProps): ReactNode {
  const t = useText();
  const form = useForm({
    schema: retrievalEndpoints.fail.body,
    initialValues: { reason: "" },
    onSubmit: (body) => request(retrievalEndpoints.fail, { params, body }).then(onClose),
  });
  return (
    <FormSheet form={form} title={t("staff.fail")} submitLabel={t("staff.fail")} onClose={onClose}>
      <TextField name="reason" keyboard="long" label={t("staff.failureReason")} />
    </FormSheet>
  );
}

function RetrievalActions({
  params,
  retrieval,
}: {
  params: { id: string };
  retrieval: RetrievalRequest;
}): ReactNode {
  const t = useText();
  const [openSheet, setOpenSheet] = useState<"send" | "receive" | "fail">();
  const [sentEmail, setSentEmail] = useState<string>();
  const insurer = useQuery(insurersQuery).data?.items.find(({ name }) => name === retrieval.provider);
  const sheetProps = { params, onClose: () => setOpenSheet(undefined) };
  const isSent = retrieval.status === "sent";
  return (
    <>
      {sentEmail && <Notice tone="success" text={t("staff.sent", { email: sentEmail })} />}
      {isSent ? (
        <Button icon="upload-file" label={t("staff.receive")} onPress={() => setOpenSheet("receive")} />
      ) : (
        <Button icon="send" label={t("staff.send")} onPress={() => setOpenSheet("send")} />
      )}
      <View className="flex-row flex-wrap justify-center">
        {isSent && (
          <Button variant="plain" label={t("staff.sendAgain")} onPress={() => setOpenSheet("send")} />
        )}
        <Button variant="plain" label={t("staff.fail")} onPress={() => setOpenSheet("fail")} />
      </View>
      {openSheet === "send" && (
        <SendSheet {...sheetProps} knownEmail={sentEmail ?? insurer?.email ?? ""} onSent={setSentEmail} />
      )}
      {openSheet === "receive" && <ReceiveSheet {...sheetProps} />}
      {openSheet === "fail" && <FailSheet {...sheetProps} />}
    </>
  );
}

function ConsentRow({ params }: { params: { id: string } }): ReactNode {
  const t = useText();
  const isOnline = useOnline();
  const download = useDownload(() => request(retrievalEndpoints.getConsentForAdviser, { params }));
  const name = t("retrieval.consent");
  const downloadButton = (
    <IconButton
      icon="download"
      color="primary"
      label={t("files.download", { name })}
      disabled={!isOnline || download.busy}
      onPress={download.run}
    />
  );
  return <Row icon="picture-as-pdf" title={name} trailing={downloadButton} />;
}

export function RetrievalPanel({ item, held }: WorkPanelProps): ReactNode {
  const t = useText();
  const format = useFormat();
  const params = { id: item.id };
  const query = useQuery(apiQuery(retrievalEndpoints.getForAdviser, { params }));
  return (
    <Loaded query={query}>
      {(retrieval) => (
        <>
          <ListCard>
            <RequestRow retrieval={retrieval} />
            <Fact label={t("staff.signedAt")} value={format.instant(retrieval.consentSignedAt)} />
            {retrieval.sentOn && <Fact label={t("staff.sentOn")} value={format.day(retrieval.sentOn)} />}
            <ConsentRow params={params} />
          </ListCard>
          {retrieval.failureReason && <Notice tone="error" text={retrieval.failureReason} />}
          {held && <RetrievalActions params={params} retrieval={retrieval} />}
        </>
      )}
    </Loaded>
  );
}
