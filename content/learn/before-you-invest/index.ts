import type { ChapterSource } from "@/content/learn/types";
import { glossary } from "./glossary";
import { inflation } from "./inflation";

export const beforeYouInvest: ChapterSource = {
  id: "before-you-invest",
  title: { cs: "Než začnete investovat", en: "Before you invest" },
  lessons: [inflation],
  glossary,
};
