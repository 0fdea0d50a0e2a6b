import { MARKET_HISTORY } from "@/content/learn/market-history";
import type { LessonSource } from "@/content/learn/types";
import { applyReturns, calculateRebalancingTransfer, runBacktest, selectYears } from "@/shared/learn/tools";

const period = selectYears(MARKET_HISTORY, 2009, 2021);
const driftedEquityCzk = runBacktest(period, { equityPercent: 100, initialCzk: 60_000 }).final.valueCzk;
const driftedBondCzk = runBacktest(period, { equityPercent: 0, initialCzk: 40_000 }).final.valueCzk;
const equityCzk = applyReturns(120_000, [50]);
const transferCzk = calculateRebalancingTransfer(equityCzk, 80_000, 60);

export const rebalancing: LessonSource = {
  id: "rebalancing",
  title: { cs: "Jak udržet poměr", en: "Keeping your mix in balance" },
  summary: {
    cs: "Portfolio se mění, i když na něj nesáhnete.",
    en: "A portfolio changes even when you leave it alone.",
  },
  values: {
    driftedEquityPercent: Math.round((100 * driftedEquityCzk) / (driftedEquityCzk + driftedBondCzk)),
    totalCzk: equityCzk + 80_000,
  },
  cards: [
    {
      kind: "situation",
      icon: "inventory-2",
      title: { cs: "Vyvážené portfolio, které vyvážené není", en: "Balanced in name only" },
      text: {
        cs: "Knihovnice Blanka z Opavy si na začátku roku 2009 rozdělila 100 000 Kč: šedesát tisíc do akcií a čtyřicet do dluhopisů. Víc rizika nechtěla. Pak udělala to, co se všude radí, a třináct let na investici nesáhla.\n\nNa konci roku 2021 otevřela výpis a měla radost. Do důchodu jí zbývaly tři roky. Jedné věci si ale nevšimla: tohle už dávno nebylo portfolio, které si vybrala.",
        en: "At the start of 2009 Blanka, a librarian in Opava, split 100,000 CZK: sixty thousand into shares and forty into bonds. She wanted no more risk than that. Then she did what everyone advises and left it alone for thirteen years.\n\nAt the end of 2021 she opened her statement and was delighted. Retirement was three years away. But she missed one thing: this had long ceased to be the portfolio she had chosen.",
      },
    },
    {
      kind: "picture",
      title: { cs: "Co roste rychleji, zabere víc místa", en: "What grows faster takes up more room" },
      text: {
        cs: "Akcie rostly mnohem rychleji než dluhopisy, až tvořily **{driftedEquityPercent}** celku. Tomu se říká [odchylka od cílového poměru](portfolio-drift).\n\nBlanka tak nesla největší riziko svého života právě ve chvíli, kdy měla nejvíc peněz a nejméně času na zotavení. Nikdy se pro to nerozhodla. Rozhodl za ni trh.",
        en: "Shares grew far faster than bonds, until they made up **{driftedEquityPercent}** of the whole. This is called [drift](portfolio-drift).\n\nSo Blanka was carrying the greatest risk of her life just when she had the most money and the least time to recover. She had never decided to. The market had decided for her.",
      },
      visual: {
        kind: "donut",
        unit: "czk",
        items: [
          { label: { cs: "Akcie", en: "Shares" }, value: driftedEquityCzk },
          { label: { cs: "Dluhopisy", en: "Bonds" }, value: driftedBondCzk },
        ],
      },
      sourceIds: ["marketHistory"],
    },
    {
      kind: "guess",
      title: { cs: "Co by s ní udělal krach?", en: "What would a crash do to her?" },
      text: {
        cs: "Když Blanka začínala, spočítala si, že pád akcií na polovinu by jí vzal 30 % úspor. S tím se dokázala smířit. Od té doby nic nekoupila ani neprodala a pořád se považuje za opatrnou. O jakou část by ji stejný pád připravil teď?",
        en: "When Blanka started, she worked out that a halving of shares would take 30% of her savings, and she could live with that. She has bought and sold nothing since, and still thinks of herself as cautious. How much would the same fall take now?",
      },
      options: [
        {
          text: { cs: "Pořád asi 30 %", en: "Still about 30%" },
          explanation: {
            cs: "To platilo pro původní poměr. Ztráta se ale počítá z toho, co držíte dnes, ne z toho, co jste kdysi koupili.",
            en: "That was true of the original mix. But a loss comes off what you hold today, not what you once bought.",
          },
        },
        {
          text: { cs: "Skoro 45 %", en: "Almost 45%" },
          isCorrect: true,
          explanation: {
            cs: "Akcie tvoří téměř devět desetin a zmizela by jich polovina. Tři roky před důchodem by takovou díru z platu nezalepila.",
            en: "Shares make up nearly nine tenths, and half of that would go. Three years from retirement, her salary could not fill such a hole.",
          },
        },
        {
          text: { cs: "O nic, je přece v zisku", en: "Nothing, as she is in profit" },
          explanation: {
            cs: "Dřívější zisky nejsou žetony z kasina. Jsou to její peníze, se kterými už na důchod počítá.",
            en: "Earlier gains are not casino chips. They are her money, and she is counting on them for retirement.",
          },
        },
      ],
    },
    {
      kind: "example",
      title: { cs: "Návrat na šedesát procent", en: "Back to sixty per cent" },
      text: {
        cs: "Nápravě se říká [rebalancování](rebalancing). Začnete se 120 000 Kč v akciích a 80 000 Kč v dluhopisech. Akcie vzrostou o polovinu, takže máte celkem {totalCzk}. Cílový podíl počítejte vždy z tohoto nového součtu.",
        en: "The remedy is [rebalancing](rebalancing). You start with 120,000 CZK in shares and 80,000 CZK in bonds. Shares rise by half, which makes {totalCzk} in all. Always work out the target from this new total.",
      },
      rows: [
        { label: { cs: "V akciích máte", en: "You hold in shares" }, value: equityCzk },
        {
          label: { cs: "Chcete mít 60 % celku", en: "You want 60% of the total" },
          value: equityCzk - transferCzk,
        },
        { label: { cs: "Přesunete do dluhopisů", en: "You move into bonds" }, value: transferCzk },
      ],
      conclusion: {
        cs: "Peněz máte po přesunu stejně. Změnilo se jen to, jak moc vás zasáhne příští propad.",
        en: "You have just as much money after the move. All that has changed is how hard the next crash will hit you.",
      },
    },
    {
      kind: "tool",
      toolId: "rebalancing",
      title: { cs: "Srovnejte to sami", en: "Put it right by hand" },
      text: {
        cs: "Druhým posuvníkem dostaňte hranici barev na značku. Potom nechte akcie spadnout a zkuste to znovu. Všimněte si, že tentokrát musíte kupovat to, co právě prodělalo.",
        en: "Use the second slider to bring the edge between the colours to the mark. Then let shares fall and try again. Notice that this time you have to buy what has just lost money.",
      },
    },
    {
      kind: "idea",
      title: { cs: "Jednou za rok a co nejlevněji", en: "Once a year, as cheaply as you can" },
      text: {
        cs: "Vyberte si jeden den v roce, třeba svátek, a určete si [toleranční pásmo](tolerance-band). Běžná pomůcka je pět [procentních bodů](percentage-point): při cíli 60 % tedy mezi 55 a 65 % neděláte nic.\n\nKaždý prodej může stát poplatek a daň, proto ho nechte až na konec. Smíšené fondy a řízená portfolia obvykle rebalancují za vás. Máte-li na stejný cíl víc účtů, třeba fond a penzijko, posuzujte poměr za všechny dohromady.",
        en: "Pick one day a year, perhaps your birthday, and set a [tolerance band](tolerance-band). A common rule of thumb is five [percentage points](percentage-point): with a target of 60%, you do nothing between 55% and 65%.\n\nEvery sale can cost a fee and tax, so keep selling as the last resort. Mixed funds and managed portfolios usually rebalance for you. If several accounts serve one goal, say a fund and a pension, judge the mix across all of them.",
      },
      visual: {
        kind: "timeline",
        items: [
          {
            icon: "event",
            label: { cs: "Zkontrolujte poměr", en: "Check the mix" },
            detail: {
              cs: "Je v pásmu? Máte na rok hotovo.",
              en: "Inside the band? You are done for the year.",
            },
          },
          {
            icon: "savings",
            label: { cs: "Nasměrujte nové vklady", en: "Steer new deposits" },
            detail: {
              cs: "Posílejte je do části, které je málo.",
              en: "Send them to the part that has fallen behind.",
            },
          },
          {
            icon: "swap-horiz",
            label: { cs: "Teprve pak prodávejte", en: "Only then sell" },
            detail: { cs: "Když by vklady odchylku nesrovnaly.", en: "If deposits cannot close the gap." },
          },
        ],
      },
      keyPoint: {
        cs: "Řiďte se kalendářem a pásmem, ne pocitem.",
        en: "Go by the calendar and the band, not by your mood.",
      },
    },
    {
      kind: "mistake",
      title: { cs: "Proč prodávat vítěze?", en: "Why sell the winner?" },
      quote: {
        cs: "Akciím se daří, byl bych blázen je teď ubírat.",
        en: "Shares are doing well. I’d be mad to trim them now.",
      },
      text: {
        cs: "Možná porostou dál a rebalancování vás o kus zisku připraví. Blanka by s ním v roce 2021 měla méně. Jeho účelem ale není vydělat víc, nýbrž udržet riziko, které unesete. Chcete-li opravdu víc akcií, změňte cíl vědomě a kvůli své situaci, ne kvůli třem dobrým rokům.",
        en: "They may keep rising, and rebalancing may cost you some of the gain. Blanka would have had less in 2021 if she had done it. Its purpose is to hold your risk where you can bear it, not to earn more. If you really want more shares, change the target on purpose and because your life has changed, not because of three good years.",
      },
    },
    {
      kind: "takeaways",
      points: [
        {
          cs: "Bez údržby se portfolio po letech růstu stává rizikovějším.",
          en: "Left alone, a portfolio grows riskier after years of rising markets.",
        },
        {
          cs: "Stačí kontrola jednou ročně a zásah jen při větší odchylce.",
          en: "One check a year is enough, with action only on a sizeable drift.",
        },
        {
          cs: "Nejlevněji poměr srovnáte novými vklady, protože nic neprodáváte.",
          en: "New deposits are the cheapest way to rebalance, because you sell nothing.",
        },
      ],
    },
  ],
  quiz: [
    {
      id: "after-crash",
      kind: "choice",
      prompt: {
        cs: "Váš cíl je 70 % akcií. Po propadu jich máte 58 %. Co znamená rebalancovat?",
        en: "Your target is 70% in shares. After a crash you have 58%. What does rebalancing mean here?",
      },
      options: [
        {
          text: { cs: "Prodat akcie, než klesnou víc", en: "Sell shares before they fall further" },
          explanation: {
            cs: "Tím byste se od cíle ještě vzdálili.",
            en: "That takes you even further from the target.",
          },
        },
        {
          text: { cs: "Snížit cíl na dnešních 58 %", en: "Lower the target to today’s 58%" },
          explanation: {
            cs: "Pak by váš cíl určoval trh, ne vy.",
            en: "Then the market would be setting your target for you.",
          },
        },
        {
          text: { cs: "Za část dluhopisů koupit akcie", en: "Swap some bonds for shares" },
          isCorrect: true,
          explanation: {
            cs: "Doplňujete to, čeho je málo, i když je to nepříjemné.",
            en: "You top up what is short, uncomfortable as it feels.",
          },
        },
      ],
    },
    {
      id: "transfer-size",
      kind: "estimate",
      prompt: {
        cs: "Chcete poměr půl na půl. Máte 190 000 Kč v akciích a 110 000 Kč v dluhopisech. Kolik přesunete?",
        en: "You want half and half. You hold 190,000 CZK in shares and 110,000 CZK in bonds. How much do you move?",
      },
      unit: "czk",
      min: 0,
      max: 120_000,
      step: 5_000,
      answer: calculateRebalancingTransfer(190_000, 110_000, 50),
      tolerance: 5_000,
      explanation: {
        cs: "Polovina celku je 150 000 Kč. Přesouváte jen půlku rozdílu, protože co jedné straně ubude, druhé přibude.",
        en: "Half the total is 150,000 CZK. You move only half the gap, because what leaves one side arrives at the other.",
      },
    },
    {
      id: "act-or-wait",
      kind: "sort",
      prompt: {
        cs: "Cíl je 60 % akcií s pásmem pět bodů. Co uděláte při roční kontrole?",
        en: "The target is 60% in shares, with a five-point band. What do you do at the yearly check?",
      },
      groups: [
        { cs: "Nechám být", en: "Leave it" },
        { cs: "Srovnám", en: "Rebalance" },
      ],
      items: [
        {
          text: { cs: "63 % akcií, zprávy straší krizí", en: "63% in shares, and talk of a crisis" },
          groupIndex: 0,
          explanation: {
            cs: "Jste v pásmu a zprávy v pravidle nejsou.",
            en: "You are inside the band, and the news is no part of the rule.",
          },
        },
        {
          text: { cs: "71 % akcií, trh láme rekordy", en: "71% in shares, and record highs" },
          groupIndex: 1,
          explanation: {
            cs: "Jedenáct bodů nad cílem je víc rizika, než jste chtěli.",
            en: "Eleven points over the target is more risk than you wanted.",
          },
        },
        {
          text: { cs: "51 % akcií po špatném roce", en: "51% in shares after a bad year" },
          groupIndex: 1,
          explanation: { cs: "Pásmo platí oběma směry.", en: "The band applies in both directions." },
        },
        {
          text: { cs: "57 % akcií, kolega přikupuje", en: "57% in shares, and a colleague is buying" },
          groupIndex: 0,
          explanation: {
            cs: "Tři body za náklady na obchod nestojí.",
            en: "Three points are not worth the cost of trading.",
          },
        },
      ],
    },
    {
      id: "bonus",
      kind: "choice",
      prompt: {
        cs: "Akcií máte nad cílem a chcete investovat roční prémii. Jak poměr srovnáte nejlevněji?",
        en: "Your shares are above target, and you have a bonus to invest. What is the cheapest way back?",
      },
      options: [
        {
          text: { cs: "Prémii rozdělím a pak prodám akcie", en: "Split the bonus, then sell some shares" },
          explanation: {
            cs: "Kupovali byste akcie jen proto, abyste je zase prodali.",
            en: "You would be buying shares only to sell them again.",
          },
        },
        {
          text: { cs: "Za prémii dokoupím dluhopisy", en: "Put the bonus into bonds" },
          isCorrect: true,
          explanation: {
            cs: "Podíl akcií klesne bez prodeje, a tedy bez daně.",
            en: "The part in shares falls with no sale, and so with no tax.",
          },
        },
        {
          text: { cs: "Vše prodám a nakoupím znovu", en: "Sell it all and buy afresh" },
          explanation: {
            cs: "Poměr by seděl, ale za nejvyšší poplatky a možná i daň.",
            en: "The mix would be right, at the highest cost in fees and perhaps tax.",
          },
        },
      ],
    },
  ],
  nextStep: {
    label: { cs: "Zapsat si poměr do plánu", en: "Write your mix into your plan" },
    text: {
      cs: "Bez zapsaného cíle nepoznáte, že jste se od něj vzdálili.",
      en: "Without a written target you cannot tell that you have drifted from it.",
    },
    href: "/learn/lesson/your-plan",
  },
};
