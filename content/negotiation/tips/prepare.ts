import { isNegotiating, isNewLoan, isOwnOfferLowest } from "@/content/negotiation/conditions";
import type { TipDefinition } from "@/shared/negotiation/tips";

export const prepareTips: TipDefinition[] = [
  {
    id: "collect-offers",
    evidence: "experience",
    isApplicable: (facts) =>
      isNegotiating(facts) && facts.rivalRate === undefined && !isOwnOfferLowest(facts),
    worth: "rateGapCzk",
    cs: {
      title: "Nejdřív sežeňte tři nabídky",
      action:
        "Během jednoho týdne oslovte tři banky a všem zadejte totéž: částku, splatnost i fixaci. Tu, u které chcete skončit, si nechte nakonec.",
      why: "Bankéř musí slevu před někým obhájit a vaše přání mu k tomu nestačí. Cizí nabídka ano. Ceníky se navíc mění, takže srovnat jdou jen čísla z téhož týdne.",
      say: [
        "Jde mi o {amountCzk} s fixací na {fixation}. Tento týden se ptám ve třech bankách. Jakou nejlepší sazbu mi dáte písemně?",
        "Tento týden se ptám ve třech bankách na stejný úvěr. Jakou nejlepší sazbu mi dáte písemně?",
      ],
      objection: "Přineste, co vám dají jinde, a my se na to podíváme.",
      reply:
        "Přinesu. Do druhého kola ale beru jen dvě nejlevnější banky, takže vaše číslo potřebuji už teď.",
      basis:
        "Americký úřad CFPB naměřil u podobných klientů rozdíl mezi bankami kolem půl procentního bodu. Českou studii jsme nenašli.",
      when: "Dokud nemáte od jiné banky dobrou písemnou nabídku se stejnou fixací.",
      inYourCase:
        "Mezi sazbami {startRate} a {targetRate} je u vašeho úvěru rozdíl {rateGapCzk} za {period}.",
    },
    en: {
      title: "Get three offers first",
      action:
        "Approach three banks within one week and give each the same amount, term and fixation. Leave the bank you would like to end up with until last.",
      why: "A banker has to justify a discount to someone, and your wish is not enough. Another bank’s offer is. Price lists also move, so only figures from the same week can be compared.",
      say: [
        "I am looking for {amountCzk}, fixed for {fixation}. I am asking three banks this week. What is the best rate you will put in writing?",
        "I am asking three banks about the same loan this week. What is the best rate you will put in writing?",
      ],
      objection: "Bring us what you get elsewhere and we will take a look.",
      reply: "I will. But only the two cheapest banks go into my second round, so I need your figure now.",
      basis:
        "The US regulator CFPB found that similar borrowers’ costs differ by about half a point between lenders. We found no Czech study.",
      when: "Until you hold a good written offer from another bank for the same fixation.",
      inYourCase: "On your loan the gap between {startRate} and {targetRate} is {rateGapCzk} over {period}.",
    },
  },
  {
    id: "lower-ltv-band",
    evidence: "priceLists",
    isApplicable: (facts) => isNegotiating(facts) && facts.bandGapCzk !== undefined,
    worth: "bandSavingCzk",
    cs: {
      title: "Vejděte se do levnějšího pásma",
      action:
        "Spočítejte si, kolik procent hodnoty nemovitosti si půjčujete. Jste-li kousek nad hranicí pásma, zkuste přidat vlastní peníze nebo vyjednat nižší cenu. Na rezervu pro horší časy ale nesahejte.",
      why: "Banky oceňují riziko po skocích, nejčastěji na 70 a 80 %. Přirážku pak neplatíte jen z částky nad hranicí, ale z celého úvěru.",
      say: [
        "Když úvěr snížím o {bandGapCzk}, dostanu se na {bandLtv} hodnoty nemovitosti. Spočítejte mi prosím obě varianty.",
        "Kde máte hranice pásem podle hodnoty nemovitosti? Spočítejte mi prosím i variantu o pásmo níž.",
      ],
      objection: "Rozhoduje až náš odhad, kupní cena nestačí.",
      reply: "Rozumím. Napište mi tedy sazbu pro obě pásma a výši úvěru doladíme podle odhadu.",
      basis:
        "V cenících ze srpna 2026 činila přirážka nad 80 % až půl procentního bodu. Některá banka ji neúčtovala vůbec.",
      when: "Když vám do nižšího pásma chybí nejvýše desetina úvěru.",
      inYourCase:
        "Půjčujete si {ltv} hodnoty. S úvěrem nižším o {bandGapCzk} jste v pásmu do {bandLtv} a nižší sazba ušetří {bandSavingCzk} za {period}.",
    },
    en: {
      title: "Slip into a cheaper band",
      action:
        "Work out what share of the property’s value you borrow. If you are just above a band’s limit, add some of your own money or push the price down. Leave your emergency reserve alone.",
      why: "Banks price risk in steps, most often at 70% and 80%. The surcharge then falls on the whole loan, not only on the part above the limit.",
      say: [
        "If I borrow {bandGapCzk} less, I am at {bandLtv} of the property’s value. Please price both versions for me.",
        "Where do your loan-to-value bands end? Please also price the loan one band lower.",
      ],
      objection: "Our own valuation decides that, not the purchase price.",
      reply:
        "I understand. Then write down the rate for both bands, and we will adjust the amount after the valuation.",
      basis:
        "In price lists from August 2026 the surcharge above 80% was up to half a point. One bank charged none.",
      when: "When the next band down is at most a tenth of the loan away.",
      inYourCase:
        "You borrow {ltv} of the value. With {bandGapCzk} less you are in the {bandLtv} band, where the lower rate saves {bandSavingCzk} over {period}.",
    },
  },
  {
    id: "under-36",
    evidence: "law",
    isApplicable: (facts) => isNewLoan(facts) && facts.isUnder36 && facts.isHighLtv,
    cs: {
      title: "Do 36 let o výjimku neprosíte",
      action:
        "Kupujete-li vlastní bydlení a ještě vám nebylo 36, řekněte to hned na začátku. Pak se v každé bance zeptejte, kolik si účtuje za úvěr nad 80 % hodnoty.",
      why: "Mladším žadatelům smí banka půjčit až 90 % hodnoty, aniž by čerpala svůj omezený příděl výjimek. Nedělá vám tedy laskavost a vy si můžete vybírat. U manželů stačí, když věk splní jeden.",
      say: [
        "Ještě mi nebylo 36 a kupuji vlastní bydlení, takže {ltv} hodnoty je v běžném limitu. Jakou máte přirážku nad 80 % a o kolik ji snížíte?",
        "Ještě mi nebylo 36 a kupuji vlastní bydlení. Jakou máte přirážku nad 80 % hodnoty a o kolik ji snížíte?",
      ],
      objection: "Nad osmdesát procent je to dražší všude.",
      reply: "Ale ne všude stejně. A snížíte mi sazbu, jakmile se splácením pod osmdesát dostanu?",
      basis:
        "Limit ČNB podle § 45b zákona o České národní bance, stav z června 2026. Je to strop pro banku, nikoli váš nárok na úvěr.",
      when: "Nová hypotéka na vlastní bydlení nad 80 % hodnoty, poskytnutá před 36. narozeninami.",
    },
    en: {
      title: "Under 36, you need no favour",
      action:
        "If you are buying your own home and are not yet 36, say so at the start. Then ask each bank what it adds for lending above 80% of the value.",
      why: "A bank may lend younger buyers up to 90% without using its small allowance of exceptions. It is doing you no favour, so you can shop around. For a married couple, one spouse’s age is enough.",
      say: [
        "I am under 36 and buying my own home, so {ltv} of the value is within the normal limit. What is your surcharge above 80%, and how far can you cut it?",
        "I am under 36 and buying my own home. What is your surcharge above 80% of the value, and how far can you cut it?",
      ],
      objection: "Above eighty per cent it costs more everywhere.",
      reply:
        "But not by the same amount. And will you lower my rate once my repayments take me under eighty?",
      basis:
        "The Czech National Bank’s limit under section 45b of its Act, as of June 2026. It is a ceiling for the bank, not a right to a loan.",
      when: "A new mortgage on your own home above 80% of its value, granted before your 36th birthday.",
    },
  },
  {
    id: "know-your-tenth",
    evidence: "calculation",
    isApplicable: isNegotiating,
    cs: {
      title: "Spočítejte si cenu desetiny",
      action:
        "Před schůzkou si převeďte desetinu procentního bodu na koruny za celou fixaci a číslo si zapište. Každý ústupek i dárek banky pak poměřujte právě jím.",
      why: "Desetina zní jako drobnost a v měsíční splátce tak i vypadá. Kdo zná její cenu za několik let, nevymění ji za poukázku ani za účet na rok zdarma.",
      say: [
        "Každá desetina pro mě znamená {tenthCzk} za {period}. Proto chci ještě chvíli zůstat u sazby.",
        "Každá desetina pro mě za celou fixaci znamená tisíce korun. Proto chci ještě chvíli zůstat u sazby.",
      ],
      objection: "Vždyť je to jen pár korun denně.",
      reply: "Jestli je to taková maličkost, jistě nebude problém mi ji dát.",
      basis:
        "Výpočet: u milionu korun na 30 let a sazby kolem 5 % ušetří desetina za pět let necelých 5 000 Kč na úrocích.",
      when: "Před každým jednáním o sazbě, osobním i telefonickým.",
      inYourCase: "Desetina vám sníží splátku o {tenthMonthlyCzk} a úroky za {period} o {tenthCzk}.",
    },
    en: {
      title: "Know what a tenth is worth",
      action:
        "Before the meeting, turn a tenth of a point into koruna over the whole fixation and write the figure down. Measure every concession and gift against it.",
      why: "A tenth sounds trivial, and in a monthly instalment it looks trivial too. Once you know its price over several years, you will not trade it for a voucher or a year of free banking.",
      say: [
        "Each tenth of a point means {tenthCzk} to me over {period}. So I would like to talk about the rate some more.",
        "Each tenth of a point means thousands of koruna to me over the fixation. So I would like to talk about the rate some more.",
      ],
      objection: "But that is only a few koruna a day.",
      reply: "If it is such a small thing, it should be no trouble to give it to me.",
      basis:
        "Calculated: on one million over 30 years at about 5%, a tenth saves just under 5,000 CZK of interest in five years.",
      when: "Before any talk about the rate, in person or by phone.",
      inYourCase:
        "A tenth lowers your instalment by {tenthMonthlyCzk} and your interest by {tenthCzk} over {period}.",
    },
  },
  {
    id: "close-credit-lines",
    evidence: "experience",
    isApplicable: (facts) => isNegotiating(facts) && (isNewLoan(facts) || facts.isIncomeTight),
    cs: {
      title: "Zrušte kreditky, které nepoužíváte",
      action:
        "Dva měsíce před žádostí si vyžádejte výpis z úvěrových registrů. Zrušte nevyužité kreditní karty a kontokorenty, doplaťte drobné nákupy na splátky a potvrzení si schovejte.",
      why: "Banky obvykle počítají jako závazek i část limitu, který vůbec nečerpáte. Čím víc vám z příjmu zbývá, tím víc bank vám půjčí a tím snáz od kterékoli odejdete.",
      say: [
        "Které z mých závazků mi ve vašem hodnocení škodí nejvíc? Změní se nabídka, když je před podpisem ukončím?",
      ],
      objection: "V registru tu kartu pořád vidíme.",
      reply:
        "Tady je potvrzení o zrušení. Pokud nestačí, dejte ukončení karty do podmínek čerpání a počítejte bez ní.",
      basis:
        "Posoudit vaše závazky bance ukládá § 86 zákona č. 257/2016 Sb. Jak započítá nečerpané limity, je na ní; lepší sazbu to nezaručuje.",
      when: "Před žádostí v nové bance, hlavně když splátky ukrojí velkou část příjmu.",
      inYourCase: "Splátky by vám braly {incomeShare} čistého příjmu.",
    },
    en: {
      title: "Close credit you do not use",
      action:
        "Two months before applying, order your report from the credit registers. Close unused credit cards and overdrafts, pay off small instalment purchases and keep the confirmations.",
      why: "Banks usually count part of a credit limit as debt even if you never draw on it. The more income you have left, the more banks will lend to you, and the easier it is to leave any of them.",
      say: [
        "Which of my commitments hurts me most in your assessment? Does the offer change if I close it before signing?",
      ],
      objection: "We can still see that card in the register.",
      reply:
        "Here is the confirmation that it is closed. If that is not enough, make closing it a condition of the drawdown and count without it.",
      basis:
        "Section 86 of Act 257/2016 makes the bank assess your commitments. How it counts unused limits is its own choice, and a better rate is not guaranteed.",
      when: "Before applying to a new bank, above all when instalments take much of your income.",
      inYourCase: "Instalments would take {incomeShare} of your net income.",
    },
  },
  {
    id: "bring-documents",
    evidence: "experience",
    isApplicable: isNegotiating,
    cs: {
      title: "Přijďte s hotovou složkou",
      action:
        "Vezměte s sebou potvrzení o příjmu nebo daňová přiznání, výpisy z účtu a list vlastnictví. Máte-li už hypotéku, přidejte smlouvu a poslední výpis z úvěru.",
      why: "Bez dokladů dostanete jen orientační číslo z kalkulačky. S nimi jste obchod, který lze uzavřít ještě tento měsíc, a bankéři se vyplatí žádat kvůli vám o slevu.",
      say: [
        "Všechny doklady mám s sebou. Když se shodneme na podmínkách, můžeme žádost podat hned. Co vám ještě chybí ke konečné sazbě?",
      ],
      objection: "Přesnou sazbu vám řekneme až po schválení.",
      reply:
        "Napište mi tedy sazbu, která bude platit, pokud doklady i odhad vyjdou, a co přesně ji může změnit.",
      basis:
        "Které doklady potřebuje, vám banka musí sdělit předem (§ 84 zákona č. 257/2016 Sb.). Že připravenost pomáhá ke slevě, je jen zkušenost z praxe.",
      when: "Na první schůzku v každé bance, kde to myslíte vážně.",
    },
    en: {
      title: "Arrive with a complete file",
      action:
        "Bring proof of income or tax returns, account statements and the title deed. If you already have a mortgage, add its contract and the latest loan statement.",
      why: "Without documents you get a rough figure from a calculator. With them you are a deal that can close this month, and it is worth the banker’s time to request a discount for you.",
      say: [
        "I have all the documents with me. If we agree on terms, we can apply right away. What else do you need to give me a final rate?",
      ],
      objection: "We can only tell you the exact rate after approval.",
      reply:
        "Then write down the rate that will apply if the documents and the valuation check out, and exactly what could change it.",
      basis:
        "The bank must tell you in advance which documents it needs (section 84 of Act 257/2016). That being ready helps to win a discount is only practical experience.",
      when: "For the first meeting at every bank that you are serious about.",
    },
  },
];
