import * as z from "zod";
import { phone } from "@/shared/core/contact-fields";
import { ROLES } from "@/shared/core/endpoint";
import { instant, longText, optional, text } from "@/shared/core/fields";
import type { Wording } from "@/shared/core/language";
import { across, REQUIRED } from "@/shared/core/problems";
import { workItemSchema } from "@/shared/queue";

/** The kind of a consultation's work item. */
export const CONSULTATION_KIND = "consultation";

export const TOPICS = ["insurance", "mortgage", "invest", "contract", "goal", "other"] as const;
export type ConsultationTopic = (typeof TOPICS)[number];

export const TOPIC_NAMES: Record<ConsultationTopic, Wording> = {
  insurance: { cs: "Pojištění", en: "Insurance" },
  mortgage: { cs: "Hypotéka", en: "Mortgage" },
  invest: { cs: "Investice", en: "Investing" },
  contract: { cs: "Smlouvy", en: "Contracts" },
  goal: { cs: "Cíle", en: "Goals" },
  other: { cs: "Ostatní", en: "General" },
};

export const CALL_TIMES = ["any", "morning", "afternoon", "evening"] as const;
export const MAX_CONTEXT_LENGTH = 300;
export const MAX_MESSAGE_LENGTH = 4000;

export const consultationInputSchema = z
  .object({
    topic: z.enum(TOPICS),
    preferPhone: z.boolean().default(false),
    text: optional(longText(MAX_MESSAGE_LENGTH)),
    /** What the user was looking at, as one line in their language. */
    context: optional(text(MAX_CONTEXT_LENGTH)),
    /** Defaults to the account's number. */
    phone: optional(phone),
    callTime: z.enum(CALL_TIMES).default("any"),
  })
  .check(
    across(
      ["text", "preferPhone"],
      (input) =>
        !input.preferPhone &&
        !input.text && { cs: "Napište, s čím potřebujete poradit.", en: "Tell us what you need help with." },
    ),
  );
export type ConsultationInput = z.infer<typeof consultationInputSchema>;

/** The form hides `phone` for a chat and requires it for a call, since it is prefilled from the account. */
export const consultationFormSchema = z.preprocess(
  (values: { preferPhone: boolean }) => (values.preferPhone ? values : { ...values, phone: null }),
  consultationInputSchema.check(
    across(["phone", "preferPhone"], (input) => input.preferPhone && !input.phone && REQUIRED),
  ),
);

const messageSchema = z.object({
  /** The 1-based position in the consultation. Positions have no gaps. */
  sequence: z.int(),
  from: z.enum(ROLES),
  /** Null in a client's message and after the adviser's account is deleted. */
  adviserName: z.string().nullable(),
  text: z.string(),
  at: instant,
});
export type Message = z.infer<typeof messageSchema>;

const consultationBaseSchema = workItemSchema
  .pick({ id: true, status: true, adviserId: true, adviserName: true, createdAt: true })
  .extend({
    userId: z.uuid(),
    topic: z.enum(TOPICS),
    preferPhone: z.boolean(),
    context: z.string().nullable(),
    phone: z.string().nullable(),
    callTime: z.enum(CALL_TIMES),
    /** The number of adviser messages that the client has not read. */
    unreadCount: z.int(),
    updatedAt: instant,
  });

export const consultationSummarySchema = consultationBaseSchema.extend({
  /** The start of the newest message. */
  preview: z.string().nullable(),
});
export type ConsultationSummary = z.infer<typeof consultationSummarySchema>;

export const consultationSchema = consultationBaseSchema.extend({
  /** One page, oldest first. */
  messages: z.array(messageSchema),
});
export type Consultation = z.infer<typeof consultationSchema>;

export function getWorkTitle({ topic, preferPhone }: Pick<Consultation, "topic" | "preferPhone">): Wording {
  const { cs, en } = TOPIC_NAMES[topic];
  return preferPhone
    ? { cs: `Zavolat · ${cs}`, en: `Call back · ${en}` }
    : { cs: `Dotaz · ${cs}`, en: `Question · ${en}` };
}
