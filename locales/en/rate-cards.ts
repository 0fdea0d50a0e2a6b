export const rateCards = {
  lastDay: "Last day on sale",
  expired: "Expired",
  today: "Ends today",
  daysLeft_one: "{{count}} day left",
  daysLeft_other: "{{count}} days left",
  consequence: "After this day clients get no offers from these plans.",
  nextStep: {
    title: "Ask for new rates",
    text: "This item finishes by itself once the operator imports them. If the plans are meant to end, finish it yourself.",
  },
  replaced: { title: "New rates are in", text: "These plans have been imported with another end date." },
};
