import { isNegotiating, isNewLoan, isRefixing } from "@/content/negotiation/conditions";
import type { TipDefinition } from "@/shared/negotiation/tips";

export const termTips: TipDefinition[] = [
  {
    id: "compare-fixations",
    evidence: "priceLists",
    isApplicable: isNegotiating,
    cs: {
      title: "Jiná fixace není sleva",
      action:
        "Délku fixace zvolte podle toho, jak dlouho potřebujete jistou splátku. Nechte si ukázat sazby pro všechny délky, ale vyjednávejte a srovnávejte jen tu svou.",
      why: "Nejsnáz bankéř sníží sazbu tím, že přepne na jinou fixaci. Banku to nic nestojí a riziko, že úroky mezitím stoupnou, nesete vy. Kam se sazby pohnou, neví ani on.",
      say: [
        "Srovnávám nabídky s fixací na {fixation}. Ostatní délky mi klidně ukažte, ale slevu chci u této.",
        "Všechny nabídky srovnávám při stejné fixaci. Ostatní délky mi klidně ukažte, ale slevu chci u této.",
      ],
      objection: "Vezměte si kratší, sazby půjdou určitě dolů.",
      reply: "Možná ano. Spočítejte mi ale i splátku pro případ, že budou o dva body výš.",
      basis:
        "V říjnu 2026 byla průměrná ceníková sazba 5,42 % na rok, 5,84 % na pět let a 6,35 % na deset. Pořadí se v čase mění.",
      when: "Když se nabídky liší délkou fixace nebo ji banka navrhne změnit.",
    },
    en: {
      title: "Another fixation is not a discount",
      action:
        "Choose the fixation by how long you need a certain instalment. Look at the rates for every length, but negotiate and compare only the one that you chose.",
      why: "The easiest way for a banker to lower the rate is to switch the fixation. It costs the bank nothing, and you carry the risk that rates rise meanwhile. The banker does not know where they will go either.",
      say: [
        "I am comparing offers fixed for {fixation}. Do show me the other lengths, but this is the one I want the discount on.",
        "I compare every offer at the same fixation. Do show me the other lengths, but this is the one I want the discount on.",
      ],
      objection: "Take a shorter one. Rates are sure to fall.",
      reply: "They may. But please also work out my instalment if they are two points higher.",
      basis:
        "In October 2026 list rates averaged 5.42% for one year, 5.84% for five and 6.35% for ten. The order changes over time.",
      when: "When offers differ in their fixation, or a bank suggests changing it.",
    },
  },
  {
    id: "keep-the-term",
    evidence: "calculation",
    isApplicable: isNegotiating,
    cs: {
      title: "Nižší splátka není levnější úvěr",
      action:
        "Na otázku, kolik chcete měsíčně platit, odpovězte sazbou. U každé nové kalkulace zkontrolujte, že zůstala stejná splatnost, a porovnejte zůstatek dluhu na konci fixace.",
      why: "Téměř každou splátku lze splnit prodloužením úvěru. Dluh pak klesá pomaleji a banka vydělá víc. Delší splatnost může ulevit napjatému rozpočtu, ale není to ústupek banky.",
      say: [
        "Splatnost nechme na {term}. Zajímá mě sazba a to, kolik za fixaci zaplatím na úrocích a poplatcích.",
        "Splatnost prosím neměňme. Zajímá mě sazba a to, kolik za fixaci zaplatím na úrocích a poplatcích.",
      ],
      objection: "Takhle ale budete měsíčně platit méně než u konkurence.",
      reply: "Protože budu platit déle. Jak to vychází při stejném počtu let?",
      basis:
        "Výpočet: milion při 5 % stojí za 25 let asi 754 000 Kč na úrocích, za 30 let asi 933 000 Kč. Splátka přitom klesne jen o 478 Kč.",
      when: "Jakmile se řeč stočí od sazby k měsíční splátce.",
    },
    en: {
      title: "A lower instalment is not a cheaper loan",
      action:
        "When asked what you want to pay each month, answer with a rate. Check that every new calculation keeps the same term, and compare what you still owe at the end of the fixation.",
      why: "Almost any instalment can be reached by stretching the loan. The debt then falls more slowly and the bank earns more. A longer term can ease a tight budget, but it is no concession.",
      say: [
        "Let’s keep the term at {term}. I care about the rate, and about the interest and fees over the fixation.",
        "Please leave the term as it is. I care about the rate, and about the interest and fees over the fixation.",
      ],
      objection: "But this way you pay less each month than at the other bank.",
      reply: "Because I pay for longer. How does it come out over the same number of years?",
      basis:
        "Calculated: one million at 5% costs about 754,000 CZK in interest over 25 years and 933,000 CZK over 30. The instalment falls by only 478 CZK.",
      when: "As soon as the talk turns from the rate to the monthly instalment.",
    },
  },
  {
    id: "lock-the-rate",
    evidence: "experience",
    isApplicable: (facts) => isNewLoan(facts) || isRefixing(facts),
    cs: {
      title: "Dobrou sazbu si zamkněte",
      action:
        "Zeptejte se, jak dlouho banka sazbu garantuje, zda to něco stojí a odkdy běží fixace. Chtějte také přecenění pro případ, že sazby do čerpání klesnou.",
      why: "Mezi nabídkou a čerpáním uběhnou týdny až měsíce. Garance vás chrání před zdražením a dává klid na další jednání. Podepsaná úvěrová smlouva už ale zavazuje i vás.",
      say: [
        "Fixace mi končí {fixationEnd}. Podržíte mi tuto sazbu do té doby zdarma? A snížíte ji, pokud mezitím zlevníte?",
        "Do kdy mi tuto sazbu zdarma podržíte? A snížíte ji, pokud před čerpáním zlevníte?",
      ],
      objection: "Sazbu zaručí jen podpis smlouvy.",
      reply: "Kolik by mě v tom případě stálo, kdyby k čerpání nakonec nedošlo? Chci to vědět před podpisem.",
      basis:
        "Podle staršího článku z roku 2015 lze sazbu sjednat až rok dopředu. Dnešní lhůty a ceny si ověřte v každé bance.",
      when: "Když peníze budete potřebovat až za několik měsíců.",
    },
    en: {
      title: "Lock a good rate in",
      action:
        "Ask how long the bank guarantees the rate, whether that costs anything, and when the fixation starts to run. Also ask to be repriced if rates fall before the drawdown.",
      why: "Weeks or months pass between an offer and the drawdown. A guarantee protects you from a rise and lets you negotiate without haste. A signed loan contract, though, binds you as well.",
      say: [
        "My fixation ends on {fixationEnd}. Will you hold this rate until then for free? And will you lower it if your prices fall meanwhile?",
        "How long will you hold this rate for free? And will you lower it if your prices fall before the drawdown?",
      ],
      objection: "Only a signed contract guarantees the rate.",
      reply: "In that case, what would it cost me if I never drew the loan? I want to know before I sign.",
      basis:
        "An older article, from 2015, says that a rate can be agreed up to a year ahead. Check today’s periods and prices with each bank.",
      when: "When you will not need the money for some months.",
    },
  },
  {
    id: "extra-payments-clause",
    evidence: "experience",
    isApplicable: isNegotiating,
    cs: {
      title: "Když nejde sazba, chtějte volnost",
      action:
        "Narazíte-li u sazby na dno, požádejte o mimořádné splátky kdykoli a zdarma, o bezplatnou změnu splatnosti a o možnost splátky na čas snížit.",
      why: "Tyto ústupky nesnižují marži, kterou bankéř obhajuje, a tak se schvalují snáz. Vám se vyplatí, čekáte-li prémie, dědictví, prodej jiného bytu nebo rodičovskou.",
      say: [
        "Chápu, že se sazbou už níž nemůžete. Dejte mi tedy do smlouvy mimořádné splátky kdykoli bez poplatku a jednu změnu splatnosti zdarma.",
      ],
      objection: "Čtvrtinu ročně přece můžete splatit zdarma už teď.",
      reply: "To mi dává zákon, a jen v jednom měsíci roku. Ptám se, co k tomu přidáte vy.",
      basis:
        "§ 117 zákona č. 257/2016 Sb. určuje jen minimum a smlouva může být vstřícnější. Jak často banky vyhoví, doloženo nemáme.",
      when: "Na konci jednání, zvlášť u fixace na pět a více let.",
    },
    en: {
      title: "If the rate is stuck, ask for freedom",
      action:
        "When the rate has hit its floor, ask for free extra payments at any time, a free change of the term, and the option to lower instalments for a while.",
      why: "These concessions do not cut the margin that the banker has to defend, so they are easier to approve. They pay off if you expect a bonus, an inheritance, the sale of another flat or parental leave.",
      say: [
        "I understand that the rate cannot go lower. Then put free extra payments at any time into the contract, and one free change of the term.",
      ],
      objection: "But you can already repay a quarter each year for free.",
      reply: "The law gives me that, and only in one month of the year. I am asking what you will add.",
      basis:
        "Section 117 of Act 257/2016 sets only a minimum, and a contract may be more generous. We have no evidence of how often banks agree.",
      when: "At the end of the talks, above all for a fixation of five years or more.",
    },
  },
  {
    id: "buy-yourself-time",
    evidence: "experience",
    isApplicable: isNewLoan,
    cs: {
      title: "Nenechte se tlačit rezervační smlouvou",
      action:
        "Příjmy si nechte posoudit dřív, než zaplatíte rezervaci. V rezervační smlouvě pak chtějte aspoň dva měsíce na financování a vrácení zálohy, pokud úvěr nedostanete.",
      why: "Komu za týden propadne záloha, ten podepíše cokoli. S časovou rezervou stihnete druhé kolo nabídek i náhradní banku, kdyby odhad vyšel níž, než čekáte.",
      say: [
        "Kupní smlouvu chci podepsat {purchaseDay}. Posoudíte mé příjmy už teď? A kolik dní potřebujete od žádosti ke smlouvě?",
        "Posoudíte mé příjmy ještě před rezervací? A kolik dní potřebujete od žádosti ke smlouvě?",
      ],
      objection: "Přijďte, až budete mít podepsanou rezervaci.",
      reply: "Zálohu nesložím, dokud nevím, kolik mi půjčíte. Stačí mi předběžné posouzení bez nemovitosti.",
      basis:
        "Zkušenost z praxe. Lhůta i vrácení zálohy závisejí na dohodě s prodávajícím a předběžné posouzení není příslib úvěru.",
      when: "Před koupí, dokud jste nic nepodepsali realitní kanceláři.",
    },
    en: {
      title: "Do not let the reservation rush you",
      action:
        "Have your income assessed before you pay a reservation deposit. In the reservation contract, ask for at least two months to arrange financing, and for a refund if you get no loan.",
      why: "Someone who loses a deposit next week will sign anything. With time in hand you can fit in a second round of offers, and a fallback bank in case the valuation comes in low.",
      say: [
        "I want to sign the purchase on {purchaseDay}. Can you assess my income now? And how many days do you need from application to contract?",
        "Can you assess my income before I reserve a property? And how many days do you need from application to contract?",
      ],
      objection: "Come back once you have signed a reservation.",
      reply:
        "I will not pay a deposit until I know what you will lend. A preliminary assessment without a property is enough.",
      basis:
        "Practical experience. The deadline and the refund depend on what you agree with the seller, and a preliminary assessment is no promise of a loan.",
      when: "Before buying, while you have signed nothing with the estate agent.",
    },
  },
];
