import { and, desc, eq, sql } from "drizzle-orm";
import { type MortgageCaseRow, mortgageCases } from "@/drizzle/schema/mortgage";
import { lockUser } from "@/server/accounts";
import { prepared } from "@/server/core/database";
import type { Scope } from "@/server/core/services";
import type { Day } from "@/shared/core/days";
import { found } from "@/shared/core/refusal";
import { type MortgageCase, presentCase } from "@/shared/mortgage/mortgage-case";
import type { NewCase } from "@/shared/mortgage/new-cases";
import type { CaseChange } from "@/shared/mortgage/transitions";

/** Closed cases sort last, so only the oldest of them can fall outside the limit. */
const MAX_LISTED_CASE_COUNT = 200;

const isOwnCase = eq(mortgageCases.userId, sql.placeholder("userId"));

const caseQuery = prepared((db) =>
  db
    .select()
    .from(mortgageCases)
    .where(and(isOwnCase, eq(mortgageCases.id, sql.placeholder("id"))))
    .prepare("mortgage_case"),
);

const caseListQuery = prepared((db) =>
  db
    .select()
    .from(mortgageCases)
    .where(isOwnCase)
    .orderBy(sql`${mortgageCases.status} = 'closed'`, desc(mortgageCases.createdAt))
    .limit(MAX_LISTED_CASE_COUNT)
    .prepare("mortgage_case_list"),
);

export function presentCaseRow(row: MortgageCaseRow, today: Day): MortgageCase {
  const { userId: _userId, createdAt: _createdAt, ...stored } = row;
  return presentCase(stored, today);
}

export async function loadMortgageCase(
  { db, today }: Scope,
  userId: string,
  id: string,
): Promise<MortgageCase> {
  const [row] = await caseQuery(db).execute({ userId, id });
  return presentCaseRow(found(row), today);
}

export async function listMortgageCases({ db, today }: Scope, userId: string): Promise<MortgageCase[]> {
  const rows = await caseListQuery(db).execute({ userId });
  return rows.map((row) => presentCaseRow(row, today));
}

/** Every write holds the owner's row lock, which serialises the client's and the adviser's actions. */
export async function lockCase(scope: Scope, userId: string, id: string): Promise<MortgageCase> {
  await lockUser(scope, userId);
  return loadMortgageCase(scope, userId, id);
}

export async function insertCase(
  { db, now, today }: Scope,
  userId: string,
  values: NewCase,
): Promise<MortgageCase> {
  const [row] = await db
    .insert(mortgageCases)
    .values({ ...values, userId, createdAt: now })
    .returning();
  return presentCaseRow(found(row), today);
}

export async function updateCase(
  { db, today }: Scope,
  id: string,
  change: CaseChange,
): Promise<MortgageCase> {
  // Setting `id` keeps the statement valid when `change` is empty.
  const [row] = await db
    .update(mortgageCases)
    .set({ ...change, id })
    .where(eq(mortgageCases.id, id))
    .returning();
  return presentCaseRow(found(row), today);
}
