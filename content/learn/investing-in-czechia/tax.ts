import { TOOL_REFERENCE } from "@/content/learn/figures";
import type { LessonSource } from "@/content/learn/types";
import { calculateSaleTax } from "@/shared/learn/tools";

const { limits } = TOOL_REFERENCE;
const sale = { proceedsCzk: 180_000, costCzk: 120_000, heldMonths: 32 };
const { gainCzk, taxCzk } = calculateSaleTax(sale, limits);

export const tax: LessonSource = {
  id: "tax",
  title: { cs: "Daně: časový a hodnotový test", en: "Tax: the time and value tests" },
  summary: {
    cs: "Dvě pravidla, díky kterým trpělivý investor z prodeje daň neplatí.",
    en: "Two rules that let a patient investor sell free of tax.",
  },
  values: { taxCzk },
  cards: [
    {
      kind: "situation",
      icon: "bathtub",
      title: { cs: "Prodej, který mohl počkat", en: "A sale that could have waited" },
      text: {
        cs: "Martina z Třebíče koupila za 120 000 Kč podíly ve fondu. Po dvou letech a osmi měsících mají hodnotu 180 000 Kč a ona za ně chce novou koupelnu. Je listopad, řemeslník může přijít až v dubnu, ale Martina má ráda věci vyřízené. Chce proto všechno prodat ještě dnes.\n\nJejí obchodník ji varovat nemusí a pošle jí celou částku. Daň z prodeje totiž nikdo nestrhává. Spočítat, přiznat a zaplatit ji musí každý sám.",
        en: "Martina from Třebíč bought fund units for 120,000 CZK. Two years and eight months later they are worth 180,000 CZK, and she wants a new bathroom. It is November and the fitter cannot come until April, but Martina likes to get things done. She wants to sell the lot today.\n\nHer broker may give no warning, and will send her the full amount. Nobody deducts tax from a sale. You have to work it out, declare it and pay it yourself.",
      },
    },
    {
      kind: "idea",
      title: { cs: "Dvoje dveře k nulové dani", en: "Two doors to zero tax" },
      text: {
        cs: "Dokud neprodáte, růst ceny se nedaní. Při prodeji akcií, fondů nebo ETF si pak položte dvě otázky.\n\n[Časový test](time-test): drželi jste je **déle než {@timeTestYears} roky**? Pak je prodej osvobozený, ať je jakkoli velký.\n\n[Hodnotový test](value-test): utržili jste za všechny prodané cenné papíry v kalendářním roce **nejvýše {@valueTestCzk}**? Pak nezáleží na tom, jak dlouho jste je měli. Sčítají se prodeje u všech obchodníků dohromady. Obojí platí pro soukromý majetek, ne pro ten v podnikání.",
        en: "A rise in price is not taxed until you sell. When you do sell shares, funds or ETFs, ask two questions.\n\nThe [time test](time-test): did you hold them for **more than {@timeTestYears} years**? If so, the sale is exempt, however large.\n\nThe [value test](value-test): did all the securities you sold in the calendar year fetch **{@valueTestCzk} or less**? If so, it does not matter how long you held them. Sales through all your brokers are added together. Both rules cover private assets, not those of a business.",
      },
      keyPoint: { cs: "Stačí splnit jeden z obou testů.", en: "Passing either test is enough." },
    },
    {
      kind: "example",
      title: { cs: "Kolik stojí spěch", en: "What hurrying costs" },
      text: {
        cs: "Martina by nesplnila ani jeden. Daní se zisk, tedy příjem z prodeje minus [pořizovací cena](acquisition-cost). Základní sazba je {@incomeTaxPercent}; na část velmi vysokých příjmů se použije {@higherIncomeTaxPercent}.",
        en: "Martina would pass neither. Tax falls on the gain: the proceeds minus the [acquisition cost](acquisition-cost). The basic rate is {@incomeTaxPercent}, and {@higherIncomeTaxPercent} applies to the top slice of very high incomes.",
      },
      rows: [
        { label: { cs: "Prodá za", en: "She sells for" }, value: sale.proceedsCzk },
        { label: { cs: "Koupila za", en: "She bought for" }, value: sale.costCzk },
        { label: { cs: "Zisk", en: "Gain" }, value: gainCzk },
        { label: { cs: "Daň", en: "Tax" }, value: taxCzk },
      ],
      conclusion: {
        cs: "K tomu by musela podat daňové přiznání, přestože jí dosud daně vyřizovala účetní v práci.",
        en: "She would also have to file a tax return, although payroll has always dealt with her tax until now.",
      },
    },
    {
      kind: "picture",
      title: { cs: "Stejné podíly, tři různé účty", en: "The same units, three different bills" },
      text: {
        cs: "Martina má dvě zcela legální možnosti, jak nezaplatit nic. Může prodej rozdělit do dvou kalendářních let, nebo počkat, až uplyne lhůta.\n\nČekání ale není bez rizika. Kdyby fond mezitím klesl o desetinu, přijde o víc, než ušetří. U peněz, které na jaře opravdu potřebuje, proto dává větší smysl prostřední cesta. Daň má rozhodnutí doladit, ne ho řídit.",
        en: "Martina has two perfectly legal ways to pay nothing. She can split the sale across two calendar years, or wait until the holding period is up.\n\nWaiting has its own risk. If the fund fell by a tenth in the meantime, she would lose more than she saved. For money she really needs in spring, the middle route makes more sense. Tax should fine-tune a decision, not drive it.",
      },
      visual: {
        kind: "timeline",
        items: [
          {
            icon: "bolt",
            tone: "warning",
            label: { cs: "Všechno v listopadu", en: "Everything in November" },
            detail: { cs: "Daň {taxCzk} a přiznání", en: "Tax of {taxCzk} and a return to file" },
          },
          {
            icon: "call-split",
            tone: "success",
            label: { cs: "Půlka hned, půlka v lednu", en: "Half now, half in January" },
            detail: {
              cs: "Bez daně, vejde-li se každý rok do limitu",
              en: "No tax, if each year stays within the limit",
            },
          },
          {
            icon: "hourglass-bottom",
            tone: "success",
            label: { cs: "Všechno v dubnu", en: "Everything in April" },
            detail: { cs: "Bez daně díky časovému testu", en: "No tax, thanks to the time test" },
          },
        ],
      },
      sourceIds: ["taxExemptions"],
    },
    {
      kind: "tool",
      toolId: "sale-tax",
      sourceIds: ["taxExemptions", "taxRates"],
      title: { cs: "Daní se tento prodej?", en: "Is this sale taxed?" },
      text: {
        cs: "Najděte měsíc, ve kterém daň zmizí. Potom zkuste malý prodej a přidejte k němu další prodeje z téhož roku.\n\nLimit není sleva: jakmile ho překročíte, hodnotový test padá celý.",
        en: "Find the month in which the tax disappears. Then try a small sale and add other sales from the same year.\n\nThe limit is not an allowance: once you pass it, the value test fails altogether.",
      },
    },
    {
      kind: "mistake",
      title: { cs: "Tržba není zisk", en: "Proceeds are not profit" },
      quote: {
        cs: "Vydělal jsem jen dvacet tisíc, takže jsem hluboko pod limitem.",
        en: "I only made twenty thousand, so I’m well under the limit.",
      },
      text: {
        cs: "Limit se vztahuje na všechno, co jste prodejem utržili, včetně vlastních vložených peněz. A prodejem je i to, když peníze necháte u obchodníka a hned za ně koupíte něco jiného, třeba při [rebalancování](rebalancing). Na dividendy se nevztahuje ani jeden test. Z českých se platí [srážková daň](withholding-tax) {@withholdingTaxPercent} od první koruny.",
        en: "The limit applies to everything that the sale brought in, including your own original money. And it is still a sale if you leave the cash with the broker and buy something else at once, as in [rebalancing](rebalancing). Neither test covers dividends. Czech ones bear {@withholdingTaxPercent} [withholding tax](withholding-tax) from the first koruna.",
      },
    },
    {
      kind: "idea",
      title: { cs: "Každý nákup má své hodiny", en: "Every purchase has its own clock" },
      text: {
        cs: "Lhůta neběží od založení účtu, ale od každého nákupu zvlášť. Kdo deset let investuje měsíčně a pak prodá všechno, má starší podíly osvobozené, kdežto ty z posledních {@timeTestYears} let ne.\n\nUkládejte si proto výpisy s datem, počtem kusů a cenou, zvlášť když měníte obchodníka. Pravidla se občas mění, takže si je před větším prodejem ověřte u finanční správy nebo daňového poradce.",
        en: "The period runs from each purchase, not from the day you opened the account. If you invest monthly for ten years and then sell everything, the older units are exempt and those from the last {@timeTestYears} years are not.\n\nSo keep statements that show the date, quantity and price, especially when you change broker. The rules change from time to time, so check them with the tax office or a tax adviser before a large sale.",
      },
      keyPoint: {
        cs: "Před prodejem se podívejte na data nákupů.",
        en: "Look at your purchase dates before you sell.",
      },
      sourceIds: ["taxExemptions"],
    },
    {
      kind: "takeaways",
      points: [
        {
          cs: "Cenné papíry držené déle než {@timeTestYears} roky prodáte bez daně.",
          en: "Securities held for more than {@timeTestYears} years can be sold free of tax.",
        },
        {
          cs: "Bez daně jsou i prodeje do {@valueTestCzk} za rok. Počítá se tržba.",
          en: "Sales totalling up to {@valueTestCzk} a year are tax-free too. It is the proceeds that count.",
        },
        {
          cs: "Jinak daníte zisk a do přiznání ho uvádíte sami.",
          en: "Otherwise the gain is taxed, and you declare it yourself.",
        },
      ],
    },
  ],
  quiz: [
    {
      id: "taxed-or-exempt",
      kind: "sort",
      prompt: {
        cs: "Jde vždy o jediný příjem z investic v daném roce. Daní se?",
        en: "Each is the only investment income of its year. Is it taxed?",
      },
      groups: [
        { cs: "Bez daně", en: "Exempt" },
        { cs: "Daní se", en: "Taxed" },
      ],
      items: [
        {
          text: {
            cs: "Prodej ETF za 900 000 Kč po pěti letech",
            en: "An ETF sold for 900,000 CZK after five years",
          },
          groupIndex: 0,
          explanation: {
            cs: "Časový test je splněn a na částce nezáleží.",
            en: "It passes the time test, so the amount is irrelevant.",
          },
        },
        {
          text: {
            cs: "Prodej za 130 000 Kč po roce, zisk 8 000 Kč",
            en: "A 130,000 CZK sale after a year, gaining 8,000 CZK",
          },
          groupIndex: 1,
          explanation: {
            cs: "Zisk je malý, ale tržba limit překročila.",
            en: "The gain is small, but the proceeds are over the limit.",
          },
        },
        {
          text: {
            cs: "Prodej za 70 000 Kč po měsíci, zisk 30 000 Kč",
            en: "A 70,000 CZK sale after a month, gaining 30,000 CZK",
          },
          groupIndex: 0,
          explanation: {
            cs: "Tržba se vešla do hodnotového testu.",
            en: "The proceeds fit within the value test.",
          },
        },
        {
          text: { cs: "Dividenda z akcií držených deset let", en: "A dividend on shares held for ten years" },
          groupIndex: 1,
          explanation: { cs: "Oba testy platí jen pro prodeje.", en: "Both tests apply only to sales." },
        },
      ],
    },
    {
      id: "tax-amount",
      kind: "estimate",
      prompt: {
        cs: "Akcie koupené za 200 000 Kč prodáte po dvou letech za 280 000 Kč. Kolik zaplatíte při základní sazbě?",
        en: "You buy shares for 200,000 CZK and sell them two years later for 280,000 CZK. How much tax is due at the basic rate?",
      },
      unit: "czk",
      min: 0,
      max: 50_000,
      step: 1_000,
      answer: calculateSaleTax({ proceedsCzk: 280_000, costCzk: 200_000, heldMonths: 24 }, limits).taxCzk,
      tolerance: 2_000,
      explanation: {
        cs: "Tržba rozhoduje o osvobození, ale daň {@incomeTaxPercent} se počítá jen ze zisku 80 000 Kč.",
        en: "The proceeds decide whether it is exempt, but the {@incomeTaxPercent} falls only on the 80,000 CZK gain.",
      },
    },
    {
      id: "monthly-purchases",
      kind: "choice",
      prompt: {
        cs: "Pět let kupujete fond každý měsíc a teď prodáte vše za 400 000 Kč. Co je osvobozené?",
        en: "You have bought a fund monthly for five years, and now sell it all for 400,000 CZK. What is exempt?",
      },
      options: [
        {
          text: { cs: "Všechno, účet je dost starý", en: "All of it, as the account is old enough" },
          explanation: {
            cs: "Stáří účtu nehraje roli. Lhůta běží každému nákupu zvlášť.",
            en: "The account’s age plays no part. Each purchase has its own period.",
          },
        },
        {
          text: { cs: "Nic, poslední nákup je moc čerstvý", en: "None, as the last purchase is too recent" },
          explanation: {
            cs: "Nový nákup starším podílům lhůtu nenuluje.",
            en: "A new purchase does not restart the clock on older units.",
          },
        },
        {
          text: { cs: "Podíly z prvních dvou let", en: "The units from the first two years" },
          isCorrect: true,
          explanation: {
            cs: "Jen ty držíte dost dlouho. Zisk z ostatních zdaníte.",
            en: "Only those have been held long enough. The gain on the rest is taxed.",
          },
        },
      ],
    },
    {
      id: "two-brokers",
      kind: "choice",
      prompt: {
        cs: "Loni koupené akcie letos prodáte u dvou obchodníků, u každého za 60 000 Kč. Splníte hodnotový test?",
        en: "This year you sell shares bought last year through two brokers, for 60,000 CZK at each. Do you pass the value test?",
      },
      options: [
        {
          text: { cs: "Ne, oba prodeje se sčítají", en: "No, the two sales are added up" },
          isCorrect: true,
          explanation: {
            cs: "Dohromady jste utržili 120 000 Kč, takže zdaníte zisk z obou.",
            en: "Together they fetched 120,000 CZK, so the gain on both is taxed.",
          },
        },
        {
          text: { cs: "Ano, každý účet má svůj limit", en: "Yes, each account has its own limit" },
          explanation: {
            cs: "Limit patří člověku, ne účtu.",
            en: "The limit belongs to the person, not the account.",
          },
        },
        {
          text: { cs: "Jen u prvního z prodejů", en: "Only for the first of the sales" },
          explanation: {
            cs: "Posuzuje se celý rok najednou, na pořadí nezáleží.",
            en: "The year is judged as a whole, whatever the order.",
          },
        },
      ],
    },
  ],
  nextStep: {
    label: { cs: "Jak si daň ještě snížit", en: "See how to cut your tax further" },
    text: {
      cs: "Investice na stáří si můžete odečíst od základu daně. Má to ale háček.",
      en: "Investing for old age can come off your taxable income. There is a catch, though.",
    },
    href: "/learn/lesson/dip",
  },
};
