import type { Wording } from "@/shared/core/language";
import type { Chapter, LessonContent, TermContent } from "@/shared/learn/lesson";
import type { LessonText } from "@/shared/learn/lesson-text";
import type { SourceId } from "./figures";

/** `Served` with every text in both languages, so the two share one structure. */
type Bilingual<Served> = Served extends LessonText
  ? Wording
  : Served extends object
    ? { [Key in keyof Served]: Key extends "sourceIds" ? SourceId[] : Bilingual<Served[Key]> }
    : Served;

export interface LessonSource extends Bilingual<LessonContent> {
  /** Numbers for `{name}` placeholders. A name that ends in `Czk` or `Percent` is printed with that unit. */
  values?: Record<string, number>;
}

export type TermSource = Bilingual<TermContent>;

export interface ChapterSource extends Bilingual<Chapter> {
  lessons: LessonSource[];
  glossary: TermSource[];
}
