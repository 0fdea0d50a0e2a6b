import type { TermSource } from "@/content/learn/types";

export const glossary: TermSource[] = [
  {
    id: "compounding",
    name: { cs: "Složené úročení", en: "Compounding" },
    definition: {
      cs: "Růst, při kterém nevybrané výnosy vydělávají další výnosy. Čím déle trvá, tím víc přidá každý další rok.",
      en: "Growth in which gains left invested earn gains of their own. The longer it runs, the more each further year adds.",
    },
  },
  {
    id: "rule-of-72",
    name: { cs: "Pravidlo 72", en: "Rule of 72" },
    definition: {
      cs: "Odhad, za kolik let se částka zdvojnásobí: 72 děleno ročním výnosem v procentech.",
      en: "An estimate of the years a sum takes to double: 72 divided by the yearly return in per cent.",
    },
  },
  {
    id: "share",
    name: { cs: "Akcie", en: "Share" },
    definition: {
      cs: "Podíl na vlastnictví firmy. Dává nárok na část vyplaceného zisku a jeho cena může růst i klesnout až na nulu.",
      en: "A part of the ownership of a company. It entitles you to part of any profit paid out, and its price can rise or fall as far as zero.",
    },
  },
  {
    id: "stock-exchange",
    name: { cs: "Burza", en: "Stock exchange" },
    definition: {
      cs: "Regulovaný trh, na kterém investoři mezi sebou obchodují s akciemi, dluhopisy a ETF.",
      en: "A regulated market on which investors trade shares, bonds and ETFs with each other.",
    },
  },
  {
    id: "dividend",
    name: { cs: "Dividenda", en: "Dividend" },
    definition: {
      cs: "Část zisku, kterou firma vyplatí akcionářům. Může ji kdykoli snížit nebo zrušit.",
      en: "The part of its profit that a company pays to shareholders. It can be cut or stopped at any time.",
    },
  },
  {
    id: "bond",
    name: { cs: "Dluhopis", en: "Bond" },
    definition: {
      cs: "Cenný papír, kterým půjčujete státu nebo firmě za úrok. Není pojištěný jako vklad v bance.",
      en: "A security through which you lend to a state or a company for interest. It is not insured like a bank deposit.",
    },
  },
  {
    id: "issuer",
    name: { cs: "Emitent", en: "Issuer" },
    definition: {
      cs: "Stát nebo firma, která cenný papír vydala. U dluhopisu je to váš dlužník.",
      en: "The state or company that issued a security. For a bond, it is the one who owes you.",
    },
  },
  {
    id: "coupon",
    name: { cs: "Kupon", en: "Coupon" },
    definition: {
      cs: "Pravidelný úrok z dluhopisu. Počítá se z jeho jmenovité hodnoty, ne z ceny, za kterou jste ho koupili.",
      en: "A bond’s regular interest. It is worked out from the face value, not from the price you paid.",
    },
  },
  {
    id: "maturity",
    name: { cs: "Splatnost", en: "Maturity" },
    definition: {
      cs: "Den, kdy má dlužník vrátit jmenovitou hodnotu dluhopisu.",
      en: "The day on which the borrower must repay a bond’s face value.",
    },
  },
  {
    id: "credit-risk",
    name: { cs: "Kreditní riziko", en: "Credit risk" },
    definition: {
      cs: "Možnost, že dlužník nezaplatí úroky nebo nevrátí půjčené peníze.",
      en: "The chance that a borrower fails to pay the interest or return the money.",
    },
  },
  {
    id: "interest-rate-risk",
    name: { cs: "Úrokové riziko", en: "Interest rate risk" },
    definition: {
      cs: "Možnost, že cena dluhopisu klesne, protože stouply úrokové sazby. Roste s dobou do splatnosti.",
      en: "The chance that a bond’s price falls because interest rates have risen. It grows with the time to maturity.",
    },
  },
  {
    id: "duration",
    name: { cs: "Durace", en: "Duration" },
    definition: {
      cs: "Citlivost dluhopisu nebo fondu na úrokové sazby. Přibližně říká, o kolik procent cena klesne, když sazby stoupnou o jeden procentní bod.",
      en: "How sensitive a bond or fund is to interest rates: roughly the percentage by which its price falls when rates rise by one point.",
    },
  },
  {
    id: "fund",
    name: { cs: "Fond", en: "Fund" },
    definition: {
      cs: "Společný majetek mnoha investorů, za který správce nakupuje akcie, dluhopisy nebo jiná aktiva. Každému patří poměrná část.",
      en: "Money pooled by many investors, with which a manager buys shares, bonds or other assets. Each owns a proportional part.",
    },
  },
  {
    id: "active-fund",
    name: { cs: "Aktivní fond", en: "Active fund" },
    definition: {
      cs: "Fond, jehož manažer vybírá investice ve snaze porazit trh. Bývá výrazně dražší než indexový.",
      en: "A fund whose manager picks investments in an attempt to beat the market. It usually costs much more than an index fund.",
    },
  },
  {
    id: "index",
    name: { cs: "Index", en: "Index" },
    definition: {
      cs: "Seznam cenných papírů sestavený podle pevných pravidel, který měří vývoj trhu. Například S&P 500 sleduje pět set velkých amerických firem.",
      en: "A rule-based list of securities that measures a market. The S&P 500, for example, follows five hundred large American companies.",
    },
  },
  {
    id: "etf",
    name: { cs: "ETF", en: "ETF" },
    definition: {
      cs: "Fond obchodovaný na burze. Většinou kopíruje index a má nízké náklady.",
      en: "An exchange-traded fund. Most follow an index and have low costs.",
    },
  },
  {
    id: "depositary",
    name: { cs: "Depozitář", en: "Depositary" },
    definition: {
      cs: "Instituce, obvykle banka, která opatruje majetek fondu odděleně od správce a kontroluje, jak s ním správce nakládá.",
      en: "An institution, usually a bank, that keeps a fund’s assets apart from its manager and checks what the manager does with them.",
    },
  },
  {
    id: "entry-fee",
    name: { cs: "Vstupní poplatek", en: "Entry fee" },
    definition: {
      cs: "Poplatek za nákup fondu. Strhává se z každého vkladu, nebo předem z celé částky, kterou teprve plánujete vložit.",
      en: "A fee for buying a fund. It comes off each deposit, or is charged up front on the whole sum you plan to pay in.",
    },
  },
  {
    id: "ongoing-charges",
    name: { cs: "Průběžné náklady (TER)", en: "Ongoing charges (TER)" },
    definition: {
      cs: "Roční náklady na správu a provoz fondu v procentech z hodnoty investice. Strhávají se přímo z majetku fondu.",
      en: "The yearly cost of managing and running a fund, as a percentage of your investment. It is taken straight from the fund’s assets.",
    },
  },
  {
    id: "performance-fee",
    name: { cs: "Výkonnostní poplatek", en: "Performance fee" },
    definition: {
      cs: "Část zisku, kterou si správce nechá navíc k poplatku za správu.",
      en: "A part of the gains that a manager keeps on top of the management fee.",
    },
  },
  {
    id: "kid",
    name: { cs: "Sdělení klíčových informací (KID)", en: "Key information document (KID)" },
    definition: {
      cs: "Krátký povinný dokument, který jednotným způsobem popisuje riziko, náklady a doporučenou dobu držení investice.",
      en: "A short, compulsory document that sets out an investment’s risk, costs and recommended holding time in a standard way.",
    },
  },
  {
    id: "security",
    name: { cs: "Cenný papír", en: "Security" },
    definition: {
      cs: "Souhrnný název pro akcie, dluhopisy a podíly ve fondech. Dnes jde většinou jen o elektronický záznam na vašem účtu.",
      en: "The general name for shares, bonds and fund units. Today it is usually just an electronic entry in your account.",
    },
  },
  {
    id: "face-value",
    name: { cs: "Jmenovitá hodnota", en: "Face value" },
    definition: {
      cs: "Částka, kterou má dlužník za dluhopis při splatnosti vrátit. Do té doby může být jeho tržní cena vyšší i nižší.",
      en: "The sum a borrower must repay on a bond at maturity. Until then, the bond’s market price can be higher or lower.",
    },
  },
  {
    id: "fund-unit",
    name: { cs: "Podíl ve fondu (podílový list)", en: "Fund unit" },
    definition: {
      cs: "Kus fondu, který dostanete za svůj vklad. Jeho cena roste a klesá s hodnotou všeho, co fond vlastní.",
      en: "The piece of a fund you get for your money. Its price rises and falls with the value of everything the fund owns.",
    },
  },
  {
    id: "index-fund",
    name: { cs: "Indexový (pasivní) fond", en: "Index (passive) fund" },
    definition: {
      cs: "Fond, který nevybírá vítěze, ale kopíruje index. Bývá levný a vynáší zhruba tolik co trh, v dobrých i špatných letech.",
      en: "A fund that copies an index instead of picking winners. It is usually cheap and earns about what the market does, in good years and bad.",
    },
  },
];
