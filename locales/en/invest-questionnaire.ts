export const questionnaire = {
  title: "Investor profile",
  submit: "Show my proposal",
  steps: {
    goal: {
      title: "What is the money for?",
      text: "We ask so that we propose only what suits you. Time matters most.",
    },
    knowledge: {
      title: "What do you know already?",
      text: "There are no wrong answers. You should understand what you own.",
    },
    finances: { title: "What can you afford to risk?", text: "A loss must never threaten your household." },
    attitude: {
      title: "How do you feel about risk?",
      text: "The best portfolio is one that you can hold in a bad year.",
    },
  },
  budget: {
    income: "Monthly income",
    expenses: "Monthly expenses",
    savings: "Savings",
    edit: "Update these figures",
  },
  purpose: {
    label: "Purpose",
    reserve: "An emergency reserve",
    purchase: "A large purchase",
    retirement: "Retirement",
    growth: "Growing my wealth",
  },
  horizon: {
    label: "When will you need it?",
    under2: "Within 2 years",
    from2: "In 2 to 5 years",
    from5: "In 5 to 10 years",
    from10: "In more than 10 years",
  },
  knowledge: {
    label: "Which investments do you understand?",
    none: "None, only savings accounts",
    funds: "Funds",
    securities: "Funds, shares and bonds",
  },
  experience: {
    label: "Have you invested in the last five years?",
    none: "No",
    occasional: "Now and then, or small amounts",
    regular: "Regularly, over 100,000 CZK in all",
  },
  background: {
    label: "Have you studied or worked in finance?",
    none: "Neither",
    studied: "I studied it",
    professional: "I work or worked in it",
  },
  incomeSource: {
    label: "Where does your income come from?",
    none: "I have no regular income",
    variable: "A business or occasional work",
    steady: "A salary or a pension",
  },
  otherAssets: {
    label: "What do you own besides savings?",
    none: "Nothing much",
    property: "The home I live in",
    investments: "Other investments or property",
  },
  lossCapacity: {
    label: "What if you lost a quarter of this money?",
    hardship: "I would struggle to pay my bills",
    postponement: "I would postpone some plans",
    unaffected: "My life would not change",
  },
  reaction: {
    label: "Your 100,000 CZK falls to 80,000. What do you do?",
    sell: "Sell before it gets worse",
    wait: "Wait for it to recover",
    buy: "Buy more while it is cheap",
  },
  preference: {
    label: "What matters more to you?",
    stability: "Small swings, even for a low return",
    balance: "A bit of both",
    growth: "A high return, even with deep falls",
  },
  sustainability: {
    label: "Should the funds be sustainable?",
    none: "I have no preference",
    preferred: "Ideally, but it is no condition",
    required: "Yes, I want no others",
  },
};
