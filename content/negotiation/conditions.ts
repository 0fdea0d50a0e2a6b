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
