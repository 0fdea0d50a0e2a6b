export { ExistingMortgageScreen as default } from "@/features/mortgage/form-screens";
