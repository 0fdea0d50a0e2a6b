export { OpenAccountScreen as default } from "@/features/invest/open-account-screen";
