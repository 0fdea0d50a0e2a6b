import { TOOL_REFERENCE } from "@/content/learn/figures";
import type { LessonSource } from "@/content/learn/types";
import { calculateFutureValue, calculateStateSupport } from "@/shared/learn/tools";

const { limits } = TOOL_REFERENCE;
const taxSavingCzk = calculateStateSupport({ dipMonthlyCzk: 4_000 }, limits).taxSavingCzk;
const plan = { monthlyCzk: 4_000, annualReturnPercent: 6, months: 12 * 28 };
const feeGapCzk =
  calculateFutureValue({ ...plan, annualFeePercent: 0.5 }) -
  calculateFutureValue({ ...plan, annualFeePercent: 2 });

export const dip: LessonSource = {
  id: "dip",
  title: { cs: "DIP: úleva za trpělivost", en: "DIP: tax relief for patience" },
  summary: {
    cs: "Co vám stát vrátí a co za to chce.",
    en: "What the state gives back, and what it wants in return.",
  },
  values: { taxSavingCzk, feeGapCzk, totalSavingCzk: 28 * taxSavingCzk, clawbackCzk: 6 * taxSavingCzk },
  cards: [
    {
      kind: "situation",
      icon: "account-balance",
      title: { cs: "Nabídka u přepážky", en: "An offer at the counter" },
      text: {
        cs: "Dvaatřicetiletý Štěpán si šel do banky jen pro novou kartu. Odchází s letákem, na kterém stojí: „Odečtěte si z daní až {@retirementDeductionCzk} ročně!“ Bankéřka dodala, že do konce roku to ještě stihne.\n\nCestou domů už v duchu utrácí skoro padesát tisíc od státu. Zároveň ale s přítelkyní šetří na byt, který by chtěli koupit asi za šest let. O tom u přepážky řeč nebyla, a přitom je to to nejdůležitější.",
        en: "Štěpán, who is thirty-two, only went to the bank for a new card. He leaves with a leaflet that says, “Deduct up to {@retirementDeductionCzk} a year from your tax!” There is still time before the year ends, the banker added.\n\nOn the way home he is already spending almost fifty thousand of the state’s money in his head. But he and his girlfriend are also saving for a flat, which they hope to buy in about six years. That never came up at the counter, and it matters most of all.",
      },
    },
    {
      kind: "idea",
      title: { cs: "Obal, ne investice", en: "A wrapper, not an investment" },
      text: {
        cs: "[Dlouhodobý investiční produkt](dip), zkráceně DIP, je účet na stáří se zvláštním daňovým režimem. Uvnitř mohou být fondy, akcie, státní dluhopisy i obyčejný vklad. Výnos ani riziko neurčuje nálepka DIP, ale to, co si do něj vyberete. Stát za výsledek neručí.\n\nSvé vklady uplatníte jako [daňový odpočet](tax-deduction). Roční limit je společný pro DIP, penzijko a podporované životní pojištění i pojištění dlouhodobé péče. Přispívat může také zaměstnavatel, bez daně až {@employerContributionCzk} ročně.",
        en: "The [long-term investment product](dip), DIP for short, is a retirement account with special tax treatment. It can hold funds, shares, government bonds or a plain deposit. Its return and risk come from what you put inside, not from the DIP label. The state does not guarantee the result.\n\nYou claim your deposits as a [tax deduction](tax-deduction). The yearly limit is shared between the DIP, pension savings, and qualifying life and long-term care insurance. Your employer can pay in too, up to {@employerContributionCzk} a year free of tax.",
      },
      keyPoint: {
        cs: "Odpočet snižuje základ daně, ne daň samotnou.",
        en: "A deduction lowers your taxable income, not the tax itself.",
      },
    },
    {
      kind: "example",
      title: { cs: "Kolik Štěpán opravdu dostane", en: "What Štěpán really gets" },
      text: {
        cs: "Kdyby posílal 4 000 Kč měsíčně, využil by celý limit. Z těchto peněz by pak neplatil daň {@incomeTaxPercent}.",
        en: "By sending 4,000 CZK a month he would use the whole limit. He would then be spared the {@incomeTaxPercent} tax on that money.",
      },
      rows: [
        { label: { cs: "Vloží za rok", en: "Paid in over a year" }, value: 12 * plan.monthlyCzk },
        {
          label: { cs: "Základ daně klesne o", en: "Taxable income falls by" },
          value: limits.retirementDeductionCzk,
        },
        { label: { cs: "Na dani ušetří", en: "Tax saved" }, value: taxSavingCzk },
      ],
      conclusion: {
        cs: "Pěkná částka, ale žádných padesát tisíc. A kdo daň z příjmů neplatí, třeba na rodičovské, neušetří nic. Úleva také nepřijde sama. Potvrzení od poskytovatele musíte po konci roku předat mzdové účetní, nebo ho přiložit k daňovému přiznání. Peníze se vrátí vám, ne do DIP.",
        en: "A useful sum, but hardly fifty thousand. And someone who pays no income tax, on parental leave for instance, saves nothing. Nor is the relief automatic. After the year ends, give the provider’s certificate to payroll or attach it to your tax return. The refund goes to you, not into the DIP.",
      },
      sourceIds: ["retirementDeduction"],
    },
    {
      kind: "idea",
      title: { cs: "Zámek na dva klíče", en: "A lock with two keys" },
      text: {
        cs: "Bez postihu smíte vybírat až po **{@retirementLockMonths} měsících** od založení a zároveň nejdřív v roce, kdy vám bude **{@retirementLockAge} let**. Výjimkou je například invalidita třetího stupně. Uvnitř účtu můžete investice měnit a celý DIP lze převést jinam.\n\nPři předčasném výběru, i částečném, dodaníte odpočty za posledních {@deductionClawbackYears} let a také příspěvky zaměstnavatele. Kdyby Štěpán po šesti letech sáhl na peníze kvůli bytu, vracel by {clawbackCzk} právě ve chvíli, kdy počítá každou korunu.",
        en: "You can withdraw without penalty only after **{@retirementLockMonths} months**, and no earlier than the year in which you turn **{@retirementLockAge}**. There are a few exceptions, such as third-degree disability. You may switch investments inside the account, or move the whole DIP elsewhere.\n\nAn early withdrawal, even a partial one, makes the last {@deductionClawbackYears} years of deductions taxable, along with your employer’s contributions. If Štěpán took the money for a flat after six years, he would owe {clawbackCzk} just when every koruna counts.",
      },
      keyPoint: {
        cs: "Do DIP patří jen peníze, které jsou opravdu na stáří.",
        en: "A DIP is only for money that really is for old age.",
      },
    },
    {
      kind: "mistake",
      title: { cs: "Úleva drahý fond nezachrání", en: "Relief will not rescue a costly fund" },
      quote: {
        cs: "Na poplatcích nesejde, vždyť mi je zaplatí stát.",
        en: "The fees don’t matter. The state is paying them for me.",
      },
      text: {
        cs: "Úleva se počítá jen z letošních vkladů a má pevný strop. [Průběžné poplatky](ongoing-charges) se naproti tomu strhávají z celé naspořené částky, takže rok od roku rostou. Zpočátku vede úleva, později poplatky. Stejný odpočet přitom dostanete u levného i drahého poskytovatele. Ptejte se i na cenu převodu a ověřte si firmu v seznamu [ČNB](cnb).",
        en: "The relief applies only to this year’s deposits, and it has a fixed cap. [Ongoing charges](ongoing-charges) come off everything you have saved, so they grow year by year. The relief leads at first and the fees overtake it later. Yet a cheap provider gets you the same deduction as an expensive one. Ask what a transfer costs too, and look the firm up in the [Czech National Bank’s](cnb) list.",
      },
    },
    {
      kind: "picture",
      title: { cs: "Do Štěpánovy šedesátky", en: "By the time Štěpán is sixty" },
      text: {
        cs: "Počítejme osmadvacet let stejných vkladů a pro ukázku výnos 6 % ročně. Na dani Štěpán ušetří celkem {totalSavingCzk}. Pokud si ale místo účtu s náklady 0,5 % ročně vybere účet za 2 %, bude mít na konci o {feeGapCzk} méně. Hodina nad ceníky mu tedy může vynést víc než celá státní podpora.",
        en: "Take twenty-eight years of the same deposits and, for illustration, a return of 6% a year. Štěpán saves {totalSavingCzk} in tax altogether. But if he picks an account that costs 2% a year over one that costs 0.5%, he ends up with {feeGapCzk} less. An hour with the price lists could earn him more than all the state’s support.",
      },
      visual: {
        kind: "bars",
        unit: "czk",
        items: [
          {
            label: { cs: "Součet daňových úlev", en: "All the tax relief" },
            value: 28 * taxSavingCzk,
            tone: "success",
          },
          {
            label: { cs: "Úlevy, kdyby je investoval", en: "The relief, if he invested it" },
            value: calculateFutureValue({ ...plan, monthlyCzk: taxSavingCzk / 12, annualFeePercent: 0.5 }),
            tone: "success",
          },
          {
            label: { cs: "Ztráta z dražšího účtu", en: "Lost to the higher fee" },
            value: feeGapCzk,
            tone: "error",
          },
        ],
      },
      sourceIds: ["retirementDeduction", "taxRates"],
    },
    {
      kind: "tool",
      toolId: "dip-or-pension",
      title: { cs: "DIP, penzijko, nebo obojí?", en: "DIP, pension savings or both?" },
      text: {
        cs: "[Penzijní spoření](pension-savings) má navíc státní příspěvek, DIP zase širší výběr a může být levnější. Měňte vklad a náklady a sledujte, kdy se pořadí otočí.",
        en: "[Pension savings](pension-savings) add a state top-up, while a DIP offers more choice and can be cheaper. Change the deposit and the costs, and watch for the point where the order flips.",
      },
      sourceIds: ["retirementDeduction", "pensionAct"],
    },
    {
      kind: "takeaways",
      points: [
        {
          cs: "Při základní sazbě ušetříte na dani nejvýše {taxSavingCzk} ročně.",
          en: "At the basic rate you save at most {taxSavingCzk} a year in tax.",
        },
        {
          cs: "Musíte splnit dobu i věk, jinak úlevu vracíte.",
          en: "You must meet both the term and the age, or pay the relief back.",
        },
        {
          cs: "Vybírejte podle nákladů a obsahu. Odpočet je všude stejný.",
          en: "Choose by cost and contents. The deduction is the same everywhere.",
        },
      ],
      sourceIds: ["retirementDeduction", "taxRates"],
    },
  ],
  quiz: [
    {
      id: "tax-saving",
      kind: "estimate",
      prompt: {
        cs: "Do DIP posíláte 2 500 Kč měsíčně a jiný odpočet nemáte. Kolik ročně ušetříte při základní sazbě daně?",
        en: "You pay 2,500 CZK a month into a DIP and claim nothing else. How much tax do you save a year at the basic rate?",
      },
      unit: "czk",
      min: 0,
      max: 30_000,
      step: 500,
      answer: calculateStateSupport({ dipMonthlyCzk: 2_500 }, limits).taxSavingCzk,
      tolerance: 1_000,
      explanation: {
        cs: "Základ daně klesne o 30 000 Kč a vy ušetříte {@incomeTaxPercent} z této částky.",
        en: "Your taxable income falls by 30,000 CZK, and you save {@incomeTaxPercent} of that.",
      },
    },
    {
      id: "earliest-withdrawal",
      kind: "choice",
      prompt: {
        cs: "Jarmila si založí DIP v 56 letech. Kdy může nejdřív vybírat, aniž by úlevu vracela?",
        en: "Jarmila opens a DIP at 56. When can she first withdraw without repaying the relief?",
      },
      options: [
        {
          text: { cs: "Až jí bude 60 let", en: "Once she turns 60" },
          explanation: {
            cs: "Samotný věk nestačí. Od založení musí uplynout také {@retirementLockMonths} měsíců.",
            en: "Age alone is not enough. The account must also have run for {@retirementLockMonths} months.",
          },
        },
        {
          text: { cs: "Až půjde do důchodu", en: "As soon as she retires" },
          explanation: {
            cs: "Odchod do důchodu zámek neotevírá. Rozhoduje věk a doba od založení.",
            en: "Retiring does not open the lock. What counts is her age and how long the account has run.",
          },
        },
        {
          text: { cs: "Až jí bude 66 let", en: "Once she turns 66" },
          isCorrect: true,
          explanation: {
            cs: "Teprve tehdy splní obě podmínky: věk i {@retirementLockMonths} měsíců od založení.",
            en: "Only then does she meet both conditions: the age and the {@retirementLockMonths} months.",
          },
        },
      ],
    },
    {
      id: "suitable-money",
      kind: "sort",
      prompt: { cs: "Které peníze se do DIP hodí?", en: "Which money suits a DIP?" },
      groups: [
        { cs: "Hodí se", en: "Suits it" },
        { cs: "Raději jinam", en: "Better elsewhere" },
      ],
      items: [
        {
          text: { cs: "Úspory třicátníka na byt", en: "A thirty-year-old’s savings for a flat" },
          groupIndex: 1,
          explanation: {
            cs: "Bude je potřebovat dávno před šedesátkou.",
            en: "They will be needed long before sixty.",
          },
        },
        {
          text: { cs: "Příspěvek zaměstnavatele na stáří", en: "An employer’s retirement contribution" },
          groupIndex: 0,
          explanation: {
            cs: "Do limitu se nedaní a na stáří je určen tak jako tak.",
            en: "It is untaxed up to the limit, and meant for old age anyway.",
          },
        },
        {
          text: { cs: "Rezerva pro případ nemoci", en: "A reserve in case of illness" },
          groupIndex: 1,
          explanation: {
            cs: "Rezerva musí jít vybrat hned a bez postihu.",
            en: "A reserve must be available at once, with no penalty.",
          },
        },
        {
          text: { cs: "Část platu odkládaná na důchod", en: "Pay set aside for retirement" },
          groupIndex: 0,
          explanation: {
            cs: "Zámek nevadí a odpočet sníží daň ze mzdy.",
            en: "The lock does no harm, and the deduction cuts the tax on that pay.",
          },
        },
      ],
    },
    {
      id: "market-fall",
      kind: "choice",
      prompt: {
        cs: "Stejný akciový fond máte v DIP i na běžném investičním účtu. Trh spadne o třetinu. Co se stane v DIP?",
        en: "You hold the same share fund in a DIP and in an ordinary account. The market falls by a third. What happens in the DIP?",
      },
      options: [
        {
          text: { cs: "Stát dorovná vaše vklady", en: "The state makes up your deposits" },
          explanation: {
            cs: "Stát poskytuje daňovou úlevu, žádnou záruku.",
            en: "The state gives tax relief, not a guarantee.",
          },
        },
        {
          text: { cs: "Hodnota klesne úplně stejně", en: "The value falls just as far" },
          isCorrect: true,
          explanation: {
            cs: "DIP je jen obal. Riziko určuje fond uvnitř.",
            en: "A DIP is only a wrapper. The fund inside sets the risk.",
          },
        },
        {
          text: { cs: "Musíte vrátit část úlevy", en: "You repay part of the relief" },
          explanation: {
            cs: "Úleva se vrací při předčasném výběru, ne při poklesu.",
            en: "Relief is repaid after an early withdrawal, not after a fall.",
          },
        },
      ],
    },
  ],
  nextStep: {
    label: { cs: "Zkontrolovat rezervu", en: "Check your reserve" },
    text: {
      cs: "Než peníze zamknete, ujistěte se, že je nebudete potřebovat při první nehodě.",
      en: "Before you lock money away, make sure you will not need it at the first mishap.",
    },
    href: "/health/reserve",
  },
};
