import type { Wording } from "@/shared/core/language";
import type { MarketYear } from "@/shared/learn/tools";

export const MARKET_HISTORY_CREDIT: Wording = {
  cs: "Data za roky 2001–2024, před poplatky a daní. Akcie: S&P 500 s dividendami (A. Damodaran, NYU), přepočtený na koruny kurzy ECB. Dluhopisy: vlastní model desetiletého českého státního dluhopisu z výnosů OECD. Inflace: ČSÚ a Světová banka.",
  en: "Data for 2001–2024, before fees and tax. Shares: the S&P 500 with dividends (A. Damodaran, NYU), converted to koruna at ECB rates. Bonds: our model of a ten-year Czech government bond, from OECD yields. Inflation: Czech Statistical Office and World Bank.",
};

/**
 * Equity returns are unhedged. Bond returns are a model, not an index: a ten-year par bond is bought at December's
 * average yield and repriced a year later as a nine-year bond, plus its coupon. Inflation is the annual average CPI.
 */
export const MARKET_HISTORY: MarketYear[] = [
  { year: 2001, inflationPercent: 4.7, equityReturnPercent: -15.1, bondReturnPercent: 20.9 },
  { year: 2002, inflationPercent: 1.9, equityReturnPercent: -35.2, bondReturnPercent: 14.9 },
  { year: 2003, inflationPercent: 0.1, equityReturnPercent: 9.4, bondReturnPercent: -0.7 },
  { year: 2004, inflationPercent: 2.8, equityReturnPercent: -3.5, bondReturnPercent: 9.9 },
  { year: 2005, inflationPercent: 1.9, equityReturnPercent: 15.2, bondReturnPercent: 8.1 },
  { year: 2006, inflationPercent: 2.5, equityReturnPercent: -1.9, bondReturnPercent: 2.5 },
  { year: 2007, inflationPercent: 2.8, equityReturnPercent: -8.6, bondReturnPercent: -2.8 },
  { year: 2008, inflationPercent: 6.3, equityReturnPercent: -32.3, bondReturnPercent: 7.4 },
  { year: 2009, inflationPercent: 1, equityReturnPercent: 19.8, bondReturnPercent: 6.7 },
  { year: 2010, inflationPercent: 1.5, equityReturnPercent: 17.2, bondReturnPercent: 4.7 },
  { year: 2011, inflationPercent: 1.9, equityReturnPercent: 8.5, bondReturnPercent: 5.3 },
  { year: 2012, inflationPercent: 3.3, equityReturnPercent: 10.8, bondReturnPercent: 18.3 },
  { year: 2013, inflationPercent: 1.4, equityReturnPercent: 37.9, bondReturnPercent: -0.4 },
  { year: 2014, inflationPercent: 0.4, equityReturnPercent: 30.4, bondReturnPercent: 15.6 },
  { year: 2015, inflationPercent: 0.3, equityReturnPercent: 10.2, bondReturnPercent: 2.2 },
  { year: 2016, inflationPercent: 0.7, equityReturnPercent: 15.4, bondReturnPercent: 0.2 },
  { year: 2017, inflationPercent: 2.5, equityReturnPercent: 1, bondReturnPercent: -7.6 },
  { year: 2018, inflationPercent: 2.1, equityReturnPercent: 1.1, bondReturnPercent: -2.7 },
  { year: 2019, inflationPercent: 2.8, equityReturnPercent: 32.1, bondReturnPercent: 6.2 },
  { year: 2020, inflationPercent: 3.2, equityReturnPercent: 11.6, bondReturnPercent: 3.7 },
  { year: 2021, inflationPercent: 3.8, equityReturnPercent: 31.9, bondReturnPercent: -9.5 },
  { year: 2022, inflationPercent: 15.1, equityReturnPercent: -15.6, bondReturnPercent: -12.5 },
  { year: 2023, inflationPercent: 10.7, equityReturnPercent: 24.7, bondReturnPercent: 10.2 },
  { year: 2024, inflationPercent: 2.4, equityReturnPercent: 35.3, bondReturnPercent: 2.8 },
];
