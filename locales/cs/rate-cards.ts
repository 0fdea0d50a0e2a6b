export const rateCards = {
  lastDay: "Poslední den prodeje",
  expired: "Platnost skončila",
  today: "Končí dnes",
  daysLeft_one: "Zbývá {{count}} den",
  daysLeft_few: "Zbývají {{count}} dny",
  daysLeft_other: "Zbývá {{count}} dní",
  consequence: "Po tomto dni už klientům tyto produkty nenabídneme.",
  nextStep: {
    title: "Vyžádejte si nové sazby",
    text: "Jakmile je provozovatel nahraje, úkol se vyřídí sám. Pokud mají produkty skončit, vyřiďte ho ručně.",
  },
  replaced: {
    title: "Nové sazby jsou nahrané",
    text: "Tyto produkty už mají sazebník s jiným koncem platnosti.",
  },
};
