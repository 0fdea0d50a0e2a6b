import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { ClientFinancesCard, consultationWork } from "@/features/consultations";
import { contractWork } from "@/features/contracts";
import { insuranceWork, rateCardWork } from "@/features/insurance";
import { investWork } from "@/features/invest";
import { mortgageWork } from "@/features/mortgage";
import { deletionWork } from "@/features/privacy";
import { DeskScreen, ItemScreen, type WorkKinds } from "@/features/queue";

/** Each subject's kind of work, handed to the queue. */
const KINDS: WorkKinds = {
  ...consultationWork,
  ...insuranceWork,
  ...mortgageWork,
  ...contractWork,
  ...investWork,
  ...rateCardWork,
  ...deletionWork,
};

export function StaffScreen(): ReactNode {
  return <DeskScreen kinds={KINDS} ClientFinances={ClientFinancesCard} />;
}

export function StaffItemScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ItemScreen id={id} kinds={KINDS} ClientFinances={ClientFinancesCard} />;
}
