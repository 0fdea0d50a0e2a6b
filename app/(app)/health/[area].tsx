export { AreaScreen as default } from "@/features/health/area-screen";
