export { type Inbox, type Notification, notificationEndpoints, type NotificationTopic } from "./endpoints";
