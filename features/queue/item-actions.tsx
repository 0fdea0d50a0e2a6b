import { type ReactNode, useState } from "react";
import { Button, type QuickAction, QuickActions } from "@/components/ui";
import { useAction } from "@/hooks/use-action";
import { request } from "@/lib/api/request";
import { ask } from "@/lib/dialog";
import { queueEndpoints } from "@/shared/queue";
import { type ItemSheetProps, ParkSheet, TextSheet } from "./item-sheets";
import { useText } from "./text";
import type { WorkKind, WorkPanelProps } from "./work-kind";

type SheetName = "park" | "addNote" | "answer";

function FinishButton({ itemId }: { itemId: string }): ReactNode {
  const t = useText();
  const finish = useAction(async () => {
    const input = { params: { id: itemId } };
    // A client's message may have arrived since the last poll.
    const { hasUpdate } = await request(queueEndpoints.open, input);
    const question = { title: t("finish.title"), message: t("finish.text"), confirm: t("finish.confirm") };
    if (!hasUpdate || (await ask(question))) await request(queueEndpoints.finish, input);
  });
  return (
    <Button needsNetwork icon="check" label={t("actions.finish")} busy={finish.busy} onPress={finish.run} />
  );
}

export function ItemActions({ item, held, isChat }: WorkPanelProps & Pick<WorkKind, "isChat">): ReactNode {
  const t = useText();
  const [openSheet, setOpenSheet] = useState<SheetName>();
  // A sheet's submit count is part of its key, so its form is empty again after a submit.
  const [submitCounts, setSubmitCounts] = useState({ park: 0, addNote: 0, answer: 0 });
  const { run, busy } = useAction((name: "release" | "resume") =>
    request(queueEndpoints[name], { params: { id: item.id } }),
  );

  function getSheetProps(name: SheetName): ItemSheetProps {
    return {
      itemId: item.id,
      isOpen: openSheet === name,
      onClose: () => setOpenSheet(undefined),
      onSubmitted() {
        setOpenSheet(undefined);
        setSubmitCounts({ ...submitCounts, [name]: submitCounts[name] + 1 });
      },
    };
  }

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
      {held && item.canFinish && <FinishButton itemId={item.id} />}
      {held && item.client && !isChat && (
        <Button
          variant="soft"
          icon="chat-bubble-outline"
          label={t("answer.title")}
          onPress={() => setOpenSheet("answer")}
        />
      )}
      <ParkSheet key={`park-${submitCounts.park}`} {...getSheetProps("park")} />
      {(["addNote", "answer"] as const).map((name) => (
        <TextSheet key={`${name}-${submitCounts[name]}`} action={name} {...getSheetProps(name)} />
      ))}
    </>
  );
}
