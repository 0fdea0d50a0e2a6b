export { NewQuoteScreen as default } from "@/features/insurance/quote-screen";
