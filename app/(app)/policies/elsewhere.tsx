export { UploadedPolicyScreen as default } from "@/features/insurance/uploaded-policy-screens";
