import { FIGURES } from "@/content/learn/figures";
import { MARKET_HISTORY } from "@/content/learn/market-history";
import type { LessonSource } from "@/content/learn/types";
import { runBacktest, selectYears, simulateInstalments } from "@/shared/learn/tools";

const [, , afterDipCzk = 0] = simulateInstalments(6_000, [100, 50, 100], 3);
const [, , afterRiseCzk = 0] = simulateInstalments(6_000, [100, 125, 200], 3);
const [, , lumpSumAfterRiseCzk = 0] = simulateInstalments(6_000, [100, 125, 200], 1);
const [, , quizAnswerCzk = 0] = simulateInstalments(6_000, [100, 60, 90], 2);
const regularSaver = runBacktest(selectYears(MARKET_HISTORY, 2001, 2008), {
  equityPercent: 100,
  yearlyCzk: 24_000,
}).final;

export const regularOrLumpSum: LessonSource = {
  id: "regular-or-lump-sum",
  title: { cs: "Pravidelně, nebo naráz?", en: "Regular, or all at once?" },
  summary: {
    cs: "Co dělat s výplatou a co s dědictvím.",
    en: "What to do with a salary, and what to do with an inheritance.",
  },
  values: {
    afterRiseCzk,
    lumpSumAfterRiseCzk,
    paidInCzk: regularSaver.paidInCzk,
    valueCzk: regularSaver.valueCzk,
  },
  cards: [
    {
      kind: "situation",
      icon: "wine-bar",
      title: { cs: "Peníze za dědův vinohrad", en: "The money from Grandpa’s vineyard" },
      text: {
        cs: "Lucie s bratrem prodali vinohrad po dědovi a na ni připadlo 600 000 Kč. Rezervu má, dluhy ne a peníze nebude potřebovat dvacet let. Dokonce už ví, do čeho je chce dát.\n\nPřesto leží osmý měsíc na běžném účtu. Pokaždé, když má odeslat příkaz, napadne ji totéž: co když to zítra spadne? Nejsou to ledajaké peníze a nechce být ta, která je promarnila.",
        en: "Lucie and her brother sold their grandfather’s vineyard, and her part came to 600,000 CZK. She has a reserve and no debts, and will not need the money for twenty years. She even knows what she wants to buy.\n\nYet it has sat in her current account for eight months. Each time she is about to send it, the same thought stops her: what if the market falls tomorrow? This is not just any money, and she does not want to be the one who wasted it.",
      },
    },
    {
      kind: "guess",
      title: { cs: "Co vycházelo častěji?", en: "Which won more often?" },
      text: {
        cs: "Lucie může udělat [jednorázovou investici](lump-sum), nebo částku rozdělit do tří měsíčních nákupů. Co v minulosti častěji přineslo po roce víc peněz?",
        en: "Lucie can invest a [lump sum](lump-sum), or split it into three monthly purchases. In the past, which more often left more money after a year?",
      },
      options: [
        {
          text: { cs: "Nákup po částech", en: "Buying in parts" },
          explanation: {
            cs: "Působí bezpečněji, ale vyhraje jen tehdy, když ceny mezitím klesnou.",
            en: "It feels safer, but wins only if prices fall in the meantime.",
          },
        },
        {
          text: { cs: "Všechno naráz", en: "All at once" },
          isCorrect: true,
          explanation: {
            cs: "Trhy častěji rostly, než klesaly, takže čekání obvykle něco stálo.",
            en: "Markets rose more often than they fell, so waiting usually cost something.",
          },
        },
        {
          text: { cs: "Vyšlo to nastejno", en: "It was a draw" },
          explanation: {
            cs: "Jeden způsob vyhrával zhruba dvakrát častěji než druhý.",
            en: "One method won about twice as often as the other.",
          },
        },
      ],
    },
    {
      kind: "picture",
      title: { cs: "Dvakrát ze tří", en: "Two times out of three" },
      text: {
        cs: "U světových akcií vedl nákup naráz v {@lumpSumWinPercent} období. Zbývá tedy skoro třetina případů, kdy by Lucie litovala.\n\nPro ni je ale důležitější druhé číslo: i postupný nákup porazil ponechání peněz v hotovosti v {@spreadingBeatsCashPercent} období. Pokud jí rozložení pomůže konečně začít, je to rozumně zaplacený klid. Jen si musí termíny určit předem a dodržet je, ať zprávy hlásí cokoli.",
        en: "For world shares, investing at once came out ahead in {@lumpSumWinPercent} of periods. That still leaves almost a third in which Lucie would have regretted it.\n\nA second figure matters more to her: even buying in parts beat staying in cash in {@spreadingBeatsCashPercent} of periods. If spreading it out finally gets her started, the peace of mind is fairly priced. She just has to fix the dates in advance and keep them, whatever the news says.",
      },
      visual: {
        kind: "dots",
        caption: {
          cs: "Období ze sta, kdy vedl nákup naráz",
          en: "Periods out of a hundred in which all at once won",
        },
        count: FIGURES.lumpSumWinPercent.value,
        tone: "primary",
      },
    },
    {
      kind: "idea",
      title: { cs: "U výplaty není co řešit", en: "With a salary there is no dilemma" },
      text: {
        cs: "Většina z nás vinohrad neprodává. Odkládáme z výplaty, takže [pravidelné investování](regular-investing) je zároveň nejrychlejší možné: každá koruna začne pracovat, jakmile ji máme.\n\nJeho hlavní síla není v matematice, ale ve zvyku. [Trvalý příkaz](standing-order) na den po výplatě nečte titulky, nemá špatnou náladu a nečeká, co zbude na konci měsíce.",
        en: "Most of us have no vineyard to sell. We save from our pay, so [regular investing](regular-investing) is also the fastest possible kind: each koruna starts work as soon as we have it.\n\nIts real strength is habit rather than arithmetic. A [standing order](standing-order) for the day after payday reads no headlines, has no bad moods and does not wait to see what is left at the end of the month.",
      },
      keyPoint: {
        cs: "Rozhodněte se jednou, ne dvanáctkrát do roka.",
        en: "Decide once, not twelve times a year.",
      },
    },
    {
      kind: "example",
      title: { cs: "Když je levně, koupíte víc", en: "Low prices buy more units" },
      text: {
        cs: "Třikrát pošlete 2 000 Kč. Podíl ve fondu stojí nejdřív 100 Kč, pak 50 Kč a nakonec zase 100 Kč. Nakoupíte tedy 20, 40 a 20 podílů.",
        en: "You send 2,000 CZK three times. A fund unit costs 100 CZK, then 50 CZK, then 100 CZK again. So you buy 20, 40 and 20 units.",
      },
      rows: [
        { label: { cs: "Hodnota 80 podílů", en: "Value of 80 units" }, value: afterDipCzk },
        { label: { cs: "Vložili jste", en: "You paid in" }, value: 6_000 },
        {
          label: { cs: "Zisk, ač cena nevzrostla", en: "Gain, with the price no higher" },
          value: afterDipCzk - 6_000,
        },
      ],
      conclusion: {
        cs: "Kouzlo to není. Při cenách 100, 125 a 200 Kč byste měli {afterRiseCzk}, zatímco nákup naráz by dal {lumpSumAfterRiseCzk}.",
        en: "There is no magic in it. At prices of 100, 125 and 200 CZK you would have {afterRiseCzk}, where buying at once would have given {lumpSumAfterRiseCzk}.",
      },
    },
    {
      kind: "tool",
      toolId: "lump-sum",
      title: { cs: "Vymyslete si příští rok", en: "Make up next year’s market" },
      text: {
        cs: "Nechte trh nejdřív růst a potom ho v půlce roku shoďte. Která z obou proher by vás mrzela víc?",
        en: "Let the market rise first, then knock it down in the middle of the year. Which of the two ways to lose would sting more?",
      },
    },
    {
      kind: "mistake",
      title: { cs: "Pravidelnost ztrátu nevylučuje", en: "Regular does not mean safe" },
      quote: {
        cs: "Investuju každý měsíc, takže prodělat nemůžu.",
        en: "I invest every month, so I can’t lose.",
      },
      text: {
        cs: "Propad zasáhne všechno, co už máte nakoupeno. Kdo dával od roku 2001 do amerických akcií 24 000 Kč ročně, vložil do konce roku 2008 celkem {paidInCzk} a měl z nich {valueCzk}. Čím déle investujete, tím méně nový vklad zmůže proti celé hromadě.",
        en: "A crash hits everything you have already bought. Someone who put 24,000 CZK a year into American shares from 2001 had paid in {paidInCzk} by the end of 2008, and it was worth {valueCzk}. The longer you invest, the less each new deposit weighs against the pile.",
      },
      sourceIds: ["marketHistory"],
    },
    {
      kind: "situation",
      icon: "event-available",
      title: { cs: "Jak to udělala Lucie", en: "What Lucie did" },
      text: {
        cs: "Přiznala si, že propad hned po nákupu by ji trápil víc než ušlý zisk. Zadala proto šest plateb po 100 000 Kč, vždy na patnáctého, a všechny najednou, aby se už nemusela rozhodovat.\n\nPředtím se podívala do ceníku. Kdyby za každý nákup platila pevnou částku, drobení na desítky malých plateb by se prodražilo. Stokorunový poplatek je u sta tisíc zanedbatelný, ale z tisícikoruny vezme desetinu.\n\nJestli zvolila nejvýnosnější cestu, se dozví až za rok. Dobré rozhodnutí to bylo tak jako tak, protože u něj dokáže zůstat.",
        en: "She admitted that a crash just after buying would hurt her more than a missed gain. So she set up six payments of 100,000 CZK for the fifteenth of each month, all in one sitting, leaving nothing more to decide.\n\nFirst she checked the price list. With a flat fee on each purchase, dozens of small payments would have been costly. A hundred koruna is nothing on a hundred thousand, but it takes a tenth of a thousand.\n\nShe will not know for a year whether she chose the most profitable route. It was a good decision either way, because she can stick to it.",
      },
    },
    {
      kind: "takeaways",
      points: [
        {
          cs: "Z výplaty investujte hned a automaticky.",
          en: "Invest from your pay straight away, and automatically.",
        },
        {
          cs: "Větší částka naráz vycházela lépe častěji, ne pokaždé.",
          en: "Investing a windfall at once has won more often, but not every time.",
        },
        {
          cs: "Bojíte-li se, rozložte nákup do několika měsíců s pevnými daty.",
          en: "If you are nervous, spread it over a few months with fixed dates.",
        },
      ],
    },
  ],
  quiz: [
    {
      id: "price-paths",
      kind: "sort",
      prompt: {
        cs: "Koupíte buď naráz v lednu, nebo postupně do června. Co v kterém roce vyhraje?",
        en: "You buy either all in January or bit by bit until June. Which wins in each year?",
      },
      groups: [
        { cs: "Naráz", en: "At once" },
        { cs: "Postupně", en: "In parts" },
      ],
      items: [
        {
          text: { cs: "Ceny celý rok pomalu rostou", en: "Prices creep up all year" },
          groupIndex: 0,
          explanation: { cs: "Každý pozdější nákup je dražší.", en: "Every later purchase costs more." },
        },
        {
          text: { cs: "Na jaře propad, na podzim návrat", en: "A spring slump and an autumn recovery" },
          groupIndex: 1,
          explanation: { cs: "Jarní vklady nakoupí víc podílů.", en: "The spring deposits buy more units." },
        },
        {
          text: { cs: "Růst do léta, v listopadu krach", en: "A rise until summer, then a November crash" },
          groupIndex: 0,
          explanation: {
            cs: "Krach zasáhne oba, ale postupný nákup byl navíc dražší.",
            en: "The crash hits both, and the gradual buyer also paid more.",
          },
        },
        {
          text: { cs: "Ceny celý rok klesají", en: "Prices slide all year" },
          groupIndex: 1,
          explanation: {
            cs: "Prodělají oba, postupný nákup méně.",
            en: "Both lose, but the gradual buyer loses less.",
          },
        },
      ],
    },
    {
      id: "two-purchases",
      kind: "estimate",
      prompt: {
        cs: "Za 3 000 Kč koupíte podíly po 100 Kč a za další 3 000 Kč po 60 Kč. Dnes stojí podíl 90 Kč. Kolik máte?",
        en: "You spend 3,000 CZK on units at 100 CZK and another 3,000 CZK at 60 CZK. A unit now costs 90 CZK. What do you have?",
      },
      unit: "czk",
      min: 3_000,
      max: 9_000,
      step: 100,
      answer: quizAnswerCzk,
      tolerance: 400,
      explanation: {
        cs: "Máte 30 a 50 podílů, dohromady 80. Jste v zisku, i když se cena na původní stovku nevrátila.",
        en: "You own 30 plus 50 units, 80 in all. You are ahead although the price has not returned to 100.",
      },
    },
    {
      id: "schedule-in-a-dip",
      kind: "choice",
      prompt: {
        cs: "Lucie si nákup rozložila do šesti měsíců. Po druhém trh klesne o desetinu. Její situace se nezměnila. Co teď?",
        en: "Lucie spreads her purchase over six months. After the second, the market drops by a tenth. Her circumstances have not changed. What now?",
      },
      options: [
        {
          text: { cs: "Počkat, až se trh uklidní", en: "Wait until the market settles" },
          explanation: {
            cs: "Přišla by právě o levné nákupy, kvůli kterým částku rozkládala.",
            en: "She would miss the very purchases that spreading was meant to catch.",
          },
        },
        {
          text: { cs: "Prodat a začít znovu příští rok", en: "Sell and start again next year" },
          explanation: {
            cs: "Z dočasné ztráty by udělala konečnou a za rok by řešila stejný strach.",
            en: "She would lock in the loss and face the same fear in a year.",
          },
        },
        {
          text: { cs: "Koupit další díl podle plánu", en: "Buy the next part on schedule" },
          isCorrect: true,
          explanation: {
            cs: "Přesně pro tento případ plán vznikl. Za stejnou částku dostane víc podílů.",
            en: "This is the case that the plan was made for. The same amount now buys more units.",
          },
        },
      ],
    },
    {
      id: "save-up-first",
      kind: "choice",
      prompt: {
        cs: "Pavel četl, že naráz je to lepší. Chce proto rok střádat z výplaty a investovat až v prosinci. Pochopil to?",
        en: "Pavel has read that all at once is better, so he plans to save his pay all year and invest in December. Has he understood?",
      },
      options: [
        {
          text: { cs: "Ne, výhodou byl dřívější nákup", en: "No, the edge came from buying earlier" },
          isCorrect: true,
          explanation: {
            cs: "Vyhrává delší čas na trhu. Střádáním by ho naopak zkrátil.",
            en: "More time in the market is what wins. Saving up would shorten it.",
          },
        },
        {
          text: { cs: "Ano, větší vklad roste rychleji", en: "Yes, a larger deposit grows faster" },
          explanation: {
            cs: "Procentní výnos je pro malý i velký vklad stejný.",
            en: "The percentage return is the same for small and large deposits.",
          },
        },
        {
          text: { cs: "Ne, v prosinci bývají akcie dražší", en: "No, shares tend to cost more in December" },
          explanation: {
            cs: "Na měsíc se spolehnout nedá. Vadí samotné čekání.",
            en: "No month is reliably cheap or expensive. The waiting itself is the problem.",
          },
        },
      ],
    },
  ],
  nextStep: {
    label: { cs: "Podívat se, kolik mi zbývá", en: "See what you have left each month" },
    text: {
      cs: "Pravidelná částka má být taková, abyste ji poslali i v drahém měsíci.",
      en: "A regular amount should be one you can still send in an expensive month.",
    },
    href: "/health/savings",
  },
};
