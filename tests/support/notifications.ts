import { randomUUID } from "node:crypto";
import { setTimeout } from "node:timers/promises";
import type { Actor } from "@/dev/actor";
import { runInTransaction } from "@/server/core/services";
import { type Notice, notifyUser } from "@/server/notifications";
import { notificationEndpoints } from "@/shared/notifications";
import type { TestServer } from "./test-server";

export function sendNotice(server: TestServer, client: Actor, overrides: Partial<Notice> = {}, options = {}) {
  const notice: Notice = {
    userId: client.user.id,
    key: randomUUID(),
    topic: "cashback",
    title: { cs: "Cashback je potvrzený", en: "Your cashback is confirmed" },
    body: { cs: "Připsali jsme vám 240 Kč.", en: "We added 240 CZK to your balance." },
    path: "/cashback",
    ...overrides,
  };
  return runInTransaction(server.services, (scope) => notifyUser(scope, notice, options));
}

export function getInbox(client: Actor) {
  return client.call(notificationEndpoints.inbox, { query: {} });
}

export async function waitForEmptyOutbox(server: TestServer) {
  while ((await server.sql("select from outbox")).length > 0) await setTimeout(20);
}

/** Waits until the mail outbox is empty, then returns the received mail with `subject`. */
export async function listDeliveredMail(server: TestServer, subject: string) {
  await waitForEmptyOutbox(server);
  return server.mailbox.letters.filter((mail) => mail.subject === subject);
}
