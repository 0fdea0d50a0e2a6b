import type { ReactNode } from "react";
import { FieldFrame, useField } from "@/components/forms";
import { Button, IconButton, ListCard, Row } from "@/components/ui";
import { useAction } from "@/hooks/use-action";
import { pickDocuments, type PickedFile } from "@/lib/device/pick-file";
import { useText } from "./text";

/** An insurer often sends the contract and its amendments as separate files. */
export function ReplyFilesField({ name }: { name: string }): ReactNode {
  const t = useText();
  const { value: files, error, set } = useField<PickedFile[]>(name);
  const addFiles = useAction(async () => set([...files, ...(await pickDocuments())]), { changesData: false });
  return (
    <FieldFrame label={t("staff.reply")} hint={t("staff.replyHint")} error={error}>
      {files.length > 0 && (
        <ListCard>
          {files.map((file) => (
            <Row
              key={file.uri}
              title={file.name}
              trailing={
                <IconButton
                  icon="close"
                  color="muted"
                  label={t("add.removeFile", { name: file.name })}
                  onPress={() => set(files.filter((other) => other !== file))}
                />
              }
            />
          ))}
        </ListCard>
      )}
      <Button variant="soft" icon="attach-file" label={t("staff.addFiles")} onPress={addFiles.run} />
    </FieldFrame>
  );
}
