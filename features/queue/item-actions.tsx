import { type ReactNode, useState } from "react";
import { Button, type QuickAction, QuickActions } from "@/components/ui";
import { useAction } from "@/hooks/use-action";
import { request } from "@/lib/api/request";
import { ask } from "@/lib/dialog";
import { queueEndpoints } from "@/shared/queue";
import { ParkSheet, TextSheet } from "./item-sheets";
import { useText } from "./text";
import type { WorkKind, WorkPanelProps } from "./work-kind";

type SheetName = "park" | "addNote" | "answer";

function FinishButton({ itemId, kind }: { itemId: string; kind?: WorkKind }): ReactNode {
  const t = useText();
  const finish = useAction(async () => {
    const needsConfirmation = await kind?.hasUnansweredMessage?.(itemId);
    const question = { title: t("finish.title"), message: t("finish.text"), confirm: t("finish.confirm") };
    if (needsConfirmation && !(await ask(question))) return;
    await request(queueEndpoints.finish, { params: { id: itemId } });
  });
  return (
    <Button needsNetwork icon="check" label={t("actions.finish")} busy={finish.busy} onPress={finish.run} />
  );
}

export function ItemActions({ item, held, kind }: WorkPanelProps & { kind?: WorkKind }): ReactNode {
  const t = useText();
  const [openSheet, setOpenSheet] = useState<SheetName>();
  const { run, busy } = useAction((name: "release" | "resume") =>
    request(queueEndpoints[name], { params: { id: item.id } }),
  );
  const sheetProps = { itemId: item.id, onClose: () => setOpenSheet(undefined) };

  const note: QuickAction = {
    label: t("actions.note"),
    icon: "edit-note",
    onPress: () => setOpenSheet("addNote"),
  };
  const park: QuickAction = item.parkedUntil
    ? { label: t("actions.resume"), icon: "play-arrow", disabled: busy, onPress: () => run("resume") }
    : { label: t("actions.park"), icon: "snooze", onPress: () => setOpenSheet("park") };
  const release: QuickAction = {
    label: t("actions.release"),
    icon: "undo",
    disabled: busy,
    onPress: () => run("release"),
  };

  return (
    <>
      {held ? <QuickActions actions={[note, park, release]} /> : <Button variant="soft" {...note} />}
      {held && item.canFinish && <FinishButton itemId={item.id} kind={kind} />}
      {held && item.client && !kind?.isChat && (
        <Button
          variant="soft"
          icon="chat-bubble-outline"
          label={t("answer.title")}
          onPress={() => setOpenSheet("answer")}
        />
      )}
      {openSheet === "park" && <ParkSheet {...sheetProps} />}
      {(openSheet === "addNote" || openSheet === "answer") && (
        <TextSheet action={openSheet} {...sheetProps} />
      )}
    </>
  );
}
