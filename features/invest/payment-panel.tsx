import { useQuery } from "@tanstack/react-query";
import { type ReactNode, useState } from "react";
import { FormScope, NOT_SAVED, SubmitButton, TextField, useForm } from "@/components/forms";
import { Button, Fact, ListCard, Loaded, Notice } from "@/components/ui";
import type { WorkPanelProps } from "@/features/queue";
import { useAction } from "@/hooks/use-action";
import { useFormat } from "@/hooks/use-language";
import { apiQuery } from "@/lib/api/queries";
import { request } from "@/lib/api/request";
import { ask } from "@/lib/dialog";
import { formatAccountNumber } from "@/shared/core/bank-account";
import { operationsEndpoints, type UnmatchedPayment } from "@/shared/invest/operations";
import { RedirectRefundSheet } from "./redirect-refund-sheet";
import { useOperationsText } from "./text";

function PaymentActions({ itemId, payment }: { itemId: string; payment: UnmatchedPayment }): ReactNode {
  const t = useOperationsText();
  const params = { id: itemId };

  function confirmAction(name: "assign" | "refund" | "keep"): Promise<boolean> {
    const action = t(`payment.${name}`);
    return ask({
      title: t("payment.confirmTitle", { action }),
      message: t("payment.confirmText", { amount: payment.amountHaler }),
      confirm: action,
    });
  }

  const form = useForm({
    schema: operationsEndpoints.assignPayment.body,
    initialValues: { variableSymbol: payment.suggestedSymbol ?? "" },
    async onSubmit(body) {
      if (!(await confirmAction("assign"))) return NOT_SAVED;
      return request(operationsEndpoints.assignPayment, { params, body });
    },
  });
  const refund = useAction(async () => {
    if (await confirmAction("refund")) await request(operationsEndpoints.refundPayment, { params });
  });
  const keep = useAction(async () => {
    if (await confirmAction("keep")) await request(operationsEndpoints.keepPayment, { params });
  });
  return (
    <FormScope form={form}>
      <TextField
        name="variableSymbol"
        label={t("payment.target")}
        hint={t(payment.suggestedSymbol ? "payment.suggestedHint" : "payment.targetHint")}
        keyboard="digits"
      />
      <SubmitButton label={t("payment.assign")} variant={payment.isRefundReturned ? "soft" : undefined} />
      {payment.counterpartyIban && (
        <Button
          needsNetwork
          variant="soft"
          icon="undo"
          label={t("payment.refund")}
          busy={refund.busy}
          onPress={refund.run}
        />
      )}
      {payment.canKeep && (
        <Button
          needsNetwork
          variant="soft"
          icon="business"
          label={t("payment.keep")}
          busy={keep.busy}
          onPress={keep.run}
        />
      )}
    </FormScope>
  );
}

function RedirectRefundButton({ itemId, amountHaler }: { itemId: string; amountHaler: number }): ReactNode {
  const t = useOperationsText();
  const [isSheetOpen, setSheetOpen] = useState(false);
  return (
    <>
      <Button
        needsNetwork
        icon="alt-route"
        label={t("payment.redirect.title")}
        onPress={() => setSheetOpen(true)}
      />
      {isSheetOpen && (
        <RedirectRefundSheet itemId={itemId} amountHaler={amountHaler} onClose={() => setSheetOpen(false)} />
      )}
    </>
  );
}

function PaymentStatus({ kind, isReversed, isRefundReturned, reason }: UnmatchedPayment): ReactNode {
  const t = useOperationsText();
  if (isReversed) return <Notice tone="muted" text={t("payment.outcomes.reversed")} />;
  if (kind === "deposit" || kind === "refunded" || kind === "operator")
    return <Notice tone="success" text={t(`payment.outcomes.${kind}`)} />;
  if (isRefundReturned)
    return <Notice tone="error" title={t("payment.returned.title")} text={t("payment.returned.text")} />;
  return <Notice tone="warning" title={t(`payment.reasons.${reason}`)} />;
}

export function PaymentPanel({ item, held }: WorkPanelProps): ReactNode {
  const t = useOperationsText();
  const format = useFormat();
  const missingText = t("payment.missing");
  return (
    <Loaded query={useQuery(apiQuery(operationsEndpoints.getPayment, { params: { id: item.id } }))}>
      {(payment) => (
        <>
          <PaymentStatus {...payment} />
          <ListCard>
            <Fact label={t("payment.received")} value={format.day(payment.bookedOn)} />
            <Fact label={t("payment.payer")} value={payment.counterpartyName ?? missingText} />
            <Fact
              label={t("payment.account")}
              value={payment.counterpartyIban ? formatAccountNumber(payment.counterpartyIban) : missingText}
            />
            <Fact label={t("payment.symbol")} value={payment.variableSymbol ?? missingText} />
          </ListCard>
          {held && payment.isRefundReturned && (
            <RedirectRefundButton itemId={item.id} amountHaler={payment.amountHaler} />
          )}
          {held && <PaymentActions itemId={item.id} payment={payment} />}
        </>
      )}
    </Loaded>
  );
}
