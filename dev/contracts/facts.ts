import { type ContractDetails, PAYMENT_MONTHS } from "@/shared/contracts/details";
import { addDays, type Day } from "@/shared/core/days";
import { formats } from "@/shared/core/format";
import { createRandom, type Random } from "./random";
import type { DocumentElement } from "./render-document";

/** The name as a contract prints it, and the name that the reader should give. */
export type ProviderName = [printed: string, expected: string];

/** The figures that most layouts share. A layout draws any others from `random`. */
export interface Facts {
  random: Random;
  insurer: ProviderName;
  bank: ProviderName;
  holder: string;
  contractNumber: string;
  replacedNumber: string;
  startDate: Day;
  signedOn: Day;
  premium: number;
  paymentFrequency: keyof typeof FREQUENCY_NAMES;
}

/** A generated document with the values that it states. The labels are model-written. */
export interface GeneratedContract {
  elements: DocumentElement[];
  expected: Partial<ContractDetails>;
}

export type Layout = (facts: Facts) => GeneratedContract;

export const FREQUENCY_NAMES = {
  yearly: "ročně",
  halfYearly: "pololetně",
  quarterly: "čtvrtletně",
  monthly: "měsíčně",
};

const INSURERS: ProviderName[] = [
  ["Kooperativa pojišťovna, a.s., Vienna Insurance Group", "Kooperativa pojišťovna"],
  ["Generali Česká pojišťovna a.s.", "Generali Česká pojišťovna"],
  ["Česká pojišťovna a.s.", "Generali Česká pojišťovna"],
  ["Allianz pojišťovna, a.s.", "Allianz pojišťovna"],
  ["ČSOB Pojišťovna, a. s., člen holdingu ČSOB", "ČSOB Pojišťovna"],
  ["AXA pojišťovna a.s.", "UNIQA pojišťovna"],
  ["Česká podnikatelská pojišťovna, a.s.", "Česká podnikatelská pojišťovna"],
  ["Direct pojišťovna, a.s.", "Direct pojišťovna"],
  ["Pojišťovna Vltavín, a.s.", "Pojišťovna Vltavín"],
  ["Beskydská vzájemná pojišťovna, a.s.", "Beskydská vzájemná pojišťovna"],
];

const BANKS: ProviderName[] = [
  ["Česká spořitelna, a.s.", "Česká spořitelna"],
  ["Komerční banka, a.s.", "Komerční banka"],
  ["Hypoteční banka, a.s.", "ČSOB Hypoteční banka"],
  ["GE Money Bank, a.s.", "MONETA Money Bank"],
  ["Raiffeisenbank a.s.", "Raiffeisenbank"],
  ["Polabská banka, a.s.", "Polabská banka"],
];

export function createFacts(seed: number, overrides: Partial<Facts> = {}): Facts {
  const random = createRandom(seed);
  const startDate = overrides.startDate ?? addDays("2018-01-01", random.getInteger(0, 3100));
  return {
    random,
    startDate,
    insurer: random.pickItem(INSURERS),
    bank: random.pickItem(BANKS),
    holder: random.pickItem(["Jana Nováková", "Ondřej Šťastný", "Růžena Křížová", "Tomáš Beneš"]),
    contractNumber: String(random.getInteger(1e9, 9e9)),
    replacedNumber: String(random.getInteger(1e9, 9e9)),
    signedOn: addDays(startDate, -random.getInteger(2, 20)),
    premium: random.getInteger(2400, 18_000, 12),
    paymentFrequency: random.pickItem(["yearly", "halfYearly", "quarterly", "monthly"] as const),
    ...overrides,
  };
}

/** With ordinary spaces, so that an amount can wrap onto the next line. */
export function formatCzk(amountCzk: number): string {
  return formats.cs.money(amountCzk).replace(/\s/g, " ");
}

export function formatDay(day: Day): string {
  return formats.cs.shortDay(day).replace(/\s/g, " ");
}

export function formatPaddedDay(day: Day, separator = "."): string {
  return day.split("-").reverse().join(separator);
}

export function getInstalment({ premium, paymentFrequency }: Facts): number {
  return Math.round((premium * PAYMENT_MONTHS[paymentFrequency]) / 12);
}

export function getInsuranceDetails({
  insurer,
  contractNumber,
  startDate,
  premium,
  paymentFrequency,
}: Facts): Partial<ContractDetails> {
  return { type: "insurance", provider: insurer[1], contractNumber, startDate, premium, paymentFrequency };
}
