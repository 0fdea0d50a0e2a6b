import type { LessonSource } from "@/content/learn/types";
import { applyReturns } from "@/shared/learn/tools";

const stakeCzk = 10_000;

/** The expected balance after staking everything `roundCount` times at odds of 1.9 on a 50 % chance. */
function calculateExpectedBalance(roundCount: number): number {
  return applyReturns(stakeCzk, Array(roundCount).fill(-5));
}

export const savingInvestingGambling: LessonSource = {
  id: "saving-investing-gambling",
  title: { cs: "Spoření, investice, nebo sázka?", en: "Saving, investing or gambling?" },
  summary: { cs: "Jedna otázka je od sebe spolehlivě odliší.", en: "One question tells them apart." },
  values: { stakeCzk },
  cards: [
    {
      kind: "situation",
      icon: "sports-bar",
      title: { cs: "Tři investoři u jednoho stolu", en: "Three investors at one table" },
      text: {
        cs: "Po čtvrtečním florbalu přijde řeč na peníze. Ondra říká, že investuje: má termínovaný vklad. Katka taky: každý měsíc posílá dva tisíce do fondu světových akcií. A Filip samozřejmě také: včera koupil kryptoměnu, o které psali na internetu, a do pondělí ji chce prodat za dvojnásobek.\n\nVšichni používají stejné slovo, ale každý dělá něco úplně jiného. Nic z toho není zakázané. Problém nastane, teprve když si myslíte, že děláte jedno, a ve skutečnosti děláte druhé.",
        en: "After Thursday’s floorball the talk turns to money. Ondra says he invests: he has a term deposit. Katka says the same: she sends two thousand a month to a global share fund. And so, of course, does Filip: yesterday he bought a crypto coin that he read about online, and he plans to sell it for double by Monday.\n\nAll three use the same word for quite different things. None of them is forbidden. Trouble starts only when you believe you are doing one and are really doing another.",
      },
    },
    {
      kind: "idea",
      title: { cs: "Odkud se berou peníze navíc?", en: "Where does the extra money come from?" },
      text: {
        cs: "Při spoření vám banka platí předem známý úrok a vklad vrátí celý. [Investice](investment) znamená, že vaše peníze někde pracují: firma z nich vyrábí, v bytě někdo bydlí. [Výnos](return) je podíl na této práci a jistý není.\n\nPři sázce nebo [spekulaci](speculation) nic nového nevzniká. Vyděláte jen tehdy, když někdo jiný prohraje nebo zaplatí víc než vy. Pořadatel si přitom vezme svůj díl pokaždé.",
        en: "When you save, a bank pays an agreed rate and returns your whole deposit. An [investment](investment) puts your money to work: a company makes things with it, or someone lives in the flat. Your [return](return) is a share of that work, and it is not certain.\n\nA bet or a [speculation](speculation) creates nothing new. You gain only if someone else loses, or pays more than you did. The organiser takes a cut either way.",
      },
      keyPoint: {
        cs: "Zeptejte se: vydělávalo by to, i kdybych to deset let nesměl prodat?",
        en: "Ask yourself: would this earn anything if I could not sell it for ten years?",
      },
    },
    {
      kind: "sort",
      title: { cs: "Co je co", en: "Which is which?" },
      text: {
        cs: "Nerozhoduje název produktu, ale to, na čem výsledek závisí.",
        en: "Ignore the name of the product and ask what the outcome depends on.",
      },
      groups: [
        { cs: "Spoření", en: "Saving" },
        { cs: "Investice", en: "Investing" },
        { cs: "Sázka", en: "Gambling" },
      ],
      items: [
        {
          text: { cs: "Termínovaný vklad na rok", en: "A one-year term deposit" },
          groupIndex: 0,
          explanation: {
            cs: "Předem víte, kolik a kdy dostanete.",
            en: "You know in advance what you get and when.",
          },
        },
        {
          text: {
            cs: "Fond tisíce firem na dvacet let",
            en: "A fund of a thousand companies, for twenty years",
          },
          groupIndex: 1,
          explanation: {
            cs: "Výnos stojí na tom, že firmy dlouhodobě vydělávají.",
            en: "The return rests on companies making profits over time.",
          },
        },
        {
          text: {
            cs: "Stejný fond do pátku, protože čekáte dobré zprávy",
            en: "The same fund until Friday, as you expect good news",
          },
          groupIndex: 2,
          explanation: {
            cs: "Za pár dní firmy skoro nic nevydělají. Hádáte náladu ostatních.",
            en: "Companies earn next to nothing in a few days. You are guessing other people’s mood.",
          },
        },
        {
          text: { cs: "Garáž, kterou pronajímáte", en: "A garage you rent out" },
          groupIndex: 1,
          explanation: {
            cs: "Nese nájem, i když ji nikdy neprodáte.",
            en: "It brings in rent even if you never sell.",
          },
        },
        {
          text: { cs: "Nová kryptoměna od influencera", en: "An influencer’s new crypto coin" },
          groupIndex: 2,
          explanation: {
            cs: "Nic nevyrábí. Potřebujete někoho, kdo ji koupí dráž.",
            en: "It produces nothing. You need someone to buy it for more.",
          },
        },
        {
          text: { cs: "Tisícovka měsíčně na spořicí účet", en: "A thousand a month into a savings account" },
          groupIndex: 0,
          explanation: {
            cs: "Částka nekolísá, jen nemusí stačit na inflaci.",
            en: "The balance never falls, though it may lag behind inflation.",
          },
        },
      ],
    },
    {
      kind: "example",
      title: { cs: "Proč sázkaři čas škodí", en: "Why time is against the gambler" },
      text: {
        cs: "Na vyrovnaný zápas vypíše kancelář kurz 1,9 na obě strany. Z každé vsazené stovky se tak v průměru vrátí 95 korun. Začněte s částkou {stakeCzk} a v každém kole prosázejte po malých tiketech vše, co máte.",
        en: "On an even match a bookmaker offers odds of 1.9 on each side, so every hundred staked returns 95 on average. Start with {stakeCzk} and, in each round, spread everything you have over many small bets.",
      },
      rows: [
        { label: { cs: "Po prvním kole", en: "After one round" }, value: calculateExpectedBalance(1) },
        { label: { cs: "Po deseti kolech", en: "After ten rounds" }, value: calculateExpectedBalance(10) },
        {
          label: { cs: "Po padesáti v průměru zbude", en: "Left after fifty, on average" },
          value: calculateExpectedBalance(50),
        },
      ],
      conclusion: {
        cs: "Jeden večer může dopadnout jakkoli, ale opakování nakonec ukáže průměr. U rozložené investice pracuje stejná matematika pro vás, protože její průměr byl dosud kladný.",
        en: "One evening can go either way, but repetition brings out the average. With a well-spread investment the same arithmetic works for you, because its average has so far been positive.",
      },
    },
    {
      kind: "mistake",
      title: { cs: "Výhra není důkaz", en: "A win is no proof" },
      quote: { cs: "Filip na tom vydělal, takže to funguje.", en: "Filip made money on it, so it works." },
      text: {
        cs: "O výhrách se v hospodě mluví, o prohrách se mlčí. Slyšíte proto jen vybraný vzorek. Rychlý první zisk je navíc zrádný, protože svádí vsadit podruhé víc. Jestli vás spekulování baví, plaťte ho z peněz na zábavu a předem si určete strop.",
        en: "People talk about their wins in the pub and keep quiet about their losses, so you hear a hand-picked sample. An early win is treacherous too, because it tempts you to stake more next time. If you enjoy speculating, pay for it from your fun money and set a limit beforehand.",
      },
    },
    {
      kind: "guess",
      title: { cs: "A co opatrný Ondra?", en: "And what about careful Ondra?" },
      text: {
        cs: "Ondrovi je třicet a na termínovaném vkladu chce nechat všechno, i peníze na penzi. Říká, že jako jediný u stolu nic neriskuje. Co mu hrozí nejvíc?",
        en: "Ondra is thirty and plans to keep everything in term deposits, his retirement money included. He says he is the only one at the table who risks nothing. What is his biggest danger?",
      },
      options: [
        {
          text: { cs: "Že ho předběhnou ceny", en: "That prices outrun him" },
          isCorrect: true,
          explanation: {
            cs: "Úrok po zdanění často nestačí na inflaci. Za pětatřicet let tak může mít všechny své koruny, a přesto málo.",
            en: "Interest after tax often lags behind inflation. In thirty-five years he may have all his koruna and still too little.",
          },
        },
        {
          text: { cs: "Že jeho banka zkrachuje", en: "That his bank goes under" },
          explanation: {
            cs: "Stát se to může, ale vklady jsou do zákonného limitu pojištěné.",
            en: "It can happen, but deposits are insured up to a legal limit.",
          },
        },
        {
          text: { cs: "Že spadne burza", en: "That shares crash" },
          explanation: { cs: "Ta se vkladu netýká.", en: "That does not touch a deposit." },
        },
      ],
    },
    {
      kind: "picture",
      title: { cs: "Každé má svou práci", en: "Each has its own job" },
      text: {
        cs: "Většina domácností potřebuje spoření i investice zároveň, každé na jiné peníze. Bez sázek se obejde každá.",
        en: "Most households need both saving and investing, each for different money. Every household can do without gambling.",
      },
      visual: {
        kind: "comparison",
        items: [
          {
            label: { cs: "Spoření", en: "Saving" },
            icon: "savings",
            tone: "primary",
            points: [
              { cs: "Na rezervu a nejbližší roky", en: "For the reserve and the next few years" },
              { cs: "Hrozí mu inflace", en: "Its enemy is inflation" },
            ],
          },
          {
            label: { cs: "Investice", en: "Investing" },
            icon: "park",
            tone: "success",
            points: [
              { cs: "Na vzdálené cíle", en: "For distant goals" },
              { cs: "Hrozí jí propady, i mnohaleté", en: "It can fall, sometimes for years" },
            ],
          },
          {
            label: { cs: "Sázka", en: "Gambling" },
            icon: "casino",
            tone: "error",
            points: [
              { cs: "Nanejvýš pro zábavu", en: "For fun at most" },
              { cs: "Hrozí ztráta všeho", en: "You can lose everything" },
            ],
          },
        ],
      },
    },
    {
      kind: "takeaways",
      points: [
        {
          cs: "Spoření peníze uchovává, investice je nechává pracovat, sázka je jen přesouvá.",
          en: "Saving keeps money, investing puts it to work, and gambling only moves it around.",
        },
        {
          cs: "I z dobré investice uděláte sázku, když ji koupíte na pár dní.",
          en: "Even a good investment becomes a bet if you hold it for a few days.",
        },
        {
          cs: "Když neumíte říct, odkud se výnos bere, nedávejte tam peníze, které potřebujete.",
          en: "If you cannot say where the return comes from, do not put in money you need.",
        },
      ],
    },
  ],
  quiz: [
    {
      id: "best-question",
      kind: "choice",
      prompt: {
        cs: "Kolega vám nabízí „skvělou příležitost“. Která otázka o ní prozradí nejvíc?",
        en: "A colleague offers you a “great opportunity”. Which question tells you most about it?",
      },
      options: [
        {
          text: { cs: "O kolik to vyrostlo za měsíc?", en: "How much did it rise last month?" },
          explanation: {
            cs: "Za měsíc může vyrůst cokoli, i věc bez hodnoty.",
            en: "Anything can rise for a month, even something worthless.",
          },
        },
        {
          text: { cs: "Z čeho se ten výnos platí?", en: "What pays for the return?" },
          isCorrect: true,
          explanation: {
            cs: "Zisk, úrok nebo nájem ukazují na investici. Noví kupci na sázku.",
            en: "Profit, interest or rent point to an investment. New buyers point to a bet.",
          },
        },
        {
          text: { cs: "Kdo další už v tom je?", en: "Who else is in on it?" },
          explanation: {
            cs: "Dav se umí mýlit stejně jako jednotlivec.",
            en: "A crowd can be as wrong as one person.",
          },
        },
      ],
    },
    {
      id: "lottery-cost",
      kind: "estimate",
      prompt: {
        cs: "Loterie vrací na výhrách polovinu vkladů. Sázíte 200 Kč týdně. O kolik v průměru přijdete za deset let?",
        en: "A lottery pays out half of its takings. You play for 200 CZK a week. How much do you lose over ten years, on average?",
      },
      unit: "czk",
      min: 0,
      max: 150_000,
      step: 1_000,
      answer: (200 * 52 * 10) / 2,
      tolerance: 8_000,
      explanation: {
        cs: "Za 520 týdnů vsadíte přes sto tisíc a zpět se v průměru vrátí polovina. Většině lidí ještě méně, protože průměr zvedá pár velkých výher.",
        en: "Over 520 weeks you stake more than a hundred thousand and get half back on average. Most people get less, since a few jackpots lift the average.",
      },
    },
    {
      id: "earns-unsold",
      kind: "sort",
      prompt: {
        cs: "Co může vydělávat, i když to deset let neprodáte?",
        en: "What can earn money even if you do not sell it for ten years?",
      },
      groups: [
        { cs: "Vydělává samo", en: "Earns by itself" },
        { cs: "Potřebuje kupce", en: "Needs a buyer" },
      ],
      items: [
        {
          text: { cs: "Podíl v pivovaru", en: "A stake in a brewery" },
          groupIndex: 0,
          explanation: {
            cs: "Pivovar vaří, prodává a dělí se o zisk.",
            en: "The brewery brews, sells and shares out its profit.",
          },
        },
        {
          text: { cs: "Limitovaná edice tenisek", en: "Limited-edition trainers" },
          groupIndex: 1,
          explanation: {
            cs: "V krabici nic nevydělají. Záleží jen na módě.",
            en: "They earn nothing in their box. It all depends on fashion.",
          },
        },
        {
          text: { cs: "Pole pronajaté družstvu", en: "A field leased to a farm" },
          groupIndex: 0,
          explanation: { cs: "Každý rok z něj dostanete zaplaceno.", en: "It pays you rent every year." },
        },
        {
          text: { cs: "Dolary v obálce", en: "Dollars in an envelope" },
          groupIndex: 1,
          explanation: {
            cs: "Vyděláte, jen když za ně někdo dá víc korun.",
            en: "You gain only if someone pays more koruna for them.",
          },
        },
      ],
    },
    {
      id: "winning-streak",
      kind: "choice",
      prompt: {
        cs: "Třikrát po sobě jste uhodli, kam se akcie pohne do druhého dne. Co z toho plyne?",
        en: "Three times running, you have guessed which way a share would move by the next day. What does that tell you?",
      },
      options: [
        {
          text: { cs: "Nic, to se stává i náhodou", en: "Nothing; it could be luck" },
          isCorrect: true,
          explanation: {
            cs: "Tři hody mincí po sobě uhodne každý osmý člověk.",
            en: "One person in eight calls three coin tosses in a row.",
          },
        },
        {
          text: { cs: "Mám talent a můžu přidat", en: "I have a gift and can stake more" },
          explanation: {
            cs: "Tři pokusy talent od štěstí neodliší.",
            en: "Three tries cannot tell skill from luck.",
          },
        },
        {
          text: { cs: "Příště se skoro jistě spletu", en: "I am now due to be wrong" },
          explanation: {
            cs: "Náhoda nemá paměť. Šance je pořád zhruba poloviční.",
            en: "Chance has no memory. The odds are still about even.",
          },
        },
      ],
    },
  ],
  nextStep: {
    label: { cs: "Zjistit, kolik vám zbývá", en: "See what you have left" },
    text: {
      cs: "Spořit i investovat se dá jen z toho, co neutratíte.",
      en: "You can only save or invest what you do not spend.",
    },
    href: "/health/savings",
  },
};
