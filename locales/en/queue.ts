export const queue = {
  title: "Queue",
  item: "Work item",
  leave: "Go to the client app",
  empty: {
    title: "Nothing is waiting",
    text: "New applications and requests appear here, the most urgent first.",
  },
  choose: { title: "Choose an item", text: "It opens here, beside the queue." },
  due: {
    overdue: "Overdue since {{day, dayAndMonth}}",
    today: "Due today",
    later: "By {{day, dayAndMonth}}",
  },
  status: { open: "Unclaimed", mine: "Yours", taken: "With {{name}}", done: "Finished" },
  claim: "Claim",
  release: "Give back to the queue",
  call: "Call {{phone}}",
  unconfirmed: "E-mail not confirmed",
};
