import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Badge, type IconName, Row, Text, type Tone } from "@/components/ui";
import { CATEGORY_ICONS } from "@/features/insurance";
import { useFormat, useLanguage } from "@/hooks/use-language";
import type { Contract, InspectorStatus } from "@/shared/contracts/contract";
import { type ContractType, getContractTitle } from "@/shared/contracts/details";
import { useText } from "./text";

const TYPE_ICONS: Record<ContractType, IconName> = {
  insurance: "verified-user",
  mortgage: "account-balance",
  loan: "credit-card",
  pension: "savings",
  investment: "trending-up",
  other: "description",
};

const STATUS_TONES: Record<InspectorStatus | "unconfirmed", Tone> = {
  none: "warning",
  queued: "primary",
  analysing: "primary",
  review: "primary",
  ready: "success",
  failed: "error",
  unconfirmed: "warning",
};

export function needsConfirmation({ isConfirmed, inspectorStatus }: Contract): boolean {
  return !isConfirmed && (inspectorStatus === "review" || inspectorStatus === "ready");
}

export function useContractTitle(contract: Contract): string {
  const t = useText();
  const language = useLanguage();
  return contract.type === "other" && !contract.isConfirmed
    ? t("newContract")
    : getContractTitle(contract)[language];
}

/** The price in the unit in which the contract states it. */
export function useContractPrice({
  premium,
  yearlyCostCzk,
  fields,
}: Contract): { value: string; unit: string } | undefined {
  const t = useText();
  const format = useFormat();
  if (premium) return { value: format.money(premium), unit: t(fields.endDate ? "perTrip" : "perYear") };
  return yearlyCostCzk ? { value: format.money(yearlyCostCzk / 12), unit: t("perMonth") } : undefined;
}

export function ContractRow({ contract }: { contract: Contract }): ReactNode {
  const t = useText();
  const price = useContractPrice(contract);
  const status = needsConfirmation(contract) ? "unconfirmed" : contract.inspectorStatus;
  return (
    <Row
      icon={contract.category ? CATEGORY_ICONS[contract.category] : TYPE_ICONS[contract.type]}
      title={useContractTitle(contract)}
      detail={contract.provider ?? contract.fileNames[0]}
      onPress={() => router.push(`/contracts/${contract.id}`)}
    >
      <View className="mt-1 flex-row flex-wrap items-center gap-x-2 gap-y-1">
        <Badge tone={STATUS_TONES[status]} label={t(`statuses.${status}`)} />
        {price && <Text variant="detail" strong>{`${price.value} ${price.unit}`}</Text>}
      </View>
    </Row>
  );
}
