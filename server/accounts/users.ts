import { eq, sql } from "drizzle-orm";
import { type UserRow, users } from "@/drizzle/schema/accounts";
import { prepared } from "@/server/core/database";
import type { Scope } from "@/server/core/services";
import { requireAdult, type User, type UserChanges } from "@/shared/accounts/user";
import { found } from "@/shared/core/refusal";

export function presentUser({ passwordHash, emailConfirmedAt, createdAt, ...shown }: UserRow): User {
  return {
    ...shown,
    emailConfirmed: emailConfirmedAt !== null,
    hasPassword: passwordHash !== null,
    createdAt: createdAt.toISOString(),
  };
}

const getUserQuery = prepared((db) =>
  db
    .select()
    .from(users)
    .where(eq(users.id, sql.placeholder("id")))
    .prepare("user"),
);

export async function loadUser({ db }: Scope, id: string): Promise<User> {
  const [user] = await getUserQuery(db).execute({ id });
  return presentUser(found(user));
}

/** Makes one user's actions take turns until the transaction ends, where a race could break a rule. */
export async function lockUser({ db }: Scope, id: string): Promise<void> {
  await db.select({ id: users.id }).from(users).where(eq(users.id, id)).for("no key update");
}

export async function findByEmail({ db }: Scope, email: string): Promise<UserRow | undefined> {
  const [user] = await db.select().from(users).where(eq(users.email, email));
  return user;
}

export async function saveUser({ db }: Scope, id: string, changes: Partial<UserRow>): Promise<UserRow> {
  const [user] = await db
    .update(users)
    .set({ ...changes, id })
    .where(eq(users.id, id))
    .returning();
  return found(user);
}

export async function updateUser(scope: Scope, id: string, changes: UserChanges): Promise<User> {
  if (changes.birthDate) requireAdult(changes.birthDate, scope.today);
  return presentUser(await saveUser(scope, id, changes));
}
