import type * as z from "zod";
import { endpoint, listOf } from "@/shared/core/endpoint";
import { cashbackEntrySchema, cashbackTotalsSchema } from "./entries";

const overviewSchema = listOf(cashbackEntrySchema).extend(cashbackTotalsSchema.shape);
export type CashbackOverview = z.infer<typeof overviewSchema>;

export const cashbackEndpoints = {
  overview: endpoint({
    summary: "The balance and every entry",
    method: "GET",
    path: "/cashback",
    access: "user",
    output: overviewSchema,
  }),
};
