import * as z from "zod";
import { addMonths, type Day, pragueDay } from "@/shared/core/days";
import { day, instant, optional, text } from "@/shared/core/fields";
import { fold, type Wording } from "@/shared/core/language";
import { sum } from "@/shared/core/money";
import { across } from "@/shared/core/problems";
import { brokenRule, conflict } from "@/shared/core/refusal";

/** The coordinate space of a signature. */
export const SIGNATURE_SIZE = { width: 1000, height: 500 };
export const MAX_SIGNATURE_POINTS = 4000;
/** Less ink than this is an accidental touch. */
const MIN_SIGNATURE_LENGTH = 200;
const MAX_OPEN_REQUESTS = 10;

const pointSchema = z.tuple([
  z.int().min(0).max(SIGNATURE_SIZE.width),
  z.int().min(0).max(SIGNATURE_SIZE.height),
]);
export type Point = z.infer<typeof pointSchema>;
export type Stroke = Point[];

function measureStroke(stroke: Stroke): number {
  return sum(
    stroke.map(([x, y], index) => {
      const [previousX, previousY] = stroke[index - 1] ?? [x, y];
      return Math.hypot(x - previousX, y - previousY);
    }),
  );
}

export function toSvgPath(strokes: Stroke[]): string {
  return strokes
    .map((stroke) => `M${stroke[0]?.join(" ")}${stroke.map((point) => `L${point.join(" ")}`).join("")}`)
    .join("");
}

export const retrievalInputSchema = z
  .object({
    provider: text(100),
    contractNumber: optional(text(40)),
    /** The insurer finds the client by name and date of birth. */
    fullName: text(100),
    birthDate: day,
    signature: z
      .array(z.array(pointSchema).min(1).max(MAX_SIGNATURE_POINTS))
      .max(MAX_SIGNATURE_POINTS)
      .default([]),
    /** Replaces `signature` for a client who uses a keyboard or a screen reader. */
    typedSignature: optional(text(100)),
  })
  .check(
    across(
      ["signature", "typedSignature"],
      ({ signature, typedSignature }) =>
        !typedSignature &&
        sum(signature.map(measureStroke)) < MIN_SIGNATURE_LENGTH && {
          cs: "Podepište se prosím. Bez podpisu pojišťovna smlouvu nevydá.",
          en: "Please sign. The insurer will not release the contract without it.",
        },
    ),
    across(
      ["typedSignature", "fullName"],
      ({ typedSignature, fullName }) =>
        typedSignature !== null &&
        fold(typedSignature) !== fold(fullName) && {
          cs: "Napište celé jméno pojistníka.",
          en: "Type the policyholder's full name.",
        },
    ),
  );
export type RetrievalInput = z.infer<typeof retrievalInputSchema>;

export const retrievalRequestSchema = z.object({
  id: z.uuid(),
  provider: z.string(),
  contractNumber: z.string().nullable(),
  consentSignedAt: instant,
  status: z.enum(["requested", "sent", "received", "failed"]),
  sentOn: z.iso.date().nullable(),
  failureReason: z.string().nullable(),
  contractId: z.uuid().nullable(),
});
export type RetrievalRequest = z.infer<typeof retrievalRequestSchema>;
export type RetrievalStatus = RetrievalRequest["status"];

const CONSENT_VALIDITY_MONTHS = 3;

/** The clauses that the client signs. The Czech text goes to the insurer. */
export function getConsentClauses(provider: string): Wording[] {
  return [
    {
      cs: `Zmocňuji provozovatele aplikace Opora, aby mým jménem požádal společnost ${provider} o kopii mé pojistné smlouvy včetně dodatků a tuto kopii převzal.`,
      en: `I authorise the operator of the Opora app to ask ${provider} in my name for a copy of my insurance contract with its amendments, and to receive that copy.`,
    },
    {
      cs: "V tomto rozsahu zprošťuji pojišťovnu mlčenlivosti a souhlasím s předáním osobních údajů, které smlouva obsahuje.",
      en: "To that extent I release the insurer from confidentiality, and agree to the transfer of the personal data in the contract.",
    },
    {
      cs: "Plná moc neopravňuje smlouvu měnit ani vypovědět.",
      en: "This gives no right to change or cancel the contract.",
    },
    {
      cs: `Platí ${CONSENT_VALIDITY_MONTHS} měsíce od podpisu a mohu ji kdykoli odvolat.`,
      en: `It is valid for ${CONSENT_VALIDITY_MONTHS} months from signing, and I can revoke it at any time.`,
    },
  ];
}

/** A sent request can be sent again, as a reminder or to a corrected address. */
const NEXT_STATUSES: Record<RetrievalStatus, RetrievalStatus[]> = {
  requested: ["sent", "failed"],
  sent: ["sent", "received", "failed"],
  received: [],
  failed: [],
};

export function isRequestOpen({ status }: Pick<RetrievalRequest, "status">): boolean {
  return NEXT_STATUSES[status].length > 0;
}

export function assertRequestTransition(
  { status }: Pick<RetrievalRequest, "status">,
  nextStatus: RetrievalStatus,
): void {
  if (NEXT_STATUSES[status].includes(nextStatus)) return;
  throw conflict("retrieval_status", {
    cs: "V tomto stavu žádosti to není možné.",
    en: "That is not possible at this stage of the request.",
  });
}

export function assertCanRequest(requests: Pick<RetrievalRequest, "status">[]): void {
  if (requests.filter(isRequestOpen).length < MAX_OPEN_REQUESTS) return;
  throw brokenRule("too_many_requests", {
    cs: `Najednou vyřizujeme nejvýše ${MAX_OPEN_REQUESTS} žádostí.`,
    en: `We handle at most ${MAX_OPEN_REQUESTS} requests at a time.`,
  });
}

export function assertConsentIsValid(signedAt: Date, today: Day): void {
  if (today <= addMonths(pragueDay(signedAt), CONSENT_VALIDITY_MONTHS)) return;
  throw conflict("consent_expired", {
    cs: "Plná moc už neplatí. Klient musí podepsat novou žádost.",
    en: "The consent has expired. The client has to sign a new request.",
  });
}
