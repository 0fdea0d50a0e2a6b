import { and, desc, eq, lt, sql } from "drizzle-orm";
import { users } from "@/drizzle/schema/accounts";
import { consultationMessages as messages, consultations } from "@/drizzle/schema/consultations";
import { workItems } from "@/drizzle/schema/queue";
import { prepared } from "@/server/core/database";
import type { Scope } from "@/server/core/services";
import {
  type Consultation,
  CONSULTATION_KIND,
  type ConsultationSummary,
} from "@/shared/consultations/consultation";
import { type List, PAGE_SIZE, pageOf } from "@/shared/core/endpoint";
import { found } from "@/shared/core/refusal";

const PREVIEW_LENGTH = 160;

const COLUMNS = {
  id: consultations.id,
  userId: consultations.userId,
  topic: consultations.topic,
  context: consultations.context,
  preferPhone: consultations.preferPhone,
  phone: consultations.phone,
  callTime: consultations.callTime,
  createdAt: consultations.createdAt,
  updatedAt: consultations.updatedAt,
  status: workItems.status,
  adviserId: workItems.adviserId,
  adviserName: users.fullName,
  unreadCount: sql<number>`(
    select count(*)::integer from ${messages}
    where consultation_id = ${consultations.id} and sequence > ${consultations.readSequence} and sender = 'adviser')`,
};

const isWorkItem = and(eq(workItems.kind, CONSULTATION_KIND), eq(workItems.recordId, consultations.id));
const isOwn = eq(consultations.userId, sql.placeholder("userId"));

const getListQuery = prepared((db) => {
  const { id, updatedAt, lastSequence } = consultations;
  const cursor = sql.placeholder("cursor");
  const afterCursor = sql`(${cursor}::uuid is null or (${updatedAt}, ${id}) < (select updated_at, id from ${consultations} where id = ${cursor}))`;
  const preview = sql<string | null>`(
    select left(text, ${PREVIEW_LENGTH}) from ${messages} where consultation_id = ${id} and sequence = ${lastSequence})`;
  return db
    .select({ ...COLUMNS, preview })
    .from(consultations)
    .innerJoin(workItems, isWorkItem)
    .leftJoin(users, eq(users.id, workItems.adviserId))
    .where(and(isOwn, afterCursor))
    .orderBy(desc(updatedAt), desc(id))
    .limit(PAGE_SIZE + 1)
    .prepare("consultation_list");
});

const getConsultationQuery = prepared((db) =>
  db
    .select({ ...COLUMNS, lastSequence: consultations.lastSequence })
    .from(consultations)
    .innerJoin(workItems, isWorkItem)
    .leftJoin(users, eq(users.id, workItems.adviserId))
    .where(and(isOwn, eq(consultations.id, sql.placeholder("id"))))
    .prepare("consultation"),
);

const getMessagesQuery = prepared((db) =>
  db
    .select({
      sequence: messages.sequence,
      from: messages.sender,
      adviserName: users.fullName,
      text: messages.text,
      at: messages.createdAt,
    })
    .from(messages)
    .leftJoin(users, eq(users.id, messages.adviserId))
    .where(
      and(
        eq(messages.consultationId, sql.placeholder("id")),
        lt(messages.sequence, sql.placeholder("before")),
      ),
    )
    .orderBy(desc(messages.sequence))
    .limit(PAGE_SIZE)
    .prepare("consultation_messages"),
);

type Timestamps<Value> = Record<"createdAt" | "updatedAt", Value>;

function serializeTimestamps({ createdAt, updatedAt }: Timestamps<Date>): Timestamps<string> {
  return { createdAt: createdAt.toISOString(), updatedAt: updatedAt.toISOString() };
}

export async function listConsultations(
  { db }: Scope,
  userId: string,
  cursor?: string,
): Promise<List<ConsultationSummary>> {
  const rows = await getListQuery(db).execute({ userId, cursor: cursor ?? null });
  return pageOf(
    rows.map((row) => ({ ...row, ...serializeTimestamps(row) })),
    (last) => last.id,
  );
}

/** Loads the page of messages that precedes the sequence number `before`, by default the newest page. */
export async function loadConsultation(
  { db }: Scope,
  userId: string,
  id: string,
  before?: number,
): Promise<Consultation> {
  const { lastSequence, ...row } = found((await getConsultationQuery(db).execute({ userId, id }))[0]);
  const page = await getMessagesQuery(db).execute({ id, before: before ?? lastSequence + 1 });
  return {
    ...row,
    ...serializeTimestamps(row),
    messages: page.reverse().map((message) => ({ ...message, at: message.at.toISOString() })),
  };
}
