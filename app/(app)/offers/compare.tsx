export { CompareScreen as default } from "@/features/insurance/compare-screen";
