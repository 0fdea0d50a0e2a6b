import type { Actor } from "@/dev/actor";
import { findWorkItemId } from "@/dev/work-items";
import { consultationEndpoints } from "@/shared/consultations";
import { queueEndpoints } from "@/shared/queue";
import type { TestServer } from "./test-server";

export const QUESTION = { topic: "mortgage", preferPhone: false, text: "Three years or five?" } as const;

/** Returns the path parameters of a new consultation (`params`) and of its work item (`itemParams`). */
export async function createConsultation(server: TestServer, client: Actor, overrides = {}) {
  const { id } = await client.call(consultationEndpoints.create, { body: { ...QUESTION, ...overrides } });
  return { params: { id }, itemParams: { id: await findWorkItemId(server, id) } };
}

export async function createClaimedConsultation(
  server: TestServer,
  client: Actor,
  adviser: Actor,
  overrides = {},
) {
  const consultation = await createConsultation(server, client, overrides);
  await adviser.call(queueEndpoints.claim, { params: consultation.itemParams });
  return {
    ...consultation,
    sendMessage: (text: string) =>
      client.call(consultationEndpoints.sendMessage, { params: consultation.params, body: { text } }),
    sendReply: (text: string) =>
      adviser.call(queueEndpoints.answer, { params: consultation.itemParams, body: { text } }),
  };
}
