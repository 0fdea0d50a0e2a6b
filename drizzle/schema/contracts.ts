import {
  boolean,
  date,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  real,
  text,
  unique,
  uuid,
} from "drizzle-orm/pg-core";
import { bytea, moment, primaryId } from "@/drizzle/columns";
import type { RatingAnswers } from "@/shared/contracts/comparison";
import type { FailureCause, InspectorStatus } from "@/shared/contracts/contract";
import type { ContractDetails, FieldName } from "@/shared/contracts/details";
import type { FieldSources } from "@/shared/contracts/field-source";
import type { OfferRole, StoredFinding } from "@/shared/contracts/report";
import type { RetrievalStatus } from "@/shared/contracts/retrieval";
import type { Word } from "@/shared/core/word";
import { owner } from "./accounts";
import { files } from "./core";
import { policies } from "./insurance";
import { mortgageCases } from "./mortgage";

export const contracts = pgTable(
  "contracts",
  {
    id: primaryId(),
    userId: owner(),
    details: jsonb().$type<ContractDetails>().notNull(),
    sources: jsonb().$type<FieldSources>().notNull(),
    lockedFields: text().array().$type<FieldName[]>().notNull(),
    isConfirmed: boolean().notNull().default(false),
    inspectorStatus: text().$type<InspectorStatus>().notNull().default("none"),
    failureCause: text().$type<FailureCause>(),
    /** Unfinished attempts at the current reading step. */
    attemptCount: integer().notNull().default(0),
    fileNames: text().array().notNull().default([]),
    pageCount: integer().notNull().default(0),
    policyId: uuid().references(() => policies.id, { onDelete: "set null" }),
    mortgageCaseId: uuid().references(() => mortgageCases.id, { onDelete: "set null" }),
    ratingAnswers: jsonb().$type<RatingAnswers>(),
    recheckOn: date(),
    createdAt: moment().notNull(),
  },
  (table) => [
    index().on(table.userId),
    index().on(table.policyId),
    index().on(table.mortgageCaseId),
    index().on(table.recheckOn),
  ],
);
export type ContractRow = typeof contracts.$inferSelect;

export const contractFiles = pgTable(
  "contract_files",
  {
    fileId: uuid()
      .primaryKey()
      .references(() => files.id, { onDelete: "cascade" }),
    contractId: uuid()
      .notNull()
      .references(() => contracts.id, { onDelete: "cascade" }),
    /** The index in `contracts.fileNames`. */
    position: integer().notNull(),
    contentHash: text().notNull(),
    pageCount: integer().notNull(),
    state: text().$type<"pending" | "split" | FailureCause>().notNull(),
  },
  (table) => [unique().on(table.contractId, table.position)],
);

export const contractPages = pgTable(
  "contract_pages",
  {
    contractId: uuid()
      .notNull()
      .references(() => contracts.id, { onDelete: "cascade" }),
    /** Counted from 1 across all files of the contract. */
    pageNumber: integer().notNull(),
    fileId: uuid().notNull(),
    indexInFile: integer().notNull(),
    words: jsonb().$type<Word[]>().notNull(),
    /** True once OCR has been tried on the page. */
    isRecognized: boolean().notNull().default(false),
    preview: bytea().notNull(),
    thumbnail: bytea().notNull(),
    aspectRatio: real().notNull(),
  },
  (table) => [primaryKey({ columns: [table.contractId, table.pageNumber] })],
);

export const inspectionReports = pgTable("inspection_reports", {
  id: primaryId(),
  contractId: uuid()
    .notNull()
    .unique()
    .references(() => contracts.id, { onDelete: "cascade" }),
  findings: jsonb().$type<StoredFinding[]>().notNull(),
  offers: jsonb().$type<{ id: string; role: OfferRole }[]>().notNull(),
  savingsPerYear: integer().notNull(),
  offerStartDate: date(),
  /** Identifies the inspector's result before any edit by an adviser. */
  resultHash: text().notNull(),
  publishedAt: moment(),
});
export type ReportRow = typeof inspectionReports.$inferSelect;

export const retrievalRequests = pgTable(
  "retrieval_requests",
  {
    id: primaryId(),
    userId: owner(),
    provider: text().notNull(),
    contractNumber: text(),
    consentSignedAt: moment().notNull(),
    consentFileId: uuid()
      .notNull()
      .unique()
      .references(() => files.id, { onDelete: "cascade" }),
    status: text().$type<RetrievalStatus>().notNull().default("requested"),
    sentOn: date(),
    failureReason: text(),
    contractId: uuid().references(() => contracts.id, { onDelete: "set null" }),
  },
  (table) => [index().on(table.userId), index().on(table.contractId)],
);
export type RetrievalRow = typeof retrievalRequests.$inferSelect;
