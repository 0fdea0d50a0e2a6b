export const home = {
  greeting: { morning: "Good morning", day: "Good afternoon", evening: "Good evening" },
  actions: { insure: "Insure", checkContract: "Check contract", askAdviser: "Ask adviser" },
  help: {
    title: "Not sure what to do?",
    text: "An adviser will answer in the chat, or call when it suits you.",
  },
};
