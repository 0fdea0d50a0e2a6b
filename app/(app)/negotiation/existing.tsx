export { ExistingLoanPlanScreen as default } from "@/features/negotiation/case-screens";
