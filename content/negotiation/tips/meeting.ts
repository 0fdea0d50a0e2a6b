import { canThreatenToLeave, isNegotiating } from "@/content/negotiation/conditions";
import type { TipDefinition } from "@/shared/negotiation/tips";

export const meetingTips: TipDefinition[] = [
  {
    id: "ask-who-approves",
    evidence: "experience",
    isApplicable: isNegotiating,
    cs: {
      title: "Udělejte si z bankéře spojence",
      action:
        "Když uslyšíte, že víc to nejde, zeptejte se, kdo může schválit víc a co k tomu potřebuje. Nabídněte podklady a domluvte si den, kdy dostanete odpověď.",
      why: "Člověk u stolu mívá pravomoc jen k malé slevě, větší schvaluje centrála. Obchod přitom chce uzavřít stejně jako vy. Žádost o výjimku bude psát on, a tak se vyplatí mít ho na své straně.",
      say: [
        "Věřím, že tohle je vaše maximum. Kdo může schválit víc a co ode mě potřebujete, aby vám to prošlo?",
      ],
      objection: "Centrála teď výjimky skoro nedává.",
      reply: "Zkusme to přesto, nejhůř řeknou ne. Můžu se vám ozvat ve čtvrtek?",
      basis: "Zkušenost z praxe. Schvalovací pravomoci banky nezveřejňují a v každé jsou jiné.",
      when: "Po prvním odmítnutí, dřív než začnete mluvit o odchodu.",
    },
    en: {
      title: "Make the banker your ally",
      action:
        "When you hear that nothing more is possible, ask who can approve more and what they need. Offer the documents, and agree on a day for the answer.",
      why: "The person at the desk can usually grant only a small discount, and head office approves larger ones. They want the deal as much as you do. They will write the request, so it pays to have them on your side.",
      say: [
        "I believe that this is your limit. Who can approve more, and what do you need from me to get it through?",
      ],
      objection: "Head office hardly grants exceptions these days.",
      reply: "Let’s try anyway. At worst they say no. May I call you on Thursday?",
      basis: "Practical experience. Banks do not publish who may approve what, and each is different.",
      when: "After the first refusal, before you start to talk about leaving.",
    },
  },
  {
    id: "one-ask-at-a-time",
    evidence: "experience",
    isApplicable: isNegotiating,
    cs: {
      title: "Jedna žádost, potom ticho",
      action:
        "Postupujte od nejdražší věci k nejlevnější: sazba, pojištění, poplatky, volnost ve splácení. Vyslovte vždy jen jeden požadavek a mlčte, dokud nedostanete odpověď.",
      why: "Ze seznamu přání si banka vybere to nejlevnější a bude to vypadat jako kompromis. A kdo ticho nevydrží, často začne ze svého požadavku slevovat dřív, než ho druhá strana odmítla.",
      say: ["K poplatkům se ještě dostaneme. Nejdřív chci uzavřít sazbu. Kam až s ní můžete jít?"],
      objection: "Se sazbou nehnu, ale dám vám odhad zdarma.",
      reply:
        "Děkuji, to si píšu. Je to ale jednorázová částka, kdežto úrok platím každý měsíc. Vraťme se k němu.",
      basis:
        "Obecná vyjednávací zkušenost, u hypoték neměřená. Pořadí vychází z toho, kolik která položka obvykle stojí.",
      when: "Po celou schůzku, hlavně když banka nabídne dárek místo slevy.",
    },
    en: {
      title: "One request, then silence",
      action:
        "Go from the dearest item to the cheapest: rate, insurance, fees, freedom to repay. Make one request at a time, and say nothing until you have an answer.",
      why: "From a list of wishes the bank picks the cheapest, and it will look like a compromise. And people who cannot bear a silence often start to soften a request before the other side has even refused it.",
      say: ["We will come to the fees. First I would like to settle the rate. How far can you go?"],
      objection: "I cannot move the rate, but I can give you a free valuation.",
      reply:
        "Thank you, I am noting that. But it is a one-off, and I pay interest every month. Let’s return to that.",
      basis:
        "General negotiating experience, not measured for mortgages. The order follows what each item usually costs.",
      when: "Throughout the meeting, above all when the bank offers a gift instead of a discount.",
    },
  },
  {
    id: "never-bluff",
    evidence: "experience",
    isApplicable: (facts) =>
      isNegotiating(facts) && !facts.hasRivalOffer && facts.marketSource !== "ownOffer",
    cs: {
      title: "Neblafujte",
      action:
        "Nevymýšlejte si nabídku, kterou nemáte, a nehrozte odchodem, který neplánujete. Opřete se o zveřejněné sazby a po pravdě řekněte, kam se ještě chystáte.",
      why: "Bankéř vidí nabídky konkurence denně a o tu vaši si řekne. Když ji nedoložíte, přestane brát vážně i to, co je pravda. Klidné „ještě nevím“ vám nechá všechny dveře otevřené.",
      say: [
        "Písemnou nabídku odjinud zatím nemám. Vím ale, že srovnatelný úvěr jde získat za {aimRate}, a budu se ptát dál. Chcete být první, kdo to překoná?",
        "Písemnou nabídku odjinud zatím nemám, ale ceníky znám a budu se ptát dál. Chcete být první, kdo je překoná?",
      ],
      objection: "Bez konkurenční nabídky výjimku nezískám.",
      reply: "Rozumím. Dejte mi zatím to nejlepší, co smíte, a já se s ní vrátím.",
      basis:
        "Zkušenost z praxe. O příjmech a dluzích navíc musíte mluvit pravdu ze zákona (§ 84 odst. 2 zákona č. 257/2016 Sb.).",
      when: "Když jdete do banky a v ruce ještě nic nemáte.",
    },
    en: {
      title: "Do not bluff",
      action:
        "Do not invent an offer that you lack, or threaten a move that you do not plan. Rely on published rates, and say truthfully where else you are going.",
      why: "A banker sees rival offers every day and will ask for yours. If you cannot show it, even your true claims stop counting. A calm “I have not decided yet” keeps every door open.",
      say: [
        "I have no written offer from elsewhere yet. But I know that a comparable loan is available at {aimRate}, and I will keep asking. Would you like to be the first to beat it?",
        "I have no written offer from elsewhere yet, but I know the price lists and will keep asking. Would you like to be the first to beat them?",
      ],
      objection: "I cannot get an exception without a rival offer.",
      reply: "I understand. Give me the best that you are allowed to for now, and I will come back with one.",
      basis:
        "Practical experience. About your income and debts the law also requires the truth (section 84(2) of Act 257/2016).",
      when: "When you walk into a bank with nothing in hand yet.",
    },
  },
  {
    id: "get-it-in-writing",
    evidence: "experience",
    isApplicable: isNegotiating,
    cs: {
      title: "Odcházejte s papírem",
      action:
        "Na konci schůzky nahlas shrňte sazbu, fixaci, poplatky, podmínky slev a platnost nabídky. Požádejte o totéž e-mailem. Po telefonátu pošlete shrnutí sami a nechte si ho potvrdit.",
      why: "Ústní slib nepřežije změnu ceníku ani bankéřovu dovolenou. Hlavně ho ale nemůžete ukázat v další bance, takže pro druhé kolo nemá žádnou cenu.",
      say: [
        "Pošlete mi prosím ještě dnes e-mailem sazbu, fixaci, všechny poplatky a podmínky slev. A připište, do kdy nabídka platí.",
      ],
      objection: "Mám to v systému, na to se můžete spolehnout.",
      reply: "Pak to půjde snadno vytisknout. Porovnávám jen to, co mám písemně.",
      basis:
        "Zkušenost z praxe. Ani e-mailová kalkulace banku obvykle nezavazuje; tu váže až návrh smlouvy (§ 111 zákona č. 257/2016 Sb.).",
      when: "Na konci každé schůzky a každého hovoru.",
    },
    en: {
      title: "Leave with it on paper",
      action:
        "At the end, sum up aloud the rate, fixation, fees, discount conditions and how long the offer holds. Ask for the same by e-mail. After a call, send the summary yourself and have it confirmed.",
      why: "A spoken promise survives neither a new price list nor the banker’s holiday. Above all, you cannot show it at the next bank, so it is worthless for a second round.",
      say: [
        "Please e-mail me the rate, the fixation, every fee and the discount conditions today. And add how long the offer is valid.",
      ],
      objection: "It is in our system. You can rely on that.",
      reply: "Then it will be easy to print. I only compare what I have in writing.",
      basis:
        "Practical experience. Even an e-mailed calculation does not usually bind the bank; a draft contract does (section 111 of Act 257/2016).",
      when: "At the end of every meeting and every call.",
    },
  },
  {
    id: "know-when-to-leave",
    evidence: "calculation",
    isApplicable: canThreatenToLeave,
    cs: {
      title: "Určete si předem, kdy odejdete",
      action:
        "Ještě doma si zapište sazbu, nad kterou se vyplatí jít jinam i po všech poplatcích. Zůstane-li banka nad ní, poděkujte a rozlučte se. Dostane-li se pod ni, můžete s klidem přijmout.",
      why: "Po hodině příjemného hovoru se špatně odmítá. Hranice spočítaná předem vás chrání před únavou i před opačnou chybou: odejít kvůli setinám, které přechod nezaplatí.",
      say: [
        "Děkuji za váš čas. Nad {switchRate} mi i s poplatky vychází lépe jiná banka. Pokud se do pátku něco změní, ozvěte se mi.",
        "Děkuji za váš čas. Za těchto podmínek mi i s poplatky vychází lépe jiná banka. Pokud se do pátku něco změní, ozvěte se mi.",
      ],
      objection: "To papírování vám za ten rozdíl nestojí.",
      reply: "Mám to spočítané včetně nákladů. Ušetřit mi ho můžete vy, když rozdíl dorovnáte.",
      basis:
        "Výpočet z úroků a poplatků za stejnou dobu. Váš čas v něm není a nová banka vás teprve musí schválit.",
      when: "Až na úplný závěr. Dřív svou hranici neprozrazujte, banka by se zastavila těsně pod ní.",
      inYourCase: "Vaše hranice je {switchRate}.",
    },
    en: {
      title: "Decide beforehand when to leave",
      action:
        "While still at home, write down the rate above which another bank is cheaper after all fees. If the bank stays above it, say thank you and go. If it gets below, you can accept with confidence.",
      why: "It is hard to refuse after an hour of pleasant talk. A limit worked out in advance protects you from fatigue, and from the opposite mistake: leaving over hundredths that do not pay for the move.",
      say: [
        "Thank you for your time. Above {switchRate} another bank is cheaper for me, fees included. If anything changes by Friday, please let me know.",
        "Thank you for your time. On these terms another bank is cheaper for me, fees included. If anything changes by Friday, please let me know.",
      ],
      objection: "The difference is not worth all that paperwork.",
      reply: "I have worked it out, costs included. You can spare me the paperwork by closing the gap.",
      basis:
        "Calculated from interest and fees over the same period. It leaves out your time, and the new bank still has to approve you.",
      when: "At the very end. Do not reveal your limit earlier, or the bank will stop just under it.",
      inYourCase: "Your limit is {switchRate}.",
    },
  },
];
