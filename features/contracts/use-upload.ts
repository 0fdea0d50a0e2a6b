import { randomUUID } from "expo-crypto";
import { useState } from "react";
import { type Action, useAction } from "@/hooks/use-action";
import { isRefusal } from "@/lib/api/failure";
import { request } from "@/lib/api/request";
import type { PickedFile } from "@/lib/device/pick-file";
import { type Contract, contractEndpoints } from "@/shared/contracts";

/**
 * Uploads files one at a time to the contract `existingId`, or to a new one. A retry reuses the new contract
 * and skips the files that have arrived.
 */
export function useUpload(
  existingId: string | undefined,
  onUploaded: (contract: Contract) => void,
): Action<PickedFile[]> & { percent: number } {
  const [idempotencyKey, setIdempotencyKey] = useState(() => randomUUID());
  const [uploadedUris] = useState(() => new Set<string>());
  const [percent, setPercent] = useState(0);

  async function sendFiles(target: Contract, files: PickedFile[]): Promise<Contract> {
    let contract = target;
    for (const [index, file] of files.entries()) {
      if (uploadedUris.has(file.uri)) continue;
      const onProgress = (fraction: number): void => setPercent((100 * (index + fraction)) / files.length);
      onProgress(0);
      contract = await request(contractEndpoints.upload, {
        params: { id: contract.id },
        files: [file],
        onProgress,
      });
      uploadedUris.add(file.uri);
    }
    return contract;
  }

  const upload = useAction(async (files: PickedFile[]) => {
    const contract = await (existingId
      ? request(contractEndpoints.get, { params: { id: existingId } })
      : request(contractEndpoints.create, { body: {}, idempotencyKey }));
    await sendFiles(contract, files).then(onUploaded, async (error: unknown) => {
      // A refused first file must not leave an empty contract behind.
      if (isRefusal(error) && !existingId && uploadedUris.size === 0) {
        setIdempotencyKey(randomUUID());
        await request(contractEndpoints.remove, { params: { id: contract.id } });
      }
      throw error;
    });
  });
  return { ...upload, percent };
}
