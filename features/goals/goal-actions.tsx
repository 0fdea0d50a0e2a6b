import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { Button, type QuickAction, QuickActions } from "@/components/ui";
import { useAction } from "@/hooks/use-action";
import { useOnline } from "@/hooks/use-connection";
import { useCommonText } from "@/hooks/use-language";
import { request } from "@/lib/api/request";
import { ask } from "@/lib/dialog";
import { toast } from "@/lib/toast";
import { type Goal, goalEndpoints } from "@/shared/goals";
import { EntrySheet } from "./entry-sheet";
import { useText } from "./text";

export function PrimaryAction({ goal }: { goal: Goal }): ReactNode {
  const t = useText();
  const [isSheetOpen, setSheetOpen] = useState(false);
  const restoreAction = useAction(() => request(goalEndpoints.restore, { params: { id: goal.id } }));
  if (goal.status === "archived")
    return (
      <Button
        needsNetwork
        icon="unarchive"
        label={t("actions.restore")}
        busy={restoreAction.busy}
        onPress={restoreAction.run}
      />
    );
  if (goal.status === "reached")
    return <Button needsNetwork label={t("detail.nextGoal")} onPress={() => router.replace("/goals/new")} />;
  return (
    <>
      {goal.needsNewDate && (
        <Button
          needsNetwork
          icon="event"
          label={t("detail.newDate")}
          onPress={() => router.push(`/goals/${goal.id}/edit`)}
        />
      )}
      <Button
        needsNetwork
        variant={goal.needsNewDate ? "plain" : "primary"}
        icon="add"
        label={t("addMoney")}
        onPress={() => setSheetOpen(true)}
      />
      {isSheetOpen && <EntrySheet goal={goal} onClose={() => setSheetOpen(false)} />}
    </>
  );
}

export function SecondaryActions({ goal }: { goal: Goal }): ReactNode {
  const t = useText();
  const common = useCommonText();
  const isOnline = useOnline();
  const { id, name } = goal;

  const archiveAction = useAction(async () => {
    const question = {
      title: t("actions.archiveTitle", { name }),
      message: t("actions.archiveMessage"),
      confirm: t("actions.archive"),
    };
    // Restoring does not relink the account, so only a linked goal needs confirmation.
    if (goal.accountId && !(await ask(question))) return;
    await request(goalEndpoints.archive, { params: { id } });
    toast(t("actions.archived"));
  });

  const disabled = !isOnline || archiveAction.busy;
  const actions: QuickAction[] = [
    { label: common("edit"), icon: "edit", disabled, onPress: () => router.push(`/goals/${id}/edit`) },
    { label: t("actions.archive"), icon: "archive", disabled, onPress: archiveAction.run },
  ];
  return <QuickActions actions={actions} />;
}

export function DeleteButton({ goal: { id, name } }: { goal: Goal }): ReactNode {
  const t = useText();
  const common = useCommonText();
  const deleteAction = useAction(async () => {
    const question = {
      title: t("actions.deleteTitle", { name }),
      message: t("actions.deleteMessage"),
      confirm: common("delete"),
      danger: true,
    };
    if (!(await ask(question))) return;
    await request(goalEndpoints.delete, { params: { id } });
    router.dismissTo("/goals");
  });
  return (
    <Button
      needsNetwork
      variant="plain"
      icon="delete-outline"
      label={t("actions.delete")}
      busy={deleteAction.busy}
      onPress={deleteAction.run}
    />
  );
}
