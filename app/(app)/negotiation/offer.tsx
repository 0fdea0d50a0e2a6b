export { OfferScreen as default } from "@/features/negotiation/offers/offer-screen";
