import { router } from "expo-router";

export type OfferFormParams = {
  caseId: string;
  /** The offer to edit. */
  offerId?: string;
  /** The offer whose next round is being entered. */
  previousId?: string;
};

export function openTip(id: string, caseId?: string): void {
  router.push({ pathname: "/negotiation/tip/[id]", params: { id, caseId } });
}

export function openRehearsal(id: string, caseId?: string): void {
  router.push({ pathname: "/negotiation/rehearsal/[id]", params: { id, caseId } });
}

export function openOfferForm(params: OfferFormParams): void {
  router.push({ pathname: "/negotiation/offer", params });
}

export function openLoanForm(caseId: string): void {
  router.push(`/mortgage/${caseId}/edit`);
}
