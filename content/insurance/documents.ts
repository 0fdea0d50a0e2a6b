import { REVERSAL_DAYS } from "@/shared/cashback";

const en = {
  fields: {
    fullName: "Policyholder",
    birthDate: "Date of birth",
    address: "Address",
    phone: "Phone",
    email: "E-mail",
    travellers: "Travellers",
    provider: "Insurer",
    plan: "Plan",
    premium: "Yearly premium",
    tripPremium: "Premium for the trip",
    deductible: "deductible",
    contractNumber: "Contract number",
    receivedAt: "Received",
    companyId: "Company ID",
    broker: "Intermediary",
    version: "version",
  },
  record: {
    title: "Advice record",
    fileName: "advice-record",
    draft: "Before ordering",
    parties: "Who is dealing with whom",
    answers: "What you told us",
    needs: "The cover you need",
    noNeeds: "Your answers show no need for this insurance. Taking it out is your own choice.",
    recommendation: "Our recommendation and its reasons",
    recommendFitting: (offer: string, offerCount: number) =>
      `We recommend ${offer}. It is the cheapest of the offers compared (${offerCount}) that meets every need above.`,
    recommendClosest: (offer: string, offerCount: number) =>
      `None of the offers compared (${offerCount}) meets every need above. The closest is ${offer}.`,
    ranking: "Neither our commission nor your cashback affects the recommendation or the order of offers.",
    choice: "The offer you chose",
    choiceFits: "It meets all your needs.",
    describeShortfall: (covers: string) =>
      `It falls short of your needs in: ${covers}. You would bear any loss above its limits yourself.`,
    exclusions: "Main exclusions",
    documents: "The insurer’s documents",
    productSheet: "Product sheet",
    terms: "Policy terms",
    payment: "How we are paid",
    describePayment: (cashback: string) =>
      `You pay us nothing. The insurer pays us a commission, which is part of the premium. We pay your cashback of ${cashback} from our own funds, and take it back if the policy ends within ${REVERSAL_DAYS} days of the order.`,
    rights: "Your rights and duties",
    describeWithdrawal: (dayCount: number) =>
      `You can withdraw in the app within ${dayCount} days of conclusion, without giving a reason.`,
    noWithdrawal: "The law gives no right to withdraw from travel cover shorter than one month.",
    notes: [
      "An order is not a contract. You are covered only once the insurer accepts it, and not before the start date.",
      "Untrue or incomplete answers let the insurer reduce or refuse a claim. Unpaid premiums can end the policy.",
      "You can have all documents on paper, free of charge. Czech law governs the contract.",
      "You can complain to us, the insurer or the Czech National Bank, which keeps the register of intermediaries (www.cnb.cz). Disputes are settled out of court by the Financial Arbiter (life insurance) or the Czech Trade Inspection Authority (other insurance).",
    ],
    consents: "Your consents",
  },
  receipt: {
    title: "Receipt of your withdrawal",
    fileName: "withdrawal-receipt",
    statement: "We received this statement from you: “I withdraw from the insurance contract named below.”",
    nextSteps:
      "We have passed it to the insurer, which returns any premium paid within 30 days, less claims already paid.",
  },
};

const cs: typeof en = {
  fields: {
    fullName: "Pojistník",
    birthDate: "Datum narození",
    address: "Adresa",
    phone: "Telefon",
    email: "E-mail",
    travellers: "Cestující",
    provider: "Pojišťovna",
    plan: "Varianta",
    premium: "Roční pojistné",
    tripPremium: "Pojistné za cestu",
    deductible: "spoluúčast",
    contractNumber: "Číslo smlouvy",
    receivedAt: "Přijato",
    companyId: "IČO",
    broker: "Zprostředkovatel",
    version: "verze",
  },
  record: {
    title: "Záznam z jednání",
    fileName: "zaznam-z-jednani",
    draft: "Před objednáním",
    parties: "Kdo s kým jedná",
    answers: "Co jste nám sdělili",
    needs: "Jaké krytí potřebujete",
    noNeeds: "Z vašich odpovědí potřeba tohoto pojištění nevyplývá. Sjednáváte je z vlastního rozhodnutí.",
    recommendation: "Naše doporučení a jeho důvody",
    recommendFitting: (offer, offerCount) =>
      `Doporučujeme nabídku ${offer}. Z porovnaných nabídek (${offerCount}) je to nejlevnější, která splňuje všechny uvedené potřeby.`,
    recommendClosest: (offer, offerCount) =>
      `Žádná z porovnaných nabídek (${offerCount}) nesplňuje všechny uvedené potřeby. Nejblíže je jim nabídka ${offer}.`,
    ranking: "Naše provize ani váš cashback nemají vliv na doporučení ani na pořadí nabídek.",
    choice: "Nabídka, kterou jste zvolili",
    choiceFits: "Splňuje všechny vaše potřeby.",
    describeShortfall: (covers) =>
      `Vašim potřebám neodpovídá v těchto bodech: ${covers}. Škodu nad její limity byste nesli sami.`,
    exclusions: "Hlavní výluky",
    documents: "Dokumenty pojišťovny",
    productSheet: "Informační dokument",
    terms: "Pojistné podmínky",
    payment: "Jak jsme odměňováni",
    describePayment: (cashback) =>
      `Nám neplatíte nic. Pojišťovna nám vyplácí provizi, která je součástí pojistného. Cashback ${cashback} vám platíme z vlastních prostředků a bereme jej zpět, skončí-li pojištění do ${REVERSAL_DAYS} dnů od objednání.`,
    rights: "Vaše práva a povinnosti",
    describeWithdrawal: (dayCount) =>
      `Do ${dayCount} dnů od uzavření můžete od smlouvy v aplikaci odstoupit bez udání důvodu.`,
    noWithdrawal: "Od cestovního pojištění kratšího než jeden měsíc podle zákona odstoupit nelze.",
    notes: [
      "Objednávka není smlouva. Pojištěni jste, až ji pojišťovna přijme, nejdříve však od počátku pojištění.",
      "Při nepravdivých nebo neúplných odpovědích může pojišťovna plnění snížit nebo odmítnout. Pro neplacení může pojištění zaniknout.",
      "Všechny dokumenty můžete zdarma dostat i v listinné podobě. Smlouva se řídí českým právem.",
      "Stížnost můžete podat nám, pojišťovně nebo České národní bance, která vede registr zprostředkovatelů (www.cnb.cz). Spory mimosoudně řeší finanční arbitr (životní pojištění) nebo Česká obchodní inspekce (ostatní pojištění).",
    ],
    consents: "Vaše souhlasy",
  },
  receipt: {
    title: "Potvrzení o odstoupení od smlouvy",
    fileName: "potvrzeni-o-odstoupeni",
    statement: "Přijali jsme od vás toto prohlášení: „Odstupuji od níže uvedené pojistné smlouvy.“",
    nextSteps:
      "Předali jsme je pojišťovně. Ta vám do 30 dnů vrátí zaplacené pojistné, snížené o už vyplacené plnění.",
  },
};

export const DOCUMENT_TEXTS = { cs, en };
