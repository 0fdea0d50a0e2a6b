import {
  canThreatenToLeave,
  isExistingLoan,
  isNegotiating,
  isNewLoan,
} from "@/content/negotiation/conditions";
import type { TipDefinition } from "@/shared/negotiation/tips";

export const feeTips: TipDefinition[] = [
  {
    id: "waive-upfront-fees",
    evidence: "priceLists",
    isApplicable: isNegotiating,
    worth: "upfrontFeesCzk",
    cs: {
      title: "Vstupní poplatky nechte škrtnout",
      action:
        "Až bude sazba dohodnutá, nechte si vypsat všechno, co zaplatíte před první splátkou. Odpuštění těchto poplatků pak navrhněte jako poslední krok k podpisu.",
      why: "Pro banku je to jednorázová drobnost vedle úroků za celé roky a bankéř o ní často smí rozhodnout sám. Kvůli několika tisícům o téměř hotový obchod přijít nechce.",
      say: [
        "Na sazbě jsme se shodli. Zbývají vstupní poplatky {upfrontFeesCzk}. Když je odpustíte, můžeme připravit smlouvu.",
        "Na sazbě jsme se shodli. Když odpustíte i poplatek za vyřízení, můžeme připravit smlouvu.",
      ],
      objection: "Poplatek je daný sazebníkem, s tím nic neudělám.",
      reply: "Můžete mi ho tedy po načerpání vrátit jako bonus? Stačí mi to potvrdit e-mailem.",
      basis:
        "Za vyřízení se na jaře 2026 platilo zhruba 2 000 až 5 000 Kč. Před uzavřením smlouvy po vás banka odměnu chtít nesmí (§ 83 zákona č. 257/2016 Sb.).",
      when: "Když nabídka obsahuje jednorázové poplatky, vždy až po dohodě o sazbě.",
      inYourCase: "{feeBank} si na začátku účtuje {upfrontFeesCzk}.",
    },
    en: {
      title: "Have the upfront fees struck out",
      action:
        "Once the rate is agreed, ask for a list of everything you pay before the first instalment. Then propose waiving those fees as the last step to a signature.",
      why: "Beside years of interest they are a one-off trifle to the bank, and the banker can often decide alone. Nobody wants to lose a nearly finished deal over a few thousand koruna.",
      say: [
        "We agree on the rate. That leaves {upfrontFeesCzk} in upfront fees. If you waive them, we can draw up the contract.",
        "We agree on the rate. If you also waive the arrangement fee, we can draw up the contract.",
      ],
      objection: "The fee is in our tariff. I cannot change it.",
      reply: "Could you refund it as a bonus after the drawdown, then? An e-mail confirming that is enough.",
      basis:
        "Arrangement cost about 2,000 to 5,000 CZK in spring 2026. A bank may not charge for its work before the contract is made (section 83 of Act 257/2016).",
      when: "When an offer has one-off fees, and always after the rate is settled.",
      inYourCase: "{feeBank} charges {upfrontFeesCzk} at the start.",
    },
  },
  {
    id: "free-valuation",
    evidence: "law",
    isApplicable: isNegotiating,
    cs: {
      title: "Odhad plaťte nejvýš jednou",
      action:
        "Odhad objednávejte až v bance, kterou jste si vybrali, a chtějte ho zdarma. Pokud ho přece jen platíte, vyžádejte si výsledek i s odůvodněním.",
      why: "Banky si odhady navzájem většinou neuznávají, takže tři žádosti mohou znamenat tři faktury. Běžný byt přitom často umějí ocenit od stolu a téměř bez nákladů.",
      say: ["Umíte nemovitost ocenit online a zdarma? Pokud musí přijít odhadce, vezmete jeho cenu na sebe?"],
      objection: "Odhadce je externí, toho zaplatit musíte.",
      reply:
        "Pak mi prosím jeho cenu po podpisu vraťte. A když odhad platím, chci ho dostat i s odůvodněním.",
      basis:
        "Ocenění, které platíte, vám banka musí vydat (§ 83 odst. 2 zákona č. 257/2016 Sb.). Byt stál na jaře 2026 asi 3 000 až 5 000 Kč, dům až 6 500 Kč.",
      when: "U nové hypotéky a při přechodu k jiné bance.",
    },
    en: {
      title: "Pay for one valuation at most",
      action:
        "Order the valuation only at the bank that you have chosen, and ask for it free. If you do pay, ask for the result together with its reasoning.",
      why: "Banks mostly do not accept each other’s valuations, so three applications can mean three invoices. Yet they can often value an ordinary flat from their desk at almost no cost.",
      say: ["Can you value the property online for free? If a valuer has to visit, will you cover the cost?"],
      objection: "The valuer is external, so you have to pay.",
      reply:
        "Then please refund the cost after signing. And if I pay for the valuation, I want a copy with its reasoning.",
      basis:
        "A bank must hand over a valuation that you pay for (section 83(2) of Act 257/2016). In spring 2026 a flat cost about 3,000 to 5,000 CZK, a house up to 6,500 CZK.",
      when: "For a new mortgage, and when moving to another bank.",
    },
  },
  {
    id: "drop-monthly-fee",
    evidence: "calculation",
    isApplicable: (facts) => isNegotiating(facts) && facts.monthlyFeesCzk !== undefined,
    worth: "monthlyFeesCzk",
    cs: {
      title: "Sečtěte měsíční poplatky",
      action:
        "Najděte v nabídce vše, co se platí každý měsíc vedle splátky: správu úvěru, vedení účtu, balíček služeb. Vynásobte to počtem měsíců fixace a požádejte o zrušení.",
      why: "Stokoruna měsíčně v sazbě vidět není, ale za pět let z ní je šest tisíc. U menšího úvěru tak dokáže smazat celou slevu, kterou jste právě vyjednali.",
      say: [
        "Měsíční poplatky mě za {period} vyjdou na {monthlyFeesCzk}. Zrušíte je, nebo o ně snížíte sazbu?",
        "Co budu každý měsíc platit kromě splátky? Chci úvěr i účet ke splácení bez poplatků.",
      ],
      objection: "V balíčku máte i spoustu dalších výhod.",
      reply: "Ty nevyužiji. Stačí mi bezplatný účet, ze kterého bude odcházet splátka.",
      basis:
        "Prostý součet. Poplatky nutné k získání nabízených podmínek musí banka zahrnout do RPSN (§ 133 zákona č. 257/2016 Sb.).",
      when: "Když je součástí nabídky placený účet nebo správa úvěru.",
      inYourCase: "{monthlyFeeBank} by na měsíčních poplatcích za {period} stála {monthlyFeesCzk}.",
    },
    en: {
      title: "Add up the monthly fees",
      action:
        "Find everything in the offer that is paid monthly beside the instalment: loan administration, the account, a service bundle. Multiply it by the months of the fixation and ask to have it removed.",
      why: "A hundred koruna a month does not show in the rate, but makes six thousand in five years. On a smaller loan it can wipe out the whole discount that you have just won.",
      say: [
        "The monthly fees come to {monthlyFeesCzk} over {period}. Will you drop them, or lower the rate to match?",
        "What will I pay each month apart from the instalment? I want both the loan and its account free of fees.",
      ],
      objection: "The bundle gives you plenty of other benefits.",
      reply: "I will not use them. A free account to pay the instalment from is all I need.",
      basis:
        "Simple addition. Fees that are needed to get the offered terms must be included in the APR (section 133 of Act 257/2016).",
      when: "When an offer includes a paid account or loan administration.",
      inYourCase: "{monthlyFeeBank} would charge {monthlyFeesCzk} in monthly fees over {period}.",
    },
  },
  {
    id: "drawdown-fees",
    evidence: "experience",
    isApplicable: isNewLoan,
    cs: {
      title: "Ptejte se, co stojí čerpání",
      action:
        "Popište bance, kdy a v kolika částech budete peníze potřebovat. Nechte si nacenit každé čerpání, čerpání před zápisem zástavy, zpoždění i nedočerpání části úvěru.",
      why: "Tyto položky v reklamě nenajdete a ozvou se až po podpisu, kdy už nemáte čím tlačit. U stavby nebo bytu od developera se přitom termíny posouvají běžně.",
      say: [
        "Kolik zaplatím, když budu čerpat po částech, o půl roku později nebo o desetinu méně? Chci mít tyto změny ve smlouvě bez poplatku.",
      ],
      objection: "To se řeší, až když taková situace nastane.",
      reply: "Tehdy už si banku vybírat nebudu. Dohodněme to prosím teď.",
      basis:
        "Starší přehled uvádí asi 500 Kč za každé další čerpání a 1 500 Kč za čerpání na návrh na vklad. Dnešní ceny ověřte v sazebníku.",
      when: "U nové hypotéky, zvlášť při stavbě, rekonstrukci a koupi od developera.",
    },
    en: {
      title: "Ask what drawing the money costs",
      action:
        "Tell the bank when you will need the money, and in how many parts. Get a price for each drawdown, for drawing before the lien is registered, for a delay and for leaving part undrawn.",
      why: "These items are in no advertisement, and appear only after signing, when you have nothing left to bargain with. With a building project or a developer’s flat, dates slip all the time.",
      say: [
        "What do I pay if I draw in parts, six months later, or a tenth less? I want those changes free of charge in the contract.",
      ],
      objection: "We deal with that if and when it happens.",
      reply: "By then I will no longer be choosing a bank. Let’s settle it now.",
      basis:
        "An older overview gives about 500 CZK for each further drawdown and 1,500 CZK for drawing before registration. Check today’s prices in the tariff.",
      when: "For a new mortgage, above all when building, renovating or buying from a developer.",
    },
  },
  {
    id: "switching-contribution",
    evidence: "priceLists",
    isApplicable: (facts) => isExistingLoan(facts) && canThreatenToLeave(facts),
    worth: "switchCostCzk",
    cs: {
      title: "Ať přechod zaplatí nová banka",
      action:
        "Sečtěte katastr, odhad, vyřízení a případnou náhradu za předčasné splacení. Součet ukažte nové bance a požádejte, aby ho uhradila nebo vyrovnala nižší sazbou.",
      why: "Klient, který už roky řádně splácí, je pro ni cenný. A čím levnější přechod máte, tím menší přirážku si může dovolit vaše současná banka.",
      say: [
        "Přechod k vám mě bude stát až {switchCostCzk}. Kolik z toho vezmete na sebe?",
        "Přechod k vám mě bude stát poplatky za katastr a odhad. Kolik z toho vezmete na sebe?",
      ],
      objection: "Katastr je správní poplatek, ten odpustit nemůžeme.",
      reply: "Odpustit ne, ale proplatit ano. Nebo máte pro refinancování slevu ze sazby?",
      basis:
        "Zápis nové zástavy i výmaz staré stojí po 2 000 Kč. Slevu 0,1 bodu za refinancování měla v srpnu 2026 v ceníku jedna banka.",
      when: "Při jednání s bankou, ke které byste hypotéku převedli.",
      inYourCase: "Přechod k nejlevnější jiné bance vás vyjde nejvýše na {switchCostCzk}.",
    },
    en: {
      title: "Let the new bank pay for the move",
      action:
        "Add up the land registry, the valuation, the arrangement and any early repayment fee. Show the total to the new bank, and ask it to pay that or offset it with a lower rate.",
      why: "A client with years of punctual payments is valuable to it. And the cheaper your move is, the smaller the premium that your current bank can get away with.",
      say: [
        "Moving to you will cost me up to {switchCostCzk}. How much of that will you cover?",
        "Moving to you will cost me the land registry and valuation fees. How much of that will you cover?",
      ],
      objection: "The land registry is a state fee. We cannot waive it.",
      reply: "You cannot waive it, but you can refund it. Or do you have a rate discount for refinancing?",
      basis:
        "Registering the new lien and deleting the old one cost 2,000 CZK each. In August 2026 one bank listed a 0.1 point discount for refinancing.",
      when: "When talking to a bank that you would move the mortgage to.",
      inYourCase: "Moving to the cheapest other bank costs you at most {switchCostCzk}.",
    },
  },
];
