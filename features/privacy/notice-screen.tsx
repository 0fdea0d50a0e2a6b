import { useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { Hero, ListCard, Loaded, Screen, Section, Text } from "@/components/ui";
import { ExpandableRow } from "@/components/ui/expandable-row";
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
          <ListCard>
            {items.map(({ key, icon }) => (
              <ExpandableRow key={key} icon={icon} title={t(`notice.${key}.title`)}>
                <Text variant="detail" className="pb-3">
                  {t(`notice.${key}.text`)}
                </Text>
              </ExpandableRow>
            ))}
          </ListCard>
        </Section>
      ))}
      <Section title={t("notice.controller")}>
        <Loaded query={useQuery(brokerQuery)}>{(broker) => <DataController broker={broker} />}</Loaded>
      </Section>
    </Screen>
  );
}
