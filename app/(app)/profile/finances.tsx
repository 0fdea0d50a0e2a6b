export { FinancesScreen as default } from "@/features/health/finances-screen";
