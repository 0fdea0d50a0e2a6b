import * as z from "zod";
import { userSchema } from "@/shared/accounts";
import { byId, endpoint, listOf } from "@/shared/core/endpoint";
import { longText } from "@/shared/core/fields";
import { workItemSchema } from "./work-item";

const clientSchema = userSchema.pick({ fullName: true, email: true, emailConfirmed: true, phone: true });
const openedItemSchema = workItemSchema.extend({ client: clientSchema.nullable() });
export type OpenedItem = z.infer<typeof openedItemSchema>;

const onItem = { method: "POST", access: "adviser", params: byId, output: workItemSchema } as const;

export const queueEndpoints = {
  list: endpoint({
    summary: "Unfinished work, the most urgent first",
    method: "GET",
    path: "/adviser/queue",
    access: "adviser",
    query: z.object({ cursor: z.uuid().optional() }),
    output: listOf(workItemSchema),
  }),
  open: endpoint({
    ...onItem,
    summary: "One item with its client's contact details",
    method: "GET",
    path: "/adviser/queue/:id",
    output: openedItemSchema,
  }),
  claim: endpoint({ ...onItem, summary: "Take an item", path: "/adviser/queue/:id/claim" }),
  answer: endpoint({
    ...onItem,
    summary: "Answer an item's client",
    path: "/adviser/queue/:id/answer",
    body: z.object({ text: longText(4000) }),
    creates: true,
  }),
  publish: endpoint({
    ...onItem,
    summary: "Publish an item's result to its client",
    path: "/adviser/queue/:id/publish",
  }),
  release: endpoint({ ...onItem, summary: "Give an item back", path: "/adviser/queue/:id/release" }),
};
