export const home = {
  greeting: { morning: "Dobré ráno", day: "Dobrý den", evening: "Dobrý večer" },
  actions: { insure: "Pojistit", checkContract: "Prověřit smlouvu", askAdviser: "Poradit se" },
  contractLinks: {
    report: "Výsledek kontroly",
    reportDetail: "Co jsme našli a co s tím",
    storedContract: "Uložená smlouva",
  },
  help: { title: "Nevíte si rady?", text: "Poradce vám odpoví v chatu, nebo zavolá, kdy se vám to hodí." },
};
