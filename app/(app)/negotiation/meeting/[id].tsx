export { MeetingScreen as default } from "@/features/negotiation/meeting-screen";
