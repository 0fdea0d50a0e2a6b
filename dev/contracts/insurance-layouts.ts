import { addDays } from "@/shared/core/days";
import { formats } from "@/shared/core/format";
import {
  type Facts,
  formatCzk,
  formatDay,
  formatPaddedDay,
  FREQUENCY_NAMES,
  type GeneratedContract,
  getInstalment,
  getInsuranceDetails,
} from "./facts";

/** Two pages with a broker's header, a bordered table of covers, and totals before and after a discount. */
export function createHouseholdTable(
  facts: Facts,
  building = facts.random.getInteger(2e6, 9e6, 1e5),
): GeneratedContract {
  const { random, insurer, holder, premium } = facts;
  const [contents, deductible] = [random.getInteger(4e5, 9e5, 5e4), random.pickItem([1000, 3000, 5000])];
  return {
    expected: {
      ...getInsuranceDetails(facts),
      category: "property",
      building,
      contents,
      deductible,
      liability: 0,
    },
    elements: [
      { note: "Zprostředkovatel: Finanční dům Morava s.r.o., IČO 28304519, smlouva o spolupráci č. 7720014" },
      { title: "Pojistná smlouva" },
      { heading: "Pojištění majetku Domov" },
      {
        widths: [1, 2],
        rows: [
          ["Číslo pojistné smlouvy", `*${facts.contractNumber}`],
          ["Pojistitel", insurer[0]],
          ["Pojistník", holder],
          ["Datum narození", "14. 3. 1992"],
          ["Místo pojištění", "Lipová 14, 602 00 Brno"],
          ["Datum sjednání", formatDay(facts.signedOn)],
          ["Počátek pojištění", formatDay(facts.startDate)],
          ["Pojistná doba", "na dobu neurčitou"],
        ],
      },
      {
        text: `Tato smlouva nahrazuje pojistnou smlouvu č. ${facts.replacedNumber}. Pojištění se řídí všeobecnými pojistnými podmínkami platnými od 1. 1. 2017, které pojistník před podpisem převzal.`,
      },
      { pageBreak: true },
      { heading: "Rozsah pojištění" },
      {
        hasBorders: true,
        alignsRight: true,
        widths: [3, 2, 2, 2.4, 2.4],
        rows: [
          ["*Předmět pojištění", "*Varianta", "*Spoluúčast", "*Pojistná částka", "*Roční pojistné"],
          ["Stavba", "Standard", formatCzk(deductible), formatCzk(building), formatCzk(premium - 700)],
          ["Domácnost", "Standard", formatCzk(deductible), formatCzk(contents), formatCzk(1180)],
          ["Odpovědnost", "nesjednáno", "–", "–", "–"],
        ],
      },
      { heading: "Pojistné" },
      {
        alignsRight: true,
        widths: [2, 1],
        rows: [
          ["Celkové roční pojistné", formatCzk(premium + 480)],
          ["Obchodní sleva", formatCzk(480)],
          ["*Celkové roční pojistné po slevě", `*${formatCzk(premium)}`],
          ["Frekvence placení", FREQUENCY_NAMES[facts.paymentFrequency]],
          ["Splátka pojistného", formatCzk(getInstalment(facts))],
        ],
      },
      { text: `V Brně dne ${formatDay(facts.signedOn)}` },
    ],
  };
}

/** Running prose that states only the monthly instalment. */
export function createLifeProse(facts: Facts): GeneratedContract {
  const { random, insurer, premium } = facts;
  const [death, disability] = [random.getInteger(5e5, 3e6, 1e5), random.getInteger(4e5, 2e6, 1e5)];
  return {
    expected: {
      ...getInsuranceDetails(facts),
      category: "life",
      paymentFrequency: "monthly",
      death,
      disability,
    },
    elements: [
      { title: "Pojistka k rizikovému životnímu pojištění" },
      {
        text: `Potvrzujeme, že ${insurer[0]} jako pojistitel a ${facts.holder}, nar. 2. 11. 1984, jako pojistník uzavřeli dne ${formatDay(facts.signedOn)} pojistnou smlouvu č. ${facts.contractNumber} s počátkem pojištění ${formats.cs.day(facts.startDate)}. Smlouva č. ${facts.replacedNumber} se tímto ruší.`,
      },
      {
        text: `Pro případ smrti z jakékoli příčiny se sjednává pojistná částka ${formatCzk(death)} a pro případ invalidity třetího stupně pojistná částka ${formatCzk(disability)}. Při smrti následkem úrazu vyplatíme navíc ${formatCzk(250_000)}. Obmyšlenou osobou je manžel nebo manželka pojištěného.`,
      },
      {
        text: `Pojistník se zavazuje platit běžné pojistné ve výši ${formatCzk(premium / 12)} měsíčně na účet vedený u Komerční banky, a.s. Pojistné se platí měsíčně, vždy k prvnímu dni. Za každou upomínku účtujeme poplatek 50 Kč.`,
      },
    ],
  };
}

