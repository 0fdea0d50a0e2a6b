import { addDays, addYears, type Day } from "@/shared/core/days";
import type { FileContent } from "@/shared/core/endpoint";
import { createFacts, type Facts, type Layout } from "./facts";
import { createLoanTable, createMortgageArticles, createPensionForm } from "./finance-layouts";
import { createHouseholdTable, createLifeProse } from "./insurance-layouts";
import { createMotorSections } from "./motor-layouts";
import { renderDocument } from "./render-document";

interface Sample {
  fileName: string;
  createContract: Layout;
  seed: number;
  facts?: Partial<Facts>;
}

export const SAMPLES = {
  flat: {
    fileName: "Pojištění bytu.pdf",
    seed: 1,
    createContract: (facts) => createHouseholdTable(facts, 3_000_000),
    facts: { premium: 4380 },
  },
  car: {
    fileName: "Pojištění auta.pdf",
    seed: 2,
    createContract: createMotorSections,
    facts: { premium: 21_600 },
  },
  life: { fileName: "Životní pojištění.pdf", seed: 3, createContract: createLifeProse },
  mortgage: { fileName: "Hypotéka.pdf", seed: 4, createContract: createMortgageArticles },
  loan: { fileName: "Půjčka.pdf", seed: 5, createContract: createLoanTable },
  pension: {
    fileName: "Penzijní spoření.pdf",
    seed: 6,
    createContract: (facts) =>
      createPensionForm(facts, ["Lípa penzijní společnost, a.s.", "Lípa penzijní společnost"]),
  },
} satisfies Record<string, Sample>;
export type SampleName = keyof typeof SAMPLES;

/** A contract with an invented provider. Its fifth anniversary is 113 days after `today`. */
export function renderSample(
  name: SampleName,
  today: Day,
  overrides: Partial<Facts> = {},
): Promise<FileContent> {
  const { fileName, createContract, seed, facts }: Sample = SAMPLES[name];
  const defaults: Partial<Facts> = {
    holder: "Tereza Veselá",
    insurer: ["Pojišťovna Vltavín, a.s.", "Pojišťovna Vltavín"],
    bank: ["Polabská banka, a.s.", "Polabská banka"],
    startDate: addYears(addDays(today, 113), -5),
  };
  return renderDocument(
    fileName,
    createContract(createFacts(seed, { ...defaults, ...facts, ...overrides })).elements,
  );
}

export function renderLockedSample(): Promise<FileContent> {
  return renderDocument("Zamčená smlouva.pdf", [{ title: "Pojistná smlouva" }], { userPassword: "855314" });
}
