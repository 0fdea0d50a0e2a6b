export const learnTools = {
  years_one: "{{count}} year",
  years_other: "{{count}} years",
  months_one: "{{formatted}} month",
  months_other: "{{formatted}} months",
  outOf: "{{part}} of {{total}}",
  start: "Start",
  amount: "Amount",
  savings: "Savings",
  monthly: "Each month",
  duration: "Time",
  annualReturn: "Yearly return",
  grossReturn: "Return before fees",
  annualInflation: "Yearly inflation",
  equityShare: "Part in shares",
  shares: "Shares",
  bonds: "Bonds",
  value: "Value",
  paidIn: "You pay in",
  remaining: "Left",
  loss: "Lost",
  worstFall: "Worst fall",
  illustration: "An illustration, not a forecast. Investments can lose value.",
  historyFootnote: "Past returns are no promise of future ones.",
  inflation: {
    label: "Buying power after {{duration}}",
    interest: "Interest after tax",
    nominal: "On your statement",
    real: "In today’s prices",
    loss: "Your savings will buy what {{realCzk, money}} buys today. You lose {{lossPercent, percent}} of their buying power.",
    kept: "The interest keeps up with prices: your savings will buy what {{realCzk, money}} buys today.",
    footnote: "An illustration. Actual inflation and interest rates change from year to year.",
  },
  reserve: {
    label: "With no income you would last",
    targetMonths: "I want a reserve for",
    expenses: "Monthly expenses",
    saving: "I put aside monthly",
    target: "Target reserve",
    shortfall: "Still missing",
    complete: "Your reserve is complete, with {{surplusCzk, money}} left for more distant goals.",
    exact: "Your reserve is complete. Whatever you save next can go to more distant goals.",
    incomplete: "You are {{shortfallCzk, money}} short. At this pace you will get there in {{duration}}.",
    footnote: "Each column is one month of expenses. Interest is left out.",
  },
  repay: {
    debtRate: "Interest on the debt",
    investmentReturn: "Investment return",
    savedInterest: "Interest saved, for certain",
    investmentGain: "Investment gain, perhaps",
    repaying: {
      label: "Repaying wins by",
      sentence:
        "Repaying the debt leaves you {{differenceCzk, money}} better off than investing, with no risk.",
    },
    investing: {
      label: "Investing would win by",
      sentence:
        "Investing could bring {{differenceCzk, money}} more, but only if the return arrives. The interest is due either way.",
    },
    tie: "The figures are level, but the interest saved is certain and the return is not.",
    footnote: "Both rates compound on the same amount for the whole time. Investments can lose value.",
  },
  horizon: {
    label: "Periods that ended in a loss",
    sentence:
      "After {{duration}}, {{initialCzk, money}} had become {{worstCzk, money}} at worst and {{bestCzk, money}} at best.",
    footnote:
      "Each column is the total return before inflation, by the year you started. The future could be worse.",
  },
  compounding: {
    label: "After {{duration}}",
    gain: "You pay in {{paidInCzk, money}}, and growth adds {{differenceCzk, money}}.",
    loss: "You pay in {{paidInCzk, money}} and lose {{differenceCzk, money}} of it. Losses compound too.",
  },
  bond: {
    label: "Price of a bond that pays {{couponPercent, percent}}",
    marketRate: "New bonds pay",
    maturity: "Time to maturity",
    faceValue: "Bought for",
    discount:
      "New bonds pay {{ratePercent, percent}}, so yours sells today only at a discount of {{changePercent, percent}}.",
    premium:
      "New bonds pay only {{ratePercent, percent}}, so a buyer will give {{changePercent, percent}} extra for yours.",
    par: "New bonds pay the same as yours, so its price stays where it was.",
    footnote:
      "The columns show the price at each rate. At maturity you get the full amount, provided the borrower pays.",
  },
  fees: {
    label: "Over {{duration}}, fees cost you",
    fee: "Yearly fee",
    gross: "With no fee",
    net: "You keep",
    sentence:
      "A fee of {{feePercent, percent}} a year ends up taking {{costPercent, percent}} of what you could have had.",
  },
  riskReturn: {
    label: "Average yearly return",
    worstYear: "Worst year",
    bestYear: "Best year",
    lossYears: "Losing years",
    sentence:
      "Over the whole period {{initialCzk, money}} became {{finalCzk, money}}. The worst year alone would have left {{worstCzk, money}}.",
  },
  diversification: {
    label: "When one company goes bust",
    count: "Companies you own",
    marketFall: "The others fall by",
    companyLoss: "The bankruptcy",
    marketLoss: "The market’s fall",
    companyOnly:
      "One bankruptcy costs you {{companyPercent, percent}} of your money, or {{companyLossCzk, money}}.",
    withMarket:
      "The bankruptcy costs {{companyLossCzk, money}} and the market’s fall {{marketLossCzk, money}}. More companies cannot fix the second.",
    footnote: "Each tile is a company, and you hold the same amount in each. Red is what you lose.",
  },
  crash: {
    label: "End of year {{yearNumber}} · market {{change}}",
    resultLabel: "You lived through {{firstYear}}–{{lastYear}}",
    cash: "Cash",
    yours: "Your money",
    prompt: "{{news}} What do you do?",
    marketMove: "Market {{change}}",
    sell: { action: "Sell", strategy: "Sell at once" },
    hold: { action: "Hold", strategy: "Just hold" },
    wait: { action: "Wait" },
    buy: { action: "Buy", strategy: "Buy at once" },
    ahead:
      "You have {{differenceCzk, money}} more than if you had just held. Would the same moves work in another crash?",
    behind:
      "You have {{differenceCzk, money}} less than if you had just held. The news never told you what the next year would bring.",
    equal:
      "You did as well as someone who just held. That is rarely the best or the worst result, and it takes no guessing.",
    next: "Try another crash",
    footnote:
      "You began with {{initialCzk, money}}. Selling turns all your shares into cash that earns nothing; buying does the reverse. These are actual returns of American shares in koruna, with the news in our own words. The years are revealed at the end.",
    news: {
      y2001: "The technology bubble has burst and America is in recession.",
      y2002: "Big companies are collapsing over accounting fraud. Investors’ trust is shaken.",
      y2003: "Shares are rising at last, but a sliding dollar takes most of your gain.",
      y2004: "Companies are doing well, yet the koruna keeps getting stronger.",
      y2005: "The dollar has recovered and it was a decent year. Oil is at record prices.",
      y2007: "Americans are falling behind on their mortgages and the dollar is sliding.",
      y2008: "Big banks are failing. People call it the worst crisis since the 1930s.",
      y2009: "Shares have bounced, but companies have been laying people off all year. Will the rise last?",
      y2010: "Greece needs a rescue and Europe is worried about debt.",
      y2011: "The papers say that the euro area could break up.",
      y2012: "Shares have risen for a fourth year, while Czechia is in recession.",
      y2022: "War in Ukraine, costly energy and double-digit inflation.",
      y2023: "The American recession that was forecast never came. Shares are close to a record again.",
    },
  },
  currency: {
    label: "Your return in koruna",
    currencyChange: "Dollar against koruna",
    assetChange: "Shares in dollars",
    dollar: "Dollar",
    total: "In koruna",
    loss: "{{initialCzk, money}} is now {{valueCzk, money}}. The stronger koruna took {{effectCzk, money}}.",
    gain: "{{initialCzk, money}} is now {{valueCzk, money}}. The exchange rate added {{effectCzk, money}}.",
  },
  tolerance: {
    label: "The worst fall of this mix",
    limit: "I can stomach a fall of",
    marker: "Your limit",
    savingTime: "You save that much in",
    within:
      "This fall would have stayed within your limit of {{limitCzk, money}}. The next one could be deeper.",
    beyond: "The loss would have passed your limit by {{excessCzk, money}}. Try a different mix.",
    footnote:
      "We assume that you save {{monthlyCzk, money}} a month. Falls are measured at year ends and were deeper in between.",
  },
  timeMachine: {
    label: "At the end of {{lastYear}}",
    schedule: "How you invest",
    lumpSum: "All at once",
    regular: "Regularly",
    startYear: "I start in",
    real: "After inflation",
    annualReturn: "The mix’s yearly return",
    sentence:
      "The {{paidInCzk, money}} you paid in became {{valueCzk, money}}, or {{realValueCzk, money}} in the prices of early {{startYear}}.",
    drawdown: "On the way, this mix fell by as much as {{maxDrawdownPercent, percent}}.",
    noDrawdown: "No year ended in a loss, which is luck rather than a rule.",
    footnote:
      "The rest is in bonds, rebalanced yearly. Recurring deposits go in each January for the whole year, and falls are measured at year ends. Past returns are no promise of future ones.",
  },
  lumpSum: {
    midYear: "Market in six months",
    yearEnd: "Market in a year",
    period: "I spread it over",
    atOnce: {
      label: "All at once wins by",
      gain: "Result, all at once",
      sentence: "The later purchases cost more on average, so waiting cost you {{differenceCzk, money}}.",
    },
    spread: {
      label: "Spreading wins by",
      gain: "Result, spread out",
      sentence: "The later purchases were cheaper on average, so you have {{differenceCzk, money}} more.",
    },
    tie: "The average purchase price was the same, so the method made no difference.",
    footnote: "You invent the market here; both moves are measured from today. Waiting cash earns nothing.",
  },
  rebalancing: {
    equityChange: "Shares have moved by",
    trade: "Sell or buy shares",
    target: "Target {{targetPercent, percent}}",
    sell: "You hold more shares than you meant to. Sell a further {{transferCzk, money}} and buy bonds.",
    buy: "You hold fewer shares than you meant to. Move a further {{transferCzk, money}} over from bonds.",
    balanced: "Balanced. You carry just the risk you chose.",
    footnote:
      "You start with {{lumpSumCzk, money}} in the target mix. Bond prices stay still; tax and fees are left out.",
  },
  dividends: {
    label: "Reinvested for {{duration}}",
    yield: "Yearly dividend",
    priceGrowth: "Yearly price growth",
    reinvested: "I reinvest",
    spent: "I spend the dividends",
    ahead:
      "You could have taken {{paidOutCzk, money}} in dividends. Even counting those, reinvesting wins by {{differenceCzk, money}}.",
    behind:
      "When prices keep falling, reinvested dividends lose too. Taking them out would leave {{differenceCzk, money}} more.",
    footnote:
      "An illustration, not a forecast. Dividends are taxed at {{dividendTaxPercent, percent}} in both cases.",
  },
  realReturn: {
    label: "Yearly return after inflation",
    statement: "Total on the statement",
    total: "In total",
    annual: "A year",
    real: "Real",
    sentence:
      "{{initialCzk, money}} became {{valueCzk, money}}, which is {{annualPercent, percent}} a year. In the original prices you have {{realCzk, money}}.",
    footnote: "For a single deposit at the start, with nothing added or withdrawn.",
  },
  saleTax: {
    label: "Tax on this sale",
    held: "Held for",
    proceeds: "I sell for",
    cost: "Bought for",
    otherProceeds: "Other sales this year",
    timeTest: "Time test",
    timeRule: "To pass: hold for more than {{duration}}",
    valueTest: "Value test",
    valueRule: "To pass: sell {{valueTestCzk, money}} a year at most",
    met: "Met",
    notMet: "Not met",
    outcomes: {
      timeTest: "You have held long enough. The sale is exempt, whatever its size.",
      valueTest: "This year’s sales stay within {{valueTestCzk, money}}, so they are exempt.",
      noGain:
        "With no gain there is nothing to tax. The sale is not exempt, though, so it belongs in your tax return.",
      taxed:
        "You meet neither test, so you pay {{incomeTaxPercent, percent}} of your {{gainCzk, money}} gain.",
    },
    footnote:
      "For securities held outside a business, at the basic rate, with no losses from other sales. This is not tax advice.",
  },
  dip: {
    label: "The highest value at age {{age}}",
    age: "Your age",
    fee: "Yearly cost of the DIP",
    pension: {
      label: "Pension savings only",
      sentence: "Pension savings alone win here, with {{supportCzk, money}} a year in state support.",
    },
    dip: {
      label: "DIP only",
      sentence:
        "The DIP alone wins here, and saves {{supportCzk, money}} a year in tax. See what higher costs do to it.",
    },
    both: {
      label: "Both",
      sentence:
        "A combination wins here: {{topUpMaxDepositCzk, money}} into pension savings and the rest into a DIP. State support is {{supportCzk, money}} a year.",
    },
    footnote:
      "An illustration, before inflation and any tax on payout. Both earn the same return; the pension fund charges its legal cap of {{pensionFeePercent, percent}} a year and {{pensionPerformanceFeePercent, percent}} of gains.",
    withTax: "You invest the tax saving too.",
    withoutTax: "You have no income, so no tax saving is counted.",
  },
  pension: {
    label: "State support each year",
    incomeTax: "Income tax",
    taxpayer: "I pay tax",
    noTax: "I pay no tax",
    topUp: "State top-up",
    taxSaving: "Tax saved",
    sentence:
      "You pay in {{annualCzk, money}} a year, and state support adds {{supportPercent, percent}} to that.",
    belowMinimum: "Below {{topUpMinDepositCzk, money}} a month the state adds nothing.",
    footnote:
      "The columns show yearly support by monthly deposit. We assume that you have no old-age pension and use the deduction nowhere else.",
  },
  protection: {
    label: "Legal compensation if it fails",
    kind: "Where the money is",
    covered: "Covered",
    uncovered: "Not covered",
    bank: {
      label: "Bank",
      sentence: "If the bank fails, deposit insurance returns {{coveredCzk, money}}.",
    },
    broker: {
      label: "Broker",
      sentence:
        "Your securities remain yours. Only if the broker could not hand them over would the guarantee fund pay {{coveredCzk, money}}.",
    },
    companyBond: {
      label: "Company bond",
      sentence: "If the company does not pay, no fund steps in. You get only what is left after insolvency.",
    },
    footnote:
      "The limits are in euros, converted here at {{czkPerEur, money}}. Nobody covers a fall in market prices.",
  },
  rental: {
    label: "Net yearly rental yield",
    price: "Price of the flat",
    rent: "Rent without utilities",
    costs: "Monthly costs",
    vacancy: "Empty each year",
    grossIncome: "A full year’s rent",
    deductions: "Costs and empty months",
    sentence:
      "An advert would promise {{grossYieldPercent, percent}}; you get {{netYieldPercent, percent}}. Your savings would cover {{savingsPercent, percent}} of the price.",
    footnote: "Before income tax and mortgage interest. The flat’s price can rise or fall.",
  },
  missedYears: {
    label: "Compared with just holding",
    extreme: "Which years I miss",
    count: "Out of the market",
    held: "In shares throughout",
    timed: "With breaks",
    best: {
      label: "The best years",
      sentence: "Waiting in cash during {{skippedYears, list}} would have cost you {{differenceCzk, money}}.",
    },
    worst: {
      label: "The worst years",
      sentence:
        "Dodging {{skippedYears, list}} would have added {{differenceCzk, money}}. But you would have had to know in advance.",
    },
    footnote: "You spend the orange years in cash that earns nothing.",
  },
  speculation: {
    label: "Effect on the whole portfolio",
    share: "Part in gold or crypto",
    priceChange: "Its price moves by",
    portfolio: "Whole portfolio",
    core: "Other investments",
    stake: "Gold or crypto",
    loss: "You lose {{differenceCzk, money}}. At {{monthlyCzk, money}} a month, that takes {{duration}} to save again.",
    gain: "This time you gain {{differenceCzk, money}}. But {{stakeCzk, money}} was at stake.",
    footnote: "A stress test, not a forecast. Your other investments are left unchanged.",
  },
};
