import type { LessonSource } from "@/content/learn/types";
import { getMarketYear } from "@/content/learn/market-statistics";
import { sum } from "@/shared/core/money";
import { reserveTarget } from "@/shared/health";
import { applyReturns } from "@/shared/learn/tools";

const expenses = { housingCzk: 17_000, foodCzk: 8_000, otherCzk: 5_000 };
const monthlyExpenses = sum(Object.values(expenses));
const reserveCzk = reserveTarget({ monthlyExpenses });

export const reserveFirst: LessonSource = {
  id: "reserve-first",
  title: { cs: "Nejdřív rezerva", en: "The reserve comes first" },
  summary: {
    cs: "Nudné peníze, díky kterým nebudete muset prodávat v nejhorší chvíli.",
    en: "The boring money that saves you from selling at the worst moment.",
  },
  values: {
    reserveCzk,
    sixMonthsCzk: 6 * monthlyExpenses,
    savingMonths: reserveCzk / 5_000,
    afterCrashCzk: applyReturns(reserveCzk, [getMarketYear(2008).equityReturnPercent]),
  },
  cards: [
    {
      kind: "situation",
      icon: "car-repair",
      title: { cs: "Dvě rány za jeden podzim", en: "Two blows in one autumn" },
      text: {
        cs: "Radek z Kolína dělá mistra u dodavatele pro automobilky. V říjnu mu odešla převodovka. V listopadu firma přišla o zakázku a zrušila celou jeho směnu.\n\nJeho kolega Milan dostal výpověď ve stejný den. Milan měl stranou na čtyři měsíce života, a tak si mohl v klidu vybírat. Radek vzal první práci, která se naskytla, o šest tisíc horší, a opravu auta splácí dodnes. Vydělávali přitom stejně. Lišili se jen jedním účtem.",
        en: "Radek from Kolín is a foreman at a car-parts supplier. In October his gearbox died. In November the firm lost an order and cut his whole shift.\n\nHis colleague Milan was let go on the same day. Milan had four months of living costs set aside, so he could afford to be choosy. Radek took the first job going, for six thousand a month less, and is still paying off the repair. They had earned the same. The only difference was one bank account.",
      },
    },
    {
      kind: "idea",
      title: { cs: "Základy se staví první", en: "Foundations go in first" },
      text: {
        cs: "[Rezerva](reserve) jsou peníze na věci, které nečekáte a nemůžete odložit. Jejím úkolem není vydělávat. Má být celá k dispozici zítra ráno, ať se na trzích děje cokoli. Této vlastnosti se říká [likvidita](liquidity).\n\nRozumné minimum jsou tři měsíce výdajů. Šest měsíců se hodí, když živíte děti, splácíte hypotéku, podnikáte nebo domácnost stojí na jediném příjmu.",
        en: "A [reserve](reserve) is money for things you do not expect and cannot put off. Its job is not to earn. Its job is to be there in full tomorrow morning, whatever the markets are doing. That quality is called [liquidity](liquidity).\n\nThree months of expenses is a sensible minimum. Six suits you better if you have children or a mortgage, work for yourself, or live on a single income.",
      },
      visual: {
        kind: "pyramid",
        items: [
          {
            label: { cs: "Rezerva a pojištění", en: "Reserve and insurance" },
            detail: { cs: "Na malé pohromy a na ty velké", en: "For small disasters and for big ones" },
          },
          {
            label: { cs: "Žádné drahé dluhy", en: "No expensive debt" },
            detail: {
              cs: "Kreditka, kontokorent, rychlé půjčky",
              en: "Credit cards, overdrafts, quick loans",
            },
          },
          {
            label: { cs: "Spoření na blízké cíle", en: "Saving for short-term goals" },
            detail: { cs: "Dovolená, auto, nová střecha", en: "A holiday, a car, a new roof" },
          },
          {
            label: { cs: "Investice", en: "Investments" },
            detail: { cs: "Peníze, které mohou roky čekat", en: "Money that can wait for years" },
          },
        ],
      },
      keyPoint: {
        cs: "Rezerva se počítá z výdajů, ne z příjmu.",
        en: "Size your reserve by what you spend, not by what you earn.",
      },
    },
    {
      kind: "example",
      title: { cs: "Kolik by Radek potřeboval", en: "What Radek would have needed" },
      text: {
        cs: "Projděte výpisy za poslední tři měsíce a sečtěte, co byste platili i bez práce. Nezapomeňte na platby, které chodí jednou ročně, třeba pojistky. Radkovi vyšlo tohle.",
        en: "Go through three months of statements and add up what you would still pay with no job. Remember the bills that come once a year, such as insurance. This is Radek’s list.",
      },
      rows: [
        { label: { cs: "Bydlení a energie", en: "Housing and energy" }, value: expenses.housingCzk },
        { label: { cs: "Jídlo a drogerie", en: "Food and household" }, value: expenses.foodCzk },
        {
          label: { cs: "Doprava, telefon, pojistky", en: "Transport, phone, insurance" },
          value: expenses.otherCzk,
        },
        { label: { cs: "Za měsíc celkem", en: "Total for a month" }, value: monthlyExpenses },
        { label: { cs: "Rezerva na tři měsíce", en: "A three-month reserve" }, value: reserveCzk },
      ],
      conclusion: {
        cs: "Na půl roku by to bylo {sixMonthsCzk}. Nelekejte se: při 5 000 Kč měsíčně je základ hotový za {savingMonths} měsíců a už první třetina pokryje většinu rozbitých praček.",
        en: "Half a year would take {sixMonthsCzk}. Do not be put off: at 5,000 CZK a month the basic reserve is done in {savingMonths} months, and the first third already covers most broken washing machines.",
      },
    },
    {
      kind: "tool",
      toolId: "reserve",
      title: { cs: "Jak dlouho byste vydrželi", en: "How long would you last?" },
      text: {
        cs: "Představte si, že příští výplata nepřijde. Zvolte, na kolik měsíců chcete mít klid, a podívejte se, kdy se tam svým tempem dostanete.",
        en: "Imagine that your next pay never arrives. Choose how many months of calm you want, and see when you would get there at your own pace.",
      },
    },
    {
      kind: "mistake",
      title: { cs: "Rezerva v akciích", en: "A reserve made of shares" },
      quote: {
        cs: "Rezervu nepotřebuju. Kdyby něco, prodám investice.",
        en: "I don’t need a reserve. If anything happens, I’ll sell some investments.",
      },
      text: {
        cs: "Potíž je, že propouštění a propady na burze často chodí spolu, protože obojí přináší [recese](recession). Kdo měl začátkem roku 2008 rezervu {reserveCzk} v amerických akciích, našel tam na konci roku {afterCrashCzk}. Právě tehdy začaly české továrny rušit směny.\n\nBez rezervy prodáváte, když musíte. S rezervou, až když chcete.",
        en: "The trouble is that lay-offs and market falls often arrive together, because a [recession](recession) brings both. Anyone who began 2008 with a reserve of {reserveCzk} in American shares ended the year with {afterCrashCzk}. That was just when Czech factories started cutting shifts.\n\nWithout a reserve you sell when you must. With one, you sell when you choose.",
      },
      sourceIds: ["marketHistory"],
    },
    {
      kind: "guess",
      title: { cs: "Na co rezerva nestačí?", en: "What can a reserve not cover?" },
      text: {
        cs: "Radek se poučil a po třech letech má stranou na půl roku života. Cítí se připravený na všechno. Jedna z těchto událostí by ho přesto položila. Která?",
        en: "Radek learned his lesson, and three years on he has six months of living costs put by. He feels ready for anything. One of these events would still floor him. Which?",
      },
      options: [
        {
          text: { cs: "Čtyři měsíce bez práce", en: "Four months out of work" },
          explanation: {
            cs: "To rezerva zvládne, zvlášť když část výdajů pokryje podpora v nezaměstnanosti.",
            en: "The reserve can handle that, especially with unemployment benefit covering part of the bills.",
          },
        },
        {
          text: { cs: "Další rozbitá převodovka", en: "Another broken gearbox" },
          explanation: {
            cs: "Zabolí, ale tentokrát ji zaplatí hotově a bez úroků.",
            en: "It will sting, but this time he pays cash and no interest.",
          },
        },
        {
          text: { cs: "Trvalá invalidita", en: "Permanent disability" },
          isCorrect: true,
          explanation: {
            cs: "Příjem by chyběl desítky let. Na vzácné a ničivé události, jako je invalidita nebo požár, se našetřit nedá. Od toho je pojištění.",
            en: "His income would be gone for decades. You cannot save up for rare, ruinous events such as disability or a house fire. That is what insurance is for.",
          },
        },
      ],
    },
    {
      kind: "picture",
      title: { cs: "Kam s ní", en: "Where to keep it" },
      text: {
        cs: "Nejlépe na [spořicí účet](savings-account), ke kterému nemáte kartu. Peníze jsou po ruce, ale nepletou se s těmi na běžnou útratu. Vklady v bance jsou ze zákona [pojištěné](deposit-insurance) do {@depositInsuranceEur} eur na osobu a banku.\n\n[Termínovaný vklad](term-deposit) se hodí nanejvýš pro část větší rezervy, protože za předčasný výběr se obvykle platí. A když do rezervy sáhnete, není to selhání. Přesně k tomu je. Jen ji potom doplňte dřív než cokoli jiného.",
        en: "The best home is a [savings account](savings-account) with no card attached. The money is close at hand but never mixes with everyday spending. By law, bank deposits are [insured](deposit-insurance) up to {@depositInsuranceEur} euros per person and bank.\n\nA [term deposit](term-deposit) suits only a part of a larger reserve, since leaving early usually costs a fee. And dipping into the reserve is no failure. That is what it is for. Just refill it before you do anything else.",
      },
      visual: {
        kind: "timeline",
        items: [
          {
            icon: "credit-card",
            label: { cs: "Běžný účet", en: "Current account" },
            detail: { cs: "Útrata do příští výplaty", en: "Spending until the next payday" },
          },
          {
            icon: "savings",
            tone: "success",
            label: { cs: "Spořicí účet", en: "Savings account" },
            detail: { cs: "Tři až šest měsíců výdajů", en: "Three to six months of expenses" },
          },
          {
            icon: "trending-up",
            label: { cs: "Cíle a investice", en: "Goals and investments" },
            detail: { cs: "Až to, co je navíc", en: "Only what is left beyond that" },
          },
        ],
      },
    },
    {
      kind: "takeaways",
      points: [
        {
          cs: "Než začnete investovat, odložte si tři až šest měsíčních výdajů.",
          en: "Before you invest, set aside three to six months of expenses.",
        },
        {
          cs: "Rezerva patří tam, kde nekolísá a odkud ji dostanete do druhého dne.",
          en: "Keep it where it cannot fall and where you can reach it by tomorrow.",
        },
        {
          cs: "Vyplatí se tím, že si v nouzi nemusíte draze půjčovat ani prodávat se ztrátou.",
          en: "It pays you back in the loan you never take and the sale you are never forced into.",
        },
      ],
    },
  ],
  quiz: [
    {
      id: "reserve-size",
      kind: "estimate",
      prompt: {
        cs: "Lenka bere 45 000 Kč, utratí 28 000 Kč a sama živí dceru. Kolik dělá její rezerva na šest měsíců?",
        en: "Lenka earns 45,000 CZK, spends 28,000 CZK and is raising a daughter alone. How big is her six-month reserve?",
      },
      unit: "czk",
      min: 50_000,
      max: 400_000,
      step: 2_000,
      answer: 6 * 28_000,
      tolerance: 15_000,
      explanation: {
        cs: "Šestkrát 28 000 Kč. Rezerva nahrazuje to, co musíte zaplatit, ne celou výplatu.",
        en: "Six times 28,000 CZK. A reserve replaces what you have to pay, not your whole salary.",
      },
    },
    {
      id: "reserve-use",
      kind: "sort",
      prompt: {
        cs: "Co zaplatit z rezervy a na co si spořit zvlášť?",
        en: "What should the reserve pay for, and what needs its own savings?",
      },
      groups: [
        { cs: "Z rezervy", en: "The reserve" },
        { cs: "Spořit zvlášť", en: "Its own pot" },
      ],
      items: [
        {
          text: { cs: "V lednu přestal topit kotel", en: "The boiler dies in January" },
          groupIndex: 0,
          explanation: { cs: "Nečekané a neodkladné.", en: "Unexpected, and it cannot wait." },
        },
        {
          text: { cs: "Vánoční dárky", en: "Christmas presents" },
          groupIndex: 1,
          explanation: {
            cs: "Vánoce jsou každý rok, dají se naplánovat.",
            en: "Christmas comes every year, so you can plan for it.",
          },
        },
        {
          text: { cs: "Dva měsíce na nemocenské", en: "Two months on sick pay" },
          groupIndex: 0,
          explanation: {
            cs: "Výpadek příjmu je hlavní důvod, proč rezervu mít.",
            en: "Lost income is the main reason to have a reserve.",
          },
        },
        {
          text: { cs: "Zájezd ve velké slevě", en: "A holiday at a big discount" },
          groupIndex: 1,
          explanation: { cs: "Nečekané to je, nutné ne.", en: "Unexpected, yes. Necessary, no." },
        },
      ],
    },
    {
      id: "first-bonus",
      kind: "choice",
      prompt: {
        cs: "Nemáte úspory ani dluhy a dostanete odměnu 40 000 Kč. Akcie zrovna rostou. Kam s odměnou?",
        en: "You have no savings and no debt, and get a 40,000 CZK bonus. Shares are rising. Where should it go?",
      },
      options: [
        {
          text: { cs: "Na spořicí účet bez výpovědní lhůty", en: "An instant-access savings account" },
          isCorrect: true,
          explanation: {
            cs: "Je to základ rezervy. Bez ní by první nehoda znamenala půjčku.",
            en: "It starts your reserve. Without one, the first mishap would mean a loan.",
          },
        },
        {
          text: {
            cs: "Do akciového fondu, dokud trhy rostou",
            en: "A share fund, while the market is rising",
          },
          explanation: {
            cs: "Dosavadní růst nic neslibuje a peníze můžete potřebovat právě v propadu.",
            en: "The rise so far promises nothing, and you may need the money in a fall.",
          },
        },
        {
          text: { cs: "Na termínovaný vklad na tři roky", en: "A three-year term deposit" },
          explanation: {
            cs: "Nekolísá, ale v nouzi se k penězům dostanete jen se sankcí.",
            en: "It will not fall, but in an emergency you pay a penalty to get at it.",
          },
        },
      ],
    },
    {
      id: "who-needs-most",
      kind: "order",
      prompt: {
        cs: "Kdo potřebuje rezervu na nejvíc měsíců? Začněte od největší.",
        en: "Order these people by how many months of reserve they need, most first.",
      },
      items: [
        {
          text: {
            cs: "Živnostník s hypotékou, jediný živitel rodiny",
            en: "A self-employed sole earner with a mortgage",
          },
          explanation: {
            cs: "Nejistý příjem, pevné výdaje a nikdo, kdo by zaskočil.",
            en: "Uncertain income, fixed costs and nobody to step in.",
          },
        },
        {
          text: {
            cs: "Dva zaměstnanci s dítětem a hypotékou",
            en: "Two employees with a child and a mortgage",
          },
          explanation: {
            cs: "Výdaje se škrtají těžko, ale oba příjmy zřídka vypadnou naráz.",
            en: "Their costs are hard to cut, but both incomes rarely stop at once.",
          },
        },
        {
          text: {
            cs: "Bezdětná učitelka, která bydlí u rodičů",
            en: "A teacher with no children, living with her parents",
          },
          explanation: {
            cs: "Stálá práce a málo závazků. Tři měsíce stačí.",
            en: "A steady job and few commitments. Three months will do.",
          },
        },
      ],
    },
  ],
  nextStep: {
    label: { cs: "Podívat se na svou rezervu", en: "Look at your reserve" },
    text: {
      cs: "Finanční zdraví ukáže, kolik máte a kolik případně chybí.",
      en: "Financial health shows what you have and what is missing.",
    },
    href: "/health/reserve",
  },
};
