import * as z from "zod";
import { instant, longText, optional, text, wholeNumber } from "@/shared/core/fields";
import { inBoth, type Language, type Wording } from "@/shared/core/language";
import { offerSchema } from "@/shared/insurance";
import { noticeSchema } from "./deadlines";
import { MAX_PAGE_COUNT } from "./limits";

/** The most serious first. */
export const SEVERITIES = ["risk", "warn", "info"] as const;
export type Severity = (typeof SEVERITIES)[number];

/** The `rule` of the finding that tells the client that nothing is wrong. */
export const GOOD_CONTRACT_RULE = "goodContract";

export const findingInputSchema = z.object({
  /** The inspector's rule, or null for a finding that an adviser added. */
  rule: optional(text(40)),
  severity: z.enum(SEVERITIES),
  text: text(200),
  reason: longText(1000),
  action: longText(1000),
  page: optional(wholeNumber({ min: 1, max: MAX_PAGE_COUNT })),
});

const findingSchema = z.object({
  rule: z.string().nullable(),
  severity: z.enum(SEVERITIES),
  text: z.string(),
  reason: z.string(),
  action: z.string(),
  page: z.int().nullable(),
});
export type Finding = z.infer<typeof findingSchema>;

export type FindingTextName = "text" | "reason" | "action";
export type StoredFinding = Omit<Finding, FindingTextName> & Record<FindingTextName, Wording>;

/** "cheaper" has the same cover for less, and "upgrade" closes a gap in the cover. */
const offerRoleSchema = z.enum(["cheaper", "upgrade"]);
export type OfferRole = z.infer<typeof offerRoleSchema>;

export const reportSchema = z.object({
  id: z.uuid(),
  contractId: z.uuid(),
  findings: z.array(findingSchema),
  betterOfferIds: z.array(z.uuid()),
  offers: z.array(offerSchema.extend({ role: offerRoleSchema })),
  /** The day after the old cover could end when the offers were priced. */
  offerStartDate: z.iso.date().nullable(),
  savingsPerYear: z.int(),
  notice: noticeSchema.nullable(),
  publishedAt: instant.nullable(),
});
export type InspectionReport = z.infer<typeof reportSchema>;

/** False if the report has a risk or an upgrade offer, because `savingsPerYear` then prices inadequate cover. */
export function shouldHeadlineSaving({ findings, offers, savingsPerYear }: InspectionReport): boolean {
  const hasRisk = findings.some(({ severity }) => severity === "risk");
  const hasUpgrade = offers.some(({ role }) => role === "upgrade");
  return savingsPerYear > 0 && !hasRisk && !hasUpgrade;
}

export function localizeFinding(finding: StoredFinding, language: Language): Finding {
  return {
    ...finding,
    text: finding.text[language],
    reason: finding.reason[language],
    action: finding.action[language],
  };
}

/** A text that the adviser left as it was in `language` keeps its translation. An edited one replaces both. */
export function applyFindingEdits(
  stored: StoredFinding[],
  edited: Finding[],
  language: Language,
): StoredFinding[] {
  return edited.map((finding) => {
    const getWording = (name: FindingTextName): Wording =>
      stored.find(
        (original) => original[name][language].replace(/\s/g, " ") === finding[name].replace(/\s/g, " "),
      )?.[name] ?? inBoth(() => finding[name]);
    return {
      ...finding,
      text: getWording("text"),
      reason: getWording("reason"),
      action: getWording("action"),
    };
  });
}
