import type { Day } from "@/shared/core/days";
import type { Wording } from "@/shared/core/language";
import type { ToolReference } from "@/shared/learn/tools";
import { MARKET_HISTORY, MARKET_HISTORY_CREDIT } from "./market-history";

interface Source {
  name: Wording;
  /** The day for which the figures from this source are known to hold. */
  asOf: Day;
}

function citeIncomeTaxAct(section: string): Source {
  return {
    name: {
      cs: `Zákon č. 586/1992 Sb., o daních z příjmů, § ${section}`,
      en: `Income Taxes Act (586/1992), § ${section}`,
    },
    asOf: "2026-10-01",
  };
}

export const SOURCES = {
  marketHistory: { name: MARKET_HISTORY_CREDIT, asOf: "2024-12-31" },
  taxExemptions: citeIncomeTaxAct("4"),
  employerContribution: citeIncomeTaxAct("6"),
  foreignDividends: citeIncomeTaxAct("8, 38g"),
  retirementDeduction: citeIncomeTaxAct("15–15b"),
  taxRates: citeIncomeTaxAct("16"),
  withholdingTax: citeIncomeTaxAct("36"),
  pensionAct: {
    name: {
      cs: "Zákon č. 427/2011 Sb., o doplňkovém penzijním spoření, § 13, 14, 20, 25 a 60",
      en: "Supplementary Pension Savings Act (427/2011), § 13, 14, 20, 25 and 60",
    },
    asOf: "2026-10-01",
  },
  bankingAct: {
    name: { cs: "Zákon č. 21/1992 Sb., o bankách, § 41d–41ea", en: "Banks Act (21/1992), § 41d–41ea" },
    asOf: "2026-10-01",
  },
  capitalMarketAct: {
    name: {
      cs: "Zákon č. 256/2004 Sb., o podnikání na kapitálovém trhu, § 12e, 130 a 132",
      en: "Capital Market Business Act (256/2004), § 12e, 130 and 132",
    },
    asOf: "2026-10-01",
  },
  fundAct: {
    name: {
      cs: "Zákon č. 240/2013 Sb., o investičních společnostech a investičních fondech, § 60 a 102",
      en: "Investment Companies and Funds Act (240/2013), § 60 and 102",
    },
    asOf: "2026-10-01",
  },
  buyToLetLimits: {
    name: {
      cs: "Doporučení ČNB pro investiční hypotéky, podle Peníze.cz a Měšec.cz",
      en: "Czech National Bank guidance on buy-to-let mortgages, as reported by Peníze.cz and Měšec.cz",
    },
    asOf: "2026-04-01",
  },
  mortgageRates: { name: { cs: "ČBA Hypomonitor", en: "ČBA Hypomonitor" }, asOf: "2026-09-30" },
  fundFees: {
    name: {
      cs: "Přehledy poplatků na Financera.cz a Warengo.com",
      en: "Fee surveys by Financera.cz and Warengo.com",
    },
    asOf: "2025-12-31",
  },
  spiva: {
    name: {
      cs: "SPIVA Europe, eurové fondy světových akcií za deset let, podle ETF Stream",
      en: "SPIVA Europe, euro global equity funds over ten years, as reported by ETF Stream",
    },
    asOf: "2021-12-31",
  },
  vanguard: {
    name: {
      cs: "Vanguard, srovnání jednorázové a rozložené investice, MSCI World 1976–2022",
      en: "Vanguard’s comparison of lump-sum investing and cost averaging, MSCI World 1976–2022",
    },
    asOf: "2022-12-31",
  },
  crashes: {
    name: {
      cs: "Vlastní výpočet z měsíčních průměrů indexu S&P 500 s dividendami, v dolarech (data R. Shillera)",
      en: "Our calculation from monthly averages of the S&P 500 with dividends, in dollars (R. Shiller’s data)",
    },
    asOf: "2023-06-30",
  },
  exchangeRates: {
    name: { cs: "Referenční kurzy ECB ke konci roku", en: "ECB reference rates at year end" },
    asOf: "2024-12-31",
  },
  flatPrices: {
    name: {
      cs: "Ceny bytů podle ČSÚ (2009) a HB Indexu (2023), ze zpráv ČTK",
      en: "Flat prices from the Czech Statistical Office (2009) and the HB Index (2023), as reported by ČTK",
    },
    asOf: "2023-09-30",
  },
  goldPrices: {
    name: {
      cs: "Vlastní výpočet z ročních průměrů ceny zlata v dolarech (Světová banka)",
      en: "Our calculation from yearly average gold prices in dollars (World Bank)",
    },
    asOf: "2025-12-31",
  },
  bitcoinPrices: {
    name: {
      cs: "Propady bitcoinu v dolarech podle Newhedge.io",
      en: "Bitcoin’s falls in dollars, as listed by Newhedge.io",
    },
    asOf: "2024-12-16",
  },
} satisfies Record<string, Source>;
export type SourceId = keyof typeof SOURCES;

