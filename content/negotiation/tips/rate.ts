import { isExistingLoan, isNegotiating, isRefixing } from "@/content/negotiation/conditions";
import type { TipDefinition } from "@/shared/negotiation/tips";

export const rateTips: TipDefinition[] = [
  {
    id: "show-rival-offer",
    evidence: "experience",
    isApplicable: (facts) => isNegotiating(facts) && facts.rivalRate !== undefined,
    worth: "rateGapCzk",
    cs: {
      title: "Položte na stůl konkurenční nabídku",
      action:
        "Přineste nejlepší nabídku vytištěnou, s datem, fixací a podmínkami. Řekněte, že se chcete dohodnout tady, a požádejte banku, aby ji překonala. Kopii bankéři nechte.",
      why: "Papír může bankéř přiložit k žádosti o výjimku. Banka se pak nerozhoduje mezi vyšším a nižším ziskem, ale mezi nižším ziskem a žádným.",
      say: [
        "{rivalBank} mi písemně nabízí {rivalRate} s fixací na {fixation} a v cenících vidím i {lowerCardRate}. Raději se ale dohodnu s vámi. Dáte mi {openRate}?",
        "{rivalBank} mi písemně nabízí {rivalRate} s fixací na {fixation}. Raději se ale dohodnu s vámi. Dáte mi {openRate}?",
        "Tady je písemná nabídka jiné banky na stejný úvěr. Raději se ale dohodnu s vámi. Dokážete ji překonat?",
      ],
      objection: "V té sazbě určitě bude nějaký háček.",
      reply: "Projděme ji spolu řádek po řádku. Když žádný nenajdeme, pošlete ji dnes ke schválení?",
      basis:
        "České blogy o hypotékách uvádějí obvyklý zisk 0,1 až 0,3 procentního bodu. Nezávisle to nikdo neměřil.",
      when: "Jakmile máte výhodnější nabídku jiné banky se stejnou fixací.",
      inYourCase: "Sazba {targetRate} místo {startRate} by vám ušetřila {rateGapCzk} za {period}.",
    },
    en: {
      title: "Put a rival offer on the table",
      action:
        "Bring your best offer in print, with its date, fixation and conditions. Say that you would like to agree here, and ask the bank to beat it. Leave the banker a copy.",
      why: "A banker can attach that paper to a request for an exception. The bank then no longer chooses between a higher and a lower profit, but between a lower profit and none.",
      say: [
        "{rivalBank} offers me {rivalRate} in writing, fixed for {fixation}, and price lists go down to {lowerCardRate}. I would rather agree with you. Can you do {openRate}?",
        "{rivalBank} offers me {rivalRate} in writing, fixed for {fixation}. I would rather agree with you. Can you do {openRate}?",
        "Here is another bank’s written offer for the same loan. I would rather agree with you. Can you beat it?",
      ],
      objection: "There is bound to be a catch in that rate.",
      reply: "Let’s go through it line by line. If we find none, will you send it for approval today?",
      basis:
        "Czech mortgage blogs report a usual gain of 0.1 to 0.3 points. Nobody has measured it independently.",
      when: "As soon as you hold another bank’s better offer for the same fixation.",
      inYourCase: "Going from {startRate} to {targetRate} would save you {rateGapCzk} over {period}.",
    },
  },
  {
    id: "name-your-rate",
    evidence: "experience",
    isApplicable: isNegotiating,
    cs: {
      title: "Řekněte si o konkrétní číslo",
      action:
        "Neptejte se, jestli by to nešlo levněji. Navrhněte sazbu asi dvě desetiny pod tou, se kterou chcete odejít, jednou větou ji zdůvodněte a počkejte na odpověď.",
      why: "Obecnou prosbu vyřídí i pět setin. Na konkrétní číslo musí banka odpovědět protinávrhem a vám zbývá kam ustoupit. Přehnaný požadavek naopak prozradí, že trh neznáte.",
      say: [
        "Nejlepší srovnatelná sazba, o které vím, je {aimRate}. Když mi dáte {openRate}, dál hledat nebudu.",
        "Vím, za kolik se dnes srovnatelný úvěr dá získat. Když půjdete o dvě desetiny níž, dál hledat nebudu.",
      ],
      objection: "Na takovou sazbu se opravdu nedostaneme.",
      reply: "A jak blízko se dostat umíte? Řekněte mi své nejnižší číslo.",
      basis:
        "Obecná vyjednávací zkušenost. Dvě desetiny jsou náš odhad rozumného prostoru, nikoli výsledek měření v českých bankách.",
      when: "Hned po první nabídce banky, pokud víte, jaké sazby jsou na trhu.",
    },
    en: {
      title: "Ask for a specific number",
      action:
        "Do not ask whether it could be cheaper. Propose a rate about two tenths below the one you want to leave with, give one sentence of reasoning, and wait for the answer.",
      why: "A vague request can be met with five hundredths. A number needs a counter-offer, and leaves you room to give way. An extreme demand, however, shows that you do not know the market.",
      say: [
        "The best comparable rate I know of is {aimRate}. If you give me {openRate}, I will stop looking.",
        "I know what a comparable loan costs today. If you go two tenths below that, I will stop looking.",
      ],
      objection: "We really cannot get to a rate like that.",
      reply: "How close can you get? Tell me your lowest figure.",
      basis:
        "General negotiating experience. Two tenths is our estimate of reasonable room, not something measured in Czech banks.",
      when: "Right after the bank’s first offer, provided that you know the market’s rates.",
    },
  },
  {
    id: "look-past-list-price",
    evidence: "calculation",
    isApplicable: isNegotiating,
    cs: {
      title: "Ceník berte jako začátek",
      action:
        "Před schůzkou si najděte poslední ČBA Hypomonitor, tedy průměr sazeb, které lidé skutečně podepsali. Pak se zeptejte, zda je vaše nabídka ceníková, nebo už obsahuje individuální slevu.",
      why: "Sjednané sazby bývají nižší než vyvěšené. Sleva z vysokého ceníku proto může vypadat štědře, a přesto vás nechat nad tím, co platí běžný klient.",
      say: [
        "Je tohle sazba z ceníku, nebo už po individuální slevě? A jak si stojí proti průměru hypoték, které se minulý měsíc opravdu podepsaly?",
      ],
      objection: "Průměr nic neříká, každý klient je jiný.",
      reply: "Souhlasím. V čem přesně jsem tedy pro vás větší riziko než průměrný klient?",
      basis:
        "V prosinci 2025 byl průměr ceníků 4,91 % a sjednaných sazeb 4,49 %. Část rozdílu způsobuje časový posun a skladba úvěrů, takže to není slíbená sleva.",
      when: "Kdykoli banka označí svou sazbu za akční nebo zvýhodněnou.",
    },
    en: {
      title: "Treat the list price as a start",
      action:
        "Before the meeting, look up the latest ČBA Hypomonitor, the average of the rates that people actually signed. Then ask whether your offer is the list price or already has an individual discount.",
      why: "Agreed rates tend to be lower than advertised ones. A discount from a high list price can look generous and still leave you above what an ordinary client pays.",
      say: [
        "Is this the list rate, or does it include an individual discount? And how does it compare with the average of the mortgages actually signed last month?",
      ],
      objection: "An average says nothing. Every client is different.",
      reply: "Agreed. So what exactly makes me a greater risk to you than the average client?",
      basis:
        "In December 2025 list prices averaged 4.91% and agreed rates 4.49%. Time lag and the mix of loans explain part of the gap, so it is not a promised discount.",
      when: "Whenever a bank calls its rate special or preferential.",
    },
  },
  {
    id: "energy-discount",
    evidence: "priceLists",
    isApplicable: (facts) => isNegotiating(facts) && facts.isEnergyEfficient,
    worth: "tenthCzk",
    cs: {
      title: "Nechte si zaplatit za úsporný dům",
      action:
        "Vyžádejte si od prodávajícího nebo správce domu průkaz energetické náročnosti. Ukazuje-li třídu A nebo B, vytáhněte ho až ve chvíli, kdy máte dohodnutou základní sazbu.",
      why: "Některé banky mají pro úsporné bydlení zvláštní slevu, ale bez průkazu ji nezapočítají. Když o ni požádáte samostatně, hůř se schová do slevy, kterou by vám daly tak jako tak.",
      say: [
        "Nemovitost je energeticky úsporná, tady je průkaz. Jakou slevu za to odečtete od sazby, na které jsme se právě shodli?",
      ],
      objection: "Tu už v nabídce máte započítanou.",
      reply: "Rozepište mi prosím sazbu na základ a jednotlivé slevy, ať ji tam vidím.",
      basis:
        "V srpnu 2026 dávala jedna velká banka za energetickou třídu 0,1 bodu a jiná jí podmiňovala inzerovanou sazbu. Nárok na slevu není.",
      when: "U bytu či domu v energetické třídě A nebo B.",
      inYourCase: "Sleva jedné desetiny by vám ušetřila {tenthCzk} za {period}.",
    },
    en: {
      title: "Get paid for an efficient home",
      action:
        "Ask the seller or the building’s manager for the energy performance certificate. If it shows class A or B, bring it out only once the basic rate is agreed.",
      why: "Some banks have a separate discount for efficient homes, but apply it only with the certificate. Asked for on its own, it is harder to fold into a discount that you would have had anyway.",
      say: [
        "The property is energy efficient, and here is the certificate. What will you take off the rate that we have just agreed?",
      ],
      objection: "That is already included in your offer.",
      reply: "Please break the rate down into the base and each discount, so that I can see it there.",
      basis:
        "In August 2026 one large bank gave 0.1 points for the energy class, and another required it for its advertised rate. There is no right to a discount.",
      when: "For a flat or house in energy class A or B.",
      inYourCase: "A discount of one tenth would save you {tenthCzk} over {period}.",
    },
  },
  {
    id: "loan-size-discount",
    evidence: "experience",
    isApplicable: (facts) => isNegotiating(facts) && facts.isLargeLoan,
    worth: "tenthCzk",
    cs: {
      title: "U velkého úvěru chtějte velkoobchodní cenu",
      action:
        "Zeptejte se, od jaké částky banka posuzuje sazbu individuálně, a požádejte o slevu za objem. Kvůli hranici si ale nikdy nepůjčujte víc, než potřebujete.",
      why: "S velkou hypotékou má banka skoro stejně práce jako s malou, ale vydělá na ní několikanásobně. Může proto slevit z marže a pobočce jeden takový úvěr znatelně pomůže s plánem.",
      say: [
        "Přináším vám úvěr na {amountCzk}. Jakou slevu za objem k němu můžete dát?",
        "Od jaké výše úvěru dáváte slevu za objem a kolik dělá u toho mého?",
      ],
      objection: "Sazby máme pro všechny částky stejné.",
      reply: "V ceníku ano. Můžete můj úvěr poslat k individuálnímu nacenění?",
      basis:
        "Mluví se o jedné až dvou desetinách, v cenících jsme to ale nepotvrdili. Berte to jako hrubé vodítko.",
      when: "Zhruba od průměrné nové hypotéky výš, tedy asi od 4,5 milionu korun.",
      inYourCase: "Už jedna desetina u vás dělá {tenthCzk} za {period}.",
    },
    en: {
      title: "Ask a wholesale price for a large loan",
      action:
        "Ask from what amount the bank prices loans individually, and request a volume discount. Never borrow more than you need just to reach that threshold.",
      why: "A large mortgage takes about as much work as a small one, and earns the bank several times more. It can afford a thinner margin, and one such loan visibly helps a branch meet its target.",
      say: [
        "I am bringing you a loan of {amountCzk}. What volume discount can you give on it?",
        "From what amount do you give a volume discount, and what does it come to on my loan?",
      ],
      objection: "Our rates are the same for every amount.",
      reply: "In the price list, yes. Can you send my loan for individual pricing?",
      basis:
        "People speak of one or two tenths, but we could not confirm it in price lists. Take it as a rule of thumb.",
      when: "From about the size of an average new mortgage, roughly 4.5 million koruna.",
      inYourCase: "A single tenth already comes to {tenthCzk} over {period}.",
    },
  },
  {
    id: "payment-history",
    evidence: "priceLists",
    isApplicable: isRefixing,
    worth: "tenthCzk",
    cs: {
      title: "Připomeňte roky řádného splácení",
      action:
        "Sepište si, jak dlouho splácíte bez zpoždění a co dalšího u banky máte: výplatu, spoření, investice. Požádejte, aby se to promítlo do nové sazby.",
      why: "U nového klienta banka riziko jen odhaduje a často za něj platí provizi. Vás zná a nic ji nestojíte. Sama to ale ocení málokdy, protože počítá s tím, že se vám odcházet nechce.",
      say: [
        "Celou fixaci splácím včas a nemusíte za mě nikomu platit provizi. Chci alespoň takovou sazbu, jakou dnes dáváte novým klientům, a k ní věrnostní slevu.",
      ],
      objection: "Akční sazby jsou bohužel jen pro nové klienty.",
      reply: "V každé jiné bance novým klientem budu. Opravdu mě tam chcete poslat?",
      basis: "Věrnostní slevu 0,1 bodu uváděl v srpnu 2026 ceník jedné banky. Jinde záleží jen na dohodě.",
      when: "Na konci fixace, pokud jste se se splátkami neopozdili.",
      inYourCase: "Desetina za věrnost by znamenala {tenthCzk} za {period}.",
    },
    en: {
      title: "Point to years of paying on time",
      action:
        "Note how long you have paid without delay and what else you keep at the bank: salary, savings, investments. Ask for that to show in the new rate.",
      why: "With a new client the bank has to guess the risk, and often pays a commission. It knows you, and you cost it nothing. It rarely rewards that unasked, because it expects that you will not bother to leave.",
      say: [
        "I have paid on time for the whole fixation, and you owe nobody a commission for me. I want at least the rate that new clients get today, plus a loyalty discount.",
      ],
      objection: "I am afraid that special rates are for new clients only.",
      reply: "At every other bank I will be a new client. Do you really want to send me there?",
      basis:
        "One bank’s price list showed a loyalty discount of 0.1 points in August 2026. Elsewhere it is purely a matter of agreement.",
      when: "At the end of a fixation, if you have never been late with a payment.",
      inYourCase: "A tenth for loyalty would mean {tenthCzk} over {period}.",
    },
  },
  {
    id: "revalue-property",
    evidence: "priceLists",
    isApplicable: (facts) => isExistingLoan(facts) && isNegotiating(facts),
    cs: {
      title: "Nechte přepočítat hodnotu bydlení",
      action:
        "Zjistěte, s jakou hodnotou nemovitosti banka počítá. Pokud od té doby ceny stouply nebo jste rekonstruovali, přineste několik srovnatelných prodejů a požádejte o nové ocenění.",
      why: "Dluh splácením klesá a zástava mohla zdražit. Možná tak už patříte do levnějšího pásma, zatímco banka vás stále vede podle odhadu z doby podpisu.",
      say: [
        "Dnes dlužím {ltv} hodnoty nemovitosti. S jakým poměrem počítá vaše nabídka?",
        "Z jaké hodnoty nemovitosti vaše nabídka vychází? Prosím o přepočet podle dnešních cen.",
      ],
      objection: "Nový odhad by šel na vaše náklady.",
      reply: "Řekněte mi nejdřív, o kolik by sazba klesla. A nestačilo by ocenění z vaší cenové mapy?",
      basis:
        "V cenících ze srpna 2026 dělil sousední pásma rozdíl od nuly do půl bodu. Přecenit zástavu na přání banka nemusí.",
      when: "U starší hypotéky, jejíž odhad už neodpovídá dnešní ceně.",
    },
    en: {
      title: "Have your home revalued",
      action:
        "Find out what property value the bank works with. If prices have risen since, or you have renovated, bring a few comparable sales and ask for a new valuation.",
      why: "Your debt falls as you repay, and the property may have gained value. You may already belong in a cheaper band while the bank still files you under the valuation from the day you signed.",
      say: [
        "Today I owe {ltv} of the property’s value. What ratio does your offer assume?",
        "What property value is your offer based on? Please recalculate it at today’s prices.",
      ],
      objection: "You would have to pay for a new valuation.",
      reply:
        "First tell me how far the rate would fall. And would a desktop valuation from your price map do?",
      basis:
        "In price lists from August 2026, neighbouring bands differed by between nothing and half a point. A bank does not have to revalue on request.",
      when: "For an older mortgage whose valuation no longer matches today’s price.",
    },
  },
];
