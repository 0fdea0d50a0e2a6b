import type { LessonSource } from "@/content/learn/types";
import { percentOf } from "@/shared/core/money";
import { applyReturns } from "@/shared/learn/tools";

const purchaseCzk = applyReturns(50_000, [14]);
const buybackCzk = applyReturns(50_000, [-5]);

function calculateCrashLoss(stakePercent: number): number {
  return percentOf(percentOf(400_000, stakePercent), 75);
}

export const goldAndCrypto: LessonSource = {
  id: "gold-and-crypto",
  title: { cs: "Zlato a kryptoměny", en: "Gold and crypto" },
  summary: {
    cs: "Co čekat od věcí, které samy nic nevydělávají.",
    en: "What to expect from things that earn nothing by themselves.",
  },
  values: { breakEvenPercent: (100 * (purchaseCzk - buybackCzk)) / buybackCzk },
  cards: [
    {
      kind: "situation",
      icon: "cake",
      title: { cs: "Spor nad dortem", en: "An argument over the cake" },
      text: {
        cs: "Na rodinné oslavě sedí Lenka mezi dědou a bratrancem. Dědovi rodiče přišli o úspory při měnové reformě, a tak věří jen zlatým mincím ve skříni. Bratranec Kuba má všechno v bitcoinu a zlato považuje za přežitek.\n\nHádají se celé odpoledne, přestože říkají skoro totéž: státní peníze se dají kdykoli dotisknout, a tak má cenu jen to, čeho je málo. Lenka má investováno 400 000 Kč a cestou domů přemýšlí, jestli jí něco neutíká.",
        en: "At a family party Lenka sits between her grandfather and her cousin. Grandpa’s parents lost their savings in a currency reform, so he trusts only the gold coins in his wardrobe. Cousin Kuba has everything in bitcoin and thinks that gold is a relic.\n\nThey argue all afternoon, although they are saying almost the same thing: the state can always print more money, so only scarce things keep their value. Lenka has 400,000 CZK invested, and on the way home she wonders whether she is missing out.",
      },
    },
    {
      kind: "idea",
      title: { cs: "Odkud by se vzal výnos?", en: "Where would the return come from?" },
      text: {
        cs: "Firma vytváří zisk, dlužník platí úrok a nájemník nájem. Mince bude i za třicet let jedna mince. Vyděláte na ní jen tehdy, když někdo další zaplatí víc, a proto se těžko pozná, kdy je drahá.\n\n[Investiční zlato](investment-gold) má za sebou tisíce let důvěry a v některých krizích zdražilo. Mezi lety 1980 a 2001 ale v dolarech ztratilo {@goldFallPercent} a na starou cenu se vrátilo až po {@goldRecoveryYears} letech, inflaci nepočítaje.\n\n[Kryptoměny](crypto) mají historii krátkou. Bitcoin některým lidem přinesl jmění, po vrcholech z let 2013, 2017 a 2021 však pokaždé spadl nejméně o {@bitcoinFallPercent}. Mnoho jiných mincí zaniklo úplně.",
        en: "A company makes a profit, a borrower pays interest and a tenant pays rent. A coin will still be one coin in thirty years. You gain only if someone else pays more for it, which makes it hard to tell when it is expensive.\n\n[Investment gold](investment-gold) has thousands of years of trust behind it and has risen in some crises. But from 1980 to 2001 it lost {@goldFallPercent} in dollars, and it took {@goldRecoveryYears} years to regain its old price, even before inflation.\n\n[Crypto](crypto) has a short history. Bitcoin has made some people a fortune, yet after its peaks of 2013, 2017 and 2021 it fell by at least {@bitcoinFallPercent} each time. Many other coins have vanished altogether.",
      },
      visual: {
        kind: "comparison",
        items: [
          {
            label: { cs: "Zlato", en: "Gold" },
            icon: "toll",
            tone: "warning",
            points: [
              { cs: "Může se hýbat jinak než akcie", en: "Can move differently from shares" },
              { cs: "Platíte přirážku a úschovu", en: "You pay a mark-up and storage" },
            ],
          },
          {
            label: { cs: "Kryptoměny", en: "Crypto" },
            icon: "currency-bitcoin",
            tone: "primary",
            points: [
              { cs: "V panice mohou padat s akciemi", en: "Can fall with shares in a panic" },
              { cs: "Chybný převod nejde vrátit", en: "A wrong transfer cannot be undone" },
            ],
          },
        ],
      },
      keyPoint: {
        cs: "Vzácnost sama cenu nezaručí. Někdo tu věc musí dál chtít.",
        en: "Scarcity alone guarantees no price. Somebody has to keep wanting the thing.",
      },
    },
    {
      kind: "example",
      title: { cs: "Ztráta hned u pultu", en: "A loss before you leave the shop" },
      text: {
        cs: "Prodejce zlato prodává dráž, než ho vykupuje, a u drobných slitků bývá toto [cenové rozpětí](spread) největší. Řekněme, že za kov v hodnotě 50 000 Kč chce přirážku 14 % a zpět ho bere se srážkou 5 %.",
        en: "A dealer sells gold for more than he pays for it, and this [spread](spread) tends to be widest on tiny bars. Say that he adds 14% to metal worth 50,000 CZK, and buys it back at 5% below its value.",
      },
      rows: [
        { label: { cs: "Zaplatíte", en: "You pay" }, value: purchaseCzk },
        { label: { cs: "Týž den prodáte za", en: "The same day it sells for" }, value: buybackCzk },
        { label: { cs: "Rozdíl", en: "The difference" }, value: purchaseCzk - buybackCzk },
      ],
      conclusion: {
        cs: "Zlato musí zdražit o {breakEvenPercent}, abyste byli na nule. Ptejte se proto vždy na výkupní cenu a dejte pozor na spoření do zlata s poplatkem placeným předem.",
        en: "Gold has to rise by {breakEvenPercent} for you to break even. So always ask for the buy-back price, and beware of gold savings plans with a fee paid up front.",
      },
    },
    {
      kind: "mistake",
      title: { cs: "Poražení na oslavách mlčí", en: "Losers keep quiet at parties" },
      quote: { cs: "Každý, koho znám, na kryptu vydělal.", en: "Everyone I know has made money on crypto." },
      text: {
        cs: "Přesněji každý, kdo o tom mluví. Kdo koupil na vrcholu nebo vsadil na minci, která zmizela, se u dortu nechlubí. Tomu se říká [klam přeživších](survivorship-bias). Cena navíc není jediné riziko. Kryptoburza může padnout a pojištění vkladů se na ni nevztahuje. A když si mince držíte sami a ztratíte [soukromý klíč](private-key), nové heslo vám nikdo nepošle.",
        en: "Everyone who talks about it, that is. People who bought at the top or backed a coin that vanished do not boast over the cake. This is called [survivorship bias](survivorship-bias). Nor is price the only risk. A crypto exchange can fail, and deposit insurance does not cover it. And if you hold the coins yourself and lose the [private key](private-key), nobody will send you a new password.",
      },
    },
    {
      kind: "picture",
      title: { cs: "Rozhoduje dávka", en: "The dose makes the poison" },
      text: {
        cs: "Lenka nemusí rozsoudit, kdo má pravdu. Stačí, když si vybere částku, u které se smí mýlit. Takto by její portfolio zasáhl pád sázky o tři čtvrtiny.\n\nPár procent zabolí, ale plán nezničí, a případný velký růst bude i tak znát. Naprosto v pořádku je také nula. K dobrému portfoliu zlato ani kryptoměny nepotřebujete.",
        en: "Lenka does not have to settle who is right. She only has to choose an amount she can afford to be wrong about. Here is what her portfolio would lose if the bet fell by three quarters.\n\nA few per cent would hurt without wrecking her plan, and a big rise would still be felt. Zero is perfectly fine too. A good portfolio needs neither gold nor crypto.",
      },
      visual: {
        kind: "bars",
        unit: "czk",
        items: [
          {
            label: { cs: "Ztráta při podílu 3 %", en: "Loss with a 3% stake" },
            value: calculateCrashLoss(3),
          },
          {
            label: { cs: "Ztráta při podílu 20 %", en: "Loss with a 20% stake" },
            value: calculateCrashLoss(20),
            tone: "warning",
          },
          {
            label: { cs: "Ztráta při podílu 100 %", en: "Loss with a 100% stake" },
            value: calculateCrashLoss(100),
            tone: "error",
          },
        ],
      },
    },
    {
      kind: "tool",
      toolId: "speculation",
      title: { cs: "Najděte svou dávku", en: "Find your dose" },
      text: {
        cs: "Nechte cenu spadnout a ubírejte podíl, dokud nedojdete ke ztrátě, kterou byste dokázali doma v klidu oznámit.",
        en: "Let the price collapse, then cut the stake until you reach a loss you could calmly announce at home.",
      },
    },
    {
      kind: "idea",
      title: { cs: "I krypto se daní", en: "Crypto is taxed too" },
      text: {
        cs: "Prodej kryptoměn je osvobozený, držíte-li je déle než {@cryptoTimeTestYears} roky, a to do {@cryptoExemptionCapCzk} příjmů ročně. Druhou cestou jsou roční tržby do {@cryptoValueTestCzk}; ta ale neplatí pro některé mince navázané na běžnou měnu. Za prodej se počítá i směna jedné mince za jinou nebo placení kryptem.",
        en: "A sale of crypto is exempt if you held it for more than {@cryptoTimeTestYears} years, up to {@cryptoExemptionCapCzk} of proceeds a year. The other route is yearly proceeds within {@cryptoValueTestCzk}, though that excludes some coins pegged to an ordinary currency. Swapping one coin for another, or paying with crypto, also counts as a sale.",
      },
      keyPoint: {
        cs: "Záznam o každém obchodu si veďte od prvního dne.",
        en: "Keep a record of every trade from the first day.",
      },
    },
    {
      kind: "takeaways",
      points: [
        {
          cs: "Zlato ani bitcoin nic nevyplácejí. Výnos závisí jen na příštím kupci.",
          en: "Neither gold nor bitcoin pays anything. Your return depends only on the next buyer.",
        },
        {
          cs: "Před nákupem zjistěte, za kolik a komu prodáte.",
          en: "Before you buy, find out who will buy it back and for how much.",
        },
        {
          cs: "Vsaďte jen tolik, o kolik můžete přijít, a nikdy rezervu ani půjčené peníze.",
          en: "Stake only what you can afford to lose, and never your reserve or borrowed money.",
        },
      ],
    },
  ],
  quiz: [
    {
      id: "crypto-sale",
      kind: "sort",
      prompt: {
        cs: "Co se u kryptoměn pro účely daně počítá jako prodej?",
        en: "For tax purposes, which of these counts as selling crypto?",
      },
      groups: [
        { cs: "Je to prodej", en: "A sale" },
        { cs: "Není", en: "Not a sale" },
      ],
      items: [
        {
          text: { cs: "Vyměním bitcoin za jinou minci", en: "I swap bitcoin for another coin" },
          groupIndex: 0,
          explanation: {
            cs: "I směna je příjem, přestože jste žádné koruny neviděli.",
            en: "A swap is income too, even though you never saw any koruna.",
          },
        },
        {
          text: { cs: "Pošlu mince z burzy do své peněženky", en: "I move coins to my own wallet" },
          groupIndex: 1,
          explanation: {
            cs: "Majitel se nemění, takže žádný příjem nevzniká.",
            en: "The owner has not changed, so there is no income.",
          },
        },
        {
          text: { cs: "Zaplatím bitcoinem za notebook", en: "I pay for a laptop in bitcoin" },
          groupIndex: 0,
          explanation: {
            cs: "Minci jste vlastně prodali za cenu notebooku.",
            en: "In effect, you sold the coins for the price of the laptop.",
          },
        },
        {
          text: { cs: "Cena mých mincí se zdvojnásobí", en: "My coins double in price" },
          groupIndex: 1,
          explanation: { cs: "Samotný růst ceny se nedaní.", en: "A rise in price is not taxed by itself." },
        },
      ],
    },
    {
      id: "portfolio-impact",
      kind: "estimate",
      prompt: {
        cs: "Z 600 000 Kč máte 5 % v kryptoměně a ta spadne o 80 %. O kolik přijdete?",
        en: "You have 5% of 600,000 CZK in a coin, and it falls by 80%. How much do you lose?",
      },
      unit: "czk",
      min: 0,
      max: 120_000,
      step: 2_000,
      answer: percentOf(percentOf(600_000, 5), 80),
      tolerance: 4_000,
      explanation: {
        cs: "V sázce bylo 30 000 Kč. I takto hluboký pád ubere z celku jen čtyři procenta.",
        en: "The stake was 30,000 CZK. Even a fall this deep takes only four per cent of the whole.",
      },
    },
    {
      id: "grown-stake",
      kind: "choice",
      prompt: {
        cs: "Pro krypto jste si určili strop 5 %. Po prudkém růstu tvoří 20 % portfolia. Co odpovídá vašemu plánu?",
        en: "You capped crypto at 5%. After a surge it is 20% of your portfolio. What fits your plan?",
      },
      options: [
        {
          text: { cs: "Ověřit daň a část prodat", en: "Check the tax and sell part" },
          isCorrect: true,
          explanation: {
            cs: "Vrátíte se k riziku, které jste zvolili s chladnou hlavou.",
            en: "You return to the risk you chose with a cool head.",
          },
        },
        {
          text: { cs: "Přikoupit, když se tak daří", en: "Buy more while it is going well" },
          explanation: {
            cs: "Minulý růst nic neslibuje a sázka už je čtyřnásobná.",
            en: "The past rise promises nothing, and the stake is already four times your cap.",
          },
        },
        {
          text: { cs: "Nechat být, hraji jen o zisk", en: "Leave it, as only profit is at stake" },
          explanation: {
            cs: "I zisk jsou vaše peníze. Pád by teď zasáhl pětinu portfolia.",
            en: "Profit is your money too. A crash would now hit a fifth of your portfolio.",
          },
        },
      ],
    },
    {
      id: "compare-dealers",
      kind: "order",
      prompt: {
        cs: "Tři prodejci nabízejí zlatou minci. Seřaďte je od toho, u kterého budete nejdřív na nule.",
        en: "Three dealers offer a gold coin. Order them by where you would break even soonest.",
      },
      items: [
        {
          text: { cs: "Prodej 21 000 Kč, výkup 20 000 Kč", en: "Sells at 21,000 CZK, buys at 20,000 CZK" },
          explanation: { cs: "Stačí růst o dvacetinu.", en: "A rise of one twentieth is enough." },
        },
        {
          text: { cs: "Prodej 20 700 Kč, výkup 18 000 Kč", en: "Sells at 20,700 CZK, buys at 18,000 CZK" },
          explanation: {
            cs: "Nejnižší cenovka, ale potřebujete růst o 15 %.",
            en: "The lowest price tag, but you need a rise of 15%.",
          },
        },
        {
          text: { cs: "Prodej 25 000 Kč, výkup 20 000 Kč", en: "Sells at 25,000 CZK, buys at 20,000 CZK" },
          explanation: {
            cs: "Zlato by muselo zdražit o čtvrtinu.",
            en: "Gold would have to rise by a quarter.",
          },
        },
      ],
    },
  ],
  nextStep: {
    label: { cs: "Sepsat si plán", en: "Write your plan" },
    text: {
      cs: "Strop pro sázky si poznamenejte dřív, než přijde další rodinná oslava.",
      en: "Note down your cap on bets before the next family party.",
    },
    href: "/learn/lesson/your-plan",
  },
};
