import { useAction } from "@/hooks/use-action";
import { useOnline } from "@/hooks/use-connection";
import { request } from "@/lib/api/request";
import { shareFile } from "@/lib/device/share-file";
import { negotiationEndpoints } from "@/shared/negotiation";

/** The props of a button that downloads the PDF brief of `caseId` and opens the share sheet. */
export function useBriefButton(caseId: string): { onPress: () => void; disabled: boolean } {
  const isOnline = useOnline();
  const { run, busy } = useAction(
    () => request(negotiationEndpoints.getBrief, { params: { id: caseId } }).then(shareFile),
    { changesData: false },
  );
  return { onPress: run, disabled: busy || !isOnline };
}
