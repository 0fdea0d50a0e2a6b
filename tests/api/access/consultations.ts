import { consultationEndpoints as endpoints } from "@/shared/consultations";
import { defineAccessCase } from "@/tests/api/access-case";
import { createConsultation } from "@/tests/support/consultations";

function defineConsultationCase(endpoint, input) {
  return defineAccessCase(endpoint, async (owner, server) => {
    const { params } = await createConsultation(server, owner);
    return { params, ...input };
  });
}

export const accessCases = [
  defineConsultationCase(endpoints.get, { query: {} }),
  defineConsultationCase(endpoints.sendMessage, { body: { text: "Hello" } }),
  defineConsultationCase(endpoints.markRead, { body: { sequence: 1 } }),
];
