export { hasUnreadNotification, markPathRead } from "./inbox";
export { dropReminders, mailNotice, type Notice, notify, notifyAll } from "./notify";
export { notifications } from "./routes";
