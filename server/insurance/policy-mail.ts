import type { PolicyRow } from "@/drizzle/schema/insurance";
import { queueMail } from "@/server/core/mail";
import type { Scope } from "@/server/core/services";
import { notifyUser } from "@/server/notifications";
import type { FileContent } from "@/shared/core/endpoint";
import { inBoth, type Wording } from "@/shared/core/language";
import { found } from "@/shared/core/refusal";
import { describeHolder, formatPolicyTitle, formatRowsAsText, omitEmptyValues } from "./describe-policy";

// Mail to insurers and to the archive is always Czech. The policy's id as `thread` keeps it in order.

function formatPolicyReference(policy: PolicyRow): string {
  return formatRowsAsText([
    ...omitEmptyValues([
      ["Produkt", `${formatPolicyTitle(policy).cs} ${policy.plan}`],
      ["Číslo smlouvy", policy.contractNumber],
      ["Naše značka", policy.id],
    ]),
    ...describeHolder(found(policy.application), "cs"),
  ]);
}

export async function mailInsurer(
  scope: Scope,
  policy: PolicyRow,
  subject: string,
  [opening, ...details]: string[],
): Promise<void> {
  const { BROKER_NAME, BROKER_EMAIL } = scope.services.settings;
  const paragraphs = [
    "Dobrý den,",
    opening,
    formatPolicyReference(policy),
    ...details,
    `S pozdravem\n${BROKER_NAME}`,
  ];
  const mail = {
    to: found(policy.providerEmail),
    replyTo: BROKER_EMAIL,
    subject,
    text: paragraphs.join("\n\n"),
  };
  await queueMail(scope, mail, { thread: policy.id });
}

export async function mailArchive(
  scope: Scope,
  policy: PolicyRow,
  subject: string,
  attachments: FileContent[],
): Promise<void> {
  const mail = {
    to: scope.services.settings.ARCHIVE_EMAIL,
    subject,
    text: formatPolicyReference(policy),
    attachments,
  };
  await queueMail(scope, mail, { thread: policy.id });
}

/** Notifies the client of `policy.status`, in the app and by mail. */
export async function notifyStatusChange(
  scope: Scope,
  policy: PolicyRow,
  title: Wording,
  detail: Wording,
): Promise<void> {
  await notifyUser(
    scope,
    {
      userId: policy.userId,
      key: `policy-${policy.status}:${policy.id}`,
      topic: "policy",
      title,
      body: inBoth((language) => `${formatPolicyTitle(policy)[language]}. ${detail[language]}`),
      path: `/policies/${policy.id}`,
    },
    { mail: true },
  );
}
