import { randomUUID } from "node:crypto";
import { beforeAll, beforeEach, describe, expect, test } from "vitest";
import type { Actor } from "@/dev/actor";
import { mailUnreadReplyJob } from "@/server/consultations/reply-notice";
import { accountEndpoints } from "@/shared/accounts";
import { consultationEndpoints as endpoints } from "@/shared/consultations";
import { notificationEndpoints } from "@/shared/notifications";
import { queueEndpoints } from "@/shared/queue";
import { serverForFile } from "@/tests/api/server";
import { createClaimedConsultation, createConsultation, QUESTION } from "@/tests/support/consultations";
import { getInbox, listDeliveredMail } from "@/tests/support/notifications";

const REPLY_TITLE = "New message from your adviser";

const server = serverForFile();
let client: Actor, adviser: Actor;

beforeAll(async () => {
  [client, adviser] = await Promise.all([server.client(), server.adviser()]);
  await server.confirmEmail(client);
  await client.call(accountEndpoints.updateMe, { body: { phone: "601 123 456" } });
});

beforeEach(async () => {
  await server.sql("delete from consultations; delete from notifications");
  server.mailbox.letters.length = 0;
});

async function listNotifications() {
  return (await getInbox(client)).items;
}

describe("create", () => {
  test("a question is stored with its topic, context and first message", async () => {
    const body = { ...QUESTION, context: "Mortgage of 3,200,000 CZK" };
    expect(await client.call(endpoints.create, { body })).toMatchObject({
      topic: "mortgage",
      context: "Mortgage of 3,200,000 CZK",
      status: "open",
      messages: [{ from: "client", text: QUESTION.text }],
    });
  });

  test("a call request gives the adviser its own number", async () => {
    const { itemParams: params } = await createConsultation(server, client, {
      preferPhone: true,
      phone: "777 888 999",
      text: "",
    });
    expect(await adviser.call(queueEndpoints.open, { params })).toMatchObject({
      title: "Call back · Mortgage",
      client: { phone: "+420777888999" },
    });
  });

  test("a call request without a number uses the account's", async () => {
    const consultation = await client.call(endpoints.create, { body: { ...QUESTION, preferPhone: true } });
    expect(consultation).toMatchObject({ phone: "+420601123456", callTime: "any" });
  });

  test.each([
    { createdOn: "2027-01-08", preferPhone: true, dueOn: "2027-01-08" },
    { createdOn: "2027-01-09", preferPhone: true, dueOn: "2027-01-11" },
    { createdOn: "2027-01-08", preferPhone: false, dueOn: "2027-01-11" },
  ])(
    "a request on $createdOn with preferPhone $preferPhone is due on $dueOn",
    async ({ createdOn, preferPhone, dueOn }) => {
      server.clock.moveTo(createdOn);
      const { itemParams: params } = await createConsultation(server, client, { preferPhone });
      expect(await adviser.call(queueEndpoints.open, { params })).toMatchObject({ dueOn });
    },
  );

  test.each([
    ["a blank question", "text", "  "],
    ["a question over 4,000 characters", "text", "x".repeat(4001)],
    ["an invalid phone number", "phone", "12"],
    ["an unknown topic", "topic", "weather"],
  ])("%s is refused", async (_name, field, value) => {
    const response = client.call(endpoints.create, { body: { ...QUESTION, [field]: value } });
    await expect(response).rejects.toMatchObject({ status: 422, fields: { [field]: expect.any(String) } });
  });
});

