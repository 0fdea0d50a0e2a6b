export const questionnaire = {
  title: "Investiční dotazník",
  submit: "Ukázat můj návrh",
  steps: {
    goal: {
      title: "Na co peníze budou?",
      text: "Ptáme se, abychom navrhli jen to, co se k vám hodí. Nejvíc záleží na čase.",
    },
    knowledge: {
      title: "Co už znáte?",
      text: "Žádná odpověď není špatná. Měli byste rozumět tomu, co vlastníte.",
    },
    finances: { title: "Kolik můžete riskovat?", text: "Ztráta nikdy nesmí ohrozit vaši domácnost." },
    attitude: {
      title: "Jak snášíte riziko?",
      text: "Nejlepší je portfolio, u kterého vydržíte i ve špatném roce.",
    },
  },
  budget: {
    income: "Příjem/měs.",
    expenses: "Výdaje/měs.",
    savings: "Úspory",
    edit: "Upravit tyto údaje",
  },
  purpose: {
    label: "Účel",
    reserve: "Rezerva pro případ nouze",
    purchase: "Větší nákup",
    retirement: "Důchod",
    growth: "Zhodnocení majetku",
  },
  horizon: {
    label: "Kdy je budete potřebovat?",
    under2: "Do 2 let",
    from2: "Za 2 až 5 let",
    from5: "Za 5 až 10 let",
    from10: "Za více než 10 let",
  },
  knowledge: {
    label: "Kterým investicím rozumíte?",
    none: "Žádným, jen spořicímu účtu",
    funds: "Fondům",
    securities: "Fondům, akciím i dluhopisům",
  },
  experience: {
    label: "Investovali jste v posledních pěti letech?",
    none: "Ne",
    occasional: "Občas, nebo menší částky",
    regular: "Pravidelně, celkem přes 100\u00a0000\u00a0Kč",
  },
  background: {
    label: "Máte vzdělání nebo praxi ve financích?",
    none: "Ani jedno",
    studied: "Mám vzdělání",
    professional: "Mám praxi v oboru",
  },
  incomeSource: {
    label: "Odkud máte příjem?",
    none: "Pravidelný příjem nemám",
    variable: "Z podnikání nebo příležitostné práce",
    steady: "Ze mzdy nebo z důchodu",
  },
  otherAssets: {
    label: "Co vlastníte kromě úspor?",
    none: "Nic většího",
    property: "Byt nebo dům, kde bydlím",
    investments: "Další investice či nemovitosti",
  },
  lossCapacity: {
    label: "Co kdybyste o čtvrtinu těchto peněz přišli?",
    hardship: "Chyběly by mi na běžné výdaje",
    postponement: "Některé plány by počkaly",
    unaffected: "Můj život by se nezměnil",
  },
  reaction: {
    label: "Vašich 100\u00a0000\u00a0Kč klesne na 80\u00a0000\u00a0Kč. Co uděláte?",
    sell: "Prodám, než bude hůř",
    wait: "Počkám, až se hodnota vrátí",
    buy: "Přikoupím, dokud je levno",
  },
  preference: {
    label: "Na čem vám záleží víc?",
    stability: "Na klidu, i s nízkým výnosem",
    balance: "Na obojím stejně",
    growth: "Na výnosu, i s hlubokými propady",
  },
  sustainability: {
    label: "Mají být fondy udržitelné?",
    none: "Nezáleží mi na tom",
    preferred: "Raději ano, ale není to podmínka",
    required: "Ano, jiné nechci",
  },
};
