export { ExportScreen as default } from "@/features/privacy/export-screen";
