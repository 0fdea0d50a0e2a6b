export { EditQuoteScreen as default } from "@/features/insurance/quote-screen";
