export { TransactionsScreen as default } from "@/features/invest/transactions-screen";
