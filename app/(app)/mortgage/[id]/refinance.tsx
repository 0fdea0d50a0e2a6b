export { RefinanceScreen as default } from "@/features/mortgage/form-screens";
