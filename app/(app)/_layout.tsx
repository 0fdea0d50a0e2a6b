// Registers the chat outbox with the session before the session is restored.
import "@/features/consultations/outbox";
import { Stack } from "expo-router";
import type { ReactNode } from "react";
import { useLanguageSync } from "@/features/accounts/use-language-sync";
import { ProgressSync } from "@/features/learn/progress-sync";
import { MarkSync } from "@/features/negotiation";
import { NotificationSync } from "@/features/notifications/notification-sync";

export const unstable_settings = { anchor: "(tabs)" };

export default function SignedInLayout(): ReactNode {
  useLanguageSync();
  return (
    <>
      <Stack screenOptions={{ headerShown: false }} />
      <NotificationSync />
      <ProgressSync />
      <MarkSync />
    </>
  );
}
