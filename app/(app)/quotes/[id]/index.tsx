export { OffersScreen as default } from "@/features/insurance/offers-screen";
