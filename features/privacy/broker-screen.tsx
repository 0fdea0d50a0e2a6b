import { useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { Badge, Bullet, Card, Hero, Loaded, Screen, Text } from "@/components/ui";
import type { Broker } from "@/shared/privacy";
import { BrokerContacts } from "./broker-contacts";
import { brokerQuery } from "./queries";
import { useText } from "./text";

const TOPICS = [
  { name: "pay", icon: "payments" },
  { name: "register", icon: "account-balance" },
  { name: "complaints", icon: "gavel" },
] as const;

function BrokerDetails({ broker }: { broker: Broker }): ReactNode {
  const t = useText();
  return (
    <>
      <Hero>
        <Text variant="detail" color="on-hero">
          {t("broker.operatedBy")}
        </Text>
        <Text variant="title" color="on-hero">
          {broker.name}
        </Text>
        {broker.address ? <Text color="on-hero">{broker.address}</Text> : null}
        {broker.companyId ? (
          <Badge tone="on-hero" label={t("broker.companyId", { id: broker.companyId })} />
        ) : null}
      </Hero>
      <BrokerContacts broker={broker} />
      <Card className="gap-4">
        {TOPICS.map(({ name, icon }) => (
          <Bullet
            key={name}
            icon={icon}
            tone="primary"
            text={t(`broker.${name}.title`)}
            detail={t(`broker.${name}.text`)}
          />
        ))}
      </Card>
    </>
  );
}

export function BrokerScreen(): ReactNode {
  const t = useText();
  return (
    <Screen title={t("broker.title")}>
      <Loaded query={useQuery(brokerQuery)}>{(broker) => <BrokerDetails broker={broker} />}</Loaded>
    </Screen>
  );
}
