export { ReportScreen as default } from "@/features/contracts/report-screen";
