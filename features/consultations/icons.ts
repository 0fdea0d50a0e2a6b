import type { IconName } from "@/components/ui";
import type { ConsultationTopic } from "@/shared/consultations";

export const TOPIC_ICONS: Record<ConsultationTopic, IconName> = {
  insurance: "verified-user",
  mortgage: "house",
  invest: "trending-up",
  contract: "description",
  goal: "flag",
  other: "forum",
};
