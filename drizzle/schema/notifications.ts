import { bigint, date, index, jsonb, pgTable, text, unique } from "drizzle-orm/pg-core";
import { moment, primaryId } from "@/drizzle/columns";
import type { Wording } from "@/shared/core/language";
import type { NotificationTopic } from "@/shared/notifications";
import { owner } from "./accounts";

export const notifications = pgTable(
  "notifications",
  {
    id: primaryId(),
    position: bigint({ mode: "number" }).generatedAlwaysAsIdentity(),
    userId: owner(),
    key: text().notNull(),
    topic: text().$type<NotificationTopic>().notNull(),
    title: jsonb().$type<Wording>().notNull(),
    body: jsonb().$type<Wording>().notNull(),
    path: text().notNull(),
    showOn: date().notNull(),
    readAt: moment(),
  },
  (table) => [unique().on(table.userId, table.key), index().on(table.userId, table.showOn, table.position)],
);
