export { ConfirmDeletionScreen as default } from "@/features/privacy/deletion-screen";
