import type { User } from "@/shared/accounts";
import { formatAddress, formatPhone } from "@/shared/core/contact-fields";

export const CONTACT_TOPICS = ["question", "claim", "change", "notice"] as const;
export type ContactTopic = (typeof CONTACT_TOPICS)[number];

/** `reference` is "č. 123", or a blank for the client to fill in. */
const TEMPLATES: Record<ContactTopic, (reference: string) => { subject: string; text: string }> = {
  question: (reference) => ({
    subject: `Dotaz ke smlouvě ${reference}`,
    text: `ke své smlouvě ${reference} mám tento dotaz:\n\n`,
  }),
  claim: (reference) => ({
    subject: `Oznámení škodné události ke smlouvě ${reference}`,
    text: `oznamuji škodnou událost ke smlouvě ${reference}.\n\nDatum a čas:\nMísto:\nCo se stalo:\nOdhad škody:\nÚčet pro výplatu plnění:\n\nProsím o sdělení čísla události a dalšího postupu.`,
  }),
  change: (reference) => ({
    subject: `Žádost o změnu smlouvy ${reference}`,
    text: `žádám o změnu smlouvy ${reference}.\n\nCo se mění:\nOd kdy:\n\nProsím o písemné potvrzení.`,
  }),
  notice: (reference) => ({
    subject: `Výpověď smlouvy ${reference}`,
    text: `vypovídám smlouvu ${reference} k nejbližšímu možnému dni.\n\nProsím o písemné potvrzení dne, kterým smlouva skončí, a o vrácení případného přeplatku.`,
  }),
};

/** Mail to an insurer is always Czech. */
export function createInsurerDraft(
  topic: ContactTopic,
  contractNumber: string | null,
  { fullName, address, phone }: Partial<User> = {},
): { subject: string; body: string } {
  const { subject, text } = TEMPLATES[topic](`č. ${contractNumber ?? "…"}`);
  const signature = [fullName, address && formatAddress(address), phone && formatPhone(phone)];
  return { subject, body: `Dobrý den,\n\n${text}\n\nS pozdravem\n${signature.filter(Boolean).join("\n")}` };
}
