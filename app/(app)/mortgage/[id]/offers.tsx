export { OffersScreen as default } from "@/features/mortgage/offers-screen";
