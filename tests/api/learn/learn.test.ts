import { extractText } from "unpdf";
import { describe, expect, test } from "vitest";
import { learnEndpoints as endpoints } from "@/shared/learn";
import { serverForFile } from "@/tests/api/server";
import { createAnswerEvent, createEvent, PLAN_ANSWERS } from "@/tests/support/learn";

const server = serverForFile();

function sendEvents(client, ...events) {
  return client.call(endpoints.recordProgress, { body: { events } });
}

describe("lessons", () => {
  test("the list has the lessons in course order", async () => {
    const { items } = await (await server.client()).call(endpoints.listLessons);
    expect(items.length).toBeGreaterThanOrEqual(30);
    expect(items.map(({ order }) => order)).toEqual(items.map((_item, index) => index + 1));
  });

  test("a lesson is served in the requested language", async () => {
    const client = await server.client();
    const lesson = await client.call(endpoints.getLesson, { params: { id: "inflation" }, language: "cs" });
    expect(lesson).toMatchObject({
      id: "inflation",
      order: 1,
      body: expect.stringContaining("Kuchyň, která utekla"),
    });
  });

  test("an unknown lesson id gets 404", async () => {
    const request = (await server.client()).call(endpoints.getLesson, { params: { id: "constructor" } });
    await expect(request).rejects.toMatchObject({ status: 404 });
  });

  test("the course download includes the market history for the tools", async () => {
    const { toolReference } = await (await server.client()).call(endpoints.getCourse);
    expect(toolReference.history).toHaveLength(24);
  });

  test("recommendations follow the user's health areas", async () => {
    const { items } = await (await server.client({ savings: 0 })).call(endpoints.listRecommendations);
    expect(items[0]).toMatchObject({ lessonId: "reserve-first", area: "reserve" });
  });

  test("a user without a profile gets no recommendations", async () => {
    const { items } = await (await server.adviser()).call(endpoints.listRecommendations);
    expect(items).toEqual([]);
  });
});

describe("progress", () => {
  test("every kind of event is stored", async () => {
    const client = await server.client();
    const { occurredAt } = createEvent("read");
    await sendEvents(
      client,
      createAnswerEvent(false),
      createEvent("read"),
      createEvent("position", { stepIndex: 3 }),
      createEvent("bookmark", { isBookmarked: true }),
      createEvent("plan", { answers: PLAN_ANSWERS }),
    );
    expect(await client.call(endpoints.getProgress)).toMatchObject({
      lessons: [{ lessonId: "inflation", stepIndex: 3, readAt: occurredAt, isBookmarked: true }],
      questions: [
        { questionId: "real-return", isCorrect: false, answeredAt: occurredAt, dueOn: "2027-01-08" },
      ],
      plan: { answers: PLAN_ANSWERS, updatedAt: occurredAt },
    });
  });

  test("the list marks only finished lessons as read", async () => {
    const client = await server.client();
    await sendEvents(
      client,
      createEvent("read", { lessonId: "fees" }),
      createEvent("position", { stepIndex: 1 }),
    );
    const { items } = await client.call(endpoints.listLessons);
    expect(items.filter(({ readAt }) => readAt).map(({ id }) => id)).toEqual(["fees"]);
  });

  test("one user's progress is not visible to another", async () => {
    await sendEvents(
      await server.client(),
      createEvent("read"),
      createAnswerEvent(false),
      createEvent("plan", { answers: PLAN_ANSWERS }),
    );
    expect(await (await server.client()).call(endpoints.getProgress)).toEqual({
      lessons: [],
      questions: [],
      plan: null,
    });
  });

  test("a resent review advances the schedule once", async () => {
    const client = await server.client();
    const batch = [createAnswerEvent(false, "2027-01-06"), createAnswerEvent(true, "2027-01-07")];
    await sendEvents(client, ...batch);
    server.clock.moveTo("2027-01-20");
    const { questions } = await sendEvents(client, ...batch);
    expect(questions).toMatchObject([{ reviewStage: 1, dueOn: "2027-01-10" }]);
  });

  test("concurrent batches for one lesson lose no field", async () => {
    const client = await server.client();
    await Promise.all([
      sendEvents(client, createEvent("read")),
      sendEvents(client, createEvent("bookmark", { isBookmarked: true })),
    ]);
    const { lessons } = await client.call(endpoints.getProgress);
    expect(lessons).toMatchObject([{ readAt: expect.any(String), isBookmarked: true }]);
  });

  test("an event from the future is dated now", async () => {
    const { questions } = await sendEvents(await server.client(), createAnswerEvent(false, "9999-12-31"));
    expect(questions[0].dueOn).toBe("2027-01-08");
  });

  test("events for unknown content are dropped without failing the batch", async () => {
    const progress = await sendEvents(
      await server.client(),
      createEvent("read", { lessonId: "removed" }),
      { ...createAnswerEvent(false), questionId: "removed" },
      createEvent("read"),
    );
    expect(progress).toMatchObject({ lessons: [{ lessonId: "inflation" }], questions: [] });
  });

  test("a stored result of a removed question is not served", async () => {
    const client = await server.client();
    await sendEvents(client, createAnswerEvent(false));
    await server.sql("update question_results set question_id = 'removed' where user_id = $1", [
      client.user.id,
    ]);
    expect((await client.call(endpoints.getProgress)).questions).toEqual([]);
  });

  test.each([
    ["a step index beyond int4", [createEvent("position", { stepIndex: 2 ** 31 })]],
    ["year zero", [createEvent("read", {}, "0000-01-01")]],
    ["a negative deposit", [createEvent("plan", { answers: { ...PLAN_ANSWERS, monthlyCzk: -1 } })]],
    ["201 events", Array(201).fill(createEvent("read"))],
  ])("a batch with %s gets 422", async (_name, events) => {
    await expect(sendEvents(await server.client(), ...events)).rejects.toMatchObject({ status: 422 });
  });
});

describe("the plan's PDF", () => {
  async function downloadPlanText(client, answers) {
    await sendEvents(client, createEvent("plan", { answers: { ...PLAN_ANSWERS, ...answers } }));
    const { bytes } = await client.call(endpoints.downloadPlan, { language: "cs" });
    return extractText(bytes, { mergePages: true });
  }

  test("gets 404 before a plan is saved", async () => {
    await expect((await server.client()).call(endpoints.downloadPlan)).rejects.toMatchObject({ status: 404 });
  });

  test("prints the user's note literally", async () => {
    const note = "<b>Vydrž</b> (kvůli Anežce) {{note}}";
    expect((await downloadPlanText(await server.client(), { note })).text).toContain(note);
  });

  test("fits one page with every warning and the longest note", async () => {
    const client = await server.client({ savings: 0, debts: 50_000 });
    const answers = { horizonYears: 2, monthlyCzk: 1_000_000, note: "W".repeat(200) };
    expect((await downloadPlanText(client, answers)).totalPages).toBe(1);
  });
});
