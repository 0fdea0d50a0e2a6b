import * as z from "zod";
import { byId, endpoint, listOf } from "@/shared/core/endpoint";
import { entryInputSchema, entrySchema, goalDetailSchema, goalInputSchema, goalListSchema } from "./goal";

const SINGLE_GOAL = { access: "user", params: byId, output: goalDetailSchema } as const;

export const goalEndpoints = {
  list: endpoint({
    summary: "List the user's goals",
    method: "GET",
    path: "/goals",
    access: "user",
    output: goalListSchema,
  }),
  create: endpoint({
    summary: "Create a goal with its monthly plan",
    method: "POST",
    path: "/goals",
    access: "user",
    body: goalInputSchema,
    output: goalDetailSchema,
    creates: true,
  }),
  get: endpoint({
    ...SINGLE_GOAL,
    summary: "Get a goal with its strategy and history",
    method: "GET",
    path: "/goals/:id",
  }),
  update: endpoint({
    ...SINGLE_GOAL,
    summary: "Edit a goal; a changed amount, share or date restarts its plan from today",
    method: "PUT",
    path: "/goals/:id",
    body: goalInputSchema,
  }),
  archive: endpoint({
    ...SINGLE_GOAL,
    summary: "Archive a goal and release its share of the investment account",
    method: "POST",
    path: "/goals/:id/archive",
  }),
  restore: endpoint({
    ...SINGLE_GOAL,
    summary: "Restore an archived goal",
    method: "POST",
    path: "/goals/:id/restore",
  }),
  delete: endpoint({
    summary: "Delete a goal with its history",
    method: "DELETE",
    path: "/goals/:id",
    access: "user",
    params: byId,
  }),
  addEntry: endpoint({
    ...SINGLE_GOAL,
    summary: "Record money added to or taken from a goal",
    method: "POST",
    path: "/goals/:id/entries",
    body: entryInputSchema,
    creates: true,
  }),
  listEntries: endpoint({
    ...SINGLE_GOAL,
    summary: "List a goal's entries, newest first",
    method: "GET",
    path: "/goals/:id/entries",
    query: z.object({
      cursor: z
        .string()
        .regex(/^\d{1,15}$/)
        .optional(),
    }),
    output: listOf(entrySchema),
  }),
};
