export { EditCaseScreen as default } from "@/features/mortgage/form-screens";
