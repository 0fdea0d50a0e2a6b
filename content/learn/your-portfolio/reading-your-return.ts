import type { LessonSource } from "@/content/learn/types";
import { annualizeReturn, applyReturns, calculateFutureValue, combineReturns } from "@/shared/learn/tools";

const afterFirstYearCzk = applyReturns(20_000, [30]);
const finalCzk = applyReturns(afterFirstYearCzk + 200_000, [-10]);
const regularValueCzk = calculateFutureValue({ monthlyCzk: 1_000, annualReturnPercent: 5, months: 120 });

export const readingYourReturn: LessonSource = {
  id: "reading-your-return",
  title: { cs: "Jak číst svůj výnos", en: "Reading your return" },
  summary: {
    cs: "Fond hlásí zisk, vy vidíte ztrátu, a nikdo nelže.",
    en: "The fund reports a gain, you see a loss, and nobody is lying.",
  },
  values: {
    fundPercent: combineReturns([30, -10]),
    regularGainPercent: Math.round((100 * regularValueCzk) / 120_000 - 100),
    lossCzk: 220_000 - finalCzk,
    annualPercent: annualizeReturn(40, 8),
    fiveYearPercent: annualizeReturn(30, 5),
    fifteenYearPercent: annualizeReturn(60, 15),
  },
  cards: [
    {
      kind: "mistake",
      title: { cs: "Procenta se nesčítají", en: "Percentages do not add up" },
      quote: {
        cs: "Jeden rok plus padesát, druhý minus čtyřicet. Pořád jsem deset procent v plusu.",
        en: "Up fifty one year, down forty the next. I’m still ten per cent ahead.",
      },
      text: {
        cs: "Ze stokoruny je nejdřív sto padesát. Čtyřicet procent se pak počítá z této vyšší částky, takže zbude devadesát. Obyčejný průměr ročních výnosů vypadá u kolísavé investice vždy lépe než skutečnost. Ptejte se proto na [průměrný roční výnos](annualised-return) počítaný se složeným úročením, který bývá označen p. a.",
        en: "A hundred koruna first becomes a hundred and fifty. The forty per cent then comes off that larger amount, leaving ninety. For anything that fluctuates, a simple average of the yearly returns always looks better than the truth. Ask instead for the [annualised return](annualised-return), which allows for compounding and is often marked p.a.",
      },
    },
    {
      kind: "situation",
      icon: "receipt-long",
      title: { cs: "Dvě čísla, která nejdou dohromady", en: "Two numbers that do not agree" },
      text: {
        cs: "Romanovi z Chebu přišel výroční dopis. Fond se v něm chlubí, že za dva roky vydělal {fundPercent}. Roman v něm má peníze přesně ty dva roky, a tak spokojeně otevře aplikaci. Svítí tam ztráta {lossCzk}.\n\nPrvní, co ho napadne, jsou skryté poplatky. Už má rozepsanou stížnost, když si vzpomene, jak to vlastně bylo: začal opatrně a většinu peněz poslal až po prvním, skvělém roce.",
        en: "Roman from Cheb gets the annual letter from his fund, which boasts of making {fundPercent} in two years. He has been invested for exactly those two years, so he opens the app with a smile. It shows a loss of {lossCzk}.\n\nHis first thought is hidden fees. He is halfway through a complaint when he remembers how it went: he started cautiously, and sent most of the money only after the splendid first year.",
      },
    },
    {
      kind: "example",
      title: { cs: "Kde se ztráta vzala", en: "Where the loss came from" },
      text: {
        cs: "První rok měl ve fondu 20 000 Kč a fond přidal 30 %. Potom přihodil 200 000 Kč a fond druhý rok o 10 % klesl.",
        en: "In the first year he had 20,000 CZK in the fund, and it gained 30%. Then he added 200,000 CZK, and in the second year it fell by 10%.",
      },
      rows: [
        { label: { cs: "Po prvním roce", en: "After the first year" }, value: afterFirstYearCzk },
        { label: { cs: "S novým vkladem", en: "With the new deposit" }, value: afterFirstYearCzk + 200_000 },
        { label: { cs: "Po druhém roce", en: "After the second year" }, value: finalCzk },
        {
          label: { cs: "Proti vkladům 220 000 Kč", en: "Against 220,000 CZK paid in" },
          value: finalCzk - 220_000,
        },
      ],
      conclusion: {
        cs: "Dobrý rok zažila malá částka, špatný rok velká. Obě čísla jsou tedy správně. Kdyby roky přišly v opačném pořadí, fond by hlásil přesně totéž a Roman by byl ve velkém zisku.",
        en: "A small sum enjoyed the good year and a large one suffered the bad year. Both numbers are correct. Had the years come in the opposite order, the fund would report exactly the same and Roman would be well ahead.",
      },
    },
    {
      kind: "idea",
      title: { cs: "Výnos fondu a výnos váš", en: "The fund’s return and yours" },
      text: {
        cs: "[Časově vážený výnos](time-weighted-return) sleduje jednu korunu vloženou na samém začátku. Vaše vklady a výběry ho neovlivní, a proto se hodí ke srovnávání fondů.\n\n[Peněžně vážený výnos](money-weighted-return) bere v úvahu, kolik jste kdy měli investováno. Říká, jak se dařilo právě vašim penězům. Aplikace ukazují jednou ten, jindy onen, takže si vždy přečtěte popisek pod číslem.",
        en: "The [time-weighted return](time-weighted-return) follows one koruna invested at the very start. Your deposits and withdrawals do not affect it, which makes it right for comparing funds.\n\nThe [money-weighted return](money-weighted-return) allows for how much you had invested at each moment. It tells you how your own money did. Some apps show one and some the other, so always read the label under the number.",
      },
      keyPoint: {
        cs: "Váš zisk v korunách je dnešní hodnota plus výběry minus vklady.",
        en: "Your gain in koruna is today’s value, plus withdrawals, minus deposits.",
      },
    },
    {
      kind: "picture",
      title: { cs: "Čtyři otázky pro každé procento", en: "Four questions for any percentage" },
      text: {
        cs: "Leták hlásá „zhodnocení 40 %“. Pokud to trvalo osm let, jde o {annualPercent} ročně, a to jsme ještě neodečetli zdražování.\n\nNakonec výsledek postavte vedle vhodného [srovnávacího indexu](benchmark). Akciový fond, který přidal osm procent v roce, kdy trh přidal dvacet, důvod k oslavě nemá. A fond, který klesl stejně jako trh, nic nepokazil.",
        en: "A leaflet trumpets “40% growth”. If that took eight years, it is {annualPercent} a year, before we have even taken off rising prices.\n\nFinally, set the result beside a suitable [benchmark](benchmark). A share fund that made eight per cent in a year when the market made twenty has nothing to celebrate. And one that fell as far as the market did nothing wrong.",
      },
      visual: {
        kind: "timeline",
        items: [
          {
            icon: "schedule",
            label: { cs: "Za jak dlouho?", en: "Over how long?" },
            detail: { cs: "Celkový výnos převeďte na roční.", en: "Turn a total into a yearly figure." },
          },
          {
            icon: "content-cut",
            label: { cs: "Po poplatcích?", en: "After fees?" },
            detail: {
              cs: "Vstupní poplatek v grafu fondu nebývá.",
              en: "A fund’s chart usually omits the entry fee.",
            },
          },
          {
            icon: "currency-exchange",
            label: { cs: "V jaké měně?", en: "In which currency?" },
            detail: { cs: "Utrácet budete koruny, ne dolary.", en: "You will spend koruna, not dollars." },
          },
          {
            icon: "shopping-basket",
            label: { cs: "Po inflaci?", en: "After inflation?" },
            detail: { cs: "Teprve to je skutečné zbohatnutí.", en: "Only that makes you better off." },
          },
        ],
      },
    },
    {
      kind: "tool",
      toolId: "real-return",
      title: { cs: "Přeložte si číslo z výpisu", en: "Translate the number on a statement" },
      text: {
        cs: "Máte penzijko nebo fond? Zadejte výnos, kterým se chlubí, a počet let. Pak zkuste najít inflaci, při které z něj nezbude nic.",
        en: "Do you have a pension or another fund? Enter the return that it advertises and the number of years. Then find the inflation rate that leaves nothing of it.",
      },
    },
    {
      kind: "guess",
      title: { cs: "Chyták pro pravidelné střadatele", en: "A catch for regular savers" },
      text: {
        cs: "Romanova sestra posílá deset let každý měsíc stejnou částku. Aplikace jí ukazuje, že má o 30 % víc, než celkem vložila. Vydělí to deseti a je zklamaná: tři procenta ročně by prý skoro dostala i v bance. Kolik její peníze vydělávaly doopravdy?",
        en: "Roman’s sister has sent the same amount every month for ten years. Her app shows that she has 30% more than she paid in. She divides by ten and is disappointed: a bank might almost have paid three per cent a year. What was her money really earning?",
      },
      options: [
        {
          text: { cs: "Méně než 3 % ročně", en: "Under 3% a year" },
          explanation: {
            cs: "Tak by to vyšlo, kdyby celou částku vložila první den a nechala ji deset let růst.",
            en: "That would be so if she had paid it all in on the first day and let it compound for ten years.",
          },
        },
        {
          text: { cs: "Přesně 3 % ročně", en: "Exactly 3% a year" },
          explanation: {
            cs: "Dělení deseti předpokládá, že všechny peníze pracovaly deset let. Poslední vklad je tam ale teprve měsíc.",
            en: "Dividing by ten assumes that all the money worked for ten years. The latest deposit has been there a month.",
          },
        },
        {
          text: { cs: "Zhruba 5 % ročně", en: "About 5% a year" },
          isCorrect: true,
          explanation: {
            cs: "Průměrná koruna byla investovaná jen asi pět let. Při výnosu 5 % ročně vychází zisk na {regularGainPercent} vkladů. U pravidelného investování tedy prosté dělení výsledek podceňuje.",
            en: "The average koruna was invested for only about five years. At 5% a year, the gain comes to {regularGainPercent} of the deposits. With regular investing, simple division understates the result.",
          },
        },
      ],
    },
    {
      kind: "takeaways",
      points: [
        {
          cs: "Začněte korunami: kolik jste vložili, kolik vybrali a kolik máte.",
          en: "Start with koruna: what you paid in, what you took out and what you have.",
        },
        {
          cs: "Váš výnos se od výnosu fondu liší podle toho, kdy jste vkládali.",
          en: "Your return differs from the fund’s according to when you paid in.",
        },
        {
          cs: "Srovnávejte roční výnosy v korunách, po poplatcích a za stejné období.",
          en: "Compare yearly returns in koruna, after fees and over the same period.",
        },
      ],
    },
  ],
  quiz: [
    {
      id: "gain-in-koruna",
      kind: "choice",
      prompt: {
        cs: "V lednu jste měli 100 000 Kč, během roku poslali 36 000 Kč a teď máte 130 000 Kč. Jaký byl rok?",
        en: "You had 100,000 CZK in January, paid in 36,000 CZK during the year and now have 130,000 CZK. How was the year?",
      },
      options: [
        {
          text: { cs: "Ztráta 6 000 Kč", en: "A loss of 6,000 CZK" },
          isCorrect: true,
          explanation: {
            cs: "Bez jakéhokoli výnosu byste měli 136 000 Kč.",
            en: "With no return at all you would have 136,000 CZK.",
          },
        },
        {
          text: { cs: "Zisk 30 000 Kč", en: "A gain of 30,000 CZK" },
          explanation: {
            cs: "Zůstatek vzrostl jen díky vašim vlastním vkladům.",
            en: "The balance rose only because of your own deposits.",
          },
        },
        {
          text: { cs: "Ztráta 36 000 Kč", en: "A loss of 36,000 CZK" },
          explanation: {
            cs: "Vklady nezmizely. Z velké části na účtu pořád jsou.",
            en: "The deposits have not vanished. Most of that money is still there.",
          },
        },
      ],
    },
    {
      id: "yearly-order",
      kind: "order",
      prompt: {
        cs: "Seřaďte výsledky od nejvyššího ročního výnosu.",
        en: "Order these results from the highest yearly return.",
      },
      items: [
        {
          text: { cs: "+8 % za jeden rok", en: "+8% in one year" },
          explanation: {
            cs: "Nejmenší číslo, ale celé za jediný rok.",
            en: "The smallest number, but all of it in a single year.",
          },
        },
        {
          text: { cs: "+30 % za pět let", en: "+30% in five years" },
          explanation: { cs: "To je {fiveYearPercent} ročně.", en: "That is {fiveYearPercent} a year." },
        },
        {
          text: { cs: "+60 % za patnáct let", en: "+60% in fifteen years" },
          explanation: {
            cs: "Největší číslo, ale jen {fifteenYearPercent} ročně.",
            en: "The biggest number, but only {fifteenYearPercent} a year.",
          },
        },
      ],
    },
    {
      id: "advertised-average",
      kind: "estimate",
      prompt: {
        cs: "Fond se chlubí „průměrem 15 % ročně“: první rok +80 %, druhý −50 %. Co zbylo ze 100 000 Kč?",
        en: "A fund boasts of “15% a year on average”: +80% in the first year and −50% in the second. What became of 100,000 CZK?",
      },
      unit: "czk",
      min: 60_000,
      max: 140_000,
      step: 2_000,
      answer: applyReturns(100_000, [80, -50]),
      tolerance: 4_000,
      explanation: {
        cs: "Polovina se odečítá ze 180 000 Kč. Kladný průměr tak zakrývá ztrátu.",
        en: "The half comes off 180,000 CZK, so the positive average hides a loss.",
      },
    },
    {
      id: "fair-comparison",
      kind: "choice",
      prompt: {
        cs: "Váš světový akciový fond loni ztratil 12 %. S čím ho srovnáte, abyste poznali, zda pracuje špatně?",
        en: "Your world share fund lost 12% last year. What tells you whether it is doing a poor job?",
      },
      options: [
        {
          text: { cs: "S loňským úrokem spořicího účtu", en: "Last year’s savings account rate" },
          explanation: {
            cs: "Účet má úplně jiné riziko. O práci fondu nic neřekne.",
            en: "An account carries quite different risk, and says nothing about the fund.",
          },
        },
        {
          text: { cs: "Se světovým indexem za tentýž rok", en: "A world index over the same year" },
          isCorrect: true,
          explanation: {
            cs: "Stejný trh, stejné období a stejná měna dávají férové srovnání.",
            en: "The same market, period and currency make a fair comparison.",
          },
        },
        {
          text: { cs: "S jeho výsledkem v předchozím roce", en: "Its own result in the year before" },
          explanation: {
            cs: "Tím srovnáváte hlavně dva různé roky na trhu.",
            en: "That mainly compares two different years in the market.",
          },
        },
      ],
    },
  ],
  nextStep: {
    label: { cs: "Zeptat se na svůj výpis", en: "Ask about your statement" },
    text: {
      cs: "Nedává vám číslo na výpisu smysl? Projděte ho s poradcem.",
      en: "Does a number on your statement make no sense? Go through it with an adviser.",
    },
    href: "/consultations/new?topic=invest",
  },
};
