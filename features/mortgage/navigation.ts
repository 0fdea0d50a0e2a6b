import { type Href, router } from "expo-router";
import { getCurrentStep, type MortgageCase, type Step } from "@/shared/mortgage/mortgage-case";

const STEP_ROUTES = {
  loan: "/mortgage/[id]/edit",
  income: "/mortgage/[id]/income",
  offer: "/mortgage/[id]/offers",
  documents: "/mortgage/[id]/documents",
  submission: "/mortgage/[id]/submit",
} as const;

export function getStepHref(id: string, step: Step): Href {
  return { pathname: STEP_ROUTES[step], params: { id } };
}

/** Steps replace each other, so Back leads to the overview from any of them. */
export function goToCurrentStep(mortgageCase: MortgageCase): void {
  router.replace(getStepHref(mortgageCase.id, getCurrentStep(mortgageCase)));
}

export function replaceWithCase({ id }: MortgageCase): void {
  router.replace(`/mortgage/${id}`);
}

export function openPlan(id: string): void {
  router.push(`/negotiation/plan/${id}`);
}
