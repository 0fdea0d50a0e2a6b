import {
  type Facts,
  formatCzk,
  formatDay,
  formatPaddedDay,
  FREQUENCY_NAMES,
  type GeneratedContract,
  getInsuranceDetails,
} from "./facts";

/** Sections under dark bands, each with its own yearly premium. */
export function createMotorSections(facts: Facts): GeneratedContract {
  const { random, insurer, premium } = facts;
  const [millions, collision] = [random.pickItem([35, 70, 100]), random.getInteger(2e5, 9e5, 1000)];
  return {
    expected: {
      ...getInsuranceDetails(facts),
      category: "car",
      liability: millions * 1e6,
      collision,
      deductible: 5000,
      deductiblePercent: 5,
    },
    elements: [
      { heading: insurer[0] },
      { title: `Pojistná smlouva č. ${facts.contractNumber}` },
      {
        text: `Pojistník: ${facts.holder}, rodné číslo 855314/2217\nTelefon: 601 234 567\nPředchozí pojistitel: Slavia pojišťovna a.s.\nPočátek pojištění: ${formatPaddedDay(facts.startDate)} 00:00`,
      },
      { band: ["Vozidlo"] },
      {
        widths: [1, 1, 1, 1],
        rows: [
          ["Tovární značka:", "Škoda Fabia", "Registrační značka:", "4B2 7781"],
          ["Výkon motoru:", "70 kW", "První registrace:", "12.05.2016"],
        ],
      },
      { band: ["Povinné ručení"] },
      {
        widths: [1, 1],
        rows: [
          ["Limit pojistného plnění", `${millions}/${millions} mil. Kč`],
          ["Roční pojistné", formatCzk(1900)],
        ],
      },
      { band: ["Havarijní pojištění"] },
      {
        widths: [1, 1],
        rows: [
          ["Pojistná částka", formatCzk(collision)],
          ["Spoluúčast", "5 %, minimálně 5 000 Kč"],
          ["Roční pojistné", formatCzk(premium - 1900)],
        ],
      },
      { band: ["Celkem roční pojistné", formatCzk(premium)] },
      {
        widths: [1, 1],
        rows: [
          ["Způsob placení", FREQUENCY_NAMES[facts.paymentFrequency]],
          ["Číslo účtu", "2226222/0800"],
        ],
      },
    ],
  };
}

/** A block of labels followed by a block of values, and a three-month insurance period. */
export function createStackedLabels(facts: Facts): GeneratedContract {
  const { insurer, premium } = facts;
  return {
    expected: {
      ...getInsuranceDetails(facts),
      category: "car",
      paymentFrequency: "quarterly",
      liability: 150e6,
      collision: 0,
    },
    elements: [
      { title: "Nabídka pojistné smlouvy" },
      { heading: "Pojištění odpovědnosti z provozu vozidla" },
      { text: "Nabídka číslo:\nPojistitel:\nProvozovatel:\nPožadovaný počátek pojištění:\nPojistné období:" },
      {
        text: `${facts.contractNumber}\n${insurer[0]}\n${facts.holder}\n${formatDay(facts.startDate)}\n3 měsíce`,
      },
      {
        alignsRight: true,
        widths: [2, 1],
        rows: [
          ["Vozidlo", "Hyundai i30, RZ 7T1 2290"],
          ["Limit pro újmu na zdraví nebo na životě", formatCzk(150e6)],
          ["Limit pro majetkovou škodu", formatCzk(150e6)],
          ["Havarijní pojištění", "nesjednáno"],
          ["Roční pojistné před slevou", formatCzk(premium * 2)],
          ["Bonus za bezeškodní průběh", "50 %"],
          ["*Pojistné za pojistné období", `*${formatCzk(premium / 4)}`],
        ],
      },
      {
        note: "Nabídku přijmete zaplacením pojistného. Zprostředkovatel spolupracuje také s pojišťovnami Pillow a UNIQA.",
      },
    ],
  };
}
