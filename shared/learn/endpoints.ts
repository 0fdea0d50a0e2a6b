import * as z from "zod";
import { endpoint, listOf } from "@/shared/core/endpoint";
import { instant } from "@/shared/core/fields";
import { chapterSchema, lessonSchema, lessonSummarySchema, sourceSchema, termSchema } from "./lesson";
import { progressEventSchema, progressSchema } from "./progress";
import { recommendationSchema } from "./recommendation";
import { toolReferenceSchema } from "./tools";

export const MAX_EVENT_BATCH_SIZE = 200;

const courseSchema = z.object({
  chapters: z.array(chapterSchema),
  lessons: z.array(lessonSchema),
  terms: z.array(termSchema),
  sources: z.array(sourceSchema),
  toolReference: toolReferenceSchema,
});
export type Course = z.infer<typeof courseSchema>;

const readState = { readAt: instant.nullable() };
const userRead = { method: "GET", access: "user" } as const;

export const learnEndpoints = {
  listLessons: endpoint({
    ...userRead,
    summary: "Every lesson's summary and read state, in course order",
    path: "/lessons",
    output: listOf(lessonSummarySchema.extend(readState)).extend({ chapters: z.array(chapterSchema) }),
  }),
  getLesson: endpoint({
    ...userRead,
    summary: "One lesson with its cards, its quiz and its plain text",
    path: "/lessons/:id",
    params: z.object({ id: z.string() }),
    output: lessonSchema.extend({ ...readState, body: z.string(), sources: z.array(sourceSchema) }),
  }),
  getCourse: endpoint({
    ...userRead,
    summary: "The whole course with the glossary and the tools' data, for offline use",
    path: "/learn/course",
    output: courseSchema,
  }),
  getProgress: endpoint({
    ...userRead,
    summary: "Read state, positions, bookmarks, quiz results with their review dates, and the plan",
    path: "/learn/progress",
    output: progressSchema,
  }),
  recordProgress: endpoint({
    summary: "Record progress events; a batch is safe to send twice",
    method: "POST",
    path: "/learn/progress",
    access: "user",
    body: z.object({ events: z.array(progressEventSchema).max(MAX_EVENT_BATCH_SIZE) }),
    output: progressSchema,
  }),
  listRecommendations: endpoint({
    ...userRead,
    summary: "Lessons that fit the user's health areas, most relevant first, each with its reason",
    path: "/learn/recommendations",
    output: listOf(recommendationSchema),
  }),
  downloadPlan: endpoint({
    ...userRead,
    summary: "The one-page plan as a PDF",
    path: "/learn/plan/pdf",
    output: "file",
  }),
};
