import * as z from "zod";
import { addDays, addMonths, addYears, type Day } from "@/shared/core/days";
import { getNextAnniversary, getNoticeDeadline } from "@/shared/insurance";
import { getRefinancePromptDay } from "@/shared/mortgage";
import type { ContractDetails } from "./details";

const REMINDER_DAYS_BEFORE_DEADLINE = 14;
const RECHECK_DAYS_BEFORE_DEADLINE = 30;
const MIN_DAYS_BETWEEN_CHECKS = 14;

export const noticeSchema = z.object({ deadline: z.iso.date(), coverEndsOn: z.iso.date() });
type NoticeTerms = z.infer<typeof noticeSchema>;

/**
 * Days whose anniversaries begin an insurance period: one for a yearly period, four for a quarterly one.
 * Empty for a contract that does not renew, or whose dates are unknown.
 */
function getPeriodAnchors({ type, startDate, renewalDate, endDate, periodMonths }: ContractDetails): Day[] {
  const anchor = renewalDate ? addYears(renewalDate, -1) : startDate;
  if (type !== "insurance" || !anchor || endDate) return [];
  const months = periodMonths ?? 12;
  return Array.from({ length: 12 / months }, (_, index) => addMonths(anchor, -index * months));
}

export function getRenewalDate(details: ContractDetails, today: Day): Day | null {
  return (
    getPeriodAnchors(details)
      .map((anchor) => getNextAnniversary(anchor, today))
      .sort()[0] ?? null
  );
}

/** The nearest notice deadline that has not passed. */
export function getNoticeTerms(details: ContractDetails, today: Day): NoticeTerms | null {
  const terms = getPeriodAnchors(details).map((anchor) => getNoticeDeadline(anchor, today));
  return terms.sort((left, right) => left.deadline.localeCompare(right.deadline))[0] ?? null;
}

export function getReplacementStart(details: ContractDetails, today: Day): Day | null {
  const terms = getNoticeTerms(details, today);
  return terms && addDays(terms.coverEndsOn, 1);
}

export function getReminderDay({ deadline }: NoticeTerms): Day {
  return addDays(deadline, -REMINDER_DAYS_BEFORE_DEADLINE);
}

/** The day of the next inspection, for a contract that is inspected `today`. */
export function getRecheckDay(details: ContractDetails, today: Day): Day {
  const earliestDeadline = addDays(today, MIN_DAYS_BETWEEN_CHECKS + RECHECK_DAYS_BEFORE_DEADLINE);
  const yearlyTerms = getNoticeTerms({ ...details, periodMonths: 12 }, earliestDeadline);
  if (yearlyTerms) return addDays(yearlyTerms.deadline, -RECHECK_DAYS_BEFORE_DEADLINE);
  const nextYear = addYears(today, 1);
  const promptDay = details.fixationEnd && getRefinancePromptDay(details.fixationEnd);
  return promptDay && promptDay > today && promptDay < nextYear ? promptDay : nextYear;
}
