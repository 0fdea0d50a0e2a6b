import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { Button, ListCard, Notice, Row, Screen, Skeleton } from "@/components/ui";
import { useAction } from "@/hooks/use-action";
import { useFailureText } from "@/hooks/use-failure-text";
import { type PickedFile, pickFile } from "@/lib/device/pick-file";
import { ask, type Question } from "@/lib/dialog";
import { goBack } from "@/lib/go-back";
import { toast } from "@/lib/toast";
import { useOperationsText } from "./text";

interface FileImportScreenProps<Report> {
  title: string;
  /** Shown until a file has a preview. */
  instructions: ReactNode;
  previewFile: (file: PickedFile) => Promise<Report>;
  importFile: (file: PickedFile, report: Report) => Promise<unknown>;
  /** Returns the question to confirm before the import, if `report` calls for one. */
  getConfirmation?: (report: Report) => Question | undefined;
  renderReport: (report: Report) => ReactNode;
}

export function FileImportScreen<Report>({
  title,
  instructions,
  previewFile,
  importFile,
  getConfirmation,
  renderReport,
}: FileImportScreenProps<Report>): ReactNode {
  const t = useOperationsText();
  const describeError = useFailureText();
  const preview = useMutation({ mutationFn: previewFile });
  const confirmImport = useAction(async () => {
    if (!preview.isSuccess) return;
    const question = getConfirmation?.(preview.data);
    if (question && !(await ask(question))) return;
    await importFile(preview.variables, preview.data);
    toast(t("file.imported"));
    goBack();
  });

  async function chooseFile(): Promise<void> {
    // Statement files have no registered media type.
    const file = await pickFile(["*/*"]);
    if (file) preview.mutate(file);
  }

  const footer = preview.isSuccess ? (
    <Button needsNetwork label={t("file.import")} busy={confirmImport.busy} onPress={confirmImport.run} />
  ) : (
    <Button
      needsNetwork
      icon="upload-file"
      label={t("file.choose")}
      busy={preview.isPending}
      onPress={() => void chooseFile()}
    />
  );
  return (
    <Screen title={title} refreshable={false} footer={footer}>
      {preview.variables && (
        <ListCard>
          <Row
            icon="description"
            title={preview.variables.name}
            detail={t("file.chooseAnother")}
            onPress={() => void chooseFile()}
          />
        </ListCard>
      )}
      {preview.isError && (
        <Notice tone="error" title={t("file.refused")} text={describeError(preview.error)} />
      )}
      {preview.isPending && <Skeleton />}
      {preview.isSuccess && renderReport(preview.data)}
      {(preview.isIdle || preview.isError) && instructions}
    </Screen>
  );
}
