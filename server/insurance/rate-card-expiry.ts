import { and, between, eq, ne, notInArray, sql } from "drizzle-orm";
import { rateCards } from "@/drizzle/schema/insurance";
import { workItems } from "@/drizzle/schema/queue";
import { defineRoute } from "@/server/core/route";
import { runInTransaction, type Scope } from "@/server/core/services";
import type { Subject } from "@/server/core/subject";
import { addWork, finishWork, readWork, type WorkActions, type WorkCall } from "@/server/queue";
import { addDays } from "@/shared/core/days";
import { wholeList } from "@/shared/core/endpoint";
import type { Language, Wording } from "@/shared/core/language";
import { CATEGORY_NAMES } from "@/shared/insurance";
import {
  type ExpiringCard,
  listExpiringCardsEndpoint,
  RATE_CARD_WORK_KIND,
} from "@/shared/insurance/rate-card-expiry";

const WARNING_DAY_COUNT = 14;

const CARD_CATEGORY_NAMES: Record<string, Wording> = {
  ...CATEGORY_NAMES,
  mortgage: { cs: "Hypotéka", en: "Mortgage" },
};

// A provider's cards with the same `validUntil` share one work item, whose `recordId` is `groupId`.
// The overlays set the version and variant digits, which make the hash a valid UUID.
const groupHash = sql`md5(${rateCards.provider} || ${rateCards.validUntil})`;
const groupId = sql<string>`overlay(overlay(${groupHash} placing '3' from 13) placing '8' from 17)::uuid`;
const isCurrentCard = eq(rateCards.isCurrent, true);
const isRateCardItem = eq(workItems.kind, RATE_CARD_WORK_KIND);

async function addExpiringCardWork(scope: Scope): Promise<void> {
  const { db, today } = scope;
  const flaggedGroupIds = db.select({ id: workItems.recordId }).from(workItems).where(isRateCardItem);
  const groups = await db
    .selectDistinct({ recordId: groupId, provider: rateCards.provider, dueOn: rateCards.validUntil })
    .from(rateCards)
    .where(
      and(
        isCurrentCard,
        between(rateCards.validUntil, today, addDays(today, WARNING_DAY_COUNT)),
        notInArray(groupId, flaggedGroupIds),
      ),
    );
  for (const { recordId, provider, dueOn } of groups) {
    const title = { cs: `Končí sazebník · ${provider}`, en: `Rate card expires · ${provider}` };
    await addWork(scope, { kind: RATE_CARD_WORK_KIND, recordId, clientId: null, title, dueOn });
  }
}

async function finishReplacedCardWork(scope: Scope): Promise<void> {
  const { db } = scope;
  const currentGroupIds = db.select({ id: groupId }).from(rateCards).where(isCurrentCard);
  const items = await db
    .select({ recordId: workItems.recordId })
    .from(workItems)
    .where(
      and(isRateCardItem, ne(workItems.status, "done"), notInArray(workItems.recordId, currentGroupIds)),
    );
  for (const { recordId } of items) await finishWork(scope, RATE_CARD_WORK_KIND, recordId);
}

/** Queues the cards that expire within `WARNING_DAY_COUNT` days, and finishes the items of replaced cards. */
export async function syncRateCardWork(scope: Scope): Promise<void> {
  await addExpiringCardWork(scope);
  await finishReplacedCardWork(scope);
}

async function listExpiringCards(call: WorkCall, language: Language): Promise<ExpiringCard[]> {
  const { recordId } = await readWork(call, RATE_CARD_WORK_KIND);
  const rows = await call.db
    .select()
    .from(rateCards)
    .where(and(isCurrentCard, eq(groupId, recordId)))
    .orderBy(rateCards.category, rateCards.plan);
  return rows.map(({ id, provider, plan, category, validUntil, card }) => ({
    id,
    provider,
    providerEmail: card.providerEmail,
    plan,
    categoryName: CARD_CATEGORY_NAMES[category]?.[language] ?? category,
    validUntil,
  }));
}

/** An adviser finishes the item by hand when the plans are meant to end. */
export const rateCardActions: WorkActions = { [RATE_CARD_WORK_KIND]: { canFinish: true } };

export const rateCardExpiry: Subject = {
  routes: [
    defineRoute(listExpiringCardsEndpoint, async (call) =>
      wholeList(await listExpiringCards(call, call.language)),
    ),
  ],
  dueWork: [(services) => runInTransaction(services, syncRateCardWork)],
};
