import type { Actor } from "@/dev/actor";
import {
  confirmContract,
  FLAT_ANSWERS,
  claimRecord,
  requestContract,
  uploadContract,
} from "@/dev/contracts/actions";
import { renderSample } from "@/dev/contracts/samples";
import { contractEndpoints, retrievalEndpoints } from "@/shared/contracts";
import { queueEndpoints } from "@/shared/queue";
import { defineAccessCase } from "@/tests/api/access-case";
import { FIRST_DAY } from "@/tests/support/test-server";

const DETAILS = {
  type: "insurance",
  category: "property",
  provider: "Vltavín",
  premium: 5000,
  building: 3_000_000,
  startDate: "2024-05-01",
} as const;

async function createContractRequest(owner: Actor) {
  const { id } = await owner.call(contractEndpoints.create, { body: DETAILS });
  return { params: { id } };
}

async function createUploadedRequest(owner: Actor) {
  const { id } = await uploadContract(owner, [await renderSample("pension", FIRST_DAY)]);
  return { params: { id, page: 1 }, query: {} };
}

async function createRetrievalRequest(owner: Actor) {
  return { params: { id: (await requestContract(owner)).id } };
}

export const accessCases = [
  defineAccessCase(contractEndpoints.get, createContractRequest),
  defineAccessCase(contractEndpoints.remove, createContractRequest),
  defineAccessCase(contractEndpoints.getNoticeLetter, createContractRequest),
  defineAccessCase(contractEndpoints.download, createUploadedRequest),
  defineAccessCase(contractEndpoints.getPage, createUploadedRequest),
  defineAccessCase(contractEndpoints.listFiles, createContractRequest),
  defineAccessCase(contractEndpoints.removeFile, async (owner) => {
    const { params } = await createUploadedRequest(owner);
    const { items } = await owner.call(contractEndpoints.listFiles, { params });
    return { params: { id: params.id, fileId: items[0].id } };
  }),
  defineAccessCase(contractEndpoints.confirm, async (owner) => ({
    ...(await createContractRequest(owner)),
    body: DETAILS,
  })),
  defineAccessCase(contractEndpoints.upload, async (owner) => ({
    ...(await createContractRequest(owner)),
    files: [await renderSample("pension", FIRST_DAY)],
  })),
  defineAccessCase(contractEndpoints.saveRatingAnswers, async (owner) => ({
    ...(await createContractRequest(owner)),
    body: { answers: FLAT_ANSWERS },
  })),
  defineAccessCase(contractEndpoints.getReport, async (owner, server) => {
    const { id } = await confirmContract(
      owner,
      await owner.call(contractEndpoints.create, { body: DETAILS }),
    );
    const adviser = await server.adviser();
    await adviser.call(queueEndpoints.publish, await claimRecord(server, adviser, id));
    return { params: { id } };
  }),
  defineAccessCase(retrievalEndpoints.getConsent, createRetrievalRequest),
  defineAccessCase(retrievalEndpoints.remove, createRetrievalRequest),
];
