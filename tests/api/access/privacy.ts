import { privacyEndpoints } from "@/shared/privacy";
import { defineAccessCase } from "@/tests/api/access-case";
import { orderPolicy } from "@/tests/support/privacy";

export const accessCases = [
  defineAccessCase(privacyEndpoints.withdrawElectronicDelivery, async (owner, server) => {
    const { id } = await orderPolicy(server, owner);
    return { params: { id } };
  }),
];
