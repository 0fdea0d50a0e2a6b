export const learnTools = {
  years_one: "{{count}} rok",
  years_few: "{{count}} roky",
  years_other: "{{count}} let",
  months_one: "{{formatted}} měsíc",
  months_few: "{{formatted}} měsíce",
  months_many: "{{formatted}} měsíce",
  months_other: "{{formatted}} měsíců",
  outOf: "{{part}} z {{total}}",
  start: "Začátek",
  amount: "Částka",
  savings: "Úspory",
  monthly: "Každý měsíc",
  duration: "Doba",
  annualReturn: "Roční výnos",
  grossReturn: "Výnos před poplatky",
  annualInflation: "Roční inflace",
  equityShare: "Podíl akcií",
  shares: "Akcie",
  bonds: "Dluhopisy",
  value: "Hodnota",
  paidIn: "Vaše vklady",
  remaining: "Zbude",
  loss: "Ztráta",
  worstFall: "Nejhlubší propad",
  illustration: "Jde o ukázku, ne o předpověď. Investice mohou ztratit hodnotu.",
  historyFootnote: "Minulé výnosy nezaručují budoucí.",
  inflation: {
    label: "Kupní síla za {{duration}}",
    interest: "Úrok po zdanění",
    nominal: "Na výpisu",
    real: "V dnešních cenách",
    loss: "Za úspory pořídíte tolik, co dnes za {{realCzk, money}}. Přijdete o {{lossPercent, percent}} kupní síly.",
    kept: "Úrok s inflací drží krok: za úspory pořídíte tolik, co dnes za {{realCzk, money}}.",
    footnote: "Jde o ukázku. Skutečná inflace i úroky se rok od roku mění.",
  },
  reserve: {
    label: "Bez příjmu vydržíte",
    targetMonths: "Chci rezervu na",
    expenses: "Měsíční výdaje",
    saving: "Měsíčně odložím",
    target: "Cílová rezerva",
    shortfall: "Chybí",
    complete: "Rezervu máte hotovou. Na vzdálenější cíle vám zbývá {{surplusCzk, money}}.",
    exact: "Rezervu máte hotovou. Další úspory už mohou jít na vzdálenější cíle.",
    incomplete: "Do cíle chybí {{shortfallCzk, money}}. Tímto tempem tam budete za {{duration}}.",
    footnote: "Každý sloupec je jeden měsíc výdajů. Úroky nepočítáme.",
  },
  repay: {
    debtRate: "Úrok dluhu",
    investmentReturn: "Výnos investice",
    savedInterest: "Jistá úspora na úrocích",
    investmentGain: "Nejistý výnos investice",
    repaying: {
      label: "Splacení vede o",
      sentence: "Splacení dluhu vám přinese o {{differenceCzk, money}} víc než investice, a to bez rizika.",
    },
    investing: {
      label: "Investice by vedla o",
      sentence:
        "Investice může přinést o {{differenceCzk, money}} víc, ale jen když výnos vyjde. Úrok zaplatíte určitě.",
    },
    tie: "Čísla vycházejí stejně, jenže úspora na úrocích je jistá a výnos ne.",
    footnote:
      "Obě sazby počítáme ze stejné částky po celou dobu, i s úroky z úroků. Investice mohou ztratit hodnotu.",
  },
  horizon: {
    label: "Období, která skončila ztrátou",
    sentence:
      "Z {{initialCzk, money}} bylo za {{duration}} v nejhorším případě {{worstCzk, money}} a v nejlepším {{bestCzk, money}}.",
    footnote:
      "Sloupec ukazuje celkový výnos před inflací podle roku, kdy jste začali. Budoucnost může být horší.",
  },
  compounding: {
    label: "Za {{duration}}",
    gain: "Sami vložíte {{paidInCzk, money}} a výnosy k tomu přidají {{differenceCzk, money}}.",
    loss: "Vložíte {{paidInCzk, money}} a o {{differenceCzk, money}} přijdete. I ztráty se vrší jedna na druhou.",
  },
  bond: {
    label: "Cena dluhopisu s kuponem {{couponPercent, percent}}",
    marketRate: "Nové dluhopisy nesou",
    maturity: "Do splatnosti",
    faceValue: "Koupeno za",
    discount:
      "Nové dluhopisy nesou {{ratePercent, percent}}, a tak ten váš dnes prodáte jen se slevou {{changePercent, percent}}.",
    premium:
      "Nové dluhopisy nesou jen {{ratePercent, percent}}, a tak za ten váš kupec připlatí {{changePercent, percent}}.",
    par: "Nové dluhopisy nesou stejně jako ten váš, takže se jeho cena nemění.",
    footnote:
      "Sloupce ukazují cenu při různých sazbách. Při splatnosti dostanete celou částku, pokud dlužník zaplatí.",
  },
  fees: {
    label: "Poplatky vás za {{duration}} připraví o",
    fee: "Roční poplatek",
    gross: "Bez poplatku",
    net: "Zůstane vám",
    sentence:
      "Poplatek {{feePercent, percent}} ročně vám nakonec vezme {{costPercent, percent}} z toho, co jste mohli mít.",
  },
  riskReturn: {
    label: "Průměrný roční výnos",
    worstYear: "Nejhorší rok",
    bestYear: "Nejlepší rok",
    lossYears: "Let ve ztrátě",
    sentence:
      "Z {{initialCzk, money}} by za celou dobu bylo {{finalCzk, money}}. Kdo zažil jen nejhorší rok, měl {{worstCzk, money}}.",
  },
  diversification: {
    label: "Když jedna firma zkrachuje",
    count: "Počet firem",
    marketFall: "Ostatní klesnou o",
    companyLoss: "Krach firmy",
    marketLoss: "Pokles trhu",
    companyOnly:
      "Krach jedné firmy vás stojí {{companyPercent, percent}} peněz, tedy {{companyLossCzk, money}}.",
    withMarket:
      "Krach vás stojí {{companyLossCzk, money}} a pokles trhu {{marketLossCzk, money}}. S tím druhým víc firem nepomůže.",
    footnote: "Každá dlaždice je jedna firma a ve všech máte stejně. Červená je ztráta.",
  },
  crash: {
    label: "Konec {{yearNumber}}. roku · trh {{change}}",
    resultLabel: "Prožili jste roky {{firstYear}}–{{lastYear}}",
    cash: "Hotovost",
    yours: "Vaše peníze",
    prompt: "{{news}} Co uděláte?",
    marketMove: "Trh {{change}}",
    sell: { action: "Prodat", strategy: "Hned prodat" },
    hold: { action: "Držet", strategy: "Jen držet" },
    wait: { action: "Čekat" },
    buy: { action: "Koupit", strategy: "Hned přikoupit" },
    ahead:
      "Máte o {{differenceCzk, money}} víc, než kdybyste jen drželi. Vyjde stejný postup i v jiném propadu?",
    behind:
      "Máte o {{differenceCzk, money}} méně, než kdybyste jen drželi. Ze zpráv se příští rok poznat nedal.",
    equal:
      "Dopadli jste jako ten, kdo jen držel. Nebývá to nejlepší ani nejhorší výsledek a nemusíte při tom nic uhodnout.",
    next: "Zkusit jiný propad",
    footnote:
      "Začali jste s {{initialCzk, money}}. Prodej převede všechny akcie na neúročenou hotovost, nákup naopak. Výnosy amerických akcií v korunách jsou skutečné, zprávy jsme shrnuli vlastními slovy. Letopočty prozradíme na konci.",
    news: {
      y2001: "Technologická bublina splaskla a Amerika je v recesi.",
      y2002: "Velké firmy padají kvůli účetním podvodům. Důvěra investorů je otřesená.",
      y2003: "Akcie konečně rostou, ale slábnoucí dolar vám většinu zisku bere.",
      y2004: "Firmám se daří, jenže koruna dál sílí.",
      y2005: "Dolar posílil a máte za sebou slušný rok. Ropa je rekordně drahá.",
      y2007: "Američané přestávají splácet hypotéky a dolar slábne.",
      y2008: "Padají velké banky. Mluví se o nejhorší krizi od třicátých let.",
      y2009: "Akcie se odrazily, ale firmy celý rok propouštěly. Vydrží ten růst?",
      y2010: "Řecko potřebuje záchranu a Evropa se bojí dluhů.",
      y2011: "Noviny píšou o možném rozpadu eurozóny.",
      y2012: "Akcie rostou čtvrtým rokem, zatímco Česko je v recesi.",
      y2022: "Válka na Ukrajině, drahé energie a dvouciferná inflace.",
      y2023: "Ohlašovaná americká recese nepřišla. Akcie jsou zase těsně pod rekordem.",
    },
  },
  currency: {
    label: "Váš výnos v korunách",
    currencyChange: "Dolar vůči koruně",
    assetChange: "Akcie v dolarech",
    dollar: "Dolar",
    total: "V korunách",
    loss: "Z {{initialCzk, money}} máte {{valueCzk, money}}. Silnější koruna vám vzala {{effectCzk, money}}.",
    gain: "Z {{initialCzk, money}} máte {{valueCzk, money}}. Kurz vám přidal {{effectCzk, money}}.",
  },
  tolerance: {
    label: "Nejhorší propad této směsi",
    limit: "Snesu pokles o",
    marker: "Vaše hranice",
    savingTime: "Tolik odložíte za",
    within: "Tento propad by se do vaší hranice {{limitCzk, money}} vešel. Příští může být hlubší.",
    beyond: "Ztráta by vaši hranici překročila o {{excessCzk, money}}. Zkuste jiný podíl akcií.",
    footnote:
      "Počítáme, že odkládáte {{monthlyCzk, money}} měsíčně. Propady měříme ke konci roku, během roku bývaly hlubší.",
  },
  timeMachine: {
    label: "Na konci roku {{lastYear}}",
    schedule: "Způsob investování",
    lumpSum: "Naráz",
    regular: "Pravidelně",
    startYear: "Začínám v roce",
    real: "Po inflaci",
    annualReturn: "Roční výnos směsi",
    sentence:
      "Z vložených {{paidInCzk, money}} by bylo {{valueCzk, money}}, v cenách ze začátku roku {{startYear}} tedy {{realValueCzk, money}}.",
    drawdown: "Cestou tato směs klesla až o {{maxDrawdownPercent, percent}}.",
    noDrawdown: "Žádný rok neskončil ztrátou, což je štěstí, ne pravidlo.",
    footnote:
      "Zbytek tvoří dluhopisy a poměr se každý rok obnovuje. Pravidelné vklady počítáme vždy v lednu za celý rok a propady ke konci roku. Minulé výnosy nezaručují budoucí.",
  },
  lumpSum: {
    midYear: "Trh za půl roku",
    yearEnd: "Trh za rok",
    period: "Nákup rozložím na",
    atOnce: {
      label: "Nákup naráz vede o",
      gain: "Výsledek naráz",
      sentence: "Pozdější nákupy vyšly v průměru dráž, a tak vás čekání stálo {{differenceCzk, money}}.",
    },
    spread: {
      label: "Postupný nákup vede o",
      gain: "Výsledek postupně",
      sentence: "Pozdější nákupy vyšly v průměru levněji, a tak máte o {{differenceCzk, money}} víc.",
    },
    tie: "Průměrná nákupní cena vyšla stejně, takže na způsobu nezáleželo.",
    footnote: "Vývoj trhu si tu vymýšlíte, oba údaje jsou proti dnešku. Čekající hotovost se neúročí.",
  },
  rebalancing: {
    equityChange: "Akcie se pohnuly o",
    trade: "Prodat / koupit akcie",
    target: "Cíl {{targetPercent, percent}}",
    sell: "Akcií máte víc, než jste chtěli. Přesuňte z nich do dluhopisů ještě {{transferCzk, money}}.",
    buy: "Akcií máte méně, než jste chtěli. Přesuňte do nich z dluhopisů ještě {{transferCzk, money}}.",
    balanced: "Vyváženo. Nesete právě takové riziko, jaké jste si vybrali.",
    footnote:
      "Začínáte s {{lumpSumCzk, money}} v cílovém poměru. Cena dluhopisů se nemění, daně a poplatky nepočítáme.",
  },
  dividends: {
    label: "S reinvestováním za {{duration}}",
    yield: "Roční dividenda",
    priceGrowth: "Roční růst ceny",
    reinvested: "Reinvestuji",
    spent: "Dividendy utratím",
    ahead:
      "Na dividendách byste si vybrali {{paidOutCzk, money}}. I když je započteme, reinvestování vede o {{differenceCzk, money}}.",
    behind:
      "Když ceny stále klesají, ztrácejí i reinvestované dividendy. Jejich výběr by vyšel o {{differenceCzk, money}} lépe.",
    footnote:
      "Jde o ukázku, ne o předpověď. Dividendy v obou případech daníme sazbou {{dividendTaxPercent, percent}}.",
  },
  realReturn: {
    label: "Roční výnos po inflaci",
    statement: "Výpis ukazuje celkem",
    total: "Celkem",
    annual: "Ročně",
    real: "Po inflaci",
    sentence:
      "Z {{initialCzk, money}} je {{valueCzk, money}}, tedy {{annualPercent, percent}} ročně. V původních cenách máte {{realCzk, money}}.",
    footnote: "Platí pro jeden vklad na začátku, bez dalších vkladů a výběrů.",
  },
  saleTax: {
    label: "Daň z tohoto prodeje",
    held: "Držím",
    proceeds: "Prodám za",
    cost: "Koupeno za",
    otherProceeds: "Další letošní prodeje",
    timeTest: "Časový test",
    timeRule: "Podmínka: držet déle než {{duration}}",
    valueTest: "Hodnotový test",
    valueRule: "Podmínka: roční prodeje do {{valueTestCzk, money}}",
    met: "Splněn",
    notMet: "Nesplněn",
    outcomes: {
      timeTest: "Držíte dost dlouho. Prodej je od daně osvobozený bez ohledu na částku.",
      valueTest: "Letošní prodeje nepřesáhnou {{valueTestCzk, money}}, takže jsou od daně osvobozené.",
      noGain: "Bez zisku není co danit. Prodej ale osvobozený není, a proto patří do přiznání.",
      taxed: "Nesplníte ani jeden test. Ze zisku {{gainCzk, money}} odvedete {{incomeTaxPercent, percent}}.",
    },
    footnote:
      "Pro cenné papíry mimo podnikání, se základní sazbou daně a bez ztrát z jiných prodejů. Nejde o daňové poradenství.",
  },
  dip: {
    label: "Nejvyšší hodnota v {{age}} letech",
    age: "Váš věk",
    fee: "Roční náklady DIP",
    pension: {
      label: "Jen penzijko",
      sentence: "Tady vede samotné penzijko. Stát vás v něm podpoří částkou {{supportCzk, money}} ročně.",
    },
    dip: {
      label: "Jen DIP",
      sentence:
        "Tady vede samotný DIP, kde na dani ušetříte {{supportCzk, money}} ročně. Zkuste, co udělají vyšší náklady.",
    },
    both: {
      label: "Obojí",
      sentence:
        "Tady vede kombinace: {{topUpMaxDepositCzk, money}} do penzijka a zbytek do DIP. Od státu získáte {{supportCzk, money}} ročně.",
    },
    footnote:
      "Ukázka před inflací a zdaněním výplaty. Obojí má stejný výnos; penzijní fond si účtuje zákonný strop {{pensionFeePercent, percent}} ročně a {{pensionPerformanceFeePercent, percent}} ze zisku.",
    withTax: "Ušetřenou daň také investujete.",
    withoutTax: "Nemáte příjem, a tak s úsporou na dani nepočítáme.",
  },
  pension: {
    label: "Od státu získáte ročně",
    incomeTax: "Daň z příjmů",
    taxpayer: "Platím daň",
    noTax: "Neplatím daň",
    topUp: "Státní příspěvek",
    taxSaving: "Úspora na dani",
    sentence:
      "Za rok vložíte {{annualCzk, money}} a podpora od státu k tomu přidá {{supportPercent, percent}}.",
    belowMinimum: "Při vkladu pod {{topUpMinDepositCzk, money}} měsíčně stát nepřidá nic.",
    footnote:
      "Sloupce ukazují roční podporu podle měsíčního vkladu. Platí, pokud nemáte přiznaný starobní důchod a odpočet nečerpáte jinde.",
  },
  protection: {
    label: "Zákonná náhrada při krachu",
    kind: "Kde peníze jsou",
    covered: "Kryto",
    uncovered: "Nekryto",
    bank: {
      label: "Banka",
      sentence: "Když banka padne, pojištění vkladů vám vrátí {{coveredCzk, money}}.",
    },
    broker: {
      label: "Obchodník",
      sentence:
        "Cenné papíry zůstávají vaše. Jen kdyby je obchodník nedokázal vydat, vyplatí garanční fond {{coveredCzk, money}}.",
    },
    companyBond: {
      label: "Firemní dluhopis",
      sentence:
        "Když firma nezaplatí, žádný fond vám nic nenahradí. Dostanete jen to, co zbude v insolvenci.",
    },
    footnote:
      "Limity jsou v eurech, počítáme s kurzem {{czkPerEur, money}}. Pokles cen na trhu nekryje nikdo.",
  },
  rental: {
    label: "Čistý roční výnos z nájmu",
    price: "Cena bytu",
    rent: "Nájem bez služeb",
    costs: "Měsíční náklady",
    vacancy: "Bez nájemníka ročně",
    grossIncome: "Plný nájem za rok",
    deductions: "Náklady a výpadky",
    sentence:
      "Inzerát by sliboval {{grossYieldPercent, percent}}, vám vychází {{netYieldPercent, percent}}. Vaše úspory by pokryly {{savingsPercent, percent}} ceny bytu.",
    footnote: "Před daní z příjmů a úroky z hypotéky. Cena bytu může růst i klesat.",
  },
  missedYears: {
    label: "Proti tomu, kdo jen držel",
    extreme: "Které roky vynechám",
    count: "Mimo trh",
    held: "Celou dobu v akciích",
    timed: "S přestávkami",
    best: {
      label: "Nejlepší roky",
      sentence: "Čekání v hotovosti ({{skippedYears, list}}) by vás stálo {{differenceCzk, money}}.",
    },
    worst: {
      label: "Nejhorší roky",
      sentence:
        "Dokonalý odhad ({{skippedYears, list}}) by přinesl {{differenceCzk, money}} navíc. Museli byste ho ale mít předem.",
    },
    footnote: "Oranžové roky trávíte v neúročené hotovosti.",
  },
  speculation: {
    label: "Dopad na celé portfolio",
    share: "Podíl zlata či krypta",
    priceChange: "Jeho cena se změní o",
    portfolio: "Celé portfolio",
    core: "Ostatní investice",
    stake: "Zlato či krypto",
    loss: "Přijdete o {{differenceCzk, money}}. Při {{monthlyCzk, money}} měsíčně to doženete za {{duration}}.",
    gain: "Tentokrát vyděláte {{differenceCzk, money}}. V sázce ale bylo {{stakeCzk, money}}.",
    footnote: "Jde o zátěžovou zkoušku, ne o předpověď. Ostatní investice necháváme beze změny.",
  },
};
