import { inBoth, type Wording } from "@/shared/core/language";
import type { MortgageCase } from "./mortgage-case";

const TITLES = {
  buy: { cs: "Hypotéka na koupi", en: "Home purchase mortgage" },
  build: { cs: "Hypotéka na stavbu", en: "Construction mortgage" },
  refinancing: { cs: "Refinancování hypotéky", en: "Mortgage refinancing" },
  running: { cs: "Vaše hypotéka", en: "Your mortgage" },
} satisfies Record<string, Wording>;

export function getCaseTitle({ kind, status, purpose, provider }: MortgageCase): Wording {
  if (kind === "existing" || status === "signed") return provider ? inBoth(() => provider) : TITLES.running;
  return TITLES[kind === "refinancing" ? kind : purpose];
}
