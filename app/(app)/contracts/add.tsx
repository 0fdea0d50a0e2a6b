export { AddContractScreen as default } from "@/features/contracts/add-screen";
