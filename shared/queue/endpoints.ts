import * as z from "zod";
import { userSchema } from "@/shared/accounts";
import { byId, endpoint, listOf } from "@/shared/core/endpoint";
import { day, instant, longText, optional } from "@/shared/core/fields";
import { workItemSchema } from "./work-item";

/** "active" is every item that is neither parked nor done; "mine" is the caller's part of it. */
export const QUEUE_VIEWS = ["active", "mine", "parked", "done"] as const;
export type QueueView = (typeof QUEUE_VIEWS)[number];

const filterSchema = z.object({
  view: z.enum(QUEUE_VIEWS).default("active"),
  kind: z.string().max(40).optional(),
  /** A client's name or phone number, or a part of it. */
  search: z.string().trim().max(100).default(""),
});
export type QueueFilter = z.infer<typeof filterSchema>;

const kindCountsSchema = z.object({
  kind: z.string(),
  active: z.int(),
  mine: z.int(),
  parked: z.int(),
  /** Counted only in a search, because finished items accumulate without limit. */
  done: z.int(),
});
export type KindCounts = z.infer<typeof kindCountsSchema>;

const noteSchema = z.object({
  id: z.uuid(),
  /** A "takeover" logs that the adviser took the item from `previousAdviserName`, and `text` is the reason. */
  kind: z.enum(["note", "takeover"]),
  text: z.string(),
  adviserName: z.string().nullable(),
  previousAdviserName: z.string().nullable(),
  createdAt: instant,
});
export type Note = z.infer<typeof noteSchema>;
export type NoteKind = Note["kind"];

const openedItemSchema = workItemSchema.extend({
  client: userSchema.pick({ fullName: true, email: true, emailConfirmed: true, phone: true }).nullable(),
  /** Newest first. */
  notes: z.array(noteSchema),
  /** False for a kind that ends only with a decision, such as a policy application. */
  canFinish: z.boolean(),
});
export type OpenedItem = z.infer<typeof openedItemSchema>;

const onItem = { method: "POST", access: "adviser", params: byId, output: workItemSchema } as const;

export const queueEndpoints = {
  list: endpoint({
    summary: "Work items, the most urgent first; finished ones, the most recent first",
    method: "GET",
    path: "/adviser/queue",
    access: "adviser",
    query: filterSchema.extend({ cursor: z.uuid().optional() }),
    output: listOf(workItemSchema),
  }),
  count: endpoint({
    summary: "The number of items of each kind in each view",
    method: "GET",
    path: "/adviser/queue-counts",
    access: "adviser",
    query: filterSchema.pick({ search: true }),
    output: listOf(kindCountsSchema),
  }),
  open: endpoint({
    ...onItem,
    summary: "One item with its notes and its client's contact details",
    method: "GET",
    path: "/adviser/queue/:id",
    output: openedItemSchema,
  }),
  claim: endpoint({ ...onItem, summary: "Take an item", path: "/adviser/queue/:id/claim" }),
  takeOver: endpoint({
    ...onItem,
    summary: "Take an item from the adviser who claimed it, and log the reason",
    path: "/adviser/queue/:id/take-over",
    body: z.object({ previousAdviserId: z.uuid(), reason: longText(500) }),
  }),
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
  finish: endpoint({
    ...onItem,
    summary: "Finish an item that needs no decision",
    path: "/adviser/queue/:id/finish",
  }),
  park: endpoint({
    ...onItem,
    summary: "Remove an item from the active view until a day",
    path: "/adviser/queue/:id/park",
    body: z.object({ until: day, note: optional(longText()) }),
  }),
  resume: endpoint({
    ...onItem,
    summary: "Make a parked item active again",
    path: "/adviser/queue/:id/resume",
  }),
  addNote: endpoint({
    ...onItem,
    summary: "Add a note that only advisers see",
    path: "/adviser/queue/:id/notes",
    body: z.object({ text: longText() }),
    creates: true,
  }),
};
