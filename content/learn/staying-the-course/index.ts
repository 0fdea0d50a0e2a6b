import type { ChapterSource } from "@/content/learn/types";
import { glossary } from "./glossary";
import { goldAndCrypto } from "./gold-and-crypto";
import { marketTiming } from "./market-timing";
import { mindTraps } from "./mind-traps";
import { scams } from "./scams";
import { yourPlan } from "./your-plan";

export const stayingTheCourse: ChapterSource = {
  id: "staying-the-course",
  title: { cs: "Jak vydržet", en: "Staying the course" },
  lessons: [mindTraps, marketTiming, scams, goldAndCrypto, yourPlan],
  glossary,
};
