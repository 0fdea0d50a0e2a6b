import { type Action, useAction } from "@/hooks/use-action";
import { shareFile } from "@/lib/device/share-file";
import type { FileContent } from "@/shared/core/endpoint";

export function useDownload<Input = void>(fetchFile: (input: Input) => Promise<FileContent>): Action<Input> {
  return useAction((input: Input) => fetchFile(input).then(shareFile), { changesData: false });
}
