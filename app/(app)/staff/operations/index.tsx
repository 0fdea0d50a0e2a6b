export { OperationsScreen as default } from "@/features/invest/operations-screen";
