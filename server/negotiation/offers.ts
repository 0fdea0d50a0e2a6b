import { and, eq, getTableColumns, type SQL } from "drizzle-orm";
import { negotiationOffers } from "@/drizzle/schema/negotiation";
import { lockUser } from "@/server/accounts";
import type { Scope } from "@/server/core/services";
import { loadMortgageCase } from "@/server/mortgage";
import { found, notFound } from "@/shared/core/refusal";
import { assertOfferLimit, type BankOffer, type OfferInput } from "@/shared/negotiation/offers";

const {
  userId: _userId,
  caseId: _caseId,
  sequenceNumber: _sequenceNumber,
  ...responseColumns
} = getTableColumns(negotiationOffers);

/** The columns of a `BankOffer`. */
export const offerColumns = responseColumns;

function matchOwnOffer(userId: string, offerId: string): SQL | undefined {
  return and(eq(negotiationOffers.id, offerId), eq(negotiationOffers.userId, userId));
}

export async function createOffer(
  scope: Scope,
  userId: string,
  caseId: string,
  input: OfferInput,
): Promise<BankOffer> {
  const { db, today } = scope;
  // The lock serialises the limit check, and keeps the case from being deleted before the insert.
  await lockUser(scope, userId);
  await loadMortgageCase(scope, userId, caseId);
  assertOfferLimit(await db.$count(negotiationOffers, eq(negotiationOffers.caseId, caseId)));
  const [offer] = await db
    .insert(negotiationOffers)
    .values({ ...input, userId, caseId, enteredOn: today })
    .returning(offerColumns);
  return found(offer);
}

export async function updateOffer(
  { db }: Scope,
  userId: string,
  offerId: string,
  input: OfferInput,
): Promise<BankOffer> {
  const [offer] = await db
    .update(negotiationOffers)
    .set(input)
    .where(matchOwnOffer(userId, offerId))
    .returning(offerColumns);
  return found(offer);
}

export async function deleteOffer({ db }: Scope, userId: string, offerId: string): Promise<void> {
  const { rowCount } = await db.delete(negotiationOffers).where(matchOwnOffer(userId, offerId));
  if (rowCount === 0) throw notFound();
}
