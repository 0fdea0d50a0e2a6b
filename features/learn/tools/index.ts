export { LessonTool } from "./lesson-tool";
