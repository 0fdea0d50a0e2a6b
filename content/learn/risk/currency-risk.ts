import { FIGURES } from "@/content/learn/figures";
import { getMarketYear } from "@/content/learn/market-statistics";
import type { LessonSource } from "@/content/learn/types";
import { applyReturns, combineReturns } from "@/shared/learn/tools";

const investedCzk = 100_000;
const { equityReturnPercent: korunaReturnPercent } = getMarketYear(2017);
const korunaRisePercent = 100 * (FIGURES.czkPerUsd2016.value / FIGURES.czkPerUsd2017.value - 1);
const dollarReturnPercent = Number(combineReturns([korunaReturnPercent, korunaRisePercent]).toFixed(1));
const atOldRateCzk = applyReturns(investedCzk, [dollarReturnPercent]);
const finalCzk = applyReturns(investedCzk, [korunaReturnPercent]);

export const currencyRisk: LessonSource = {
  id: "currency-risk",
  title: { cs: "Koruna a měnové riziko", en: "The koruna and currency risk" },
  summary: {
    cs: "Proč mohou akcie růst, a vy přesto nevyděláte.",
    en: "Why shares can rise while you earn nothing.",
  },
  values: { investedCzk, korunaReturnPercent, dollarReturnPercent },
  cards: [
    {
      kind: "situation",
      icon: "currency-exchange",
      title: { cs: "Kam se poděl skvělý rok", en: "Where did the great year go?" },
      text: {
        cs: "Na Silvestra 2017 si Eva z Brna přečetla, že americké akcie mají za sebou výborný rok. V lednu do nich vložila {investedCzk}, a tak už v duchu vybírala dovolenou. Pak se přihlásila k účtu a našla tam zisk, který stačil tak na večeři pro dva.\n\nNejdřív podezírala poplatky. Viníka ale znala z léta, jen ji tehdy těšil: v cizině bylo všechno nějak levnější. Koruna ten rok výrazně posílila.",
        en: "On New Year’s Eve 2017, Eva from Brno read that American shares had had an excellent year. She had put {investedCzk} into them in January, and was already choosing a holiday in her head. Then she logged in and found a gain that would just about buy dinner for two.\n\nAt first she suspected the fees. But she had met the culprit that summer, and liked it then: everything abroad had seemed cheaper. The koruna had risen sharply that year.",
      },
    },
    {
      kind: "example",
      title: { cs: "Dvě směny, dva kurzy", en: "Two conversions, two rates" },
      text: {
        cs: "Akcie v dolarech vydělaly {dollarReturnPercent}. Jenže Eva kupovala dolar za {@czkPerUsd2016} Kč a na konci roku by za něj dostala jen {@czkPerUsd2017} Kč.",
        en: "In dollars the shares made {dollarReturnPercent}. But Eva had bought each dollar for {@czkPerUsd2016} CZK, and by the end of the year it would fetch only {@czkPerUsd2017} CZK.",
      },
      rows: [
        { label: { cs: "Vložila", en: "She put in" }, value: investedCzk },
        { label: { cs: "Akcie přidaly", en: "The shares added" }, value: atOldRateCzk - investedCzk },
        { label: { cs: "Kurz vzal", en: "The exchange rate took" }, value: finalCzk - atOldRateCzk },
        { label: { cs: "Na konci roku má", en: "At the end of the year" }, value: finalCzk },
      ],
      conclusion: {
        cs: "V korunách jí zbylo {korunaReturnPercent}. Jindy je to naopak: v roce 2024 dolar zdražil z {@czkPerUsd2023} na {@czkPerUsd2024} Kč a českým investorům výnos zvedl.",
        en: "In koruna she was left with {korunaReturnPercent}. At other times it goes the other way: in 2024 the dollar rose from {@czkPerUsd2023} to {@czkPerUsd2024} CZK and lifted Czech investors’ returns.",
      },
      sourceIds: ["marketHistory"],
    },
    {
      kind: "idea",
      title: { cs: "Kupujete dvě věci najednou", en: "You are buying two things at once" },
      text: {
        cs: "S každou zahraniční investicí držíte i cizí měnu. Nájem a rohlíky ale platíte v korunách, takže váš výsledek závisí také na [měnovém kurzu](exchange-rate). Tomu se říká [měnové riziko](currency-risk).\n\nNení to jen nevýhoda. Ve světových krizích investoři často utíkají k velkým měnám a koruna slábne, což pád zahraničních akcií v korunách zmírní. A kdyby se nedařilo právě Česku, budete rádi, že část majetku máte jinde.",
        en: "With every foreign investment you also hold a foreign currency. But you pay for rent and bread in koruna, so your result depends on the [exchange rate](exchange-rate) as well. This is [currency risk](currency-risk).\n\nIt is not all bad. In global crises investors often run to the big currencies and the koruna weakens, which softens the fall of foreign shares in koruna. And if Czechia itself hit trouble, you would be glad to have part of your wealth elsewhere.",
      },
      visual: {
        kind: "seesaw",
        rising: { cs: "Koruna posiluje", en: "The koruna strengthens" },
        falling: { cs: "Zahraniční investice v korunách klesají", en: "Foreign investments fall in koruna" },
      },
      keyPoint: {
        cs: "Co vám zlevní dovolenou, to vám ubere z investic. A naopak.",
        en: "What makes your holiday cheaper takes from your investments, and the other way round.",
      },
    },
    {
      kind: "tool",
      toolId: "currency",
      title: { cs: "Dva pohyby, jeden výsledek", en: "Two moves, one result" },
      text: {
        cs: "Nechte akcie vyrůst o deset procent a hledejte pohyb dolaru, který celý zisk smaže. Potom zkuste krizi: akcie dolů, dolar nahoru.",
        en: "Let the shares rise by ten per cent and find the move in the dollar that wipes out the gain. Then try a crisis: shares down, dollar up.",
      },
    },
    {
      kind: "picture",
      title: { cs: "Kurz se nemusí vrátit", en: "The rate may never come back" },
      text: {
        cs: "Říká se, že se pohyby měn časem vyrovnají. Někdy ano. Mezi lety 2000 a 2007 ale dolar ztratil vůči koruně přes polovinu hodnoty, protože česká ekonomika doháněla Západ a dolar slábl i jinde. Na původní úroveň se už nedostal. Kam se kurz vydá dál, spolehlivě neví nikdo. Nemá proto smysl čekat s investicí na výhodný kurz. Kdo nakupuje každý měsíc, pořídí během let dolary drahé i levné.",
        en: "Currency moves are said to even out in time. Sometimes they do. But between 2000 and 2007 the dollar lost over half its value against the koruna, as the Czech economy caught up with the West and the dollar weakened everywhere. It has not returned to its old level. Nobody reliably knows where it goes next. So there is no point in waiting for a good rate before you invest. Buy every month, and over the years you will get both expensive dollars and cheap ones.",
      },
      visual: {
        kind: "bars",
        unit: "number",
        items: [
          {
            label: { cs: "Korun za dolar, konec 2000", en: "Koruna per dollar, end of 2000" },
            value: FIGURES.czkPerUsd2000.value,
          },
          { label: { cs: "Konec 2007", en: "End of 2007" }, value: FIGURES.czkPerUsd2007.value },
          { label: { cs: "Konec 2016", en: "End of 2016" }, value: FIGURES.czkPerUsd2016.value },
          { label: { cs: "Konec 2024", en: "End of 2024" }, value: FIGURES.czkPerUsd2024.value },
        ],
      },
      sourceIds: ["exchangeRates"],
    },
    {
      kind: "mistake",
      title: { cs: "Měna na cenovce", en: "The currency on the price tag" },
      quote: {
        cs: "Fond kupuju v korunách, takže se mě kurz netýká.",
        en: "I buy the fund in koruna, so the exchange rate isn’t my problem.",
      },
      text: {
        cs: "Měna, ve které platíte, je jen cenovka. Rozhoduje, co fond vlastní. Americké akcie zůstanou americkými, ať je koupíte za koruny, eura, nebo dolary.\n\nKurz z výsledku odstraní teprve [měnové zajištění](currency-hedging) do korun, v názvu fondu obvykle „CZK hedged“. Něco stojí, jeho výsledek ovlivňuje rozdíl úrokových sazeb a připraví vás i o pohyby ve váš prospěch.",
        en: "The currency you pay in is only a price tag. What counts is what the fund owns. American shares stay American whether you buy them with koruna, euros or dollars.\n\nOnly [currency hedging](currency-hedging) into koruna takes the rate out of your result; look for “CZK hedged” in the fund’s name. It has a cost, its outcome depends on the gap between interest rates, and it also removes the moves in your favour.",
      },
    },
    {
      kind: "sort",
      title: { cs: "Kdy kurz řešit", en: "When the rate matters" },
      text: {
        cs: "Čím klidnější má investice být a čím dřív peníze potřebujete, tím víc kurz vadí. Kde byste se měnovému riziku vyhnuli?",
        en: "The calmer an investment is meant to be, and the sooner you need the money, the more the rate matters. Where would you avoid currency risk?",
      },
      groups: [
        { cs: "Koruny nebo zajištění", en: "Koruna or hedged" },
        { cs: "Cizí měna nevadí", en: "Foreign currency is fine" },
      ],
      items: [
        {
          text: { cs: "Rezerva na horší časy", en: "Your emergency reserve" },
          groupIndex: 0,
          explanation: {
            cs: "Musí být v měně, ve které platíte složenky.",
            en: "It has to be in the currency of your bills.",
          },
        },
        {
          text: { cs: "Dluhopisová část portfolia", en: "The bond part of a portfolio" },
          groupIndex: 0,
          explanation: {
            cs: "Kurz se za rok pohne klidně o víc, než dluhopisy vynesou.",
            en: "The rate can easily move more in a year than the bonds earn.",
          },
        },
        {
          text: { cs: "Světové akcie na třicet let", en: "Global shares for thirty years" },
          groupIndex: 1,
          explanation: {
            cs: "Kolísají tak jako tak a pravidelné nákupy kurz průměrují.",
            en: "They swing anyway, and regular purchases average out the rate.",
          },
        },
        {
          text: { cs: "Eura na studium dcery ve Vídni", en: "Euros for your daughter’s studies in Vienna" },
          groupIndex: 1,
          explanation: {
            cs: "Utrácet se bude v eurech, takže rizikem by byly koruny.",
            en: "She will spend euros, so here koruna would be the risk.",
          },
        },
      ],
    },
    {
      kind: "takeaways",
      points: [
        {
          cs: "Výnosy ze zpráv bývají v dolarech. Ten váš se počítá v korunách.",
          en: "Returns in the news are usually in dollars. Yours is counted in koruna.",
        },
        {
          cs: "Silnější koruna zahraničním investicím ubírá, slabší přidává.",
          en: "A stronger koruna takes from foreign investments, and a weaker one adds to them.",
        },
        {
          cs: "Peníze, které mají být jisté, držte v měně, ve které je utratíte.",
          en: "Keep money that must be safe in the currency in which you will spend it.",
        },
      ],
    },
  ],
  quiz: [
    {
      id: "convert-back",
      kind: "estimate",
      prompt: {
        cs: "Koupíte akcie za 1 000 dolarů při kurzu 25 Kč. Vyrostou na 1 100 dolarů, ale dolar klesne na 20 Kč. Kolik máte v korunách?",
        en: "You buy 1,000 dollars of shares at 25 CZK a dollar. They grow to 1,100 dollars, but the dollar drops to 20 CZK. What do you have in koruna?",
      },
      unit: "czk",
      min: 18_000,
      max: 34_000,
      step: 500,
      answer: 1_100 * 20,
      tolerance: 1_000,
      explanation: {
        cs: "Vložili jste 25 000 Kč. V dolarech jste vydělali, v korunách prodělali.",
        en: "You put in 25,000 CZK. You gained in dollars and lost in koruna.",
      },
    },
    {
      id: "trading-currency",
      kind: "choice",
      prompt: {
        cs: "Za eura koupíte nezajištěné ETF na americké akcie. Na kterém kurzu závisí váš výsledek v korunách?",
        en: "You pay euros for an unhedged ETF of American shares. Which rate does your result in koruna depend on?",
      },
      options: [
        {
          text: { cs: "Koruny k euru", en: "Koruna to euro" },
          explanation: {
            cs: "Euro je tu jen přestupní stanice. Po nákupu žádná eura nedržíte.",
            en: "The euro is only a stopover. After buying, you hold no euros.",
          },
        },
        {
          text: { cs: "Na žádném z nich", en: "Neither of the rates" },
          explanation: {
            cs: "To by platilo jen při zajištění do korun.",
            en: "That would be true only with hedging into koruna.",
          },
        },
        {
          text: { cs: "Koruny k dolaru", en: "Koruna to dollar" },
          isCorrect: true,
          explanation: {
            cs: "Fond vlastní akcie oceňované v dolarech.",
            en: "The fund owns shares that are priced in dollars.",
          },
        },
      ],
    },
    {
      id: "best-combination",
      kind: "order",
      prompt: {
        cs: "Seřaďte roky od nejlepšího pro českého majitele amerických akcií.",
        en: "Order these years from best to worst for a Czech owner of American shares.",
      },
      items: [
        {
          text: { cs: "Akcie +5 %, dolar zdražil o 10 %", en: "Shares +5%, dollar up 10%" },
          explanation: {
            cs: "Oba pohyby pomáhají, dohromady přes 15 %.",
            en: "Both moves help, making over 15% together.",
          },
        },
        {
          text: { cs: "Akcie −5 %, dolar zdražil o 10 %", en: "Shares −5%, dollar up 10%" },
          explanation: {
            cs: "Kurz ztrátu obrátil v zisk přes 4 %.",
            en: "The rate turns the loss into a gain of over 4%.",
          },
        },
        {
          text: { cs: "Akcie +10 %, dolar zlevnil o 15 %", en: "Shares +10%, dollar down 15%" },
          explanation: {
            cs: "Nejlepší rok pro akcie, a v korunách ztráta přes 6 %.",
            en: "The best year for shares, yet a loss of over 6% in koruna.",
          },
        },
      ],
    },
    {
      id: "foreign-savings-account",
      kind: "choice",
      prompt: {
        cs: "Za rok platíte rekonstrukci v korunách. Dolarový účet nese o procentní bod víc než korunový. Převedete peníze?",
        en: "You are paying for a renovation in koruna next year. A dollar account pays one point more than a koruna one. Do you move the money?",
      },
      options: [
        {
          text: { cs: "Ano, vyšší úrok je jistý zisk", en: "Yes, more interest is a sure gain" },
          explanation: { cs: "Jistý je jen v dolarech.", en: "It is sure only in dollars." },
        },
        {
          text: { cs: "Ne, kurz může vzít mnohem víc", en: "No, the rate could take far more" },
          isCorrect: true,
          explanation: {
            cs: "Pohyb o deset procent za rok není nic výjimečného.",
            en: "A move of ten per cent in a year is nothing unusual.",
          },
        },
        {
          text: { cs: "Ano, dolar je bezpečnější měna", en: "Yes, the dollar is safer" },
          explanation: {
            cs: "Bezpečná je pro vás měna, ve které budete platit.",
            en: "The safe currency for you is the one you will pay in.",
          },
        },
      ],
    },
  ],
  nextStep: {
    label: { cs: "Projít své cíle", en: "Go through your goals" },
    text: {
      cs: "U každého si řekněte, kdy a v jaké měně peníze utratíte.",
      en: "For each one, ask when and in which currency you will spend the money.",
    },
    href: "/goals",
  },
};
