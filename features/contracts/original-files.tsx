import type { ReactNode } from "react";
import { View } from "react-native";
import { IconButton, ListCard, Row } from "@/components/ui";
import { type Action, useAction } from "@/hooks/use-action";
import { useOnline } from "@/hooks/use-connection";
import { request } from "@/lib/api/request";
import { ask } from "@/lib/dialog";
import { toast } from "@/lib/toast";
import { type Contract, contractEndpoints } from "@/shared/contracts";
import { isBeingRead } from "@/shared/contracts/contract";
import type { ContractFile } from "@/shared/contracts/endpoints";
import { cacheContract, dropPageImages, useContractFiles } from "./queries";
import { useText } from "./text";
import { useDownload } from "./use-download";

/** The action's input is an index in `fileNames`. */
function useFileDownload({ id }: Contract): Action<number> {
  return useDownload((index: number) =>
    request(contractEndpoints.download, { params: { id }, query: { index } }),
  );
}

function useFileRemoval({ id, fileNames }: Contract): Action<ContractFile> {
  const t = useText();
  return useAction(async ({ id: fileId, name, pageNumbers }: ContractFile) => {
    const isConfirmed = await ask({
      title:
        pageNumbers.length === 1
          ? t("files.removePageTitle", { page: pageNumbers[0] })
          : t("files.removeFileTitle"),
      message: t(fileNames.length > 1 ? "files.removeMessage" : "files.removeLastMessage", { name }),
      confirm: t("files.remove"),
      danger: true,
    });
    if (!isConfirmed) return;
    const updated = await request(contractEndpoints.removeFile, { params: { id, fileId } });
    dropPageImages(id);
    cacheContract(updated);
    toast(t("files.removed"));
  });
}

/** The adviser's list, which only downloads. */
export function OriginalFiles({ contract }: { contract: Contract }): ReactNode {
  const t = useText();
  const download = useFileDownload(contract);
  if (contract.fileNames.length === 0) return null;
  return (
    <ListCard>
      {contract.fileNames.map((name, index) => (
        <Row
          key={index}
          icon="file-download"
          title={name}
          detail={t("detail.original")}
          onPress={() => download.run(index)}
        />
      ))}
    </ListCard>
  );
}

/** The owner's list. It takes the names from `contract`, so it also shows offline. */
export function RemovableFiles({ contract }: { contract: Contract }): ReactNode {
  const t = useText();
  const isOnline = useOnline();
  const files = useContractFiles(contract).data?.items;
  const download = useFileDownload(contract);
  const removal = useFileRemoval(contract);
  const canRemove = isOnline && !isBeingRead(contract) && !removal.busy;

  function describePages(pageNumbers: number[]): string {
    if (pageNumbers.length === 0) return t("detail.original");
    if (pageNumbers.length === 1) return t("pages.page", { page: pageNumbers[0] });
    return t("files.pageRange", { first: pageNumbers[0], last: pageNumbers.at(-1) });
  }

  if (contract.fileNames.length === 0) return null;
  return (
    <ListCard>
      {contract.fileNames.map((name, index) => {
        const file = files?.[index];
        const actions = (
          <View className="-mr-2 flex-row">
            <IconButton
              icon="file-download"
              color="primary"
              label={t("files.download", { name })}
              disabled={!isOnline || download.busy}
              onPress={() => download.run(index)}
            />
            <IconButton
              icon="delete-outline"
              color="error"
              label={t("add.removeFile", { name })}
              disabled={!canRemove || !file}
              onPress={() => file && removal.run(file)}
            />
          </View>
        );
        return (
          <Row key={index} title={describePages(file?.pageNumbers ?? [])} detail={name} trailing={actions} />
        );
      })}
    </ListCard>
  );
}
