export const home = {
  greeting: { morning: "Good morning", day: "Good afternoon", evening: "Good evening" },
  actions: { insure: "Insure", checkContract: "Check contract", askAdviser: "Ask adviser" },
  contractLinks: {
    report: "Inspector report",
    reportDetail: "What we found and what to do",
    storedContract: "Stored contract",
  },
  help: {
    title: "Not sure what to do?",
    text: "An adviser will answer in the chat, or call when it suits you.",
  },
};
