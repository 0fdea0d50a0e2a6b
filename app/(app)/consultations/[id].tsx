export { ChatScreen as default } from "@/features/consultations/chat-screen";
