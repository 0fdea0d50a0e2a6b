import { openURL } from "expo-linking";
import type { ReactNode } from "react";
import { Notice } from "@/components/ui";
import type { Consultation } from "@/shared/consultations";
import { formatPhone } from "@/shared/core/contact-fields";
import type { Role } from "@/shared/core/endpoint";
import { useText } from "./text";

/** The number and time of a requested call. For an adviser it opens the dialler. */
export function CallNotice({ consultation, role }: { consultation: Consultation; role: Role }): ReactNode {
  const t = useText();
  const { preferPhone, phone, callTime, status } = consultation;
  if (!preferPhone) return null;
  if (!phone) return <Notice tone="warning" text={t(`noPhone.${role}`)} />;
  return (
    <Notice
      icon="call"
      tone={status === "done" ? "muted" : "primary"}
      title={t(`call.${status === "done" ? "done" : role}`, {
        phone: formatPhone(phone).replaceAll(" ", "\u00a0"),
      })}
      text={t(`callWindow.${callTime}`)}
      onPress={role === "adviser" ? () => void openURL(`tel:${phone}`) : undefined}
    />
  );
}
