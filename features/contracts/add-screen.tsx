import { router, useLocalSearchParams } from "expo-router";
import { type ReactNode, useEffect, useState } from "react";
import { View } from "react-native";
import { useLeaveGuard } from "@/components/forms";
import {
  Bullet,
  Button,
  Icon,
  type IconName,
  Illustration,
  Intro,
  ListCard,
  Notice,
  ProgressBar,
  Row,
  Screen,
  Tappable,
  Text,
} from "@/components/ui";
import { useAction } from "@/hooks/use-action";
import { useOnline } from "@/hooks/use-connection";
import { useFormat } from "@/hooks/use-language";
import { requestCameraAccess, takePhoto } from "@/lib/device/camera";
import { pickDocuments, type PickedFile } from "@/lib/device/pick-file";
import { goBack } from "@/lib/go-back";
import { toastFailure } from "@/lib/toast";
import { MAX_PAGE_COUNT, MAX_STORAGE_MB } from "@/shared/contracts/limits";
import { MOST_UPLOAD_BYTES } from "@/shared/core/endpoint";
import { FileTray } from "./file-tray";
import { cacheContract } from "./queries";
import { useText } from "./text";
import { useUpload } from "./use-upload";

const LIMITS = {
  fileMb: MOST_UPLOAD_BYTES / 1024 / 1024,
  pages: MAX_PAGE_COUNT,
  storageMb: MAX_STORAGE_MB,
};

type Source = "camera" | "files";

function SourceCard({
  onPress,
  ...row
}: {
  icon: IconName;
  title: string;
  detail: string;
  onPress: () => void;
}): ReactNode {
  return (
    <Tappable aria-label={row.title} disabled={!useOnline()} onPress={onPress}>
      <ListCard>
        <Row {...row} trailing={<Icon name="chevron-right" color="muted" />} />
      </ListCard>
    </Tappable>
  );
}

function SourceChoice({
  isNewContract,
  onChoose,
}: {
  isNewContract: boolean;
  onChoose: (source: Source) => void;
}): ReactNode {
  const t = useText();
  return (
    <>
      <Illustration icon="document-scanner" />
      {isNewContract && <Intro title={t("add.heading")} text={t("add.text")} />}
      <SourceCard
        icon="photo-camera"
        title={t("add.photo")}
        detail={t("add.photoDetail")}
        onPress={() => onChoose("camera")}
      />
      <SourceCard
        icon="upload-file"
        title={t("add.file")}
        detail={t("add.fileDetail")}
        onPress={() => onChoose("files")}
      />
      {isNewContract && (
        <>
          <SourceCard
            icon="forward-to-inbox"
            title={t("add.retrieve")}
            detail={t("add.retrieveDetail")}
            onPress={() => router.replace("/contracts/requests/new")}
          />
          <Button
            needsNetwork
            variant="plain"
            label={t("add.manual")}
            onPress={() => router.replace("/policies/elsewhere")}
          />
        </>
      )}
      <Bullet icon="lock" tone="primary" text={t("add.privacy")} />
      <Text variant="caption" color="muted">
        {t("add.limits", LIMITS)}
      </Text>
    </>
  );
}

/** With `contractId` in the route, the pages are added to that contract. */
export function AddContractScreen(): ReactNode {
  const t = useText();
  const format = useFormat();
  const { contractId } = useLocalSearchParams<{ contractId?: string }>();
  const [files, setFiles] = useState<PickedFile[]>([]);
  const [lastSource, setLastSource] = useState<Source>("files");
  const [isCameraDenied, setCameraDenied] = useState(false);
  const [uploadedId, setUploadedId] = useState<string>();

  const upload = useUpload(contractId, (contract) => {
    cacheContract(contract);
    setUploadedId(contract.id);
  });
  useLeaveGuard(files.length > 0 && !uploadedId);

  // Navigating from an effect lets the leave guard switch off first.
  useEffect(() => {
    if (!uploadedId) return;
    if (contractId) goBack();
    else router.replace(`/contracts/${uploadedId}`);
  }, [uploadedId, contractId]);

  async function getFiles(source: Source): Promise<PickedFile[]> {
    if (source === "files") return pickDocuments();
    const isGranted = await requestCameraAccess();
    setCameraDenied(!isGranted);
    if (!isGranted) return pickDocuments();
    const photo = await takePhoto(t("add.photoName", { number: files.length + 1 }));
    return photo ? [photo] : [];
  }

  const addFiles = useAction(
    async (source: Source) => {
      setLastSource(source);
      for (const file of await getFiles(source)) {
        if ((file.size ?? 0) > MOST_UPLOAD_BYTES)
          toastFailure(t("add.tooLarge", { ...LIMITS, name: file.name }));
        else setFiles((current) => [...current, file]);
      }
    },
    { changesData: false },
  );

  const footer = upload.busy ? (
    <View className="min-h-[52px] justify-center gap-2">
      <Text strong tabular>{`${t("add.uploading")} · ${format.percent(upload.percent, 0)}`}</Text>
      <ProgressBar label={t("add.uploading")} percent={upload.percent} />
    </View>
  ) : (
    <Button needsNetwork label={t("add.upload")} onPress={() => upload.run(files)} />
  );

  return (
    <Screen
      title={t(contractId ? "add.addPage" : "add.title")}
      refreshable={false}
      footer={files.length > 0 && footer}
    >
      {isCameraDenied && <Notice tone="warning" icon="no-photography" text={t("add.cameraDenied")} />}
      {files.length === 0 ? (
        <SourceChoice isNewContract={!contractId} onChoose={addFiles.run} />
      ) : (
        <>
          <Intro title={t("add.ready")} text={t("add.readyText")} />
          <FileTray
            files={files}
            isLocked={upload.busy}
            onAdd={() => addFiles.run(lastSource)}
            onRemove={(removed) => setFiles(files.filter((file) => file !== removed))}
          />
        </>
      )}
    </Screen>
  );
}
