import type { FactorEntry } from "@/shared/negotiation/plan-content";
import { isExistingLoan, isMidFixation, isNegotiating, isNewLoan, isOwnOfferLowest } from "./conditions";

/** Below this amount, the fixed costs of changing banks take a large part of any saving. */
const SMALL_LOAN_CZK = 1_000_000;

const opportunities: FactorEntry[] = [
  {
    id: "early-move",
    effect: "opportunity",
    cs: {
      title: "Přechod už teď ušetří {earlyMoveSavingCzk}",
      text: "Do konce fixace, po všech nákladech. Chtějte proto, aby nová sazba platila hned.",
    },
    en: {
      title: "Moving now would save {earlyMoveSavingCzk}",
      text: "That is by the fixation’s end, after all costs. So ask for the new rate to start at once.",
    },
  },
  {
    id: "near-miss",
    effect: "opportunity",
    isApplicable: (facts) => isNegotiating(facts) && isExistingLoan(facts),
    cs: {
      title: "Splaťte {bandGapCzk} navíc",
      text: "Budete v pásmu do {bandLtv}, což za {period} ušetří {bandSavingCzk}.",
    },
    en: {
      title: "Repay an extra {bandGapCzk}",
      text: "You are then in the {bandLtv} band, which saves {bandSavingCzk} over {period}.",
    },
  },
  {
    id: "near-miss",
    effect: "opportunity",
    isApplicable: isNegotiating,
    cs: {
      title: "Půjčte si o {bandGapCzk} méně",
      text: "Budete v pásmu do {bandLtv}, což za {period} ušetří {bandSavingCzk}.",
    },
    en: {
      title: "Borrow {bandGapCzk} less",
      text: "You are then in the {bandLtv} band, which saves {bandSavingCzk} over {period}.",
    },
  },
  {
    id: "near-miss",
    effect: "opportunity",
    isApplicable: isNegotiating,
    cs: {
      title: "Půjčte si o {bandGapCzk} méně",
      text: "Budete v pásmu do {bandLtv}, kde bývá sazba nižší.",
    },
    en: {
      title: "Borrow {bandGapCzk} less",
      text: "You are then in the {bandLtv} band, where rates are usually lower.",
    },
  },
];

