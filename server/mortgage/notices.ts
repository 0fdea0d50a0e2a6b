import type { Scope } from "@/server/core/services";
import { dropReminders, type Notice, notifyUser } from "@/server/notifications";
import type { AdviserMessage } from "@/server/queue";
import type { Day } from "@/shared/core/days";
import { getRefinancePromptDay, isInPromptPeriod } from "@/shared/mortgage/refinancing";
import type { MortgageCase } from "@/shared/mortgage";

type Message = Pick<Notice, "title" | "body">;

export const APPROVAL_MESSAGE: Message = {
  title: { cs: "Vaše hypotéka je schválená", en: "Your mortgage is approved" },
  body: {
    cs: "Poradce se vám ozve a domluví s vámi podpis smlouvy.",
    en: "Your adviser will be in touch to arrange the signing.",
  },
};

export const SIGNING_MESSAGE: Message = {
  title: { cs: "Vaše hypotéka je podepsaná", en: "Your mortgage is signed" },
  body: {
    cs: "Blahopřejeme. Půl roku před koncem fixace se vám připomeneme.",
    en: "Congratulations. We will remind you six months before the fixation ends.",
  },
};

export const WITHDRAWAL_MESSAGE: AdviserMessage = {
  subject: { cs: "Klient vzal zpět žádost o hypotéku", en: "A client has withdrawn a mortgage application" },
  text: {
    cs: "Tím odvolal i souhlas s předáním údajů bankám. Pokud už žádost některá banka má, vezměte ji zpět. Úkol najdete mezi vyřízenými.",
    en: "This also withdraws their consent to share data with banks. If a bank has the application, withdraw it there. The item is under Finished.",
  },
};

const REFINANCE_PROMPT: Message = {
  title: { cs: "Blíží se konec fixace vaší hypotéky", en: "Your mortgage fixation ends soon" },
  body: {
    cs: "Teď je čas vyjednávat. Podívejte se, o jakou sazbu si říct a kolik by ušetřilo refinancování.",
    en: "Now is the time to negotiate. See what rate to ask for and what refinancing would save.",
  },
};

export function buildClosingMessage(reason: string): Message {
  return {
    title: { cs: "Vaši žádost o hypotéku jsme uzavřeli", en: "Your mortgage application was closed" },
    body: { cs: `Důvod: ${reason}`, en: `Reason: ${reason}` },
  };
}

function getCasePath(caseId: string): string {
  return `/mortgage/${caseId}`;
}

export function notifyDecision(
  scope: Scope,
  userId: string,
  { id, status }: MortgageCase,
  message: Message,
): Promise<void> {
  const key = `mortgage-${status}:${id}`;
  return notifyUser(
    scope,
    { ...message, userId, key, topic: "mortgage", path: getCasePath(id) },
    { mail: true },
  );
}

export function cancelRefinancePrompt(scope: Scope, userId: string, caseId: string): Promise<void> {
  return dropReminders(scope, userId, getCasePath(caseId));
}

/**
 * Stores the prompt with its `showOn` day in the transaction that sets `fixationEnd`. No job runs on that
 * day, so downtime cannot lose the prompt and a second instance cannot duplicate it.
 */
export async function scheduleRefinancePrompt(
  scope: Scope,
  userId: string,
  { id, fixationEnd }: MortgageCase,
  previousFixationEnd: Day | null = null,
): Promise<void> {
  await cancelRefinancePrompt(scope, userId, id);
  if (!fixationEnd || fixationEnd < scope.today) return;
  const isAlreadyPrompted =
    previousFixationEnd !== null &&
    isInPromptPeriod(previousFixationEnd, scope.today) &&
    isInPromptPeriod(fixationEnd, scope.today);
  if (isAlreadyPrompted) return;
  await notifyUser(scope, {
    ...REFINANCE_PROMPT,
    userId,
    key: `refinance:${id}:${fixationEnd}`,
    topic: "mortgage",
    path: getCasePath(id),
    showOn: getRefinancePromptDay(fixationEnd),
  });
}
