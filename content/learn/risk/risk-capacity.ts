import { MARKET_HISTORY } from "@/content/learn/market-history";
import type { LessonSource } from "@/content/learn/types";
import { percentOf } from "@/shared/core/money";
import { summarizeMix } from "@/shared/learn/tools";

const savingsCzk = 500_000;
const bearableLossCzk = 100_000;
const maxEquityCzk = 2 * bearableLossCzk;

function calculateWorstLoss(equityPercent: number): number {
  return -percentOf(savingsCzk, summarizeMix(MARKET_HISTORY, equityPercent).maxDrawdownPercent);
}

export const riskCapacity: LessonSource = {
  id: "risk-capacity",
  title: { cs: "Co unesete a co snesete", en: "What you can bear and stomach" },
  summary: {
    cs: "Peněženka a nervy mají každá svůj limit. Platí ten nižší.",
    en: "Your wallet and your nerves each have a limit. The lower one counts.",
  },
  values: { savingsCzk, bearableLossCzk, equityPercent: (100 * maxEquityCzk) / savingsCzk },
  cards: [
    {
      kind: "situation",
      icon: "people",
      title: { cs: "Odvážný a opatrná", en: "The bold one and the careful one" },
      text: {
        cs: "Marek z Ústí je instalatér na živnost a o víkendech leze po skalách. Má dvě malé děti, ženu na rodičovské a čerstvou hypotéku. Pokles na burze by ho nerozhodil, říká, že riziko má rád.\n\nJeho teta Ivana učí dvacet let na gymnáziu. Byt má splacený, děti z domu, rezervu na rok a do penze patnáct let. Když jí ale fond klesne o tři tisíce, nemůže usnout a ráno volá do banky.",
        en: "Marek from Ústí is a self-employed plumber who goes rock climbing at weekends. He has two small children, a wife on parental leave and a brand-new mortgage. A market fall would not bother him; he says he likes risk.\n\nHis aunt Ivana has taught at a grammar school for twenty years. Her flat is paid off, her children have left home, she has a year’s reserve and fifteen years until retirement. But when her fund drops by three thousand, she lies awake and rings the bank in the morning.",
      },
    },
    {
      kind: "guess",
      title: { cs: "Komu sedí samé akcie?", en: "Who should go all in on shares?" },
      text: {
        cs: "Oba zdědili stejnou částku a zvažují, že ji celou vloží do akciového fondu. Komu byste to doporučili?",
        en: "Both have inherited the same sum and are thinking of putting all of it in a share fund. Which of them would you encourage?",
      },
      options: [
        {
          text: { cs: "Jen Markovi", en: "Only Marek" },
          explanation: {
            cs: "Nervy na to má. Jenže v krizi ubude zakázek a on bude muset prodat, ať chce, nebo ne.",
            en: "He has the nerves. But work dries up in a crisis, and he will have to sell whether he likes it or not.",
          },
        },
        {
          text: { cs: "Ani jednomu", en: "Neither one" },
          isCorrect: true,
          explanation: {
            cs: "Oba by nejspíš prodali dole. On z nutnosti, ona ze strachu, a výsledek by byl stejný.",
            en: "Both would probably sell at the bottom, he from need and she from fear, with the same result.",
          },
        },
        {
          text: { cs: "Jen tetě Ivaně", en: "Only aunt Ivana" },
          explanation: {
            cs: "Její rozpočet by propad vydržel. Ona sama ne.",
            en: "Her budget would survive a crash. Her nerves would not.",
          },
        },
      ],
    },
    {
      kind: "idea",
      title: { cs: "Dva různé limity", en: "Two different limits" },
      text: {
        cs: "[Schopnost nést ztrátu](risk-capacity) je věc počtů: jak velký propad přežije váš rozpočet a vaše cíle. [Tolerance k riziku](risk-tolerance) je věc povahy: jak velký propad vydržíte sledovat, aniž byste utekli.\n\nNa obojí se ptá [investiční dotazník](suitability-test), který s vámi musí projít každý, kdo vám radí nebo spravuje portfolio. Není to zkouška a nedá se v něm propadnout. Když si odpovědi přikrášlíte, ošidíte jen sebe.",
        en: "[Risk capacity](risk-capacity) is arithmetic: how big a fall your budget and your goals can survive. [Risk tolerance](risk-tolerance) is temperament: how big a fall you can watch without running away.\n\nBoth are covered by the [suitability questionnaire](suitability-test) that anyone who advises you or manages your portfolio must take you through. It is not an exam and you cannot fail it. Flatter yourself in your answers and the only person you cheat is yourself.",
      },
      visual: {
        kind: "comparison",
        items: [
          {
            label: { cs: "Co unesete", en: "What you can bear" },
            icon: "account-balance-wallet",
            tone: "primary",
            points: [
              {
                cs: "Horizont, rezerva, jistota příjmu, závazky",
                en: "Horizon, reserve, job security, commitments",
              },
              { cs: "Roste s úsporami a splacenými dluhy", en: "Grows with savings and repaid debts" },
            ],
          },
          {
            label: { cs: "Co snesete", en: "What you can stomach" },
            icon: "bedtime",
            tone: "warning",
            points: [
              { cs: "Povaha, zkušenost, klidný spánek", en: "Temperament, experience, sound sleep" },
              {
                cs: "Roste pomalu, s každým přečkaným poklesem",
                en: "Grows slowly, with each fall you sit out",
              },
            ],
          },
        ],
      },
      keyPoint: {
        cs: "Řiďte se tím z obou limitů, který je nižší.",
        en: "Go by whichever of the two limits is lower.",
      },
    },
    {
      kind: "mistake",
      title: { cs: "Procenta nebolí", en: "Percentages do not hurt" },
      quote: {
        cs: "Pokles o třicet procent? To bych v pohodě ustál.",
        en: "A thirty per cent fall? I’d be fine with that.",
      },
      text: {
        cs: "V dobrých časech se přeceňuje skoro každý. Přeložte si proto procenta do korun a do času. Třicet procent z půl milionu je sto padesát tisíc, tedy dva a půl roku odkládání po pěti tisících. K tomu si představte zprávy plné propouštění a partnera, který se u večeře ptá, čí to byl nápad.",
        en: "In good times nearly everyone overrates themselves. So translate the percentage into koruna and into time. Thirty per cent of half a million is a hundred and fifty thousand, or two and a half years of saving five thousand a month. Now add news full of lay-offs, and a partner asking over dinner whose idea this was.",
      },
    },
    {
      kind: "example",
      title: { cs: "Počítejte odzadu", en: "Work backwards" },
      text: {
        cs: "Ivana má {savingsCzk}. Po poctivé úvaze si řekne, že dočasnou ztrátu {bearableLossCzk} by ještě vydýchala. Hrubé pravidlo říká, že akcie mohou spadnout na polovinu. Smí jich tedy mít nejvýš dvojnásobek své hranice. Zbytek přitom musí zůstat někde, kde neklesne, třeba na termínovaném vkladu. Kdyby zvolila dluhopisy, které také umějí klesnout, musela by akcií ubrat.",
        en: "Ivana has {savingsCzk}. After some honest thought she decides that she could just about live with a temporary loss of {bearableLossCzk}. The rough rule is that shares can halve. So she may hold at most twice her limit in them. The rest has to stay somewhere it cannot fall, such as a term deposit. If she chose bonds instead, which can fall too, she would need fewer shares.",
      },
      rows: [
        { label: { cs: "Investuje celkem", en: "She is investing" }, value: savingsCzk },
        { label: { cs: "Ztráta, kterou snese", en: "The loss she can stomach" }, value: bearableLossCzk },
        { label: { cs: "Do akcií nejvýše", en: "In shares, at most" }, value: maxEquityCzk },
      ],
      conclusion: {
        cs: "To je {equityPercent} úspor. Nejspíš vydělá méně než se samými akciemi. Ale mnohem víc, než kdyby je v panice prodala. A protože ji dosud budily i malé poklesy, udělá dobře, když začne níž.",
        en: "That is {equityPercent} of her savings. She will probably earn less than with shares alone, but far more than if she sold them in a panic. And since even small dips have kept her awake, she would do well to start lower.",
      },
    },
    {
      kind: "picture",
      title: { cs: "Co by ukázal výpis", en: "What the statement would have shown" },
      text: {
        cs: "Takhle by z částky {savingsCzk} ukrojil nejhorší propad let 2001 až 2024. Měříme jen ke konci roku, mezitím bývalo hůř. Všimněte si, že ani samotné dluhopisy nebyly nejklidnější. Pokud nesnesete žádný pokles, nechte peníze v bance. Není to žádná ostuda.",
        en: "This is what the worst fall of 2001 to 2024 would have cut from {savingsCzk}. We measure only at year ends, and it was often worse in between. Notice that bonds alone were not the calmest choice. If you can stand no fall at all, your money belongs in the bank, and there is no shame in that.",
      },
      visual: {
        kind: "bars",
        unit: "czk",
        items: [
          { label: { cs: "Jen dluhopisy", en: "Only bonds" }, value: calculateWorstLoss(0) },
          { label: { cs: "40 % akcií", en: "40% shares" }, value: calculateWorstLoss(40) },
          { label: { cs: "80 % akcií", en: "80% shares" }, value: calculateWorstLoss(80) },
          { label: { cs: "Jen akcie", en: "Only shares" }, value: calculateWorstLoss(100) },
        ],
      },
      sourceIds: ["marketHistory"],
    },
    {
      kind: "tool",
      toolId: "risk-tolerance",
      sourceIds: ["marketHistory"],
      title: { cs: "Najděte svou hranici", en: "Find your own limit" },
      text: {
        cs: "Nastavte ztrátu, při které byste ještě klidně spali, a hledejte směs, která se do ní vešla. Hospodaříte ve dvou? Zkuste to každý zvlášť a pak si výsledky porovnejte.",
        en: "Set the loss at which you would still sleep well, and look for a mix that stayed within it. Sharing your finances with someone? Try it separately and then compare.",
      },
    },
    {
      kind: "takeaways",
      points: [
        {
          cs: "Odvaha nenahradí rezervu a rezerva nenahradí klidné nervy.",
          en: "Courage is no substitute for a reserve, nor a reserve for steady nerves.",
        },
        {
          cs: "Možnou ztrátu si vždy představte v korunách.",
          en: "Always picture a possible loss in koruna.",
        },
        {
          cs: "Nejlepší portfolio je to, u kterého vydržíte i ve špatném roce.",
          en: "The best portfolio is the one you will keep through a bad year.",
        },
      ],
    },
  ],
  quiz: [
    {
      id: "which-limit",
      kind: "sort",
      prompt: { cs: "Který limit tyto věci snižují?", en: "Which limit does each of these lower?" },
      groups: [
        { cs: "Co unesu", en: "What I can bear" },
        { cs: "Co snesu", en: "What I can stomach" },
      ],
      items: [
        {
          text: { cs: "Čekáme dvojčata", en: "We are expecting twins" },
          groupIndex: 0,
          explanation: {
            cs: "Výdaje porostou a jeden příjem klesne.",
            en: "Costs will rise and one income will drop.",
          },
        },
        {
          text: {
            cs: "Při poklesu kontroluji účet každou hodinu",
            en: "In a fall I check my account every hour",
          },
          groupIndex: 1,
          explanation: {
            cs: "Rozpočet to nemění, ale nervy dlouho nevydrží.",
            en: "Your budget is the same, but your nerves will not last.",
          },
        },
        {
          text: {
            cs: "Za rok mi výrazně stoupne splátka hypotéky",
            en: "My mortgage payment jumps next year",
          },
          groupIndex: 0,
          explanation: {
            cs: "Zbude méně místa na nečekané výdaje.",
            en: "There will be less room for surprises.",
          },
        },
        {
          text: {
            cs: "Rodiče přišli o úspory a já se toho děsím",
            en: "My parents lost their savings and I dread the same",
          },
          groupIndex: 1,
          explanation: {
            cs: "Zkušenost ovlivňuje, jak ztrátu prožíváte.",
            en: "Experience shapes how a loss feels.",
          },
        },
      ],
    },
    {
      id: "max-shares",
      kind: "estimate",
      prompt: {
        cs: "Máte 400 000 Kč a snesete dočasnou ztrátu 60 000 Kč. Kolik nejvýš dáte do akcií, když mohou spadnout na polovinu a zbytek necháte v bance?",
        en: "You have 400,000 CZK and can stomach a temporary loss of 60,000 CZK. If shares can halve and the rest stays in the bank, how much can go into shares?",
      },
      unit: "czk",
      min: 0,
      max: 400_000,
      step: 10_000,
      answer: 2 * 60_000,
      tolerance: 10_000,
      explanation: {
        cs: "Dvojnásobek snesitelné ztráty, tedy 30 % úspor.",
        en: "Twice the loss you can stomach, or 30% of your savings.",
      },
    },
    {
      id: "sleepless",
      kind: "choice",
      prompt: {
        cs: "Portfolio kleslo o 8 % a vy týden špatně spíte. Peníze potřebujete až za dvacet let. Co z toho plyne?",
        en: "Your portfolio is down 8% and you have slept badly for a week. You do not need the money for twenty years. What does that tell you?",
      },
      options: [
        {
          text: { cs: "Nic, rozhoduje jen horizont", en: "Nothing; only the horizon counts" },
          explanation: {
            cs: "Přijdou mnohem větší poklesy a při nich byste nejspíš prodali.",
            en: "Far bigger falls will come, and you would probably sell in one.",
          },
        },
        {
          text: { cs: "Mám všechno hned prodat", en: "I should sell it all now" },
          explanation: {
            cs: "Mezi vším a ničím je spousta klidnějších směsí.",
            en: "Between all and nothing lie many calmer mixes.",
          },
        },
        {
          text: { cs: "Potřebuji trvale méně akcií", en: "My mix needs fewer shares" },
          isCorrect: true,
          explanation: {
            cs: "Svou toleranci jste poznali levně. Upravte směs a u té zůstaňte.",
            en: "You have found your tolerance cheaply. Adjust the mix and stay with it.",
          },
        },
      ],
    },
    {
      id: "highest-capacity",
      kind: "order",
      prompt: {
        cs: "Seřaďte tyto lidi od toho, kdo unese největší riziko. Povahu nechte stranou.",
        en: "Temperament aside, order these people by how much risk they can bear, most first.",
      },
      items: [
        {
          text: {
            cs: "Lékařka, 40 let, roční rezerva, spoří na penzi",
            en: "A doctor, 40, with a year’s reserve, saving for retirement",
          },
          explanation: {
            cs: "Jistý příjem, rezerva a čtvrt století času.",
            en: "A secure income, a reserve and a quarter of a century.",
          },
        },
        {
          text: {
            cs: "Úředník, 50 let, má rezervu, za osm let chce chatu",
            en: "A clerk, 50, with a reserve, buying a cottage in eight years",
          },
          explanation: { cs: "Zázemí má, ale času méně.", en: "He has the cushion, but less time." },
        },
        {
          text: {
            cs: "Student, 23 let, bez rezervy, za rok platí kauci",
            en: "A student, 23, with no reserve and a rent deposit due next year",
          },
          explanation: {
            cs: "Mládí nepomůže, když peníze potřebuje hned.",
            en: "Youth is no help when the money is needed soon.",
          },
        },
      ],
    },
  ],
  nextStep: {
    label: { cs: "Zkusit investiční dotazník", en: "Try the risk questionnaire" },
    text: {
      cs: "Odpovídejte podle toho, jací jste, ne jací byste chtěli být.",
      en: "Answer as the person you are, not the one you would like to be.",
    },
    href: "/invest",
  },
};
