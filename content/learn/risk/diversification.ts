import { getMarketYear } from "@/content/learn/market-statistics";
import type { LessonSource } from "@/content/learn/types";
import { percentOf } from "@/shared/core/money";
import { calculateConcentrationLoss, calculateMixReturn } from "@/shared/learn/tools";

const savingsCzk = 600_000;
const year2008 = getMarketYear(2008);

function calculateBankruptcyLoss(companyCount: number): number {
  return -calculateConcentrationLoss(savingsCzk, companyCount, 0).companyLossCzk;
}

export const diversification: LessonSource = {
  id: "diversification",
  title: { cs: "Rozložte riziko", en: "Spread the risk" },
  summary: {
    cs: "Jak zařídit, aby vás žádný jednotlivý omyl nepoložil.",
    en: "How to make sure that no single mistake can ruin you.",
  },
  values: { savingsCzk, mixLoss2022Percent: -Math.round(calculateMixReturn(getMarketYear(2022), 50)) },
  cards: [
    {
      kind: "situation",
      icon: "factory",
      title: { cs: "Všechno v jedné továrně", en: "Everything in one factory" },
      text: {
        cs: "Pan Karel pracuje pětadvacet let ve strojírnách, které živí celé jeho městečko. Firmě věří, a tak má v jejích akciích všechny úspory, {savingsCzk}. Jeho žena tam dělá účetní. Dům mají deset minut od vrátnice.\n\nKarel si připadá opatrný, protože investuje jen do toho, co dobře zná. Kdyby ale továrna přišla o hlavního odběratele, ztratí rodina v jednom týdnu dva platy i úspory. A dům, který by chtěla prodat, bude najednou na prodej v každé ulici.",
        en: "For twenty-five years Karel has worked at the engineering plant that keeps his small town alive. He trusts the firm, so all his savings, {savingsCzk}, are in its shares. His wife does its accounts. Their house is ten minutes from the gate.\n\nKarel feels careful, because he invests only in what he knows well. But if the plant lost its main customer, the family would lose two salaries and their savings in one week. And when they tried to sell the house, there would be one for sale in every street.",
      },
    },
    {
      kind: "tool",
      toolId: "diversification",
      title: { cs: "Nechte jednu firmu padnout", en: "Let one company fail" },
      text: {
        cs: "Tentokrát začneme pokusem. Rozdělte peníze mezi víc firem a sledujte, co s nimi udělá jeden krach. Potom nechte klesnout i všechny ostatní. Pomáhá přidávání firem pořád stejně?",
        en: "This time we start with an experiment. Split your money among more companies and see what one bankruptcy does to it. Then let all the others fall too. Does adding companies still help as much?",
      },
    },
    {
      kind: "idea",
      title: { cs: "Dva druhy rizika", en: "Two kinds of risk" },
      text: {
        cs: "Požár, podvod nebo nepovedený výrobek potká vždy jen někoho. Takové [riziko koncentrace](concentration-risk) skoro zmizí, když své [portfolio](portfolio) rozložíte mezi mnoho firem, oborů a zemí. Tomu se říká [diverzifikace](diversification).\n\nRecese nebo panika ale zasáhne všechny naráz. Tohle [tržní riziko](market-risk) vám zůstane, i kdybyste vlastnili každou akcii na světě. Jen za toto riziko můžete čekat odměnu. Za riziko, kterého se lze snadno zbavit, vám nikdo nepřiplatí.",
        en: "A fire, a fraud or a failed product only ever hits a few. That [concentration risk](concentration-risk) almost disappears when you spread your [portfolio](portfolio) over many companies, industries and countries. This is called [diversification](diversification).\n\nA recession or a panic hits everyone at once. This [market risk](market-risk) would stay even if you owned every share in the world. It is the only kind you can expect a reward for. Nobody pays you extra for a risk that is easy to get rid of.",
      },
      keyPoint: {
        cs: "Rozložení chrání před krachem firmy. Před poklesem trhu ne.",
        en: "Spreading protects you from a company’s collapse, not from a market’s fall.",
      },
    },
    {
      kind: "example",
      title: { cs: "Stejný krach, tři výsledky", en: "One bankruptcy, three outcomes" },
      text: {
        cs: "Strojírny opravdu zkrachují a jejich akcie nemají žádnou cenu. O kolik Karel přijde, pokud má úspory rozdělené rovným dílem a ostatní firmy se nepohnou?",
        en: "The plant really does go under and its shares are worthless. How much does Karel lose if his savings are split equally and the other companies do not move?",
      },
      rows: [
        { label: { cs: "Má jedinou firmu", en: "With one company" }, value: calculateBankruptcyLoss(1) },
        { label: { cs: "Má deset firem", en: "With ten" }, value: calculateBankruptcyLoss(10) },
        { label: { cs: "Má pět set firem", en: "With five hundred" }, value: calculateBankruptcyLoss(500) },
      ],
      conclusion: {
        cs: "Z životní pohromy je cena jednoho nákupu. Něco to stojí: na jediné zázračné akcii už nezbohatne. Zato má jistotu, že budoucí vítěze z těch pěti set vlastní taky.",
        en: "A life-changing disaster shrinks to the price of one trip to the shops. There is a cost: he will never get rich on a single miracle share. In exchange he is sure to own whichever of the five hundred turn out to be winners.",
      },
    },
    {
      kind: "mistake",
      title: { cs: "Známé není totéž co bezpečné", en: "Familiar is not the same as safe" },
      quote: {
        cs: "Kupuju jen české firmy. Ty aspoň znám.",
        en: "I buy only Czech companies. At least I know them.",
      },
      text: {
        cs: "[Sklon k domácímu trhu](home-bias) mají investoři všude na světě. Pražská burza je ale maličká a stojí hlavně na energetice a několika bankách. Jediná nová daň tak může zasáhnout většinu vašich úspor.\n\nNa české ekonomice navíc už závisí vaše mzda, byt i budoucí důchod. Investice jsou jediná část majetku, kterou snadno pošlete jinam. Totéž platí dvojnásob pro akcie zaměstnavatele. Pokud je dostáváte jako benefit, berte je, ale nenechte z nich vyrůst většinu rodinných úspor.",
        en: "Investors everywhere have this [home bias](home-bias). But the Prague exchange is tiny and rests mainly on energy and a few banks. A single new tax could hit most of your savings.\n\nYour wage, your home and your future pension already depend on the Czech economy. Investments are the one part of your wealth you can easily send elsewhere. That goes double for your employer’s shares. If they come as a benefit, take them, but do not let them grow into most of the family’s savings.",
      },
    },
    {
      kind: "guess",
      title: { cs: "Kolik fondů je dost?", en: "How many funds are enough?" },
      text: {
        cs: "Karlova dcera se poučila a koupila rovnou tři fondy: americké akcie, americké technologie a umělou inteligenci. Její bratr má jediný fond na akcie celého světa. Kdo má riziko rozložené lépe?",
        en: "Karel’s daughter took the lesson to heart and bought three funds: American shares, American technology and artificial intelligence. Her brother has a single all-world share fund. Whose risk is better spread?",
      },
      options: [
        {
          text: { cs: "Bratr", en: "The brother’s" },
          isCorrect: true,
          explanation: {
            cs: "Jeho jediný fond drží tisíce firem ze všech oborů. Počítá se obsah, ne počet obalů.",
            en: "His one fund holds thousands of companies from every industry. It is the contents that count, not the number of wrappers.",
          },
        },
        {
          text: { cs: "Dcera", en: "The daughter’s" },
          explanation: {
            cs: "Ve všech třech fondech má na předních místech stejných pár firem.",
            en: "The same few companies sit at the top of all three of her funds.",
          },
        },
        {
          text: { cs: "Oba stejně", en: "Both the same" },
          explanation: {
            cs: "Kdyby se přestalo dařit technologiím, ona to pocítí mnohem víc.",
            en: "If technology stumbled, she would feel it far more.",
          },
        },
      ],
    },
    {
      kind: "picture",
      title: { cs: "Když padá celý trh", en: "When the whole market falls" },
      text: {
        cs: "Na tržní riziko pomáhá jen přidat něco jiného než akcie. V roce 2008 dluhopisy rostly a pád z velké části ztlumily. Spolehnout se na to nedá vždy: v roce 2022 kleslo obojí a stejná směs ztratila {mixLoss2022Percent}.",
        en: "The only help against market risk is to add something other than shares. In 2008 bonds rose and absorbed much of the fall. You cannot always rely on that: in 2022 both dropped, and the same mix lost {mixLoss2022Percent}.",
      },
      visual: {
        kind: "bars",
        unit: "percent",
        items: [
          { label: { cs: "2008: jen akcie", en: "2008: only shares" }, value: year2008.equityReturnPercent },
          {
            label: { cs: "2008: půl na půl", en: "2008: half and half" },
            value: calculateMixReturn(year2008, 50),
          },
          {
            label: { cs: "2008: jen dluhopisy", en: "2008: only bonds" },
            value: year2008.bondReturnPercent,
            tone: "success",
          },
        ],
      },
      sourceIds: ["marketHistory"],
    },
    {
      kind: "takeaways",
      points: [
        {
          cs: "Žádná firma by neměla být tak velkou částí úspor, aby vám její krach změnil život.",
          en: "No company should be so large a part of your savings that its failure changes your life.",
        },
        {
          cs: "Rozkládejte mezi firmy, obory, země i druhy investic.",
          en: "Spread across companies, industries, countries and kinds of investment.",
        },
        {
          cs: "Jeden široký fond udělá víc než pět podobných.",
          en: "One broad fund does more than five similar ones.",
        },
      ],
    },
  ],
  quiz: [
    {
      id: "what-it-protects",
      kind: "sort",
      prompt: {
        cs: "Držíte fond akcií celého světa. Před čím vás rozložení ochrání?",
        en: "You hold an all-world share fund. What does being so widely spread protect you from?",
      },
      groups: [
        { cs: "Ochrání", en: "It protects me" },
        { cs: "Neochrání", en: "It does not" },
      ],
      items: [
        {
          text: { cs: "Účetní podvod v jedné firmě", en: "Accounting fraud at one company" },
          groupIndex: 0,
          explanation: { cs: "Týká se zlomku vašich peněz.", en: "It touches a sliver of your money." },
        },
        {
          text: { cs: "Celosvětová recese", en: "A worldwide recession" },
          groupIndex: 1,
          explanation: { cs: "Klesá skoro všechno najednou.", en: "Nearly everything falls together." },
        },
        {
          text: { cs: "Krize v jedné menší zemi", en: "A crisis in one small country" },
          groupIndex: 0,
          explanation: { cs: "Ostatní země ji vyváží.", en: "The other countries outweigh it." },
        },
        {
          text: { cs: "Panika na všech burzách", en: "Panic on every exchange" },
          groupIndex: 1,
          explanation: {
            cs: "To je tržní riziko. Pomůže čas, rezerva a dluhopisy.",
            en: "That is market risk. Time, a reserve and bonds are what help.",
          },
        },
      ],
    },
    {
      id: "employer-shares",
      kind: "choice",
      prompt: {
        cs: "Pracujete v bance a polovinu úspor máte v jejích akciích. Kam s dalšími penězi, abyste riziko snížili nejvíc?",
        en: "You work at a bank and hold half your savings in its shares. Where should new money go to cut your risk most?",
      },
      options: [
        {
          text: { cs: "Do akcií jiné české banky", en: "Another Czech bank’s shares" },
          explanation: {
            cs: "Jiné logo, ale stejný obor i země.",
            en: "A different logo, but the same industry and country.",
          },
        },
        {
          text: { cs: "Do fondu evropských bank", en: "A European banks fund" },
          explanation: {
            cs: "Firem je víc, ale bankovní krize zasáhne je i vaši práci.",
            en: "More companies, but a banking crisis hits them all, and your job too.",
          },
        },
        {
          text: { cs: "Do fondu světových akcií", en: "An all-world share fund" },
          isCorrect: true,
          explanation: {
            cs: "Nejméně závisí na tom, co vás už živí.",
            en: "It depends least on what already pays your wage.",
          },
        },
      ],
    },
    {
      id: "four-shares",
      kind: "estimate",
      prompt: {
        cs: "Máte 200 000 Kč rovným dílem ve čtyřech akciích. Jedna ztratí 80 %, ostatní se nepohnou. O kolik přijdete?",
        en: "You have 200,000 CZK split equally among four shares. One loses 80% and the rest stand still. How much do you lose?",
      },
      unit: "czk",
      min: 0,
      max: 200_000,
      step: 5_000,
      answer: percentOf(200_000 / 4, 80),
      tolerance: 5_000,
      explanation: {
        cs: "Osmdesát procent z jedné čtvrtiny je pětina všeho. Čtyři akcie jsou pořád málo.",
        en: "Eighty per cent of one quarter is a fifth of everything. Four shares are still too few.",
      },
    },
    {
      id: "lagging-part",
      kind: "choice",
      prompt: {
        cs: "Ve vašem širokém portfoliu letos jedna oblast klesá, zatímco ostatní rostou. Co to znamená?",
        en: "In your broad portfolio one region is falling this year while the others rise. What does that mean?",
      },
      options: [
        {
          text: { cs: "Tu oblast je třeba prodat", en: "That region should be sold" },
          explanation: {
            cs: "Vítězové se střídají. Zbyla by vám sázka na ty loňské.",
            en: "Winners take turns. You would be left betting on last year’s.",
          },
        },
        {
          text: { cs: "Rozložení funguje, jak má", en: "Diversification is working" },
          isCorrect: true,
          explanation: {
            cs: "Co vždy roste společně, to společně i padá.",
            en: "Things that always rise together also fall together.",
          },
        },
        {
          text: { cs: "Portfolio je špatně složené", en: "The portfolio is badly built" },
          explanation: {
            cs: "V rozloženém portfoliu vždycky něco zaostává.",
            en: "In a well-spread portfolio something is always lagging.",
          },
        },
      ],
    },
  ],
  nextStep: {
    label: { cs: "Zkontrolovat ochranu majetku", en: "Check your property cover" },
    text: {
      cs: "Byt ani auto rozložit nejde. U nich dělá stejnou službu pojištění.",
      en: "You cannot spread a flat or a car. Insurance does that job for them.",
    },
    href: "/health/propertyProtection",
  },
};
