export { LessonScreen as default } from "@/features/learn/reader/lesson-screen";
