import { addDays, addMonths, addYears } from "@/shared/core/days";
import { formats } from "@/shared/core/format";
import { calculateInstalment } from "@/shared/mortgage";
import {
  type Facts,
  formatCzk,
  formatDay,
  formatPaddedDay,
  type GeneratedContract,
  type ProviderName,
} from "./facts";

/** Numbered articles of prose in two columns. */
export function createMortgageArticles({
  random,
  bank,
  holder,
  contractNumber,
  startDate,
}: Facts): GeneratedContract {
  const [loanAmount, interestRate] = [
    random.getInteger(15e5, 6e6, 1e4),
    random.getInteger(189, 619, 10) / 100,
  ];
  const instalment = calculateInstalment({ amount: loanAmount, ratePct: interestRate, months: 360 });
  const fixationEnd = addDays(addYears(startDate, 5), 20);
  return {
    expected: {
      type: "mortgage",
      provider: bank[1],
      contractNumber,
      startDate,
      loanAmount,
      interestRate,
      instalment,
      fixationEnd,
    },
    elements: [
      { title: `Smlouva o hypotečním úvěru č. ${contractNumber}` },
      {
        text: `uzavřená dne ${formatDay(startDate)} mezi společností ${bank[0]} (dále jen „banka“) a klientem, kterým je ${holder}, nar. 21. 6. 1988 (dále jen „dlužník“).`,
      },
      {
        columns: [
          [
            { heading: "I. Předmět smlouvy" },
            {
              text: `Banka poskytne dlužníkovi úvěr ve výši ${formatCzk(loanAmount)} na koupi bytu, jehož kupní cena činí ${formatCzk(loanAmount + 9e5)}. Úvěr lze čerpat do ${formatDay(addMonths(startDate, 6))}.`,
            },
            { heading: "II. Úročení" },
            {
              text: `Úroková sazba činí ${formats.cs.rate(interestRate)} ročně a je pevná do ${formatDay(fixationEnd)}. Roční procentní sazba nákladů je ${formats.cs.rate(interestRate + 0.23)}. Úrok z prodlení činí 11,50 %.`,
            },
          ],
          [
            { heading: "III. Splácení" },
            {
              text: `Dlužník splatí úvěr ve 360 měsíčních anuitních splátkách po ${formatCzk(instalment)}. První splátka je splatná ${formatDay(addMonths(startDate, 1))}. Celková částka splatná dlužníkem činí ${formatCzk(360 * instalment)}.`,
            },
            { heading: "IV. Zajištění" },
            {
              text: "Úvěr zajišťuje zástavní právo k bytu. Dlužník byt pojistí u společnosti Kooperativa pojišťovna, a.s. a zaplatí poplatek za odhad 4 900 Kč.",
            },
          ],
        ],
      },
    ],
  };
}

/** A bordered table with wrapped labels. */
export function createLoanTable({
  random,
  bank,
  holder,
  contractNumber,
  startDate,
}: Facts): GeneratedContract {
  const [loanAmount, interestRate] = [
    random.getInteger(4e4, 4e5, 5000),
    random.getInteger(109, 229, 10) / 10,
  ];
  const instalment = calculateInstalment({ amount: loanAmount, ratePct: interestRate, months: 72 });
  const formatHalers = (amountCzk: number): string => formatCzk(amountCzk).replace(" Kč", ",00 Kč");
  return {
    expected: {
      type: "loan",
      provider: bank[1],
      contractNumber: `SU-${contractNumber}`,
      startDate,
      loanAmount,
      interestRate,
      instalment,
    },
    elements: [
      { title: "Smlouva o spotřebitelském úvěru" },
      {
        hasBorders: true,
        widths: [1, 1.6],
        rows: [
          ["Úvěrová smlouva č.", `SU-${contractNumber}`],
          ["Věřitel", bank[0]],
          ["Dlužník", holder],
          ["Celková výše spotřebitelského úvěru poskytnutého dlužníkovi", formatHalers(loanAmount)],
          ["Zápůjční úroková sazba", `${formats.cs.rate(interestRate)} p. a.`],
          ["RPSN", formats.cs.rate(interestRate + 1.4)],
          ["Počet měsíčních splátek", "72"],
          ["Výše měsíční anuitní splátky", formatHalers(instalment)],
          ["Výše poslední splátky", formatHalers(instalment - 37)],
          ["Poplatek za poskytnutí úvěru", formatHalers(1295)],
          ["Celková částka splatná spotřebitelem", formatHalers(72 * instalment + 1258)],
          ["Den konečné splatnosti", formatPaddedDay(addYears(startDate, 6))],
        ],
      },
      { text: `V Olomouci dne ${formatPaddedDay(startDate)}` },
    ],
  };
}

const PENSION_COMPANIES: ProviderName[] = [
  ["Conseq penzijní společnost, a.s.", "Conseq penzijní společnost"],
  ["Penzijní společnost České pojišťovny, a.s.", "Generali penzijní společnost"],
  ["Česká spořitelna – penzijní společnost, a.s.", "Česká spořitelna - penzijní společnost"],
];

/** A form of boxes whose amounts have no currency. */
export function createPensionForm(
  facts: Facts,
  company = facts.random.pickItem(PENSION_COMPANIES),
): GeneratedContract {
  const { random, holder, contractNumber, startDate } = facts;
  const contribution = random.pickItem([300, 1000, 1700]);
  return {
    expected: {
      type: "pension",
      provider: company[1],
      contractNumber,
      startDate,
      contribution,
      employerContribution: 800,
    },
    elements: [
      { title: "Smlouva o doplňkovém penzijním spoření" },
      { text: company[0] },
      {
        hasBorders: true,
        widths: [1, 1, 1],
        rows: [
          [`Účastník\n${holder}`, "Rodné číslo\n905712/3348", `Číslo smlouvy\n${contractNumber}`],
          [
            `Měsíční příspěvek DPS (Kč)\n${contribution}`,
            "Příspěvek zaměstnavatele (Kč)\n800",
            "Zvolená strategie spoření\nvyvážená",
          ],
          [
            `Datum podpisu\n${formatPaddedDay(facts.signedOn)}`,
            `Požadovaný vznik doplňkového penzijního spoření\n${formatPaddedDay(startDate)}`,
            "Určené osoby\nneuvedeny",
          ],
        ],
      },
      {
        note: "Státní příspěvek náleží účastníkovi, jehož měsíční příspěvek činí alespoň 500 Kč. Depozitářem fondů je UniCredit Bank.",
      },
    ],
  };
}
