export { EditPolicyScreen as default } from "@/features/insurance/uploaded-policy-screens";
