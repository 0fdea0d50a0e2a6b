import type { ChapterSource } from "@/content/learn/types";
import { glossary } from "./glossary";

export const risk: ChapterSource = {
  id: "risk",
  title: { cs: "Riziko", en: "Risk" },
  lessons: [],
  glossary,
};
