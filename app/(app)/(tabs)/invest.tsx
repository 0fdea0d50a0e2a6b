export { InvestScreen as default } from "@/features/invest/invest-screen";
