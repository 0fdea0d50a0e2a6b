import type { ReactNode } from "react";
import { useCommonText } from "@/hooks/use-language";
import { useDialog } from "@/lib/dialog";
import { Button } from "./button";
import { Sheet } from "./sheet";
import { Text } from "./text";

/** Shows the question that `ask` has put. */
export function DialogHost(): ReactNode {
  const t = useCommonText();
  const open = useDialog((dialog) => dialog.open);
  if (!open) return null;
  const footer = (
    <>
      <Button
        label={open.confirm}
        variant={open.danger ? "danger" : "primary"}
        onPress={() => open.answer(true)}
      />
      <Button label={open.cancel ?? t("cancel")} variant="plain" onPress={() => open.answer(false)} />
    </>
  );
  return (
    <Sheet title={open.title} onClose={() => open.answer(false)} footer={footer}>
      <Text color="muted">{open.message}</Text>
    </Sheet>
  );
}
