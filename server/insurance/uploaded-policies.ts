import { eq } from "drizzle-orm";
import { policies } from "@/drizzle/schema/insurance";
import { lockUser } from "@/server/accounts";
import type { Scope } from "@/server/core/services";
import { saveSnapshot } from "@/server/health";
import type { Policy } from "@/shared/insurance";
import {
  assertPolicyIsUploaded,
  coversAsset,
  getUploadedStatus,
  type UploadedPolicyInput,
} from "@/shared/insurance/uploaded-policy";
import { assertAssetExists, saveInsuredAsset } from "./insured-asset";
import { insertPolicy, lockPolicy, presentPolicy, updatePolicy } from "./policies";

async function resolveAssetId(
  scope: Scope,
  userId: string,
  input: UploadedPolicyInput,
): Promise<string | null> {
  if (!coversAsset(input)) return null;
  const reference = { category: input.category, assetChoice: input.assetId };
  await assertAssetExists(scope, userId, reference);
  return saveInsuredAsset(scope, userId, reference);
}

export async function createUploadedPolicy(
  scope: Scope,
  userId: string,
  input: UploadedPolicyInput,
): Promise<Policy> {
  await lockUser(scope, userId);
  const assetId = await resolveAssetId(scope, userId, input);
  const status = getUploadedStatus(input, scope.today);
  return presentPolicy(await insertPolicy(scope, { ...input, userId, assetId, status, source: "uploaded" }));
}

/** A null `input.assetId` keeps the policy's asset, unless the category changes. */
export async function updateUploadedPolicy(
  scope: Scope,
  userId: string,
  id: string,
  input: UploadedPolicyInput,
): Promise<Policy> {
  const policy = await lockPolicy(scope, userId, id);
  assertPolicyIsUploaded(policy);
  const keepsAsset = policy.category === input.category && [null, policy.assetId].includes(input.assetId);
  const assetId = keepsAsset ? policy.assetId : await resolveAssetId(scope, userId, input);
  const status = policy.status === "cancelled" ? policy.status : getUploadedStatus(input, scope.today);
  return presentPolicy(await updatePolicy(scope, policy, { ...input, assetId, status }));
}

export async function deleteUploadedPolicy(scope: Scope, userId: string, id: string): Promise<void> {
  assertPolicyIsUploaded(await lockPolicy(scope, userId, id));
  await scope.db.delete(policies).where(eq(policies.id, id));
  await saveSnapshot(scope, userId);
}
