import { addDays, addMonths, addYears, type Day, yearsBetween } from "@/shared/core/days";
import { conflict } from "@/shared/core/refusal";
import type { Policy } from "./policy";

/** Civil Code § 2807: notice must arrive six weeks before the period's last day. */
const PERIOD_NOTICE_DAYS = 42;
/** Civil Code § 2805: within two months of conclusion, the notice period is eight days. */
const EARLY_NOTICE_MONTHS = 2;
const EARLY_NOTICE_DAYS = 8;
/** Civil Code § 2808. */
const WITHDRAWAL_DAYS = 14;
const LIFE_WITHDRAWAL_DAYS = 30;

/** Returns the first anniversary of `startDate` after `today`. */
export function getNextAnniversary(startDate: Day, today: Day): Day {
  return addYears(startDate, Math.max(0, yearsBetween(startDate, today)) + 1);
}

/** Returns the nearest yearly period whose notice `deadline` has not passed. */
export function getNoticeDeadline(startDate: Day, today: Day): { deadline: Day; coverEndsOn: Day } {
  const coverEndsOn = addDays(getNextAnniversary(startDate, addDays(today, PERIOD_NOTICE_DAYS)), -1);
  return { deadline: addDays(coverEndsOn, -PERIOD_NOTICE_DAYS), coverEndsOn };
}

/** Returns the last covered day if the insurer receives notice `today`, or null before conclusion. */
export function calculateCoverEnd(
  { concludedOn, startDate, endDate }: Pick<Policy, "concludedOn" | "startDate" | "endDate">,
  today: Day,
): Day | null {
  if (!concludedOn || !startDate) return null;
  const regularEnd = endDate ?? getNoticeDeadline(startDate, today).coverEndsOn;
  const earlyEnd = addDays(today, EARLY_NOTICE_DAYS);
  return today <= addMonths(concludedOn, EARLY_NOTICE_MONTHS) && earlyEnd < regularEnd
    ? earlyEnd
    : regularEnd;
}

/** After notice, the contract binds both parties through `coverEndsOn`. */
export function isContractInForce(
  { status, coverEndsOn }: Pick<Policy, "status" | "coverEndsOn">,
  today: Day,
): boolean {
  return status === "active" || (coverEndsOn !== null && today <= coverEndsOn);
}

/** Returns the length of the withdrawal period, or 0 for a trip shorter than one month. */
export function getWithdrawalDays({
  category,
  startDate,
  endDate,
}: Pick<Policy, "category" | "startDate" | "endDate">): number {
  if (startDate && endDate && addDays(endDate, 1) < addMonths(startDate, 1)) return 0;
  return category === "life" ? LIFE_WITHDRAWAL_DAYS : WITHDRAWAL_DAYS;
}

type WithdrawalState = Pick<Policy, "status" | "withdrawalDeadline">;

export function canWithdraw({ status, withdrawalDeadline }: WithdrawalState, today: Day): boolean {
  return status === "active" && withdrawalDeadline !== null && today <= withdrawalDeadline;
}

export function assertCanWithdraw(policy: WithdrawalState, today: Day): void {
  if (canWithdraw(policy, today)) return;
  throw conflict("withdrawal_closed", {
    cs: "Od této smlouvy už odstoupit nelze.",
    en: "You can no longer withdraw from this contract.",
  });
}