const strengths: FactorEntry[] = [
  {
    id: "current-rate",
    effect: "strong",
    isApplicable: ({ shouldStay }) => shouldStay,
    cs: {
      title: "Vaši sazbu dnes nic nepřekoná",
      text: "Po započtení poplatků je nejlevnější a máte ji ještě na {timeLeft}.",
    },
    en: {
      title: "Nothing beats your rate today",
      text: "With fees counted it is the cheapest, and it holds for another {timeLeft}.",
    },
  },
  {
    id: "rival",
    effect: "strong",
    isApplicable: (facts) => isNegotiating(facts) && isOwnOfferLowest(facts),
    cs: {
      title: "Vaše banka má nejnižší sazbu",
      text: "O nižší sazbě než {ownOfferRate} nevíme. Zkontrolujte ještě poplatky.",
    },
    en: {
      title: "Your bank is already the lowest",
      text: "We know of no rate below its {ownOfferRate}. Just check the fees.",
    },
  },
  {
    id: "rival",
    effect: "strong",
    isApplicable: isNegotiating,
    cs: { title: "Máte konkurenční nabídku", text: "{rivalBank}: {rivalRate}, platí do {rivalValidUntil}." },
    en: { title: "You hold a rival offer", text: "{rivalBank}: {rivalRate}, valid until {rivalValidUntil}." },
  },
  {
    id: "rival",
    effect: "strong",
    isApplicable: isNegotiating,
    cs: { title: "Máte konkurenční nabídku", text: "{rivalBank}: {rivalRate}. Vezměte ji s sebou písemně." },
    en: { title: "You hold a rival offer", text: "{rivalBank}: {rivalRate}. Take it along in writing." },
  },
  {
    id: "ltv",
    effect: "strong",
    isApplicable: ({ isHighLtv }) => !isHighLtv,
    cs: { title: "Úvěr je {ltv} hodnoty", text: "Do 80 % banky půjčují levněji, protože méně riskují." },
    en: {
      title: "You borrow {ltv} of the value",
      text: "Up to 80% banks lend more cheaply, as they risk less.",
    },
  },
  {
    id: "income",
    effect: "strong",
    isApplicable: ({ isIncomeTight }) => !isIncomeTight,
    cs: {
      title: "Splátky berou {incomeShare} příjmu",
      text: "Unesete i sazbu o dva body vyšší, takže si můžete vybírat.",
    },
    en: {
      title: "Instalments take {incomeShare} of income",
      text: "You could bear two points more, so you have a choice of banks.",
    },
  },
  {
    id: "size",
    effect: "strong",
    isApplicable: ({ isLargeLoan }) => isLargeLoan,
    cs: { title: "Nadprůměrně velký úvěr", text: "Kvůli {amountCzk} se bance vyplatí slevit z marže." },
    en: { title: "A larger loan than average", text: "For {amountCzk} it pays a bank to trim its margin." },
  },
  {
    id: "size",
    effect: "strong",
    isApplicable: ({ amountCzk = 0 }) => amountCzk >= SMALL_LOAN_CZK,
    cs: {
      title: "Úvěr, o který banky stojí",
      text: "O {amountCzk} budou soutěžit, slevu za objem ale nečekejte.",
    },
    en: {
      title: "A loan that banks want",
      text: "They will compete for {amountCzk}, but do not count on a volume discount.",
    },
  },
  {
    id: "time",
    effect: "strong",
    isApplicable: ({ isTimeShort }) => !isTimeShort,
    cs: {
      title: "Máte ještě {timeLeft}",
      text: "Stihnete dvě kola nabídek. Odchodem už dnes byste podle ceníků prodělali až {earlyMoveLossCzk}.",
    },
    en: {
      title: "You have {timeLeft} left",
      text: "Enough for two rounds of offers. At list rates, leaving today would lose up to {earlyMoveLossCzk}.",
    },
  },
  {
    id: "time",
    effect: "strong",
    isApplicable: (facts) => !isMidFixation(facts) && !facts.isTimeShort,
    cs: { title: "Máte ještě {timeLeft}", text: "Stihnete dvě kola nabídek i schválení v jiné bance." },
    en: {
      title: "You have {timeLeft} left",
      text: "Enough for two rounds of offers and approval at another bank.",
    },
  },
  {
    id: "energy",
    effect: "strong",
    isApplicable: ({ isEnergyEfficient }) => isEnergyEfficient,
    cs: { title: "Energetická třída {energyClass}", text: "Za úsporné bydlení některé banky snižují sazbu." },
    en: { title: "Energy class {energyClass}", text: "Some banks lower the rate for an efficient home." },
  },
];

