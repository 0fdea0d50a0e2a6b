import { MARKET_HISTORY } from "@/content/learn/market-history";
import { listYearEndValues } from "@/content/learn/market-statistics";
import type { LessonSource } from "@/content/learn/types";
import { applyReturns, summarizeMix } from "@/shared/learn/tools";

const investedCzk = 100_000;
const equitySummary = summarizeMix(MARKET_HISTORY, 100);
const equityValues = listYearEndValues(MARKET_HISTORY, 100, investedCzk);
const bondValues = listYearEndValues(MARKET_HISTORY, 0, investedCzk);

export const riskAndReturn: LessonSource = {
  id: "risk-and-return",
  title: { cs: "Riziko a výnos", en: "Risk and return" },
  summary: {
    cs: "Za co vlastně dostáváte zaplaceno a proč to nejde zadarmo.",
    en: "What you are really paid for, and why it never comes free.",
  },
  values: {
    investedCzk,
    equityReturnPercent: equitySummary.annualReturnPercent,
    bondReturnPercent: summarizeMix(MARKET_HISTORY, 0).annualReturnPercent,
    equityDrawdownPercent: Math.round(equitySummary.maxDrawdownPercent),
    overtakingYears: equityValues.findIndex((valueCzk, index) => valueCzk > (bondValues[index] ?? Infinity)),
  },
  cards: [
    {
      kind: "guess",
      title: { cs: "Dvě obálky", en: "Two envelopes" },
      text: {
        cs: "V první obálce je jistých 10 000 Kč. Ve druhé je podle hodu mincí buď 20 000 Kč, nebo nic. Obě jdou do dražby. Za kolik se nejspíš prodá ta druhá?",
        en: "One envelope holds a certain 10,000 CZK. The other holds either 20,000 CZK or nothing, on the toss of a coin. Both go to auction. What will the second most likely fetch?",
      },
      options: [
        {
          text: { cs: "Za víc než první", en: "More than the first" },
          explanation: {
            cs: "Kdo by platil víc, v průměru by prodělával.",
            en: "Anyone who paid more would lose on average.",
          },
        },
        {
          text: { cs: "Za stejně jako první", en: "The same as the first" },
          explanation: {
            cs: "Průměr mají stejný, ale skoro každý dá přednost jistotě.",
            en: "Their average is the same, but nearly everyone prefers certainty.",
          },
        },
        {
          text: { cs: "Za méně než první", en: "Less than the first" },
          isCorrect: true,
          explanation: {
            cs: "Nejistotu lidé koupí jen se slevou. Ta sleva je kupcův očekávaný výnos, i když může odejít s prázdnou.",
            en: "People buy uncertainty only at a discount. That discount is the buyer’s expected return, even though they may leave with nothing.",
          },
        },
      ],
    },
    {
      kind: "idea",
      title: { cs: "Odměna za nejistotu", en: "A reward for uncertainty" },
      text: {
        cs: "[Riziko](risk) znamená, že to může dopadnout hůř, než čekáte. Kdyby akcie neslibovaly víc než spořicí účet, nikdo by jejich nejistotu nepodstupoval. Výnosu navíc se říká [riziková prémie](risk-premium).\n\nRozlišujte přitom dvě věci. [Volatilita](volatility) je kolísání ceny, které se dá s dostatkem času často přečkat. Trvalá ztráta přijde, když firma zkrachuje, když vás někdo podvede nebo když musíte prodat dole. Tu už čekání nespraví.",
        en: "[Risk](risk) means that things may turn out worse than you expect. If shares offered no more than a savings account, nobody would put up with their uncertainty. The extra return is called the [risk premium](risk-premium).\n\nKeep two things apart. [Volatility](volatility) is prices going up and down, which you can often sit out if you have time. A permanent loss comes when a company fails, when you are cheated, or when you have to sell at the bottom. No amount of waiting mends that.",
      },
      keyPoint: {
        cs: "Vyšší výnos vyžaduje vyšší riziko. Vyšší riziko ale vyšší výnos nezaručuje.",
        en: "A higher return requires more risk. More risk does not guarantee a higher return.",
      },
    },
    {
      kind: "picture",
      title: { cs: "Odměna si dala načas", en: "The reward took its time" },
      text: {
        cs: "Od roku 2001 vynesly americké akcie v korunách {equityReturnPercent} ročně a české státní dluhopisy {bondReturnPercent}. Podívejte se ale na cestu. Akcie se nejdřív propadly o {equityDrawdownPercent} a dluhopisy předstihly až po {overtakingYears} letech.\n\nByl to mimořádně smolný začátek. Kdo přišel o osm let později, zažil pravý opak. Rok svého startu si ale nevybíráte. Právě za tuhle nejistotu se prémie platí.",
        en: "From 2001, American shares returned {equityReturnPercent} a year in koruna and Czech government bonds {bondReturnPercent}. But look at the route. Shares first fell by {equityDrawdownPercent}, and overtook bonds only after {overtakingYears} years.\n\nIt was an unusually unlucky start; someone who came eight years later had the very opposite. But you do not get to pick your starting year. That uncertainty is exactly what the premium pays for.",
      },
      visual: {
        kind: "line",
        unit: "czk",
        firstYear: 2000,
        caption: {
          cs: "Hodnota {investedCzk} na konci každého roku",
          en: "The value of {investedCzk} at each year end",
        },
        series: [
          { label: { cs: "Akcie", en: "Shares" }, values: equityValues },
          { label: { cs: "Dluhopisy", en: "Bonds" }, values: bondValues },
        ],
      },
      sourceIds: ["marketHistory"],
    },
    {
      kind: "tool",
      toolId: "risk-return",
      sourceIds: ["marketHistory"],
      title: { cs: "Přidávejte akcie", en: "Turn up the shares" },
      text: {
        cs: "Zvyšujte podíl akcií a sledujte dvě čísla zároveň: průměrný výnos a nejhorší rok. Všimněte si, které z nich se ke konci mění rychleji.\n\nPosledních pár desítek procent akcií přidalo v tomto období jen málo výnosu, zato hodně nepříjemných chvil. Nemusíte tedy volit mezi vším a ničím.",
        en: "Raise the part held in shares and watch two numbers at once: the average return and the worst year. Notice which of them changes faster towards the end.\n\nIn this period the last stretch added little return and plenty of discomfort. You do not have to choose between all and nothing.",
      },
    },
    {
      kind: "example",
      title: { cs: "Dolů to jde snáz", en: "Down is easier than up" },
      text: {
        cs: "Investice jeden rok ztratí 40 % a další rok 40 % vydělá. Zdá se, že jste na svém. Jenže růst se počítá z menší částky než pád.",
        en: "An investment loses 40% one year and gains 40% the next. It sounds as if you are back where you began. But the rise starts from a smaller sum than the fall did.",
      },
      rows: [
        { label: { cs: "Na začátku", en: "At the start" }, value: investedCzk },
        { label: { cs: "Po pádu", en: "After the fall" }, value: applyReturns(investedCzk, [-40]) },
        {
          label: { cs: "Po stejně velkém růstu", en: "After an equal rise" },
          value: applyReturns(investedCzk, [-40, 40]),
        },
      ],
      conclusion: {
        cs: "Ztrátu desetiny smaže růst o jedenáct procent. Po ztrátě poloviny se ale hodnota musí zdvojnásobit. Proto záleží hlavně na tom, jak hluboko můžete spadnout.",
        en: "A loss of a tenth is wiped out by a rise of eleven per cent. After losing half, though, the value has to double. That is why the depth of a possible fall matters so much.",
      },
    },
    {
      kind: "situation",
      icon: "balance",
      title: { cs: "Tři skromná přání", en: "Three modest wishes" },
      text: {
        cs: "Paní Dana ze Zlína prodala zahradu a přesně ví, co chce. Aby peníze pořádně vydělávaly. Aby o ně nemohla přijít. A aby si je mohla kdykoli vybrat.\n\nV první bance jí řekli, že všechno najednou nejde. Ve druhé také. Až třetí pán, který za ní ochotně přijel domů, přikývl na všechna tři přání. Měl nejhezčí brožuru a byl z nich zdaleka nejpříjemnější. A jako jediný jí neřekl pravdu.",
        en: "Dana from Zlín has sold her allotment and knows just what she wants. The money should earn well. She should not be able to lose it. And she should be free to take it out at any time.\n\nThe first bank told her that she could not have all three. So did the second. Then a man who kindly came to her home nodded at every wish. He had the nicest brochure and was by far the most pleasant. He was also the only one who did not tell her the truth.",
      },
    },
    {
      kind: "mistake",
      title: { cs: "Rovná čára neznamená bezpečí", en: "A straight line is not safety" },
      quote: {
        cs: "Tohle nekolísá a nese deset procent. Je to tedy bezpečnější než akcie.",
        en: "This never moves and pays ten per cent, so it’s safer than shares.",
      },
      text: {
        cs: "Cena často nekolísá jen proto, že se s danou věcí neobchoduje a nikdo ji neměří. Půjčka pochybné firmě vypadá jako rovná čára až do dne, kdy spadne na nulu. Když vám někdo nabízí výrazně víc než banka a vy žádné riziko nevidíte, neznamená to, že tam není. Jen jste ho ještě nenašli.",
        en: "Often a price stays still only because the thing is not traded and nobody measures it. A loan to a shaky company looks like a straight line until the day it drops to zero. If someone offers far more than a bank and you can see no risk, that does not mean there is none. You just have not found it yet.",
      },
    },
    {
      kind: "takeaways",
      points: [
        {
          cs: "Vysoký výnos, jistotu a okamžitou dostupnost nikdy nedostanete najednou.",
          en: "You never get a high return, certainty and instant access all at once.",
        },
        {
          cs: "Kolísání je cena za výnos. Trvalá ztráta je to, čemu se chcete vyhnout.",
          en: "Swings are the price of a return. Permanent loss is the thing to avoid.",
        },
        {
          cs: "U každé nabídky se ptejte i na nejhorší rok, nejen na průměr.",
          en: "Ask about the worst year of any offer, not just its average.",
        },
      ],
    },
  ],
  quiz: [
    {
      id: "risk-ladder",
      kind: "order",
      prompt: {
        cs: "Seřaďte podle toho, kolik můžete za rok ztratit. Začněte nejbezpečnějším.",
        en: "Order these by how much you could lose in a year, safest first.",
      },
      items: [
        {
          text: { cs: "Pojištěný spořicí účet", en: "An insured savings account" },
          explanation: {
            cs: "Korun neubude, jen mohou ztratit kupní sílu.",
            en: "You keep every koruna, though they may buy less.",
          },
        },
        {
          text: { cs: "Fond státních dluhopisů", en: "A government bond fund" },
          explanation: {
            cs: "Ve velmi špatném roce ztratí přes desetinu.",
            en: "In a very bad year it loses over a tenth.",
          },
        },
        {
          text: { cs: "Fond světových akcií", en: "A global share fund" },
          explanation: { cs: "Může ztratit třetinu i více.", en: "It can lose a third or more." },
        },
        {
          text: { cs: "Akcie jedné začínající firmy", en: "Shares in one start-up" },
          explanation: {
            cs: "Může skončit na nule a už se nevrátit.",
            en: "They can go to zero and never return.",
          },
        },
      ],
    },
    {
      id: "recovery-gain",
      kind: "estimate",
      prompt: {
        cs: "Investice klesla ze 100 000 Kč na 80 000 Kč. O kolik procent teď musí vzrůst, abyste byli na svém?",
        en: "An investment has dropped from 100,000 CZK to 80,000 CZK. By what percentage must it rise for you to break even?",
      },
      unit: "percent",
      min: 10,
      max: 60,
      step: 1,
      answer: (100 * 20_000) / 80_000,
      tolerance: 2,
      explanation: {
        cs: "Chybí dvacet tisíc, a to je čtvrtina z osmdesáti.",
        en: "You are twenty thousand short, which is a quarter of eighty.",
      },
    },
    {
      id: "riskier-fund",
      kind: "choice",
      prompt: {
        cs: "Z dluhopisového fondu přejdete na deset let do akciového. Co tím určitě získáte?",
        en: "You switch from a bond fund to a share fund for ten years. What are you sure to get?",
      },
      options: [
        {
          text: { cs: "Vyšší výnos, pokud vydržím", en: "A higher return if I hold on" },
          explanation: {
            cs: "Můžete ho čekat, ale jistý není. Akcie už za dluhopisy zaostávaly i déle než deset let.",
            en: "You can expect one, but not count on it. Shares have trailed bonds for longer than ten years before.",
          },
        },
        {
          text: { cs: "Širší rozpětí možných výsledků", en: "A wider range of outcomes" },
          isCorrect: true,
          explanation: {
            cs: "Můžete skončit mnohem výš i níž. Kdyby byl vyšší výnos jistý, nebylo by za co platit prémii.",
            en: "You could end up much higher or much lower. If the higher return were certain, there would be no premium.",
          },
        },
        {
          text: { cs: "Menší šanci, že skončím ve ztrátě", en: "Less chance of ending in a loss" },
          explanation: {
            cs: "Vyšší průměrný výnos před ztrátou nechrání, protože s ním rostou i výkyvy.",
            en: "A higher average is no shield against a loss, because the swings grow with it.",
          },
        },
      ],
    },
    {
      id: "temporary-or-permanent",
      kind: "sort",
      prompt: {
        cs: "Kterou ztrátu může čas ještě spravit?",
        en: "Which of these losses can time still mend?",
      },
      groups: [
        { cs: "Může se vrátit", en: "May come back" },
        { cs: "Je trvalá", en: "Is permanent" },
      ],
      items: [
        {
          text: {
            cs: "Světový fond klesl o pětinu a držíte ho dál",
            en: "Your global fund is down a fifth and you still hold it",
          },
          groupIndex: 0,
          explanation: {
            cs: "Firmy dál vydělávají a vy je dál vlastníte.",
            en: "The companies still earn, and you still own them.",
          },
        },
        {
          text: {
            cs: "Firma, jejíž akcie máte, skončila v konkurzu",
            en: "A company whose shares you own is wound up",
          },
          groupIndex: 1,
          explanation: {
            cs: "Nezbylo nic, co by se mohlo zotavit.",
            en: "Nothing is left that could recover.",
          },
        },
        {
          text: {
            cs: "V propadu jste prodali a zaplatili střechu",
            en: "You sold in a slump to pay for a roof",
          },
          groupIndex: 1,
          explanation: { cs: "Zotavení proběhne bez vás.", en: "The recovery will happen without you." },
        },
        {
          text: {
            cs: "Státní dluhopis zlevnil po růstu sazeb",
            en: "Your government bond fell when rates rose",
          },
          groupIndex: 0,
          explanation: {
            cs: "Se splatností se cena vrací ke jmenovité hodnotě.",
            en: "Its price returns to face value as maturity nears.",
          },
        },
      ],
    },
  ],
  nextStep: {
    label: { cs: "Porovnat portfolia", en: "Compare the portfolios" },
    text: {
      cs: "Dívejte se nejdřív na možný pokles a teprve potom na výnos.",
      en: "Look at the possible fall first, and only then at the return.",
    },
    href: "/invest",
  },
};
