import { beforeAll, describe, expect, test } from "vitest";
import type { FieldResult } from "@/bench/contracts/corpus";
import { loadProseCorpus, scoreProseContract } from "@/bench/contracts/prose-corpus";
import { extractFields } from "@/server/contracts/reading/extract-fields";
import { countQualifiers } from "@/server/contracts/reading/qualifiers";
import { layOutText } from "@/tests/support/contracts";

const CAR = "Pojistná smlouva - pojištění vozidla";
const HOME = "Pojistná smlouva - pojištění majetku";
const LOAN = "Smlouva o úvěru";
const CORPUS_TIMEOUT_MS = 60_000;

function readText(title: string, text: string) {
  return extractFields([layOutText(`${title}\n\n${text}`)]);
}

describe("the clause-heavy tuning corpus", () => {
  const results: (FieldResult & { contractName: string })[] = [];

  beforeAll(async () => {
    for (const contract of await loadProseCorpus("tuning"))
      for (const result of await scoreProseContract(contract))
        results.push({ ...result, contractName: contract.name });
  }, CORPUS_TIMEOUT_MS);

  test("has no wrong field", () => {
    expect(results.filter(({ outcome }) => outcome === "wrong")).toEqual([]);
  });

  test("has at least 85 % correct fields", () => {
    const correctCount = results.filter(({ outcome }) => outcome === "correct").length;
    expect(correctCount / results.length).toBeGreaterThanOrEqual(0.85);
  });
});

describe("countQualifiers", () => {
  test.each([
    ["finds none in a plain sentence", "Pojistná částka budovy činí ", ".", 0],
    ["counts a word that restricts the subject", "Zavazadla odložená ve vozidle mají limit ", ".", 1],
    ["counts the first word of the sentence", "Průměrný příspěvek je ", ".", 1],
    ["counts an acronym", "Pojistné za pojištění GAP je ", ".", 1],
    ["skips names", "Účastník Igor Pánek platí ", ".", 0],
    ["skips a company that opens the sentence", "Úhlavská banka, a.s., poskytne úvěr ", ".", 0],
    ["reads the subject after a paragraph number", "(4) Pneumatiky, a to všechny, mají limit ", ".", 1],
    ["skips a parenthetical clause", "Budova, postavená z cihel, má limit ", ".", 0],
    ["skips the phrase for a single event", "Limit při jedné události činí ", ".", 0],
    ["counts a predicate after the value", "Pojištění s limitem ", " bylo odmítnuto.", 1],
    ["skips a purpose after the value", "Banka poskytne úvěr ", " na koupi pozemku.", 0],
  ])("%s", (_title, textBefore, textAfter, expected) => {
    expect(countQualifiers(textBefore, textAfter)).toBe(expected);
  });
});

describe("a value in a sentence with qualifiers", () => {
  test("is omitted if it is an amount", () => {
    const text = "Náklady na demolici budovy se hradí do výše 640 000 Kč.";
    expect(readText(HOME, text).details.building).toBeUndefined();
  });

  test("loses to one in a plain sentence", () => {
    const text = "Nepovolený debet se úročí sazbou 19,9 % ročně. Úvěr se úročí sazbou 4,99 % ročně.";
    expect(readText(LOAN, text).details.interestRate).toBe(4.99);
  });

  test("is uncertain if it is a date", () => {
    const { details, sources } = readText(HOME, "Počátek pojištění byl posunut na 9. 4. 2024.");
    expect([details.startDate, sources.startDate.isUncertain]).toEqual(["2024-04-09", true]);
  });
});

describe("the deductible of a car", () => {
  test.each([
    [
      "is not that of the glass cover named in the previous sentence",
      "Čelní sklo je pojištěno do 10 000 Kč. Na každé škodě se podílíte spoluúčastí 1 000 Kč.",
      undefined,
    ],
    [
      "is not that of an unknown add-on",
      "Havarijní pojištění je sjednáno. Pneumatiky mají limit 12 000 Kč. Spoluúčast činí 2 000 Kč.",
      undefined,
    ],
    [
      "is that of the collision cover named in the previous sentence",
      "Sklo má spoluúčast 500 Kč. Havarijní pojištění je sjednáno. Spoluúčast činí 5 000 Kč.",
      5000,
    ],
  ])("%s", (_title, text, expected) => {
    expect(readText(CAR, text).details.deductible).toBe(expected);
  });
});

test("a deductible for every claim applies to a home whichever cover precedes it", () => {
  const text = "Odpovědnost je pojištěna do 5 000 000 Kč. Na každé škodě se podílíte spoluúčastí 1 000 Kč.";
  expect(readText(HOME, text).details.deductible).toBe(1000);
});

test.each([
  [
    "a paragraph under the heading of an example",
    "loanAmount",
    LOAN,
    "Reprezentativní příklad\n\nDoba splatnosti úvěru je dvacet let a splácí se měsíčně. Výše úvěru je 2 000 000 Kč.",
  ],
  ["a bound of a range", "interestRate", LOAN, "Věřitel poskytuje úvěry s úrokovou sazbou od 5,9 % ročně."],
  ["an offer", "deductible", CAR, "Nabízíme: havarijní pojištění se spoluúčastí 5 000 Kč"],
  [
    "a contract with another company",
    "contractNumber",
    LOAN,
    "Splatíme úvěr u společnosti Hotovost, s.r.o., číslo smlouvy 77031184.",
  ],
  ["a deadline for signing", "startDate", LOAN, "Smlouva k nemovitosti bude uzavřena do 30. 6. 2026."],
  [
    "the price of one of several covers",
    "premium",
    CAR,
    "Povinné ručení má limit 100 mil. Kč. Pojistné za pojištění skel činí 900 Kč ročně.",
  ],
])("%s supplies no %s", (_title, field, title, text) => {
  expect(readText(title, text).details[field]).toBeUndefined();
});

test("a deductible under the heading of an unknown add-on is omitted", () => {
  const text = "Zahrada a bazén\n\nPojistná částka je 220 000 Kč. Spoluúčast je 1 000 Kč.";
  expect(readText(HOME, text).details.deductible).toBeUndefined();
});

test("the rate after a discount wins over the rate before it", () => {
  const text = "Úroková sazba činí 4,19 % ročně. Se slevou za pojištění činí úroková sazba 3,89 % ročně.";
  expect(readText(LOAN, text).details.interestRate).toBe(3.89);
});

test("the name of a provider starts after the verb of its sentence", () => {
  const text = "Smlouvu s Vámi uzavírá Pojišťovna Ještěd, a.s.";
  expect(readText(HOME, text).details.provider).toBe("Pojišťovna Ještěd");
});

test("an adverb before an amount sets the period that it pays for", () => {
  expect(readText(HOME, "Roční pojistné je splatné pololetně ve výši 4 680 Kč.").details.premium).toBe(9360);
});

test("a sum insured in the dative is not a premium", () => {
  const { details } = readText(CAR, "Havarijní pojištění odpovídá pojistné částce 455 000 Kč.");
  expect([details.collision, details.premium]).toEqual([455_000, undefined]);
});

test.each([
  ["a percent sign", "Pokud jste v prodlení, platíte 12 %. Výše úvěru je 300 000 Kč."],
  ["a word of three letters", "Pokud chcete, splácejte deset let. Výše úvěru je 300 000 Kč."],
  ['an amount and before "Úč"', "Pokud se opozdíte, platíte 400 Kč. Účelový úvěr: výše úvěru 300 000 Kč"],
])("a sentence ends after %s", (_title, text) => {
  expect(readText(LOAN, text).details.loanAmount).toBe(300_000);
});
