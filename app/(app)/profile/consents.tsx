export { ConsentsScreen as default } from "@/features/privacy/consents-screen";
