export { ConsultationsScreen as default } from "@/features/consultations/consultations-screen";