const weaknesses: FactorEntry[] = [
  {
    id: "insurance",
    effect: "weak",
    cs: {
      title: "Sleva je vázaná na pojištění",
      text: "{insuranceBank}: stojí o {insuranceLossCzk} víc, než ušetří.",
    },
    en: {
      title: "A discount needs insurance",
      text: "{insuranceBank}: it costs {insuranceLossCzk} more than it saves.",
    },
  },
  {
    id: "rival",
    effect: "weak",
    isApplicable: (facts) => isNegotiating(facts) && facts.hasRivalOffer,
    cs: {
      title: "Nabídka odjinud je příliš drahá",
      text: "Banku by ke slevě nepřiměla. Neukazujte ji a sežeňte levnější.",
    },
    en: {
      title: "Your rival offer is too high",
      text: "It would not move a bank. Keep it to yourself and get a cheaper one.",
    },
  },
  {
    id: "rival",
    effect: "weak",
    isApplicable: isNegotiating,
    cs: { title: "Chybí srovnatelná nabídka odjinud", text: "Bez ní bankéř větší slevu těžko obhájí." },
    en: {
      title: "No comparable rival offer yet",
      text: "Without one a banker can hardly justify a larger discount.",
    },
  },
  {
    id: "ltv",
    effect: "weak",
    isApplicable: (facts) => isNewLoan(facts) && !facts.isUnder36,
    cs: {
      title: "Úvěr je {ltv} hodnoty",
      text: "Nad 80 % bývá přirážka a půjčuje se hlavně lidem do 36 let.",
    },
    en: {
      title: "You borrow {ltv} of the value",
      text: "Above 80% banks usually add a surcharge, and lend mainly to people under 36.",
    },
  },
  {
    id: "ltv",
    effect: "weak",
    cs: { title: "Úvěr je {ltv} hodnoty", text: "Nad 80 % si většina bank účtuje přirážku." },
    en: { title: "You borrow {ltv} of the value", text: "Above 80% most banks add a surcharge." },
  },
  {
    id: "income",
    effect: "weak",
    cs: {
      title: "Splátky berou {incomeShare} příjmu",
      text: "Rezerva je malá a ne každá banka vám půjčí. Pomůže spolužadatel.",
    },
    en: {
      title: "Instalments take {incomeShare} of income",
      text: "That leaves little headroom, and not every bank will lend. A co-applicant helps.",
    },
  },
  {
    id: "income",
    effect: "weak",
    isApplicable: ({ isIncomeTight }) => isIncomeTight,
    cs: { title: "V profilu nemáte žádný příjem", text: "Nová banka bez doloženého příjmu nepůjčí." },
    en: { title: "Your profile shows no income", text: "A new bank will not lend without proof of income." },
  },
  {
    id: "size",
    effect: "weak",
    cs: { title: "Menší úvěr", text: "U {amountCzk} rozhodují poplatky často víc než sazba." },
    en: { title: "A smaller loan", text: "On {amountCzk} fees often matter more than the rate." },
  },
  {
    id: "time",
    effect: "weak",
    isApplicable: ({ isTimeShort }) => isTimeShort,
    cs: { title: "Zbývají necelé dva měsíce", text: "Schválení jinde trvá týdny. Oslovte banky ještě dnes." },
    en: {
      title: "Under two months are left",
      text: "Approval elsewhere takes weeks. Approach the banks today.",
    },
  },
  {
    id: "time",
    effect: "weak",
    isApplicable: isNegotiating,
    cs: {
      title: "Fixace běží ještě {timeLeft}",
      text: "Odchod teď stojí nejvýše {feeCapCzk}. Je to horní mez, přesnou částku zná banka.",
    },
    en: {
      title: "The fixation runs for another {timeLeft}",
      text: "Leaving now costs at most {feeCapCzk}. That is an upper bound; the bank knows the exact fee.",
    },
  },
  {
    id: "time",
    effect: "weak",
    isApplicable: isNegotiating,
    cs: {
      title: "Fixace běží ještě {timeLeft}",
      text: "Za odchod smí banka chtít jen účelné náklady, obvykle do {usualFeeCzk}. Přesnou částku zná ona.",
    },
    en: {
      title: "The fixation runs for another {timeLeft}",
      text: "If you leave, the bank may charge only justified costs, usually up to {usualFeeCzk}. It knows the exact fee.",
    },
  },
  {
    id: "energy",
    effect: "weak",
    cs: {
      title: "Energetická třída {energyClass}",
      text: "Slevy za úsporné bydlení bývají jen pro třídy A a B.",
    },
    en: {
      title: "Energy class {energyClass}",
      text: "Discounts for efficient homes are usually for classes A and B only.",
    },
  },
];

/** A weakness is used only if no strength with the same id applies. */
export const factors: FactorEntry[] = [...opportunities, ...strengths, ...weaknesses];