/** Every legal or market figure of the course. A lesson that uses one lists its `source`. */
export const FIGURES = {
  incomeTaxPercent: { value: 15, source: "taxRates" },
  higherIncomeTaxPercent: { value: 23, source: "taxRates" },
  withholdingTaxPercent: { value: 15, source: "withholdingTax" },
  timeTestYears: { value: 3, source: "taxExemptions" },
  valueTestCzk: { value: 100_000, source: "taxExemptions" },
  cryptoTimeTestYears: { value: 3, source: "taxExemptions" },
  cryptoValueTestCzk: { value: 100_000, source: "taxExemptions" },
  cryptoExemptionCapCzk: { value: 40_000_000, source: "taxExemptions" },
  propertyTimeTestYears: { value: 10, source: "taxExemptions" },
  filingThresholdCzk: { value: 20_000, source: "foreignDividends" },
  employerContributionCzk: { value: 50_000, source: "employerContribution" },
  retirementDeductionCzk: { value: 48_000, source: "retirementDeduction" },
  retirementLockMonths: { value: 120, source: "retirementDeduction" },
  retirementLockAge: { value: 60, source: "retirementDeduction" },
  deductionClawbackYears: { value: 10, source: "retirementDeduction" },
  topUpPercent: { value: 20, source: "pensionAct" },
  topUpMinDepositCzk: { value: 500, source: "pensionAct" },
  topUpMaxDepositCzk: { value: 1_700, source: "pensionAct" },
  pensionSurrenderMonths: { value: 24, source: "pensionAct" },
  pensionFeePercent: { value: 1, source: "pensionAct" },
  pensionPerformanceFeePercent: { value: 15, source: "pensionAct" },
  depositInsuranceEur: { value: 100_000, source: "bankingAct" },
  depositPayoutWorkingDays: { value: 7, source: "bankingAct" },
  investorGuaranteePercent: { value: 90, source: "capitalMarketAct" },
  investorGuaranteeEur: { value: 20_000, source: "capitalMarketAct" },
  buyToLetLtvPercent: { value: 70, source: "buyToLetLimits" },
  mortgageRatePercent: { value: 5.1, source: "mortgageRates" },
  activeFundFeeMinPercent: { value: 1.5, source: "fundFees" },
  activeFundFeeMaxPercent: { value: 2.5, source: "fundFees" },
  etfFeeMinPercent: { value: 0.05, source: "fundFees" },
  etfFeeMaxPercent: { value: 0.3, source: "fundFees" },
  fundsBehindIndexPercent: { value: 96.4, source: "spiva" },
  lumpSumWinPercent: { value: 68, source: "vanguard" },
  spreadingBeatsCashPercent: { value: 69, source: "vanguard" },
  crash1929FallPercent: { value: 82, source: "crashes" },
  crash1929RecoveryYears: { value: 15.3, source: "crashes" },
  crash1973FallPercent: { value: 39, source: "crashes" },
  crash1973RecoveryYears: { value: 3.5, source: "crashes" },
  crash2000FallPercent: { value: 42, source: "crashes" },
  crash2000RecoveryYears: { value: 6.2, source: "crashes" },
  crash2007FallPercent: { value: 49, source: "crashes" },
  crash2007RecoveryYears: { value: 4.8, source: "crashes" },
  czkPerUsd2000: { value: 37.665, source: "exchangeRates" },
  czkPerUsd2007: { value: 18.088, source: "exchangeRates" },
  czkPerUsd2016: { value: 25.634, source: "exchangeRates" },
  czkPerUsd2017: { value: 21.292, source: "exchangeRates" },
  czkPerUsd2023: { value: 22.375, source: "exchangeRates" },
  czkPerUsd2024: { value: 24.242, source: "exchangeRates" },
  goldFallPercent: { value: 55, source: "goldPrices" },
  goldRecoveryYears: { value: 27, source: "goldPrices" },
  bitcoinFallPercent: { value: 75, source: "bitcoinPrices" },
} satisfies Record<string, { value: number; source: SourceId }>;

export const TOOL_REFERENCE: ToolReference = {
  history: MARKET_HISTORY,
  historyCredit: MARKET_HISTORY_CREDIT,
  limits: {
    incomeTaxPercent: FIGURES.incomeTaxPercent.value,
    dividendTaxPercent: FIGURES.withholdingTaxPercent.value,
    timeTestYears: FIGURES.timeTestYears.value,
    valueTestCzk: FIGURES.valueTestCzk.value,
    retirementDeductionCzk: FIGURES.retirementDeductionCzk.value,
    retirementLockMonths: FIGURES.retirementLockMonths.value,
    retirementLockAge: FIGURES.retirementLockAge.value,
    topUpPercent: FIGURES.topUpPercent.value,
    topUpMinDepositCzk: FIGURES.topUpMinDepositCzk.value,
    topUpMaxDepositCzk: FIGURES.topUpMaxDepositCzk.value,
    pensionFeePercent: FIGURES.pensionFeePercent.value,
    pensionPerformanceFeePercent: FIGURES.pensionPerformanceFeePercent.value,
    depositInsuranceEur: FIGURES.depositInsuranceEur.value,
    investorGuaranteePercent: FIGURES.investorGuaranteePercent.value,
    investorGuaranteeEur: FIGURES.investorGuaranteeEur.value,
  },
};
