export { OfferScreen as default } from "@/features/insurance/offer-screen";
