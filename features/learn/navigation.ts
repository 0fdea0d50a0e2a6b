import type { Href } from "expo-router";

/** Without `stepIndex`, the lesson opens at its saved position. */
export function getLessonHref(id: string, stepIndex?: number): Href {
  return { pathname: "/learn/lesson/[id]", params: { id, step: stepIndex } };
}
