export { dropReminders, type Notice, notify, notifyAll } from "./notify";
export { notifications } from "./routes";
