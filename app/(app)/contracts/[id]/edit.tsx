export { EditContractScreen as default } from "@/features/contracts/edit-screen";
