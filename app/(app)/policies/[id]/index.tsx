export { PolicyScreen as default } from "@/features/insurance/policy-screen";
