import type { Language } from "@/shared/core/language";
import type { Course } from "@/shared/learn/endpoints";
import { beforeYouInvest } from "./before-you-invest";
import { buildCourse } from "./build-course";
import { howMoneyGrows } from "./how-money-grows";
import { investingInCzechia } from "./investing-in-czechia";
import { risk } from "./risk";
import { stayingTheCourse } from "./staying-the-course";
import { yourPortfolio } from "./your-portfolio";

export { TOOL_REFERENCE } from "./figures";
export { recommendationRules } from "./recommendations";

export const CHAPTERS = [
  beforeYouInvest,
  howMoneyGrows,
  risk,
  yourPortfolio,
  investingInCzechia,
  stayingTheCourse,
];

const courseCache: Partial<Record<Language, Course>> = {};

export function getCourse(language: Language): Course {
  return (courseCache[language] ??= buildCourse(CHAPTERS, language));
}
