import { useQuery } from "@tanstack/react-query";
import { type ReactNode, useState } from "react";
import { Button, Card, Fact, type IconName, ListCard, Notice, Row, Sheet, Text } from "@/components/ui";
import { meQuery } from "@/features/accounts";
import { useCopy } from "@/hooks/use-copy";
import { composeMail, type Draft } from "@/lib/device/compose-mail";
import type { Policy } from "@/shared/insurance";
import { CONTACT_TOPICS, type ContactTopic, createInsurerDraft } from "@/shared/insurance/insurer-mail";
import { useText } from "./text";

const TOPIC_ICONS: Record<ContactTopic, IconName> = {
  question: "help-outline",
  claim: "report",
  change: "edit",
  notice: "event-busy",
};

function CopyableDraft({ to, subject, body }: Draft): ReactNode {
  const t = useText();
  const copyText = useCopy();
  return (
    <>
      <Notice tone="warning" text={t("contact.noMailApp")} />
      <ListCard>
        {to ? <Fact label={t("contact.recipient")} value={to} copies={to} /> : null}
        <Fact label={t("contact.subject")} value={subject} copies={subject} />
      </ListCard>
      <Card>
        <Text variant="detail">{body}</Text>
      </Card>
      <Button icon="content-copy" label={t("contact.copy")} onPress={() => copyText(body)} />
    </>
  );
}

type InsurerContact = Pick<Policy, "provider" | "providerEmail" | "contractNumber">;

function ContactSheet({
  provider,
  providerEmail,
  contractNumber,
  topics,
  onClose,
}: InsurerContact & { topics: readonly ContactTopic[]; onClose: () => void }): ReactNode {
  const t = useText();
  const user = useQuery(meQuery).data;
  const [unsentDraft, setUnsentDraft] = useState<Draft>();

  async function openDraft(topic: ContactTopic): Promise<void> {
    const draft = { to: providerEmail, ...createInsurerDraft(topic, contractNumber, user) };
    if (await composeMail(draft)) onClose();
    else setUnsentDraft(draft);
  }

  return (
    <Sheet title={provider} onClose={onClose}>
      {unsentDraft ? (
        <CopyableDraft {...unsentDraft} />
      ) : (
        <>
          <Text color="muted">{t("contact.text")}</Text>
          {!providerEmail && <Notice text={t("contact.noAddress")} />}
          <ListCard>
            {topics.map((topic) => (
              <Row
                key={topic}
                icon={TOPIC_ICONS[topic]}
                title={t(`contact.topics.${topic}`)}
                onPress={() => void openDraft(topic)}
              />
            ))}
          </ListCard>
        </>
      )}
    </Sheet>
  );
}

interface ContactInsurerButtonProps extends InsurerContact {
  /** Set for a provider that is not an insurer, which also omits the claim topic. */
  label?: string;
}

export function ContactInsurerButton({ label, ...contact }: ContactInsurerButtonProps): ReactNode {
  const t = useText();
  const [isOpen, setOpen] = useState(false);
  const topics = label ? CONTACT_TOPICS.filter((topic) => topic !== "claim") : CONTACT_TOPICS;
  return (
    <>
      <Button
        variant="soft"
        icon="mail-outline"
        label={label ?? t("contact.title")}
        onPress={() => setOpen(true)}
      />
      {isOpen && <ContactSheet {...contact} topics={topics} onClose={() => setOpen(false)} />}
    </>
  );
}
