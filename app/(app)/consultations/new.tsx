export { NewConsultationScreen as default } from "@/features/consultations/new-consultation-screen";
