import { getCourse } from "@/content/learn";
import type { Call } from "@/server/core/route";
import { type Answer, wholeList } from "@/shared/core/endpoint";
import { found } from "@/shared/core/refusal";
import type { learnEndpoints } from "@/shared/learn";
import { getLessonBody } from "@/shared/learn/lesson-body";
import { loadReadTimes } from "./progress";

type ListEndpoint = typeof learnEndpoints.listLessons;
type DetailEndpoint = typeof learnEndpoints.getLesson;

export async function listLessons(call: Call<ListEndpoint>): Promise<Answer<ListEndpoint>> {
  const { lessons, chapters } = getCourse(call.language);
  const readTimes = await loadReadTimes(call, call.user.id);
  const items = lessons.map(({ id, order, chapterId, title, summary, minutes, activity, stepCount }) => {
    const readAt = readTimes[id] ?? null;
    return { id, order, chapterId, title, summary, minutes, activity, stepCount, readAt };
  });
  return { ...wholeList(items), chapters };
}

export async function loadLesson(call: Call<DetailEndpoint>): Promise<Answer<DetailEndpoint>> {
  const { lessons, sources } = getCourse(call.language);
  const lesson = found(lessons.find(({ id }) => id === call.params.id));
  const readTimes = await loadReadTimes(call, call.user.id);
  return {
    ...lesson,
    body: getLessonBody(lesson.cards),
    sources: sources.filter(({ id }) => lesson.sourceIds.includes(id)),
    readAt: readTimes[lesson.id] ?? null,
  };
}
