import { addDays, type Day } from "@/shared/core/days";
import { inBoth } from "@/shared/core/language";
import { getDefinition, getEndDate } from "./answers";
import type { Activation } from "./endpoints";
import type { Policy } from "./policy";
import { presentOffer, type StoredOffer, type StoredQuote } from "./present-offer";
import { calculateCoverEnd, getWithdrawalDays } from "./termination";

type OrderedTerms = Pick<Policy, "category" | "provider" | "limits" | "source" | "status"> & Partial<Policy>;

/** Copies the terms of an offer to a new policy. */
export function buildPendingPolicy(quote: StoredQuote, storedOffer: StoredOffer): OrderedTerms {
  const { category, provider, plan, limits, deductibles, cashbackCzk } = presentOffer(quote, storedOffer);
  return {
    source: "app",
    status: "pending",
    category,
    provider,
    plan,
    limits,
    deductibles,
    cashbackCzk,
    offerId: storedOffer.id,
    premium: storedOffer.premium,
    providerEmail: storedOffer.card.providerEmail,
    assistancePhone: storedOffer.card.assistancePhone,
    summary: inBoth((language) => getDefinition(category).formatSummary(quote.answers, language)),
    startDate: quote.answers.startDate,
    endDate: getEndDate(quote.answers),
  };
}

/** The contract is concluded `today`, which starts the withdrawal period. */
export function buildActivation(
  policy: Pick<Policy, "category" | "startDate" | "endDate">,
  { contractNumber, ...payment }: Activation,
  today: Day,
  moveToWorkingDay: (day: Day) => Day,
): Partial<Policy> {
  const withdrawalDays = getWithdrawalDays(policy);
  return {
    status: "active",
    contractNumber,
    payment,
    concludedOn: today,
    withdrawalDeadline: withdrawalDays > 0 ? moveToWorkingDay(addDays(today, withdrawalDays)) : null,
  };
}

export function buildCancellation(
  policy: Pick<Policy, "concludedOn" | "startDate" | "endDate">,
  today: Day,
): Pick<Policy, "status" | "cancellationType" | "coverEndsOn"> {
  return { status: "cancelled", cancellationType: "notice", coverEndsOn: calculateCoverEnd(policy, today) };
}
