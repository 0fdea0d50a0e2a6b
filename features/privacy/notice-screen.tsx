import { useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { Bullet, Card, Hero, Loaded, Screen, Section, Text } from "@/components/ui";
import type { Broker } from "@/shared/privacy";
import { BrokerContacts } from "./broker-contacts";
import { brokerQuery } from "./queries";
import { useText } from "./text";

const SECTIONS = [
  {
    name: "collected",
    items: [
      { key: "collected.account", icon: "badge" },
      { key: "collected.finances", icon: "monitor-heart" },
      { key: "collected.products", icon: "verified-user" },
      { key: "collected.documents", icon: "description" },
    ],
  },
  {
    name: "recipients",
    items: [
      { key: "recipients.advisers", icon: "support-agent" },
      { key: "recipients.providers", icon: "account-balance" },
      { key: "recipients.processors", icon: "mail-outline" },
    ],
  },
  {
    name: "retention",
    items: [
      { key: "retention.account", icon: "person-outline" },
      { key: "retention.quotes", icon: "auto-delete" },
      { key: "retention.archive", icon: "inventory-2" },
      { key: "retention.device", icon: "smartphone" },
    ],
  },
  {
    name: "rights",
    items: [
      { key: "rights.control", icon: "tune" },
      { key: "rights.complaint", icon: "gavel" },
    ],
  },
] as const;

function DataController({ broker }: { broker: Broker }): ReactNode {
  const t = useText();
  const companyId = broker.companyId && t("broker.companyId", { id: broker.companyId });
  return (
    <>
      <Text>{[broker.name, companyId, broker.address].filter(Boolean).join("\n")}</Text>
      <BrokerContacts broker={broker} />
    </>
  );
}

export function PrivacyNoticeScreen(): ReactNode {
  const t = useText();
  return (
    <Screen title={t("notice.title")}>
      <Hero>
        <Text variant="title" color="on-hero">
          {t("notice.heading")}
        </Text>
        <Text color="on-hero">{t("notice.intro")}</Text>
      </Hero>
      {SECTIONS.map(({ name, items }) => (
        <Section key={name} title={t(`notice.${name}.title`)}>
          <Card className="gap-4">
            {items.map(({ key, icon }) => (
              <Bullet
                key={key}
                icon={icon}
                tone="primary"
                text={t(`notice.${key}.title`)}
                detail={t(`notice.${key}.text`)}
              />
            ))}
          </Card>
        </Section>
      ))}
      <Section title={t("notice.controller")}>
        <Loaded query={useQuery(brokerQuery)}>{(broker) => <DataController broker={broker} />}</Loaded>
      </Section>
    </Screen>
  );
}
