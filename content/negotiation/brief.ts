/** The fixed texts of the PDF brief. */
export const briefTexts = {
  cs: {
    fileName: "Opora – tahák do banky",
    title: "Tahák na jednání s bankou",
    opening: "Začněte takto",
    factors: "Vaše karty",
    offers: "Nabídky a jejich celková cena za stejnou dobu",
    apr: "RPSN",
    askFor: "chtějte",
    otherFixation: "jiná fixace",
    questions: "Zeptejte se",
    closing: "Na závěr",
    note: "Jen pro vás, bankéři neukazujte. Částky platí, pokud banka vyhoví, a nesčítají se. Texty napsal jazykový model a nejsou právní radou.",
  },
  en: {
    fileName: "Opora – negotiation brief",
    title: "Your brief for the bank",
    opening: "Say this first",
    factors: "Your cards",
    offers: "Offers and their true cost over the same period",
    apr: "APR",
    askFor: "ask for",
    otherFixation: "other fixation",
    questions: "Ask",
    closing: "To finish",
    note: "For your eyes only. Amounts hold only if the bank agrees; do not add them up. The texts were written by a language model and are not legal advice.",
  },
};
