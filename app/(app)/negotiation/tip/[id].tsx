export { TipScreen as default } from "@/features/negotiation/tips/tip-screen";
