export { CompareContractScreen as default } from "@/features/contracts/compare-screen";
