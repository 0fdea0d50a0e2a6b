export { LinkedPolicyScreen as default } from "@/features/home/linked-policy-screen";
