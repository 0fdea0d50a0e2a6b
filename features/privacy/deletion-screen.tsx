import { useQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { FormScope, SubmitButton, useForm } from "@/components/forms";
import { Button, Illustration, Intro, ListCard, LoadedScreen, Row, Screen } from "@/components/ui";
import { ReauthenticationFields } from "@/features/accounts";
import { request } from "@/lib/api/request";
import { endSession } from "@/lib/session";
import { toast } from "@/lib/toast";
import { type DataSummary, privacyEndpoints } from "@/shared/privacy";
import { DeletionEffects } from "./deletion-effects";
import { dataSummaryQuery } from "./queries";
import { useText } from "./text";

function BlockedDeletion(): ReactNode {
  const t = useText();
  return (
    <Screen
      title={t("deletion.title")}
      footer={<Button label={t("deletion.blocked.action")} onPress={() => router.dismissTo("/invest")} />}
    >
      <Illustration icon="savings" tone="warning" />
      <Intro title={t("deletion.blocked.title")} text={t("deletion.blocked.text")} />
      <ListCard>
        <Row
          icon="account-balance"
          title={t("deletion.blocked.account")}
          detail={t("deletion.blocked.accountText")}
          onPress={() => router.push("/profile/payout-account")}
        />
        <Row
          icon="trending-up"
          title={t("deletion.blocked.close")}
          detail={t("deletion.blocked.closeText")}
        />
        <Row icon="schedule" title={t("deletion.blocked.wait")} detail={t("deletion.blocked.waitText")} />
      </ListCard>
    </Screen>
  );
}

function DeletionOverview({ summary }: { summary: DataSummary }): ReactNode {
  const t = useText();
  return (
    <Screen
      title={t("deletion.title")}
      footer={
        <Button
          variant="danger"
          label={t("deletion.continue")}
          onPress={() => router.push("/profile/delete/confirm")}
        />
      }
    >
      <Intro title={t("deletion.heading")} />
      <DeletionEffects summary={summary} />
      <ListCard>
        <Row
          icon="download"
          title={t("deletion.downloadFirst")}
          detail={t("deletion.downloadFirstDetail")}
          onPress={() => router.push("/profile/export")}
        />
      </ListCard>
    </Screen>
  );
}

export function DeletionScreen(): ReactNode {
  const t = useText();
  return (
    <LoadedScreen title={t("deletion.title")} query={useQuery(dataSummaryQuery)}>
      {(summary) =>
        summary.hasMoneyWithOperator ? <BlockedDeletion /> : <DeletionOverview summary={summary} />
      }
    </LoadedScreen>
  );
}

export function ConfirmDeletionScreen(): ReactNode {
  const t = useText();
  const form = useForm({
    schema: privacyEndpoints.deleteAccount.body,
    initialValues: { password: "", code: "" },
    async onSubmit(body) {
      await request(privacyEndpoints.deleteAccount, { body });
      await endSession();
      toast(t("deletion.done"));
    },
    changesData: false,
  });
  return (
    <FormScope form={form}>
      <Screen
        refreshable={false}
        title={t("deletion.title")}
        footer={<SubmitButton variant="danger" icon="delete-forever" label={t("deletion.submit")} />}
      >
        <Illustration icon="delete-forever" tone="error" />
        <Intro title={t("deletion.question")} text={t("deletion.questionText")} />
        <ReauthenticationFields />
      </Screen>
    </FormScope>
  );
}