describe("messages", () => {
  test("a retry with the same idempotency key adds one message", async () => {
    const { params } = await createConsultation(server, client);
    const input = { params, body: { text: "Hello" }, idempotencyKey: randomUUID() };
    await Promise.all([client.call(endpoints.sendMessage, input), client.call(endpoints.sendMessage, input)]);
    expect((await client.call(endpoints.get, { params, query: {} })).messages).toHaveLength(2);
  });

  test("concurrent messages of both sides get consecutive sequence numbers", async () => {
    const { params, sendMessage, sendReply } = await createClaimedConsultation(server, client, adviser);
    await Promise.all(["a", "b", "c"].flatMap((text) => [sendMessage(text), sendReply(text)]));
    const { messages } = await client.call(endpoints.get, { params, query: {} });
    expect(messages.map(({ sequence }) => sequence)).toEqual([1, 2, 3, 4, 5, 6, 7]);
  });

  test("a long chat is paged from the newest message backwards", async () => {
    const { params, sendMessage } = await createClaimedConsultation(server, client, adviser);
    await Promise.all(Array(31).fill("Hello").map(sendMessage));
    const newest = await client.call(endpoints.get, { params, query: {} });
    const earlier = await client.call(endpoints.get, {
      params,
      query: { before: newest.messages[0].sequence },
    });
    expect(newest.messages).toHaveLength(30);
    expect(earlier.messages.map(({ sequence }) => sequence)).toEqual([1, 2]);
  });

  test("the list starts with the most recently active consultation", async () => {
    const { sendReply } = await createClaimedConsultation(server, client, adviser);
    await createConsultation(server, client, { topic: "invest" });
    await sendReply("Five years.");
    expect((await client.call(endpoints.list, { query: {} })).items).toMatchObject([
      { topic: "mortgage", status: "claimed", preview: "Five years.", unreadCount: 1 },
      { topic: "invest", status: "open", unreadCount: 0 },
    ]);
  });

  test.each([
    { preferPhone: false, dueOn: "2027-01-14" },
    { preferPhone: true, dueOn: "2027-01-07" },
  ])("an answered request with preferPhone $preferPhone is due on $dueOn", async ({ preferPhone, dueOn }) => {
    const { sendReply } = await createClaimedConsultation(server, client, adviser, { preferPhone });
    expect(await sendReply("I will look into it.")).toMatchObject({ dueOn });
  });

  test("a read receipt does not cover later replies", async () => {
    const { params, sendReply } = await createClaimedConsultation(server, client, adviser);
    await sendReply("Five years.");
    await client.call(endpoints.markRead, { params, body: { sequence: 1000 } });
    await sendReply("Or seven.");
    expect(await client.call(endpoints.get, { params, query: {} })).toMatchObject({ unreadCount: 1 });
  });
});

describe("reply notification", () => {
  test("consecutive unread replies share one inbox entry", async () => {
    const { params, sendReply } = await createClaimedConsultation(server, client, adviser);
    await sendReply("Five years.");
    await sendReply("Or seven.");
    expect(await listNotifications()).toMatchObject([
      { title: REPLY_TITLE, path: `/consultations/${params.id}` },
    ]);
  });

  test("a reply after the chat was read adds the only unread entry", async () => {
    const { params, sendReply } = await createClaimedConsultation(server, client, adviser);
    await sendReply("Five years.");
    await client.call(endpoints.markRead, { params, body: { sequence: 2 } });
    await sendReply("Or seven.");
    expect(await listNotifications()).toMatchObject([{ read: false }, { read: true }]);
  });

  test("a reply adds an unread entry when the inbox was marked as read and the chat was not", async () => {
    const { sendReply } = await createClaimedConsultation(server, client, adviser);
    await sendReply("Five years.");
    await client.call(notificationEndpoints.markRead, { body: {} });
    await sendReply("Or seven.");
    expect(await listNotifications()).toMatchObject([{ read: false }, { read: true }]);
  });
});

describe("reply mail", () => {
  /** Runs the queued mail jobs without waiting for their delay. */
  async function runMailJobs() {
    const jobs = await server.sql(
      "select payload from graphile_worker._private_jobs join graphile_worker.jobs using (id) where task_identifier = $1",
      [mailUnreadReplyJob.name],
    );
    await Promise.all(jobs.map(({ payload }) => mailUnreadReplyJob.run(server.services, payload)));
  }

  test("the job runner mails an unread reply after the delay", async () => {
    const { sendReply } = await createClaimedConsultation(server, client, adviser);
    await sendReply("Five years.");
    await server.sql(
      "select from graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs), run_at => now())",
    );
    const mail = await server.mailbox.take(client.user.email);
    expect(mail).toMatchObject({ subject: REPLY_TITLE, text: expect.not.stringContaining("Five years.") });
  });

  test("consecutive unread replies are mailed once, also when the jobs run twice", async () => {
    const { sendReply } = await createClaimedConsultation(server, client, adviser);
    await sendReply("Five years.");
    await sendReply("Or seven.");
    await runMailJobs();
    await runMailJobs();
    expect(await listDeliveredMail(server, REPLY_TITLE)).toMatchObject([{ to: client.user.email }]);
  });

  test("a reply two days after an unread one is mailed too", async () => {
    const { sendReply } = await createClaimedConsultation(server, client, adviser);
    await sendReply("Five years.");
    await runMailJobs();
    server.clock.moveTo("2027-01-09");
    await sendReply("The offer ends tomorrow.");
    await runMailJobs();
    expect(await listDeliveredMail(server, REPLY_TITLE)).toHaveLength(2);
  });

  test("a reply that was read is not mailed", async () => {
    const { params, sendReply } = await createClaimedConsultation(server, client, adviser);
    await sendReply("Five years.");
    await client.call(endpoints.markRead, { params, body: { sequence: 2 } });
    await runMailJobs();
    expect(await listDeliveredMail(server, REPLY_TITLE)).toEqual([]);
  });
});
