export { PlanScreen as default } from "@/features/negotiation/plan/plan-screen";
