import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Badge, ListCard, Monogram, Row, Text, type Tone } from "@/components/ui";
import { useFormat, useLanguage } from "@/hooks/use-language";
import { CATEGORY_NAMES } from "@/shared/insurance";
import { formatPlanName } from "@/shared/insurance/offer";
import type { Policy, PolicyStatus } from "@/shared/insurance/policy";
import { CATEGORY_ICONS } from "./icons";
import { useText } from "./text";
import { useStatusLabel } from "./use-status-label";

const STATUS_TONES: Record<PolicyStatus, Tone> = {
  pending: "warning",
  active: "success",
  rejected: "error",
  cancelled: "muted",
  expired: "muted",
};

function StatusAndPremium({ policy }: { policy: Policy }): ReactNode {
  const t = useText();
  const format = useFormat();
  const statusLabel = useStatusLabel(policy);
  const { status, premium, endDate } = policy;
  return (
    <View className="mt-1 flex-row flex-wrap items-center gap-x-2 gap-y-1">
      <Badge tone={STATUS_TONES[status]} label={statusLabel} />
      {premium !== null && (
        <Text variant="detail" strong>
          {`${format.money(premium)} ${t(endDate ? "perTrip" : "perYear")}`}
        </Text>
      )}
    </View>
  );
}

export function PolicyRow({ policy }: { policy: Policy }): ReactNode {
  const language = useLanguage();
  return (
    <Row
      icon={CATEGORY_ICONS[policy.category]}
      title={CATEGORY_NAMES[policy.category][language]}
      detail={[policy.provider, policy.summary?.[language]].filter(Boolean).join(" · ")}
      onPress={() => router.push(`/policies/${policy.id}`)}
    >
      <StatusAndPremium policy={policy} />
    </Row>
  );
}

export function PolicySummary({ policy }: { policy: Policy }): ReactNode {
  const language = useLanguage();
  return (
    <ListCard>
      <Row
        leading={<Monogram name={policy.provider} />}
        title={formatPlanName(policy)}
        detail={policy.summary?.[language]}
      >
        <StatusAndPremium policy={policy} />
      </Row>
    </ListCard>
  );
}
