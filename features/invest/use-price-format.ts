import { useLanguage } from "@/hooks/use-language";

const PRICE_DIGITS = { minimumFractionDigits: 2, maximumFractionDigits: 4 };
const PRICE_FORMATS = {
  cs: new Intl.NumberFormat("cs-CZ", PRICE_DIGITS),
  en: new Intl.NumberFormat("en-GB", PRICE_DIGITS),
};

/** Formats a price per fund unit, without the currency. */
export function usePriceFormat(): (price: number) => string {
  const priceFormat = PRICE_FORMATS[useLanguage()];
  return (price) => priceFormat.format(price);
}
