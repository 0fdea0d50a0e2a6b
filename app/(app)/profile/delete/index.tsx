export { DeletionScreen as default } from "@/features/privacy/deletion-screen";
