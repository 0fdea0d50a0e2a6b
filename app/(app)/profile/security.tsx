export { SecurityScreen as default } from "@/features/accounts/security-screen";
