export { MarketDataImportScreen as default } from "@/features/invest/market-data-import-screen";
