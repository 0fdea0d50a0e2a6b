export { StartScreen as default } from "@/features/negotiation/start-screen";
