import { notificationEndpoints } from "@/shared/notifications";
import { defineAccessCase } from "@/tests/api/access-case";
import { getInbox, sendNotice } from "@/tests/support/notifications";

export const accessCases = [
  defineAccessCase(notificationEndpoints.markRead, async (owner, server) => {
    await sendNotice(server, owner);
    const { items } = await getInbox(owner);
    return { body: { id: items[0].id } };
  }),
];
