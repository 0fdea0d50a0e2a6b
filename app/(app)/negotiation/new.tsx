export { NewLoanPlanScreen as default } from "@/features/negotiation/case-screens";