/** Values under their labels, with dates and amounts in other notations. */
export function createTravelGrid(facts: Facts): GeneratedContract {
  const { random, insurer, startDate } = facts;
  const [premium, medical, endDate] = [
    random.getInteger(300, 2500),
    random.pickItem([1, 3, 10]),
    addDays(startDate, 13),
  ];
  const contractNumber = `C${facts.contractNumber.slice(1)}`;
  return {
    expected: {
      ...getInsuranceDetails(facts),
      category: "travel",
      contractNumber,
      premium,
      paymentFrequency: "single",
      endDate,
      medical: medical * 1e6,
      liability: 2e6,
      luggage: 30_000,
    },
    elements: [
      { band: ["CESTOVNÍ POJIŠTĚNÍ", "Návrh pojistné smlouvy"] },
      {
        widths: [1, 2],
        rows: [
          ["Číslo návrhu", "Pojišťovna"],
          [`*${contractNumber}`, `*${insurer[0]}`],
        ],
      },
      {
        widths: [1, 1, 1],
        rows: [
          ["Pojistník", "Datum narození", "Datum sjednání"],
          [`*${facts.holder}`, "*09/07/1979", `*${formatPaddedDay(facts.signedOn, "/")}`],
          ["Územní platnost", "Od", "Do"],
          ["*Evropa", `*${formatPaddedDay(startDate, "/")}`, `*${formatPaddedDay(endDate, "/")}`],
        ],
      },
      {
        hasBorders: true,
        widths: [2, 1],
        rows: [
          ["*Pojištění", "*Limit plnění"],
          ["Léčebné výlohy v zahraničí", `${medical}.000.000,-Kč`],
          ["Zubní ošetření", "20.000,-Kč"],
          ["Odpovědnost za újmu", "2.000.000,-Kč"],
          ["Zavazadla", "30.000,-Kč"],
          ["Zpoždění zavazadel", "5.000,-Kč"],
          ["Storno zájezdu", "nesjednáno"],
        ],
      },
      {
        widths: [1, 1, 1],
        rows: [
          ["Splatnost", "Celkové pojistné", "Asistenční linka"],
          ["*jednorázové", `*${premium},-Kč`, "*+420 221 586 111"],
        ],
      },
    ],
  };
}

/** Two independent columns of labels, with only the instalment. */
export function createLiabilityColumns(facts: Facts): GeneratedContract {
  const { random, insurer } = facts;
  const millions = random.pickItem([2, 5, 20]);
  const contractNumber = facts.contractNumber.replace(/(\d{4})(\d{4})/, "$1-$2-");
  return {
    expected: {
      ...getInsuranceDetails(facts),
      category: "liability",
      contractNumber,
      liability: millions * 1e6,
      deductible: 500,
    },
    elements: [
      { heading: "Makléřská kancelář Petrov, a.s." },
      { title: "Pojištění občanské odpovědnosti" },
      {
        columns: [
          [
            { heading: "Pojistitel" },
            { text: `${insurer[0]}\nNa Příkopě 22, 110 00 Praha 1` },
            { heading: "Pojistník" },
            { text: `${facts.holder}\nČíslo klienta: 55018842` },
            { heading: "Co je pojištěno" },
            {
              text: `Újma způsobená v běžném životě vámi nebo členy domácnosti.\nLimit plnění: ${millions} mil. Kč\nSpoluúčast: 500 Kč`,
            },
          ],
          [
            { heading: "Pojistná smlouva" },
            {
              widths: [1.2, 1],
              rows: [
                ["Číslo smlouvy", contractNumber],
                ["Číslo původní smlouvy", facts.replacedNumber],
                ["Datum uzavření", formatDay(facts.signedOn)],
                ["Datum počátku", formatDay(facts.startDate)],
                ["Pojistné období", "1 rok"],
                ["Frekvence plateb", FREQUENCY_NAMES[facts.paymentFrequency]],
                ["Výše splátky", formatCzk(getInstalment(facts))],
              ],
            },
          ],
        ],
      },
    ],
  };
}
