import type { Actor } from "@/dev/actor";
import { PASSWORD } from "@/dev/settings";
import { investEndpoints, type InvestmentAccount, type ModelId } from "@/shared/invest";
import { type PayoutAccount, payoutEndpoints } from "@/shared/payouts";
import { DYNAMIC_ANSWERS } from "./sample-answers";

/** Answers the questionnaire and opens an account. Identity data that `client` lacks is filled in. */
export async function openInvestmentAccount(client: Actor, modelId: ModelId): Promise<InvestmentAccount> {
  const { fullName, birthDate, phone, address } = client.user;
  const holder = {
    fullName,
    birthDate: birthDate ?? "1992-05-14",
    phone: phone ?? "601 123 456",
    address: address ?? { street: "Lipová 14", city: "Brno", postcode: "602 00" },
  };
  await client.call(investEndpoints.saveAnswers, { body: DYNAMIC_ANSWERS });
  return client.call(investEndpoints.openAccount, { body: { modelId, holder, acceptsRisk: true } });
}

export function savePayoutAccount(client: Actor, iban: string): Promise<PayoutAccount> {
  return client.call(payoutEndpoints.setAccount, { body: { iban, password: PASSWORD } });
}
