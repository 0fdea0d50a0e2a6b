export { EditPlanScreen as default } from "@/features/learn/plan/plan-form";
