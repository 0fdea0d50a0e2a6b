export { GoalScreen as default } from "@/features/goals/goal-screen";
