import { useQuery } from "@tanstack/react-query";
import { Redirect, router, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { Bullet, Button, Card, Illustration, ListCard, LoadedScreen, Notice, Screen } from "@/components/ui";
import { AdviserActions } from "@/features/consultations";
import { useAction } from "@/hooks/use-action";
import { useCommonText, useFormat } from "@/hooks/use-language";
import { request } from "@/lib/api/request";
import { ask } from "@/lib/dialog";
import { goBack } from "@/lib/go-back";
import { retrievalEndpoints } from "@/shared/contracts";
import { isRequestOpen, type RetrievalRequest } from "@/shared/contracts/retrieval";
import { requestsQuery } from "./queries";
import { RequestRow } from "./request-parts";
import { useText } from "./text";
import { useDownload } from "./use-download";

function Step({ isDone, text, detail }: { isDone: boolean; text: string; detail?: string }): ReactNode {
  return (
    <Bullet
      text={text}
      detail={detail}
      icon={isDone ? "check-circle" : "radio-button-unchecked"}
      tone={isDone ? "success" : "muted"}
    />
  );
}

function RequestDetail({ retrieval }: { retrieval: RetrievalRequest }): ReactNode {
  const t = useText();
  const common = useCommonText();
  const format = useFormat();
  const { id, provider, contractNumber, status, sentOn, contractId, failureReason } = retrieval;
  const isOpen = isRequestOpen(retrieval);
  const download = useDownload(() => request(retrievalEndpoints.getConsent, { params: { id } }));
  const deletion = useAction(async () => {
    const question = {
      title: t("retrieval.removeTitle"),
      message: t("retrieval.removeMessage"),
      confirm: common("delete"),
      cancel: common("back"),
    };
    if (await ask({ ...question, danger: true }))
      await request(retrievalEndpoints.remove, { params: { id } }).then(goBack);
  });
  const footer = contractId ? (
    <Button label={t("retrieval.openContract")} onPress={() => router.replace(`/contracts/${contractId}`)} />
  ) : (
    status === "failed" && (
      <Button
        needsNetwork
        label={t("retrieval.tryAgain")}
        onPress={() =>
          router.replace({
            pathname: "/contracts/requests/new",
            params: { provider, contractNumber: contractNumber ?? "" },
          })
        }
      />
    )
  );

  return (
    <Screen title={t("retrieval.title")} footer={footer}>
      <Illustration icon="forward-to-inbox" tone={failureReason ? "error" : "primary"} />
      <ListCard>
        <RequestRow retrieval={retrieval} />
      </ListCard>
      {failureReason ? (
        <>
          <Notice tone="error" title={t("retrieval.failureTitle")} text={failureReason} />
          <AdviserActions topic="contract" context={t("retrieval.context", { provider })} />
        </>
      ) : (
        <Card>
          <Step
            isDone
            text={t("retrieval.steps.signed")}
            detail={format.instant(retrieval.consentSignedAt)}
          />
          <Step
            isDone={sentOn !== null}
            text={t("retrieval.steps.sent")}
            detail={sentOn ? format.day(sentOn) : undefined}
          />
          <Step isDone={!isOpen} text={t("retrieval.steps.received")} />
        </Card>
      )}
      {isOpen && <Notice icon="notifications-active" text={t("retrieval.waiting")} />}
      <Button
        needsNetwork
        variant="soft"
        icon="picture-as-pdf"
        label={t("retrieval.consent")}
        busy={download.busy}
        onPress={download.run}
      />
      <Button
        needsNetwork
        variant="plain"
        label={t(isOpen ? "retrieval.cancel" : "retrieval.remove")}
        busy={deletion.busy}
        onPress={deletion.run}
      />
    </Screen>
  );
}

export function RequestScreen(): ReactNode {
  const t = useText();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useQuery({
    ...requestsQuery,
    select: ({ items }) => items.find((item) => item.id === id) ?? null,
  });
  return (
    <LoadedScreen title={t("retrieval.title")} query={query}>
      {(retrieval) => (retrieval ? <RequestDetail retrieval={retrieval} /> : <Redirect href="/contracts" />)}
    </LoadedScreen>
  );
}
