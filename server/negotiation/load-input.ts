import { and, eq, getTableColumns, ne, or, sql } from "drizzle-orm";
import { users } from "@/drizzle/schema/accounts";
import { financialProfiles } from "@/drizzle/schema/health";
import { mortgageCases } from "@/drizzle/schema/mortgage";
import { negotiationOffers } from "@/drizzle/schema/negotiation";
import { prepared } from "@/server/core/database";
import type { Scope } from "@/server/core/services";
import { loadMortgageCards, presentCaseRow } from "@/server/mortgage";
import { yearsBetween } from "@/shared/core/days";
import { found } from "@/shared/core/refusal";
import type { NegotiationInput } from "@/shared/negotiation/facts";
import type { BankOffer } from "@/shared/negotiation/offers";
import { offerColumns } from "./offers";

const offerJsonFields = sql.join(
  Object.entries(offerColumns).map(([name, column]) => sql`${sql.raw(`'${name}'`)}, ${column}`),
  sql`, `,
);

/** Until a refinancing is signed, its plan also includes the offers collected for the loan that it replaces. */
const offerCondition = or(
  eq(negotiationOffers.caseId, mortgageCases.id),
  and(eq(negotiationOffers.caseId, mortgageCases.refinancesId), ne(mortgageCases.status, "signed")),
);

const getInputQuery = prepared((db) =>
  db
    .select({
      caseRow: getTableColumns(mortgageCases),
      profile: getTableColumns(financialProfiles),
      fullName: users.fullName,
      offers: sql<BankOffer[]>`(
        select coalesce(json_agg(json_build_object(${offerJsonFields}) order by ${negotiationOffers.sequenceNumber}), '[]')
        from ${negotiationOffers} where ${offerCondition})`,
    })
    .from(mortgageCases)
    .innerJoin(users, eq(users.id, mortgageCases.userId))
    .leftJoin(financialProfiles, eq(financialProfiles.userId, mortgageCases.userId))
    .where(
      and(
        eq(mortgageCases.id, sql.placeholder("caseId")),
        eq(mortgageCases.userId, sql.placeholder("userId")),
      ),
    )
    .prepare("negotiation_input"),
);

/** Throws a 404 refusal unless `caseId` belongs to `userId`. */
export async function loadNegotiationInput(
  scope: Scope,
  userId: string,
  caseId: string,
): Promise<NegotiationInput> {
  const { db, today } = scope;
  const [[row], cards] = await Promise.all([
    getInputQuery(db).execute({ userId, caseId }),
    loadMortgageCards(scope),
  ]);
  const { caseRow, profile, fullName, offers } = found(row);
  const borrower = profile && {
    ...profile,
    age: profile.age + Math.max(0, yearsBetween(profile.ageOn, today)),
  };
  return { mortgageCase: presentCaseRow(caseRow, today), offers, cards, borrower, fullName, today };
}
