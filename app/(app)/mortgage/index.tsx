export { MortgageScreen as default } from "@/features/mortgage/mortgage-screen";
