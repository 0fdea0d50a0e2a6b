import { isNegotiating } from "@/content/negotiation/conditions";
import type { TipDefinition } from "@/shared/negotiation/tips";

export const tiedProductTips: TipDefinition[] = [
  {
    id: "price-the-insurance",
    evidence: "calculation",
    isApplicable: isNegotiating,
    worth: "insuranceLossCzk",
    cs: {
      title: "Přepočítejte slevu za pojištění",
      action:
        "Chtějte nabídku dvakrát: s pojištěním schopnosti splácet a bez něj. Pojistné za celou fixaci postavte vedle úroků, které sleva ušetří.",
      why: "Nižší sazba je vidět, pojistné stojí o řádek níž a bývá několikrát vyšší než sleva. Chránit rodinu dává smysl, ale pojistku vybírejte podle krytí a ceny, ne podle sazby hypotéky.",
      say: [
        "Pojištění mě za {period} stojí {insuranceCostCzk} a na úrocích ušetří {insuranceSavingCzk}. Chci stejnou sazbu bez něj.",
        "Kolik za celou fixaci zaplatím na pojistném a kolik díky slevě ušetřím? Prosím o obě varianty vedle sebe.",
      ],
      objection: "A co když onemocníte? Kdo bude splácet?",
      reply: "Na to myslím. Dejte mi pojistné podmínky s výlukami a já je porovnám se samostatnou pojistkou.",
      basis:
        "Výpočet z ceníku ze srpna 2026: u 2,5 milionu stálo pojistné za tři roky asi 53 000 Kč a sleva ušetřila 15 000 Kč. Hodnotu krytí nepočítáme.",
      when: "Kdykoli je sazba podmíněná placeným pojištěním.",
      inYourCase:
        "{insuranceBank} má v nabídce pojištění, které za {period} stojí o {insuranceLossCzk} víc, než sleva ušetří.",
    },
    en: {
      title: "Price the insurance discount",
      action:
        "Ask for the offer twice: with payment protection insurance and without it. Set the premiums for the whole fixation beside the interest that the discount saves.",
      why: "The lower rate catches the eye. The premium is a line further down, and is often several times the discount. Protecting your family makes sense, but choose a policy by its cover and price, not by a mortgage rate.",
      say: [
        "Over {period} the insurance costs me {insuranceCostCzk} and saves {insuranceSavingCzk} in interest. I want the same rate without it.",
        "What will I pay in premiums over the fixation, and what does the discount save? Please show me both versions side by side.",
      ],
      objection: "And what if you fall ill? Who pays then?",
      reply:
        "I have that in mind. Give me the policy terms with the exclusions, and I will compare them with a separate policy.",
      basis:
        "Calculated from an August 2026 price list: on 2.5 million, three years of premiums cost about 53,000 CZK and the discount saved 15,000 CZK. The cover’s value is not counted.",
      when: "Whenever a rate depends on paid insurance.",
      inYourCase:
        "The insurance in the offer from {insuranceBank} costs {insuranceLossCzk} more over {period} than its discount saves.",
    },
  },
  {
    id: "choose-your-insurer",
    evidence: "law",
    isApplicable: isNegotiating,
    cs: {
      title: "Pojišťovnu si vyberte sami",
      action:
        "Pojištění nemovitosti banka požadovat smí. Nechte si napsat, jaká rizika a jakou částku musí krýt, a poptejte ho i jinde. Máte-li už pojistku, nabídněte tu.",
      why: "Bance jde o to, aby zástava nezůstala bez ochrany a plnění šlo v její prospěch. To zařídí každá pojišťovna. Smlouva z přepážky je pohodlná, ale nikdo ji za vás s trhem neporovnal.",
      say: [
        "Nemovitost pojistím u pojišťovny, kterou si vyberu. Pošlete mi prosím požadavky na krytí a potvrďte, že se tím sazba nezmění.",
      ],
      objection: "S naší pojišťovnou to bude jednodušší a máte za ni slevu.",
      reply:
        "Vyčíslete mi tu slevu v korunách za rok. Když vaše pojistka vyjde při stejném krytí levněji, vezmu ji.",
      basis:
        "Je-li pojištění podmínkou úvěru, banka vás nesmí omezovat ve výběru pojistitele (§ 115 odst. 2 zákona č. 257/2016 Sb.). Slevy za vlastní pojištění banky přesto nabízejí.",
      when: "U každé nové úvěrové smlouvy, i při refinancování.",
    },
    en: {
      title: "Choose the insurer yourself",
      action:
        "A bank may require the property to be insured. Have it write down the risks and the sum that must be covered, and get quotes elsewhere too. If you already have a policy, offer that.",
      why: "The bank needs its security protected and any payout assigned to it. Every insurer can arrange that. The policy at the counter is convenient, but nobody has compared it with the market for you.",
      say: [
        "I will insure the property with an insurer of my choice. Please send me the cover that you require, and confirm that the rate stays the same.",
      ],
      objection: "It is simpler with our insurer, and you get a discount for it.",
      reply:
        "Put that discount in koruna a year. If your policy is cheaper for the same cover, I will take it.",
      basis:
        "Where insurance is a condition of the loan, the bank may not limit your choice of insurer (section 115(2) of Act 257/2016). Banks still offer discounts for their own policies.",
      when: "For every new loan contract, including a refinancing.",
    },
  },
  {
    id: "account-conditions",
    evidence: "priceLists",
    isApplicable: isNegotiating,
    cs: {
      title: "Výplatu na účet nedávejte zadarmo",
      action:
        "Převod výplaty nabídněte jako ústupek výměnou za nižší sazbu. Nechte si přesně napsat, co je aktivní účet: jaký měsíční příjem, kolik plateb kartou a od koho.",
      why: "Hlavní účet má pro banku velkou cenu a vás skoro nic nestojí. Je to tedy nejlevnější sleva, jakou můžete získat, pokud její podmínky splníte i na rodičovské nebo mezi dvěma zaměstnáními.",
      say: [
        "Můžu k vám převést výplatu a platit vaší kartou. O kolik za to snížíte sazbu a co přesně musím každý měsíc splnit?",
      ],
      objection: "Aktivní účet je u nás samozřejmou součástí hypotéky.",
      reply: "Pak ho chci po celou dobu zdarma a tak, aby se počítal jakýkoli příchozí převod, nejen mzda.",
      basis:
        "V srpnu 2026 dávala jedna banka za aktivní účet půl bodu. Jiná chtěla příjem ve výši 1,5 splátky a tři platby kartou měsíčně.",
      when: "V bance, kam vám výplata zatím nechodí.",
    },
    en: {
      title: "Do not give your salary account away",
      action:
        "Offer to move your salary as a concession, in return for a lower rate. Get the meaning of an active account in writing: what monthly inflow, how many card payments, and from whom.",
      why: "Your main account is worth a lot to a bank and costs you almost nothing. That makes it the cheapest discount there is, provided that you can meet its conditions on parental leave or between jobs.",
      say: [
        "I can move my salary to you and use your card. How much will you take off the rate, and what exactly must I do each month?",
      ],
      objection: "An active account is a standard part of our mortgage.",
      reply:
        "Then I want it free for the whole term, and any incoming transfer should count, not only wages.",
      basis:
        "In August 2026 one bank gave half a point for an active account. Another wanted an inflow of 1.5 instalments and three card payments a month.",
      when: "At a bank that does not receive your salary yet.",
    },
  },
  {
    id: "discount-exit-terms",
    evidence: "law",
    isApplicable: isNegotiating,
    cs: {
      title: "Zjistěte, jak se o slevu přichází",
      action:
        "U každé slevy si ve smlouvě najděte, co se stane, když podmínku přestanete plnit: o kolik sazba stoupne, odkdy, zda se něco doplácí zpětně a jestli se sleva obnoví.",
      why: "Rada „sjednejte a za měsíc zrušte“ se může prodražit, protože smlouva s ní většinou počítá. A stejná přirážka vás může potkat i za jedinou zapomenutou platbu kartou.",
      say: [
        "Ukažte mi prosím ve smlouvě, co se stane, když jeden měsíc podmínku nesplním nebo pojištění zruším. Chci nejdřív upozornění a čas na nápravu.",
      ],
      objection: "V praxi to nikdo tak přísně nekontroluje.",
      reply: "Výborně, pak jistě nebude vadit, když to tak do smlouvy napíšeme.",
      basis:
        "Co se stane, když doplňkovou službu ukončíte, vám banka musí před podpisem vysvětlit (§ 94 odst. 2 zákona č. 257/2016 Sb., znění z května 2024). Pak už rozhoduje jen smlouva.",
      when: "Před podpisem smlouvy nebo dodatku s jakoukoli podmíněnou slevou.",
    },
    en: {
      title: "Learn how a discount is lost",
      action:
        "For each discount, find what the contract says if you stop meeting its condition: how far the rate rises, from when, whether anything is charged back, and whether the discount returns.",
      why: "The advice to sign up and cancel a month later can be costly, because the contract usually anticipates it. The same surcharge may also hit you for one forgotten card payment.",
      say: [
        "Please show me in the contract what happens if I miss a condition for one month or cancel the insurance. I want a warning first, and time to put it right.",
      ],
      objection: "In practice nobody checks that so strictly.",
      reply: "Good, then you will not mind if we write it into the contract that way.",
      basis:
        "Before you sign, the bank must explain what happens if you end an add-on (section 94(2) of Act 257/2016, as worded in May 2024). After that only the contract counts.",
      when: "Before signing a contract or an amendment with any conditional discount.",
    },
  },
  {
    id: "decline-extras",
    evidence: "law",
    isApplicable: isNegotiating,
    cs: {
      title: "Kreditku ani fondy brát nemusíte",
      action:
        "U každého přibaleného produktu se zeptejte, zda je podmínkou úvěru, podmínkou slevy, nebo jen nabídkou. Co byste si nekoupili samostatně, to zdvořile odmítněte.",
      why: "Pobočka má prodejní cíle i pro karty, penzijní spoření a fondy. Vedle milionů na hypotéce vypadají jejich poplatky nevinně, platit je ale můžete ještě dlouho po konci fixace.",
      say: [
        "Dnes řeším jen hypotéku. Které z těchto produktů mají vliv na sazbu a o kolik? Ostatní prosím z nabídky vyřaďte.",
      ],
      objection: "Prodáváme to jako jeden balíček.",
      reply:
        "Úvěr musí jít sjednat i bez doplňkových služeb. Spočítejte mi ho prosím samostatně, ať můžu porovnávat.",
      basis:
        "§ 115 zákona č. 257/2016 Sb. zakazuje úvěr na doplňkovou službu vázat. Výjimkou je bezplatný účet ke splácení a stavební spoření. Bez balíčku může být sazba vyšší.",
      when: "Když se v nabídce objeví produkt, o který jste nežádali.",
    },
    en: {
      title: "You need not take the card or the funds",
      action:
        "For every bundled product, ask whether it is a condition of the loan, a condition of a discount, or merely on offer. Politely decline whatever you would not buy on its own.",
      why: "A branch also has sales targets for cards, pensions and funds. Beside a mortgage of millions their fees look harmless, but you may still be paying them long after the fixation has ended.",
      say: [
        "Today I am only arranging the mortgage. Which of these products affect the rate, and by how much? Please take the others out of the offer.",
      ],
      objection: "We sell it as a single package.",
      reply:
        "The loan has to be available without add-ons. Please price it on its own, so that I can compare.",
      basis:
        "Section 115 of Act 257/2016 forbids tying a loan to an add-on, except a free repayment account and building savings. The rate may be higher without the package.",
      when: "When an offer contains a product that you did not ask for.",
    },
  },
];
