export { WithdrawScreen as default } from "@/features/invest/withdraw-screen";
