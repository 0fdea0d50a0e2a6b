import { eq, type SQL, sql } from "drizzle-orm";
import { getCourse } from "@/content/learn";
import { users } from "@/drizzle/schema/accounts";
import { investmentPlans, lessonProgress, questionResults } from "@/drizzle/schema/learn";
import { prepared } from "@/server/core/database";
import type { Scope } from "@/server/core/services";
import { found } from "@/shared/core/refusal";
import type { Progress } from "@/shared/learn/progress";

/** Matches `Date.toISOString`, because the progress rules compare timestamps as strings. */
function formatTimestamp(column: string): SQL {
  return sql.raw(`to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`);
}

const progressQuery = prepared((db) => {
  const userId = sql.placeholder("userId");
  return db
    .select({
      lessons: sql<Progress["lessons"]>`(
        select coalesce(json_agg(entry), '[]') from (
          select lesson_id as "lessonId", step_index as "stepIndex", is_bookmarked as "isBookmarked",
            ${formatTimestamp("visited_at")} as "visitedAt", ${formatTimestamp("read_at")} as "readAt",
            ${formatTimestamp("bookmark_changed_at")} as "bookmarkChangedAt"
          from ${lessonProgress} where user_id = ${userId}) entry)`,
      questions: sql<Progress["questions"]>`(
        select coalesce(json_agg(entry), '[]') from (
          select lesson_id as "lessonId", question_id as "questionId", is_correct as "isCorrect",
            ${formatTimestamp("answered_at")} as "answeredAt", review_stage as "reviewStage", due_on as "dueOn"
          from ${questionResults} where user_id = ${userId}) entry)`,
      plan: sql<Progress["plan"]>`(
        select json_build_object('answers', answers, 'updatedAt', ${formatTimestamp("updated_at")})
        from ${investmentPlans} where user_id = ${userId})`,
    })
    .from(users)
    .where(eq(users.id, userId))
    .prepare("learn_progress");
});

/** Whether the course has the lesson and, if `questionId` is given, that question. */
export function isInCourse({ lessonId, questionId }: { lessonId: string; questionId?: string }): boolean {
  const lesson = getCourse("cs").lessons.find(({ id }) => id === lessonId);
  if (!lesson) return false;
  return questionId === undefined || lesson.quiz.some(({ id }) => id === questionId);
}

export async function loadProgress({ db }: Scope, userId: string): Promise<Progress> {
  const [row] = await progressQuery(db).execute({ userId });
  const progress = found(row);
  // A removed question would otherwise stay due forever.
  return { ...progress, questions: progress.questions.filter(isInCourse) };
}

const readTimesQuery = prepared((db) =>
  db
    .select({
      readTimes: sql<Record<
        string,
        string | null
      > | null>`json_object_agg(lesson_id, ${formatTimestamp("read_at")})`,
    })
    .from(lessonProgress)
    .where(eq(lessonProgress.userId, sql.placeholder("userId")))
    .prepare("lesson_read_times"),
);

/** Returns `readAt` by lesson id. */
export async function loadReadTimes({ db }: Scope, userId: string): Promise<Record<string, string | null>> {
  const [row] = await readTimesQuery(db).execute({ userId });
  return row?.readTimes ?? {};
}
