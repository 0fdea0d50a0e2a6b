export { DepositScreen as default } from "@/features/invest/deposit-screen";
