import { TOOL_REFERENCE } from "@/content/learn/figures";
import type { LessonSource } from "@/content/learn/types";
import { calculateFutureValue, calculatePensionTopUp, calculateStateSupport } from "@/shared/learn/tools";

const { limits } = TOOL_REFERENCE;
const maxTopUpCzk = calculatePensionTopUp(limits.topUpMaxDepositCzk, limits);
const support = calculateStateSupport({ pensionMonthlyCzk: 2_500 }, limits);
const plan = { monthlyCzk: limits.topUpMaxDepositCzk + maxTopUpCzk, months: 12 * 25 };

export const pensionSavings: LessonSource = {
  id: "pension-savings",
  title: { cs: "Penzijko a státní příspěvek", en: "Pension savings and the state’s top-up" },
  summary: {
    cs: "Smlouva ze šuplíku možná nedělá to, co si myslíte.",
    en: "That contract in the drawer may not be doing what you think.",
  },
  values: { maxTopUpCzk },
  cards: [
    {
      kind: "situation",
      icon: "folder-open",
      title: { cs: "Tři stovky od první výplaty", en: "Three hundred since her first payslip" },
      text: {
        cs: "Šárce z Písku je čtyřicet a na otázku, jestli si spoří na důchod, odpovídá s čistým svědomím, že ano. Penzijko si založila v první práci, nastavila trvalý příkaz na 300 Kč a od té doby na něj nemyslela.\n\nLetos poprvé otevřela roční výpis. V řádku se státním příspěvkem našla nulu. Pravidla se mezitím změnila, její příkaz ne. A od kolegyně se navíc dozvěděla, že firma na penzijko přispívá každému, kdo si řekne.",
        en: "Šárka from Písek is forty, and when asked whether she saves for retirement she says yes with a clear conscience. She opened a pension account in her first job, set up a standing order for 300 CZK and has not thought about it since.\n\nThis year she read the annual statement for the first time. The line for the state’s top-up showed zero. The rules had changed and her standing order had not. Then a colleague mentioned that their firm contributes for anyone who asks.",
      },
    },
    {
      kind: "idea",
      title: { cs: "Tři pásma podpory", en: "Three bands of support" },
      text: {
        cs: "V [doplňkovém penzijním spoření](pension-savings) investuje vaše peníze penzijní společnost a stát k nim přidává. [Státní příspěvek](state-contribution) činí {@topUpPercent} vkladu, pokud posíláte aspoň {@topUpMinDepositCzk} měsíčně. Roste až do vkladu {@topUpMaxDepositCzk}, kdy dosáhne {maxTopUpCzk}.\n\nCo pošlete nad tuto hranici, můžete uplatnit jako [daňový odpočet](tax-deduction), ve společném limitu s DIP. Na peníze od zaměstnavatele stát nepřispívá a příspěvek nedostane ani ten, komu už byl přiznán starobní důchod.",
        en: "With [supplementary pension savings](pension-savings), a pension company invests your money and the state adds to it. The [state top-up](state-contribution) is {@topUpPercent} of your deposit, provided that you send at least {@topUpMinDepositCzk} a month. It grows until your deposit reaches {@topUpMaxDepositCzk}, where it stops at {maxTopUpCzk}.\n\nAnything above that can be claimed as a [tax deduction](tax-deduction), within the limit shared with the DIP. The state does not top up your employer’s money, and pays nothing to people who have been granted an old-age pension.",
      },
      visual: {
        kind: "timeline",
        items: [
          {
            icon: "block",
            tone: "muted",
            label: { cs: "Pod {@topUpMinDepositCzk}", en: "Under {@topUpMinDepositCzk}" },
            detail: { cs: "Žádná podpora", en: "No support" },
          },
          {
            icon: "add-circle",
            tone: "success",
            label: { cs: "Do {@topUpMaxDepositCzk}", en: "Up to {@topUpMaxDepositCzk}" },
            detail: { cs: "Příspěvek z celého vkladu", en: "A top-up on the whole deposit" },
          },
          {
            icon: "percent",
            label: { cs: "Část nad {@topUpMaxDepositCzk}", en: "The part above {@topUpMaxDepositCzk}" },
            detail: { cs: "Odpočet od základu daně", en: "A deduction from taxable income" },
          },
        ],
      },
      keyPoint: {
        cs: "Na jednu korunu dostanete příspěvek, nebo odpočet, nikdy obojí.",
        en: "Each koruna earns the top-up or the deduction, never both.",
      },
      sourceIds: ["retirementDeduction"],
    },
    {
      kind: "tool",
      toolId: "pension-top-up",
      title: { cs: "Kolik přidá stát vám", en: "What the state adds for you" },
      text: {
        cs: "Začněte na Šárčiných třech stovkách a pomalu přidávejte. Najdete schod, kde podpora začíná, i místo, odkud už neroste?\n\nPotom vypněte placení daně. Příspěvek zůstane, takže z penzijka má užitek i student nebo rodič na rodičovské.",
        en: "Start at Šárka’s three hundred and move up slowly. Can you find the step where support begins, and the point where it stops growing?\n\nThen switch off paying tax. The top-up stays, so a student or a parent on leave benefits too.",
      },
      sourceIds: ["pensionAct", "retirementDeduction"],
    },
    {
      kind: "example",
      title: { cs: "Šárka zvedá vklad", en: "Šárka raises her deposit" },
      text: {
        cs: "Rozhodne se pro 2 500 Kč měsíčně. Získá tak plný příspěvek a zbytek vkladu si odečte od základu daně.",
        en: "She settles on 2,500 CZK a month. That earns the full top-up, and she deducts the rest from her taxable income.",
      },
      rows: [
        { label: { cs: "Státní příspěvky za rok", en: "Top-ups over a year" }, value: support.topUpCzk },
        { label: { cs: "Úspora na dani", en: "Tax saved" }, value: support.taxSavingCzk },
        { label: { cs: "Roční podpora celkem", en: "Total support a year" }, value: support.totalCzk },
      ],
      conclusion: {
        cs: "Novou částku nahlásí i penzijní společnosti. Kdyby jen zvýšila trvalý příkaz, mohly by se peníze navíc brát jako předplatné dalších měsíců.",
        en: "She tells the pension company the new amount too. If she only raised the standing order, the extra might be treated as prepayment for later months.",
      },
      sourceIds: ["pensionAct", "retirementDeduction"],
    },
    {
      kind: "mistake",
      title: { cs: "Pětina jednou, ne každý rok", en: "A fifth once, not every year" },
      quote: {
        cs: "Stát mi dává dvacet procent, tak je jedno, v jakém jsem fondu.",
        en: "The state gives me twenty per cent, so it hardly matters which fund I’m in.",
      },
      text: {
        cs: "Příspěvek dostanete ke každému vkladu jen jednou. Potom ta koruna leží ve fondu desítky let a inflace z ní ukrajuje každý rok. Šárčina stará smlouva je v [transformovaném fondu](transformed-fund), který nesmí připsat ztrátu, a proto investuje velmi opatrně. Novější fondy nabízejí i akcie, ale bez záruky. Přestup je nevratný a končí jím i výhody staré smlouvy, takže těsně před výběrem se vyplatit nemusí.",
        en: "Each deposit is topped up only once. After that the koruna sits in the fund for decades, and inflation nibbles at it every year. Šárka’s old contract is in a [transformed fund](transformed-fund), which is not allowed to pass a loss on to savers and so invests very cautiously. The newer funds offer shares too, but no guarantee. Switching cannot be undone and ends the old contract’s benefits, so it may not pay shortly before you withdraw.",
      },
    },
    {
      kind: "picture",
      title: { cs: "Stejná podpora, jiný konec", en: "The same support, a different ending" },
      text: {
        cs: "Takto dopadne pětadvacet let vkladů po {@topUpMaxDepositCzk} s plným příspěvkem při třech ukázkových výnosech po poplatcích. Vyšší výnos nikdo neslibuje a cesta k němu vede přes propady.\n\nPoplatky mají zákonný strop. U běžných fondů s akciemi je to {@pensionFeePercent} ročně a {@pensionPerformanceFeePercent} ze zisku.",
        en: "Here are twenty-five years of {@topUpMaxDepositCzk} deposits with the full top-up, at three illustrative returns after fees. Nobody promises the higher return, and the road to it runs through crashes.\n\nFees are capped by law. For ordinary funds that hold shares, the cap is {@pensionFeePercent} a year plus {@pensionPerformanceFeePercent} of gains.",
      },
      visual: {
        kind: "bars",
        unit: "czk",
        items: [
          {
            label: { cs: "Výnos 1 % ročně", en: "1% a year" },
            value: calculateFutureValue({ ...plan, annualReturnPercent: 1 }),
            tone: "muted",
          },
          {
            label: { cs: "Výnos 3 % ročně", en: "3% a year" },
            value: calculateFutureValue({ ...plan, annualReturnPercent: 3 }),
          },
          {
            label: { cs: "Výnos 5 % ročně", en: "5% a year" },
            value: calculateFutureValue({ ...plan, annualReturnPercent: 5 }),
            tone: "success",
          },
        ],
      },
    },
    {
      kind: "idea",
      title: { cs: "Než podepíšete nebo zrušíte", en: "Before you sign or cancel" },
      text: {
        cs: "U nové smlouvy se k penězům řádně dostanete v {@retirementLockAge} letech a po {@retirementLockMonths} měsících spoření. Kdo skončí dřív, dostane [odbytné](surrender-value), a to jen pokud spořil aspoň {@pensionSurrenderMonths} měsíců. Přijde přitom o všechny státní příspěvky a dodaní odpočty. V nouzi proto bývá lepší vklad snížit nebo placení přerušit.\n\nNa podzim 2026 se projednávala reforma s vyšší podporou mladých a nižšími poplatky. Tato lekce s ní nepočítá, takže si aktuální stav ověřte.",
        en: "With a new contract, the normal way to get the money is at {@retirementLockAge}, after {@retirementLockMonths} months of saving. Leave earlier and you receive the [surrender value](surrender-value), and only if you have saved for at least {@pensionSurrenderMonths} months. You lose every state top-up and pay tax on your deductions. In hard times it is usually better to lower or pause the payments.\n\nIn autumn 2026 parliament was debating a reform with more support for the young and lower fees. This lesson does not include it, so check where things stand.",
      },
      keyPoint: {
        cs: "Zrušení je nejdražší způsob, jak si od spoření odpočinout.",
        en: "Cancelling is the most expensive way to take a break from saving.",
      },
    },
    {
      kind: "takeaways",
      points: [
        {
          cs: "Příspěvek začíná na vkladu {@topUpMinDepositCzk} a nejvyšší je při {@topUpMaxDepositCzk} měsíčně.",
          en: "The top-up starts at a deposit of {@topUpMinDepositCzk} and peaks at {@topUpMaxDepositCzk} a month.",
        },
        {
          cs: "Za desítky let může volba fondu znamenat víc než státní podpora.",
          en: "Over decades, your choice of fund can matter more than the state’s support.",
        },
        {
          cs: "Zeptejte se v práci, zda vám na stáří přispějí.",
          en: "Ask at work whether they will contribute to your retirement.",
        },
      ],
    },
  ],
  quiz: [
    {
      id: "extra-top-up",
      kind: "order",
      prompt: {
        cs: "Tři lidé zvýší vklad o 200 Kč. Seřaďte je od toho, komu státní příspěvek vzroste nejvíc.",
        en: "Three people each raise their deposit by 200 CZK. Order them by how much their top-up grows, most first.",
      },
      items: [
        {
          text: { cs: "Ze 300 na 500 Kč", en: "From 300 to 500 CZK" },
          explanation: {
            cs: "Dosáhne na minimum a příspěvek dostane z celého vkladu.",
            en: "This reaches the minimum, so the whole deposit is topped up.",
          },
        },
        {
          text: { cs: "Z 1 000 na 1 200 Kč", en: "From 1,000 to 1,200 CZK" },
          explanation: {
            cs: "Přibude mu pětina z přidané částky.",
            en: "This adds one fifth of the extra amount.",
          },
        },
        {
          text: { cs: "Ze 2 000 na 2 200 Kč", en: "From 2,000 to 2,200 CZK" },
          explanation: {
            cs: "Nejvyšší příspěvek už má. Vzroste mu jen odpočet.",
            en: "The top-up is already at its cap. Only the deduction grows.",
          },
        },
      ],
    },
    {
      id: "parental-leave",
      kind: "choice",
      prompt: {
        cs: "Eva je na rodičovské, daň z příjmů neplatí a na stáří odkládá 1 000 Kč měsíčně. Kde získá podporu?",
        en: "Eva is on parental leave, pays no income tax and saves 1,000 CZK a month for old age. Where does she get support?",
      },
      options: [
        {
          text: { cs: "Jen v penzijním spoření", en: "Only in pension savings" },
          isCorrect: true,
          explanation: {
            cs: "Státní příspěvek na placení daně nezávisí.",
            en: "The top-up does not depend on paying tax.",
          },
        },
        {
          text: { cs: "Jen na účtu v režimu DIP", en: "Only in a DIP account" },
          explanation: {
            cs: "DIP nabízí pouze odpočet a ona ho nemá z čeho uplatnit.",
            en: "A DIP offers only a deduction, and she has no tax to set it against.",
          },
        },
        {
          text: { cs: "V obou úplně stejnou", en: "Exactly the same in both" },
          explanation: {
            cs: "Podpora se liší: jednou jde o peníze navíc, podruhé o nižší daň.",
            en: "The support differs: one adds money, the other lowers tax.",
          },
        },
      ],
    },
    {
      id: "yearly-top-up",
      kind: "estimate",
      prompt: {
        cs: "Sami posíláte 1 200 Kč měsíčně a zaměstnavatel dalších 1 000 Kč. Kolik přidá stát za rok?",
        en: "You send 1,200 CZK a month and your employer another 1,000 CZK. How much does the state add in a year?",
      },
      unit: "czk",
      min: 0,
      max: 8_000,
      step: 40,
      answer: calculateStateSupport({ pensionMonthlyCzk: 1_200 }, limits).topUpCzk,
      tolerance: 400,
      explanation: {
        cs: "Počítá se jen váš vlastní vklad. Stát k němu dvanáctkrát přidá {@topUpPercent}.",
        en: "Only your own deposit counts. The state adds {@topUpPercent} of it twelve times.",
      },
    },
    {
      id: "tight-year",
      kind: "choice",
      prompt: {
        cs: "Spoříte osm let a čeká vás rok, kdy na vklady mít nebudete. Jak přijdete o nejméně?",
        en: "You have saved for eight years and face a year when you cannot afford the deposits. Which choice costs you least?",
      },
      options: [
        {
          text: { cs: "Smlouvu zruším a založím novou", en: "Cancel, and open a new one later" },
          explanation: {
            cs: "Vrátili byste osm let příspěvků a doba spoření by běžela od nuly.",
            en: "You would hand back eight years of top-ups and restart the clock.",
          },
        },
        {
          text: { cs: "Vklady pokryju z kontokorentu", en: "Pay the deposits from an overdraft" },
          explanation: {
            cs: "Příspěvek dostanete jednou, vysoký úrok platíte, dokud dluh trvá.",
            en: "The top-up comes once, while the high interest runs as long as the debt.",
          },
        },
        {
          text: { cs: "Placení na čas přeruším", en: "Pause the payments for a while" },
          isCorrect: true,
          explanation: {
            cs: "Dosavadní příspěvky vám zůstanou a peníze jsou dál investované.",
            en: "You keep the top-ups so far, and the money stays invested.",
          },
        },
      ],
    },
  ],
  nextStep: {
    label: { cs: "Nastavit si cíl na penzi", en: "Set a retirement goal" },
    text: {
      cs: "Najděte poslední výpis z penzijka a spočítejte si, kolik ještě chybí.",
      en: "Find your latest pension statement and work out how much is still missing.",
    },
    href: "/goals/new?idea=retirement",
  },
};
