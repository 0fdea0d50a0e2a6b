import { openURL } from "expo-linking";
import type { ReactNode } from "react";
import { ListCard, Row } from "@/components/ui";
import { useAction } from "@/hooks/use-action";
import { request } from "@/lib/api/request";
import { shareFile } from "@/lib/device/share-file";
import type { FileContent } from "@/shared/core/endpoint";
import { insuranceEndpoints } from "@/shared/insurance";
import type { OfferDetail } from "@/shared/insurance/offer";
import type { DocumentKind } from "@/shared/insurance/policy";
import { useText } from "./text";

export function DocumentRow({
  kind,
  fetchFile,
}: {
  kind: DocumentKind;
  fetchFile: () => Promise<FileContent>;
}): ReactNode {
  const t = useText();
  const download = useAction(() => fetchFile().then(shareFile), { changesData: false });
  const description = kind === "contract" ? null : t(`documents.${kind}Detail`);
  return (
    <Row
      icon="description"
      title={t(`documents.${kind}`)}
      detail={download.busy ? t("documents.opening") : description}
      onPress={download.run}
    />
  );
}

export function OfferDocuments({ offer }: { offer: OfferDetail }): ReactNode {
  const t = useText();
  return (
    <ListCard>
      <DocumentRow
        kind="record"
        fetchFile={() => request(insuranceEndpoints.getOfferRecord, { params: { id: offer.id } })}
      />
      <Row
        icon="open-in-new"
        title={t("documents.productSheet")}
        onPress={() => void openURL(offer.productSheetUrl)}
      />
      <Row icon="open-in-new" title={t("documents.terms")} onPress={() => void openURL(offer.termsUrl)} />
    </ListCard>
  );
}
