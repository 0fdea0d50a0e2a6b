import type { Href } from "expo-router";

export function getLessonHref(id: string): Href {
  return { pathname: "/learn/lesson/[id]", params: { id } };
}
