import type { Actor } from "@/dev/actor";
import type { Sent } from "@/shared/core/endpoint";
import { type MortgageCase, mortgageEndpoints } from "@/shared/mortgage";

type LoanBody = Sent<typeof mortgageEndpoints.create>["body"];

/** Completes steps 1 to 4 as an employee who takes the cheapest offer. */
export async function prepareApplication(client: Actor, loan: LoanBody): Promise<MortgageCase> {
  const { id } = await client.call(mortgageEndpoints.create, { body: loan });
  const params = { id };
  await client.call(mortgageEndpoints.saveIncome, {
    params,
    body: { employment: "employee", monthlyIncome: 52_000 },
  });
  const { items: offers } = await client.call(mortgageEndpoints.offers, { params });
  await client.call(mortgageEndpoints.saveOffer, { params, body: { offer: offers[0] ?? null } });
  return client.call(mortgageEndpoints.saveDocuments, {
    params,
    body: { documents: ["identity", "payslips", "bankStatements"], isDone: true },
  });
}

export async function submitApplication(client: Actor, loan: LoanBody, note?: string): Promise<MortgageCase> {
  const { id } = await prepareApplication(client, loan);
  return client.call(mortgageEndpoints.submit, {
    params: { id },
    body: { phone: client.user.phone ?? "601 123 456", note, consent: true },
  });
}
