export { PlanScreen as default } from "@/features/learn/plan/plan-screen";
