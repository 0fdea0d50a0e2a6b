import { setTimeout } from "node:timers/promises";
import type { Actor } from "@/dev/actor";
import type { Stack } from "@/dev/stack";
import { findWorkItemId } from "@/dev/work-items";
import { type Contract, contractEndpoints, retrievalEndpoints } from "@/shared/contracts";
import { type Confirmation, isBeingRead } from "@/shared/contracts/contract";
import type { Point, RetrievalInput, RetrievalRequest } from "@/shared/contracts/retrieval";
import type { FileContent } from "@/shared/core/endpoint";
import { queueEndpoints } from "@/shared/queue";

const POLL_INTERVAL_MS = 50;
const READING_TIMEOUT_MS = 600_000;

/** The rating answers that the sample contract for a flat does not state. */
export const FLAT_ANSWERS = {
  kind: "flat",
  street: "Lipová 14",
  postcode: "602 00",
  floorArea: 62,
  construction: "brick",
  isOccupied: true,
  isNearWater: false,
  isSecured: true,
  claimCount: 0,
};

export async function waitUntilRead(client: Actor, id: string): Promise<Contract> {
  const signal = AbortSignal.timeout(READING_TIMEOUT_MS);
  for (;;) {
    const contract = await client.call(contractEndpoints.get, { params: { id } });
    if (!isBeingRead(contract)) return contract;
    await setTimeout(POLL_INTERVAL_MS, undefined, { signal });
  }
}

export async function startUpload(client: Actor, files: FileContent[]): Promise<Contract> {
  const { id } = await client.call(contractEndpoints.create, { body: {} });
  return client.call(contractEndpoints.upload, { params: { id }, files });
}

/** Creates a contract from `files` and waits until it is read. */
export async function uploadContract(client: Actor, files: FileContent[]): Promise<Contract> {
  return waitUntilRead(client, (await startUpload(client, files)).id);
}

export function confirmContract(
  client: Actor,
  { id, type, fields }: Contract,
  changes: Partial<Confirmation> = {},
): Promise<Contract> {
  return client.call(contractEndpoints.confirm, { params: { id }, body: { ...fields, type, ...changes } });
}

/** Claims the work item of the record `recordId` and returns the input that addresses that item. */
export async function claimRecord(
  stack: Pick<Stack, "services">,
  adviser: Actor,
  recordId: string,
): Promise<{ params: { id: string } }> {
  const input = { params: { id: await findWorkItemId(stack, recordId) } };
  await adviser.call(queueEndpoints.claim, input);
  return input;
}

export function requestContract(
  client: Actor,
  overrides: Partial<RetrievalInput> = {},
): Promise<RetrievalRequest> {
  const loops = Array.from({ length: 120 }, (_, index): Point => [
    Math.round(150 + 6 * index + 50 * Math.cos(index / 3)),
    Math.round(280 + (110 - index / 2) * Math.sin(index / 3)),
  ]);
  const body = {
    provider: "Pojišťovna Vltavín",
    fullName: client.user.fullName,
    birthDate: client.user.birthDate ?? "1990-05-17",
    signature: [loops],
  };
  return client.call(retrievalEndpoints.create, { body: { ...body, ...overrides } });
}
