import { and, eq, inArray, lt, notExists, or, sql } from "drizzle-orm";
import { contracts, inspectionReports } from "@/drizzle/schema/contracts";
import { offers, policies, quotes } from "@/drizzle/schema/insurance";
import { scopeOf } from "@/server/core/services";
import type { DueWork } from "@/server/core/subject";
import { addDays } from "@/shared/core/days";
import { CATEGORIES } from "@/shared/insurance";

/** Life quotes hold health answers. The period exceeds an offer's validity, so no order can race the deletion. */
const LIFE_RETENTION_DAYS = 90;
/** Act 170/2018 § 80: without a sale, records are kept to the end of the second following calendar year. */
const RETENTION_YEARS = 2;

/** Deletes quotes past their retention period, unless a policy or an inspection report references an offer. */
export const deleteUnusedQuotes: DueWork = async (services) => {
  const { db, today } = scopeOf(services);
  const lifeCutoff = new Date(addDays(today, -LIFE_RETENTION_DAYS));
  const generalCutoff = new Date(Date.UTC(new Date(today).getUTCFullYear() - RETENTION_YEARS));
  const orderedOffers = db
    .select({ id: offers.id })
    .from(offers)
    .innerJoin(policies, eq(policies.offerId, offers.id))
    .where(eq(offers.quoteId, quotes.id));
  const reportedOffers = db
    .select({ id: offers.id })
    .from(contracts)
    .innerJoin(inspectionReports, eq(inspectionReports.contractId, contracts.id))
    .innerJoin(
      offers,
      sql`${inspectionReports.offers} @> jsonb_build_array(jsonb_build_object('id', ${offers.id}))`,
    )
    .where(and(eq(contracts.userId, quotes.userId), eq(offers.quoteId, quotes.id)));
  // Both conditions name the category, so that the index on (category, createdAt) applies.
  const isPastRetention = or(
    and(eq(quotes.category, "life"), lt(quotes.createdAt, lifeCutoff)),
    and(inArray(quotes.category, [...CATEGORIES]), lt(quotes.createdAt, generalCutoff)),
  );
  await db.delete(quotes).where(and(isPastRetention, notExists(orderedOffers), notExists(reportedOffers)));
};
