export { hasUnreadNotification, markPathRead } from "./inbox";
export { dropReminders, mailNotice, type Notice, notifyUser, notifyAll } from "./notify";
export { notifications } from "./routes";
