import type { Scope } from "@/server/core/services";
import { conflict } from "@/shared/core/refusal";

export function getOperatorIban({ services }: Scope): string {
  const iban = services.settings.BANK_ACCOUNT_IBAN;
  if (iban) return iban;
  throw conflict("no_bank_account", {
    cs: "Provozovatel Opory zatím nenastavil svůj bankovní účet.",
    en: "Opora’s operator has not set up its bank account yet.",
  });
}
