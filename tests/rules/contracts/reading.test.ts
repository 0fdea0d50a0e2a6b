import { describe, expect, test } from "vitest";
import { createFacts } from "@/dev/contracts/facts";
import { TUNING_LAYOUTS } from "@/bench/contracts/tuning-layouts";
import { renderDocument } from "@/dev/contracts/render-document";
import { extractFields } from "@/server/contracts/reading/extract-fields";
import { readPdfWords } from "@/server/core/documents/pdf-text";
import { layOutText } from "@/tests/support/contracts";

const INSURANCE = "Pojistná smlouva";
const CAR = "Pojistná smlouva - pojištění vozidla";
const HOME = "Pojistná smlouva - pojištění majetku";
const MORTGAGE = "Smlouva o hypotečním úvěru";

function readText(title: string, text: string, confidence?: number) {
  return extractFields([layOutText(`${title}\n\n${text}`, confidence)]);
}

test.each(TUNING_LAYOUTS.map((layout) => [layout.name, layout] as const))(
  "reads every field of %s",
  async (name, createContract) => {
    const { elements, expected } = createContract(createFacts(1));
    const { bytes } = await renderDocument(name, elements);
    expect(extractFields(await readPdfWords(bytes)).details).toMatchObject(expected);
  },
);

describe("the yearly premium", () => {
  test.each([
    [
      "is the amount after a discount",
      "Roční pojistné      10 000 Kč\nSleva 15 %      -1 500 Kč\nK úhradě      8 500 Kč",
      8500,
    ],
    [
      "is the discounted amount in prose",
      "Pojistné před slevou činí 12 000 Kč ročně, po slevě 10 800 Kč ročně.",
      10_800,
    ],
    [
      "is calculated from an instalment",
      "Pojistné bude hrazeno ve čtvrtletních splátkách ve výši 1 250 Kč.",
      5000,
    ],
    [
      "is not multiplied by the payment frequency",
      "Celkové roční pojistné při čtvrtletním placení: 5 000 Kč",
      5000,
    ],
    [
      "follows the insurance period",
      "Pojistné období: 1 rok\nFrekvence placení: pololetní\nPojistné za pojistné období: 4 200 Kč",
      4200,
    ],
    [
      "is the total of the covers",
      "Roční pojistné po slevě: 4 000 Kč\nRoční pojistné: 900 Kč\nCelkové roční pojistné: 4 900 Kč",
      4900,
    ],
    [
      "is read across a line break",
      "Smluvní strany se dohodly, že roční pojistné činí 12\n480 Kč a platí se předem.",
      12_480,
    ],
    ["is read with the letter O for a zero", "Roční pojistné: 4 5OO Kč", 4500],
    ["stays empty for an instalment of unknown frequency", "Splátka pojistného: 1 250 Kč", undefined],
    [
      "stays empty when only single covers are priced",
      "Roční pojistné: 4 000 Kč\nRoční pojistné: 900 Kč",
      undefined,
    ],
  ])("%s", (_title, text, expected) => {
    expect(readText(INSURANCE, text).details.premium).toBe(expected);
  });
});

describe("the contract number", () => {
  test.each([
    [
      "is not that of a replaced contract",
      "Nahrazuje smlouvu č.      1111111111\nČíslo smlouvy      2222222222",
      "2222222222",
    ],
    ["is not that of a cancelled contract", "Smlouva č. 1111111111 se tímto ruší.", undefined],
    ["is joined from groups of digits", "Číslo návrhu: 6354 1239 87", "6354123987"],
    [
      "stays empty when two are equally likely",
      "Číslo smlouvy: 1111111111\nČíslo smlouvy: 2222222222",
      undefined,
    ],
  ])("%s", (_title, text, expected) => {
    expect(readText(INSURANCE, text).details.contractNumber).toBe(expected);
  });
});

describe("the provider", () => {
  test.each([
    ["gets its current name", "Triglav pojišťovna, a.s.", "Direct pojišťovna"],
    ["is found by its company number", "Pojistitel, IČO: 471 16 617", "Kooperativa pojišťovna"],
    ["is not the previous insurer", "Předchozí pojistitel: Allianz pojišťovna, a.s.", undefined],
    ["is not the broker", "Makléřský dům, a.s.", undefined],
    ["stays empty in a comparison of insurers", "Allianz     Kooperativa     UNIQA     Pillow", undefined],
  ])("%s", (_title, text, expected) => {
    expect(readText(INSURANCE, text).details.provider).toBe(expected);
  });
});

describe("a general clause supplies no value", () => {
  test.each([
    ["premium", INSURANCE, "Je-li roční pojistné nižší než 2 000 Kč, nelze sjednat splátky."],
    ["paymentFrequency", INSURANCE, "Pojistné lze hradit ročně nebo pololetně."],
    ["contractNumber", INSURANCE, "Pojištění se řídí zákonem č. 89/2012 Sb."],
    ["startDate", INSURANCE, "Platí občanský zákoník, který nabyl účinnosti dne 1. 1. 2014."],
    ["deductible", HOME, "Při porušení povinností činí spoluúčast 20 000 Kč."],
    ["instalment", MORTGAGE, "Při vyšší sazbě by měsíční splátka činila 26 317 Kč."],
    ["interestRate", MORTGAGE, "Bez pojištění se úroková sazba zvýší o 0,50 %."],
  ])("for %s", (field, title, text) => {
    expect(readText(title, text).details[field]).toBeUndefined();
  });
});

