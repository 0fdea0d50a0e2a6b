export { RehearsalScreen as default } from "@/features/negotiation/rehearsal/rehearsal-screen";
