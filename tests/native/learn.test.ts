import { expect, test } from "@jest/globals";
import { fireEvent, screen } from "@testing-library/react-native";
import { learnEndpoints } from "@/shared/learn";
import { createAnswerEvent, getLesson } from "@/tests/support/learn";
import { api, fill, newClient, openAs, restart, sees, settle, tap, tick } from "./app";
import { phone } from "./phone";

const lesson = getLesson("inflation");
const LESSON_PATH = "/learn/lesson/inflation";

async function setOnline(isOnline: boolean) {
  api.outage = isOnline ? undefined : "unreachable";
  await phone.setConnected(isOnline);
  await settle();
}

function getSavedProgress(user) {
  return api.call(user, learnEndpoints.getProgress);
}

/** Leaves one position event that the server has not received. */
async function createUnsentProgress() {
  const user = newClient();
  await openAs(user, LESSON_PATH);
  await setOnline(false);
  await tap("Continue");
  return user;
}

test("a lesson resumes at its saved card after an offline restart", async () => {
  await createUnsentProgress();
  await restart(LESSON_PATH);
  await sees(lesson.cards[1].title);
});

test("offline progress is sent after a restart and a reconnect", async () => {
  const user = await createUnsentProgress();
  await restart("/profile");
  await setOnline(true);
  expect(getSavedProgress(user).lessons).toMatchObject([{ lessonId: "inflation", stepIndex: 1 }]);
});

test("sign-out sends unsent progress first", async () => {
  const user = await createUnsentProgress();
  await restart("/profile");
  // The device still reports no network, so only the sign-out can trigger the request.
  api.outage = undefined;
  await tap("Sign out");
  expect(getSavedProgress(user).lessons).toHaveLength(1);
});

test("sign-out warns when unsent progress cannot be sent", async () => {
  await createUnsentProgress();
  await restart("/profile");
  await tap("Sign out");
  await sees("Some changes are not sent yet");
  await tap("Cancel");
  expect(phone.keychain.has("session")).toBe(true);
});

test("tapping a term opens its definition", async () => {
  await openAs(newClient(), `${LESSON_PATH}?step=1`);
  fireEvent.press(await screen.findByRole("link", { name: "purchasing power" }));
  await sees(/How much your money can buy/);
});

test("a card's source is shown on request", async () => {
  const cardIndex = lesson.cards.findIndex(({ sourceIds }) => sourceIds?.includes("marketHistory"));
  await openAs(newClient(), `${LESSON_PATH}?step=${cardIndex}`);
  await tap(/^Sources?$/);
  await sees(/Czech Statistical Office/);
});

test("a glossary entry opens the card that explains it", async () => {
  await openAs(newClient(), "/learn/glossary");
  await tap(/^Accumulating fund/);
  await sees("It is the sum that counts");
});

test("returning to an answered question shows its solution", async () => {
  await openAs(newClient(), `${LESSON_PATH}?step=${lesson.cards.length}`);
  await tap("I don’t know");
  await tap("Continue");
  await tap("Previous card");
  await sees("The right answer");
});

test("a review lists the lesson of a missed question", async () => {
  const user = newClient();
  api.call(user, learnEndpoints.recordProgress, {
    body: { events: [createAnswerEvent(false, "2026-12-01")] },
  });
  await openAs(user, "/learn/review");
  await tap("I don’t know");
  await tap("Continue");
  await sees(lesson.summary);
});

test("a bookmarked lesson is listed under Bookmarks", async () => {
  await openAs(newClient(), LESSON_PATH);
  await tap("Bookmark this lesson");
  await restart("/learn/bookmarks");
  await sees(lesson.summary);
});

test("the scam exercise counts the marked warning signs", async () => {
  const { cards } = getLesson("scams");
  const cardIndex = cards.findIndex(({ kind }) => kind === "scam");
  const warningSigns = cards[cardIndex].lines.filter(({ isWarningSign }) => isWarningSign);
  await openAs(newClient(), `/learn/lesson/scams?step=${cardIndex}`);
  await tick(warningSigns[0].text);
  await tap("Show the warning signs");
  await sees(`You spotted 1 of ${warningSigns.length} warning signs`);
});

test("a plan can be saved offline", async () => {
  await openAs(newClient(), "/learn/plan");
  await setOnline(false);
  await tap("Write my plan");
  await fill({ "How much each month?": "2500" });
  await tap("Save my plan");
  await sees("Each month I invest");
  await sees(/^2,500\sCZK$/);
});

test.each(["inflation", "shares"])("the next step of the lesson %s opens its route", async (lessonId) => {
  const { stepCount, nextStep } = getLesson(lessonId);
  await openAs(newClient(), `/learn/lesson/${lessonId}?step=${stepCount - 1}`);
  await tap("I don’t know");
  await tap("Continue");
  await tap(new RegExp(nextStep.label));
  expect(screen).toHavePathname(nextStep.href);
});

test("a next step that links to another lesson opens its first card", async () => {
  const { stepCount, nextStep } = getLesson("dividends");
  await openAs(newClient(), `/learn/lesson/dividends?step=${stepCount - 1}`);
  await tap("I don’t know");
  await tap("Continue");
  await tap(new RegExp(nextStep.label));
  await sees(getLesson("tax").cards[0].title);
});
