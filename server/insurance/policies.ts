import { and, desc, eq, getTableColumns } from "drizzle-orm";
import { policies, type PolicyRow } from "@/drizzle/schema/insurance";
import { lockUser } from "@/server/accounts";
import { batchByUser, isInBatch } from "@/server/core/batch";
import { loadFile } from "@/server/core/files";
import type { Scope } from "@/server/core/services";
import { saveSnapshot } from "@/server/health";
import type { FileContent } from "@/shared/core/endpoint";
import { brokenRule, found } from "@/shared/core/refusal";
import { DOCUMENT_KINDS, type DocumentKind, type Policy } from "@/shared/insurance/policy";

export const POLICY_WORK_KIND = "policy";

/** Keeps `GET /policies` small enough to be returned without paging. */
const MAX_POLICY_COUNT = 500;

const { position, application: _application, ...LISTED_COLUMNS } = getTableColumns(policies);

const loadListedRows = batchByUser((db) =>
  db
    .select(LISTED_COLUMNS)
    .from(policies)
    .where(isInBatch(policies.userId))
    .orderBy(desc(position))
    .prepare("list_policies"),
);

type ListedRow = Pick<PolicyRow, keyof typeof LISTED_COLUMNS> & Partial<PolicyRow>;

export function presentPolicy({ position, userId, application, fileIds, ...fields }: ListedRow): Policy {
  return { ...fields, documents: DOCUMENT_KINDS.filter((kind) => fileIds[kind]) };
}

export async function listPolicies({ db }: Scope, userId: string): Promise<Policy[]> {
  return (await loadListedRows(db, userId)).map(presentPolicy);
}

export async function loadPolicy({ db }: Scope, userId: string, id: string): Promise<PolicyRow> {
  const [policy] = await db
    .select()
    .from(policies)
    .where(and(eq(policies.id, id), eq(policies.userId, userId)));
  return found(policy);
}

/** Every change to a policy locks its owner first, which serialises client, adviser and due work. */
export async function lockPolicy(scope: Scope, userId: string, id: string): Promise<PolicyRow> {
  await lockUser(scope, userId);
  return loadPolicy(scope, userId, id);
}

/** Also saves the health snapshot. The caller holds the user's lock. */
export async function insertPolicy(
  scope: Scope,
  values: Omit<typeof policies.$inferInsert, "createdOn">,
): Promise<PolicyRow> {
  if ((await scope.db.$count(policies, eq(policies.userId, values.userId))) >= MAX_POLICY_COUNT) {
    throw brokenRule("too_many_policies", {
      cs: `Uložit lze nejvýše ${MAX_POLICY_COUNT} pojistek.`,
      en: `You can keep at most ${MAX_POLICY_COUNT} policies.`,
    });
  }
  const [policy] = await scope.db
    .insert(policies)
    .values({ ...values, createdOn: scope.today })
    .returning();
  await saveSnapshot(scope, values.userId);
  return found(policy);
}

/** Also saves the health snapshot. The caller holds the user's lock. */
export async function updatePolicy(
  scope: Scope,
  { id, userId }: PolicyRow,
  changes: Partial<typeof policies.$inferInsert>,
): Promise<PolicyRow> {
  const [policy] = await scope.db.update(policies).set(changes).where(eq(policies.id, id)).returning();
  await saveSnapshot(scope, userId);
  return found(policy);
}

export function loadDocument(scope: Scope, { fileIds }: PolicyRow, kind: DocumentKind): Promise<FileContent> {
  return loadFile(scope, found(fileIds[kind]));
}
