import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { DeskScreen, ItemScreen, type WorkKinds } from "@/features/queue";

/** Each subject's kind of work, handed to the queue. */
const KINDS: WorkKinds = {};

export function StaffScreen(): ReactNode {
  return <DeskScreen kinds={KINDS} />;
}

export function StaffItemScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ItemScreen id={id} kinds={KINDS} />;
}
