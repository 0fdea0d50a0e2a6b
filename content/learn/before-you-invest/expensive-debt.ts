import { FIGURES } from "@/content/learn/figures";
import { MARKET_HISTORY } from "@/content/learn/market-history";
import type { LessonSource } from "@/content/learn/types";
import { percentOf } from "@/shared/core/money";
import { combineReturns, summarizeMix } from "@/shared/learn/tools";

const debtCzk = 60_000;
const cardRatePercent = 22;
const interestCzk = percentOf(debtCzk, cardRatePercent);
const gainCzk = percentOf(debtCzk, 7);

export const expensiveDebt: LessonSource = {
  id: "expensive-debt",
  title: { cs: "Drahé dluhy", en: "Expensive debt" },
  summary: {
    cs: "Jejich splacení je jediný vysoký výnos, který je opravdu zaručený.",
    en: "Paying it off is the only high return that really is guaranteed.",
  },
  values: {
    debtCzk,
    cardRatePercent,
    gainCzk,
    monthlyInterestCzk: interestCzk / 12,
    paydayLoanPercent: Math.round(combineReturns(Array(12).fill(10))),
  },
  cards: [
    {
      kind: "situation",
      icon: "credit-card",
      title: { cs: "Dvě aplikace v jednom telefonu", en: "Two apps on one phone" },
      text: {
        cs: "Veronika z Ostravy má v telefonu dvě aplikace. Tu investiční otevírá ráda. Před rokem do ní vložila {debtCzk} a teď na ni svítí zelené číslo: plus {gainCzk}.\n\nTu bankovní otevírá nerada. Od stěhování jí na kreditní kartě visí stejně velký dluh. Každý měsíc pošle minimální splátku, něco zase utratí a zůstatek se nehýbe. Má pocit, že jedno s druhým nesouvisí: tady buduje budoucnost, tam jen dobíhá minulost. Peněženku má ale jen jednu.",
        en: "Veronika from Ostrava has two apps on her phone. She likes opening the investing one. A year ago she put in {debtCzk}, and now it greets her with a green number: up {gainCzk}.\n\nShe avoids the banking one. Ever since she moved house, her credit card has carried a debt of the same size. Each month she pays the minimum and spends a little again, so the balance never moves. The two feel unrelated: one builds her future, the other tidies up her past. But she has only one wallet.",
      },
    },
    {
      kind: "example",
      title: { cs: "Obě aplikace dohromady", en: "Both apps together" },
      text: {
        cs: "Investice měla slušný rok a vynesla 7 %. Karta si účtuje [úrok](interest) {cardRatePercent} ročně, tedy asi {monthlyInterestCzk} měsíčně. Po částech to nevypadá hrozně, tak to sečtěme za celý rok.",
        en: "The investment had a decent year and made 7%. The card charges {cardRatePercent} a year in [interest](interest), or about {monthlyInterestCzk} a month. Month by month that looks harmless, so let’s add up the year.",
      },
      rows: [
        { label: { cs: "Výnos investice", en: "Investment gain" }, value: gainCzk },
        { label: { cs: "Úroky z karty", en: "Card interest" }, value: -interestCzk },
        { label: { cs: "Výsledek za rok", en: "Result for the year" }, value: gainCzk - interestCzk },
      ],
      conclusion: {
        cs: "Kdyby před rokem místo investování kartu doplatila, byla by na nule. Takhle prodělala, a to se trhům dařilo. Ve špatném roce by platila stejné úroky a k tomu nesla ztrátu.",
        en: "Had she cleared the card a year ago instead of investing, she would have broken even. As it is she lost money, and this was a good year. In a bad one she would pay the same interest and take a loss on top.",
      },
    },
    {
      kind: "idea",
      title: { cs: "Splátka je investice naruby", en: "A repayment is an investment in reverse" },
      text: {
        cs: "Každá koruna, o kterou snížíte [jistinu](principal), vám ušetří budoucí úroky. Splatit dluh s úrokem dvacet procent je proto totéž jako investovat s výnosem dvacet procent. Jen bez rizika, bez poplatků za správu a bez daně.\n\nCenu půjčky poznáte podle [RPSN](apr). Na rozdíl od úroku z reklamy zahrnuje i povinné poplatky a pojištění. Najdete ji ve smlouvě a jen podle ní se dají půjčky férově porovnat.",
        en: "Every koruna you take off the [principal](principal) saves you future interest. Repaying a debt at twenty per cent is therefore the same as investing at twenty per cent, only with no risk, no management fee and no tax.\n\nTo see what a loan costs, look for its [APR](apr), shown as RPSN in Czech contracts. Unlike the advertised rate, it includes compulsory fees and insurance, which makes it the fair way to compare loans.",
      },
      keyPoint: {
        cs: "Úrok z dluhu je jistý. Výnos z investice ne.",
        en: "The interest on a debt is certain. The return on an investment is not.",
      },
    },
    {
      kind: "guess",
      title: { cs: "Jen pětistovka navíc", en: "Only five hundred extra" },
      text: {
        cs: "Do výplaty zbývá měsíc a reklama nabízí pomoc: půjčíte si 5 000 Kč a vrátíte 5 500 Kč. Žádný úrok, jen malý poplatek za vyřízení. Jakou má taková půjčka RPSN?",
        en: "Payday is a month away and an advert offers to help: borrow 5,000 CZK and pay back 5,500 CZK. No interest, just a small arrangement fee. What is the APR of that loan?",
      },
      options: [
        {
          text: { cs: "Kolem 10 %", en: "Around 10%" },
          explanation: {
            cs: "Deset procent zaplatíte za jediný měsíc. RPSN ale měří cenu za celý rok.",
            en: "You pay ten per cent for a single month. The APR measures the price of a whole year.",
          },
        },
        {
          text: { cs: "Přes 200 %", en: "Over 200%" },
          isCorrect: true,
          explanation: {
            cs: "Deset procent dvanáctkrát po sobě dává {paydayLoanPercent}. U krátkých půjček vypadá cena v korunách nevinně, a právě proto se uvádí takhle.",
            en: "Ten per cent twelve times over makes {paydayLoanPercent}. On a short loan the price looks innocent in koruna, which is why it is advertised that way.",
          },
        },
        {
          text: { cs: "Přesně 0 %", en: "Just 0%" },
          explanation: {
            cs: "Nulový je jen úrok. Poplatek je stejná cena pod jiným jménem.",
            en: "Only the interest is zero. A fee is the same cost under another name.",
          },
        },
      ],
    },
    {
      kind: "picture",
      title: { cs: "Nerovný závod", en: "An unequal race" },
      text: {
        cs: "Kreditní karta i [kontokorent](overdraft) stojí několikanásobek toho, co dlouhodobě vynášely akcie. Orientačně platí, že dluh dražší než sedm až osm procent ročně má před investováním přednost.\n\nHypotéka je jiný případ. Její sazba bývá blízko výnosu investic a úroky si často odečtete od základu daně. Splácet ji podle plánu a vedle toho investovat je rozumné. Splatit ji dřív pro klidné spaní také.",
        en: "A credit card or an [overdraft](overdraft) costs several times what shares have earned over the long run. As a rule of thumb, any debt above seven or eight per cent a year comes before investing.\n\nA mortgage is a different case. Its rate tends to be close to investment returns, and the interest is often tax-deductible. Paying it on schedule while you invest is reasonable. So is paying it off early to sleep better.",
      },
      visual: {
        kind: "bars",
        unit: "percent",
        items: [
          {
            label: { cs: "Veroničina kreditka", en: "Veronika’s credit card" },
            value: cardRatePercent,
            tone: "error",
          },
          { label: { cs: "Půjčka na auto (příklad)", en: "A car loan (example)" }, value: 11, tone: "error" },
          {
            label: { cs: "Akcie, průměr 2001–2024", en: "Shares, 2001–2024 average" },
            value: summarizeMix(MARKET_HISTORY, 100).annualReturnPercent,
            tone: "success",
          },
          {
            label: { cs: "Průměrná nová hypotéka", en: "The average new mortgage" },
            value: FIGURES.mortgageRatePercent.value,
          },
        ],
      },
      sourceIds: ["marketHistory", "mortgageRates"],
    },
    {
      kind: "tool",
      toolId: "repay-or-invest",
      title: { cs: "Splatit, nebo investovat?", en: "Repay or invest?" },
      text: {
        cs: "Nastavte úrok svého nejdražšího dluhu. Potom zkuste, kolik by musela investice vynášet, aby ho porazila, a zeptejte se, kdo vám takový výnos zaručí.",
        en: "Set the rate of your most expensive debt. Then find the return that an investment would need to beat it, and ask yourself who would guarantee that.",
      },
    },
    {
      kind: "mistake",
      title: { cs: "Všem trochu", en: "A little for everyone" },
      quote: {
        cs: "Mám tři půjčky, tak na každou pošlu pětistovku navíc.",
        en: "I have three loans, so I’ll send an extra five hundred to each.",
      },
      text: {
        cs: "Zní to spravedlivě, ale stojí to víc. Plaťte všude povinné splátky a všechno navíc posílejte na dluh s nejvyšším úrokem. Až zmizí, přesuňte celou jeho splátku na další v pořadí. Na předčasné splacení máte právo, jen se předem zeptejte na případný poplatek.\n\nNechte si přitom aspoň měsíční rezervu, jinak vás první porucha vrátí ke kreditce. A pokud nezvládáte ani povinné splátky, neberte si další půjčku. Ozvěte se věřiteli a bezplatné dluhové poradně co nejdřív.",
        en: "It sounds fair, but it costs more. Make the required payment on every loan and send everything extra to the one with the highest rate. When that is gone, move its whole payment to the next in line. You have the right to repay early; just ask first whether there is a fee.\n\nKeep at least one month’s reserve meanwhile, or the first breakdown will send you back to the card. And if you cannot manage even the required payments, do not borrow again. Talk to the lender and a free debt advice service as early as you can.",
      },
    },
    {
      kind: "takeaways",
      points: [
        {
          cs: "Splacený drahý dluh je jistý výnos, jaký vám trh nenabídne.",
          en: "Clearing expensive debt is a certain return that no market offers.",
        },
        {
          cs: "Půjčky porovnávejte podle RPSN a splácejte je od nejdražší.",
          en: "Compare loans by APR, and repay the most expensive first.",
        },
        {
          cs: "Hypotéka investování nebrání, pokud máte rezervu a splátku v klidu zvládáte.",
          en: "A mortgage need not stop you investing if you have a reserve and the payment is comfortable.",
        },
      ],
    },
  ],
  quiz: [
    {
      id: "repayment-order",
      kind: "order",
      prompt: {
        cs: "V jakém pořadí splácet, abyste na úrocích zaplatili co nejméně?",
        en: "In which order should you repay these to pay the least interest?",
      },
      items: [
        {
          text: { cs: "Kreditka: 35 000 Kč za 24 %", en: "Credit card: 35,000 CZK at 24%" },
          explanation: {
            cs: "Každá splacená tisícovka tu ušetří nejvíc.",
            en: "Each thousand repaid saves the most here.",
          },
        },
        {
          text: { cs: "Kontokorent: 8 000 Kč za 19 %", en: "Overdraft: 8,000 CZK at 19%" },
          explanation: {
            cs: "Je nejmenší, ale rozhoduje sazba.",
            en: "It is the smallest, but the rate is what counts.",
          },
        },
        {
          text: { cs: "Auto: 180 000 Kč za 9 %", en: "Car: 180,000 CZK at 9%" },
          explanation: {
            cs: "Pořád dražší, než kolik se dá čekat od investic.",
            en: "Still more than you can expect from investing.",
          },
        },
        {
          text: { cs: "Hypotéka: 2 miliony za 4 %", en: "Mortgage: 2 million at 4%" },
          explanation: {
            cs: "Největší dluh, ale nejlevnější peníze.",
            en: "The biggest debt, but the cheapest money.",
          },
        },
      ],
    },
    {
      id: "inheritance",
      kind: "choice",
      prompt: {
        cs: "Máte rezervu, půjčku za 14 % a zdědíte 50 000 Kč. Známý chválí fond, který loni vynesl 18 %. Co dává největší smysl?",
        en: "You have a reserve and a loan at 14%, and you inherit 50,000 CZK. A friend praises a fund that made 18% last year. What makes most sense?",
      },
      options: [
        {
          text: { cs: "Koupit fond, vynáší víc", en: "Buy the fund, as it earns more" },
          explanation: {
            cs: "Loňský výnos se opakovat nemusí. Úrok zaplatíte určitě.",
            en: "Last year’s return may not come again. The interest certainly will.",
          },
        },
        {
          text: { cs: "Dát peníze na spořicí účet", en: "Put it in a savings account" },
          explanation: {
            cs: "Rezervu už máte a účet vynese mnohem méně, než půjčka stojí.",
            en: "You already have a reserve, and the account pays far less than the loan costs.",
          },
        },
        {
          text: { cs: "Mimořádně splatit půjčku", en: "Make an extra loan payment" },
          isCorrect: true,
          explanation: { cs: "Získáte jistých 14 % ročně.", en: "That earns a certain 14% a year." },
        },
      ],
    },
    {
      id: "overdraft-cost",
      kind: "estimate",
      prompt: {
        cs: "Tři roky jste pořád 30 000 Kč v kontokorentu s úrokem 20 % a platíte jen úroky. Kolik vás to celkem stojí?",
        en: "For three years you stay 30,000 CZK overdrawn at 20% and pay only the interest. What does that cost in all?",
      },
      unit: "czk",
      min: 0,
      max: 24_000,
      step: 500,
      answer: 3 * percentOf(30_000, 20),
      tolerance: 2_000,
      explanation: {
        cs: "Pětina dluhu každý rok, třikrát po sobě. A dlužíte pořád stejně.",
        en: "A fifth of the debt each year, three times over. And you still owe just as much.",
      },
    },
    {
      id: "compare-loans",
      kind: "choice",
      prompt: {
        cs: "Dvě půjčky na stejnou částku a dobu. První má úrok 7 % a RPSN 15 %, druhá úrok 10 % a RPSN 11 %. Která je levnější?",
        en: "Two loans have the same size and term. The first has 7% interest and a 15% APR, the second 10% interest and an 11% APR. Which is cheaper?",
      },
      options: [
        {
          text: { cs: "Druhá, má nižší RPSN", en: "The second, for its lower APR" },
          isCorrect: true,
          explanation: {
            cs: "RPSN zahrnuje úrok i povinné poplatky.",
            en: "The APR covers both the interest and the compulsory fees.",
          },
        },
        {
          text: { cs: "První, má nižší úrok", en: "The first, for its lower interest" },
          explanation: {
            cs: "Nízký úrok tu dohánějí poplatky.",
            en: "Fees more than make up for the low rate.",
          },
        },
        {
          text: { cs: "Vyjdou zhruba stejně", en: "They cost about the same" },
          explanation: {
            cs: "Úrok a RPSN se nesčítají. Úrok už v RPSN je.",
            en: "Do not add the two numbers. The interest is already in the APR.",
          },
        },
      ],
    },
  ],
  nextStep: {
    label: { cs: "Projít své dluhy", en: "Go through your debts" },
    text: {
      cs: "Podívejte se, jak velké jsou proti vašemu příjmu.",
      en: "See how they compare with your income.",
    },
    href: "/health/debt",
  },
};
