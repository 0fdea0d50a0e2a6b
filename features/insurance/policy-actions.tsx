import { useQuery } from "@tanstack/react-query";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { TextField, useForm } from "@/components/forms";
import { FormSheet } from "@/components/forms/form-sheet";
import { Button, Card, Fact, ListCard, Notice, Text } from "@/components/ui";
import { meQuery } from "@/features/accounts";
import { useAction } from "@/hooks/use-action";
import { useToday } from "@/hooks/use-connection";
import { useCommonText } from "@/hooks/use-language";
import { request } from "@/lib/api/request";
import { ask } from "@/lib/dialog";
import { goBack } from "@/lib/go-back";
import type { User } from "@/shared/accounts";
import { isReversedByCancelling } from "@/shared/cashback";
import { insuranceEndpoints, type Policy } from "@/shared/insurance";
import { calculateCoverEnd } from "@/shared/insurance/termination";
import { useText } from "./text";

/** Describes what ending `policy` today does to its cashback. Returns "" when it earned none. */
function useCashbackEffect({ status, createdOn, cashbackCzk }: Policy): string {
  const t = useText();
  const entry = { status: status === "pending" ? "pending" : "confirmed", orderedOn: createdOn } as const;
  const isReversed = isReversedByCancelling(entry, useToday());
  if (cashbackCzk === 0) return "";
  return t(isReversed ? "cancel.cashbackLost" : "cancel.cashbackKept", { amount: cashbackCzk });
}

function useCancellationTexts(policy: Policy): { label: string; effects: string[] } {
  const t = useText();
  const coverEnd = calculateCoverEnd(policy, useToday());
  const cashbackEffect = useCashbackEffect(policy);
  if (policy.source === "uploaded") return { label: t("cancel.markEnded"), effects: [t("cancel.uploaded")] };
  if (!coverEnd) return { label: t("cancel.order"), effects: [t("cancel.pending"), cashbackEffect] };
  const carWarning = policy.category === "car" ? t("cancel.carWarning") : "";
  return {
    label: t("cancel.policy"),
    effects: [t("cancel.active", { day: coverEnd }), carWarning, cashbackEffect],
  };
}

export function CancelButton({ policy }: { policy: Policy }): ReactNode {
  const t = useText();
  const { label, effects } = useCancellationTexts(policy);
  const cancellation = useAction(async () => {
    const message = effects.filter(Boolean).join("\n\n");
    const isConfirmed = await ask({
      title: t("cancel.title"),
      message,
      confirm: label,
      cancel: t("cancel.keep"),
      danger: true,
    });
    if (isConfirmed) await request(insuranceEndpoints.cancelPolicy, { params: { id: policy.id } });
  });
  return (
    <Button
      needsNetwork
      variant={policy.source === "uploaded" ? "soft" : "danger"}
      icon="event-busy"
      label={label}
      busy={cancellation.busy}
      onPress={cancellation.run}
    />
  );
}

export function DeleteButton({ policy }: { policy: Policy }): ReactNode {
  const t = useText();
  const label = useCommonText()("delete");
  const deletion = useAction(async () => {
    const isConfirmed = await ask({
      title: t("elsewhere.deleteTitle"),
      message: t("elsewhere.deleteText"),
      confirm: label,
      danger: true,
    });
    if (!isConfirmed) return;
    await request(insuranceEndpoints.deleteUploadedPolicy, { params: { id: policy.id } });
    goBack();
  });
  return (
    <Button
      needsNetwork
      variant="danger"
      icon="delete-outline"
      label={label}
      busy={deletion.busy}
      onPress={deletion.run}
    />
  );
}

function WithdrawalSheet({
  policy,
  user,
  onClose,
}: {
  policy: Policy;
  user: User;
  onClose: () => void;
}): ReactNode {
  const t = useText();
  const cashbackEffect = useCashbackEffect(policy);
  const form = useForm({
    schema: insuranceEndpoints.withdrawFromPolicy.body,
    initialValues: { fullName: user.fullName },
    onSubmit: (body) =>
      request(insuranceEndpoints.withdrawFromPolicy, { params: { id: policy.id }, body }).then(onClose),
  });
  return (
    <FormSheet
      form={form}
      title={t("withdrawal.start")}
      submitLabel={t("withdrawal.confirm")}
      onClose={onClose}
    >
      <Text color="muted">{`${t("withdrawal.effect")} ${cashbackEffect}`}</Text>
      <TextField name="fullName" keyboard="name" label={t("withdrawal.name")} />
      <ListCard>
        <Fact label={t("elsewhere.provider")} value={policy.provider} />
        <Fact label={t("policy.contractNumber")} value={policy.contractNumber ?? ""} />
        {user.emailConfirmed && <Fact label={t("withdrawal.receiptTo")} value={user.email} />}
      </ListCard>
      {!user.emailConfirmed && <Notice tone="warning" text={t("withdrawal.unconfirmed")} />}
    </FormSheet>
  );
}

/** The two-step withdrawal button that Civil Code § 1830a requires. */
export function WithdrawalCard({ policy }: { policy: Policy }): ReactNode {
  const t = useText();
  const user = useQuery(meQuery).data;
  const [isOpen, setOpen] = useState(false);
  return (
    <Card>
      <View className="gap-1">
        <Text strong role="heading">
          {t("withdrawal.title")}
        </Text>
        <Text variant="detail" color="muted">
          {t("withdrawal.deadline", { day: policy.withdrawalDeadline })}
        </Text>
      </View>
      <Button
        needsNetwork
        variant="soft"
        icon="undo"
        label={t("withdrawal.start")}
        onPress={() => setOpen(true)}
      />
      {isOpen && user && <WithdrawalSheet policy={policy} user={user} onClose={() => setOpen(false)} />}
    </Card>
  );
}
