export { CashbackScreen as default } from "@/features/cashback/cashback-screen";
