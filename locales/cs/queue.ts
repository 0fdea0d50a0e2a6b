export const queue = {
  title: "Fronta",
  item: "Úkol",
  leave: "Přejít do klientské aplikace",
  empty: { title: "Nic nečeká", text: "Nové žádosti a požadavky se objeví tady, od nejnaléhavějších." },
  choose: { title: "Vyberte úkol", text: "Otevře se tady, vedle fronty." },
  due: {
    overdue: "Po termínu od {{day, dayAndMonth}}",
    today: "Termín dnes",
    later: "Do {{day, dayAndMonth}}",
  },
  status: { open: "Volný", mine: "Váš", taken: "Řeší {{name}}", done: "Vyřízeno" },
  claim: "Převzít",
  release: "Vrátit do fronty",
  call: "Zavolat na {{phone}}",
  unconfirmed: "E-mail není potvrzený",
};
