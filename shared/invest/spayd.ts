import { Decimal } from "decimal.js";
import type { Day } from "@/shared/core/days";
import { HALER_PER_CZK } from "@/shared/payouts";

interface PaymentDetails {
  iban: string;
  variableSymbol: string;
  amountHaler: number;
  /** Makes the payment a monthly standing order that starts on this day. */
  firstPaymentOn?: Day;
}

/** The content of a QR Platba code. It uses only the keys that every Czech bank reads. */
export function encodeSpayd({ iban, variableSymbol, amountHaler, firstPaymentOn }: PaymentDetails): string {
  return [
    "SPD*1.0",
    `ACC:${iban}`,
    `AM:${Decimal.div(amountHaler, HALER_PER_CZK).toFixed(2)}`,
    "CC:CZK",
    ...(firstPaymentOn ? ["FRQ:1M", `DT:${firstPaymentOn.replaceAll("-", "")}`] : []),
    `X-VS:${variableSymbol}`,
  ].join("*");
}
