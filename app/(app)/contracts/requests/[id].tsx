export { RequestScreen as default } from "@/features/contracts/request-screen";
