import { index, jsonb, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { primaryId } from "@/drizzle/columns";
import { owner } from "./accounts";
import { assets } from "./health";

export const policies = pgTable(
  "policies",
  {
    id: primaryId(),
    userId: owner(),
    category: text().notNull(),
    provider: text().notNull(),
    status: text().notNull(),
    assetId: uuid().references(() => assets.id, { onDelete: "set null" }),
    limits: jsonb().$type<Record<string, number>>().notNull(),
  },
  (table) => [index().on(table.userId), index().on(table.assetId)],
);
