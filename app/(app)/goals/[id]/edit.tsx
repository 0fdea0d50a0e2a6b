export { EditGoalScreen as default } from "@/features/goals/edit-goal-screen";
