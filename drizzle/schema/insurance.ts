import { sql } from "drizzle-orm";
import {
  bigint,
  boolean,
  date,
  index,
  integer,
  json,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core";
import { moment, primaryId } from "@/drizzle/columns";
import type { Wording } from "@/shared/core/language";
import type { Category, ConsentKind, Policy, RateCardBase } from "@/shared/insurance";
import type { Answers } from "@/shared/insurance/answers";
import type { Need, Risk } from "@/shared/insurance/definition";
import type { Order } from "@/shared/insurance/order";
import type { DocumentKind } from "@/shared/insurance/policy";
import { owner } from "./accounts";
import { assets } from "./health";

/** `card` is never updated or deleted, because stored offers are derived from it. */
export const rateCards = pgTable(
  "rate_cards",
  {
    id: integer().primaryKey().generatedAlwaysAsIdentity(),
    category: text().notNull(),
    provider: text().notNull(),
    plan: text().notNull(),
    validFrom: date().notNull(),
    /** Before `card.validUntil` once a later import supersedes the card. */
    validUntil: date().notNull(),
    /** True for the plan's latest import, which may not be in force yet. */
    isCurrent: boolean().notNull().default(true),
    card: jsonb().$type<RateCardBase>().notNull(),
  },
  (table) => [
    uniqueIndex()
      .on(table.category, table.provider, table.plan)
      .where(sql`is_current`),
    index().on(table.validUntil),
  ],
);

export const quotes = pgTable(
  "quotes",
  {
    id: primaryId(),
    /** Orders quotes independently of the business clock. */
    position: bigint({ mode: "number" }).generatedAlwaysAsIdentity(),
    userId: owner(),
    category: text().$type<Category>().notNull(),
    answers: json().$type<Answers>().notNull(),
    needs: json().$type<Need[]>().notNull(),
    risk: json().$type<Risk>().notNull(),
    /** False for a quote that the user did not request, such as the inspector's. */
    isListed: boolean().notNull(),
    createdAt: moment().notNull(),
  },
  (table) => [index().on(table.userId, table.position), index().on(table.category, table.createdAt)],
);

export const offers = pgTable(
  "offers",
  {
    id: primaryId(),
    quoteId: uuid()
      .notNull()
      .references(() => quotes.id, { onDelete: "cascade" }),
    /** Not a foreign key: every concurrent quote would lock the same few card rows. */
    cardId: integer().notNull(),
    premium: integer().notNull(),
    validUntil: moment().notNull(),
  },
  (table) => [index().on(table.quoteId)],
);

export const policies = pgTable(
  "policies",
  {
    id: primaryId(),
    position: bigint({ mode: "number" }).generatedAlwaysAsIdentity(),
    userId: owner(),
    category: text().$type<Category>().notNull(),
    source: text().$type<Policy["source"]>().notNull(),
    status: text().$type<Policy["status"]>().notNull(),
    provider: text().notNull(),
    providerEmail: text(),
    plan: text(),
    summary: jsonb().$type<Wording>(),
    contractNumber: text(),
    premium: integer(),
    startDate: date(),
    endDate: date(),
    limits: jsonb().$type<Policy["limits"]>().notNull(),
    deductibles: jsonb().$type<Policy["deductibles"]>().notNull().default({}),
    assetId: uuid().references(() => assets.id, { onDelete: "set null" }),
    offerId: uuid()
      .unique()
      .references(() => offers.id, { onDelete: "cascade" }),
    application: jsonb().$type<Order>(),
    cashbackCzk: integer().notNull().default(0),
    assistancePhone: text(),
    payment: jsonb().$type<Policy["payment"]>(),
    fileIds: jsonb().$type<Partial<Record<DocumentKind, string>>>().notNull().default({}),
    createdOn: date().notNull(),
    sentOn: date(),
    concludedOn: date(),
    withdrawalDeadline: date(),
    coverEndsOn: date(),
    cancellationType: text().$type<Policy["cancellationType"]>(),
    statusReason: text(),
  },
  (table) => [
    index().on(table.userId),
    index().on(table.assetId),
    index()
      .on(table.endDate)
      .where(sql`status in ('pending', 'active')`),
  ],
);
export type PolicyRow = typeof policies.$inferSelect;

export const policyConsents = pgTable(
  "policy_consents",
  {
    userId: owner(),
    policyId: uuid()
      .notNull()
      .references(() => policies.id, { onDelete: "cascade" }),
    kind: text().$type<ConsentKind>().notNull(),
    version: integer().notNull(),
    isGranted: boolean().notNull(),
    createdAt: moment().notNull(),
    withdrawnAt: moment(),
  },
  (table) => [primaryKey({ columns: [table.policyId, table.kind] }), index().on(table.userId)],
);
