import { and, eq, isNotNull, sql } from "drizzle-orm";
import { emailCodes, users } from "@/drizzle/schema/accounts";
import { outbox } from "@/drizzle/schema/core";
import type { Scope } from "@/server/core/services";
import { found } from "@/shared/core/refusal";

/** Deletes the user, and by cascade their sessions and records. */
export async function deleteUser({ db }: Scope, userId: string): Promise<void> {
  const [user] = await db.delete(users).where(eq(users.id, userId)).returning({ email: users.email });
  const { email } = found(user);
  // Codes are keyed by address, so they do not cascade. Only the mail that carries a code has `dropAt`.
  await db.delete(emailCodes).where(eq(emailCodes.email, email));
  await db.delete(outbox).where(and(isNotNull(outbox.dropAt), sql`${outbox.letter} ->> 'to' = ${email}`));
}
