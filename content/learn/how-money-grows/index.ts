import type { ChapterSource } from "@/content/learn/types";
import { glossary } from "./glossary";

export const howMoneyGrows: ChapterSource = {
  id: "how-money-grows",
  title: { cs: "Jak peníze rostou", en: "How money grows" },
  lessons: [],
  glossary,
};
