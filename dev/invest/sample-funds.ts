import type { Fund } from "@/shared/invest/endpoints";

/** Invented funds. */
export const SAMPLE_FUNDS: Fund[] = [
  {
    assetClass: "worldShares",
    symbol: "SVET",
    isin: "XX0000000011",
    name: "Vltavín Svět UCITS ETF",
    yearlyCostPercent: 0.2,
  },
  {
    assetClass: "emergingShares",
    symbol: "TRHY",
    isin: "XX0000000029",
    name: "Vltavín Nové trhy UCITS ETF",
    yearlyCostPercent: 0.25,
  },
  {
    assetClass: "governmentBonds",
    symbol: "STAT",
    isin: "XX0000000037",
    name: "Granát Státní dluhopisy",
    yearlyCostPercent: 0.15,
  },
  {
    assetClass: "companyBonds",
    symbol: "FIRM",
    isin: "XX0000000045",
    name: "Granát Firemní dluhopisy",
    yearlyCostPercent: 0.22,
  },
];
