import type { LessonSource } from "@/content/learn/types";
import { calculateFutureValue } from "@/shared/learn/tools";

const plan = { monthlyCzk: 3_000, months: 12 * 25 };

export const yourPlan: LessonSource = {
  id: "your-plan",
  title: { cs: "Váš plán na jednu stránku", en: "Your one-page plan" },
  summary: {
    cs: "Celý kurz v několika větách, které napíšete sami sobě.",
    en: "The whole course in a few sentences you write to yourself.",
  },
  values: { paidInCzk: plan.monthlyCzk * plan.months },
  cards: [
    {
      kind: "situation",
      icon: "sticky-note-2",
      title: { cs: "Papír v deskách se smlouvami", en: "A sheet in the household folder" },
      text: {
        cs: "V březnu 2020 seděla Simona z Mělníka v zavřeném kadeřnictví a dívala se, jak jí v telefonu mizí úspory za několik let. Chtěla všechno prodat. Údaje k účtu ale měla doma v deskách se smlouvami a navrchu ležel list, který si kdysi napsala.\n\nStálo na něm: „Tyto peníze jsou na rok 2045. Cestou několikrát spadnou, možná o třetinu. Rezervu mám jinde. Až se to stane, neprodám.“ Strach tím nezmizel. Přesto poslechla radu člověka, který znal její situaci a měl tehdy čistou hlavu, a telefon odložila.",
        en: "In March 2020 Simona from Mělník sat in her shuttered hair salon, watching several years of savings disappear on her phone. She wanted to sell everything. But her account details were at home in the household folder, and on top of them lay a sheet she had once written.\n\nIt said: “This money is for 2045. It will fall several times on the way, perhaps by a third. My reserve is elsewhere. When it happens, I will not sell.” The fear did not go away. Still, she took the advice of someone who knew her situation and had been thinking clearly, and put the phone down.",
      },
    },
    {
      kind: "picture",
      title: { cs: "Stavte odspodu", en: "Build from the bottom" },
      text: {
        cs: "Simonin plán vydržel, protože stál na pevných základech. Díky [rezervě](reserve) a pojištění nemusela prodávat, ani když jí vypadl příjem. Neměla drahé dluhy, které by rostly rychleji než investice. A využila peníze, které na stáří přidává zaměstnavatel a stát.\n\nPokud vám některé spodní patro chybí, začněte jím. Věta „nejdřív rok doplňuji rezervu a potom začnu investovat“ je plnohodnotný plán, ne selhání.",
        en: "Simona’s plan held because it stood on firm foundations. Thanks to her [reserve](reserve) and her insurance, she did not have to sell even when her income stopped. She had no expensive debt growing faster than her investments. And she had taken the money that her employer and the state add for old age.\n\nIf one of your lower floors is missing, start there. “First I spend a year filling my reserve, then I start investing” is a proper plan, not a failure.",
      },
      visual: {
        kind: "pyramid",
        items: [
          {
            label: { cs: "Rezerva a pojištění", en: "Reserve and insurance" },
            detail: { cs: "Abyste nikdy nemuseli prodat", en: "So that you are never forced to sell" },
          },
          {
            label: { cs: "Žádné drahé dluhy", en: "No expensive debt" },
            detail: { cs: "Jistá úspora má přednost", en: "A certain saving comes first" },
          },
          {
            label: { cs: "Podpora na stáří", en: "Support for old age" },
            detail: { cs: "Zaměstnavatel, penzijko, DIP", en: "Employer, pension savings, DIP" },
          },
          {
            label: { cs: "Další investice", en: "Further investing" },
            detail: { cs: "Široce, levně a pravidelně", en: "Broad, cheap and regular" },
          },
        ],
      },
    },
    {
      kind: "idea",
      title: { cs: "Pište jen to, co řídíte", en: "Write down only what you control" },
      text: {
        cs: "[Investiční plán](investment-plan) není předpověď. Výnos, inflaci ani kurz koruny neovlivníte. Rozhodujete ale o tom, na co a na kdy peníze jsou, kolik budete posílat, jakou část dáte do akcií a co uděláte při propadu.\n\nKaždou větu napište tak, aby šlo za rok říct, zda jste ji dodrželi. „Budu víc šetřit“ se zkontrolovat nedá. „Šestnáctého odejdou tři tisíce“ ano. Částku volte raději nižší: zvýšit ji je radost, kdežto rušení příkazu bývá začátkem konce.",
        en: "An [investment plan](investment-plan) is not a forecast. You have no say over returns, inflation or the koruna. But you do decide what the money is for and when, how much you send, how much goes into shares and what you will do in a crash.\n\nWrite each sentence so that in a year you can tell whether you kept to it. “I will save more” cannot be checked. “Three thousand leaves on the sixteenth” can. Err on the low side: raising the amount is a pleasure, while cancelling the order is often the beginning of the end.",
      },
      keyPoint: {
        cs: "Průměrný plán, který dodržíte, porazí dokonalý, který opustíte.",
        en: "An average plan you keep beats a perfect one you abandon.",
      },
    },
    {
      kind: "example",
      title: { cs: "Počítejte s rozpětím", en: "Plan for a range" },
      text: {
        cs: "Simona posílá 3 000 Kč měsíčně a částku zvedá s inflací. Za pětadvacet let tak v dnešních cenách vloží {paidInCzk}. Místo jednoho čísla si spočítala tři [scénáře](scenario) výnosu po poplatcích a inflaci.",
        en: "Simona sends 3,000 CZK a month and raises it with inflation. Over twenty-five years she will pay in {paidInCzk} in today’s prices. Instead of one number, she worked out three [scenarios](scenario) for her return after fees and inflation.",
      },
      rows: [
        {
          label: { cs: "Slabý: −1 % ročně", en: "Weak: −1% a year" },
          value: calculateFutureValue({ ...plan, annualReturnPercent: -1 }),
        },
        {
          label: { cs: "Dobrý: 4 % ročně", en: "Good: 4% a year" },
          value: calculateFutureValue({ ...plan, annualReturnPercent: 4 }),
        },
        {
          label: { cs: "Počítá s 2 % ročně", en: "She plans on 2% a year" },
          value: calculateFutureValue({ ...plan, annualReturnPercent: 2 }),
        },
      ],
      conclusion: {
        cs: "Skutečnost může skončit i mimo toto rozpětí. Vychází-li váš cíl jen v dobrém scénáři, přidejte peníze nebo čas, případně cíl zmenšete. Nesnažte se to dohnat větším rizikem.",
        en: "Reality may land outside even this range. If your goal works only in the good scenario, add money or time, or shrink the goal. Do not fill the gap with more risk.",
      },
    },
    {
      kind: "plan",
      title: { cs: "Teď vy", en: "Your turn" },
      text: {
        cs: "Odpovědi jsme předvyplnili podle vašeho profilu, ale jsou jen výchozím bodem, ne doporučením. Upravte je tak, abyste se pod ně podepsali i ve špatném roce.\n\nHospodaříte-li ve dvou, vyplňte plán spolu. Propad totiž budete prožívat oba a rozhodovat bude ten, kdo ho snáší hůř.",
        en: "We have filled in the answers from your profile, but they are a starting point and not a recommendation. Change them until you would sign them even in a bad year.\n\nIf you share your finances, fill in the plan together. You will both live through the crash, and whoever takes it harder will decide.",
      },
    },
    {
      kind: "mistake",
      title: { cs: "Kdy plán přepsat", en: "When to rewrite it" },
      quote: {
        cs: "Plán budu průběžně upravovat podle toho, co se děje na trzích.",
        en: "I’ll keep adjusting the plan to whatever the markets are doing.",
      },
      text: {
        cs: "Pak by to nebyl plán, ale deník vašich nálad. Měňte ho, když se změní váš život: narodí se dítě, přijde rozvod, nemoc, vyšší plat nebo se přiblíží cíl. Jinak stačí [roční kontrola](annual-review) v pevný den. Projděte rezervu, výši vkladu, poměr akcií a poplatky. Zabere to půl hodiny a po zbytek roku se můžete věnovat věcem, kvůli kterým vlastně investujete.\n\nHotový plán můžete kdykoli otevřít, změnit nebo poslat jako PDF někomu, kdo vám ho připomene.",
        en: "Then it would be a diary of your moods rather than a plan. Change it when your life changes: a baby, a divorce, an illness, a pay rise, or a goal drawing near. Otherwise a [yearly review](annual-review) on a fixed day is enough. Go through your reserve, your deposit, your mix and your fees. It takes half an hour, and leaves the rest of the year for the things you are investing for.\n\nYou can reopen or edit the finished plan at any time, or send it as a PDF to someone who will remind you of it.",
      },
    },
    {
      kind: "takeaways",
      points: [
        {
          cs: "Nejdřív rezerva a drahé dluhy, potom investice.",
          en: "The reserve and expensive debt come first, and investing after.",
        },
        {
          cs: "Zapište si cíl, částku, poměr a to, co uděláte při propadu.",
          en: "Write down the goal, the amount, the mix and what you will do in a crash.",
        },
        {
          cs: "Plán kontrolujte jednou ročně a měňte ho se svým životem, ne s trhem.",
          en: "Review the plan once a year, and change it with your life, not with the market.",
        },
      ],
    },
  ],
  quiz: [
    {
      id: "first-steps",
      kind: "order",
      prompt: {
        cs: "Tomáš nemá žádné úspory a dluží na kreditní kartě. V jakém pořadí má postupovat?",
        en: "Tomáš has no savings and owes money on a credit card. In what order should he proceed?",
      },
      items: [
        {
          text: { cs: "Odložit malou rezervu na nehody", en: "Put by a small buffer for mishaps" },
          explanation: {
            cs: "Bez ní by ho první rozbitá pračka vrátila ke kartě.",
            en: "Without it, the first broken washing machine sends him back to the card.",
          },
        },
        {
          text: { cs: "Doplatit kreditní kartu", en: "Pay off the credit card" },
          explanation: {
            cs: "Tak vysoký jistý výnos jinde nenajde.",
            en: "He will find no other certain return as high.",
          },
        },
        {
          text: { cs: "Doplnit rezervu na několik měsíců", en: "Build the reserve up to several months" },
          explanation: {
            cs: "Ochrání budoucí investice před nuceným prodejem.",
            en: "It will protect his future investments from a forced sale.",
          },
        },
        {
          text: { cs: "Zadat trvalý příkaz do fondu", en: "Set up a standing order into a fund" },
          explanation: {
            cs: "Teď už mohou peníze zůstat investované dlouho.",
            en: "Now the money can stay invested for a long time.",
          },
        },
      ],
    },
    {
      id: "useful-sentence",
      kind: "choice",
      prompt: { cs: "Která věta do plánu patří?", en: "Which sentence belongs in a plan?" },
      options: [
        {
          text: { cs: "Každý rok vydělám nejméně 8 %", en: "I will make at least 8% every year" },
          explanation: {
            cs: "Výnos neřídíte. Takový slib vás dotlačí k většímu riziku.",
            en: "You do not control returns. A promise like that pushes you into more risk.",
          },
        },
        {
          text: { cs: "Každý leden srovnám poměr", en: "I will rebalance every January" },
          isCorrect: true,
          explanation: {
            cs: "Záleží jen na vás a snadno ověříte, zda se to stalo.",
            en: "It depends only on you, and it is easy to check that it happened.",
          },
        },
        {
          text: { cs: "Před každou krizí včas prodám", en: "I will sell in time before each crisis" },
          explanation: {
            cs: "To je přání. Začátek krize se pozná až zpětně.",
            en: "That is a wish. The start of a crisis is clear only afterwards.",
          },
        },
      ],
    },
    {
      id: "no-return",
      kind: "estimate",
      prompt: {
        cs: "Za patnáct let chcete mít 720 000 Kč. Kolik musíte měsíčně odkládat, aby to vyšlo i s nulovým výnosem?",
        en: "You want 720,000 CZK in fifteen years. How much a month gets you there even with no return at all?",
      },
      unit: "czk",
      min: 1_000,
      max: 12_000,
      step: 250,
      answer: 720_000 / (12 * 15),
      tolerance: 500,
      explanation: {
        cs: "Patnáct let je 180 vkladů. Případný výnos je pak polštářem proti inflaci, ne podmínkou úspěchu.",
        en: "Fifteen years is 180 deposits. Any return is then a cushion against inflation, not a condition of success.",
      },
    },
    {
      id: "goal-shortfall",
      kind: "choice",
      prompt: {
        cs: "Na cíl za dvanáct let vám peníze vyjdou jen v dobrém scénáři. Jak plán opravíte?",
        en: "Your goal is twelve years away, and you reach it only in the good scenario. How do you fix the plan?",
      },
      options: [
        {
          text: { cs: "Zvýším podíl akcií", en: "Hold more in shares" },
          explanation: {
            cs: "Zlepšíte dobrý scénář, ale prohloubíte možný propad. Kolik rizika unesete, se přitom nezměnilo.",
            en: "That improves the good scenario but deepens the possible fall, and you can bear no more risk than before.",
          },
        },
        {
          text: { cs: "Posunu termín cíle", en: "Push back the deadline" },
          isCorrect: true,
          explanation: {
            cs: "Víc času znamená i víc vkladů. Stejně poslouží vyšší vklad nebo menší cíl, protože to vše řídíte vy.",
            en: "More time also means more deposits. Paying in more or aiming lower works too, as all three are in your hands.",
          },
        },
        {
          text: { cs: "Vyberu výnosnější fond", en: "Pick a better-performing fund" },
          explanation: {
            cs: "Předem ho nepoznáte. Plán by dál stál na něčem, co neovlivníte.",
            en: "You cannot spot one in advance, so the plan would still rest on something you do not control.",
          },
        },
      ],
    },
  ],
  nextStep: {
    label: { cs: "Otevřít můj plán", en: "Open your plan" },
    text: {
      cs: "Uložte si ho tam, kde ho najdete, až vám bude nejhůř.",
      en: "Keep it where you will find it on your worst day.",
    },
    href: "/learn/plan",
  },
};
