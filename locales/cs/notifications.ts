export const notifications = {
  title: "Oznámení",
  bell_one: "Oznámení, {{count}} nepřečtené",
  bell_few: "Oznámení, {{count}} nepřečtená",
  bell_other: "Oznámení, {{count}} nepřečtených",
  sections: { unread: "Nová", upcoming: "Čeká vás", read: "Přečtená z roku {{year}}" },
  markAllRead: "Označit jako přečtená",
  today: "Dnes",
  yesterday: "Včera",
  remindOn: "Připomeneme {{day, day}}",
  empty: {
    title: "Nic nového",
    text: "Tady najdete novinky o svých pojistkách, hypotéce a cashbacku i odpovědi poradců.",
  },
  channelName: "Připomínky a novinky",
  openHint: "Podrobnosti najdete v aplikaci Opora.",
  permission: {
    title: "Připomínky vidíte jen tady",
    text: "Zapněte si oznámení. Částky v nich neuvádíme.",
  },
};
