export const notifications = {
  title: "Notifications",
  bell_one: "Notifications, {{count}} unread",
  bell_other: "Notifications, {{count}} unread",
  sections: { unread: "New", upcoming: "Coming up", read: "Earlier, {{year}}" },
  markAllRead: "Mark all as read",
  today: "Today",
  yesterday: "Yesterday",
  remindOn: "Reminder on {{day, day}}",
  empty: {
    title: "Nothing new",
    text: "News about your policies, mortgage and cashback, and advisers’ replies, will appear here.",
  },
  channelName: "Reminders and updates",
  openHint: "Open Opora for the details.",
  permission: {
    title: "Reminders appear only here",
    text: "Turn on notifications. They never show amounts.",
  },
};
