export { StatementImportScreen as default } from "@/features/invest/statement-import-screen";
