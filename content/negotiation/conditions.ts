import type { CaseFacts } from "@/shared/negotiation/facts";

export function isNewLoan({ situation }: CaseFacts): boolean {
  return situation === "new";
}

export function isExistingLoan({ situation }: CaseFacts): boolean {
  return situation !== "new";
}

export function isRefixing({ situation }: CaseFacts): boolean {
  return situation === "refix";
}

export function isMidFixation({ situation }: CaseFacts): boolean {
  return situation === "move";
}

/** False for a loan that is cheaper than the market, where there is no rate to ask for. */
export function isNegotiating({ shouldStay }: CaseFacts): boolean {
  return !shouldStay;
}

export function isOwnOfferLowest({ marketSource, alternativeRate }: CaseFacts): boolean {
  return marketSource === "ownOffer" && alternativeRate !== undefined;
}

/** False if staying is already the cheaper choice, so that threatening to leave would be a bluff. */
export function canThreatenToLeave(facts: CaseFacts): boolean {
  return facts.moveLossCzk === undefined && !isOwnOfferLowest(facts);
}

export function hasRateNotice({ hasOwnBankOffer, hasNoticeDayPassed }: CaseFacts): boolean {
  return hasOwnBankOffer || hasNoticeDayPassed;
}
