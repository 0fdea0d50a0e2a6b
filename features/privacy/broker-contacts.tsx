import { openURL } from "expo-linking";
import type { ReactNode } from "react";
import { ListCard, Row } from "@/components/ui";
import { useCopy } from "@/hooks/use-copy";
import { composeMail } from "@/lib/device/compose-mail";
import type { Broker } from "@/shared/privacy";
import { useText } from "./text";

/** A device without a mail app or a dialler copies the contact instead. */
export function BrokerContacts({ broker: { email, phone } }: { broker: Broker }): ReactNode {
  const t = useText();
  const copyText = useCopy();

  async function writeMail(to: string): Promise<void> {
    if (!(await composeMail({ to, subject: "Opora", body: "" }))) copyText(to);
  }

  function dialNumber(phoneNumber: string): void {
    openURL(`tel:${phoneNumber.replace(/\s/g, "")}`).catch(() => copyText(phoneNumber));
  }

  if (!email && !phone) return null;
  return (
    <ListCard>
      {email ? (
        <Row
          icon="mail-outline"
          title={t("broker.write")}
          detail={email}
          onPress={() => void writeMail(email)}
        />
      ) : null}
      {phone ? (
        <Row icon="call" title={t("broker.call")} detail={phone} onPress={() => dialNumber(phone)} />
      ) : null}
    </ListCard>
  );
}
