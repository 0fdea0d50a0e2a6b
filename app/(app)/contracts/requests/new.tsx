export { NewRequestScreen as default } from "@/features/contracts/new-request-screen";
