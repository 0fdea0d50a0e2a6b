import { MARKET_HISTORY } from "@/content/learn/market-history";
import type { LessonSource } from "@/content/learn/types";
import { applyReturns, calculateRollingReturns, summarizeMix } from "@/shared/learn/tools";

const fiveYearPeriods = calculateRollingReturns(MARKET_HISTORY, 60, 5);
const chaserCzk = applyReturns(100_000, [-10, -10]);
const holderCzk = applyReturns(100_000, [-10, 30]);

export const mindTraps: LessonSource = {
  id: "mind-traps",
  title: { cs: "Pasti ve vlastní hlavě", en: "The mind’s traps" },
  summary: {
    cs: "Proč chytří lidé kupují draho a prodávají levně.",
    en: "Why clever people buy high and sell low.",
  },
  values: {
    yearCount: MARKET_HISTORY.length,
    lossYearCount: summarizeMix(MARKET_HISTORY, 60).lossYearCount,
    periodCount: fiveYearPeriods.length,
    lossPeriodCount: fiveYearPeriods.filter(({ returnPercent }) => returnPercent < 0).length,
  },
  cards: [
    {
      kind: "situation",
      icon: "forum",
      title: { cs: "Tip od spolužáků", en: "A tip from old classmates" },
      text: {
        cs: "Honza je statik a v práci všechno počítá dvakrát. Tři roky klidně posílal peníze do širokého fondu. Pak začali spolužáci z průmyslovky sdílet snímky akcie, která za půl roku vyrostla na dvojnásobek. Odolával do jara, potom fond prodal a koupil ji také.\n\nDnes je o čtyřicet procent níž a ve skupině se o ní už nemluví. Honza kontroluje cenu několikrát denně, čte jen články slibující obrat a říká si, že prodá, jakmile bude na svém. Znalosti mu nechybějí. Jen má stejný mozek jako my všichni.",
        en: "Honza is a structural engineer who checks every calculation twice. For three years he calmly paid into a broad fund. Then his old classmates began sharing screenshots of a share that had doubled in six months. He held out until spring, then sold his fund and bought it too.\n\nIt is now down forty per cent, and the group no longer mentions it. Honza checks the price several times a day, reads only articles that promise a turnaround, and tells himself he will sell once he is back to even. He does not lack knowledge. He just has the same brain as the rest of us.",
      },
    },
    {
      kind: "idea",
      title: { cs: "Čtyři pasti v jednom příběhu", en: "Four traps in one story" },
      text: {
        cs: "Dovnitř ho dostalo [stádní chování](herd-behaviour): co dělají všichni, působí bezpečně. Ven ho nepustí [averze ke ztrátě](loss-aversion), protože ztráta bolí víc, než stejný zisk těší, a prodejem by si ji musel přiznat.\n\n[Ukotvení](anchoring) mu našeptává, že správná cena je ta, za kterou koupil. Trh o ní ale nic neví. A [potvrzovací zkreslení](confirmation-bias) mu vybírá četbu tak, aby nemusel měnit názor. Na všechny čtyři zabírá jediná otázka.",
        en: "[Herd behaviour](herd-behaviour) got him in: what everyone is doing feels safe. [Loss aversion](loss-aversion) will not let him out, because a loss hurts more than an equal gain pleases, and selling would mean admitting it.\n\n[Anchoring](anchoring) whispers that the right price is the one he paid, though the market knows nothing of it. And [confirmation bias](confirmation-bias) picks his reading so that he never has to change his mind. One question helps with all four.",
      },
      keyPoint: {
        cs: "Kdybych měl dnes místo té investice hotovost, koupil bych ji znovu?",
        en: "If I had cash today instead of this investment, would I buy it again?",
      },
    },
    {
      kind: "sort",
      title: { cs: "Kdo to právě mluví?", en: "Who is talking?" },
      text: {
        cs: "Past se nikdy nepředstaví. Zevnitř zní jako docela rozumná úvaha. Poznáte, která se skrývá za těmito větami?",
        en: "A trap never introduces itself. From the inside it sounds like perfectly good sense. Can you tell which one is behind each remark?",
      },
      groups: [
        { cs: "Stádo", en: "The herd" },
        { cs: "Ukotvení", en: "Anchoring" },
        { cs: "Potvrzování", en: "Confirmation" },
      ],
      items: [
        {
          text: {
            cs: "Stála tisíc, takže za šest set je levná.",
            en: "It used to cost a thousand, so six hundred is cheap.",
          },
          groupIndex: 1,
          explanation: {
            cs: "Stará cena neříká nic o tom, jak se firmě daří dnes.",
            en: "An old price says nothing about how the company is doing today.",
          },
        },
        {
          text: {
            cs: "Má to už i moje kadeřnice, nechci zůstat poslední.",
            en: "Even my hairdresser has it. I will not be the last.",
          },
          groupIndex: 0,
          explanation: {
            cs: "Nadšení ostatních už je započtené v ceně, kterou zaplatíte.",
            en: "Other people’s enthusiasm is already in the price you will pay.",
          },
        },
        {
          text: {
            cs: "Ten kritický článek nečtu, autor tomu nerozumí.",
            en: "I skip the critical pieces. Those writers do not get it.",
          },
          groupIndex: 2,
          explanation: {
            cs: "Právě nejlepší protiargument vás může něco naučit.",
            en: "The best counter-argument is just what could teach you something.",
          },
        },
        {
          text: {
            cs: "V práci všichni prodávají, asi něco vědí.",
            en: "Everyone at work is selling. They must know something.",
          },
          groupIndex: 0,
          explanation: {
            cs: "Nejspíš jen četli stejné titulky jako vy.",
            en: "Most likely they have just read the same headlines as you.",
          },
        },
        {
          text: { cs: "Prodám, až budu na nule.", en: "I will sell when I am back to even." },
          groupIndex: 1,
          explanation: {
            cs: "Jedna akcie se na vaši nákupní cenu nemusí vrátit nikdy.",
            en: "A single share may never return to the price you paid.",
          },
        },
      ],
    },
    {
      kind: "example",
      title: { cs: "Honba za loňským vítězem", en: "Chasing last year’s winner" },
      text: {
        cs: "Představte si dva fondy, které se střídají: jeden rok přidají 30 %, druhý 10 % ztratí. Honza přesune svých 100 000 Kč vždy do toho, který zrovna vyhrál. Jeho kolegyně jeden z nich prostě drží.",
        en: "Imagine two funds that take turns, gaining 30% one year and losing 10% the next. Honza always moves his 100,000 CZK into whichever has just won. His colleague simply holds one of them.",
      },
      rows: [
        { label: { cs: "Kolegyně po dvou letech", en: "His colleague after two years" }, value: holderCzk },
        { label: { cs: "Honza po dvou letech", en: "Honza after two years" }, value: chaserCzk },
        { label: { cs: "Cena přeskakování", en: "The cost of switching" }, value: holderCzk - chaserCzk },
      ],
      conclusion: {
        cs: "Oba fondy vydělaly, a on přesto prodělal. Skutečné trhy se takto pravidelně nestřídají, ale pointa platí: loňský výnos si koupit nelze.",
        en: "Both funds made money, and still he lost. Real markets do not alternate so neatly, but the point stands: you cannot buy last year’s return.",
      },
    },
    {
      kind: "picture",
      title: { cs: "Špatné roky k tomu patří", en: "Bad years are part of it" },
      text: {
        cs: "I umírněná směs 60/40 skončila ve ztrátě v {lossYearCount} letech z {yearCount}. Mezi {periodCount} pětiletými obdobími bylo před inflací ztrátové jen {lossPeriodCount}. Portfolio je stejné, liší se jen to, jak často se díváte. Při denní kontrole uvidíte červenou skoro obden a pokaždé dostanete chuť něco udělat.",
        en: "Even a moderate 60/40 mix lost money in {lossYearCount} years out of {yearCount}. Of {periodCount} five-year periods, just {lossPeriodCount} ended in a loss before inflation. The portfolio is the same; only how often you look has changed. Check daily and you will see red almost every other day, and feel the urge to do something each time.",
      },
      visual: {
        kind: "columns",
        caption: { cs: "Roční výnosy směsi 60/40", en: "Yearly returns of a 60/40 mix" },
        firstYear: 2001,
        values: calculateRollingReturns(MARKET_HISTORY, 60, 1).map(({ returnPercent }) => returnPercent),
      },
      sourceIds: ["marketHistory"],
    },
    {
      kind: "mistake",
      title: { cs: "Pátá past", en: "The fifth trap" },
      quote: {
        cs: "Teď když o těch pastech vím, mně se to nestane.",
        en: "Now that I know about the traps, they won’t catch me.",
      },
      text: {
        cs: "Tomu se říká [přehnaná sebedůvěra](overconfidence). Optický klam nezmizí tím, že ho znáte, a strach také ne. Lépe než vůle fungují překážky postavené předem. Vypněte si upozornění na ceny, vklady nechte na trvalém příkazu a každou změnu odložte o tři dny. Její důvod si mezitím napište a přečtěte ho někomu doma.",
        en: "That is called [overconfidence](overconfidence). An optical illusion does not vanish because you know about it, and nor does fear. Obstacles built in advance work better than willpower. Turn off price alerts, leave deposits to a standing order, and delay every change by three days. Meanwhile, write down your reason and read it to someone at home.",
      },
    },
    {
      kind: "takeaways",
      points: [
        {
          cs: "Silné nutkání jednat hned je důvod počkat.",
          en: "A strong urge to act now is a reason to wait.",
        },
        {
          cs: "Vaše nákupní cena ani zisky známých o budoucnosti nic neříkají.",
          en: "Neither your purchase price nor your friends’ gains say anything about the future.",
        },
        {
          cs: "Pravidla si nastavte v klidu. V panice už je nevymyslíte.",
          en: "Set your rules while you are calm. You will not think of them in a panic.",
        },
      ],
    },
  ],
  quiz: [
    {
      id: "hold-or-sell",
      kind: "choice",
      prompt: {
        cs: "Akcii jste koupili za 800 Kč a dnes stojí 500 Kč. Která otázka vám pomůže rozhodnout, co s ní?",
        en: "You bought a share at 800 CZK and it now costs 500 CZK. Which question helps you decide what to do?",
      },
      options: [
        {
          text: { cs: "Kdy bude zase za 800 Kč?", en: "When will it be 800 CZK again?" },
          explanation: {
            cs: "To je kotva. Firma ani trh vaši nákupní cenu neznají.",
            en: "That is an anchor. Neither the company nor the market knows what you paid.",
          },
        },
        {
          text: { cs: "Drží ji pořád i moji známí?", en: "Are my friends still holding on to it?" },
          explanation: {
            cs: "Mohou sedět ve stejné pasti jako vy.",
            en: "They may be sitting in the same trap as you.",
          },
        },
        {
          text: { cs: "Dal bych za ni dnes 500 Kč?", en: "Would I pay 500 CZK for it today?" },
          isCorrect: true,
          explanation: {
            cs: "Držet ji je skoro totéž jako ji za dnešní cenu znovu koupit.",
            en: "Holding it is much the same as buying it again at today’s price.",
          },
        },
      ],
    },
    {
      id: "checking-frequency",
      kind: "order",
      prompt: {
        cs: "Tři lidé drží dvacet let stejný široký fond. Seřaďte je od toho, kdo při kontrole nejčastěji uvidí méně než minule.",
        en: "Three people hold the same broad fund for twenty years. Order them by how often a check shows less than last time, most often first.",
      },
      items: [
        {
          text: { cs: "Dívá se každý večer", en: "Looks every evening" },
          explanation: {
            cs: "Jediný den je skoro hod mincí. Každý pokles přitom svádí něco udělat.",
            en: "A single day is close to a coin toss, and every dip tempts you to act.",
          },
        },
        {
          text: { cs: "Dívá se jednou ročně", en: "Looks once a year" },
          explanation: {
            cs: "Ztrátové roky přicházejí, ale ziskových bývalo víc.",
            en: "Losing years do come, but there have been more good ones.",
          },
        },
        {
          text: { cs: "Dívá se jednou za pět let", en: "Looks every five years" },
          explanation: {
            cs: "Většina výkyvů mezitím odezní. Výnos má stejný jako ostatní, jen s menším trápením.",
            en: "Most swings have passed by then. The return is the same as for the others, with less worry.",
          },
        },
      ],
    },
    {
      id: "switching-cost",
      kind: "estimate",
      prompt: {
        cs: "Každé čtvrtletí přesunete celých 200 000 Kč za novým tipem a pokaždé vás to stojí 1 %. Kolik zbude za pět let, když ceny stojí?",
        en: "Every quarter you move all of 200,000 CZK to a new tip, at a cost of 1% each time. What is left after five flat years?",
      },
      unit: "czk",
      min: 100_000,
      max: 200_000,
      step: 2_000,
      answer: applyReturns(200_000, Array<number>(20).fill(-1)),
      tolerance: 8_000,
      explanation: {
        cs: "Dvacet nenápadných přesunů vezme skoro pětinu peněz. Tolik by vaše tipy musely nejdřív vydělat zpátky.",
        en: "Twenty harmless-looking moves take almost a fifth of the money. Your tips would first have to earn that back.",
      },
    },
    {
      id: "best-defence",
      kind: "choice",
      prompt: {
        cs: "Dana už dvakrát prodala v panice. Co ji příště ochrání nejspolehlivěji?",
        en: "Dana has sold in a panic twice. What will protect her best next time?",
      },
      options: [
        {
          text: { cs: "Méně akcií a lhůta na změny", en: "Fewer shares and a waiting rule" },
          isCorrect: true,
          explanation: {
            cs: "Menší výkyvy vyvolají méně strachu a lhůta mu dá čas opadnout.",
            en: "Smaller swings cause less fear, and the wait gives it time to pass.",
          },
        },
        {
          text: { cs: "Upozornění na každý pokles ceny", en: "An alert for every drop in the price" },
          explanation: {
            cs: "Dostala by jen víc příležitostí k panice.",
            en: "That would only give her more chances to panic.",
          },
        },
        {
          text: { cs: "Slib, že příště bude silnější", en: "A promise to be stronger next time" },
          explanation: {
            cs: "Vůle už dvakrát nestačila. Je potřeba změnit podmínky.",
            en: "Willpower has failed twice. It is the conditions that need to change.",
          },
        },
      ],
    },
  ],
  nextStep: {
    label: { cs: "Prožít si propad nanečisto", en: "Rehearse a crash" },
    text: {
      cs: "Vraťte se k simulaci krize a všímejte si, která past se ozve u vás.",
      en: "Go back to the crash simulator and notice which trap speaks up in you.",
    },
    href: "/learn/lesson/crashes",
  },
};
