import type { Actor } from "@/dev/actor";
import { consultationEndpoints } from "@/shared/consultations";
import { addDays } from "@/shared/core/days";
import type { Sent } from "@/shared/core/endpoint";
import { found } from "@/shared/core/refusal";
import { notificationEndpoints } from "@/shared/notifications";
import { queueEndpoints } from "@/shared/queue";
import type { SeedStep } from "./context";

type ConsultationBody = Sent<typeof consultationEndpoints.create>["body"];

/** Creates a consultation that `adviser` claims and answers with `reply`. */
async function createAnsweredConsultation(
  client: Actor,
  adviser: Actor,
  body: ConsultationBody,
  reply: string,
): Promise<{ consultationId: string; itemId: string }> {
  const { id } = await client.call(consultationEndpoints.create, { body });
  const { items } = await adviser.call(queueEndpoints.list, { query: { kind: "consultation" } });
  const params = { id: found(items.find(({ recordId }) => recordId === id)).id };
  await adviser.call(queueEndpoints.claim, { params });
  await adviser.call(queueEndpoints.answer, { params, body: { text: reply } });
  return { consultationId: id, itemId: params.id };
}

export const consultationSeedSteps: SeedStep[] = [
  { daysAgo: 13, run: ({ tereza }) => tereza.call(notificationEndpoints.markRead, { body: {} }) },
  {
    daysAgo: 30,
    async run({ tereza, adviser }) {
      const { consultationId, itemId } = await createAnsweredConsultation(
        tereza,
        adviser,
        { topic: "invest", text: "Dobrý den, má smysl začít investovat, když ještě nemám celou rezervu?" },
        "Dobrý den, rezerva má přednost. Malou pravidelnou částkou ale můžete začít už teď a zvýšit ji, až budete mít stranou výdaje na tři měsíce.",
      );
      await tereza.call(consultationEndpoints.markRead, {
        params: { id: consultationId },
        body: { sequence: 2 },
      });
      await adviser.call(queueEndpoints.finish, { params: { id: itemId } });
    },
  },
  {
    daysAgo: 1,
    async run({ stack, tereza, lucie, adviser }) {
      const { itemId } = await createAnsweredConsultation(
        tereza,
        adviser,
        {
          topic: "insurance",
          text: "Dobrý den, koupila jsem elektrokolo. Je pojištěné, i když stojí ve sklepě?",
        },
        "Dobrý den, pro věci ve sklepě bývá nižší limit a podmínkou je zamčená kóje. Ověřím to u pojišťovny. Kolik kolo stálo?",
      );
      await adviser.call(queueEndpoints.park, {
        params: { id: itemId },
        body: {
          until: addDays(stack.clock.today(), 5),
          note: "Čekám, až pojišťovna potvrdí limit pro sklep.",
        },
      });
      await lucie.call(consultationEndpoints.create, {
        body: { topic: "goal", text: "Za tři roky bych chtěla vlastní byt. Kolik si mám měsíčně odkládat?" },
      });
    },
  },
  {
    daysAgo: 0,
    run: ({ martin }) =>
      martin.call(consultationEndpoints.create, {
        body: {
          topic: "mortgage",
          preferPhone: true,
          callTime: "afternoon",
          text: "Váhám mezi fixací na tři roky a na pět let.",
        },
      }),
  },
];
