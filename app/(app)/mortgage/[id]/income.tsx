export { IncomeScreen as default } from "@/features/mortgage/income-screen";
