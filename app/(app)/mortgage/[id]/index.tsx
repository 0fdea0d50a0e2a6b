export { CaseScreen as default } from "@/features/mortgage/case-screen";