test.each([
  [
    "an unchecked variant is ignored",
    CAR,
    "☐ Základ      Limit 50/50 mil. Kč\n☒ Komfort     Limit 100/100 mil. Kč",
    { liability: 100_000_000 },
  ],
  [
    "the checked option of a row is read",
    HOME,
    "Spoluúčast:    ☐ 500 Kč    ☒ 1 000 Kč",
    { deductible: 1000 },
  ],
  [
    "the new value wins over the previous one",
    INSURANCE,
    "Údaj              Dosavadní     Nová\nRoční pojistné    8 300 Kč      8 964 Kč",
    { premium: 8964 },
  ],
  [
    "a currency may precede its amount",
    MORTGAGE,
    "Poskytneme vám úvěr ve výši Kč 4 000 000,00.",
    { loanAmount: 4_000_000 },
  ],
  ["a percent sign may be in the label", MORTGAGE, "Úroková sazba (%)     4,89", { interestRate: 4.89 }],
  [
    "digits in boxes form one number",
    INSURANCE,
    "Číslo smlouvy     7 0 0 1 1 2 2",
    { contractNumber: "7001122" },
  ],
  [
    "stacked labels need no colon",
    INSURANCE,
    "Číslo smlouvy\nPočátek pojištění\nRoční pojistné\n502334455\n3. 3. 2023\n2 950 Kč",
    { startDate: "2023-03-03" },
  ],
  [
    "payment protection is not the instalment",
    MORTGAGE,
    "Měsíční splátka: 12 129 Kč\nPojištění schopnosti splácet: 640 Kč",
    { instalment: 12_129 },
  ],
  [
    "a floor area does not make a sum the building's",
    HOME,
    "Domácnost\nPodlahová plocha bytu: 68 m2\nPojistná částka: 450 000 Kč",
    { contents: 450_000 },
  ],
  [
    "one mention of a mortgage does not make a loan a mortgage",
    "Smlouva o úvěru",
    "Klient již splácí hypotéku.",
    { type: "loan" },
  ],
])("%s", (_title, title, text, expected) => {
  expect(readText(title, text).details).toMatchObject(expected);
});

test("the pages of bundled general terms are not read", () => {
  const termsTitle = layOutText("Všeobecné pojistné podmínky").map((word) => ({
    ...word,
    fontSize: 1.5 * word.fontSize,
  }));
  const pages = [
    layOutText(HOME),
    [...termsTitle, ...layOutText("\n\nČlánek 1\nČlánek 2")],
    layOutText("Spoluúčast: 9 000 Kč"),
  ];
  expect(extractFields(pages).details.deductible).toBeUndefined();
});

test("headers that nearly touch are split at the edges of their columns", () => {
  const text = "Předmět      Pojistná částka  Roční pojistné\nDomácnost    450 000 Kč       1 820 Kč";
  expect(readText(HOME, text).details.contents).toBe(450_000);
});

test("a cover marked as not taken out has a limit of 0", () => {
  expect(readText(HOME, "Domácnost     nesjednáno     500 000 Kč").details.contents).toBe(0);
});

test("the lower of two motor limits is the liability limit", () => {
  const text = "Limit pro újmu na zdraví     100 mil. Kč\nLimit pro škody na majetku     70 mil. Kč";
  expect(readText(CAR, text).details.liability).toBe(70_000_000);
});

test("the fixation ends with its date range", () => {
  expect(
    readText(MORTGAGE, "Období platnosti úrokové sazby      1. 7. 2024 - 30. 6. 2029").details.fixationEnd,
  ).toBe("2029-06-30");
});

test("a fixation end that is calculated from its length is uncertain", () => {
  const { details, sources } = readText(MORTGAGE, "Doba fixace: 5 let\nDatum uzavření: 15. 6. 2024");
  expect([details.fixationEnd, sources.fixationEnd.isUncertain]).toEqual(["2029-06-15", true]);
});

test("a field keeps its page and source words", () => {
  const { sources } = extractFields([layOutText(INSURANCE), layOutText("Roční pojistné      4 500 Kč")]);
  expect(sources.premium).toMatchObject({ page: 2, quote: "Roční pojistné 4 500 Kč", isUncertain: false });
});

test("a value of moderate OCR confidence is uncertain", () => {
  expect(readText(INSURANCE, "Číslo smlouvy: 2222222222", 70).sources.contractNumber.isUncertain).toBe(true);
});

test("a value of low OCR confidence is omitted", () => {
  expect(readText(INSURANCE, "Číslo smlouvy: 2222222222", 30).details.contractNumber).toBeUndefined();
});

test("adjacent text items are joined into one word", () => {
  const letters = layOutText(`${INSURANCE}\nPočátek pojištění: 1. 3. 2025`).flatMap((word) => {
    const width = (word.right - word.left) / word.text.length;
    return [...word.text].map((text, index) => ({
      ...word,
      text,
      left: word.left + index * width,
      right: word.left + (index + 1) * width,
    }));
  });
  expect(extractFields([letters]).details.startDate).toBe("2025-03-01");
});
