import { router } from "expo-router";
import type { ReactNode } from "react";
import { Badge, IconButton, Row, type Tone } from "@/components/ui";
import { useAction } from "@/hooks/use-action";
import { useOnline } from "@/hooks/use-connection";
import { useCommonText } from "@/hooks/use-language";
import { request } from "@/lib/api/request";
import { queryClient } from "@/lib/cache";
import { ask } from "@/lib/dialog";
import { mortgageEndpoints } from "@/shared/mortgage";
import type { CaseStatus } from "@/shared/mortgage/transitions";
import { openPlan } from "./navigation";
import { getCaseQuery } from "./queries";
import { useText } from "./text";

const STATUS_TONES: Record<CaseStatus, Tone> = {
  draft: "primary",
  submitted: "warning",
  approved: "success",
  signed: "success",
  closed: "muted",
};

export function StatusBadge({ status }: { status: CaseStatus }): ReactNode {
  const t = useText();
  return <Badge tone={STATUS_TONES[status]} label={t(`status.${status}`)} />;
}

export function PlanRow({ caseId }: { caseId: string }): ReactNode {
  const t = useText();
  return (
    <Row
      icon="record-voice-over"
      title={t("plan")}
      detail={t("negotiateDetail")}
      onPress={() => openPlan(caseId)}
    />
  );
}

export function CashbackRow({ amountCzk, detail }: { amountCzk: number; detail: string }): ReactNode {
  const t = useText();
  return (
    <Row
      icon="payments"
      tone="success"
      title={t("submission.cashback", { amount: amountCzk })}
      detail={detail}
      onPress={() => router.push("/cashback")}
    />
  );
}

export function DeleteCaseButton({ caseId }: { caseId: string }): ReactNode {
  const t = useText();
  const common = useCommonText();
  const isOnline = useOnline();
  const deletion = useAction(async () => {
    const question = { title: t("progress.deleteTitle"), message: t("progress.deleteText") };
    if (!(await ask({ ...question, confirm: common("delete"), danger: true }))) return;
    await request(mortgageEndpoints.remove, { params: { id: caseId } });
    router.dismissTo("/mortgage");
    queryClient.removeQueries({ queryKey: getCaseQuery(caseId).queryKey });
  });
  return (
    <IconButton
      icon="delete-outline"
      label={common("delete")}
      disabled={!isOnline || deletion.busy}
      onPress={deletion.run}
    />
  );
}
