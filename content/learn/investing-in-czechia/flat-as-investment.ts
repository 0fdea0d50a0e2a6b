import { FIGURES } from "@/content/learn/figures";
import type { LessonSource } from "@/content/learn/types";
import { percentOf } from "@/shared/core/money";
import { applyReturns, calculateRentalYield } from "@/shared/learn/tools";

const flat = { priceCzk: 5_000_000, monthlyRentCzk: 18_000, monthlyCostsCzk: 4_000, vacantMonths: 1 };
const rental = calculateRentalYield(flat);
const loanCzk = percentOf(flat.priceCzk, FIGURES.buyToLetLtvPercent.value);
const ownFundsCzk = flat.priceCzk - loanCzk;

export const flatAsInvestment: LessonSource = {
  id: "flat-as-investment",
  title: { cs: "Byt jako investice", en: "A flat as an investment" },
  summary: { cs: "Opravdu vám hypotéku zaplatí nájemník?", en: "Will the tenant really pay your mortgage?" },
  values: {
    ...rental,
    loanCzk,
    ownFundsCzk,
    interestCzk: percentOf(loanCzk, FIGURES.mortgageRatePercent.value),
  },
  cards: [
    {
      kind: "situation",
      icon: "apartment",
      title: { cs: "Cihla je cihla", en: "Safe as houses" },
      text: {
        cs: "Novotní z Plzně spláceli vlastní byt dvacet let a jeho cena se mezitím několikrát znásobila. Není divu, že chtějí koupit další. Vyhlédli si dvoupokojový za 5 000 000 Kč, který se dá pronajmout za 18 000 Kč měsíčně bez služeb.\n\nMakléř mluví o výnosu {grossYieldPercent} a o tom, že hypotéku zaplatí nájemník. Akciím Novotní nevěří, na byt si mohou sáhnout. Zkusme ho ale spočítat stejně přísně jako kterýkoli fond.",
        en: "The Novotnýs from Plzeň spent twenty years paying off their flat, and its price multiplied along the way. No wonder they want another. They have found a two-room flat for 5,000,000 CZK that would let for 18,000 CZK a month, without utilities.\n\nThe agent talks of a {grossYieldPercent} yield and says that the tenant will pay the mortgage. The Novotnýs distrust shares; a flat is something they can touch. But let’s check its figures as strictly as any fund’s.",
      },
    },
    {
      kind: "example",
      title: { cs: "Co v inzerátu nebylo", en: "What the advert left out" },
      text: {
        cs: "Makléř uvádí hrubý [výnos z nájmu](rental-yield). Majitel ale platí fond oprav, pojištění, daň z nemovitosti a občas novou pračku, dohromady řekněme 4 000 Kč měsíčně. Počítejme také s měsícem [neobsazenosti](vacancy) ročně.",
        en: "The agent is quoting the gross [rental yield](rental-yield). But the owner pays into the building’s repair fund, and for insurance, property tax and the odd new washing machine: say 4,000 CZK a month. Allow for one month of [vacancy](vacancy) a year as well.",
      },
      rows: [
        { label: { cs: "Dvanáct nájmů", en: "Twelve months’ rent" }, value: rental.grossIncomeCzk },
        { label: { cs: "Prázdný měsíc", en: "One empty month" }, value: -flat.monthlyRentCzk },
        { label: { cs: "Náklady majitele", en: "The owner’s costs" }, value: -12 * flat.monthlyCostsCzk },
        { label: { cs: "Zbude za rok", en: "Left each year" }, value: rental.netIncomeCzk },
      ],
      conclusion: {
        cs: "Čistý výnos je **{netYieldPercent}**, a to před daní z příjmů a bez odměny za večery strávené s instalatérem.",
        en: "The net yield is **{netYieldPercent}**, before income tax and with nothing for the evenings spent with the plumber.",
      },
    },
    {
      kind: "tool",
      toolId: "rental-yield",
      title: { cs: "Spočítejte byt ze své ulice", en: "Try a flat in your own street" },
      text: {
        cs: "Zadejte cenu a nájem, jaké znáte ze svého okolí. Potom zkuste špatný rok, kdy nájemník čtyři měsíce neplatí.\n\nZálohy na vodu a energie do nájmu nepočítejte, ty jen posíláte dál. K ceně bytu naopak přičtěte právníka, vybavení a opravy před prvním pronájmem. Výsledek si nakonec porovnejte s tím, co by stejné peníze bez práce nesly na spořicím účtu.",
        en: "Enter a price and a rent you know from your area. Then try a bad year in which the tenant misses four months.\n\nLeave payments for water and energy out of the rent, since you only pass them on. Do add the lawyer, furniture and first repairs to the price. Finally, compare the result with what the same money would earn in a savings account, with no work.",
      },
    },
    {
      kind: "mistake",
      title: { cs: "Nájem nestačí ani na úroky", en: "The rent does not even cover the interest" },
      quote: {
        cs: "Hypotéku zaplatí nájemník a byt budu mít zadarmo.",
        en: "The tenant will pay the mortgage and I’ll get the flat for nothing.",
      },
      text: {
        cs: "ČNB bankám doporučuje půjčit na investiční byt nejvýše {@buyToLetLtvPercent} jeho hodnoty. Novotní by tedy dali {ownFundsCzk} ze svého a půjčili si {loanCzk}. Při sazbě {@mortgageRatePercent} zaplatí první rok jen na úrocích zhruba {interestCzk}, zatímco z nájmu zbude {netIncomeCzk}. Rozdíl i celé splácení dluhu půjdou z jejich výplat. Splátkami si sice budují majetek, ale platí ho oni, ne nájemník. Ve skutečnosti tak sázejí na to, že nájmy a ceny dál porostou.",
        en: "The Czech National Bank advises banks to lend no more than {@buyToLetLtvPercent} of a buy-to-let flat’s value. So the Novotnýs would put in {ownFundsCzk} and borrow {loanCzk}. At {@mortgageRatePercent}, the first year’s interest alone is roughly {interestCzk}, while the rent leaves {netIncomeCzk}. The gap, and all repayment of the debt, will come from their salaries. The repayments do build their wealth, but it is they who pay, not the tenant. What they are really betting on is that rents and prices keep rising.",
      },
    },
    {
      kind: "picture",
      title: { cs: "Páka tlačí oběma směry", en: "A lever works both ways" },
      text: {
        cs: "Ta sázka může vyjít a mnoha lidem vyšla. Pomohla jim [finanční páka](leverage): zdražuje celý byt, ale dluh zůstává stejný, takže celý přírůstek patří majiteli.\n\nStejně to ovšem funguje při poklesu. Pohne-li se cena bytu o desetinu, vlastní peníze Novotných se změní o třetinu. Byty přitom zlevňovat umějí, u nás například v letech 2009 a 2023. Jen to není vidět, protože vám jejich cenu nikdo neukazuje každý den na displeji.",
        en: "That bet can pay off, and for many people it has. They were helped by [leverage](leverage): the whole flat gains in price while the debt stays the same, so all of the gain is the owner’s.\n\nIt works just the same on the way down. If the flat’s price moves by a tenth, the Novotnýs’ own money changes by a third. And flats do get cheaper, as Czech ones did in 2009 and 2023. You just do not see it, because nobody shows you the price on a screen every day.",
      },
      visual: {
        kind: "bars",
        unit: "czk",
        items: [
          {
            label: { cs: "Byt zdraží o 10 %", en: "The flat gains 10%" },
            value: applyReturns(flat.priceCzk, [10]) - loanCzk,
            tone: "success",
          },
          {
            label: { cs: "Vlastní peníze na začátku", en: "Their own money at the start" },
            value: ownFundsCzk,
            tone: "muted",
          },
          {
            label: { cs: "Byt zlevní o 10 %", en: "The flat loses 10%" },
            value: applyReturns(flat.priceCzk, [-10]) - loanCzk,
            tone: "error",
          },
        ],
      },
      sourceIds: ["flatPrices"],
    },
    {
      kind: "idea",
      title: { cs: "Spíš malé podnikání", en: "More like a small business" },
      text: {
        cs: "Byt má skutečné přednosti. Nájmy dlouhodobě mívají sklon růst s cenami a v panice ho neprodáte jedním klepnutím. Má ale nízkou [likviditu](liquidity): prodej trvá měsíce a samotnou koupelnu prodat nejde. Zisk z dnes koupeného bytu, ve kterém nebydlíte, je navíc zpravidla osvobozený od daně až po {@propertyTimeTestYears} letech.\n\nNovotní by měli téměř všechen majetek ve dvou bytech v jednom městě, což je velké [riziko koncentrace](concentration-risk). [Nemovitostní fond](property-fund) ho rozloží a ušetří práci, ale účtuje poplatky a na výběr se v něm může dlouho čekat.",
        en: "A flat has real merits. Over time rents tend to rise with prices, and you cannot sell it in a panic with one tap. But its [liquidity](liquidity) is poor: a sale takes months, and you cannot sell just the bathroom. And if you buy a flat today and do not live in it, the gain is generally free of tax only after {@propertyTimeTestYears} years.\n\nThe Novotnýs would have almost everything in two flats in one city, which is a large [concentration risk](concentration-risk). A [property fund](property-fund) spreads that and saves the work, but it charges fees and can make you wait a long time to withdraw.",
      },
      keyPoint: {
        cs: "Kupujte jen tehdy, když unesete půl roku bez nájmu i dražší hypotéku.",
        en: "Buy only if you could bear six months without rent and a higher mortgage rate.",
      },
    },
    {
      kind: "takeaways",
      points: [
        {
          cs: "Počítejte čistý výnos, tedy po nákladech a prázdných měsících, a porovnejte ho s úrokem hypotéky.",
          en: "Work out the net yield, after costs and empty months, and compare it with the mortgage rate.",
        },
        {
          cs: "Hypotéka násobí zisk i ztrátu z vašich vlastních peněz.",
          en: "A mortgage multiplies both the gain and the loss on your own money.",
        },
        {
          cs: "Jeden byt znamená jedno místo, jednoho nájemníka a pravidelnou práci navíc.",
          en: "One flat means one location, one tenant and regular extra work.",
        },
      ],
    },
  ],
  quiz: [
    {
      id: "net-yield",
      kind: "estimate",
      prompt: {
        cs: "Byt za 6 000 000 Kč je celý rok pronajatý za 20 000 Kč měsíčně. Náklady jsou 5 000 Kč měsíčně. Jaký je čistý roční výnos?",
        en: "A 6,000,000 CZK flat is let all year at 20,000 CZK a month, with monthly costs of 5,000 CZK. What is the net yearly yield?",
      },
      unit: "percent",
      min: 0,
      max: 10,
      step: 0.5,
      answer: calculateRentalYield({
        priceCzk: 6_000_000,
        monthlyRentCzk: 20_000,
        monthlyCostsCzk: 5_000,
        vacantMonths: 0,
      }).netYieldPercent,
      tolerance: 0.5,
      explanation: {
        cs: "Od nájmu odečtěte náklady, vynásobte dvanácti a vydělte cenou bytu.",
        en: "Take the costs off the rent, multiply by twelve and divide by the price.",
      },
    },
    {
      id: "leverage-order",
      kind: "order",
      prompt: {
        cs: "Byt zlevní o desetinu. Seřaďte majitele od toho, kdo ztratí nejmenší část vlastních peněz.",
        en: "A flat loses a tenth of its value. Order the owners by the part of their own money lost, smallest first.",
      },
      items: [
        {
          text: { cs: "Koupil celý za své", en: "Paid for it outright" },
          explanation: {
            cs: "Ztrácí desetinu, stejně jako byt.",
            en: "This owner loses a tenth, just like the flat.",
          },
        },
        {
          text: { cs: "Půjčil si polovinu", en: "Borrowed half" },
          explanation: {
            cs: "Stejná ztráta dopadá na poloviční vklad, takže přijde o pětinu.",
            en: "The same loss falls on half the stake, taking a fifth of it.",
          },
        },
        {
          text: { cs: "Půjčil si čtyři pětiny", en: "Borrowed four fifths" },
          explanation: {
            cs: "Dluh se nezmenšil a polovina jeho peněz je pryč.",
            en: "The debt is no smaller, and half the stake is gone.",
          },
        },
      ],
    },
    {
      id: "negative-carry",
      kind: "choice",
      prompt: {
        cs: "Čistý výnos z nájmu je 3 % a hypotéka stojí 5 %. Co udělá větší půjčka s vaším měsíčním rozpočtem?",
        en: "The net rental yield is 3% and the mortgage costs 5%. What does borrowing more do to your monthly budget?",
      },
      options: [
        {
          text: { cs: "Zlepší ho, protože zabere páka", en: "It helps, because leverage kicks in" },
          explanation: {
            cs: "Páka pomáhá, jen když majetek nese víc, než stojí dluh.",
            en: "Leverage helps only when the asset earns more than the debt costs.",
          },
        },
        {
          text: { cs: "Nic, splátky jdou z nájmu", en: "Nothing, as the rent pays for it" },
          explanation: {
            cs: "Nájem s výší vaší hypotéky neporoste.",
            en: "The rent will not rise with the size of your mortgage.",
          },
        },
        {
          text: { cs: "Zhorší ho, budu víc doplácet", en: "It hurts, as I pay more myself" },
          isCorrect: true,
          explanation: {
            cs: "Každá půjčená stokoruna přinese tři koruny a stojí pět.",
            en: "Every hundred koruna borrowed brings in three and costs five.",
          },
        },
      ],
    },
    {
      id: "emergency-cash",
      kind: "choice",
      prompt: {
        cs: "Aleš chce dát do bytu k pronájmu všechny úspory včetně rezervy. V nouzi ho prý prodá. Co přehlíží?",
        en: "Aleš wants to put all his savings, reserve included, into a flat to let. In an emergency he will sell it, he says. What is he overlooking?",
      },
      options: [
        {
          text: { cs: "Pronajatý byt se prodat nesmí", en: "A flat with a tenant cannot be sold" },
          explanation: {
            cs: "Prodat ho lze i s nájemníkem, jen to může zúžit okruh kupců.",
            en: "It can be sold with the tenant in it, though that may put off some buyers.",
          },
        },
        {
          text: { cs: "Na peníze bude čekat měsíce", en: "The money would take months" },
          isCorrect: true,
          explanation: {
            cs: "Rozbitý kotel ani splátka nepočkají a kdo spěchá, prodává se slevou.",
            en: "A broken boiler or an instalment will not wait, and a hurried seller has to cut the price.",
          },
        },
        {
          text: { cs: "Nic, o byty je vždycky zájem", en: "Nothing, as flats always sell" },
          explanation: {
            cs: "V krizi kupců ubývá, a právě tehdy může peníze potřebovat.",
            en: "Buyers grow scarce in a crisis, which is just when he may need the money.",
          },
        },
      ],
    },
  ],
  nextStep: {
    label: { cs: "Spočítat si splátku", en: "Work out the instalment" },
    text: {
      cs: "Podívejte se, kolik by hypotéka brala z vašeho rozpočtu, kdyby byl byt prázdný.",
      en: "See what a mortgage would take from your budget if the flat stood empty.",
    },
    href: "/mortgage",
  },
};
