export { ConfirmScreen as default } from "@/features/insurance/confirm-screen";
