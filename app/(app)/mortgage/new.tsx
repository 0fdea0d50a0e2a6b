export { NewLoanScreen as default } from "@/features/mortgage/form-screens";
